import { expect, test } from 'vitest';
import { formatDuration } from './duration';

test.each([
  [5, '0:05'],
  [60, '1:00'],
  [3599, '59:59'],
  [3723, '1:02:03'],
])('%i seconds read as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
