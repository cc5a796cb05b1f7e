import { createFacility } from '@salpim/api/test/facilities';
import { createAnsweredQuestion, createPendingQuestion, listIds } from '@salpim/api/test/questions';
import { createGift, createUserWithPoints, getPointBalance } from '@salpim/api/test/rewards';
import { createUser } from '@salpim/api/test/users';
import { DESKTOP_VIEWPORT, getButton, getMenuLink, signInToConsole } from './support/console';
import { expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

let operator;

test.beforeEach(async ({ page, server }) => {
  operator = await createUser(server, { role: 'operator' });
  await signInToConsole(page, server, operator);
});

test('bulk approval leaves urgent and flagged questions to be read', async ({ page, server }) => {
  await createPendingQuestion(server);
  await createPendingQuestion(server);
  const urgent = await createPendingQuestion(server, { title: 'Sudden chest pain at rest' });
  const flagged = await createPendingQuestion(server, {
    body: 'Please call me on 010-2345-6789 about this rash.',
  });
  await page.goto('/console/questions/');
  await expect(page.getByRole('mark')).toHaveText('010-2345-6789');

  await page.getByRole('checkbox', { name: 'Select all unflagged' }).click();
  await getButton(page, 'Approve selected (2)').click();

  await expect(getMenuLink(page, 'Questions 2')).toBeVisible();
  expect(await listIds(operator, '/v1/staff/questions')).toEqual([urgent.id, flagged.id]);
});

test('rejecting a question that someone has just approved keeps the reason', async ({
  page,
  server,
}) => {
  const question = await createPendingQuestion(server);
  await page.goto('/console/questions/');
  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('This is advertising.');
  await operator.post(`/v1/staff/questions/${question.id}/approve`);

  await getButton(page.getByRole('dialog'), 'Reject').click();

  await expect(page.getByText('Someone else changed this first')).toBeVisible();
  await expect(page.getByText('No questions are waiting')).toBeVisible();
  await expect(page.getByLabel('Reason')).toHaveValue('This is advertising.');
});

test('a restored draft does not overwrite a newer edit until its author chooses to', async ({
  page,
  server,
}) => {
  const gift = await createGift(server);
  const getStoredCost = async () => (await operator.get('/v1/staff/gifts')).body.items[0].cost;
  await page.goto('/console/gifts/');
  await getButton(page, 'Edit').click();
  await page.getByLabel('Cost in points').fill('70');
  await operator.put(`/v1/staff/gifts/${gift.id}`, { ...gift, cost: 80 });
  await page.reload();
  await getButton(page, 'Edit').click();

  await getButton(page, 'Save').click();
  await expect(page.getByText('Someone else changed this first')).toBeVisible();
  await expect(page.getByText('80', { exact: true })).toBeVisible();
  expect(await getStoredCost()).toBe(80);

  await getButton(page, 'Continue with mine').click();
  await getButton(page, 'Save').click();
  await expect.poll(getStoredCost).toBe(70);
});

test("correcting a reported place's hours overrides only them and resolves the report", async ({
  page,
  server,
}) => {
  const { id } = await createFacility(server, {
    hours: [{ weekday: 1, open: '09:00', close: '18:00' }],
  });
  const member = await createUser(server);
  await member.post('/v1/reports', { targetType: 'facility', targetId: id, reason: 'wrong-hours' });
  await page.goto('/console/reports/');
  await getButton(page, 'Correct place').click();
  await getButton(page, 'Monday: add a range').click();
  await page.getByLabel('Monday: opens').last().fill('14:00');
  await page.getByLabel('Monday: closes').last().fill('00:00');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Two ranges on the same day overlap.')).toBeInViewport();

  await page.getByLabel('Monday: closes').first().fill('13:00');
  await getButton(page, 'Save').click();

  await expect(page.getByText('No reports are waiting')).toBeVisible();
  expect((await operator.get(`/v1/staff/facilities/${id}`)).body).toMatchObject({
    overriddenFields: ['schedule'],
    hours: [
      { weekday: 1, open: '09:00', close: '13:00' },
      { weekday: 1, open: '14:00', close: '24:00' },
    ],
  });
});

test('a reported question is hidden after a confirmation and can be shown again', async ({
  page,
  server,
}) => {
  const question = await createAnsweredQuestion(server);
  const getPublicStatus = async () => (await server.guest.get(question.path)).status;
  const member = await createUser(server);
  await member.post('/v1/reports', {
    targetType: 'question',
    targetId: question.id,
    reason: 'abuse',
  });
  await page.goto('/console/reports/');

  await getButton(page, 'Hide').click();
  await getButton(page.getByRole('alertdialog'), 'Hide').click();
  await expect.poll(getPublicStatus).toBe(404);

  await page.getByRole('radio', { name: 'Resolved' }).click();
  await getButton(page, 'Show again').click();
  await expect.poll(getPublicStatus).toBe(200);
});

test('cancelling an order without a reason refunds it', async ({ page, server }) => {
  const gift = await createGift(server, { cost: 60 });
  const member = await createUserWithPoints(server, 60);
  await member.post(`/v1/gifts/${gift.id}/orders`);
  await page.goto('/console/orders/');

  await getButton(page, 'Cancel and refund').click();
  await getButton(page.getByRole('dialog'), 'Cancel and refund').click();

  await expect(page.getByText('No orders are waiting')).toBeVisible();
  expect(await getPointBalance(member)).toBe(60);
});

test('a search from the second page starts again at the first', async ({ page, server }) => {
  for (let index = 0; index < 22; index++) await createUser(server, { nickname: `Bora ${index}` });
  const rows = page.locator('tbody tr');
  await page.goto('/console/people/');
  await getButton(page, 'Next').click();
  await expect(rows).toHaveCount(3);

  await page.getByRole('searchbox').fill('bora 21');

  await expect(rows).toHaveText([/^Bora 21/]);
});

test('a file in no known layout fails its preview by name and cannot be applied', async ({
  page,
}) => {
  await page.goto('/console/imports/');

  await page.locator('input[type=file]').setInputFiles({
    name: 'budget.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('item,cost\ntea,3\n'),
  });

  await expect(page.getByRole('region', { name: 'Failed' })).toContainText('budget.csv', {
    timeout: 60_000,
  });
  await expect(getButton(page, 'Apply')).toBeHidden();
});
