import { DAY_MS, getKoreaDate, getWeekday } from '@salpim/domain/korea-time';
import fc from 'fast-check';
import { listVisitPresets, toKoreaInstant } from './visit-times';

const findPreset = (name: string, now: Date) =>
  listVisitPresets(now).find((preset) => preset.name === name)?.instant;

test.each([
  ['00:30', '21:00'],
  ['21:00', '22:00'],
  ['22:59', '23:00'],
])('at %s, tonight is %s', (currentTime, expectedTime) => {
  expect(findPreset('tonight', toKoreaInstant('2027-01-13', currentTime))).toEqual(
    toKoreaInstant('2027-01-13', expectedTime),
  );
});

test('tonight is not offered from 23:00', () => {
  expect(findPreset('tonight', toKoreaInstant('2027-01-13', '23:00'))).toBeUndefined();
});

test('Sunday morning is always a Sunday within the next seven days', () => {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, (now) => {
      const instant = findPreset('sundayMorning', now);
      expect(getWeekday(getKoreaDate(instant))).toBe(0);
      expect(instant - now).toBeGreaterThan(0);
      expect(instant - now).toBeLessThanOrEqual(7 * DAY_MS);
    }),
  );
});
