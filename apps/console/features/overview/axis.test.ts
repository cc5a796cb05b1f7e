import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getAxisMaximum } from './axis';

test.each([
  [0, 2],
  [3, 4],
  [10, 10],
  [10.5, 20],
  [730, 1000],
])('the axis for %d ends at %d', (value, expected) => {
  expect(getAxisMaximum(value)).toBe(expected);
});

test('the axis holds any value and has a whole midpoint', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1e7, noNaN: true }), (value) => {
      const maximum = getAxisMaximum(value);
      expect(maximum).toBeGreaterThanOrEqual(value);
      expect(maximum % 2).toBe(0);
    }),
  );
});
