import { expect, test } from 'vitest';
import { startServerForFile, startServerForTest } from '../test/vitest-server';
import { routes } from './routes';

const server = await startServerForFile();

test('every mounted route declares who may call it', () => {
  const declared = new Set(
    routes
      .filter(({ endpoint }) => endpoint.access)
      .map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`),
  );
  const undeclared = server.app.hono.routes
    .map(({ method, path }) => `${method} ${path}`)
    .filter((route) => !declared.has(route) && !/^GET \/(health$|console)/.test(route));

  expect(undeclared).toEqual([]);
});

test('the OpenAPI description has an operation for every route', async () => {
  const { body } = await server.guest.get('/v1/openapi.json');

  expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(routes.length);
});

test.each([
  ['en-GB,en;q=0.9', 'Please sign in.'],
  ['fr, en;q=0.2, ko;q=0.8', '로그인이 필요해요.'],
  ['*', '로그인이 필요해요.'],
])('Accept-Language "%s" selects the message "%s"', async (header, expectedMessage) => {
  const { body } = await server.guest.get('/v1/me', { 'Accept-Language': header });

  expect(body.error.message).toBe(expectedMessage);
});

test('malformed JSON gets 422', async () => {
  const response = await server.guest.post('/v1/auth/code', '{"email":');

  expect(response).toMatchObject({ status: 422, body: { error: { code: 'invalid_json' } } });
});

test('a NUL character gets 422 naming the field', async () => {
  const response = await server.guest.post('/v1/auth/refresh', { refreshToken: 'a\0b' });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.error.fields)).toEqual(['refreshToken']);
});

test('an oversized body gets 413', async () => {
  const response = await server.guest.post('/v1/auth/code', { email: 'a'.repeat(100_000) });

  expect(response.status).toBe(413);
});

test('an unknown path gets a JSON 404', async () => {
  const response = await server.guest.get('/v1/unknown');

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

test('reads past READS_PER_MINUTE get 429 with Retry-After', async () => {
  const limited = await startServerForTest({ env: { READS_PER_MINUTE: '1' } });
  await limited.guest.get('/v1/me');

  const response = await limited.guest.get('/v1/me');

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test.each([
  { trustedProxies: '', expectedStatus: 429 },
  { trustedProxies: '127.0.0.1', expectedStatus: 401 },
])(
  'a new X-Forwarded-For gets $expectedStatus with TRUSTED_PROXIES=$trustedProxies',
  async ({ trustedProxies, expectedStatus }) => {
    const limited = await startServerForTest({
      env: { READS_PER_MINUTE: '1', TRUSTED_PROXIES: trustedProxies },
    });
    await limited.guest.get('/v1/me', { 'X-Forwarded-For': '203.0.113.1' });

    const response = await limited.guest.get('/v1/me', { 'X-Forwarded-For': '203.0.113.2' });

    expect(response.status).toBe(expectedStatus);
  },
);

test('writes with an invalid token count towards READS_PER_MINUTE', async () => {
  const limited = await startServerForTest({ env: { READS_PER_MINUTE: '1' } });
  const postQuestion = () => limited.guest.post('/v1/questions', {}, { Authorization: 'Bearer x' });

  expect([(await postQuestion()).status, (await postQuestion()).status]).toEqual([401, 429]);
});

test('a response names the headers that it varies by', async () => {
  const { headers } = await server.guest.get('/v1/service');

  expect(headers.get('Vary')).toBe('Accept-Encoding, Accept-Language');
});
