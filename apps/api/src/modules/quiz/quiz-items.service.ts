import { commonErrors } from '@salpim/contract/errors';
import type { VersionedId } from '@salpim/contract/library-staff';
import {
  quizStaffErrors,
  type QuizItem,
  type QuizItemInput,
  type QuizItemQuery,
} from '@salpim/contract/quiz-staff';
import type { Page } from '@salpim/contract/schemas';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { createFieldError, HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { isUniqueViolation } from '../../db/errors';
import { createKeyset } from '../../db/keyset';
import { equalsIfDefined, getOnlyRow, toContainsPattern } from '../../db/rows';
import { quizAttempts, quizItems } from '../../db/schema/quiz';
import { recordAuditEntry } from '../audit/audit.service';
import { publishContent } from '../library/content-editing.service';
import { toQuizColumns, toQuizItem, type QuizItemRow } from './quiz-item-mapping';

const newestFirst = createKeyset('desc', { createdAt: quizItems.createdAt, id: quizItems.id });

export async function listQuizItems(
  db: Executor,
  { q, status, isDated, cursor, limit }: QuizItemQuery,
): Promise<Page<QuizItem>> {
  const questions = sql`concat_ws(' ', ${quizItems.translations} #>> '{ko,question}', ${quizItems.translations} #>> '{en,question}')`;
  const rows = await db
    .select()
    .from(quizItems)
    .where(
      and(
        q ? sql`${questions} ilike ${toContainsPattern(q)}` : undefined,
        equalsIfDefined(quizItems.status, status),
        equalsIfDefined(isNotNull(quizItems.date), isDated),
        newestFirst.getCondition(cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return newestFirst.toPage(rows, limit, toQuizItem);
}

export async function getQuizItem(db: Executor, id: string): Promise<QuizItem> {
  const [row] = await db.select().from(quizItems).where(eq(quizItems.id, id));
  return toQuizItem(requireFound(row));
}

function translateDateConflict(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  throw createFieldError('date', quizStaffErrors.quiz_date_taken);
}

async function lockQuizItem(tx: Executor, { id, version }: VersionedId): Promise<QuizItemRow> {
  const rows = await tx.select().from(quizItems).where(eq(quizItems.id, id)).for('update');
  const row = requireFound(rows[0]);
  if (row.version !== version) throw new HttpError(commonErrors.edit_conflict);
  return row;
}

async function assertNoAttempts(tx: Executor, id: string): Promise<void> {
  const attempts = await tx
    .select()
    .from(quizAttempts)
    .where(eq(quizAttempts.quizItemId, id))
    .limit(1);
  if (attempts.length > 0) throw new HttpError(quizStaffErrors.quiz_has_attempts);
}

function invalidatesAttempts(current: QuizItem, input: QuizItemInput): boolean {
  return (
    current.date !== input.date ||
    current.correctIndex !== input.correctIndex ||
    current.choices.length !== input.choices.length
  );
}

export function createQuizItem(
  { db, clock }: Services,
  actorId: string,
  input: QuizItemInput,
): Promise<QuizItem> {
  const at = clock.now();
  return db.transaction(async (tx) => {
    const values = { ...toQuizColumns(input, at), createdAt: at };
    const row = getOnlyRow(
      await tx.insert(quizItems).values(values).returning().catch(translateDateConflict),
    );
    await recordAuditEntry(tx, { actorId, action: 'quiz.create', targetId: row.id, at });
    return toQuizItem(row);
  });
}

export function updateQuizItem(
  { db, clock }: Services,
  actorId: string,
  input: QuizItemInput & VersionedId,
): Promise<QuizItem> {
  const at = clock.now();
  return db.transaction(async (tx) => {
    const current = await lockQuizItem(tx, input);
    if (invalidatesAttempts(toQuizItem(current), input)) await assertNoAttempts(tx, input.id);
    const values = { ...toQuizColumns(input, at, current), version: current.version + 1 };
    const rows = await tx
      .update(quizItems)
      .set(values)
      .where(eq(quizItems.id, input.id))
      .returning()
      .catch(translateDateConflict);
    await recordAuditEntry(tx, { actorId, action: 'quiz.update', targetId: input.id, at });
    return toQuizItem(getOnlyRow(rows));
  });
}

export function publishQuizItems(
  services: Services,
  actorId: string,
  items: VersionedId[],
): Promise<void> {
  return publishContent(services, { name: 'quiz', table: quizItems }, actorId, items);
}

export function deleteQuizItem(
  { db, clock }: Services,
  actorId: string,
  item: VersionedId,
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockQuizItem(tx, item);
    await assertNoAttempts(tx, item.id);
    await tx.delete(quizItems).where(eq(quizItems.id, item.id));
    await recordAuditEntry(tx, {
      actorId,
      action: 'quiz.delete',
      targetId: item.id,
      at: clock.now(),
    });
  });
}
