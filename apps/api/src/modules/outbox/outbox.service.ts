import { DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import { eq, lte } from 'drizzle-orm';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { outboxMails } from '../../db/schema/outbox';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

// Bounds how long the address of an erased account is kept while its result cannot be delivered.
const MAIL_LIFETIME_MS = 2 * DAY_MS;

type NewMail = Omit<typeof outboxMails.$inferInsert, 'id' | 'nextAttemptAt'>;

/** Call in the transaction of the event that the mail reports. */
export async function enqueueMail(tx: Executor, mail: NewMail): Promise<void> {
  await tx.insert(outboxMails).values({ ...mail, nextAttemptAt: mail.createdAt });
}

/** Postponing the next attempt hides the mail from other servers while this one sends it. */
async function claimDueMail({ db, clock }: Services) {
  const now = clock.now();
  const oldestDueId = db
    .select({ id: outboxMails.id })
    .from(outboxMails)
    .where(lte(outboxMails.nextAttemptAt, now))
    .orderBy(outboxMails.nextAttemptAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [mail] = await db
    .update(outboxMails)
    .set({ nextAttemptAt: new Date(now.getTime() + RETRY_DELAY_MS) })
    .where(eq(outboxMails.id, oldestDueId))
    .returning();
  return mail;
}

export async function sendDueMails(services: Services, signal?: AbortSignal): Promise<void> {
  const { db, clock, mailer, logger } = services;
  const expiryCutoff = new Date(clock.now().getTime() - MAIL_LIFETIME_MS);
  await db.delete(outboxMails).where(lte(outboxMails.createdAt, expiryCutoff));

  while (!signal?.aborted) {
    const mail = await claimDueMail(services);
    if (!mail) return;
    try {
      await mailer.send({ to: mail.recipient, subject: mail.subject, text: mail.body });
    } catch (error) {
      logger.error({ error }, 'queued mail was not sent');
      continue;
    }
    await db.delete(outboxMails).where(eq(outboxMails.id, mail.id));
  }
}
