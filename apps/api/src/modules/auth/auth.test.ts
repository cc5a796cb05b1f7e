import { expect, test } from 'vitest';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();

test('a mailed code creates an account and signs it in', async () => {
  const email = 'new@example.test';
  await server.guest.post('/v1/auth/code', { email });
  const code = server.mail.findLatestCode(email);

  const { body } = await server.guest.post('/v1/auth/sign-in', {
    email,
    code,
    nickname: '하늘',
    consent: true,
  });
  const me = await server.guest.get('/v1/me', { Authorization: `Bearer ${body.accessToken}` });

  expect(me.body).toMatchObject({ nickname: '하늘', role: 'member', pointBalance: 0 });
});
