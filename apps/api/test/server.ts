import { startMailCatcher } from '../../../dev/mail/mail-catcher';
import { createApp } from '../src/app';
import { createLogger } from '../src/common/logger';
import { createSmtpMailer } from '../src/common/mailer';
import { connectDatabase, REQUEST_POOL_OPTIONS } from '../src/db/client';
import { parseSettings } from '../src/env';
import { startHttpServer } from '../src/http/server';
import { createTestClock } from './clock';
import { createTestDatabase } from './database';
import { createHttpClient } from './http-client';

export const TEST_ENV = {
  MAIL_FROM: 'Salpim <no-reply@salpim.test>',
  AUTH_SECRET: 'test-secret-with-at-least-32-characters',
  READS_PER_MINUTE: '100000000',
};

/**
 * Starts the real API on a loopback port, with its own SMTP server and a throwaway database.
 * Pass `env.DATABASE_URL` to start a second server on an existing database.
 */
export async function startTestServer({
  env = {},
  clock = createTestClock(),
  wrapApp = (app) => app.hono,
} = {}) {
  const database = env.DATABASE_URL ? undefined : await createTestDatabase();
  const mail = await startMailCatcher();
  const settings = parseSettings({
    ...TEST_ENV,
    DATABASE_URL: database?.url,
    SMTP_URL: mail.smtpUrl,
    ...env,
  });
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"status":500')) console.error(line);
    },
  });

  const db = connectDatabase(settings.DATABASE_URL, REQUEST_POOL_OPTIONS);
  const app = createApp({ db, clock, mailer: createSmtpMailer(settings), settings, logger });
  await app.start();
  const httpServer = await startHttpServer(wrapApp(app, mail).fetch, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${httpServer.port}`;

  return {
    url,
    app,
    services: app.services,
    settings,
    db,
    clock,
    mail,
    logLines,
    guest: createHttpClient(url),
    async stop() {
      await httpServer.close(200);
      await app.stop();
      await Promise.all([db.$client.end(), mail.stop()]);
      await database?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
