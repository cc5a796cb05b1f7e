import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createGift,
  createQuizItem,
  createUserWithPoints,
  getPointBalance,
} from '../../../test/rewards';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });

const redeemGift = (member, gift, body = {}) => member.post(`/v1/gifts/${gift.id}/orders`, body);
const decideOrder = (order, action) =>
  operator.post(`/v1/staff/orders/${order.id}/${action}`, { message: 'CODE-1234' });

async function getStock(gift) {
  const { rows } = await server.db.$client.query('SELECT stock FROM gifts WHERE id = $1', [
    gift.id,
  ]);
  return rows[0].stock;
}

async function createOrder() {
  const member = await createUserWithPoints(server, 100);
  const gift = await createGift(server, { cost: 60, stock: 5 });
  const { body: order } = await redeemGift(member, gift);
  return { member, gift, order };
}

test('redeeming takes the points and one item of stock', async () => {
  const { member, gift, order } = await createOrder();

  expect(order.status).toBe('requested');
  expect(await getPointBalance(member)).toBe(40);
  expect(await getStock(gift)).toBe(4);
});

test.each([
  { gift: { cost: 101 }, expectedCode: 'insufficient_points' },
  { gift: { stock: 0 }, expectedCode: 'gift_out_of_stock' },
  { gift: { active: false }, expectedCode: 'gift_unavailable' },
  { gift: { cost: 70 }, body: { maxCost: 60 }, expectedCode: 'gift_cost_changed' },
])(
  'a redemption refused with $expectedCode leaves the balance unchanged',
  async ({ gift, body, expectedCode }) => {
    const member = await createUserWithPoints(server, 100);

    const response = await redeemGift(member, await createGift(server, gift), body);

    expect(response).toMatchObject({ status: 422, body: { error: { code: expectedCode } } });
    expect(await getPointBalance(member)).toBe(100);
  },
);

test('a retried redemption makes one order', async () => {
  const member = await createUserWithPoints(server, 200);
  const gift = await createGift(server);
  const body = { idempotencyKey: randomUUID() };

  const [first, second] = await Promise.all([
    redeemGift(member, gift, body),
    redeemGift(member, gift, body),
  ]);

  expect(second.body.id).toBe(first.body.id);
  expect(await getPointBalance(member)).toBe(140);
});

test('twenty members racing for the last gift make one order', async () => {
  const gift = await createGift(server, { stock: 1 });
  const members = await Promise.all(
    Array.from({ length: 20 }, () => createUserWithPoints(server, 100)),
  );

  const responses = await Promise.all(members.map((member) => redeemGift(member, gift)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(422)]);
});

test('cancelling twice refunds and restocks once', async () => {
  const { member, gift, order } = await createOrder();

  await Promise.all([
    decideOrder(order, 'cancel'),
    member.post(`/v1/me/orders/${order.id}/cancel`),
  ]);

  expect(await getPointBalance(member)).toBe(100);
  expect(await getStock(gift)).toBe(5);
});

test('a sent order cannot be cancelled', async () => {
  const { order } = await createOrder();
  await decideOrder(order, 'send');

  expect((await decideOrder(order, 'cancel')).body.error.code).toBe('order_already_sent');
});

test('the member sees the voucher of a sent order', async () => {
  const { member, order } = await createOrder();
  await decideOrder(order, 'send');

  expect((await member.get('/v1/me/orders')).body.items).toMatchObject([
    { status: 'sent', message: 'CODE-1234' },
  ]);
});

test("a member cannot cancel another member's order", async () => {
  const { order } = await createOrder();
  const otherMember = await createUser(server);

  expect((await otherMember.post(`/v1/me/orders/${order.id}/cancel`)).status).toBe(404);
});

test('an edit begun before a redemption cannot restore its stock', async () => {
  const { gift } = await createOrder();

  expect((await operator.put(`/v1/staff/gifts/${gift.id}`, gift)).status).toBe(409);
});

test('the catalogue omits inactive gifts', async () => {
  const { body: gift } = await operator.post('/v1/staff/gifts', {
    name: 'Retired',
    cost: 1,
    stock: 1,
    active: false,
  });

  const { body } = await server.guest.get('/v1/gifts');

  expect(gift.active).toBe(false);
  expect(body.items.map((item) => item.id)).not.toContain(gift.id);
});

test("an operator finds an order by the member's address", async () => {
  const { member, order } = await createOrder();

  expect((await operator.get(`/v1/staff/orders?q=${member.email}`)).body.items).toMatchObject([
    { id: order.id },
  ]);
});

test('after any concurrent run of actions, each balance equals its ledger', async () => {
  const quizItem = await createQuizItem(server);
  const getNewestOrder = async (member) => (await member.get('/v1/me/orders')).body.items[0];
  const actions = {
    attempt: (member) => member.post(`/v1/quiz/${quizItem.id}/attempts`, { choiceIndex: 1 }),
    redeem: (member, gift) => redeemGift(member, gift),
    cancel: async (member) => decideOrder(await getNewestOrder(member), 'cancel'),
    send: async (member) => decideOrder(await getNewestOrder(member), 'send'),
    credit: (member) => operator.post(`/v1/staff/people/${member.id}/points`, { amount: 50 }),
    debit: (member) => operator.post(`/v1/staff/people/${member.id}/points`, { amount: -30 }),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(1), fc.nat(1));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const scenarios = [await createOrder(), await createOrder()];
      const responses = await Promise.all(
        steps.map(([name, memberIndex, giftIndex]) =>
          actions[name](scenarios[memberIndex].member, scenarios[giftIndex].gift),
        ),
      );
      const mismatches = await server.db.execute(
        'SELECT id FROM users WHERE point_balance <> (SELECT coalesce(sum(amount), 0) FROM point_entries WHERE user_id = users.id)',
      );

      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      expect(mismatches.rows).toEqual([]);
    }),
    { numRuns: 12 },
  );
});
