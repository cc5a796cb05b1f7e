import { toColumnKey } from '../files/table';
import { parseHiraBeds } from './hira-beds';
import { parseHiraDetails } from './hira-details';
import { HIRA_KEY_COLUMN, parseHiraPlaces } from './hira-places';
import { parseHiraSpecialties } from './hira-specialties';
import { parseLeaflets } from './leaflets';
import { parseNmcHours } from './nmc-hours';
import { parseScreenings, SCREENING_COLUMNS } from './screenings';
import { parseStations } from './stations';

const MAX_HEADER_ROW_COUNT = 30;
const MIN_COLUMN_COUNT = 2;

/** A header with any `signature` column has that layout. Its parser then names what is missing. */
const LAYOUTS = [
  {
    label: { ko: '심평원 시설 정보', en: 'HIRA beds' },
    signature: ['일반입원실일반병상수', '응급실병상수'],
    parse: parseHiraBeds,
  },
  {
    label: { ko: '심평원 세부 정보', en: 'HIRA hours' },
    signature: ['진료시작시간_월요일', '점심시간_평일'],
    parse: parseHiraDetails,
  },
  {
    label: { ko: '심평원 진료과목 정보', en: 'HIRA specialties' },
    signature: ['진료과목코드', '진료과목코드명'],
    parse: parseHiraSpecialties,
  },
  {
    label: { ko: '국립중앙의료원 운영 시간', en: 'National Medical Center hours' },
    signature: ['진료시간(월요일)S', '진료시간(월요일)C'],
    parse: parseNmcHours,
  },
  {
    label: { ko: '검진 기관 목록', en: 'Screening centres' },
    signature: Object.values(SCREENING_COLUMNS),
    parse: parseScreenings,
  },
  {
    label: { ko: '역 목록', en: 'Stations' },
    signature: ['역사_ID', '역사명'],
    parse: parseStations,
  },
  {
    label: { ko: '식약처 e약은요', en: 'MFDS leaflets' },
    signature: ['품목일련번호', '이 약의 효능은 무엇입니까?'],
    parse: parseLeaflets,
  },
  // Last, because other publishers also use these column names.
  {
    label: { ko: '심평원 병원·약국 목록', en: 'HIRA places' },
    signature: ['좌표(X)', '좌표(Y)', 'X좌표', '총의사수', '읍면동'],
    parse: parseHiraPlaces,
  },
];

export type TableContent = ReturnType<(typeof LAYOUTS)[number]['parse']>;

function hasAnyColumn(header: string[], names: string[]): boolean {
  const keys = header.map(toColumnKey);
  return names.some((name) => keys.includes(toColumnKey(name)));
}

export function findLayout(header: string[]) {
  return LAYOUTS.find(({ signature }) => hasAnyColumn(header, signature));
}

/** Also finds the header of HIRA's other tables, which have no layout. Returns -1 for none. */
export function findHeaderIndex(rows: string[][]): number {
  return rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .findIndex(
      (row) =>
        row.filter(Boolean).length >= MIN_COLUMN_COUNT &&
        (findLayout(row) !== undefined || hasAnyColumn(row, [HIRA_KEY_COLUMN])),
    );
}
