import { getBoundingBox, getDistanceM, isInsideBox } from '@salpim/domain/distance';
import { SCREENINGS } from '@salpim/domain/facility';
import { getOpenState, UNLISTED_SCHEDULE } from '@salpim/domain/opening-hours';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { getChoseong } from 'es-hangul';
import { expect, test } from 'vitest';
import { insertSampleFacilities } from '../../../../../dev/seed/facility-samples/insert-samples';
import { NEIGHBORHOODS } from '../../../../../dev/seed/facility-samples/locations';
import { createRandom } from '../../../../../dev/seed/facility-samples/random';
import { populateNeighborhood } from '../../../../../dev/seed/facility-samples/sample-facility';
import { startServerForFile } from '../../../test/vitest-server';
import { bumpFacilityRevision } from './facility-revision.service';

const FIRST_ID = 10_000_001;
const HOLIDAYS = new Set(['2026-05-05']);

const random = createRandom(7);
const samples = NEIGHBORHOODS.slice(0, 16).flatMap((neighborhood) =>
  populateNeighborhood(random, neighborhood, 0.7),
);
for (const { columns } of samples.filter((sample) => sample.columns.kind === 'hospital')) {
  columns.category = random.pickItem(['clinic', 'hospital', 'general', 'advanced']);
  columns.hasEmergencyRoom = random.nextBoolean(0.4);
}
const server = await startServerForFile();
await insertSampleFacilities(server.db, samples, server.clock.now());
await bumpFacilityRevision(server.db);
await server.services.facilityCatalog.refresh();

function generateQuery() {
  const pickCenter = () => ({
    lat: 37.48 + random.nextFraction() * 0.12,
    lng: 126.93 + random.nextFraction() * 0.12,
  });
  const filters = {
    kind: random.pickItem(['hospital', 'pharmacy']),
    bbox: getBoundingBox(pickCenter(), random.nextInteger(500, 9000)),
    q: random.pickItem(['의원', '봄', '가온', '하람숲', 'ㅇㄱ', 'ㄴㄹㅂ']),
    specialty: random.pickItem(SPECIALTIES.slice(0, 8)),
    specialist: true,
    screening: [random.pickItem(SCREENINGS), random.pickItem(SCREENINGS)],
    sundayOpen: true,
    openAt: new Date(
      Date.parse('2026-05-03') + random.nextInteger(0, 335) * 1_800_000,
    ).toISOString(),
    general: true,
    emergency: true,
  };
  const selectedFilters = Object.fromEntries(random.pickSubset(Object.entries(filters), 0.2));
  return { ...pickCenter(), radiusKm: random.nextInteger(1, 20), ...selectedFilters };
}

function matchesHospitalFilters({ columns, screenings }, query): boolean {
  const specialists = columns.specialistSpecialties;
  return (
    (!query.specialty || columns.specialties.includes(query.specialty)) &&
    (!query.specialist ||
      specialists.some((specialty) => specialty === (query.specialty ?? specialty))) &&
    (query.screening ?? []).every((screening) => screenings.includes(screening)) &&
    (!query.general || ['general', 'advanced'].includes(columns.category)) &&
    (!query.emergency || columns.hasEmergencyRoom)
  );
}

function matchesIgnoringHours(sample, query): boolean {
  const { name, kind } = sample.columns;
  return (
    (query.bbox
      ? isInsideBox(sample.columns, query.bbox)
      : sample.distanceM <= query.radiusKm * 1000) &&
    (!query.kind || kind === query.kind) &&
    (!query.q || name.includes(query.q) || getChoseong(name).includes(query.q)) &&
    (query.kind === 'pharmacy' || matchesHospitalFilters(sample, query))
  );
}

function matchesHours({ hours }, { sundayOpen, openAt }): boolean {
  if (sundayOpen && !hours?.sundayOpen) return false;
  return (
    !openAt ||
    'closesAt' in getOpenState(hours?.schedule ?? UNLISTED_SCHEDULE, new Date(openAt), HOLIDAYS)
  );
}

function searchByBruteForce(query) {
  const candidates = samples
    .map((sample, index) => ({
      ...sample,
      id: FIRST_ID + index,
      distanceM: getDistanceM(query, sample.columns),
    }))
    .filter((sample) => matchesIgnoringHours(sample, query))
    .sort((first, second) => first.distanceM - second.distanceM || first.id - second.id);
  const matches = candidates.filter((sample) => matchesHours(sample, query));
  const maxDistanceM = matches.length > 200 ? matches[199].distanceM : Infinity;
  const unlisted = candidates.filter((sample) => !sample.hours && sample.distanceM <= maxDistanceM);
  return {
    items: matches
      .slice(0, 200)
      .map(({ id, distanceM }) => ({ id: String(id), distanceM: Math.round(distanceM) })),
    isTruncated: matches.length > 200,
    unlistedHoursCount: query.sundayOpen || query.openAt ? unlisted.length : 0,
  };
}

test('random combinations of filters give the same results as brute force', async () => {
  const responses = [];
  for (let index = 0; index < 300; index++) {
    const query = generateQuery();
    const { body } = await server.guest.get(`/v1/facilities?${new URLSearchParams(query)}`);

    expect(body, JSON.stringify(query)).toMatchObject(searchByBruteForce(query));
    responses.push(body);
  }
  // Guards against a generator that only produces trivial cases.
  expect(responses.filter((body) => body.items.length > 0).length).toBeGreaterThan(150);
  expect(responses.some((body) => body.isTruncated && body.unlistedHoursCount > 0)).toBe(true);
});

test('200 results with hours take under 15 KB on the wire', async () => {
  const { body, headers } = await server.guest.get('/v1/facilities?openAt=2026-05-06T02:00:00Z');

  expect(body.items).toHaveLength(200);
  expect(parseInt(headers.get('Content-Length'))).toBeLessThan(15_000);
});
