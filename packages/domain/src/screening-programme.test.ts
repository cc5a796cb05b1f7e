import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SCREENINGS } from './facility';
import { listScreeningOffers } from './screening-programme';

function getDueYear(screening, profile, currentYear) {
  return listScreeningOffers(profile, currentYear).find((offer) => offer.screening === screening)
    .dueYear;
}

test.each([
  ['stomach', 39, 2028],
  ['stomach', 40, 2027],
  ['stomach', 41, 2028],
  ['stomach', 90, 2027],
  ['breast', 30, 2037],
  ['breast', 40, 2027],
  ['breast', 45, 2028],
  ['colorectal', 49, 2028],
  ['colorectal', 50, 2027],
  ['colorectal', 51, 2027],
  ['liver', 39, 2028],
  ['liver', 41, 2027],
  ['lung', 52, 2029],
  ['lung', 54, 2027],
  ['lung', 73, 2028],
  ['lung', 74, 2027],
  ['lung', 75, null],
])('%s screening for a woman who turns %i in 2027 is due in %s', (screening, age, expected) => {
  expect(getDueYear(screening, { birthYear: 2027 - age, sex: 'female' }, 2027)).toBe(expected);
});

test('offers are ordered by year, with high-risk ones after the others and breast last for a man', () => {
  expect(listScreeningOffers({ birthYear: 1972, sex: 'male' }, 2027)).toEqual([
    { screening: 'colorectal', dueYear: 2027, requiresHighRisk: false },
    { screening: 'liver', dueYear: 2027, requiresHighRisk: true },
    { screening: 'stomach', dueYear: 2028, requiresHighRisk: false },
    { screening: 'lung', dueYear: 2028, requiresHighRisk: true },
    { screening: 'breast', dueYear: null, requiresHighRisk: false },
  ]);
});

const profiles = fc.record({
  birthYear: fc.integer({ min: 1920, max: 2026 }),
  sex: fc.constantFrom('female', 'male'),
});
const years = fc.integer({ min: 2026, max: 2060 });

test('a two-yearly screening falls in a year with the parity of the birth year', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('stomach', 'breast', 'lung'),
      profiles,
      years,
      (screening, profile, year) => {
        const dueYear = getDueYear(screening, profile, year);
        fc.pre(dueYear !== null);
        expect(dueYear % 2).toBe(profile.birthYear % 2);
      },
    ),
  );
});

test('a screening announced for a year is due when that year comes', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SCREENINGS), profiles, years, (screening, profile, year) => {
      const dueYear = getDueYear(screening, profile, year);
      fc.pre(dueYear !== null);
      expect(dueYear).toBeGreaterThanOrEqual(year);
      expect(getDueYear(screening, profile, dueYear)).toBe(dueYear);
    }),
  );
});
