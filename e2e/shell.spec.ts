import { expect, test } from './support/fixtures';

test('a tab opens its screen', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Library' }).click();

  await expect(page).toHaveURL('/library');
});

test('an unknown link leads back to Home', async ({ page }) => {
  await page.goto('/unknown');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test.describe('on a Korean phone', () => {
  test.use({ locale: 'ko-KR' });

  test('the app starts in Korean', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('tab', { name: '찾기' })).toBeVisible();
  });
});
