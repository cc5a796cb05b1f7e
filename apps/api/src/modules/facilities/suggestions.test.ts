import { expect, test } from 'vitest';
import { createFacilities } from '../../../test/facilities';
import { buildDiseaseTranslation, createDisease } from '../../../test/library';
import { startServerForFile } from '../../../test/vitest-server';
import { stations } from '../../db/schema/facilities';

const server = await startServerForFile();
const YEOKSAM = {
  address: '서울특별시 강남구 느티로 1 (역삼동)',
  neighborhood: null,
  lat: 37.5,
  lng: 127.036,
};
const BUSAN = {
  address: '부산광역시 중구 느티로 1',
  neighborhood: '보수동1가',
  lat: 35.105,
  lng: 129.026,
};

await server.db.insert(stations).values([
  { sourceKey: '1', name: '강남', line: '2호선', lat: 37.498, lng: 127.028 },
  { sourceKey: '2', name: '강남역(환승)', line: '신분당선', lat: 37.497, lng: 127.028 },
  { sourceKey: '3', name: '양평', line: '5호선', lat: 37.526, lng: 126.886 },
  { sourceKey: '4', name: '양평', line: '중앙선', lat: 37.493, lng: 127.492 },
]);
await createFacilities(server, [
  { name: '큰갈매기병원' },
  { name: '갈매기약국', kind: 'pharmacy' },
  { name: '옛갈매기병원', closedAt: new Date() },
  { name: '갈매기병원', ...BUSAN },
  YEOKSAM,
  YEOKSAM,
  { ...YEOKSAM, lat: 33.4, lng: 126.5 },
]);

async function listItems(path: string, language = 'ko') {
  return (await server.guest.get(path, { 'Accept-Language': language })).body.items;
}

test.each([
  ['역삼동', '서울특별시 강남구 역삼동'],
  ['역삼1동', '서울특별시 강남구 역삼동'],
  ['강남구 역삼', '서울특별시 강남구 역삼동'],
  ['Yeoksam-dong', '서울특별시 강남구 역삼동'],
  ['yeok', '서울특별시 강남구 역삼동'],
  ['Gangnam', '서울특별시 강남구'],
  ['강남역', '강남역'],
  ['gangnam station', '강남역'],
  ['부산중구', '부산광역시 중구'],
  ['Jung-gu, Busan', '부산광역시 중구'],
])('"%s" finds the area %s', async (text, name) => {
  expect(await listItems(`/v1/areas?q=${text}`)).toContainEqual(expect.objectContaining({ name }));
});

test("a misplaced facility does not move its area's centre", async () => {
  expect(await listItems('/v1/areas?q=역삼동')).toMatchObject([
    { lat: YEOKSAM.lat, lng: YEOKSAM.lng },
  ]);
});

test('a repeated area name gives one item for each region', async () => {
  expect(await listItems('/v1/areas?q=중구', 'en')).toMatchObject([
    { label: 'Jung-gu', detail: 'Seoul' },
    { label: 'Jung-gu', detail: 'Busan' },
  ]);
});

test('the lines of an interchange are one station', async () => {
  expect(await listItems('/v1/areas?q=강남역')).toMatchObject([
    { detail: '서울 강남구 · 2호선, 신분당선' },
  ]);
});

test('distant stations with one name stay separate', async () => {
  expect(await listItems('/v1/areas?q=양평역')).toMatchObject([
    { detail: '5호선' },
    { detail: '중앙선' },
  ]);
});

test('a box lists its neighbourhoods and stations', async () => {
  expect(await listItems('/v1/areas?bbox=127,37.4,127.1,37.52')).toMatchObject([
    { label: '강남역' },
    { label: '역삼동' },
  ]);
});

test.each(['강남역', '역삼동'])(
  'a search for "%s" with no centre lists the facilities there',
  async (text) => {
    expect(await listItems(`/v1/facilities?q=${text}`)).toMatchObject([
      { address: YEOKSAM.address },
      { address: YEOKSAM.address },
    ]);
  },
);

test('a search with a centre does not move to the area that its text names', async () => {
  expect(await listItems('/v1/facilities?q=강남역&lat=35.105&lng=129.026')).toEqual([]);
});

test('a facility search reports the area and specialty that its text names', async () => {
  const { body } = await server.guest.get('/v1/facilities?q=역삼동 소아과');

  expect(body.matchedAreas).toMatchObject([{ label: 'Yeoksam-dong', specialty: 'paediatrics' }]);
});

test.each([
  ['소아과', { type: 'specialty', label: '소아청소년과', specialty: 'paediatrics' }],
  ['acne', { type: 'disease', label: '여드름', specialty: 'dermatology' }],
  ['역삼', { type: 'area', label: '역삼동' }],
  ['강남역', { type: 'station', label: '강남역' }],
  ['ㅋㄱㅁㄱ', { type: 'facility', name: '큰갈매기병원' }],
  ['큰갈ㅁ', { type: 'facility', name: '큰갈매기병원' }],
])('the suggestion for "%s" states its type', async (text, suggestion) => {
  expect(await listItems(`/v1/facilities/suggestions?q=${text}`)).toMatchObject([suggestion]);
});

test.each(['', '%20', '-', '%25'])('the text "%s" has no suggestions', async (text) => {
  expect(await listItems(`/v1/facilities/suggestions?q=${text}`)).toEqual([]);
});

test('a published encyclopedia entry takes precedence over the built-in conditions', async () => {
  const translations = { en: buildDiseaseTranslation({ name: 'Gout' }) };
  await createDisease(server, { specialty: 'orthopaedics', translations });
  await server.services.facilityCatalog.refresh();

  const { body } = await server.guest.get('/v1/facilities?q=gout');

  expect(body.matchedSpecialty).toBe('orthopaedics');
});

test('a hospital lookup lists active hospitals nationwide, the exact name first', async () => {
  expect(await listItems('/v1/facilities/lookup?kind=hospital&q=갈매기 병원')).toMatchObject([
    { name: '갈매기병원' },
    { name: '큰갈매기병원' },
  ]);
});
