import { QUEUE_COUNT_LIMIT } from '@salpim/contract/questions-staff';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from './client';

/** Counts up to `QUEUE_COUNT_LIMIT`. Sorting by `orderColumn` keeps the planner on its index. */
export function countQueue(
  db: Executor,
  orderColumn: PgColumn,
  condition: SQL | undefined,
): Promise<number> {
  const queue = db
    .select({ orderColumn })
    .from(orderColumn.table)
    .where(condition)
    .orderBy(orderColumn)
    .limit(QUEUE_COUNT_LIMIT);
  return db.$count(queue.as('queue'));
}
