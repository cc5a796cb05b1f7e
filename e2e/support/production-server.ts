import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { startHttpServer } from '@salpim/api/http/server';
import { createTestDatabase } from '@salpim/api/test/database';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { startMailCatcher } from '../../dev/mail/mail-catcher';
import { addPreview } from './preview-server';

const ROOT_DIRECTORY = new URL('../..', import.meta.url);

function waitForPort(serverProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      if (line.includes('"listening"')) resolve(JSON.parse(line).port);
      if (line.includes('"status":500')) console.error(line);
    });
    serverProcess.on('exit', (exitCode) => reject(new Error(`npm start exited with ${exitCode}`)));
  });
}

/** Serves the phone preview, which calls its own origin, in front of the API at `apiUrl`. */
function startPhoneServer(apiUrl: string) {
  const hono = new Hono().all('/v1/*', (context) => {
    const { pathname, search } = new URL(context.req.url);
    return proxy(apiUrl + pathname + search, context.req.raw);
  });
  return startHttpServer(addPreview(hono).fetch, 0, '127.0.0.1');
}

/** Runs `npm run operator` and `npm start` on an empty database, as a first deployment does. */
export async function startProductionServer(operatorEmail: string) {
  const database = await createTestDatabase({ migrate: false });
  const mail = await startMailCatcher();
  const options = {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Salpim <no-reply@example.test>',
      AUTH_SECRET: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
    },
  };

  try {
    await promisify(execFile)('npm', ['run', 'operator', '--', operatorEmail], options);
    // npm's shell does not forward signals, so the server gets a process group of its own.
    const serverProcess = spawn('npm', ['start'], {
      ...options,
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const url = `http://127.0.0.1:${await waitForPort(serverProcess)}`;
    const phoneServer = await startPhoneServer(url);

    return {
      url,
      phoneUrl: `http://127.0.0.1:${phoneServer.port}`,
      mail,
      async stop() {
        await phoneServer.close(200);
        process.kill(-serverProcess.pid, 'SIGTERM');
        await once(serverProcess, 'close');
        await Promise.all([mail.stop(), database.drop()]);
      },
    };
  } catch (error) {
    await Promise.all([mail.stop(), database.drop()]);
    throw error;
  }
}
