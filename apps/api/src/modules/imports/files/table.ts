import type { IsoDate } from '@salpim/domain/korea-time';
import type { LocalizedText } from '@salpim/domain/language';
import { ImportError, REFUSALS } from '../import-error';
import type { AddNote } from '../import-report';
import { parseDate, parseInteger } from './cell-values';

const MAX_TEXT_LENGTH = 2000;
const MAX_PROSE_LENGTH = 32_767;
const MAX_COUNT = 100_000;

const EXPECTED_COUNT = { ko: `${MAX_COUNT} 이하의 정수`, en: `a whole number up to ${MAX_COUNT}` };
const EXPECTED_DATE = { ko: 'YYYY-MM-DD 형식의 날짜', en: 'a date as YYYY-MM-DD' };

// Control and zero-width characters, and unpaired surrogates, which PostgreSQL cannot store.
const INVISIBLE_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cf}\p{Cs}]/gu;

// Most cells are one word of ASCII or composed Hangul, and skip the slower cleaning.
const CLEAN_WORD_PATTERN = /^[!-~가-힣]*$/;

export interface Row {
  /** As a spreadsheet shows it, counted from 1. */
  number: number;
  cells: string[];
}

/** Column names are compared without case, spacing or punctuation. */
export function toColumnKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function cleanText(text: string): string {
  if (CLEAN_WORD_PATTERN.test(text)) return text;
  return text.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** An absent column has index -1 and reads as empty. */
function createColumn(tableName: string, name: string, index: number) {
  function rejectCell(row: Row, expected: LocalizedText): never {
    throw new ImportError(
      REFUSALS.invalidCell(row.number, name, cleanText(row.cells[index] ?? ''), expected),
      tableName,
    );
  }

  function readCell(row: Row, maxLength: number): string {
    const cell = row.cells[index] ?? '';
    if (cell.length <= maxLength) return cell;
    return rejectCell(row, { ko: `${maxLength}자 이하`, en: `at most ${maxLength} characters` });
  }

  /** A lone hyphen is the publishers' mark for an empty cell. */
  function readText(row: Row): string {
    const text = cleanText(readCell(row, MAX_TEXT_LENGTH));
    return text === '-' ? '' : text;
  }

  return {
    name,
    isPresent: index >= 0,
    rejectCell,
    readText,
    readLines: (row: Row) =>
      readCell(row, MAX_PROSE_LENGTH)
        .split(/[\r\n]/)
        .map(cleanText)
        .filter(Boolean),

    readCount: (row: Row): number => {
      const count = parseInteger(readText(row) || '0');
      return count !== undefined && count <= MAX_COUNT ? count : rejectCell(row, EXPECTED_COUNT);
    },

    readDate: (row: Row): IsoDate | undefined => {
      const text = readText(row);
      return text ? (parseDate(text) ?? rejectCell(row, EXPECTED_DATE)) : undefined;
    },
  };
}

export type Column = ReturnType<typeof createColumn>;

/** Drops empty rows and repeated headers. */
function listDataRows(tableName: string, sheetRows: string[][], headerIndex: number): Row[] {
  const header = sheetRows[headerIndex] ?? [];
  return sheetRows.flatMap((cells, index) => {
    const lastFilledIndex = cells.findLastIndex((cell) => cell.trim() !== '');
    const isHeader = header.every((name, columnIndex) => name === cells[columnIndex]);
    if (index <= headerIndex || lastFilledIndex < 0 || isHeader) return [];
    if (lastFilledIndex >= header.length)
      throw new ImportError(REFUSALS.extraCells(index + 1), tableName);
    return { number: index + 1, cells };
  });
}

export function createTable(
  name: string,
  sheetRows: string[][],
  headerIndex: number,
  addNote: AddNote,
) {
  const columnKeys = (sheetRows[headerIndex] ?? []).map(toColumnKey);
  const rows = listDataRows(name, sheetRows, headerIndex);

  function findColumn(columnName: string, ...aliases: string[]): Column {
    for (const candidate of [columnName, ...aliases]) {
      const key = toColumnKey(candidate);
      const index = columnKeys.indexOf(key);
      if (index !== columnKeys.lastIndexOf(key))
        throw new ImportError(REFUSALS.repeatedColumn(candidate), name);
      if (index >= 0) return createColumn(name, candidate, index);
    }
    return createColumn(name, columnName, -1);
  }

  function requireColumn(columnName: string, ...aliases: string[]): Column {
    const column = findColumn(columnName, ...aliases);
    if (!column.isPresent) throw new ImportError(REFUSALS.missingColumn(columnName), name);
    return column;
  }

  /** Returns the rows with a value in each of `columns`, and notes the others. */
  function listCompleteRows(...columns: Column[]): Row[] {
    const completeRows = rows.filter((row) => {
      const emptyColumn = columns.find((column) => !column.readText(row));
      if (emptyColumn) addNote('incomplete_row', `#${row.number} ${emptyColumn.name}`);
      return !emptyColumn;
    });
    if (completeRows.length > 0) return completeRows;
    throw new ImportError(
      REFUSALS.noUsableRows(columns.map((column) => column.name).join(', ')),
      name,
    );
  }

  /** Keeps the first record for each key, and notes the others. */
  function indexRecords<Value>(entries: (readonly [string, Value])[]): Map<string, Value> {
    const records = new Map<string, Value>();
    for (const [key, value] of entries) {
      if (records.has(key)) addNote('duplicate_row', key);
      else records.set(key, value);
    }
    return records;
  }

  return {
    name,
    rowCount: rows.length,
    addNote,
    findColumn,
    requireColumn,
    listCompleteRows,
    indexRecords,
  };
}

export type Table = ReturnType<typeof createTable>;
