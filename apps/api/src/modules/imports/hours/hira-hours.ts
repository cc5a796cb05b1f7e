import { SUNDAY } from '@salpim/domain/opening-hours';
import type { AddNote } from '../import-report';
import { parseHiraDay, type DayHours, type MinuteRange } from './day-hours';
import { parseClosureNote, parseLunch, type ClosureNote } from './free-text';
import {
  buildSchedule,
  SATURDAY,
  toWeekRanges,
  type DayRanges,
  type HoursValues,
} from './schedule';

interface HiraHoursCells {
  /** From Sunday to Saturday. */
  days: { open: string; close: string }[];
  weekdayLunch: string;
  saturdayLunch: string;
  sundayNote: string;
  holidayNote: string;
}

const SAME_AS_WEEKDAYS_PATTERN = /^(평일과? ?)?(동일|같음)$|^상동$/;
const LEADING_DAY_PATTERN = /^(매주|법정)? ?(일요일|공휴일)/;

function readDay(open: string, close: string, addNote: AddNote): DayHours {
  const day = parseHiraDay(open, close);
  if (day === 'invalid') addNote('invalid_hours', `${open}–${close}`);
  else if (day !== 'blank' && day.isCorrected) addNote('twelve_hour_time', `${open}–${close}`);
  return day;
}

function readLunch(text: string, addNote: AddNote): MinuteRange | undefined {
  if (!text) return undefined;
  const lunch = parseLunch(text);
  if (lunch) addNote('lunch_read');
  else addNote('lunch_unread', text);
  return lunch === 'none' ? undefined : lunch;
}

/** A half day that starts or ends within the break has no break. */
function splitAtLunch(range: MinuteRange, lunch: MinuteRange | undefined): MinuteRange[] {
  if (!lunch || lunch.start <= range.start || lunch.end >= range.end) return [range];
  return [
    { start: range.start, end: lunch.start },
    { start: lunch.end, end: range.end },
  ];
}

/** Some facilities describe holidays in the Sunday column, and Sundays in the holiday column. */
function readClosureNote(text: string, dayName: '일요일' | '공휴일'): ClosureNote {
  const isAboutOtherDay = LEADING_DAY_PATTERN.test(text) && !text.includes(dayName);
  return parseClosureNote(isAboutOtherDay ? '' : text);
}

/** Narrows listed hours to the times in `note`, unless the two do not overlap. */
function limitToNote(range: MinuteRange, note: ClosureNote): MinuteRange {
  const limited = { start: range.start, end: range.end };
  if (note.kind === 'openUntil') limited.end = Math.min(range.end, note.end);
  if (note.kind === 'openBetween') {
    limited.start = Math.max(range.start, note.range.start);
    limited.end = Math.min(range.end, note.range.end);
  }
  return limited.start < limited.end ? limited : range;
}

function resolveSunday(listed: DayRanges, note: ClosureNote): DayRanges {
  if (note.kind === 'blank') return listed;
  if (note.kind === 'closed') return [];
  if (note.kind === 'someWeeks') return null;
  const range = listed?.[0];
  if (!range) return note.kind === 'openBetween' ? [note.range] : null;
  return [limitToNote(range, note)];
}

function resolveHoliday(week: DayRanges[], note: ClosureNote): DayRanges {
  if (note.kind === 'closed') return [];
  if (note.kind === 'openBetween') return [note.range];
  if (note.kind !== 'openUntil') return null;
  // The note gives no opening time, so the latest one of the week is the safe assumption.
  const starts = week
    .flatMap((ranges) => ranges?.[0]?.start ?? [])
    .filter((start) => start < note.end);
  return starts.length > 0 ? [{ start: Math.max(...starts), end: note.end }] : null;
}

function formatLunchNote({ weekdayLunch, saturdayLunch }: HiraHoursCells): string {
  if (!saturdayLunch) return weekdayLunch;
  return `${weekdayLunch && `평일 ${weekdayLunch} / `}토요일 ${saturdayLunch}`;
}

/** Returns null when the row says nothing about hours. */
export function readHiraHours(cells: HiraHoursCells, addNote: AddNote): HoursValues | null {
  const listedWeek = toWeekRanges(
    cells.days.map(({ open, close }) => readDay(open, close, addNote)),
  );
  const weekdayLunch = readLunch(cells.weekdayLunch, addNote);
  const saturdayLunch = SAME_AS_WEEKDAYS_PATTERN.test(cells.saturdayLunch)
    ? weekdayLunch
    : readLunch(cells.saturdayLunch, addNote);

  const sundayNote = readClosureNote(cells.sundayNote, '일요일');
  const hasSundayHours = Boolean(listedWeek[SUNDAY]?.length);
  if (hasSundayHours && sundayNote.kind === 'closed') addNote('sunday_note_conflict');
  const isOpenByNote = ['open', 'openUntil', 'openBetween'].includes(sundayNote.kind);
  const details = {
    sundayOpen: isOpenByNote || (hasSundayHours && sundayNote.kind !== 'closed'),
    sundayNote: cells.sundayNote || null,
    holidayNote: cells.holidayNote || null,
    lunchNote: formatLunchNote(cells) || null,
  };

  // A place with no listed hours is never shown as closed, whatever its notes say.
  if (!listedWeek.some((ranges) => ranges?.length)) {
    return Object.values(details).some(Boolean)
      ? { ...details, schedule: buildSchedule(listedWeek, null) }
      : null;
  }

  const week = listedWeek.map((ranges, weekday) => {
    if (weekday === SUNDAY) return resolveSunday(ranges, sundayNote);
    const lunch = weekday === SATURDAY ? saturdayLunch : weekdayLunch;
    return ranges?.flatMap((range) => splitAtLunch(range, lunch)) ?? null;
  });
  const holiday = resolveHoliday(week, readClosureNote(cells.holidayNote, '공휴일'));
  return { ...details, schedule: buildSchedule(week, holiday) };
}
