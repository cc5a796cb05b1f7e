import {
  FACILITY_CATEGORIES,
  FACILITY_KINDS,
  SCREENINGS,
  type OpeningSchedule,
} from '@salpim/domain/facility';
import { SPECIALTIES } from '@salpim/domain/specialties';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';

export const facilities = pgTable(
  'facilities',
  {
    // Ids have equal length, so they sort alike as numbers and as strings.
    id: integer().primaryKey().generatedByDefaultAsIdentity({ startWith: 10_000_001 }),
    source: text({ enum: ['hira', 'sample'] }).notNull(),
    sourceKey: text().notNull(),
    sourceDate: date().notNull(),
    kind: text({ enum: FACILITY_KINDS }).notNull(),
    category: text({ enum: FACILITY_CATEGORIES }).notNull(),
    /** The publisher's own type name, such as 치과의원 or 요양병원. */
    typeName: text(),
    name: text().notNull(),
    address: text().notNull(),
    /** The 읍, 면 or 동, which a road address may omit. */
    neighborhood: text(),
    phone: text(),
    website: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    specialties: text({ enum: SPECIALTIES }).array().notNull().default([]),
    /** The subset of `specialties` with a specialist on staff. */
    specialistSpecialties: text({ enum: SPECIALTIES }).array().notNull().default([]),
    /** Department names as published, in Korean. */
    departments: text().array().notNull().default([]),
    bedCount: integer(),
    hasEmergencyRoom: boolean().notNull().default(false),
    emergencyPhone: text(),
    closedAt: instantColumn(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.source, table.sourceKey),
    index().on(table.source, table.kind, table.sourceDate),
  ],
);

const facilityIdColumn = () =>
  integer()
    .notNull()
    .references(() => facilities.id, { onDelete: 'cascade' });

/** One row for each source, so that an import never overwrites another source's hours. */
export const facilityHours = pgTable(
  'facility_hours',
  {
    facilityId: facilityIdColumn(),
    source: text({ enum: ['hira', 'nmc', 'sample'] }).notNull(),
    sourceDate: date().notNull(),
    schedule: jsonb().$type<OpeningSchedule>().notNull(),
    /** True also when a note says so and no Sunday hours are listed. */
    sundayOpen: boolean().notNull(),
    sundayNote: text(),
    holidayNote: text(),
    lunchNote: text(),
  },
  (table) => [primaryKey({ columns: [table.facilityId, table.source] })],
);

export const facilityScreenings = pgTable(
  'facility_screenings',
  {
    facilityId: facilityIdColumn(),
    source: text({ enum: ['district', 'nhis', 'sample'] }).notNull(),
    sourceDate: date().notNull(),
    screenings: text({ enum: SCREENINGS }).array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.facilityId, table.source] })],
);

/** An operator's corrections. A non-null column takes precedence over every import. */
export const facilityOverrides = pgTable('facility_overrides', {
  facilityId: facilityIdColumn().primaryKey(),
  phone: text(),
  schedule: jsonb().$type<OpeningSchedule>(),
  screenings: text({ enum: SCREENINGS }).array(),
  version: integer().notNull().default(1),
  updatedAt: instantColumn().notNull(),
});

export const stations = pgTable('stations', {
  sourceKey: text().primaryKey(),
  name: text().notNull(),
  line: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

/** A single row. Servers poll it and rebuild their search index when `revision` changes. */
export const facilityRevision = pgTable('facility_revision', {
  id: boolean().primaryKey().default(true),
  revision: integer().notNull(),
});
