import { createFacilities } from '@salpim/api/test/facilities';
import {
  BUSAN_STATION,
  createHours,
  denyLocation,
  disconnectApi,
  expectResults,
  getResultRows,
  openResultList,
  setTime,
  submitSearch,
} from './support/find';
import { expect, test } from './support/fixtures';

const BUSAN_CLINIC = {
  name: '바다의원',
  address: '부산광역시 중구 중앙대로 2 (중앙동)',
  neighborhood: '중앙동',
  lat: 35.11,
  lng: 129.035,
};

test('Acceptance 4: Open Sunday lists only the facility that opens on Sundays', async ({
  page,
  server,
}) => {
  await createFacilities(server, [
    { name: '일요의원', hours: createHours([0, 1]) },
    { name: '평일의원', hours: createHours([1, 2]) },
    { name: '미등록의원' },
  ]);
  await openResultList(page);
  await expectResults(page, ['일요의원', '평일의원', '미등록의원']);

  await page.getByRole('checkbox', { name: 'Open Sunday' }).click();

  await expectResults(page, ['일요의원']);
  await expect(page.getByText('1 nearby place left out: hours not listed')).toBeVisible();
});

test('Acceptance 5: the stomach screening filter lists only facilities that offer it', async ({
  page,
  server,
}) => {
  await createFacilities(server, [
    { name: '가람내과', screenings: ['stomach'] },
    { name: '나래내과', screenings: ['liver', 'stomach', 'breast'] },
    { name: '다온내과', screenings: ['lung', 'colorectal'] },
    { name: '라온내과' },
  ]);
  await openResultList(page);

  await page.getByRole('button', { name: 'Cancer screening' }).click();
  await page.getByRole('checkbox', { name: 'Stomach' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectResults(page, ['가람내과', '나래내과']);
});

test('Acceptance 6: with location denied, the map shows Seoul and asks for an area', async ({
  page,
  server,
}) => {
  await createFacilities(server, [{ name: '시청앞의원' }, BUSAN_CLINIC]);
  await denyLocation(page);
  await page.goto('/find');

  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(page.getByText('Seoul City Hall · 1 place')).toBeVisible();
  await expect(page.getByRole('button', { name: '시청앞의원', exact: true })).toBeInViewport();

  await page.getByRole('button', { name: 'Enter an area' }).click();
  await expect(page.getByRole('searchbox', { name: 'Area or station' })).toBeFocused();
  await submitSearch(page, '중앙동');

  await expect(page.getByRole('button', { name: '바다의원', exact: true })).toBeInViewport();
});

test('a repeated area name lets the user choose', async ({ page, server }) => {
  await createFacilities(server, [{ name: '시청앞의원' }, BUSAN_CLINIC]);
  await openResultList(page);

  await submitSearch(page, '중구');
  await expect(page.getByRole('button', { name: /^Jung-gu.*Seoul/ })).toBeVisible();
  await page.getByRole('button', { name: /^Jung-gu.*Busan/ }).click();

  await expectResults(page, ['바다의원']);
});

test('a name outside the radius is offered, and one tap widens the radius', async ({
  page,
  server,
}) => {
  await createFacilities(server, [{ name: '북한산의원', lat: 37.62 }]);
  await openResultList(page);

  await submitSearch(page, '북한산');
  await expect(page.getByText('No places match; widen the radius')).toBeVisible();
  await expect(page.getByText('Matches farther away')).toBeVisible();
  await expectResults(page, ['북한산의원']);
  await page.getByRole('button', { name: 'Widen to 10 km' }).click();

  await expect(page.getByText('Seoul City Hall · 1 place')).toBeVisible();
});

test('Tonight lists the pharmacies that are open at 21:00', async ({ page, server }) => {
  await setTime(page, server, '2027-01-13T14:00:00+09:00');
  await createFacilities(server, [
    { kind: 'pharmacy', name: '심야약국', hours: createHours([3], '18:00', '01:00') },
    { kind: 'pharmacy', name: '한낮약국', hours: createHours([3]) },
  ]);
  await openResultList(page);
  await page.getByRole('checkbox', { name: 'General hospital' }).click();

  await page.getByRole('tab', { name: 'Pharmacy' }).click();
  await expect(page.getByRole('checkbox', { name: 'General hospital' })).toBeHidden();
  await page.getByRole('button', { name: 'Open at…' }).click();
  await page.getByRole('radio', { name: 'Tonight · 21:00' }).click();

  await expectResults(page, ['심야약국Open until tomorrow 01:00']);
});

test('a cluster zooms in until only one building is left, which opens as a list', async ({
  page,
  server,
}) => {
  await createFacilities(server, [
    { name: '이층의원' },
    { name: '삼층의원' },
    { name: '옆건물의원', lng: 126.98 },
  ]);
  await page.goto('/find');

  await page.getByRole('button', { name: '3 places here' }).click();
  await page.getByRole('button', { name: '2 places here' }).click();
  await expectResults(page, ['이층의원', '삼층의원']);
  await getResultRows(page).last().click();

  await expect(page.getByRole('heading', { name: '삼층의원' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('moving the map offers to search there', async ({ page, server }) => {
  await createFacilities(server, [{ name: '시청앞의원' }, { name: '동쪽의원', lng: 127.03 }]);
  await page.goto('/find');
  await expect(page.getByRole('button', { name: '시청앞의원' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search this area' })).toBeHidden();

  await page.mouse.move(330, 320);
  await page.mouse.down();
  await page.mouse.move(70, 320, { steps: 5 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Search this area' }).click();
  await page.getByRole('button', { name: '동쪽의원' }).click();

  await expect(page.getByRole('button', { name: 'Call 동쪽의원' })).toBeVisible();
});

test('a list cut at 200 places says so at its end', async ({ page, server }) => {
  await createFacilities(
    server,
    Array.from({ length: 201 }, (_, index) => ({ name: `제${index + 1}의원` })),
  );
  await openResultList(page);
  await expect(page.getByText('Seoul City Hall · Nearest 200')).toBeVisible();

  await getResultRows(page).first().hover();
  await page.mouse.wheel(0, 100_000);

  await expect(page.getByText('제200의원')).toBeVisible();
  await expect(page.getByText('Only the nearest 200 are shown.')).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: BUSAN_STATION.lat, longitude: BUSAN_STATION.lng },
    timezoneId: 'America/Los_Angeles',
  });

  test('viewed results open after an offline restart, with a current open state', async ({
    page,
    server,
  }) => {
    await setTime(page, server, '2027-01-13T17:00:00+09:00');
    await createFacilities(server, [{ ...BUSAN_CLINIC, hours: createHours([3, 4]) }]);
    await openResultList(page);
    await expectResults(page, ['바다의원Open until 18:00']);

    await disconnectApi(page);
    await setTime(page, server, '2027-01-13T18:00:00+09:00');
    await openResultList(page);

    await expect(page.getByText('Offline. Showing what was saved.')).toBeVisible();
    await expectResults(page, ['바다의원Closed · opens tomorrow 09:00']);
    await getResultRows(page).click();
    await expect(page.getByRole('button', { name: 'Call 바다의원' })).toBeVisible();
  });
});

test.describe('at night on a holiday', () => {
  test.beforeEach(async ({ page, server }) => {
    await setTime(page, server, '2027-09-15T23:30:00+09:00');
    const hospital = { hasEmergencyRoom: true, hours: createHours([1, 2, 3, 4, 5]) };
    await createFacilities(server, [
      {
        ...hospital,
        name: '어린이병원',
        specialties: ['paediatrics'],
        emergencyPhone: '02-000-0119',
      },
      { ...hospital, name: '튼튼정형병원', specialties: ['orthopaedics'] },
      { name: '미등록소아과', specialties: ['paediatrics'] },
    ]);
    await page.goto('/');
    await page.getByRole('button', { name: 'Hospitals open now' }).click();
    await page.getByRole('button', { name: 'Specialty', exact: true }).click();
    await page.getByRole('radio', { name: 'Paediatrics' }).click();
  });

  test("Open now leads to a children's emergency room and its direct line", async ({ page }) => {
    await page.getByRole('button', { name: 'Show emergency rooms' }).click();

    await expectResults(page, ['어린이병원']);
    await getResultRows(page).click();
    await expect(page.getByRole('button', { name: 'Call emergency room' })).toBeVisible();
    await expect(page.getByText('Today is a public holiday')).toBeVisible();
  });

  test('dropping the hours keeps the specialty', async ({ page }) => {
    await page.getByRole('button', { name: 'Show places with any hours' }).click();

    await expectResults(page, ['어린이병원', '미등록소아과']);
  });
});

test('an open sheet hides the screen behind it from screen readers', async ({ page }) => {
  await openResultList(page);

  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveCount(0);

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
