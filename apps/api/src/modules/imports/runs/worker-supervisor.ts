import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ACTIVE_IMPORT_STATUSES } from '@salpim/contract/imports-staff';
import { MINUTE_MS } from '@salpim/domain/korea-time';
import { and, inArray, lt, sql } from 'drizzle-orm';
import type { Services } from '../../../common/services';
import { importRuns } from '../../../db/schema/imports';
import { ImportError, REFUSALS } from '../import-error';
import { getWorkerLockKey, updateActiveRun, type RunAttempt } from './import-runs.repo';

const WORKER_STARTUP_TIMEOUT_MS = MINUTE_MS;
const WORKER_HEAP_MB = 700;

const INTERRUPTED = {
  status: 'failed' as const,
  failure: new ImportError(REFUSALS.interrupted).text,
  progress: null,
};

/** The worker is beside this module: as TypeScript in the source tree, as JavaScript in dist/. */
function spawnWorker(databaseUrl: string, { id, version }: RunAttempt) {
  const modulePath = fileURLToPath(import.meta.url);
  const directory = dirname(modulePath);
  const extension = extname(modulePath);
  const nodeOptions = [
    `--max-old-space-size=${WORKER_HEAP_MB}`,
    ...(extension === '.ts' ? ['--import=tsx'] : []),
  ];
  return spawn(
    process.execPath,
    [...nodeOptions, join(directory, `import-worker${extension}`), id, String(version)],
    {
      cwd: directory,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

async function superviseWorker({ db, settings }: Services, attempt: RunAttempt): Promise<void> {
  const worker = spawnWorker(settings.DATABASE_URL, attempt);
  // A running import must not delay the server's shutdown.
  worker.unref();
  try {
    await once(worker, 'exit');
  } finally {
    // Matches no row if the worker recorded its own result.
    await updateActiveRun(db, attempt, INTERRUPTED);
  }
}

/** Runs the import in a child process, so that the server's event loop stays free for searches. */
export function startWorker(services: Services, attempt: RunAttempt): void {
  superviseWorker(services, attempt).catch((error: unknown) =>
    services.logger.error({ error }, 'import supervision failed'),
  );
}

/** Fails the runs whose worker ended together with the server that supervised it. */
export async function failOrphanedRuns({ db, clock }: Services): Promise<void> {
  const startupDeadline = new Date(clock.now().getTime() - WORKER_STARTUP_TIMEOUT_MS);
  const runs = await db
    .select({
      id: importRuns.id,
      version: importRuns.version,
      isOrphaned: sql<boolean>`pg_try_advisory_xact_lock(${getWorkerLockKey(importRuns.id)})`,
    })
    .from(importRuns)
    .where(
      and(
        inArray(importRuns.status, ACTIVE_IMPORT_STATUSES),
        lt(importRuns.updatedAt, startupDeadline),
      ),
    );
  for (const run of runs) {
    if (run.isOrphaned) await updateActiveRun(db, run, INTERRUPTED);
  }
}
