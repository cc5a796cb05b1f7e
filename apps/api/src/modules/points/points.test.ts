import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createUserWithPoints } from '../../../test/rewards';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });

const adjustPoints = (member, body) => operator.post(`/v1/staff/people/${member.id}/points`, body);

test('an adjustment cannot make a balance negative', async () => {
  const member = await createUserWithPoints(server, 10);

  expect((await adjustPoints(member, { amount: -11 })).body.error.code).toBe(
    'balance_out_of_range',
  );
});

test('a retried adjustment is booked once', async () => {
  const member = await createUserWithPoints(server, 10);
  const body = { amount: -10, idempotencyKey: randomUUID() };
  await adjustPoints(member, body);

  expect((await adjustPoints(member, body)).body).toEqual({ pointBalance: 0 });
});

test('the history pages by cursor, newest first', async () => {
  const member = await createUser(server);
  for (const amount of [1, 2, 3]) {
    server.clock.advanceTime(1000);
    await adjustPoints(member, { amount });
  }

  const firstPage = (await member.get('/v1/me/points?limit=2')).body;
  const secondPage = (await member.get(`/v1/me/points?limit=2&cursor=${firstPage.nextCursor}`))
    .body;

  expect([...firstPage.items, ...secondPage.items].map((entry) => entry.amount)).toEqual([3, 2, 1]);
  expect(secondPage.nextCursor).toBeUndefined();
});
