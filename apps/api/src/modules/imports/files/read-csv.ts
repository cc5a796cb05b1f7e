import chardet from 'chardet';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { ImportError, REFUSALS } from '../import-error';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const MAX_CELL_COUNT = 6_000_000;
const MAX_LINE_COUNT = 1_000_000;
const FIXED_WIDTH_SAMPLE_ROWS = 20;

const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
} satisfies Options;

/** Returns the index of the header row, or -1. */
type FindHeaderIndex = (rows: string[][]) => number;

/** The delimiter is the one under which a known header appears. */
function findDialect(text: string, findHeaderIndex: FindHeaderIndex) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  for (const delimiter of DELIMITERS) {
    const headerIndex = findHeaderIndex(
      parse(sample, { ...PARSE_OPTIONS, delimiter, skip_records_with_error: true }),
    );
    if (headerIndex >= 0) return { delimiter, headerIndex };
  }
  return undefined;
}

/** Complete files may lack the final line break too, so the last row itself must look incomplete. */
function isLastRowIncomplete(rows: string[][]): boolean {
  const lastRow = rows.at(-1) ?? [];
  if (lastRow.length < (rows[0]?.length ?? 0))
    return lastRow.some((cell) => /[^\s\p{Cc}]/u.test(cell));

  const precedingCells = rows
    .slice(-FIXED_WIDTH_SAMPLE_ROWS - 1, -1)
    .map((row) => row.at(-1) ?? '');
  const width = precedingCells[0]?.length ?? 0;
  const isFixedWidthDecimal = precedingCells.every(
    (cell) => cell.length === width && /^\d+\.\d+$/.test(cell),
  );
  return isFixedWidthDecimal && (lastRow.at(-1) ?? '').length < width;
}

function countOccurrences(text: string, character: string): number {
  let count = 0;
  for (let index = text.indexOf(character); index >= 0; index = text.indexOf(character, index + 1))
    count += 1;
  return count;
}

function parseRows(
  fileName: string,
  text: string,
  delimiter: string,
  headerIndex: number,
): string[][] {
  const lineCount = Math.max(countOccurrences(text, '\n'), countOccurrences(text, '\r'));
  if (lineCount > MAX_LINE_COUNT || countOccurrences(text, delimiter) > MAX_CELL_COUNT) {
    throw new ImportError(REFUSALS.tooMuchContent, fileName);
  }
  try {
    return parse(text, { ...PARSE_OPTIONS, delimiter, from_line: headerIndex + 1 });
  } catch (error) {
    // With PARSE_OPTIONS, the only syntax error left is a quote that never closes.
    throw error instanceof CsvError ? new ImportError(REFUSALS.truncated, fileName) : error;
  }
}

/** Returns every row. Those above the header are empty, which keeps the row numbers. */
export function readCsv(
  fileName: string,
  content: Buffer,
  findHeaderIndex: FindHeaderIndex,
): string[][] {
  const text = iconv.decode(content, chardet.detect(content.subarray(0, SAMPLE_LENGTH)) ?? 'utf8');
  const dialect = findDialect(text, findHeaderIndex);
  if (!dialect) throw new ImportError(REFUSALS.unknownLayout, fileName);

  const rows = parseRows(fileName, text, dialect.delimiter, dialect.headerIndex);
  const isTerminated = text.endsWith('\n') || text.endsWith('\r');
  if (!isTerminated && isLastRowIncomplete(rows))
    throw new ImportError(REFUSALS.truncated, fileName);
  return Array.from({ length: dialect.headerIndex }, (): string[] => []).concat(rows);
}
