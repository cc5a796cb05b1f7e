import type { Row, Table } from '../files/table';
import { HIRA_KEY_COLUMN } from './hira-places';

const WARD_BED_COLUMNS = ['일반입원실상급병상수', '일반입원실일반병상수'];

/** Operating, delivery, emergency and physiotherapy beds are not inpatient beds. */
const OTHER_INPATIENT_BED_COLUMNS = [
  '성인중환자병상수',
  '소아중환자병상수',
  '신생아중환자병상수',
  '격리병실병상수',
  '정신과폐쇄상급병상수',
  '정신과폐쇄일반병상수',
  '정신과개방상급병상수',
  '정신과개방일반병상수',
];

export function parseHiraBeds(table: Table) {
  const keyColumn = table.requireColumn(HIRA_KEY_COLUMN);
  const emergencyColumn = table.requireColumn('응급실병상수');
  const inpatientColumns = [
    ...WARD_BED_COLUMNS.map((name) => table.requireColumn(name)),
    ...OTHER_INPATIENT_BED_COLUMNS.map((name) => table.findColumn(name)),
  ];

  const readBeds = (row: Row) => ({
    bedCount: inpatientColumns.reduce((sum, column) => sum + column.readCount(row), 0),
    hasEmergencyBeds: emergencyColumn.readCount(row) > 0,
  });
  const records = table.indexRecords(
    table
      .listCompleteRows(keyColumn)
      .map((row) => [keyColumn.readText(row), readBeds(row)] as const),
  );
  return { layout: 'beds' as const, records };
}
