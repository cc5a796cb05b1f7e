import { parseInteger } from '../files/cell-values';

export const HOUR = 60;
export const NOON = 12 * HOUR;
export const MIDNIGHT = 24 * HOUR;

const DAWN = 5 * HOUR;
const EVENING = 17 * HOUR;

/** Minutes from the start of the day. `end` exceeds MIDNIGHT when the range ends on the next day. */
export interface MinuteRange {
  start: number;
  end: number;
}

export type DayHours = (MinuteRange & { isCorrected?: true }) | 'blank' | 'invalid';

/** Reads 930, "0930" or "9:30" as minutes. */
function parseClockNumber(text: string): number | undefined {
  const value = parseInteger(text.replace(/^(\d{1,2}):(\d\d)(?::00)?$/, '$1$2'));
  if (value === undefined || value % 100 >= HOUR) return undefined;
  return Math.floor(value / 100) * HOUR + (value % 100);
}

function parseDay(openText: string, closeText: string): DayHours {
  if (!openText && !closeText) return 'blank';
  const end = parseClockNumber(closeText);
  const start = !openText && end === MIDNIGHT ? 0 : parseClockNumber(openText);
  if (start === undefined || end === undefined) return 'invalid';
  if (start === end || start >= MIDNIGHT || end > MIDNIGHT + NOON) return 'invalid';
  if (end - start < MIDNIGHT) return { start, end };
  return start === 0 ? { start, end: MIDNIGHT } : 'invalid';
}

/** In HIRA's table a closing time before the opening time is a 12-hour time, never an overnight. */
export function parseHiraDay(openText: string, closeText: string): DayHours {
  const day = parseDay(openText, closeText);
  if (typeof day === 'string') return day;
  const { start, end } = day;
  const canEndInAfternoon = end >= HOUR && end < NOON;

  if (start > 0 && start < DAWN) {
    const isAfternoon = start >= HOUR && canEndInAfternoon && start < end;
    return isAfternoon ? { start: start + NOON, end: end + NOON, isCorrected: true } : 'invalid';
  }
  // A zero start with an earlier end than midnight stands for a missing value.
  if (start === 0 && end < MIDNIGHT - 1) return 'invalid';
  if (start < end) return day;
  return canEndInAfternoon && start < end + NOON
    ? { start, end: end + NOON, isCorrected: true }
    : 'invalid';
}

/** In the National Medical Center's layout an early closing time is on the next day. */
export function parseNmcDay(openText: string, closeText: string): DayHours {
  const day = parseDay(openText, closeText);
  if (typeof day === 'string' || day.start < day.end) return day;
  const isOvernight = day.end < DAWN || (day.start >= EVENING && day.end < NOON);
  return isOvernight ? { start: day.start, end: day.end + MIDNIGHT } : 'invalid';
}
