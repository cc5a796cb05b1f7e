import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** One row for each starter entry ever loaded. It outlives the content, so a deletion is final. */
export const loadedStarterEntries = pgTable(
  'loaded_starter_entries',
  {
    kind: text({ enum: ['article', 'disease', 'quiz_item'] }).notNull(),
    slug: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.slug] })],
);
