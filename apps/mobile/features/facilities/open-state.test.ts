import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { i18next } from '../../lib/i18n';
import { describeOpenState } from './open-state';

const WEEKDAYS_WITH_LUNCH = ';0900-1300,1400-1800;=;=;=;=;;?';
const HOLIDAYS = new Set(['2027-03-01']);

function describeAt(encodedSchedule, koreaTime: string, currentKoreaTime = koreaTime) {
  const at = new Date(`${koreaTime}+09:00`);
  const now = new Date(`${currentKoreaTime}+09:00`);
  return describeOpenState(decodeSchedule(encodedSchedule), {
    holidays: HOLIDAYS,
    at,
    now,
    language: 'en',
    t: i18next.getFixedT('en', 'facilities'),
  }).text;
}

test.each([
  [WEEKDAYS_WITH_LUNCH, '2027-01-13T08:59', 'Closed · opens 09:00'],
  [WEEKDAYS_WITH_LUNCH, '2027-01-13T09:00', 'Open until 13:00'],
  [WEEKDAYS_WITH_LUNCH, '2027-01-13T13:00', 'On a break until 14:00'],
  [WEEKDAYS_WITH_LUNCH, '2027-01-13T18:00', 'Closed · opens tomorrow 09:00'],
  [WEEKDAYS_WITH_LUNCH, '2027-01-15T18:00', 'Closed · opens Mon 09:00'],
  [
    WEEKDAYS_WITH_LUNCH,
    '2027-02-28T23:30',
    'Closed · usually opens tomorrow 09:00. Holiday, call first',
  ],
  [WEEKDAYS_WITH_LUNCH, '2027-03-01T10:00', 'Holiday today. Call first'],
  [';0900-1800;;=;=;=;=;=', '2027-02-26T10:00', 'Closed · opens 8 Mar 2027 09:00'],
  ['0900-2400;=;=;=;=;=;=;=', '2027-01-13T22:00', 'Open until 24:00'],
  ['0900-0100;=;=;=;=;=;=;=', '2027-01-13T00:30', 'Open until 01:00'],
  ['0000-2400;=;=;=;=;=;=;=', '2027-01-13T03:00', 'Open 24 hours'],
  [undefined, '2027-01-13T03:00', 'Hours not listed. Call first'],
])('%s at %s reads "%s"', (encodedSchedule, koreaTime, expected) => {
  expect(describeAt(encodedSchedule, koreaTime)).toBe(expected);
});

test('a holiday at a chosen later time is not called today', () => {
  expect(describeAt(WEEKDAYS_WITH_LUNCH, '2027-03-01T10:00', '2027-02-26T10:00')).toBe(
    'Holiday that day. Call first',
  );
});
