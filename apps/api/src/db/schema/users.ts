import { DOCTOR_STATUSES } from '@salpim/contract/user';
import { LANGUAGES } from '@salpim/domain/language';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { ROLES, SEXES } from '@salpim/domain/user';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  (table) => [check('users_point_balance_non_negative', sql`${table.pointBalance} >= 0`)],
);

export const doctorProfiles = pgTable('doctor_profiles', {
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
  appliedAt: instantColumn().notNull(),
});
