import { LEAFLET_SOURCES, type LeafletSection } from '@salpim/contract/leaflets';
import { date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const leaflets = pgTable('leaflets', {
  id: text().primaryKey(),
  source: text({ enum: LEAFLET_SOURCES }).notNull(),
  sourceDate: date().notNull(),
  name: text().notNull(),
  /** `toSearchKey(name)`. */
  searchKey: text().notNull(),
  company: text().notNull(),
  ingredients: text().array().notNull(),
  sections: jsonb().$type<LeafletSection[]>().notNull(),
});
