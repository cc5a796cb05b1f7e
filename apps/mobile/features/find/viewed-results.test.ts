import { queryClient } from '../../lib/query-client';
import { createFacilityResult, createSearchResponse } from '../../test/facilities';
import { DEFAULT_FILTERS } from './filters';
import { getLastViewedSearch, recallResults, rememberResults } from './viewed-results';

const SOUTH_CLINIC = createFacilityResult({ id: '10000002', lat: 37.5, lng: 127 });
const NORTH_CLINIC = createFacilityResult({ id: '10000001', lat: 37.51, lng: 127 });

function createSearch(lat: number, filters = {}) {
  return {
    filters: { ...DEFAULT_FILTERS, ...filters },
    center: { source: 'device', lat, lng: 127 },
    radiusKm: 3,
  };
}

beforeEach(() => {
  queryClient.clear();
  rememberResults(createSearch(37.499), createSearchResponse([SOUTH_CLINIC, NORTH_CLINIC]));
});

test('recalled places are measured and sorted from the current centre', () => {
  expect(recallResults(createSearch(37.52)).items).toMatchObject([
    { id: NORTH_CLINIC.id, distanceM: 1112 },
    { id: SOUTH_CLINIC.id, distanceM: 2224 },
  ]);
});

test('places viewed with other filters are not recalled', () => {
  expect(recallResults(createSearch(37.499, { sundayOpen: true }))).toBeUndefined();
});

test('places outside the radius are not recalled', () => {
  expect(recallResults(createSearch(35))).toBeUndefined();
});

test('the stored order does not reveal which place was nearest', () => {
  const [query] = queryClient.getQueryCache().getAll();

  expect(query.state.data.places.map(({ id }) => id)).toEqual(['10000001', '10000002']);
});

test('the last search can be reopened without its centre', () => {
  expect(recallResults(getLastViewedSearch(new Date())).items).toHaveLength(2);
});
