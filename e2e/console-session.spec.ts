import { createPendingQuestion } from '@salpim/api/test/questions';
import { createDoctor, createUser } from '@salpim/api/test/users';
import { DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import {
  DESKTOP_VIEWPORT,
  getButton,
  getMenuLink,
  signInToConsole,
  submitConsoleCode,
} from './support/console';
import { expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

async function openAsOperator(page, server, path: string) {
  const operator = await createUser(server, { role: 'operator' });
  await signInToConsole(page, server, operator);
  await page.goto(path);
  return operator;
}

test('the menu and the pages follow the role', async ({ page, server }) => {
  const menuLinks = page.getByRole('navigation', { name: 'Menu' }).getByRole('link');

  await signInToConsole(page, server, await createUser(server, { role: 'editor' }));
  await page.goto('/console/people/');
  await expect(menuLinks).toHaveText([
    'Overview',
    'Evidence queue',
    'Articles',
    'Encyclopedia',
    'Quiz',
  ]);
  await expect(page.getByText('This page needs another role')).toBeVisible();

  await signInToConsole(page, server, await createDoctor(server));
  await page.goto('/console/');
  await expect(page).toHaveURL('/console/inbox/');
  await expect(menuLinks).toHaveText(['Doctor inbox']);

  await signInToConsole(page, server, await createUser(server));
  await page.goto('/console/');
  await expect(page.getByRole('heading', { name: 'This account has no staff role' })).toBeVisible();
});

test('unsaved text survives a refresh and an expired session', async ({ page, server }) => {
  const operator = await openAsOperator(page, server, '/console/gifts/');
  const nameField = page.getByLabel('Name', { exact: true });
  await getButton(page, 'Add gift').click();
  await nameField.fill('보리차');

  await page.reload();
  await expect(nameField).toHaveValue('보리차');

  await page.getByLabel('Cost in points').fill('10');
  await page.getByLabel('Stock').fill('5');
  server.clock.advanceTime(91 * DAY_MS);
  // A key press, unlike a click, also works if a background poll finds the expiry first.
  await page.keyboard.press('Enter');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await submitConsoleCode(page, server, operator.email);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('row', { name: '보리차' })).toBeVisible();

  await getButton(page, 'Add gift').click();
  await expect(nameField).toHaveValue('');
});

test("a draft is hidden from other accounts and removed at its owner's sign-out", async ({
  page,
  server,
}) => {
  const nameField = page.getByLabel('Name', { exact: true });
  const owner = await openAsOperator(page, server, '/console/gifts/?new=true');
  await nameField.fill('Private draft');

  await openAsOperator(page, server, '/console/gifts/?new=true');
  await expect(nameField).toHaveValue('');

  await signInToConsole(page, server, owner);
  await page.goto('/console/');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private draft');
});

test('several tabs share one session through token renewals and sign out together', async ({
  page,
  server,
  context,
}) => {
  await openAsOperator(page, server, '/console/');
  await expect(getMenuLink(page, 'Overview')).toBeVisible();
  const tabs = [page, await context.newPage(), await context.newPage()];
  await Promise.all(tabs.slice(1).map((tab) => tab.goto('/console/')));
  for (const tab of tabs) await expect(getMenuLink(tab, 'Overview')).toBeVisible();

  for (const [linkName, expectedText] of [
    ['Gifts', 'There are no gifts yet'],
    ['Reports', 'No reports are waiting'],
  ]) {
    server.clock.advanceTime(16 * MINUTE_MS);
    await Promise.all(tabs.map((tab) => getMenuLink(tab, linkName).click()));
    for (const tab of tabs) await expect(tab.getByText(expectedText)).toBeVisible();
  }

  await getButton(page, 'Sign out').click();
  for (const tab of tabs) await expect(tab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('at phone width, the drawer has the queue counts and switches language', async ({
  page,
  server,
}) => {
  await createPendingQuestion(server);
  await page.setViewportSize({ width: 390, height: 844 });
  await openAsOperator(page, server, '/console/');

  await getButton(page, 'Menu').click();
  await getButton(page, '한국어').click();
  await page.getByRole('link', { name: '질문 검토 1' }).click();

  await expect(getButton(page, '승인')).toBeInViewport();
  await page.reload();
  await expect(page.getByRole('heading', { name: '질문 검토' })).toBeVisible();
});

test('an unreachable server shows a retry and does not end the session', async ({
  page,
  server,
}) => {
  await page.route('**/v1/auth/console/refresh', (route) => route.abort(), { times: 1 });
  await openAsOperator(page, server, '/console/');
  await expect(page.getByText('No connection')).toBeVisible();

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});
