import { inArray } from 'drizzle-orm';
import type { Services } from '../../common/services';
import { questions } from '../../db/schema/questions';
import { matchExpired } from './questions.repo';

// Each update rewrites a row's GIN entries, so a backlog is closed in statements that stay short.
const BATCH_SIZE = 500;

/** Stores the closure of questions asked 30 days ago or more, and returns how many it closed. */
export async function closeExpiredQuestions({ db, clock }: Services): Promise<number> {
  const expiredBatch = db
    .select({ id: questions.id })
    .from(questions)
    .where(matchExpired(clock.now()))
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });

  let closedCount = 0;
  for (;;) {
    const { rowCount } = await db
      .update(questions)
      .set({ status: 'closed' })
      .where(inArray(questions.id, expiredBatch));
    if (!rowCount) return closedCount;
    closedCount += rowCount;
  }
}
