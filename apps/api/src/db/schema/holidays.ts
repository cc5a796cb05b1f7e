import { HOLIDAY_SOURCES } from '@salpim/contract/holidays-staff';
import { boolean, date, pgTable, text } from 'drizzle-orm/pg-core';

export const holidays = pgTable('holidays', {
  date: date().primaryKey(),
  name: text().notNull(),
  source: text({ enum: HOLIDAY_SOURCES }).notNull(),
  /** A removed holiday keeps its row, so that loading the gazette again does not restore it. */
  isRemoved: boolean().notNull().default(false),
});
