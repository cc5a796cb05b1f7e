import { readdirSync } from 'node:fs';
import { listSeriousViolations } from './support/axe';
import { DESKTOP_VIEWPORT, signInToConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { findTestAccount, seedServer } from './support/sample-data';

const STAFF_PATHS = readdirSync(new URL('../apps/console/app/(staff)', import.meta.url), {
  recursive: true,
})
  .filter((file) => file.endsWith('page.tsx'))
  .map((file) => file.replace('page.tsx', ''));

const PATHS_BY_ACCOUNT = {
  operator: STAFF_PATHS.filter((path) => path !== 'inbox/'),
  doctor: ['inbox/'],
};

test.use({ viewport: DESKTOP_VIEWPORT });

async function expectAccessiblePages(page, paths: string[]) {
  for (const path of paths) {
    await page.goto(`/console/${path}`, { waitUntil: 'networkidle' });
    await expect(page.getByRole('heading', { level: 1 }), path).toBeVisible();
    expect.soft(await listSeriousViolations(page, 'html'), path).toEqual([]);
  }
}

test('the public console pages are accessible', async ({ page }) => {
  await expectAccessiblePages(page, ['', 'terms/', 'privacy/']);
});

for (const [accountName, paths] of Object.entries(PATHS_BY_ACCOUNT)) {
  test(`the ${accountName}'s console pages are accessible`, async ({ page, server }) => {
    test.slow();
    await seedServer(server);
    await signInToConsole(page, server, await findTestAccount(server, accountName));

    await expectAccessiblePages(page, paths);
  });
}
