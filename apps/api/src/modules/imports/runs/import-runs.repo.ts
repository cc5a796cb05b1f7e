import {
  ACTIVE_IMPORT_STATUSES,
  type ImportRun,
  type ImportRunListItem,
  type ImportRunQuery,
} from '@salpim/contract/imports-staff';
import type { Page } from '@salpim/contract/schemas';
import { and, eq, exists, ilike, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { requireFound } from '../../../common/http-error';
import type { Executor } from '../../../db/client';
import { createKeyset } from '../../../db/keyset';
import { toContainsPattern } from '../../../db/rows';
import { importFiles, importRuns } from '../../../db/schema/imports';
import { users } from '../../../db/schema/users';

const keyset = createKeyset('desc', { createdAt: importRuns.createdAt, id: importRuns.id });

const listColumns = {
  id: importRuns.id,
  status: importRuns.status,
  version: importRuns.version,
  progress: importRuns.progress,
  failure: importRuns.failure,
  createdAt: importRuns.createdAt,
  updatedAt: importRuns.updatedAt,
  creatorNickname: users.nickname,
  files: sql<ImportRun['files']>`(
    SELECT coalesce(
      json_agg(json_build_object('id', id, 'name', name, 'byteCount', byte_count) ORDER BY name),
      '[]'
    )
    FROM ${importFiles} WHERE ${importFiles.runId} = ${importRuns.id}
  )`,
};

function serializeDates<Row extends { createdAt: Date; updatedAt: Date }>(row: Row) {
  return { ...row, createdAt: row.createdAt.toISOString(), updatedAt: row.updatedAt.toISOString() };
}

export async function selectRun(db: Executor, id: string): Promise<ImportRun> {
  const [row] = await db
    .select({ ...listColumns, summary: importRuns.summary })
    .from(importRuns)
    .leftJoin(users, eq(users.id, importRuns.creatorId))
    .where(eq(importRuns.id, id));
  return serializeDates(requireFound(row));
}

export async function selectRunPage(
  db: Executor,
  { status, q, cursor, limit }: ImportRunQuery,
): Promise<Page<ImportRunListItem>> {
  const hasFileNamed = (text: string) =>
    exists(
      db
        .select()
        .from(importFiles)
        .where(
          and(
            eq(importFiles.runId, importRuns.id),
            ilike(importFiles.name, toContainsPattern(text)),
          ),
        ),
    );
  const rows = await db
    .select(listColumns)
    .from(importRuns)
    .leftJoin(users, eq(users.id, importRuns.creatorId))
    .where(
      and(
        status && eq(importRuns.status, status),
        q ? hasFileNamed(q) : undefined,
        keyset.getCondition(cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, serializeDates);
}

/** One preview or application of a run. */
export interface RunAttempt {
  id: string;
  version: number;
}

/** Returns undefined when the attempt has already ended or been superseded. */
export async function updateActiveRun(
  db: Executor,
  { id, version }: RunAttempt,
  values: Partial<typeof importRuns.$inferInsert>,
) {
  const [run] = await db
    .update(importRuns)
    .set(values)
    .where(
      and(
        eq(importRuns.id, id),
        eq(importRuns.version, version),
        inArray(importRuns.status, ACTIVE_IMPORT_STATUSES),
      ),
    )
    .returning();
  return run;
}

/** The arguments of the advisory lock that a run's worker holds for as long as it is alive. */
export function getWorkerLockKey(runId: string | SQLWrapper): SQL {
  return sql`hashtext('salpim:import-run'), hashtext(${runId}::text)`;
}
