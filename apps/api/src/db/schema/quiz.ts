import type { QuizText } from '@salpim/contract/quiz-staff';
import { boolean, date, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { createContentColumns } from './content-columns';
import { users } from './users';

export const quizItems = pgTable('quiz_items', {
  ...createContentColumns<QuizText>(),
  /** The Korean calendar day on which the item is live. Null until it is scheduled. */
  date: date().unique(),
  correctIndex: integer().notNull(),
});

export const quizAttempts = pgTable(
  'quiz_attempts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Part of the key, so that replacing a day's item does not allow a second attempt. */
    date: date().notNull(),
    quizItemId: uuid()
      .notNull()
      .references(() => quizItems.id),
    choiceIndex: integer().notNull(),
    correct: boolean().notNull(),
    at: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] }), index().on(table.quizItemId)],
);
