import {
  createGift,
  createQuizItem,
  createUserWithPoints,
  getPointBalance,
} from '@salpim/api/test/rewards';
import { signInAs } from './support/app-storage';
import { expect, test } from './support/fixtures';

let member;

test.beforeEach(async ({ page, server }) => {
  server.clock.setTime('2027-03-10T12:00:00+09:00');
  await page.clock.setSystemTime(server.clock.now());
  member = await createUserWithPoints(server, 50);
  await signInAs(page, server, member);
});

test('Acceptance 9: a correct answer earns 10 points and a second attempt is blocked', async ({
  page,
  server,
}) => {
  const item = await createQuizItem(server);
  await page.goto('/');
  await page.getByRole('button', { name: /Today's quiz/ }).click();
  await page.getByRole('radio', { name: 'No, they do not' }).click();
  await page.getByRole('button', { name: 'Check my answer' }).click();
  await expect(page.getByText('You earned 10 points')).toBeVisible();

  await page.getByRole('button', { name: 'See my points' }).click();
  await expect(page.getByRole('heading', { name: '60 P' })).toBeVisible();

  await page.goto('/quiz');
  await expect(page.getByText('Colds are caused by viruses.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  expect((await member.post(`/v1/quiz/${item.id}/attempts`, { choiceIndex: 1 })).status).toBe(422);
});

test('Acceptance 10: a gift that costs more than the balance is refused', async ({
  page,
  server,
}) => {
  await createGift(server, { cost: 60 });
  await page.goto('/rewards');

  await page.getByRole('button', { name: 'Redeem Barley tea' }).click();

  await expect(page.getByText('You do not have enough points for this gift.')).toBeVisible();
  await expect(page.getByRole('heading', { name: '50 P' })).toBeVisible();
  expect(await getPointBalance(member)).toBe(50);
});

test('a redemption whose reply is lost makes one order when it is retried', async ({
  page,
  server,
}) => {
  await createGift(server, { cost: 20 });
  await page.route('**/v1/gifts/*/orders', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const redeemGift = async () => {
    await page.getByRole('button', { name: 'Redeem Barley tea' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Redeem' }).click();
  };
  await page.goto('/rewards');

  await redeemGift();
  await expect(page.getByRole('status')).toContainText('You are offline');
  await redeemGift();

  await expect(page.getByText('Preparing')).toHaveCount(1);
  await expect(page.getByRole('heading', { name: '30 P' })).toBeVisible();
});

test('answering the quiz offline shows a toast and keeps the choice', async ({
  page,
  server,
  context,
}) => {
  await createQuizItem(server);
  await page.goto('/quiz');
  await page.getByRole('radio', { name: 'No, they do not' }).click();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Check my answer' }).click();

  await expect(page.getByRole('status')).toContainText('You are offline');
  await expect(page.getByRole('radio', { name: 'No, they do not' })).toBeChecked();
});
