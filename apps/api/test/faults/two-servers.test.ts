import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { QUESTION_INPUT } from '../questions';
import { createGift, createQuizItem, createUserWithPoints, getPointBalance } from '../rewards';
import { createEmail, getMe, requestCode, SIGN_UP } from '../sign-in';
import { createUser, createUserClient } from '../users';
import { startServerForFile } from '../vitest-server';

const firstServer = await startServerForFile();
const { clock, settings } = firstServer;
const secondServer = await startServerForFile({
  clock,
  env: { DATABASE_URL: settings.DATABASE_URL },
});
clock.setTime('2027-03-10T12:00+09:00');

/** Sends `requestCount` concurrent requests, alternating between the servers. */
async function countSuccesses(requestCount: number, sendRequest): Promise<number> {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      sendRequest(index % 2 ? firstServer : secondServer),
    ),
  );
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  return responses.filter(({ status }) => status < 400).length;
}

test('a code and a session from one server are valid on the other', async () => {
  const email = createEmail();
  const code = await requestCode(firstServer, email);

  const { body } = await secondServer.guest.post('/v1/auth/sign-in', { email, code, ...SIGN_UP });

  expect((await getMe(firstServer, body)).body.email).toBe(email);
});

test('an address gets ten codes an hour across servers', async () => {
  const email = createEmail();

  expect(await countSuccesses(14, ({ guest }) => guest.post('/v1/auth/code', { email }))).toBe(10);
});

test('nine questions across servers make five', async () => {
  const { id } = await createUser(firstServer);
  const askQuestion = (server) =>
    createUserClient(server, id).post('/v1/questions', QUESTION_INPUT);

  expect(await countSuccesses(9, askQuestion)).toBe(5);
});

test('a quiz answered on both servers earns its points once', async () => {
  const member = await createUser(firstServer);
  const { id } = await createQuizItem(firstServer);

  await countSuccesses(8, (server) =>
    createUserClient(server, member.id).post(`/v1/quiz/${id}/attempts`, { choiceIndex: 1 }),
  );

  expect(await getPointBalance(member)).toBe(10);
});

test('redemptions on both servers never overspend a balance', async () => {
  const member = await createUserWithPoints(firstServer, 130);
  const { id } = await createGift(firstServer, { cost: 60 });
  const redeemGift = (server) =>
    createUserClient(server, member.id).post(`/v1/gifts/${id}/orders`, {
      idempotencyKey: randomUUID(),
    });

  expect(await countSuccesses(8, redeemGift)).toBe(2);
  expect(await getPointBalance(member)).toBe(10);
});

test('the last gift in stock goes to one member', async () => {
  const { id } = await createGift(firstServer, { stock: 1 });
  const redeemGift = async (server) =>
    (await createUserWithPoints(server, 100)).post(`/v1/gifts/${id}/orders`);

  expect(await countSuccesses(8, redeemGift)).toBe(1);
});
