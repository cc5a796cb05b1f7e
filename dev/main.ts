import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createApp } from '@salpim/api/app';
import { systemClock } from '@salpim/api/common/clock';
import { exitWithError } from '@salpim/api/common/describe-error';
import { createSmtpMailer } from '@salpim/api/common/mailer';
import { connectDatabase, REQUEST_POOL_OPTIONS } from '@salpim/api/db/client';
import { migrateDatabase } from '@salpim/api/db/migrate';
import { ensureDatabase, getDatabaseUrl } from '@salpim/api/db/provision';
import { parseSettings } from '@salpim/api/env';
import { startHttpServer } from '@salpim/api/http/server';
import { startJobs } from '@salpim/api/jobs/start-jobs';
import { Hono } from 'hono';
import { createConsoleBuilder } from './console-builder';
import { createDevApp } from './dev-app';
import { startMailCatcher } from './mail/mail-catcher';
import { seedSampleData } from './seed/seed';
import { TEST_ACCOUNTS } from './test-accounts';
import { TOOL_ENV } from './tool-env';

const { PORT = '3000', PREVIEW_PORT = '8081', HOST = '127.0.0.1' } = process.env;

function startPreview() {
  const expoCli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  return spawn(process.execPath, [expoCli, 'start', '--localhost', '--port', PREVIEW_PORT], {
    cwd: new URL('./preview', import.meta.url),
    env: { ...process.env, ...TOOL_ENV, EXPO_PUBLIC_API_PORT: PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function printAddresses(): void {
  const logins = Object.values(TEST_ACCOUNTS).map(
    ({ label, email }) => `  ${label.padEnd(26)}${email}`,
  );
  console.log(`
Salpim is running. The preview and the console take about a minute to build.

  Phone preview   http://localhost:${PREVIEW_PORT}
  Staff console   http://localhost:${PORT}/console/
  Mail inbox      http://localhost:${PORT}/dev/mail
  API             http://localhost:${PORT}/v1/openapi.json

Test logins (codes arrive in the mail inbox):
${logins.join('\n')}
`);
}

async function runDevServers(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);

  const mail = await startMailCatcher();
  const settings = parseSettings({
    LOG_LEVEL: 'warn',
    MAIL_FROM: 'Salpim <no-reply@salpim.test>',
    AUTH_SECRET: 'development-only-secret-never-for-production',
    ALLOWED_ORIGINS: `http://localhost:${PREVIEW_PORT},http://127.0.0.1:${PREVIEW_PORT}`,
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
  });
  const db = connectDatabase(databaseUrl, REQUEST_POOL_OPTIONS);
  const app = createApp({ db, clock: systemClock, mailer: createSmtpMailer(settings), settings });
  await seedSampleData(app.services);
  await app.start();
  const jobs = await startJobs(app.services);
  const consoleBuilder = createConsoleBuilder();
  const devApp = new Hono()
    .use('/console/*', consoleBuilder.requireBuild)
    .route('/', createDevApp(app, mail));
  const server = await startHttpServer(devApp.fetch, settings.PORT, HOST);
  consoleBuilder.startBuild();
  const preview = startPreview();
  printAddresses();

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(preview, 'exit')]);
  preview.kill();
  consoleBuilder.stop();
  await server.close(500);
  await Promise.all([jobs.stop(), app.stop(), mail.stop()]);
  await db.$client.end();
}

await runDevServers().catch(exitWithError);
