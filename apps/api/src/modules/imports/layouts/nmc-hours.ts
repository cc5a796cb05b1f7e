import { getLatestDate } from '@salpim/domain/korea-time';
import { SUNDAY } from '@salpim/domain/opening-hours';
import { parseCoordinates } from '../files/cell-values';
import type { Row, Table } from '../files/table';
import { parseNmcDay, type DayHours } from '../hours/day-hours';
import {
  buildSchedule,
  SATURDAY,
  toWeekRanges,
  WEEKDAY_NAMES,
  type HoursValues,
} from '../hours/schedule';
import { ImportError, REFUSALS } from '../import-error';

// By chance, 2% to 6% of rows have the Sunday hours of the row above.
const FILLED_DOWN_THRESHOLDS = { rowCount: 20, sundayShare: 0.9, repeatShare: 0.2 };

// Excel saves "2023-05-20 17:42:24.0" to CSV as "42:24.0".
const DATELESS_TIMESTAMP_PATTERN = /^\d\d:\d\d[.,]\d$/;

function requireDayColumns(table: Table, dayName: string) {
  return {
    open: table.requireColumn(`진료시간(${dayName})S`),
    close: table.requireColumn(`진료시간(${dayName})C`),
  };
}

type DayColumns = ReturnType<typeof requireDayColumns>;

/** Detects a copy whose blank cells were filled with the value above them. */
function isFilledDown(rows: Row[], sunday: DayColumns): boolean {
  const values = rows.map((row) => sunday.open.readText(row) + sunday.close.readText(row));
  const listedCount = values.filter(Boolean).length;
  const repeatCount = values.filter((value, index) => value && value === values[index - 1]).length;
  return (
    rows.length >= FILLED_DOWN_THRESHOLDS.rowCount &&
    listedCount > rows.length * FILLED_DOWN_THRESHOLDS.sundayShare &&
    repeatCount > listedCount * FILLED_DOWN_THRESHOLDS.repeatShare
  );
}

/** Parses the National Medical Center's layout for pharmacies and hospitals. */
export function parseNmcHours(table: Table) {
  const nameColumn = table.requireColumn('기관명', '약국명');
  const lngColumn = table.requireColumn('병원경도', '경도');
  const latColumn = table.requireColumn('병원위도', '위도');
  const dateColumn = table.findColumn('작업일시', '작업시간');
  const weekColumns = WEEKDAY_NAMES.map((day) => requireDayColumns(table, day));
  const holidayColumns = requireDayColumns(table, '공휴일');

  const rows = table.listCompleteRows(nameColumn);
  const isDamaged = isFilledDown(rows, requireDayColumns(table, '일요일'));

  function readDay(row: Row, columns: DayColumns): DayHours {
    const open = columns.open.readText(row);
    const close = columns.close.readText(row);
    const day = parseNmcDay(open, close);
    if (day === 'invalid') table.addNote('invalid_hours', `${open}–${close}`);
    return day;
  }

  function readHours(row: Row): HoursValues | null {
    if (isDamaged) table.addNote('filled_down');
    const week = toWeekRanges(
      weekColumns.map((columns, weekday) => {
        const isWeekend = weekday === SATURDAY || weekday === SUNDAY;
        return isDamaged && isWeekend ? 'invalid' : readDay(row, columns);
      }),
    );
    if (!week.some((ranges) => ranges?.length)) return null;
    const holiday = isDamaged ? 'invalid' : readDay(row, holidayColumns);
    return {
      schedule: buildSchedule(week, typeof holiday === 'object' ? [holiday] : null),
      sundayOpen: Boolean(week[SUNDAY]?.length),
      sundayNote: null,
      holidayNote: null,
      lunchNote: null,
    };
  }

  function readDate(row: Row): string {
    return DATELESS_TIMESTAMP_PATTERN.test(dateColumn.readText(row))
      ? ''
      : (dateColumn.readDate(row) ?? '');
  }

  const records = rows.flatMap((row) => {
    const name = nameColumn.readText(row);
    const coordinates = parseCoordinates(latColumn.readText(row), lngColumn.readText(row));
    if (coordinates) return { name, coordinates, hours: readHours(row), date: readDate(row) };
    table.addNote('no_coordinates', name);
    return [];
  });
  if (records.length === 0) throw new ImportError(REFUSALS.noUsableCoordinates, table.name);
  // Newest first, so that a place that is listed twice takes its latest row.
  records.sort((first, second) => second.date.localeCompare(first.date));
  return {
    layout: 'nmcHours' as const,
    records,
    statedDate: getLatestDate(records.map((record) => record.date)),
  };
}
