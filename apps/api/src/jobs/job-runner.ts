import { setTimeout as delay } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Services } from '../common/services';
import { connectDatabase } from '../db/client';
import { withConnection } from '../db/provision';

/** A sweep over the database. It carries no payload, and is safe to repeat or to overlap. */
export interface Job {
  name: string;
  intervalSec: number;
  /** `signal` aborts when the server is stopping. */
  run: (services: Services, signal: AbortSignal) => Promise<unknown>;
}

const POOL_OPTIONS = { max: 2, query_timeout: 30_000 };

/** Also queues one run of each job, which catches up on the time that no server was running. */
async function createQueues(boss: PgBoss, databaseUrl: string, jobs: Job[]): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // Creating a queue attaches a partition, which can deadlock servers that start together.
    await client.query("SELECT pg_advisory_lock(hashtext('salpim:jobs'))");
    await boss.start();
    for (const { name } of jobs) {
      // The `short` policy queues at most one run. The next interval serves as the retry.
      await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
      await boss.send(name, {});
    }
  });
}

/**
 * Runs each job once per interval across all servers.
 *
 * It polls with `fetch` instead of `work` and `schedule`. In pg-boss 10 those do not await their
 * `complete` and `fail` calls, so a database outage would end the process with an unhandled
 * rejection; they also store the thrown error, which may quote personal data.
 */
export async function startJobRunner(services: Services, jobs: Job[], pollIntervalMs: number) {
  const { settings, logger } = services;
  const pool = connectDatabase(settings.DATABASE_URL, POOL_OPTIONS).$client;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    deleteAfterDays: 1,
  });
  boss.on('error', (error) => logger.error({ error }, 'job maintenance failed'));
  await createQueues(boss, settings.DATABASE_URL, jobs);

  const stopController = new AbortController();
  const { signal } = stopController;

  async function runJobIfDue({ name, intervalSec, run }: Job): Promise<void> {
    await boss.send(name, {}, { singletonSeconds: intervalSec });
    const [queuedRun] = await boss.fetch(name);
    if (!queuedRun) return;
    try {
      await run(services, signal);
    } catch (error) {
      await boss.fail(name, queuedRun.id);
      throw error;
    }
    await boss.complete(name, queuedRun.id);
  }

  async function pollJob(job: Job): Promise<void> {
    while (!signal.aborted) {
      await runJobIfDue(job).catch((error: unknown) =>
        logger.error({ error, job: job.name }, 'job failed'),
      );
      // The delay rejects only when `signal` aborts.
      await delay(pollIntervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const pollLoops = jobs.map(pollJob);
  return {
    /** Waits for the runs in progress. */
    async stop(): Promise<void> {
      stopController.abort();
      await Promise.all(pollLoops);
      await boss.stop();
      await pool.end();
    },
  };
}
