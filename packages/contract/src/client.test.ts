import { createServer } from 'node:http';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { defineEndpoint } from './endpoint';

const endpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/items',
  summary: '',
  access: 'member',
  response: z.unknown(),
});

async function startClient(handleRequest, options = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return createApiClient({
    getBaseUrl: () => `http://127.0.0.1:${server.address().port}`,
    getLanguage: () => 'en',
    ...options,
  });
}

function acceptRenewedToken(request, response) {
  if (request.headers.authorization === 'Bearer renewed') return response.end('"ok"');
  response
    .writeHead(401)
    .end(JSON.stringify({ error: { code: 'unauthenticated', message: 'Please sign in.' } }));
}

test('parallel 401 responses share one refresh', async () => {
  let token = 'expired';
  const refreshSession = vi.fn(async () => {
    token = 'renewed';
    return true;
  });
  const callApi = await startClient(acceptRenewedToken, {
    getAccessToken: () => token,
    refreshSession,
  });

  const results = await Promise.all([callApi(endpoint), callApi(endpoint), callApi(endpoint)]);

  expect(results).toEqual(['ok', 'ok', 'ok']);
  expect(refreshSession).toHaveBeenCalledTimes(1);
});

test('a second 401 is thrown without another refresh', async () => {
  const refreshSession = vi.fn(async () => true);
  const callApi = await startClient(acceptRenewedToken, {
    getAccessToken: () => 'expired',
    refreshSession,
  });

  await expect(callApi(endpoint)).rejects.toMatchObject({ status: 401 });
  expect(refreshSession).toHaveBeenCalledTimes(1);
});

test('a 429 page from a proxy reads "Try again later"', async () => {
  const callApi = await startClient((_request, response) => response.writeHead(429).end('<html>'));

  await expect(callApi(endpoint)).rejects.toThrow('Try again later');
});

test('a request without a response times out after 15 seconds', async () => {
  const callApi = await startClient(() => {});
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const result = callApi(endpoint);
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  vi.useRealTimers();

  await expect(result).rejects.toMatchObject({ reason: 'timeout' });
});

test('query text is encoded', async () => {
  const callApi = await startClient((request, response) =>
    response.end(JSON.stringify(request.url)),
  );

  expect(await callApi(endpoint, { query: { q: 'a&b=%', cursor: undefined } })).toBe(
    '/v1/items?q=a%26b%3D%25',
  );
});
