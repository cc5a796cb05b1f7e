import { addDaysToDate, DAY_MS, HOUR_MS, MINUTE_MS, type IsoDate } from '../korea-time';

export const MISSED_AFTER_MS = 3 * HOUR_MS;

/** A time of day in HH:mm format. */
export type ClockTime = string;

/** A wall-clock minute in YYYY-MM-DDTHH:mm format, with no zone. Values sort as strings. */
export type LocalDateTime = string;

/** Returns a zone's offset from UTC at `instant`, in minutes east. */
export type TimeZone = (instant: number) => number;

/** The current time as the scheduler needs it. */
export interface LocalClock {
  today: IsoDate;
  now: LocalDateTime;
  /** An unlogged dose at or before this minute is missed. */
  missedCutoff: LocalDateTime;
}

export function joinDateTime(date: IsoDate, time: ClockTime): LocalDateTime {
  return `${date}T${time}`;
}

/** Reads a wall-clock minute as if it were UTC. */
export function parseAsUtc(dateTime: LocalDateTime): number {
  return Date.parse(`${dateTime}:00Z`);
}

export function toLocalDateTime(instant: number, zone: TimeZone): LocalDateTime {
  return new Date(instant + zone(instant) * MINUTE_MS).toISOString().slice(0, 16);
}

export function toLocalDate(instant: number, zone: TimeZone): IsoDate {
  return toLocalDateTime(instant, zone).slice(0, 10);
}

/** A repeated minute resolves to its first occurrence, and a skipped minute moves forward. */
export function toInstant(dateTime: LocalDateTime, zone: TimeZone): number {
  const wallTime = parseAsUtc(dateTime);
  const withEarlierOffset = wallTime - zone(wallTime - DAY_MS) * MINUTE_MS;
  const withLaterOffset = wallTime - zone(wallTime + DAY_MS) * MINUTE_MS;
  const exactInstant = [withEarlierOffset, withLaterOffset].find(
    (instant) => toLocalDateTime(instant, zone) === dateTime,
  );
  return exactInstant ?? withEarlierOffset;
}

export function createLocalClock(instant: number, zone: TimeZone): LocalClock {
  return {
    today: toLocalDate(instant, zone),
    now: toLocalDateTime(instant, zone),
    missedCutoff: toLocalDateTime(instant - MISSED_AFTER_MS, zone),
  };
}

/** Lists the dates from `firstDate` through `lastDate`. */
export function listDates(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let date = firstDate; date <= lastDate; date = addDaysToDate(date, 1)) dates.push(date);
  return dates;
}
