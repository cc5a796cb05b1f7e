import { MAX_IMPORT_FILE_BYTES } from '@salpim/contract/imports-staff';
import { addDaysToDate, type IsoDate } from '@salpim/domain/korea-time';
import { findDateInName } from './files/cell-values';
import { readCsv } from './files/read-csv';
import { isZipArchive, readWorkbook } from './files/read-workbook';
import type { SourceFile } from './files/source-file';
import { createTable } from './files/table';
import { ImportError, REFUSALS } from './import-error';
import type { AddNote, ImportReport } from './import-report';
import { findHeaderIndex, findLayout, type TableContent } from './layouts/layouts';

// A mistyped year would make every later release look outdated.
const MAX_FUTURE_DAYS = 366;

export type ParsedTable = TableContent & {
  name: string;
  releaseDate: IsoDate | null;
  addNote: AddNote;
};

export type TableOf<Layout> = Extract<ParsedTable, { layout: Layout }>;

/** Returns the tables of one layout, newest first and undated last. */
export function selectTables<Layout extends ParsedTable['layout']>(
  tables: ParsedTable[],
  layout: Layout,
): TableOf<Layout>[] {
  return tables
    .toSorted((first, second) => (second.releaseDate ?? '').localeCompare(first.releaseDate ?? ''))
    .filter((table): table is TableOf<Layout> => table.layout === layout);
}

export function hasLayout(tables: ParsedTable[], ...layouts: ParsedTable['layout'][]): boolean {
  return tables.some((table) => layouts.includes(table.layout));
}

async function readSheets(file: SourceFile) {
  if (file.byteCount === 0) throw new ImportError(REFUSALS.empty, file.name);
  if (file.byteCount > MAX_IMPORT_FILE_BYTES) throw new ImportError(REFUSALS.tooLarge, file.name);
  const content = await file.readContent();
  if (isZipArchive(content)) return readWorkbook(file.name, content);
  return [{ name: file.name, rows: readCsv(file.name, content, findHeaderIndex) }];
}

function findReleaseDate(
  file: SourceFile,
  content: TableContent & { statedDate?: IsoDate | null; inferredDate?: IsoDate | null },
): IsoDate | null {
  return (
    content.statedDate ??
    findDateInName(file.name) ??
    content.inferredDate ??
    findDateInName(file.directoryName ?? '') ??
    null
  );
}

export async function parseFile(
  file: SourceFile,
  report: ImportReport,
  today: IsoDate,
): Promise<ParsedTable[]> {
  if (file.isIgnored) {
    report.createNoteCollector(file.name)('other_file');
    return [];
  }
  const sheets = (await readSheets(file)).map((sheet) => ({
    ...sheet,
    headerIndex: findHeaderIndex(sheet.rows),
  }));
  if (sheets.every((sheet) => sheet.headerIndex < 0))
    throw new ImportError(REFUSALS.unknownLayout, file.name);

  return sheets.flatMap(({ name, rows, headerIndex }) => {
    const addNote = report.createNoteCollector(name);
    const layout = findLayout(rows[headerIndex] ?? []);
    if (!layout) {
      addNote(headerIndex < 0 ? 'other_sheet' : 'other_table');
      return [];
    }
    const table = createTable(name, rows, headerIndex, addNote);
    const content = layout.parse(table);
    const releaseDate = findReleaseDate(file, content);
    if (releaseDate && releaseDate > addDaysToDate(today, MAX_FUTURE_DAYS)) {
      throw new ImportError(REFUSALS.futureDate(releaseDate), name);
    }
    report.summary.files.push({
      name,
      layout: layout.label,
      releaseDate,
      rowCount: table.rowCount,
    });
    return { ...content, name, releaseDate, addNote };
  });
}
