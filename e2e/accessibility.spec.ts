import { fileURLToPath } from 'node:url';
import { listRoutes } from '../dev/list-routes';
import { TEST_ACCOUNTS } from '../dev/test-accounts';
import { signInAs } from './support/app-storage';
import { listSeriousViolations } from './support/axe';
import { expect, test } from './support/fixtures';
import { getSamplePaths, visitPath } from './support/routes';
import { findTestAccount, seedServer } from './support/sample-data';

const APP_DIRECTORY = fileURLToPath(new URL('../apps/mobile/app', import.meta.url));
const MIN_TOUCH_SIZE = 44;

// Links within a paragraph are spans, and are exempt as in WCAG 2.5.5.
const CONTROL_SELECTOR = [
  'button, input, select, textarea, div[role=link]',
  ...['button', 'tab', 'checkbox', 'radio', 'switch', 'slider'].map((role) => `[role=${role}]`),
].join(', ');

test.use({ viewport: { width: 320, height: 640 } });

function listSmallControls(page) {
  return page
    .locator('#root')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`),
      MIN_TOUCH_SIZE,
    );
}

async function setColorScheme(page, colorScheme: string) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (isLight) =>
      (getComputedStyle(document.body).backgroundColor === 'rgb(255, 255, 255)') === isLight,
    colorScheme === 'light',
  );
}

async function openAppAs(page, server, accountName: string) {
  if (accountName in TEST_ACCOUNTS) {
    await signInAs(page, server, await findTestAccount(server, accountName));
  }
  await page.goto('/legal/terms');
  await page.getByRole('button', { name: 'Back' }).waitFor();
}

for (const accountName of ['guest', 'member', 'doctor']) {
  test(`the ${accountName} routes are accessible in light and dark`, async ({ page, server }) => {
    test.slow();
    await seedServer(server);
    const pathsByAccount = await getSamplePaths(server);
    const coveredRoutes = Object.values(pathsByAccount).flatMap(Object.keys);
    expect(coveredRoutes.sort()).toEqual(listRoutes(APP_DIRECTORY));
    await openAppAs(page, server, accountName);
    let colorScheme = 'light';

    for (const [route, path] of Object.entries(pathsByAccount[accountName])) {
      const previousText = await page.locator('#root').innerText();
      await visitPath(page, path);
      await expect(page.locator('#root'), route).not.toHaveText(previousText, {
        useInnerText: true,
      });
      const fallbackButtons = page.getByRole('button', { name: /^(Retry|Go to Home)$/ });
      await expect(fallbackButtons, route).toHaveCount(route === '/+not-found' ? 1 : 0);

      expect.soft(await listSmallControls(page), route).toEqual([]);
      expect
        .soft(await listSeriousViolations(page, '#root'), `${route}, ${colorScheme}`)
        .toEqual([]);

      // Only colours differ in the other scheme, in which the next route then starts.
      colorScheme = colorScheme === 'light' ? 'dark' : 'light';
      await setColorScheme(page, colorScheme);
      const contrastViolations = await listSeriousViolations(page, '#root', {
        runOnly: ['color-contrast'],
      });
      expect.soft(contrastViolations, `${route}, ${colorScheme}`).toEqual([]);
    }
  });
}
