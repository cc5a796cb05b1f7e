// The entry point of the child process that previews or applies one uploaded run.
import { sql } from 'drizzle-orm';
import { createLogger } from '../../../common/logger';
import { connectDatabase, type Database, type Executor } from '../../../db/client';
import { getDatabaseUrl } from '../../../db/provision';
import type { importRuns } from '../../../db/schema/imports';
import { ImportError } from '../import-error';
import { importSourceFiles } from '../imports.service';
import { deleteRunContent, listRunFiles, readFileContent } from './import-files.repo';
import { getWorkerLockKey, updateActiveRun, type RunAttempt } from './import-runs.repo';

async function executeRun(db: Database, attempt: RunAttempt): Promise<void> {
  async function updateRun(executor: Executor, values: Partial<typeof importRuns.$inferInsert>) {
    const run = await updateActiveRun(executor, attempt, values);
    if (!run)
      throw new Error(`Import run ${attempt.id} is no longer at version ${attempt.version}`);
    return run;
  }

  const run = await updateRun(db, { progress: null });
  const isDryRun = run.status === 'previewing';
  const files = (await listRunFiles(db, run.id)).map((file) => ({
    ...file,
    readContent: () => readFileContent(db, file.id),
  }));
  try {
    await importSourceFiles(db, files, {
      now: run.updatedAt,
      isDryRun,
      onProgress: async (progress) => {
        await updateRun(db, { progress });
      },
      onComplete: async (tx, summary) => {
        if (!isDryRun) await deleteRunContent(tx, run.id);
        await updateRun(tx, {
          status: isDryRun ? 'previewed' : 'applied',
          summary,
          progress: null,
        });
      },
    });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    await updateRun(db, { status: 'failed', failure: error.text, progress: null });
  }
}

const [id = '', version] = process.argv.slice(2);
const db = connectDatabase(getDatabaseUrl());
try {
  // This transaction only holds the lock by which any server can tell that the worker is alive.
  await db.transaction(async (lockTx) => {
    await lockTx.execute(sql`SELECT pg_advisory_xact_lock(${getWorkerLockKey(id)})`);
    await executeRun(db, { id, version: Number(version) });
  });
} catch (error) {
  createLogger('error').error({ error, runId: id }, 'import worker failed');
  process.exitCode = 1;
} finally {
  await db.$client.end();
}
