import { DOCTOR_STATUSES } from '@salpim/contract/user';
import { LANGUAGES } from '@salpim/domain/language';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { ROLES, SEXES } from '@salpim/domain/user';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { facilities } from './facilities';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    email: text().notNull().unique(),
    nickname: text().notNull(),
    role: text({ enum: ROLES }).notNull().default('member'),
    birthYear: integer(),
    sex: text({ enum: SEXES }),
    language: text({ enum: LANGUAGES }).notNull().default('ko'),
    emailNotifications: boolean().notNull().default(false),
    pointBalance: integer().notNull().default(0),
    consentedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
    deletionRequestedAt: instantColumn(),
  },
  (table) => [
    check('users_point_balance_non_negative', sql`${table.pointBalance} >= 0`),
    index().on(table.createdAt, table.id),
    index().on(table.role, table.createdAt, table.id),
    index('users_email_prefix_index').on(table.email.op('text_pattern_ops')),
    index('users_nickname_prefix_index').on(sql`lower(${table.nickname}) text_pattern_ops`),
    index('users_pending_deletion_index')
      .on(table.deletionRequestedAt, table.id)
      .where(sql`${table.deletionRequestedAt} IS NOT NULL`),
  ],
);

export const doctorProfiles = pgTable(
  'doctor_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    realName: text().notNull(),
    licenceNumber: text().notNull(),
    specialty: text({ enum: SPECIALTIES }).notNull(),
    hospitalId: integer()
      .notNull()
      .references(() => facilities.id),
    status: text({ enum: DOCTOR_STATUSES }).notNull().default('pending'),
    decisionReason: text(),
    version: integer().notNull().default(1),
    appliedAt: instantColumn().notNull(),
  },
  (table) => [
    // Physicians, dentists and doctors of Korean medicine are numbered in separate series.
    uniqueIndex('doctor_profiles_licence_index')
      .on(
        table.licenceNumber,
        sql`(${table.specialty} = 'dentistry')`,
        sql`(${table.specialty} = 'korean-medicine')`,
      )
      .where(sql`${table.status} IN ('pending', 'verified')`),
    index().on(table.appliedAt, table.userId),
    index().on(table.status, table.appliedAt, table.userId),
    index().on(table.hospitalId),
  ],
);
