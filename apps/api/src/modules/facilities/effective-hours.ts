import { isDeepStrictEqual } from 'node:util';
import type { OpeningSchedule } from '@salpim/domain/facility';
import {
  createSchedule,
  getWeekdayRanges,
  isWeekdayListed,
  SUNDAY,
  UNLISTED_SCHEDULE,
  WEEKDAYS,
} from '@salpim/domain/opening-hours';
import type { HoursSourceRow } from './facilities.repo';

type EffectiveHours = Omit<HoursSourceRow, 'facilityId' | 'source' | 'sourceDate'>;

const UNLISTED_HOURS: EffectiveHours = {
  schedule: UNLISTED_SCHEDULE,
  sundayOpen: false,
  sundayNote: null,
  holidayNote: null,
  lunchNote: null,
};

function compareNewestFirst(first: HoursSourceRow, second: HoursSourceRow): number {
  return (
    second.sourceDate.localeCompare(first.sourceDate) || first.source.localeCompare(second.source)
  );
}

/** Each day comes from the newest source that lists it. */
function mergeImportedHours(sourceRows: HoursSourceRow[]): EffectiveHours {
  if (sourceRows.length === 0) return UNLISTED_HOURS;
  const rows = sourceRows.toSorted(compareNewestFirst);
  const sundayRow = rows.find((row) => row.sundayOpen || isWeekdayListed(row.schedule, SUNDAY));
  const rangesByWeekday = WEEKDAYS.map((weekday) => {
    const row =
      weekday === SUNDAY
        ? sundayRow
        : rows.find(({ schedule }) => isWeekdayListed(schedule, weekday));
    return row ? getWeekdayRanges(row.schedule, weekday) : null;
  });
  const holidayRow = rows.find((row) => row.schedule.holidayHours);
  return {
    schedule: createSchedule(rangesByWeekday, holidayRow?.schedule.holidayHours ?? null),
    sundayOpen: sundayRow?.sundayOpen ?? false,
    sundayNote: rows.find((row) => row.sundayNote)?.sundayNote ?? null,
    holidayNote: rows.find((row) => row.holidayNote)?.holidayNote ?? null,
    lunchNote: rows.find((row) => row.lunchNote)?.lunchNote ?? null,
  };
}

/** An imported note is dropped where the operator changed the hours that it describes. */
function applyOverride(imported: EffectiveHours, schedule: OpeningSchedule): EffectiveHours {
  const changedWeekdays = WEEKDAYS.filter(
    (weekday) =>
      !isDeepStrictEqual(
        getWeekdayRanges(schedule, weekday),
        getWeekdayRanges(imported.schedule, weekday),
      ),
  );
  const hours = { ...imported, schedule };
  if (changedWeekdays.includes(SUNDAY)) {
    hours.sundayOpen = schedule.hours.some((row) => row.weekday === SUNDAY);
    hours.sundayNote = null;
  }
  if (changedWeekdays.some((weekday) => weekday !== SUNDAY)) hours.lunchNote = null;
  if (!isDeepStrictEqual(schedule.holidayHours, imported.schedule.holidayHours)) {
    hours.holidayNote = null;
  }
  return hours;
}

export function getEffectiveHours(
  sourceRows: HoursSourceRow[],
  overrideSchedule: OpeningSchedule | null | undefined,
): EffectiveHours {
  const imported = mergeImportedHours(sourceRows);
  return overrideSchedule ? applyOverride(imported, overrideSchedule) : imported;
}
