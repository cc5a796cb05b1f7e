import { commonErrors } from '@salpim/contract/errors';
import type { ArticleInput, DiseaseInput, VideoInput } from '@salpim/contract/library-inputs';
import type { ContentStateChange, VersionedId } from '@salpim/contract/library-staff';
import type { Language } from '@salpim/domain/language';
import { eq, inArray, sql } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { recordAuditEntry } from '../audit/audit.service';
import type { ContentTable, ContentTarget, ContentType } from './content-types';

type ContentInput = DiseaseInput | ArticleInput | VideoInput;

interface EditRequest<Body> {
  user: { id: string };
  language: Language;
  body: Body;
}

interface ItemEditRequest<Body> extends EditRequest<Body> {
  params: { id: string };
}

/** Locks the rows, and fails unless each still has the version that the editor loaded. */
async function lockVersions(tx: Executor, table: ContentTable, items: VersionedId[]) {
  const ids = items.map((item) => item.id);
  // Locking in id order prevents a deadlock between two bulk changes.
  const rows = await tx
    .select({ id: table.id, version: table.version })
    .from(table)
    .where(inArray(table.id, ids))
    .orderBy(table.id)
    .for('update');
  for (const item of items) {
    const { version } = requireFound(rows.find((row) => row.id === item.id));
    if (version !== item.version) throw new HttpError(commonErrors.edit_conflict);
  }
}

function getPublishedColumns(table: ContentTable, now: Date) {
  return { status: 'published', publishedAt: sql`coalesce(${table.publishedAt}, ${now})` } as const;
}

export function createContent<Input extends ContentInput, Detail>(
  { db, clock }: Services,
  { name, table, validateInput, getDetail }: ContentType<Input, Detail>,
  { user, language, body }: EditRequest<Input>,
): Promise<Detail> {
  const at = clock.now();
  return db.transaction(async (tx) => {
    await validateInput?.(tx, body);
    const values = { ...body, createdAt: at, updatedAt: at };
    const { id } = getOnlyRow(await tx.insert(table).values(values).returning({ id: table.id }));
    await recordAuditEntry(tx, { actorId: user.id, action: `${name}.create`, targetId: id, at });
    return getDetail(tx, id, language);
  });
}

export function updateContent<Input extends ContentInput, Detail>(
  { db, clock }: Services,
  { name, table, validateInput, getDetail }: ContentType<Input, Detail>,
  { user, language, params: { id }, body }: ItemEditRequest<Input & { version: number }>,
): Promise<Detail> {
  const at = clock.now();
  return db.transaction(async (tx) => {
    await lockVersions(tx, table, [{ id, version: body.version }]);
    await validateInput?.(tx, body);
    await tx
      .update(table)
      .set({ ...body, version: body.version + 1, updatedAt: at })
      .where(eq(table.id, id));
    await recordAuditEntry(tx, { actorId: user.id, action: `${name}.update`, targetId: id, at });
    return getDetail(tx, id, language);
  });
}

function listAuditVerbs({ status, isReviewed, featured }: ContentStateChange): string[] {
  const verbs: string[] = [];
  if (isReviewed !== undefined) verbs.push(isReviewed ? 'review' : 'unreview');
  if (featured !== undefined) verbs.push(featured ? 'feature' : 'unfeature');
  if (status !== undefined) verbs.push(status === 'published' ? 'publish' : 'unpublish');
  return verbs;
}

export function changeContentState<Detail>(
  { db, clock }: Services,
  { name, table, getDetail }: ContentType<never, Detail>,
  { user, language, params: { id }, body }: ItemEditRequest<ContentStateChange>,
): Promise<Detail> {
  const at = clock.now();
  const { version, isReviewed, ...columns } = body;
  const values = {
    ...columns,
    ...(body.status === 'published' && getPublishedColumns(table, at)),
    ...(isReviewed !== undefined && { reviewedAt: isReviewed ? at : null }),
    version: version + 1,
  };
  return db.transaction(async (tx) => {
    await lockVersions(tx, table, [{ id, version }]);
    await tx.update(table).set(values).where(eq(table.id, id));
    for (const verb of listAuditVerbs(body)) {
      await recordAuditEntry(tx, { actorId: user.id, action: `${name}.${verb}`, targetId: id, at });
    }
    return getDetail(tx, id, language);
  });
}

export function publishContent(
  { db, clock }: Services,
  { name, table }: ContentTarget,
  actorId: string,
  items: VersionedId[],
): Promise<void> {
  const at = clock.now();
  const ids = [...new Set(items.map((item) => item.id))];
  return db.transaction(async (tx) => {
    await lockVersions(tx, table, items);
    await tx
      .update(table)
      .set({ ...getPublishedColumns(table, at), version: sql`${table.version} + 1` })
      .where(inArray(table.id, ids));
    await recordAuditEntry(
      tx,
      ids.map((targetId) => ({ actorId, action: `${name}.publish`, targetId, at })),
    );
  });
}

export function deleteContent(
  { db, clock }: Services,
  { name, table }: ContentTarget,
  actorId: string,
  item: VersionedId,
): Promise<void> {
  const at = clock.now();
  return db.transaction(async (tx) => {
    await lockVersions(tx, table, [item]);
    await tx.delete(table).where(eq(table.id, item.id));
    await recordAuditEntry(tx, { actorId, action: `${name}.delete`, targetId: item.id, at });
  });
}
