import type { OpeningSchedule, TimeRange } from './facility';
import {
  addDaysToDate,
  DAY_MS,
  getKoreaDate,
  getKoreaDayStart,
  getKoreaMinuteOfDay,
  getWeekday,
  MINUTE_MS,
  parseMinuteOfDay,
  type IsoDate,
} from './korea-time';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const SUNDAY = 0;
/** The index of public holidays in `RangesByDay`. */
export const HOLIDAY = 7;

/** The ranges of Sunday to Saturday and then of holidays: empty when closed, null when not listed. */
export type RangesByDay = (TimeRange[] | null)[];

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
type OpenStatus = 'open' | 'holiday-unconfirmed' | 'closed' | 'unlisted';

type OpenState =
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
interface CalendarTime {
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

export function groupRangesByDay(schedule: OpeningSchedule): RangesByDay {
  return [...WEEKDAYS.map((weekday) => getWeekdayRanges(schedule, weekday)), schedule.holidayHours];
}

function getDayRanges(rangesByDay: RangesByDay, day: CalendarDay): TimeRange[] | null {
  return (day.isHoliday ? rangesByDay[HOLIDAY] : null) ?? rangesByDay[day.weekday] ?? null;
}

export function isOvernight({ open, close }: TimeRange): boolean {
  return close < open;
}

export function getOpenStatus(
  rangesByDay: RangesByDay,
  { today, yesterday, time }: CalendarTime,
): OpenStatus {
  const todayRanges = getDayRanges(rangesByDay, today);
  const isOpen =
    todayRanges?.some(
      (range) => range.open <= time && (time < range.close || isOvernight(range)),
    ) ||
    getDayRanges(rangesByDay, yesterday)?.some((range) => isOvernight(range) && time < range.close);

  if (!isOpen) return todayRanges ? 'closed' : 'unlisted';
  return today.isHoliday && !rangesByDay[HOLIDAY] ? 'holiday-unconfirmed' : 'open';
}

function toTimestamp(date: IsoDate, time: string): number {
  return getKoreaDayStart(date).getTime() + parseMinuteOfDay(time) * MINUTE_MS;
}

/** Returns the ranges that start on `date` as sorted timestamps, or null when not listed. */
function listIntervals(rangesByDay: RangesByDay, date: IsoDate, holidays: HolidayDates) {
  const intervals = getDayRanges(rangesByDay, getCalendarDay(date, holidays))?.map((range) => ({
    start: toTimestamp(date, range.open),
    end: toTimestamp(date, range.close) + (isOvernight(range) ? DAY_MS : 0),
  }));
  return intervals?.sort((first, second) => first.start - second.start) ?? null;
}

function findClosingTime(rangesByDay: RangesByDay, instant: Date, holidays: HolidayDates) {
  let closingTime = instant.getTime();
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const date = addDaysToDate(getKoreaDate(instant), dayOffset);
    if (closingTime < getKoreaDayStart(date).getTime()) return new Date(closingTime);
    for (const { start, end } of listIntervals(rangesByDay, date, holidays) ?? []) {
      if (start <= closingTime) closingTime = Math.max(closingTime, end);
    }
  }
  return null;
}

function findOpeningTime(rangesByDay: RangesByDay, instant: Date, holidays: HolidayDates) {
  for (let dayOffset = 0; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const date = addDaysToDate(getKoreaDate(instant), dayOffset);
    const intervals = listIntervals(rangesByDay, date, holidays);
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
  const rangesByDay = groupRangesByDay(schedule);
  const calendarTime = getCalendarTime(instant, holidays);
  const status = getOpenStatus(rangesByDay, calendarTime);
  if (status === 'unlisted') return { status };
  if (status !== 'closed')
    return { status, closesAt: findClosingTime(rangesByDay, instant, holidays) };

  const todayRanges = getDayRanges(rangesByDay, calendarTime.today) ?? [];
  const isBreak =
    todayRanges.some(({ open }) => open < calendarTime.time) &&
    todayRanges.some(({ open }) => open > calendarTime.time);
  return { status, opensAt: findOpeningTime(rangesByDay, instant, holidays), isBreak };
}
