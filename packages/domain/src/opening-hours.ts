import type { OpeningSchedule, TimeRange } from './facility';
import {
  addDaysToDate,
  DAY_MS,
  getKoreaDate,
  getKoreaDayStart,
  getKoreaMinuteOfDay,
  getWeekday,
  MINUTE_MS,
  type IsoDate,
} from './korea-time';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const SUNDAY = 0;

export const UNLISTED_SCHEDULE: OpeningSchedule = {
  hours: [],
  unknownWeekdays: WEEKDAYS,
  holidayHours: null,
};

export type HolidayDates = ReadonlySet<IsoDate>;

/**
 * - `holiday-unconfirmed`: open by the weekday's rows, on a holiday with no listed holiday hours.
 * - `unlisted`: no hours are listed for the day.
 */
export type OpenStatus = 'open' | 'holiday-unconfirmed' | 'closed' | 'unlisted';

export type OpenState =
  | { status: 'unlisted' }
  /** `closesAt` is null for a facility that is open around the clock. */
  | { status: 'open' | 'holiday-unconfirmed'; closesAt: Date | null }
  /** `opensAt` is null when it is not known. `isBreak` is true between two rows of one day. */
  | { status: 'closed'; opensAt: Date | null; isBreak: boolean };

interface CalendarDay {
  weekday: number;
  isHoliday: boolean;
}

/** An instant resolved to the Korean calendar once, for testing against many schedules. */
export interface CalendarTime {
  today: CalendarDay;
  yesterday: CalendarDay;
  /** "HH:mm". Times in this format compare correctly as strings. */
  time: string;
}

// Long enough to pass the longest run of holidays and reach any weekday.
const LOOKAHEAD_DAY_COUNT = 14;

function getCalendarDay(date: IsoDate, holidays: HolidayDates): CalendarDay {
  return { weekday: getWeekday(date), isHoliday: holidays.has(date) };
}

export function getCalendarTime(instant: Date, holidays: HolidayDates): CalendarTime {
  const date = getKoreaDate(instant);
  return {
    today: getCalendarDay(date, holidays),
    yesterday: getCalendarDay(addDaysToDate(date, -1), holidays),
    time: new Date(getKoreaMinuteOfDay(instant) * MINUTE_MS).toISOString().slice(11, 16),
  };
}

export function isWeekdayListed(schedule: OpeningSchedule, weekday: number): boolean {
  const isEmpty = schedule.hours.length === 0 && schedule.unknownWeekdays.length === 0;
  return !isEmpty && !schedule.unknownWeekdays.includes(weekday);
}

/** Returns the ranges that start on `weekday`: empty when closed, null when not listed. */
export function getWeekdayRanges(schedule: OpeningSchedule, weekday: number): TimeRange[] | null {
  if (!isWeekdayListed(schedule, weekday)) return null;
  return schedule.hours.filter((row) => row.weekday === weekday);
}

/** The inverse of `getWeekdayRanges`: `rangesByWeekday` starts with Sunday. */
export function createSchedule(
  rangesByWeekday: (TimeRange[] | null)[],
  holidayHours: TimeRange[] | null,
): OpeningSchedule {
  return {
    hours: WEEKDAYS.flatMap((weekday) =>
      (rangesByWeekday[weekday] ?? []).map(({ open, close }) => ({ weekday, open, close })),
    ),
    unknownWeekdays: WEEKDAYS.filter((weekday) => !rangesByWeekday[weekday]),
    holidayHours,
  };
}

function getDayRanges(schedule: OpeningSchedule, day: CalendarDay): TimeRange[] | null {
  if (day.isHoliday && schedule.holidayHours) return schedule.holidayHours;
  return getWeekdayRanges(schedule, day.weekday);
}

export function isOvernight({ open, close }: TimeRange): boolean {
  return close < open;
}

export function getOpenStatus(
  schedule: OpeningSchedule,
  { today, yesterday, time }: CalendarTime,
): OpenStatus {
  const todayRanges = getDayRanges(schedule, today);
  const isOpen =
    todayRanges?.some(
      (range) => range.open <= time && (time < range.close || isOvernight(range)),
    ) ||
    getDayRanges(schedule, yesterday)?.some((range) => isOvernight(range) && time < range.close);

  if (!isOpen) return todayRanges ? 'closed' : 'unlisted';
  return today.isHoliday && !schedule.holidayHours ? 'holiday-unconfirmed' : 'open';
}

/** Whether the Open now and Open at filters keep a facility with this status. */
export function isOpenStatus(status: OpenStatus): boolean {
  return status === 'open' || status === 'holiday-unconfirmed';
}

function toTimestamp(date: IsoDate, time: string): number {
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return getKoreaDayStart(date).getTime() + minuteOfDay * MINUTE_MS;
}

/** Returns the ranges that start on `date` as sorted timestamps, or null when not listed. */
function listIntervals(schedule: OpeningSchedule, date: IsoDate, holidays: HolidayDates) {
  const intervals = getDayRanges(schedule, getCalendarDay(date, holidays))?.map((range) => ({
    start: toTimestamp(date, range.open),
    end: toTimestamp(date, range.close) + (isOvernight(range) ? DAY_MS : 0),
  }));
  return intervals?.sort((first, second) => first.start - second.start) ?? null;
}

function findClosingTime(schedule: OpeningSchedule, instant: Date, holidays: HolidayDates) {
  let closingTime = instant.getTime();
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const date = addDaysToDate(getKoreaDate(instant), dayOffset);
    if (closingTime < getKoreaDayStart(date).getTime()) return new Date(closingTime);
    for (const { start, end } of listIntervals(schedule, date, holidays) ?? []) {
      if (start <= closingTime) closingTime = Math.max(closingTime, end);
    }
  }
  return null;
}

function findOpeningTime(schedule: OpeningSchedule, instant: Date, holidays: HolidayDates) {
  for (let dayOffset = 0; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const date = addDaysToDate(getKoreaDate(instant), dayOffset);
    const intervals = listIntervals(schedule, date, holidays);
    // The facility may open on an unlisted day, so a later row is not its next opening.
    if (!intervals) return null;
    const nextInterval = intervals.find(({ start }) => start > instant.getTime());
    if (nextInterval) return new Date(nextInterval.start);
  }
  return null;
}

/** Returns the status at `instant`, with the time at which it next changes. */
export function getOpenState(
  schedule: OpeningSchedule,
  instant: Date,
  holidays: HolidayDates,
): OpenState {
  const calendarTime = getCalendarTime(instant, holidays);
  const status = getOpenStatus(schedule, calendarTime);
  if (status === 'unlisted') return { status };
  if (status !== 'closed')
    return { status, closesAt: findClosingTime(schedule, instant, holidays) };

  const todayRanges = getDayRanges(schedule, calendarTime.today) ?? [];
  const isBreak =
    todayRanges.some(({ open }) => open < calendarTime.time) &&
    todayRanges.some(({ open }) => open > calendarTime.time);
  return { status, opensAt: findOpeningTime(schedule, instant, holidays), isBreak };
}
