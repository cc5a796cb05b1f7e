import type { Executor } from '../../db/client';
import { notifications } from '../../db/schema/notifications';

type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'userId' | 'kind' | 'targetId' | 'createdAt'
>;

export async function createNotification(
  tx: Executor,
  notification: NewNotification,
): Promise<void> {
  await tx.insert(notifications).values(notification);
}
