import { expect, test } from 'vitest';
import { getMe, requestCode } from '../../../test/sign-in';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();

async function signInToConsole(headers = {}) {
  const { email } = await createUser(server, { role: 'editor' });
  return server.guest.post(
    '/v1/auth/console/sign-in',
    { email, code: await requestCode(server, email) },
    headers,
  );
}

const getCookieParts = (response) => response.headers.get('Set-Cookie').split('; ');
const postWithCookie = (action, response) =>
  server.guest.post(`/v1/auth/console/${action}`, undefined, {
    Cookie: getCookieParts(response)[0],
  });

test('the refresh token is only in an HttpOnly, SameSite=Strict cookie', async () => {
  const response = await signInToConsole();

  expect(Object.keys(response.body)).toEqual(['accessToken', 'user']);
  expect(getCookieParts(response)).toEqual(
    expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/v1/auth/console']),
  );
});

test.each([
  ['http://localhost:3000', false],
  ['http://127.0.0.1:3000', false],
  ['https://localhost:3000', true],
  ['https://salpim.test', true],
  ['http://localhost.salpim.test', true],
])('with the Origin header %s, Secure is %s', async (origin, isSecure) => {
  expect(getCookieParts(await signInToConsole({ Origin: origin })).includes('Secure')).toBe(
    isSecure,
  );
});

test('a refresh rotates the cookie and returns only an access token', async () => {
  const signedIn = await signInToConsole();
  const refreshed = await postWithCookie('refresh', signedIn);

  expect(getCookieParts(refreshed)[0]).not.toBe(getCookieParts(signedIn)[0]);
  expect(refreshed.body.refreshToken).toBeUndefined();
  expect((await getMe(server, refreshed.body)).status).toBe(200);
});

test('a refresh without the cookie gets 401', async () => {
  expect((await server.guest.post('/v1/auth/console/refresh')).status).toBe(401);
});

test('sign-out deletes the cookie and ends the session', async () => {
  const signedIn = await signInToConsole();

  expect(getCookieParts(await postWithCookie('sign-out', signedIn))).toContain('Max-Age=0');
  expect((await postWithCookie('refresh', signedIn)).status).toBe(401);
});

test('a cross-site sign-in gets 403', async () => {
  expect((await signInToConsole({ 'Sec-Fetch-Site': 'cross-site' })).status).toBe(403);
});
