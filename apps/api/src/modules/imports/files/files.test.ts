import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import {
  createBedRow,
  createLeafletRow,
  createPlaceRow,
  createPlaceRows,
  createWorkbook,
  formatCsv,
} from '../../../../test/import-files';
import { createImportReport } from '../import-report';
import { parseFile } from '../parse-file';
import { findDateInName } from './cell-values';

const rows = createPlaceRows(25);
const csv = formatCsv(rows);

async function parseContent(content, overrides = {}) {
  const bytes = Buffer.from(content);
  const report = createImportReport();
  const file = {
    name: 'data.csv',
    byteCount: bytes.length,
    readContent: async () => bytes,
    ...overrides,
  };
  const [table] = await parseFile(file, report, '2026-12-15');
  return { records: table?.records, notes: report.summary.notes };
}

test.each([
  ['CP949', iconv.encode(csv, 'cp949')],
  ['UTF-8 with a byte-order mark', `\uFEFF${csv}`],
  ['UTF-16 with tabs', iconv.encode(formatCsv(rows, '\t'), 'utf16')],
  ['semicolons and decimal commas', formatCsv(rows, ';').replaceAll('.', ',')],
  ['a separator line', `sep=;\r\n${formatCsv(rows, ';')}`],
  ['title rows', `전국 병의원 현황\r\n\r\n${csv}`],
  ['empty rows', csv.replaceAll('\r\n', '\r\n,,,,,,,\r\n\r\n')],
  ['a repeated header', csv + formatCsv(rows.slice(0, 1))],
  ['no final line break', csv.trimEnd()],
  ['other header case and spacing', csv.replace('좌표(X)', ' 좌표 (x) ')],
  ['full-width digits', csv.replace('126.64', '１２６.６４')],
  ['decomposed Hangul', csv.normalize('NFD')],
  [
    'reversed columns',
    formatCsv(rows.map((row) => Object.fromEntries(Object.entries(row).reverse()))),
  ],
  ['the xlsx format', createWorkbook(rows)],
])('a file saved with %s reads the same', async (_description, content) => {
  const { records } = await parseContent(content);
  expect(records.size).toBe(rows.length);
  expect(records).toEqual((await parseContent(csv)).records);
});

test.each([
  ['an empty file', '', 'The file is empty'],
  ['an unrelated table', 'name,price\napple,3\n', 'No known header'],
  ['binary content', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0, 0x22, 0xff]), 'No known header'],
  ['a header alone', csv.slice(0, csv.indexOf('\n') + 1), 'The file has no usable rows'],
  ['a cut between cells', csv.slice(0, -15), 'The file is cut off'],
  ['a cut inside quotes', csv.slice(0, csv.lastIndexOf('2층')), 'The file is cut off'],
  ['a cut inside the last coordinate', csv.slice(0, -8), 'The file is cut off'],
  ['a cut workbook', createWorkbook(rows).subarray(0, -100), 'The file is cut off'],
  ['too many lines', csv + '\n'.repeat(1_000_000), 'The table in the file is too large'],
  ['a missing column', csv.replace('좌표(Y)', '비고'), 'The column "좌표(Y)" is missing'],
  ['a repeated column', csv.replace('읍면동', '주소'), 'The column "주소" appears twice'],
  ['an unquoted separator', csv.replaceAll('"', ''), 'Row 2 has more cells'],
  [
    'swapped coordinates',
    csv.replace('좌표(X),좌표(Y)', '좌표(Y),좌표(X)'),
    'No row has coordinates in Korea',
  ],
  [
    'an overlong cell',
    formatCsv([createPlaceRow(0, { 요양기관명: '가'.repeat(2001) })]),
    'Row 2 has "가가',
  ],
  [
    'a count that is not a number',
    formatCsv([createBedRow(0, { 응급실병상수: '많음' })]),
    'Row 2 has "많음"',
  ],
  [
    'an ambiguous date',
    formatCsv([createLeafletRow(1, { 수정일자: '01/02/2024' })]),
    'Row 2 has "01/02/2024"',
  ],
  [
    'a rounded item number',
    formatCsv([createLeafletRow(1, { 품목일련번호: '1.98E+08' })]),
    'Row 2 has "1.98E+08"',
  ],
])('%s is refused with the file name and the cause', async (_description, content, cause) => {
  await expect(parseContent(content)).rejects.toThrow(`data.csv: ${cause}`);
});

test('an oversized file is refused without being read', async () => {
  await expect(parseContent(csv, { byteCount: 2 ** 30, readContent: undefined })).rejects.toThrow(
    'The limit is 100 MB',
  );
});

test('a release dated years ahead is refused', async () => {
  await expect(parseContent(csv, { name: 'places(2062.3.).csv' })).rejects.toThrow(
    'dated 2062-03-01',
  );
});

test("HIRA's other tables are passed over with a note", async () => {
  const { notes } = await parseContent(formatCsv([{ 암호화요양기호: 'KEY0', 장비코드: 'B101' }]));
  expect(notes).toMatchObject([{ fileName: 'data.csv', code: 'other_table' }]);
});

test.each([
  ['3.의료기관별상세정보서비스_01_시설정보(2026.3.).csv', '2026-03-01'],
  ['동구_건강검진기관_20250717.csv', '2025-07-17'],
  ['약국 2026년 12월.xlsx', '2026-12-01'],
  ['2.약국정보서비스.xlsx', undefined],
  ['list_20251399.csv', undefined],
])('the name %j gives the date %s', (name, expected) => {
  expect(findDateInName(name)).toBe(expected);
});
