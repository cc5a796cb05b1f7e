import { CONTENT_STATUSES } from '@salpim/contract/content';
import type { Translations } from '@salpim/domain/translations';
import { boolean, integer, jsonb, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';

/** The columns that every table of editorial content shares. */
export function createContentColumns<Translation>() {
  return {
    id: idColumn(),
    translations: jsonb().$type<Translations<Translation>>().notNull(),
    references: text().array().notNull().default([]),
    status: text({ enum: CONTENT_STATUSES }).notNull().default('draft'),
    isModelWritten: boolean().notNull().default(false),
    reviewedAt: instantColumn(),
    /** Incremented by every write, for optimistic locking. */
    version: integer().notNull().default(1),
    /** Identifies an entry of the starter library. */
    starterSlug: text().unique(),
    /** The first publication. Unpublishing keeps it. */
    publishedAt: instantColumn(),
    createdAt: instantColumn().notNull().defaultNow(),
    /** The last edit. A change of status is not an edit. */
    updatedAt: instantColumn().notNull().defaultNow(),
  };
}
