import { createLeafletRow } from '@salpim/api/test/import-files';
import { importFiles } from '@salpim/api/test/imports';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, server }) => {
  await importFiles(server, { 'leaflets.csv': [createLeafletRow(1)] });
  await page.goto('/leaflets/1');
  await expect(page.getByRole('heading', { name: '가람해열정 500mg' })).toBeVisible();
});

test('an imported leaflet names its source and date', async ({ page }) => {
  await expect(page.getByText('Source: Ministry of Food and Drug Safety')).toBeVisible();
  await expect(page.getByText('Revised 16 Jan 2024')).toBeVisible();
});

test('a leaflet that was seen opens offline after a restart', async ({ page }) => {
  await page.route('**/v1/**', (route) => route.abort('internetdisconnected'));
  await page.reload();

  await expect(page.getByText('Showing what was saved').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('이 약은 두통에 사용합니다.')).toBeVisible();
});
