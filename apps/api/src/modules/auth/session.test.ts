import { DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { findTablesContaining } from '../../../test/database-search';
import { getMe, refreshSession, signIn } from '../../../test/sign-in';
import { startServerForFile } from '../../../test/vitest-server';
import { sessionTokens } from '../../db/schema/auth';

const server = await startServerForFile();

const createSession = async (email?) => (await signIn(server, email)).body;
const rotateSession = async (session) => (await refreshSession(server, session)).body;
const signOut = ({ refreshToken }) => server.guest.post('/v1/auth/sign-out', { refreshToken });

test.each([
  { minutes: 14, expectedStatus: 200 },
  { minutes: 15, expectedStatus: 401 },
])(
  'an access token gets $expectedStatus after $minutes minutes',
  async ({ minutes, expectedStatus }) => {
    const session = await createSession();
    server.clock.advanceTime(minutes * MINUTE_MS);

    expect((await getMe(server, session)).status).toBe(expectedStatus);
  },
);

test.each([
  { days: 89, expectedStatus: 200 },
  { days: 90, expectedStatus: 401 },
])('a refresh token gets $expectedStatus after $days days', async ({ days, expectedStatus }) => {
  const session = await createSession();
  server.clock.advanceTime(days * DAY_MS);

  expect((await refreshSession(server, session)).status).toBe(expectedStatus);
});

test('tokens are stored hashed', async () => {
  const { accessToken, refreshToken } = await createSession();

  expect(await findTablesContaining(server, [accessToken, refreshToken])).toEqual([]);
});

test('a refresh token is not an access token', async () => {
  const { refreshToken } = await createSession();

  expect((await getMe(server, { accessToken: refreshToken })).status).toBe(401);
});

test('a refresh issues a new, working pair', async () => {
  const original = await createSession();
  const rotated = await rotateSession(original);

  expect(rotated.refreshToken).not.toBe(original.refreshToken);
  expect((await getMe(server, rotated)).body.id).toBe(original.user.id);
});

test('a refresh repeated within the grace period gives a lasting session', async () => {
  const original = await createSession();
  await rotateSession(original);
  const retried = await rotateSession(original);
  server.clock.advanceTime(DAY_MS);

  expect((await refreshSession(server, retried)).status).toBe(200);
});

test('reuse after the grace period ends that session and no other', async () => {
  const original = await createSession();
  const otherPhone = await createSession(original.user.email);
  const rotated = await rotateSession(original);
  server.clock.advanceTime(MINUTE_MS);

  expect((await refreshSession(server, original)).status).toBe(401);
  expect((await getMe(server, rotated)).status).toBe(401);
  expect((await getMe(server, otherPhone)).status).toBe(200);
});

test('reuse within the grace period cannot fork a session', async () => {
  const original = await createSession();
  const firstSibling = await rotateSession(original);
  const secondSibling = await rotateSession(original);
  await rotateSession(firstSibling);
  server.clock.advanceTime(MINUTE_MS);

  expect((await refreshSession(server, secondSibling)).status).toBe(401);
});

test('sign-out revokes both tokens', async () => {
  const session = await createSession();
  await signOut(session);

  expect((await getMe(server, session)).status).toBe(401);
  expect((await refreshSession(server, session)).status).toBe(401);
});

test('no token survives a sign-out that races with refreshes', async () => {
  const session = await createSession();

  await Promise.all([
    rotateSession(session),
    rotateSession(session),
    signOut(session),
    rotateSession(session),
  ]);

  expect(await server.db.$count(sessionTokens, eq(sessionTokens.userId, session.user.id))).toBe(0);
});
