import { importSourceFiles } from '../src/modules/imports/imports.service';
import { formatCsv } from './import-files';
import type { TestServer } from './server';

const IMPORTED_TABLES = [
  'facilities',
  'facility_hours',
  'facility_screenings',
  'facility_revision',
  'stations',
  'leaflets',
  'import_watermarks',
];

/** `contents` maps each file name to its rows, text or bytes. */
export function importFiles(server: TestServer, contents: object, options = {}) {
  const files = Object.entries(contents).map(([name, content]) => {
    const bytes = Buffer.from(Array.isArray(content) ? formatCsv(content) : content);
    return { name, byteCount: bytes.length, readContent: async () => bytes };
  });
  return importSourceFiles(server.db, files, { now: new Date('2026-12-15T03:00:00Z'), ...options });
}

export function countNotes(summary): Record<string, number> {
  return Object.fromEntries(summary.notes.map(({ code, count }) => [code, count]));
}

/** Includes each row's transaction id, so that rewriting a row with equal values shows too. */
export function snapshotImportedTables(server: TestServer) {
  return Promise.all(
    IMPORTED_TABLES.map(
      async (table) =>
        (await server.db.$client.query(`SELECT *, xmin FROM ${table} ORDER BY 1, 2`)).rows,
    ),
  );
}

export async function clearImportedTables(server: TestServer): Promise<void> {
  await server.db.$client.query(IMPORTED_TABLES.map((table) => `DELETE FROM ${table}`).join(';'));
}
