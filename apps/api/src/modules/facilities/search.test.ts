import { facilityEndpoints } from '@salpim/contract/facilities';
import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { beforeEach, expect, test } from 'vitest';
import { createFacilities, createFacility } from '../../../test/facilities';
import { startServerForFile } from '../../../test/vitest-server';
import { facilities } from '../../db/schema/facilities';

const server = await startServerForFile();
const WEEKDAY_SCHEDULE = decodeSchedule(';0900-1800;=;=;=;=;;?');
const DAILY_SCHEDULE = decodeSchedule('0900-2200;=;=;=;=;=;=;?');
const BUSAN = { lat: 35.1798, lng: 129.075 };

beforeEach(async () => {
  await server.db.delete(facilities);
});

const search = async (query: string) => (await server.guest.get(`/v1/facilities?${query}`)).body;
const searchNames = async (query: string) => (await search(query)).items.map((item) => item.name);

test('a response follows the contract and carries the hours', async () => {
  await createFacility(server, { name: '"따옴표" \\ 의원 😀', ...WEEKDAY_SCHEDULE });

  const { items } = facilityEndpoints.search.response.parse(await search(''));

  expect(decodeSchedule(items[0].encodedSchedule)).toEqual(WEEKDAY_SCHEDULE);
});

test('the default search covers 3 km around Seoul City Hall', async () => {
  await createFacilities(server, [{ lat: 37.5665 + 0.0269 }, { lat: 37.5665 + 0.0271 }]);

  expect((await search('')).items).toMatchObject([{ distanceM: 2991 }]);
});

test.each([
  [200, false],
  [201, true],
])(
  '%i facilities at one point give the 200 lowest ids and isTruncated %s',
  async (length, isTruncated) => {
    const created = await createFacilities(
      server,
      Array.from({ length }, () => ({})),
    );

    const body = await search('');

    expect(body.items.map((item) => item.id)).toEqual(
      created.slice(0, 200).map((facility) => facility.id),
    );
    expect(body.isTruncated).toBe(isTruncated);
  },
);

test.each(['sundayOpen=true', 'openNow=true', 'openAt=2026-03-11T12:00:00Z'])(
  '%s counts only the facilities omitted for unlisted hours',
  async (filter) => {
    server.clock.setTime('2026-03-10T20:00:00+09:00');
    await createFacilities(server, [
      { name: '야간의원', ...DAILY_SCHEDULE },
      WEEKDAY_SCHEDULE,
      { name: '미등록의원' },
      { kind: 'pharmacy' },
      BUSAN,
    ]);

    expect(await search(`kind=hospital&${filter}`)).toMatchObject({
      items: [{ name: '야간의원' }],
      unlistedHoursCount: 1,
    });
  },
);

test('on a gazetted holiday only a listed holiday closure excludes a facility', async () => {
  await createFacilities(server, [
    { name: '휴진의원', ...WEEKDAY_SCHEDULE, holidayHours: [] },
    { name: '미정의원', ...WEEKDAY_SCHEDULE },
  ]);

  expect(await searchNames('openAt=2026-05-05T02:00:00Z')).toEqual(['미정의원']);
});

test.each(['screening=stomach,liver', 'screening=stomach&screening=liver'])(
  '%s requires both screenings',
  async (filter) => {
    await createFacilities(server, [
      { screenings: ['stomach'] },
      { name: '검진의원', screenings: ['liver', 'stomach'] },
    ]);

    expect(await searchNames(filter)).toEqual(['검진의원']);
  },
);

test('hospital filters do not apply to pharmacies', async () => {
  await createFacility(server, { kind: 'pharmacy', name: '시청약국' });

  const filters = 'specialty=dentistry&specialist=true&screening=lung&general=true&emergency=true';

  expect(await searchNames(`kind=pharmacy&${filters}`)).toEqual(['시청약국']);
});

test.each([
  '봄나무',
  '봄 나무',
  '봄나무'.normalize('NFD'),
  'ㅂㄴㅁ',
  '봄',
  'the봄',
  '소아과',
  'Pediatrics',
  '수두',
  'chickenpox',
])('the text "%s" finds a paediatric clinic by name, specialty or disease', async (text) => {
  await createFacilities(server, [{ name: 'THE 봄나무의원', specialties: ['paediatrics'] }, {}]);

  expect(await searchNames(`q=${text}`)).toEqual(['THE 봄나무의원']);
});

test('the specialist filter applies to the specialty that the text names', async () => {
  const specialties = ['dermatology', 'urology'];
  await createFacilities(server, [
    { name: '전문의원', specialties, specialistSpecialties: ['dermatology'] },
    { specialties, specialistSpecialties: ['urology'] },
  ]);

  expect(await search('q=여드름&specialist=true')).toMatchObject({
    items: [{ name: '전문의원' }],
    matchedSpecialty: 'dermatology',
  });
});

test('a name with no match nearby offers the matches farther away', async () => {
  await createFacilities(server, [{ name: '갈매기병원', ...BUSAN }, {}]);

  expect(await search('q=갈매기')).toMatchObject({
    items: [],
    fartherItems: [{ name: '갈매기병원' }],
  });
});

test.each([
  ['lat=&lng=', 'lat'],
  ['lat=%20&lng=127', 'lat'],
  ['lat=0x10&lng=127', 'lat'],
  ['lat=91&lng=127', 'lat'],
  ['lat=37&lng=Infinity', 'lng'],
  ['lat=37', 'lat'],
  ['radiusKm=', 'radiusKm'],
  ['radiusKm=0.9', 'radiusKm'],
  ['radiusKm=21', 'radiusKm'],
  ['bbox=126,37,127,38,39', 'bbox'],
  ['bbox=127,37,126,38', 'bbox'],
  ['bbox=126,,127,38', 'bbox.1'],
  ['screening=skin', 'screening.0'],
  ['openNow=yes', 'openNow'],
  ['openAt=tonight', 'openAt'],
])('%s is refused with an error on %s', async (query, field) => {
  const { status, body } = await server.guest.get(`/v1/facilities?${query}`);

  expect(status).toBe(422);
  expect(Object.keys(body.error.fields)).toContain(field);
});

test.each([
  '2027-01-11T09:00:00%2B09:00',
  '2027-01-11T09:00:00+09:00',
  '2027-01-11T17:59+09:00',
  '2027-01-11T00:00Z',
])('openAt=%s finds a facility that is open on Monday from 09:00 to 18:00', async (openAt) => {
  await createFacility(server, { name: '평일의원', ...WEEKDAY_SCHEDULE });

  expect(await searchNames(`openAt=${openAt}`)).toEqual(['평일의원']);
});

test('openAt without an offset is refused', async () => {
  expect((await search('openAt=2027-01-11T09:00')).error.fields).toHaveProperty('openAt');
});
