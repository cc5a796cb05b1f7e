import {
  IMPORT_STATUSES,
  type ImportProgress,
  type ImportSummary,
} from '@salpim/contract/imports-staff';
import type { LocalizedText } from '@salpim/domain/language';
import {
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { users } from './users';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The date of the newest dated file imported for each scope: one layout in one area. */
export const importWatermarks = pgTable('import_watermarks', {
  scope: text().primaryKey(),
  releaseDate: date().notNull(),
});

export const importRuns = pgTable(
  'import_runs',
  {
    id: idColumn(),
    status: text({ enum: IMPORT_STATUSES }).notNull().default('draft'),
    /** Incremented by every operator action, so that a superseded worker cannot write its result. */
    version: integer().notNull().default(1),
    progress: jsonb().$type<ImportProgress>(),
    summary: jsonb().$type<ImportSummary>(),
    failure: jsonb().$type<LocalizedText>(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.createdAt, table.id), index().on(table.creatorId)],
);

export const importFiles = pgTable(
  'import_files',
  {
    id: idColumn(),
    runId: uuid()
      .notNull()
      .references(() => importRuns.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    byteCount: integer().notNull(),
  },
  (table) => [uniqueIndex().on(table.runId, table.name)],
);

/** File content, kept until its run is applied. Small chunks keep each statement short. */
export const importFileChunks = pgTable(
  'import_file_chunks',
  {
    fileId: uuid()
      .notNull()
      .references(() => importFiles.id, { onDelete: 'cascade' }),
    byteOffset: integer().notNull(),
    content: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.byteOffset] })],
);
