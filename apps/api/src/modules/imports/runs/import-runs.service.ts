import { commonErrors } from '@salpim/contract/errors';
import {
  ACTIVE_IMPORT_STATUSES,
  importErrors,
  MAX_IMPORT_RUN_BYTES,
  MAX_IMPORT_RUN_FILES,
  type ImportRun,
  type ImportRunQuery,
  type ImportStatus,
} from '@salpim/contract/imports-staff';
import { DAY_MS } from '@salpim/domain/korea-time';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { HttpError, requireFound } from '../../../common/http-error';
import type { Services } from '../../../common/services';
import type { Executor } from '../../../db/client';
import { getOnlyRow } from '../../../db/rows';
import { importRuns } from '../../../db/schema/imports';
import { recordAuditEntry } from '../../audit/audit.service';
import { deleteRunFile, insertRunFile, listRunFiles } from './import-files.repo';
import { selectRun, selectRunPage } from './import-runs.repo';
import { failOrphanedRuns, startWorker } from './worker-supervisor';

const EDITABLE_STATUSES: ImportStatus[] = ['draft', 'previewed', 'failed'];
const UNAPPLIED_RETENTION_MS = 30 * DAY_MS;

interface RunRequest {
  id: string;
  actorId: string;
}

/** Locks and audits an editable run, gives it `status`, and returns its previous state. */
async function transitionRun(
  tx: Executor,
  { id, actorId }: RunRequest,
  action: string,
  status: ImportStatus,
  now: Date,
) {
  const [row] = await tx.select().from(importRuns).where(eq(importRuns.id, id)).for('update');
  const run = requireFound(row);
  if (!EDITABLE_STATUSES.includes(run.status)) throw new HttpError(commonErrors.edit_conflict);
  await tx
    .update(importRuns)
    .set({ status, version: run.version + 1, summary: null, failure: null, updatedAt: now })
    .where(eq(importRuns.id, id));
  await recordAuditEntry(tx, { actorId, action, targetId: id, at: now });
  return run;
}

/** One worker at a time bounds the memory that imports take beside the servers. */
async function assertOnlyActiveRun(tx: Executor): Promise<void> {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('salpim:import-start'))`);
  const activeCount = await tx.$count(
    importRuns,
    inArray(importRuns.status, ACTIVE_IMPORT_STATUSES),
  );
  if (activeCount > 1) throw new HttpError(importErrors.import_busy);
}

export async function listRuns(services: Services, query: ImportRunQuery) {
  await failOrphanedRuns(services);
  return selectRunPage(services.db, query);
}

export async function getRun(services: Services, id: string): Promise<ImportRun> {
  await failOrphanedRuns(services);
  return selectRun(services.db, id);
}

export function createRun({ db, clock }: Services, actorId: string): Promise<ImportRun> {
  const now = clock.now();
  const retentionStart = new Date(now.getTime() - UNAPPLIED_RETENTION_MS);
  return db.transaction(async (tx) => {
    await tx
      .delete(importRuns)
      .where(
        and(
          inArray(importRuns.status, EDITABLE_STATUSES),
          lt(importRuns.updatedAt, retentionStart),
        ),
      );
    const { id } = getOnlyRow(
      await tx
        .insert(importRuns)
        .values({ creatorId: actorId, createdAt: now, updatedAt: now })
        .returning(),
    );
    await recordAuditEntry(tx, { actorId, action: 'import.create', targetId: id, at: now });
    return selectRun(tx, id);
  });
}

export function discardRun({ db, clock }: Services, request: RunRequest): Promise<void> {
  return db.transaction(async (tx) => {
    await transitionRun(tx, request, 'import.discard', 'draft', clock.now());
    await tx.delete(importRuns).where(eq(importRuns.id, request.id));
  });
}

export function addRunFile(
  { db, clock }: Services,
  request: RunRequest,
  name: string,
  content: Buffer,
): Promise<ImportRun> {
  return db.transaction(async (tx) => {
    await transitionRun(tx, request, 'import.upload', 'draft', clock.now());
    const files = await listRunFiles(tx, request.id);
    const replacedFile = files.find((file) => file.name === name);
    const otherFiles = files.filter((file) => file !== replacedFile);
    const totalBytes = otherFiles.reduce((sum, file) => sum + file.byteCount, content.length);
    if (otherFiles.length >= MAX_IMPORT_RUN_FILES || totalBytes > MAX_IMPORT_RUN_BYTES)
      throw new HttpError(importErrors.import_too_large);

    if (replacedFile) await deleteRunFile(tx, replacedFile.id);
    await insertRunFile(tx, request.id, name, content);
    return selectRun(tx, request.id);
  });
}

export function removeRunFile(
  { db, clock }: Services,
  request: RunRequest,
  fileId: string,
): Promise<ImportRun> {
  return db.transaction(async (tx) => {
    await transitionRun(tx, request, 'import.remove_file', 'draft', clock.now());
    const file = requireFound((await listRunFiles(tx, request.id)).find(({ id }) => id === fileId));
    await deleteRunFile(tx, file.id);
    return selectRun(tx, request.id);
  });
}

async function startRun(
  services: Services,
  id: string,
  activateRun: (tx: Executor) => Promise<void>,
): Promise<ImportRun> {
  await failOrphanedRuns(services);
  const run = await services.db.transaction(async (tx) => {
    await activateRun(tx);
    await assertOnlyActiveRun(tx);
    return selectRun(tx, id);
  });
  startWorker(services, run);
  return run;
}

export function previewRun(services: Services, request: RunRequest): Promise<ImportRun> {
  return startRun(services, request.id, async (tx) => {
    await transitionRun(tx, request, 'import.preview', 'previewing', services.clock.now());
    if ((await listRunFiles(tx, request.id)).length === 0)
      throw new HttpError(importErrors.import_empty);
  });
}

export function applyRun(
  services: Services,
  request: RunRequest,
  version: number,
): Promise<ImportRun> {
  return startRun(services, request.id, async (tx) => {
    const previous = await transitionRun(
      tx,
      request,
      'import.apply',
      'applying',
      services.clock.now(),
    );
    if (previous.version !== version) throw new HttpError(commonErrors.edit_conflict);
    if (previous.status !== 'previewed') throw new HttpError(importErrors.import_not_previewed);
  });
}
