import { expect, test } from 'vitest';
import { createFacilities } from '../../../test/facilities';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();
await createFacilities(server, [
  {
    name: '갈매기병원',
    category: 'general',
    address: '부산광역시 수영구 느티로 1',
    bedCount: 500,
    specialties: ['dentistry'],
    departments: ['구강내과'],
  },
  { name: '느티병원', category: 'general', bedCount: 200 },
  { name: '느티대학교병원', category: 'advanced', bedCount: 900 },
  { category: 'hospital' },
  { category: 'general', closedAt: new Date() },
]);

const getPage = async (query: string) =>
  (await server.guest.get(`/v1/general-hospitals?${query}`)).body;

test('the directory lists general and advanced hospitals by region, largest first', async () => {
  expect((await getPage('')).items).toMatchObject([
    { region: 'seoul', bedCount: 900 },
    { region: 'seoul', bedCount: 200 },
    { region: 'busan', bedCount: 500, departments: ['구강내과'] },
  ]);
});

test('a region filter keeps the counts of the other regions', async () => {
  expect(await getPage('region=busan')).toMatchObject({
    totalCount: 1,
    regions: [
      { region: 'seoul', count: 2 },
      { region: 'busan', count: 1 },
    ],
  });
});

test.each(['갈매기', 'ㄱㅁㄱ', '수영구', 'Busan', '구강내과', '충치'])(
  '"%s" finds its hospital',
  async (text) => {
    expect((await getPage(`q=${text}`)).items).toMatchObject([{ name: '갈매기병원' }]);
  },
);

test('the cursor leads to the last page', async () => {
  const { nextCursor } = await getPage('limit=2');

  const lastPage = await getPage(`limit=2&cursor=${nextCursor}`);

  expect(lastPage.items).toMatchObject([{ name: '갈매기병원' }]);
  expect(lastPage.nextCursor).toBeUndefined();
});
