import { createFacilities, createFacility } from '@salpim/api/test/facilities';
import { createHours, disconnectApi, setTime } from './support/find';
import { expect, test } from './support/fixtures';

test('the directory lists general hospitals by region, with no radius', async ({
  page,
  server,
}) => {
  const jeju = { address: '제주특별자치도 제주시 아란13길 15', lat: 33.467, lng: 126.545 };
  await createFacilities(server, [
    { name: '한강대학교병원', category: 'advanced', bedCount: 1200 },
    {
      ...jeju,
      name: '오름병원',
      category: 'general',
      bedCount: 300,
      departments: ['내과', '구강내과'],
    },
    { ...jeju, name: '돌담의원' },
  ]);
  await page.goto('/find');
  await page.getByRole('button', { name: 'General hospitals' }).click();
  const cards = page.getByRole('button', { name: /beds/ });
  await expect(cards).toHaveText([/한강대학교병원.*1,200 beds/, /오름병원/]);

  await page.getByRole('radio', { name: 'Jeju' }).click();
  await expect(cards).toHaveText([/오름병원.*300 beds · 2 departments/]);
  await cards.click();

  await expect(page.getByRole('heading', { name: 'Departments' })).toBeVisible();
  await expect(
    page.getByText('Health Insurance Review and Assessment Service, 1 Mar 2026'),
  ).toBeVisible();
});

test('a saved place keeps its hours after an offline restart', async ({ page, server }) => {
  await setTime(page, server, '2027-01-13T10:00:00+09:00');
  const { id } = await createFacility(server, {
    kind: 'pharmacy',
    name: '단골약국',
    hours: createHours([3]),
  });
  await page.goto(`/facilities/${id}`);
  await page.getByRole('button', { name: 'Save this place' }).click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await disconnectApi(page);
  await page.goto('/saved');
  await page.getByRole('button', { name: /^단골약국, Open until 18:00/ }).click();

  await expect(page.getByRole('listitem')).toHaveCount(7);
  await expect(page.getByRole('listitem').nth(2)).toHaveText('Wednesday · Today09:00–18:00');
});
