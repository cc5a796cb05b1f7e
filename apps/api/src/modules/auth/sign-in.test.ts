import { MINUTE_MS } from '@salpim/domain/korea-time';
import { describe, expect, test } from 'vitest';
import { findTablesContaining } from '../../../test/database-search';
import {
  createEmail,
  getMe,
  refreshSession,
  requestCode,
  SIGN_UP,
  signIn,
} from '../../../test/sign-in';
import { createUser } from '../../../test/users';
import { startServerForFile, startServerForTest } from '../../../test/vitest-server';
import { signInCodes } from '../../db/schema/auth';

const server = await startServerForFile();

const submitCode = (email, code, fields: object = SIGN_UP) =>
  server.guest.post('/v1/auth/sign-in', { email, code, ...fields });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const repeatRequest = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
const countStatus = (responses, status) =>
  responses.filter((response) => response.status === status).length;

describe('sign-up', () => {
  test('a mailed code creates a member, whatever role is sent', async () => {
    const { body: session } = await signIn(server, createEmail(), { ...SIGN_UP, role: 'operator' });

    expect((await getMe(server, session)).body).toMatchObject({
      nickname: '하늘',
      role: 'member',
      pointBalance: 0,
      emailNotifications: false,
    });
  });

  test.each([{}, { nickname: '하늘' }, { consent: true }, { nickname: '하늘', consent: false }])(
    '%j is not enough, and leaves the code valid',
    async (fields) => {
      const email = createEmail();
      const code = await requestCode(server, email);

      expect((await submitCode(email, code, fields)).body.error.code).toBe('sign_up_required');
      expect((await submitCode(email, code)).status).toBe(200);
    },
  );

  test('a nickname sent at a later sign-in does not rename the account', async () => {
    const user = await createUser(server, { nickname: 'Original' });

    expect((await signIn(server, user.email)).body.user.nickname).toBe('Original');
  });

  test('addresses ignore case and outer spaces', async () => {
    const user = await createUser(server, { email: 'mixed@example.test' });
    await server.guest.post('/v1/auth/code', { email: ' Mixed@Example.test ' });

    const response = await submitCode(
      'MIXED@example.TEST ',
      server.mail.findLatestCode(user.email),
      {},
    );

    expect(response.body.user.id).toBe(user.id);
  });

  test('responses are the same for known and unknown addresses until a code matches', async () => {
    const probeAddress = async (email) => {
      const codeResponse = await server.guest.post('/v1/auth/code', { email });
      const guessResponse = await submitCode(
        email,
        getWrongCode(server.mail.findLatestCode(email)),
        {},
      );
      return [codeResponse, guessResponse].map(({ status, body }) => ({ status, body }));
    };
    const user = await createUser(server);

    expect(await probeAddress(user.email)).toEqual(await probeAddress(createEmail()));
  });
});

describe('a code', () => {
  test('signs in once, even when submitted in parallel', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    expect(countStatus(await repeatRequest(5, () => submitCode(email, code)), 200)).toBe(1);
  });

  test.each([
    { minutes: 9, expectedStatus: 200 },
    { minutes: 10, expectedStatus: 422 },
  ])('gets $expectedStatus after $minutes minutes', async ({ minutes, expectedStatus }) => {
    const email = createEmail();
    const code = await requestCode(server, email);
    server.clock.advanceTime(minutes * MINUTE_MS);

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  test.each([
    { guessCount: 4, expectedStatus: 200 },
    { guessCount: 5, expectedStatus: 422 },
  ])(
    'gets $expectedStatus after $guessCount parallel wrong guesses',
    async ({ guessCount, expectedStatus }) => {
      const email = createEmail();
      const code = await requestCode(server, email);
      await repeatRequest(guessCount, () => submitCode(email, getWrongCode(code)));

      expect((await submitCode(email, code)).status).toBe(expectedStatus);
    },
  );

  test('does not work for another address', async () => {
    const code = await requestCode(server, createEmail());

    expect((await submitCode(createEmail(), code)).body.error.code).toBe('code_invalid');
  });

  test('is stored hashed, as is its address', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    expect(JSON.stringify(await server.db.select().from(signInCodes))).not.toContain(code);
    expect(await findTablesContaining(server, [email])).toEqual([]);
  });

  test('is mailed in the language of the request', async () => {
    await server.guest.post('/v1/auth/code', { email: createEmail() }, { 'Accept-Language': 'ko' });

    expect(server.mail.messages[0].subject).toBe('살핌 인증번호');
  });
});

test.each([
  { limit: 10, subject: 'address', path: '/v1/auth/code' },
  { limit: 30, subject: 'address', path: '/v1/auth/sign-in' },
  { limit: 200, subject: 'client', path: '/v1/auth/code' },
  { limit: 600, subject: 'client', path: '/v1/auth/sign-in' },
])(
  'two servers together allow one $subject $limit calls to $path',
  async ({ limit, subject, path }) => {
    const first = await startServerForTest();
    const servers = [
      first,
      await startServerForTest({ env: { DATABASE_URL: first.settings.DATABASE_URL } }),
    ];
    const sendRequest = (index, email) =>
      servers[index % 2].guest.post(path, { email, code: '000000' });
    const getFinalEmail = () => (subject === 'address' ? 'limited@example.test' : createEmail());
    for (let index = 1; index < limit; index++) await sendRequest(index, 'limited@example.test');

    expect((await sendRequest(0, getFinalEmail())).status).not.toBe(429);
    expect((await sendRequest(1, getFinalEmail())).status).toBe(429);
  },
);

describe('when the mail server is down', () => {
  async function requestCodeWithoutMail(email) {
    const mailless = await startServerForTest({
      env: { DATABASE_URL: server.settings.DATABASE_URL },
      clock: server.clock,
    });
    await mailless.mail.stop();
    return mailless.guest.post('/v1/auth/code', { email });
  }

  test('the person is told', async () => {
    expect(await requestCodeWithoutMail(createEmail())).toMatchObject({
      status: 503,
      body: { error: { code: 'mail_failed' } },
    });
  });

  test('the previous code stays valid', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await requestCodeWithoutMail(email);

    expect((await submitCode(email, code)).status).toBe(200);
  });
});

test('logs hold no tokens, codes, addresses, health text or coordinates', async () => {
  const email = createEmail();
  const { body: session } = await signIn(server, email);
  await refreshSession(server, session);
  const question = {
    specialty: 'dermatology',
    title: 'Itchy eczema',
    body: 'The eczema on my arm has spread.',
  };
  await server.guest.post('/v1/questions', question, {
    Authorization: `Bearer ${session.accessToken}`,
  });
  await server.guest.get('/v1/facilities?lat=37.4979&lng=127.0276&q=eczema');
  await server.guest.get('/v1/facilities?lat=37.4979&q=eczema');
  await server.guest.get(`/v1/unknown/${email}`);

  const log = JSON.stringify(
    server.logLines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 })),
  );
  const secrets = [
    email,
    server.mail.findLatestCode(email),
    session.accessToken,
    session.refreshToken,
    'eczema',
    '37.4979',
    '127.0',
  ];
  expect(log).toContain('/v1/auth/sign-in');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
