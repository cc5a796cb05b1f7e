const WEEKDAY_SCHEDULE = ';0900-1300,1400-1800;=;=;=;=;;?';

export function createFacilityResult(overrides = {}) {
  return {
    id: '10000001',
    kind: 'hospital',
    category: 'clinic',
    name: '시청앞의원',
    address: '서울특별시 중구 세종대로 110',
    phone: '02-000-0001',
    lat: 37.567,
    lng: 126.979,
    distanceM: 104,
    encodedSchedule: WEEKDAY_SCHEDULE,
    ...overrides,
  };
}

export function createSearchResponse(items, overrides = {}) {
  return {
    items,
    isTruncated: false,
    unlistedHoursCount: 0,
    matchedSpecialty: null,
    matchedAreas: [],
    fartherItems: [],
    ...overrides,
  };
}

export function createFacilityDetail(overrides = {}) {
  const { distanceM, ...summary } = createFacilityResult();
  return {
    ...summary,
    specialties: [],
    specialists: [],
    screenings: [],
    departments: [],
    sources: [{ subject: 'facility', source: 'hira', date: '2026-03-01' }],
    closedAt: null,
    ...overrides,
  };
}
