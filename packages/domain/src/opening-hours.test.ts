import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, getKoreaDate, MINUTE_MS } from './korea-time';
import { createSchedule, getOpenState, groupRangesByDay, UNLISTED_SCHEDULE } from './opening-hours';
import { decodeSchedule, encodeSchedule } from './schedule-codec';

const CLINIC = decodeSchedule(';0900-1300,1400-1800;=;=;=;=;0900-1300;?');
const NIGHT_PHARMACY = decodeSchedule(';=;=;=;=;=;2000-0200;?');

/** `dayAndTime` is in June 2026, which starts on a Monday. */
const toInstant = (dayAndTime: string) =>
  new Date(`2026-06-${dayAndTime.replace(' ', 'T')}:00+09:00`);

function getState(schedule, dayAndTime: string, holidays: string[] = []) {
  return getOpenState(schedule, toInstant(dayAndTime), new Set(holidays));
}

test.each([
  ['01 08:59', 'closed'],
  ['01 09:00', 'open'],
  ['01 17:59', 'open'],
  ['01 18:00', 'closed'],
])('hours are half-open: %s is %s', (dayAndTime, status) => {
  expect(getState(CLINIC, dayAndTime).status).toBe(status);
});

test('lunch is a break that ends with the afternoon row', () => {
  expect(getState(CLINIC, '01 13:00')).toEqual({
    status: 'closed',
    isBreak: true,
    opensAt: toInstant('01 14:00'),
  });
});

test('the next opening skips closed days', () => {
  expect(getState(CLINIC, '06 15:00')).toEqual({
    status: 'closed',
    isBreak: false,
    opensAt: toInstant('08 09:00'),
  });
});

test("Saturday's overnight row carries into Sunday", () => {
  expect(getState(NIGHT_PHARMACY, '07 01:59')).toEqual({
    status: 'open',
    closesAt: toInstant('07 02:00'),
  });
});

test('an overnight row does not cover the morning of its own day', () => {
  expect(getState(NIGHT_PHARMACY, '06 01:00').status).toBe('closed');
});

test('a facility that is open around the clock has no closing time', () => {
  expect(getState(decodeSchedule('0000-2400;=;=;=;=;=;=;='), '01 23:59')).toEqual({
    status: 'open',
    closesAt: null,
  });
});

test.each([UNLISTED_SCHEDULE, { hours: [], unknownWeekdays: [], holidayHours: null }])(
  'a schedule with no hours is unlisted, not closed (%#)',
  (schedule) => {
    expect(getState(schedule, '01 10:00')).toEqual({ status: 'unlisted' });
  },
);

test('the next opening is unknown when an unlisted day comes first', () => {
  expect(getState({ ...CLINIC, unknownWeekdays: [0] }, '06 15:00')).toMatchObject({
    status: 'closed',
    opensAt: null,
  });
});

test("holiday hours replace the weekday's rows", () => {
  const schedule = { ...CLINIC, holidayHours: [{ open: '10:00', close: '12:00' }] };

  expect(getState(schedule, '03 11:00', ['2026-06-03'])).toEqual({
    status: 'open',
    closesAt: toInstant('03 12:00'),
  });
});

test('a holiday closure moves the next opening past the holidays', () => {
  const state = getState({ ...CLINIC, holidayHours: [] }, '03 11:00', ['2026-06-03', '2026-06-04']);

  expect(state).toMatchObject({ status: 'closed', opensAt: toInstant('05 09:00') });
});

test('with no holiday hours the weekday rule stands, unconfirmed', () => {
  expect(getState(CLINIC, '03 11:00', ['2026-06-03']).status).toBe('holiday-unconfirmed');
});

const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
const rangeArbitrary = fc
  .record({ open: fc.nat(23).map(formatHour), close: fc.nat(24).map(formatHour) })
  .filter(({ open, close }) => open !== close);
const dayArbitrary = fc.option(fc.array(rangeArbitrary, { maxLength: 2 }));
const scheduleArbitrary = fc
  .array(dayArbitrary, { minLength: 8, maxLength: 8 })
  .map((days) => createSchedule(days, days[7]));
const WEEK_START_MS = toInstant('07 00:00').getTime();
const holidaysArbitrary = fc
  .array(fc.nat(9), { maxLength: 4 })
  .map(
    (offsets) =>
      new Set(offsets.map((offset) => getKoreaDate(new Date(WEEK_START_MS + offset * DAY_MS)))),
  );

function isOpenAt(schedule, timestamp: number, holidays = new Set<string>()): boolean {
  return 'closesAt' in getOpenState(schedule, new Date(timestamp), holidays);
}

test('the status agrees with an hour-by-hour expansion of the rows', () => {
  fc.assert(
    fc.property(scheduleArbitrary, fc.nat(167), (schedule, hourOfWeek) => {
      const openHours = schedule.hours.flatMap(({ weekday, open, close }) => {
        const length = parseInt(close) - parseInt(open) + (close < open ? 24 : 0);
        return Array.from(
          { length },
          (_, offset) => (weekday * 24 + parseInt(open) + offset) % 168,
        );
      });

      expect(isOpenAt(schedule, WEEK_START_MS + hourOfWeek * 60 * MINUTE_MS)).toBe(
        openHours.includes(hourOfWeek),
      );
    }),
  );
});

test('the status changes exactly at closesAt or opensAt', () => {
  fc.assert(
    fc.property(
      scheduleArbitrary,
      holidaysArbitrary,
      fc.nat(10_079),
      (schedule, holidays, minute) => {
        const timestamp = WEEK_START_MS + minute * MINUTE_MS;
        const state = getOpenState(schedule, new Date(timestamp), holidays);
        const changeTime = (state.closesAt ?? state.opensAt)?.getTime();
        fc.pre(changeTime !== undefined);
        const wasOpen = isOpenAt(schedule, timestamp, holidays);

        expect(changeTime).toBeGreaterThan(timestamp);
        expect(isOpenAt(schedule, changeTime - 1, holidays)).toBe(wasOpen);
        expect(isOpenAt(schedule, changeTime, holidays)).toBe(!wasOpen);
      },
    ),
  );
});

test('a schedule survives encoding', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      expect(groupRangesByDay(decodeSchedule(encodeSchedule(schedule)))).toEqual(
        groupRangesByDay(schedule),
      );
    }),
  );
});
