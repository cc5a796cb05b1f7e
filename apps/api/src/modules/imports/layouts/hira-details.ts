import type { Row, Table } from '../files/table';
import { readHiraHours } from '../hours/hira-hours';
import { WEEKDAY_NAMES } from '../hours/schedule';
import { HIRA_KEY_COLUMN } from './hira-places';

export function parseHiraDetails(table: Table) {
  const keyColumn = table.requireColumn(HIRA_KEY_COLUMN);
  const dayColumns = WEEKDAY_NAMES.map((day) => ({
    open: table.requireColumn(`진료시작시간_${day}`, `진료시작시간_${day.charAt(0)}`),
    close: table.requireColumn(`진료종료시간_${day}`, `진료종료시간_${day.charAt(0)}`),
  }));
  const weekdayLunchColumn = table.findColumn('점심시간_평일');
  const saturdayLunchColumn = table.findColumn('점심시간_토요일');
  const sundayNoteColumn = table.findColumn('휴진안내_일요일');
  const holidayNoteColumn = table.findColumn('휴진안내_공휴일');
  const nightPhoneColumn = table.findColumn('응급실_야간_전화번호1');
  const dayPhoneColumn = table.findColumn('응급실_주간_전화번호1');

  function readDetails(row: Row) {
    const cells = {
      days: dayColumns.map(({ open, close }) => ({
        open: open.readText(row),
        close: close.readText(row),
      })),
      weekdayLunch: weekdayLunchColumn.readText(row),
      saturdayLunch: saturdayLunchColumn.readText(row),
      sundayNote: sundayNoteColumn.readText(row),
      holidayNote: holidayNoteColumn.readText(row),
    };
    return {
      hours: readHiraHours(cells, table.addNote),
      emergencyPhoneText: nightPhoneColumn.readText(row) || dayPhoneColumn.readText(row),
    };
  }

  const records = table.indexRecords(
    table
      .listCompleteRows(keyColumn)
      .map((row) => [keyColumn.readText(row), readDetails(row)] as const),
  );
  return { layout: 'details' as const, records };
}
