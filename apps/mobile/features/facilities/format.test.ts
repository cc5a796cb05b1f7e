import { formatDistance } from './format';

test.each([
  [104, '100 m'],
  [994, '990 m'],
  [995, '1.0 km'],
  [2340, '2.3 km'],
  [325_400, '325 km'],
])('%i metres reads "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
