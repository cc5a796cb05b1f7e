import { createPendingQuestion, QUESTION_INPUT } from '@salpim/api/test/questions';
import { createUser } from '@salpim/api/test/users';
import { DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import { TEST_ACCOUNTS } from '../dev/test-accounts';
import { signInAs } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { submitMailedCode } from './support/sign-in';

test.describe('on the first run', () => {
  test.use({ isFirstRun: true });

  test('the welcome ends on Home and is shown once', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Next' }).click();
    await expect(page.getByRole('heading', { name: 'Find care that is open' })).toBeInViewport({
      ratio: 1,
    });
    await page.getByRole('button', { name: 'Next' }).click();
    await page.getByRole('tab', { name: '한국어' }).click();
    await page.getByRole('button', { name: '시작하기' }).click();
    await expect(page.getByRole('tab', { name: '홈', selected: true })).toBeVisible();

    await page.reload();

    await page.getByRole('tab', { name: '내 정보' }).click();
    await expect(page).toHaveURL('/me');
  });

  test('a deep link opens its target', async ({ page }) => {
    await page.goto('/legal/privacy');

    await expect(page.getByText('no-reply@salpim.test')).toBeVisible();
    await expect(page).toHaveURL('/legal/privacy');
  });
});

test('signing up takes three separate consents and continues to Ask', async ({ page, server }) => {
  await page.goto('/qna');
  await page.getByRole('button', { name: 'Ask', exact: true }).first().click();
  await submitMailedCode(page, server, 'new@example.test');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Bora');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
  await page.getByRole('checkbox', { name: '14 or older' }).click();
  await page.getByRole('checkbox', { name: 'terms of service' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('All three are needed')).toBeVisible();

  await page.getByRole('checkbox', { name: 'health data' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page).toHaveURL('/questions/ask');
});

test('parallel requests with an expired access token share one silent refresh', async ({
  page,
  server,
}) => {
  const { author } = await createPendingQuestion(server);
  await signInAs(page, server, author);
  server.clock.advanceTime(15 * MINUTE_MS);

  await page.goto('/questions/mine');

  await expect(page.getByText(QUESTION_INPUT.title)).toBeVisible();
  expect(server.logLines.filter((line) => line.includes('/v1/auth/refresh'))).toHaveLength(1);
});

test('a refresh that fails on the network keeps the session', async ({ page, server }) => {
  await signInAs(page, server, await createUser(server));
  server.clock.advanceTime(15 * MINUTE_MS);
  await page.route('**/v1/auth/refresh', (route) => route.abort());
  await page.goto('/notifications');
  await expect(page.getByRole('heading', { name: 'You are offline' })).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Nothing new yet')).toBeVisible();
});

test('an expired session goes to sign-in and returns with what was typed', async ({
  page,
  server,
}) => {
  const user = await createUser(server, { language: 'en' });
  await signInAs(page, server, user);
  await page.goto('/settings/profile', { waitUntil: 'networkidle' });
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Bora');
  server.clock.advanceTime(90 * DAY_MS);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Your session has ended')).toBeVisible();

  await submitMailedCode(page, server, user.email);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL('/');
  expect((await user.get('/v1/me')).body.nickname).toBe('Bora');
});

test('the preview frame switches accounts without showing cached data', async ({
  page,
  server,
}) => {
  const author = await createUser(server, { email: TEST_ACCOUNTS.member.email });
  await createUser(server, { email: TEST_ACCOUNTS.editor.email, role: 'editor' });
  await createPendingQuestion(server, { author });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/questions/mine');
  const app = page.frameLocator('iframe');
  await page.getByRole('button', { name: 'Member' }).click();
  await expect(app.getByText(QUESTION_INPUT.title)).toBeVisible();

  await page.route('**/v1/me/questions*', (route) => route.abort());
  await page.getByRole('button', { name: 'Editor' }).click();

  await expect(app.getByText(`Signed in as ${TEST_ACCOUNTS.editor.email}`)).toBeVisible();
  await expect(app.getByRole('heading', { name: 'You are offline' })).toBeVisible();
  await expect(app.getByText(QUESTION_INPUT.title)).toHaveCount(0);
});

test('a test login leaves the welcome pages', async ({ page, server }) => {
  await createUser(server, { email: TEST_ACCOUNTS.member.email });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/welcome');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Skip' }).waitFor();

  await page.getByRole('button', { name: 'Member' }).click();

  await expect(app.getByRole('heading', { name: 'Hello, Haneul' })).toBeVisible();
});
