import { afterAll, onTestFinished } from 'vitest';
import { startTestServer } from './server';

/** Starts a server that the whole test file shares. Await it at the top level. */
export async function startServerForFile(options?) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}

/** Starts a server that stops when the current test ends. */
export async function startServerForTest(options?) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}
