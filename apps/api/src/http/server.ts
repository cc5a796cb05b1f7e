import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

// Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type FetchHandler = Parameters<typeof getRequestListener>[0];

export async function startHttpServer(fetch: FetchHandler, port: number, host?: string) {
  const listener = getRequestListener(fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void listener(request, response),
  );
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,

    /** Stops accepting connections and waits up to `timeoutMs` for the requests in flight. */
    async close(timeoutMs = SHUTDOWN_TIMEOUT_MS): Promise<void> {
      const idleSweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleSweep);
      clearTimeout(deadline);
    },
  };
}
