import {
  MAX_UNREAD_COUNT,
  NOTIFICATION_TITLES,
  type Notification,
  type NotificationKind,
} from '@salpim/contract/notifications';
import type { Page, PageQuery } from '@salpim/contract/schemas';
import type { Language } from '@salpim/domain/language';
import { and, eq, isNull } from 'drizzle-orm';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { notifications } from '../../db/schema/notifications';
import { users } from '../../db/schema/users';
import { enqueueMail } from '../outbox/outbox.service';

type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'userId' | 'kind' | 'targetId' | 'createdAt'
>;

const keyset = createKeyset('desc', { createdAt: notifications.createdAt, id: notifications.id });

function composeNotificationMail(kind: NotificationKind, language: Language) {
  const title = NOTIFICATION_TITLES[kind][language];
  return {
    ko: {
      subject: `[살핌] ${title}`,
      body: `${title}. 자세한 내용은 살핌 앱에서 확인해 주세요.\n\n이 메일은 내 정보 > 알림 설정에서 끌 수 있어요.`,
    },
    en: {
      subject: `[Salpim] ${title}`,
      body: `${title}. Open Salpim for the details.\n\nYou can turn these e-mails off in Me > Notification settings.`,
    },
  }[language];
}

/** Also queues an e-mail if the user has turned those on. */
export async function createNotification(
  tx: Executor,
  notification: NewNotification,
): Promise<void> {
  const { userId, kind, createdAt } = notification;
  await tx.insert(notifications).values(notification);
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (!user?.emailNotifications || user.deletionRequestedAt) return;
  await enqueueMail(tx, {
    ...composeNotificationMail(kind, user.language),
    userId,
    recipient: user.email,
    createdAt,
  });
}

function toNotification(row: typeof notifications.$inferSelect): Notification {
  return {
    id: row.id,
    kind: row.kind,
    targetId: row.targetId,
    createdAt: row.createdAt.toISOString(),
    isRead: row.readAt !== null,
  };
}

export async function listNotifications(
  db: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), keyset.getCondition(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, toNotification);
}

export async function exportNotifications(db: Executor, userId: string): Promise<Notification[]> {
  const rows = await db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(...keyset.orderBy);
  return rows.map(toNotification);
}

function matchUnread(userId: string) {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

export async function countUnread(db: Executor, userId: string): Promise<number> {
  const rows = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(matchUnread(userId))
    .limit(MAX_UNREAD_COUNT);
  return rows.length;
}

/** Without `notificationId`, marks all of the user's notifications. */
export async function markRead(
  { db, clock }: Services,
  userId: string,
  notificationId?: string,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(
      and(matchUnread(userId), notificationId ? eq(notifications.id, notificationId) : undefined),
    );
}
