import { createApp } from './app';
import { systemClock } from './common/clock';
import { exitWithError } from './common/describe-error';
import { createSmtpMailer } from './common/mailer';
import { connectDatabase, REQUEST_POOL_OPTIONS } from './db/client';
import { migrateDatabase } from './db/migrate';
import { parseSettings } from './env';
import { startHttpServer } from './http/server';
import { startJobs } from './jobs/start-jobs';
import { loadStarterContent } from './modules/starter-content/starter-content.service';

/** The listeners stay, because `npm start` forwards a signal that its child also receives directly. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);

  const db = connectDatabase(settings.DATABASE_URL, REQUEST_POOL_OPTIONS);
  const app = createApp({ db, clock: systemClock, mailer: createSmtpMailer(settings), settings });
  await loadStarterContent(app.services);
  await app.start();
  const jobs = await startJobs(app.services);
  const stopSignal = waitForStopSignal();
  const server = await startHttpServer(app.hono.fetch, settings.PORT, settings.HOST);
  app.services.logger.info({ port: server.port }, 'listening');

  await stopSignal;
  await server.close();
  await Promise.all([jobs.stop(), app.stop()]);
  await db.$client.end();
  app.services.logger.info('stopped');
}

await runServer().catch(exitWithError);
// A socket to a stalled database never finishes closing, and would keep the process alive.
process.exit(0);
