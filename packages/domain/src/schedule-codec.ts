import type { OpeningSchedule, TimeRange } from './facility';
import {
  createSchedule,
  groupRangesByDay,
  HOLIDAY,
  UNLISTED_SCHEDULE,
  type RangesByDay,
} from './opening-hours';

const UNLISTED_FIELD = '?';
const REPEATED_FIELD = '=';

function encodeRanges(ranges: TimeRange[] | null): string {
  if (!ranges) return UNLISTED_FIELD;
  return ranges.map(({ open, close }) => `${open}-${close}`.replace(/:/g, '')).join(',');
}

function decodeRanges(field: string): TimeRange[] | null {
  if (field === UNLISTED_FIELD) return null;
  return Array.from(field.matchAll(/(\d\d)(\d\d)-(\d\d)(\d\d)/g), (match) => ({
    open: `${match[1]}:${match[2]}`,
    close: `${match[3]}:${match[4]}`,
  }));
}

/**
 * Encodes a schedule compactly for result lists: eight fields, Sunday to Saturday and then holidays.
 * A field is empty when closed, "?" when not listed and "=" when equal to the previous field.
 *
 * @example ";0900-1300,1400-1800;=;=;=;=;0900-1300;?"
 */
export function encodeSchedule(schedule: OpeningSchedule): string {
  return groupRangesByDay(schedule)
    .map(encodeRanges)
    .map((field, index, fields) => (field === fields[index - 1] ? REPEATED_FIELD : field))
    .join(';');
}

/** An absent `encodedSchedule` means that no hours are listed. */
export function decodeSchedule(encodedSchedule: string | undefined): OpeningSchedule {
  if (!encodedSchedule) return UNLISTED_SCHEDULE;
  const rangesByDay: RangesByDay = [];
  let ranges: TimeRange[] | null = null;
  for (const field of encodedSchedule.split(';')) {
    if (field !== REPEATED_FIELD) ranges = decodeRanges(field);
    rangesByDay.push(ranges);
  }
  return createSchedule(rangesByDay, rangesByDay[HOLIDAY] ?? null);
}
