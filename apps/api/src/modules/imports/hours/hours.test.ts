import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseHiraDay, parseNmcDay } from './day-hours';
import { parseClosureNote, parseLunch } from './free-text';
import { readHiraHours } from './hira-hours';
import { buildSchedule } from './schedule';

const formatRange = ({ open, close }) => `${open}-${close}`;

function formatResult(result) {
  return typeof result === 'object'
    ? formatRange(buildSchedule([], [result]).holidayHours[0])
    : result;
}

/** Reads a week that is open from 09:00 to 18:00 on every day but Sunday. */
function readWeek({ days = {}, ...cells }) {
  return readHiraHours(
    {
      days: Array.from({ length: 7 }, (_, weekday) => {
        const [open, close] = days[weekday] ?? (weekday === 0 ? ['', ''] : ['900', '1800']);
        return { open, close };
      }),
      weekdayLunch: '',
      saturdayLunch: '',
      sundayNote: '',
      holidayNote: '',
      ...cells,
    },
    () => undefined,
  );
}

const listRanges = (hours, weekday) =>
  hours.schedule.hours.filter((row) => row.weekday === weekday).map(formatRange);

test.each([
  ['900', '1800', '09:00-18:00'],
  ['930', '630', '09:30-18:30'],
  ['900', '100', '09:00-13:00'],
  ['200', '600', '14:00-18:00'],
  ['900', '2400', '09:00-24:00'],
  ['1800', '2530', '18:00-01:30'],
  ['', '2400', '00:00-24:00'],
  ['9:00', '1,830', '09:00-18:30'],
  ['', '', 'blank'],
  ['93', '630', 'invalid'],
  ['900', '', 'invalid'],
  ['', '1800', 'invalid'],
  ['900', '900', 'invalid'],
  ['1830', '1330', 'invalid'],
  ['9', '18', 'invalid'],
  ['100', '1800', 'invalid'],
])('HIRA times %j to %j read as %s', (open, close, expected) => {
  expect(formatResult(parseHiraDay(open, close))).toBe(expected);
});

test.each([
  ['0830', '0030', '08:30-00:30'],
  ['830', '30', '08:30-00:30'],
  ['0900', '2500', '09:00-01:00'],
  ['2200', '0800', '22:00-08:00'],
  ['0900', '0000', '09:00-24:00'],
  ['0000', '0000', 'invalid'],
  ['1830', '1330', 'invalid'],
])('National Medical Center times %j to %j read as %s', (open, close, expected) => {
  expect(formatResult(parseNmcDay(open, close))).toBe(expected);
});

test.each([
  ['13시00분~14시00분', '13:00-14:00'],
  ['1시~2시', '13:00-14:00'],
  ['오후 12시 30분 ~ 2시', '12:30-14:00'],
  ['12;30-14;00', '12:30-14:00'],
  ['12시반부터 2시까지', '12:30-14:00'],
  ['PM 1:00 ~ PM 2:30', '13:00-14:30'],
  ['1230~1330', '12:30-13:30'],
  ['13:00~14:00 (수요일은 점심시간 없음)', '13:00-14:00'],
  ['없음', 'none'],
  ['점심시간 없이 12시~2시 진료', 'none'],
  ['9시~18시', undefined],
  ['12시 70분~2시', undefined],
])('lunch %j reads as %s', (text, expected) => {
  expect(formatResult(parseLunch(text))).toBe(expected);
});

test.each([
  ['전부 휴진', 'closed'],
  ['휴무', 'closed'],
  ['매주 일요일은 휴진입니다.', 'closed'],
  ['진료', 'open'],
  ['연중무휴', 'open'],
  ['휴진 없음', 'open'],
  ['오후 1시 이후', 'openUntil'],
  ['오전 9시 ~ 오후 2시 진료', 'openBetween'],
  ['매월 2,4주 휴진', 'someWeeks'],
  ['휴진(설, 추석)', 'unclear'],
  ['일부 휴진', 'unclear'],
  ['예약진료', 'unclear'],
])('the note %j is %s', (text, expected) => {
  expect(parseClosureNote(text).kind).toBe(expected);
});

describe('a week of HIRA hours', () => {
  test('lunch splits a day into two rows', () => {
    expect(listRanges(readWeek({ weekdayLunch: '1시~2시' }), 1)).toEqual([
      '09:00-13:00',
      '14:00-18:00',
    ]);
  });

  test('lunch does not shorten a half day', () => {
    expect(
      listRanges(readWeek({ weekdayLunch: '12:30~14:00', days: { 4: ['900', '1300'] } }), 4),
    ).toEqual(['09:00-13:00']);
  });

  test('a senseless day is unknown and a blank day is closed', () => {
    expect(readWeek({ days: { 2: ['93', '630'] } }).schedule.unknownWeekdays).toEqual([2]);
  });

  test.each([
    ['오전 9시 ~ 밤 12시', ['09:00-24:00']],
    ['오전 9시 ~ 오후 9시', ['09:00-21:00']],
    ['9am~7pm', ['09:00-19:00']],
    ['저녁 7시 ~ 12시', []],
    ['오후 8시 ~ 24시', []],
  ])('the evening in the Sunday note %j gives %j', (sundayNote, expected) => {
    expect(listRanges(readWeek({ sundayNote }), 0)).toEqual(expected);
  });

  test.each(['밤 12시까지', '밤 1시까지'])(
    'the note %j does not end Sunday at midday',
    (sundayNote) => {
      expect(listRanges(readWeek({ sundayNote, days: { 0: ['900', '2400'] } }), 0)).toEqual([
        '09:00-24:00',
      ]);
    },
  );

  test('a range in the Sunday note narrows the listed hours', () => {
    const hours = readWeek({ sundayNote: '10시~1시 진료', days: { 0: ['900', '1800'] } });
    expect(listRanges(hours, 0)).toEqual(['10:00-13:00']);
  });

  test('a note about holidays in the Sunday column does not open Sunday', () => {
    expect(readWeek({ sundayNote: '공휴일 진료' }).sundayOpen).toBe(false);
  });

  test('a note about Sundays in the holiday column leaves holidays unlisted', () => {
    expect(readWeek({ holidayNote: '매주 일요일 휴진' }).schedule.holidayHours).toBeNull();
  });

  test('a note that says closed overrides Sunday hours', () => {
    const hours = readWeek({ sundayNote: '휴진', days: { 0: ['900', '1300'] } });
    expect([hours.sundayOpen, listRanges(hours, 0)]).toEqual([false, []]);
  });

  test('a note that says open marks Sunday open with unknown hours', () => {
    expect(readWeek({ sundayNote: '진료' })).toMatchObject({
      sundayOpen: true,
      schedule: { unknownWeekdays: [0] },
    });
  });

  test('Sunday hours for some weeks only are unknown', () => {
    expect(
      readWeek({ sundayNote: '격주', days: { 0: ['900', '1300'] } }).schedule.unknownWeekdays,
    ).toEqual([0]);
  });

  test.each([
    ['휴진', []],
    ['오후 1시 이후', [{ open: '09:00', close: '13:00' }]],
    ['전화문의', null],
  ])('the holiday note %j gives %j', (holidayNote, expected) => {
    expect(readWeek({ holidayNote }).schedule.holidayHours).toEqual(expected);
  });

  test('notes without hours leave every day unknown', () => {
    const { schedule } = readWeek({
      days: Array(7).fill(['', '']),
      sundayNote: '휴진',
      holidayNote: '휴진',
    });
    expect(schedule).toEqual({
      hours: [],
      unknownWeekdays: [0, 1, 2, 3, 4, 5, 6],
      holidayHours: null,
    });
  });
});

describe('for any input', () => {
  const timeText = fc.oneof(
    fc.nat(3700).map(String),
    fc.constantFrom('', '0', '2400'),
    fc.string(),
  );
  const token = fc.constantFrom(
    '1',
    '2',
    '9',
    '12',
    '30',
    '99',
    '시',
    '분',
    '반',
    ':',
    '~',
    '오후',
    '이후',
    '휴진',
    ' ',
  );
  const freeText = fc.oneof(fc.string({ unit: token }), fc.string({ unit: 'binary' }));
  const week = fc.record({
    days: fc.array(fc.tuple(timeText, timeText), { minLength: 7, maxLength: 7 }),
    weekdayLunch: freeText,
    saturdayLunch: freeText,
    sundayNote: freeText,
    holidayNote: freeText,
  });

  test('every range has two different, valid times', () => {
    fc.assert(
      fc.property(week, (cells) => {
        const schedule = readWeek(cells)?.schedule;
        for (const { open, close } of [
          ...(schedule?.hours ?? []),
          ...(schedule?.holidayHours ?? []),
        ]) {
          expect(open).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
          expect(close).toMatch(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
          expect(close).not.toBe(open);
        }
      }),
      { numRuns: 1000 },
    );
  });

  test('a HIRA day that closes before midnight is never open at 03:00', () => {
    fc.assert(
      fc.property(fc.nat(2400), fc.nat(2358), (open, close) => {
        const day = parseHiraDay(String(open), String(close));
        return day === 'invalid' || (day.start > 180 && day.end <= 1440);
      }),
      { numRuns: 5000 },
    );
  });

  test('a lunch break survives each of its spellings', () => {
    const spelling = fc.constantFrom(
      (hour, minute) => `${hour}:${minute}`,
      (hour, minute) => `${hour}시 ${minute}분`,
      (hour, minute) => `오후 ${hour % 12 || 12};${minute}`,
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 12, max: 14 }),
        fc.constantFrom('00', '10', '30'),
        spelling,
        spelling,
        (hour, minute, formatStart, formatEnd) => {
          const text = `${formatStart(hour, minute)} ~ ${formatEnd(hour + 1, minute)}`;
          expect(formatResult(parseLunch(text))).toBe(`${hour}:${minute}-${hour + 1}:${minute}`);
        },
      ),
    );
  });

  test('only the start of a very long text is read', () => {
    fc.assert(
      fc.property(freeText, (unit) => {
        const text = unit.repeat(10_000);
        expect(parseLunch(text)).toEqual(parseLunch(text.slice(0, 200)));
        expect(parseClosureNote(text)).toEqual(parseClosureNote(text.slice(0, 200)));
      }),
    );
  });
});
