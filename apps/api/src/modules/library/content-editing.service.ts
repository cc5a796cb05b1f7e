import { commonErrors } from '@salpim/contract/errors';
import type { ArticleInput, DiseaseInput, VideoInput } from '@salpim/contract/library-inputs';
import type {
  ContentStateChange,
  RequestedState,
  VersionedId,
} from '@salpim/contract/library-staff';
import type { Language } from '@salpim/domain/language';
import { eq, inArray, sql } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { recordAuditEntry } from '../audit/audit.service';
import type { ContentTable, ContentTarget, ContentType } from './content-types';

type ContentInput = DiseaseInput | ArticleInput | VideoInput;

type StateChange = Omit<ContentStateChange, 'version'>;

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

function listAuditVerbs({ status, isReviewed, featured }: StateChange): string[] {
  const verbs: string[] = [];
  if (isReviewed !== undefined) verbs.push(isReviewed ? 'review' : 'unreview');
  if (featured !== undefined) verbs.push(featured ? 'feature' : 'unfeature');
  if (status !== undefined) verbs.push(status === 'published' ? 'publish' : 'unpublish');
  return verbs;
}

/** Writes and audits only what differs from the stored state, so a save keeps the review date. */
async function applyStateChange(
  tx: Executor,
  { name, table }: ContentTarget,
  requested: StateChange,
  entry: { actorId: string; targetId: string; at: Date },
): Promise<void> {
  const { targetId, at } = entry;
  const isTarget = eq(table.id, targetId);
  const current = getOnlyRow(
    await tx
      .select({ status: table.status, reviewedAt: table.reviewedAt })
      .from(table)
      .where(isTarget),
  );
  const status = requested.status === current.status ? undefined : requested.status;
  const wasReviewed = current.reviewedAt !== null;
  const isReviewed = requested.isReviewed === wasReviewed ? undefined : requested.isReviewed;
  const { featured } = requested;
  const verbs = listAuditVerbs({ status, isReviewed, featured });
  if (verbs.length === 0) return;

  const values = {
    status,
    featured,
    ...(status === 'published' && getPublishedColumns(table, at)),
    ...(isReviewed !== undefined && { reviewedAt: isReviewed ? at : null }),
  };
  await tx.update(table).set(values).where(isTarget);
  for (const verb of verbs) await recordAuditEntry(tx, { ...entry, action: `${name}.${verb}` });
}

export function createContent<Input extends ContentInput, Detail>(
  { db, clock }: Services,
  { name, table, validateInput, getDetail }: ContentType<Input, Detail>,
  { user, language, body }: EditRequest<Input & RequestedState>,
): Promise<Detail> {
  const at = clock.now();
  const { status, isReviewed, ...content }: ContentInput & RequestedState = body;
  return db.transaction(async (tx) => {
    await validateInput?.(tx, body);
    const values = { ...content, createdAt: at, updatedAt: at };
    const { id } = getOnlyRow(await tx.insert(table).values(values).returning({ id: table.id }));
    const entry = { actorId: user.id, targetId: id, at };
    await recordAuditEntry(tx, { ...entry, action: `${name}.create` });
    await applyStateChange(tx, { name, table }, { status, isReviewed }, entry);
    return getDetail(tx, id, language);
  });
}

export function updateContent<Input extends ContentInput, Detail>(
  { db, clock }: Services,
  { name, table, validateInput, getDetail }: ContentType<Input, Detail>,
  {
    user,
    language,
    params: { id },
    body,
  }: ItemEditRequest<Input & RequestedState & { version: number }>,
): Promise<Detail> {
  const at = clock.now();
  const { status, isReviewed, ...content }: ContentInput & RequestedState = body;
  return db.transaction(async (tx) => {
    await lockVersions(tx, table, [{ id, version: body.version }]);
    await validateInput?.(tx, body);
    await tx
      .update(table)
      .set({ ...content, version: body.version + 1, updatedAt: at })
      .where(eq(table.id, id));
    const entry = { actorId: user.id, targetId: id, at };
    await recordAuditEntry(tx, { ...entry, action: `${name}.update` });
    await applyStateChange(tx, { name, table }, { status, isReviewed }, entry);
    return getDetail(tx, id, language);
  });
}

export function changeContentState<Detail>(
  { db, clock }: Services,
  { name, table, getDetail }: ContentType<never, Detail>,
  { user, language, params: { id }, body }: ItemEditRequest<ContentStateChange>,
): Promise<Detail> {
  const { version, ...change } = body;
  const entry = { actorId: user.id, targetId: id, at: clock.now() };
  return db.transaction(async (tx) => {
    await lockVersions(tx, table, [{ id, version }]);
    await tx
      .update(table)
      .set({ version: version + 1 })
      .where(eq(table.id, id));
    await applyStateChange(tx, { name, table }, change, entry);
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
