import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getKoreaDate, getKoreaDayStart, getKoreaMinuteOfDay, getWeekday } from './korea-time';

const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
});

test('getKoreaDate agrees with the time zone database', () => {
  const formatter = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Seoul' });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(getKoreaDate(instant)).toBe(formatter.format(instant));
    }),
  );
});

test('getKoreaMinuteOfDay counts from the start of the Korean day', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const elapsedMs = instant.getTime() - getKoreaDayStart(getKoreaDate(instant)).getTime();
      expect(getKoreaMinuteOfDay(instant)).toBe(Math.floor(elapsedMs / 60_000));
    }),
  );
});

test('getWeekday returns 0 for a Sunday', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});
