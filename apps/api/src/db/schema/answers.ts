import { SPECIALTIES } from '@salpim/domain/specialties';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { facilities } from './facilities';
import { questions } from './questions';
import { users } from './users';

export const answers = pgTable(
  'answers',
  {
    id: idColumn(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    doctorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The name, specialty and hospital that were verified when the answer was written. */
    doctorName: text(),
    specialty: text({ enum: SPECIALTIES }).notNull(),
    hospitalId: integer()
      .notNull()
      .references(() => facilities.id),
    helpfulCount: integer().notNull().default(0),
    needsEvidence: boolean().notNull().default(true),
    /** Incremented by a correction and by saving the evidence note. */
    version: integer().notNull().default(1),
    createdAt: instantColumn().notNull(),
    editedAt: instantColumn(),
    hiddenAt: instantColumn(),
    body: text().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.questionId, table.doctorId),
    index().on(table.doctorId, table.createdAt, table.id),
    index().on(table.hospitalId, table.createdAt, table.id),
    index().on(table.needsEvidence, table.createdAt, table.id),
    index().on(table.specialty, table.needsEvidence, table.createdAt, table.id),
    // Lets a search of the editor queue go from matching questions to answers in the index alone.
    index('answers_queue_search_index')
      .on(table.questionId, table.needsEvidence, table.createdAt, table.id)
      .where(sql`hidden_at is null`),
  ],
);

const answerIdColumn = () =>
  uuid()
    .notNull()
    .references(() => answers.id, { onDelete: 'cascade' });

export const evidenceNotes = pgTable(
  'evidence_notes',
  {
    id: idColumn(),
    answerId: answerIdColumn(),
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    references: text().array().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [uniqueIndex().on(table.answerId), index().on(table.editorId)],
);

export const helpfulMarks = pgTable(
  'helpful_marks',
  {
    answerId: answerIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.answerId, table.userId] }), index().on(table.userId)],
);
