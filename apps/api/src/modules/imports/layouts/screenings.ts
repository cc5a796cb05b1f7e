import { SCREENINGS, type Screening } from '@salpim/domain/facility';
import { getLatestDate } from '@salpim/domain/korea-time';
import type { Column, Row, Table } from '../files/table';

export const SCREENING_COLUMNS: Record<Screening, string> = {
  liver: '간암',
  stomach: '위암',
  lung: '폐암',
  colorectal: '대장암',
  breast: '유방암',
};

const YES_WORDS = ['지정', 'O', 'Y', '대상', '실시', '내원', '출장'];
const NO_WORDS = ['X', 'N', '비대상', '미실시', '해당없음'];

const EXPECTED_ANSWER = {
  ko: `${YES_WORDS.join(', ')} 또는 ${NO_WORDS.join(', ')}, 빈칸`,
  en: `${YES_WORDS.join(', ')} for yes, or ${NO_WORDS.join(', ')} or an empty cell for no`,
};

/** A cell may hold several words for yes, as in "내원, 출장". */
function readAnswer(row: Row, column: Column): boolean {
  const answer = column.readText(row).toUpperCase().replaceAll(' ', '');
  if (answer === '' || NO_WORDS.includes(answer)) return false;
  return (
    answer.split(/[,/]/).every((word) => YES_WORDS.includes(word)) ||
    column.rejectCell(row, EXPECTED_ANSWER)
  );
}

/** Parses a district's list, which has addresses, or the national one, which has only areas. */
export function parseScreenings(table: Table) {
  const nameColumn = table.requireColumn('검진기관명', '의료기관명', '기관명');
  const addressColumn = table.findColumn('도로명주소', '소재지도로명주소', '주소', '소재지');
  const isNational = !addressColumn.isPresent && table.findColumn('시도명').isPresent;
  const locationNames = isNational ? ['시도명', '시군구명'] : [addressColumn.name];
  const locationColumns = locationNames.map((name) => table.requireColumn(name));
  const phoneColumn = table.findColumn('전화번호', '연락처');
  const dateColumn = table.findColumn('데이터기준일', '데이터기준일자');
  const answerColumns = SCREENINGS.map((screening) => ({
    screening,
    column: table.findColumn(SCREENING_COLUMNS[screening]),
  }));
  for (const { column } of answerColumns) {
    if (!column.isPresent) table.addNote('absent_screening', column.name);
  }

  const rows = table.listCompleteRows(nameColumn);
  const records = rows.map((row) => ({
    name: nameColumn.readText(row),
    address: locationColumns.map((column) => column.readText(row)).join(' '),
    phoneText: phoneColumn.readText(row),
    screenings: answerColumns
      .filter(({ column }) => readAnswer(row, column))
      .map(({ screening }) => screening),
  }));
  return {
    layout: 'screenings' as const,
    source: isNational ? ('nhis' as const) : ('district' as const),
    records,
    statedDate: getLatestDate(rows.map(dateColumn.readDate)),
  };
}
