import { expect } from './fixtures';

export const BUSAN_STATION = { lat: 35.115137, lng: 129.041419 };

export function createHours(weekdays: number[], open = '09:00', close = '18:00') {
  return weekdays.map((weekday) => ({ weekday, open, close }));
}

/** Sets the server's and the browser's clocks, which both keep running. */
export async function setTime(page, server, instant: string) {
  server.clock.setTime(instant);
  await page.clock.setSystemTime(instant);
}

export async function openResultList(page) {
  await page.goto('/find');
  await page.getByRole('button', { name: 'List', exact: true }).click();
}

export async function submitSearch(page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

export function getResultRows(page) {
  return page.getByRole('button', { name: /, [\d.]+ k?m · / });
}

export async function expectResults(page, names: string[]) {
  await expect(getResultRows(page)).toHaveText(names.map((name) => new RegExp(name)));
}

export async function denyLocation(page) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    permission: { name: 'geolocation' },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}

/** Makes the API unreachable, while the app itself can still be loaded. */
export async function disconnectApi(page) {
  await page.route('**/v1/**', (route) => route.abort());
}
