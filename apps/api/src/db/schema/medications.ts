import type { Mark } from '@salpim/domain/medications/dose-log';
import type { MedicationRecord } from '@salpim/domain/medications/medication';
import { bigint, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Rises with each change to a user's records. Sync cursors point into this sequence. */
const versionColumn = () => bigint({ mode: 'number' }).notNull();

export const medicationSyncStates = pgTable('medication_sync_states', {
  userId: userIdColumn().primaryKey(),
  version: versionColumn().default(0),
  /** Days through this date can no longer count toward a streak. */
  streakSettledDate: date(),
  lastAwardDate: date(),
});

// Phones choose the ids, so every key includes the user and no id reaches another account's row.
export const medications = pgTable(
  'medications',
  {
    userId: userIdColumn(),
    id: uuid().notNull(),
    record: jsonb().$type<MedicationRecord>().notNull(),
    firstSeenDate: date().notNull(),
    version: versionColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const doseLogs = pgTable(
  'dose_logs',
  {
    userId: userIdColumn(),
    medicationId: uuid().notNull(),
    date: date().notNull(),
    time: text().notNull(),
    marks: jsonb().$type<Mark[]>().notNull(),
    version: versionColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date, table.medicationId, table.time] }),
    index().on(table.userId, table.version),
  ],
);
