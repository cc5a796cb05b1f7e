import AxeBuilder from '@axe-core/playwright';
import {
  buildEightMedications,
  buildLogs,
  buildMedication,
  postSync,
} from '@salpim/api/test/medications';
import { createUser } from '@salpim/api/test/users';
import { readFile } from 'node:fs/promises';
import { signInAs } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { getButton, getDoseRow, setSeoulTime, storeMedications } from './support/medications';

const aspirin = buildMedication();

test.use({ permissions: ['notifications'] });

test('Acceptance 7: a reminder arrives at its time while offline', async ({ page, server }) => {
  await setSeoulTime(page, server, '2027-03-01T09:00');
  await page.goto('/medications');
  await expect(page.getByRole('heading', { name: 'Add your first medicine' })).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Add medicine').click();
  await page.getByLabel('Name', { exact: true }).fill('Aspirin');
  await page.getByLabel('Time 1').fill('09:02');
  await getButton(page, 'Save').click();
  await expect(getDoseRow(page, 'Aspirin, 09:02')).toContainText('Upcoming');
  const notification = page.getByRole('alertdialog', {
    name: 'Time for your 09:02 medicine Aspirin',
  });

  await page.clock.pauseAt(new Date('2027-03-01T09:01:58+09:00'));
  await expect(notification).toBeHidden();
  await page.clock.runFor(3000);
  await expect(notification).toBeVisible();

  await page.clock.resume();
  await getButton(notification, 'Taken').click();
  await expect(getDoseRow(page, 'Aspirin, 09:02')).toContainText('Taken at 09:02');
});

test('Acceptance 8: a dose from 3 hours ago shows as missed', async ({ page, server }) => {
  await setSeoulTime(page, server, '2027-03-01T11:00');
  await storeMedications(page, { medications: [aspirin] });

  await page.goto('/medications');

  await expect(getDoseRow(page, 'Aspirin, 08:00')).toContainText('Missed');
});

test('Acceptance 12: requesting deletion empties the medication list at once', async ({
  page,
  server,
}) => {
  await setSeoulTime(page, server, '2027-03-01T07:00');
  const user = await createUser(server);
  await postSync(user, { medications: [aspirin] });
  await signInAs(page, server, user);
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Next dose.*Aspirin/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await getButton(page, 'Delete my data').click();
  await expect(page).toHaveURL('/settings/deletion');
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Pending deletion' })).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Add your first medicine' }).click();
  await expect(page.getByRole('heading', { name: 'Add your first medicine' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Aspirin');
});

test('ticking row 2 of 32 and scrolling away and back leaves only row 2 ticked', async ({
  page,
  server,
}) => {
  await setSeoulTime(page, server, '2027-03-01T08:00');
  await storeMedications(page, { medications: buildEightMedications('2027-03-01T00:00') });
  await page.goto('/medications');

  await getButton(page, 'Take: Medicine 2, 08:00').dblclick();
  await page.mouse.wheel(0, 2000);
  await getDoseRow(page, 'Medicine 8, 22:00').scrollIntoViewIfNeeded();
  await getDoseRow(page, 'Medicine 1, 08:00').scrollIntoViewIfNeeded();

  await expect(page.getByRole('group').filter({ hasText: 'Taken' })).toHaveText([/Medicine 2/]);
  await expect(page.getByRole('button', { name: /^Take: / })).toHaveCount(31);
});

test('at 200% text on a 320-point screen, states are words and every action is a visible button', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setSeoulTime(page, server, '2027-03-01T12:30');
  await storeMedications(page, {
    medications: buildEightMedications('2027-03-01T00:00').slice(0, 2),
  });
  await page.goto('/medications');
  await getButton(page, 'Took it late: Medicine 1, 08:00').click();
  await getButton(page, 'Skip: Medicine 1, 12:00').click();
  await getButton(page, 'Take: Medicine 1, 18:00').click();
  await expect(page.getByRole('group')).toContainText([
    'Taken late',
    'Missed',
    'Skipped',
    'Due now',
    'Taken at',
    'Upcoming',
  ]);

  // A browser has no system text size, so the test doubles the text in the dose rows.
  await page
    .getByRole('group')
    .locator('[dir=auto]:not([aria-hidden])')
    .evaluateAll((elements) => {
      for (const element of elements) element.style.zoom = '2';
    });

  for (const button of await page.getByRole('group').getByRole('button').all()) {
    const { x, width, height } = await button.boundingBox();
    expect(x).toBeGreaterThanOrEqual(0);
    expect(x + width).toBeLessThanOrEqual(320);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});

test('a dose taken offline completes a streak once the phone is back online', async ({
  page,
  server,
}) => {
  server.clock.setTime('2027-03-01T07:00+09:00');
  const user = await createUser(server);
  await postSync(user, { medications: [aspirin] });
  await setSeoulTime(page, server, '2027-03-07T08:00');
  await postSync(user, { doseLogs: buildLogs(aspirin, '2027-03-01', '2027-03-06') });
  await signInAs(page, server, user);
  await page.goto('/medications');
  await expect(page.getByText('6 of 7 days in a row')).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Take: Aspirin, 08:00').click();
  await expect(page.getByText('Saved on this phone.')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole('status').getByText('You earned 30 points.')).toBeVisible();
  await expect(page.getByText('7 of 7 days in a row')).toBeVisible();
  expect((await user.get('/v1/me')).body.pointBalance).toBe(30);
});

test('the history shows adherence and shares it as a file', async ({ page, server }) => {
  await setSeoulTime(page, server, '2027-03-05T07:00');
  await storeMedications(page, {
    medications: [aspirin],
    doseLogs: buildLogs(aspirin, '2027-03-01', '2027-03-03'),
  });
  await page.goto('/medications/history');
  await page.getByRole('radio', { name: 'Thursday 4 March, None taken' }).click();
  await expect(getDoseRow(page, 'Aspirin, 08:00')).toContainText('Missed');
  await expect(page.getByText('75% taken')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share with a doctor').click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Taken: 3 of 4 doses (75%)\n  2027-03-04: 08:00 Missed',
  );
});
