import { countConditions, DEFAULT_FILTERS, getApplicableFilters, mergeFilters } from './filters';

const OPEN_AT = '2027-01-13T12:00:00.000Z';

test('hospital conditions do not filter pharmacies', () => {
  const pharmacyFilters = { ...DEFAULT_FILTERS, kind: 'pharmacy', sundayOpen: true };
  const hospitalConditions = {
    specialty: 'urology',
    specialist: true,
    screenings: ['lung'],
    general: true,
    emergency: true,
  };

  expect(getApplicableFilters({ ...pharmacyFilters, ...hospitalConditions })).toEqual(
    pharmacyFilters,
  );
});

test('each cancer counts as a condition, and the search text does not', () => {
  expect(
    countConditions({
      ...DEFAULT_FILTERS,
      q: '연세',
      openNow: true,
      screenings: ['liver', 'lung'],
    }),
  ).toBe(3);
});

test.each([
  [{ openNow: true }, { openAt: OPEN_AT }],
  [{ openAt: OPEN_AT }, { openNow: true }],
  [{ openNow: true, sundayOpen: true }, { emergency: true }],
])('%j is replaced by %j', (current, changes) => {
  expect(mergeFilters({ ...DEFAULT_FILTERS, ...current }, changes)).toEqual({
    ...DEFAULT_FILTERS,
    ...changes,
  });
});
