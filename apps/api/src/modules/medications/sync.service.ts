import { commonErrors } from '@salpim/contract/errors';
import type { SyncCursor, SyncRequest, SyncResponse } from '@salpim/contract/medications';
import { SYNC_BATCH_SIZE } from '@salpim/domain/medications/replica';
import { HttpError } from '../../common/http-error';
import type { Services } from '../../common/services';
import {
  deleteDoseLogs,
  listDoseLogsAfter,
  lockSyncState,
  updateSyncState,
  type MedicationRow,
} from './medications.repo';
import { storeDoseLogs, storeMedications, type SyncContext } from './merge.service';
import { awardStreaks } from './streak.service';

const PAGE_SIZE = { medications: 50, doseLogs: 500 };

async function readChangePage(
  { tx, userId }: SyncContext,
  cursor: SyncCursor,
  medicationRows: MedicationRow[],
) {
  const changedMedications = medicationRows
    .filter((row) => row.version > cursor.medications)
    .sort((first, second) => first.version - second.version);
  const changedLogs = await listDoseLogsAfter(tx, userId, cursor.doseLogs, PAGE_SIZE.doseLogs + 1);
  const medicationPage = changedMedications.slice(0, PAGE_SIZE.medications);
  const logPage = changedLogs.slice(0, PAGE_SIZE.doseLogs);
  return {
    medications: medicationPage.map((row) => row.record),
    doseLogs: logPage.map((row) => row.log),
    cursor: {
      medications: medicationPage.at(-1)?.version ?? cursor.medications,
      doseLogs: logPage.at(-1)?.version ?? cursor.doseLogs,
    },
    hasMore:
      changedMedications.length > medicationPage.length || changedLogs.length > logPage.length,
  };
}

/** Every merge is idempotent, so a request whose reply was lost can be sent again. */
export function syncMedications(
  { db, clock }: Services,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  // A request can be retried with the token of an account that signed in while it was in flight.
  if (request.userId && request.userId !== userId) throw new HttpError(commonErrors.forbidden);

  return db.transaction(async (tx) => {
    const state = await lockSyncState(tx, userId);
    const now = clock.now().getTime();
    let { version } = state;
    const context: SyncContext = {
      tx,
      userId,
      now,
      zone: () => request.utcOffsetMinutes,
      hasMoreLogs: request.doseLogs.length === SYNC_BATCH_SIZE.doseLogs,
      // Versions follow the clock, so that they pass every phone's cursor after a database restore.
      allocateVersion: () => (version = Math.max(version + 1, now)),
    };

    const { results, rows, deletedRows } = await storeMedications(context, request.medications);
    const logResults = await storeDoseLogs(context, request.doseLogs, [...rows, ...deletedRows]);
    const { dates, streak, pointsEarned } = await awardStreaks(context, state, rows, deletedRows);
    await deleteDoseLogs(
      tx,
      userId,
      deletedRows.map((row) => row.id),
    );
    await updateSyncState(tx, { userId, version, ...dates });

    return {
      results: { medications: results, doseLogs: logResults },
      ...(await readChangePage(context, request.cursor, rows)),
      streak,
      pointsEarned,
      serverTime: context.now,
    };
  });
}
