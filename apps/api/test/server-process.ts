import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { TEST_ENV, type TestServer } from './server';

const MAIN_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url));

/** Runs the production entry point in its own process group, until the current test ends. */
export function spawnServerProcess(env: object) {
  const child = spawn(process.execPath, ['--import=tsx', MAIN_PATH], {
    env: { ...process.env, ...TEST_ENV, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...env },
    detached: true,
  });
  const exitCode = once(child, 'exit').then(([code]) => code);

  /** Ends the server and its import worker at once, as a power failure would. */
  async function killProcessGroup() {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGKILL');
    await exitCode;
  }

  onTestFinished(killProcessGroup);
  return { child, exitCode, stderr: text(child.stderr), killProcessGroup };
}

/** Starts a server process on the database and SMTP server of `server`. */
export async function startServerProcess(server: TestServer, env = {}) {
  const { DATABASE_URL, SMTP_URL } = server.settings;
  const serverProcess = spawnServerProcess({ DATABASE_URL, SMTP_URL, ...env });
  const port = await new Promise((resolve, reject) => {
    createInterface(serverProcess.child.stdout).on('line', (line) => {
      if (line.includes('"listening"')) resolve(JSON.parse(line).port);
    });
    serverProcess.stderr.then((output) => reject(new Error(`The server exited: ${output}`)));
  });
  return { ...serverProcess, url: `http://127.0.0.1:${port}` };
}
