import { medicationEndpoints, type SyncResponse } from '@salpim/contract/medications';
import { getDoseKey } from '@salpim/domain/medications/dose-log';
import { writeLogs } from '@salpim/domain/medications/dose-log-months';
import { toLocalDate } from '@salpim/domain/medications/local-time';
import {
  applyServerRecords,
  isBatchEmpty,
  readOutbox,
  requeueMedication,
  type RecordBatch,
  type Replica,
} from '@salpim/domain/medications/replica';
import { STREAK_DAY_COUNT } from '@salpim/domain/medications/streak';
import { create } from 'zustand';
import { callApi } from '../../../lib/api';
import { i18next } from '../../../lib/i18n';
import { coalesceCalls } from '../../../lib/task-queue';
import { phoneTimeZone } from '../../../lib/time-zone';
import { showToast } from '../../../store/toast';
import { refreshUser } from '../../account/queries';
import { assignRecordsTo, getSyncUserId } from './ownership';
import { loadMedicationData, updateMedicationData } from './store';

/** `refused` means that the server was reached, but did not accept every record. */
type SyncOutcome = 'complete' | 'refused' | 'failed';

export const useSyncStore = create<{ outcome: SyncOutcome }>(() => ({ outcome: 'complete' }));

function applyResponse(replica: Replica, sent: RecordBatch, response: SyncResponse): Replica {
  const { results } = response;
  const accepted = {
    medications: sent.medications.filter((_, index) => results.medications[index] === 'accepted'),
    doseLogs: sent.doseLogs.filter((_, index) => results.doseLogs[index] === 'accepted'),
  };
  // A server that was restored from a backup has lost the medicines added since.
  const lostMedicationIds = sent.doseLogs
    .filter((_, index) => results.doseLogs[index] === 'unknown_medication')
    .map((log) => log.medicationId);
  const merged = lostMedicationIds.reduce(
    requeueMedication,
    applyServerRecords(applyServerRecords(replica, accepted), response),
  );

  // A log in the future by both clocks was made under a wrong one, and would silence a real dose.
  const today = toLocalDate(Date.now(), phoneTimeZone);
  const removedLogs = sent.doseLogs
    .filter((log, index) => results.doseLogs[index] === 'future_dose' && log.date > today)
    .map((log) => ({ ...log, marks: [], isUnsent: false }));
  return { ...merged, doseLogs: writeLogs(merged.doseLogs, removedLogs) };
}

function announcePoints(points: number): void {
  showToast(i18next.t('streak.earned', { ns: 'medications', goal: STREAK_DAY_COUNT, points }));
  void refreshUser();
}

async function exchangeRecords(userId: string): Promise<SyncOutcome> {
  // Each record is sent once in a run, so a refused one cannot hold up those behind it.
  const sentKeys = new Set<string>();
  let outcome: SyncOutcome = 'complete';
  let hasMore = true;

  while (getSyncUserId() === userId) {
    const { account, ...replica } = await loadMedicationData();
    const batch = readOutbox(replica, sentKeys);
    if (!account || account.userId !== getSyncUserId() || (!hasMore && isBatchEmpty(batch))) break;

    const response = await callApi(medicationEndpoints.sync, {
      body: {
        ...batch,
        userId,
        cursor: account.cursor,
        utcOffsetMinutes: phoneTimeZone(Date.now()),
      },
    });
    const { cursor, streak, serverTime, results } = response;
    await updateMedicationData((data) => {
      const wasClearedMeanwhile = data.account !== account;
      if (wasClearedMeanwhile) return {};
      return {
        ...applyResponse(data, batch, response),
        account: { userId, cursor, streak, serverTime, clockOffsetMs: serverTime - Date.now() },
      };
    });

    batch.medications.forEach(({ id }) => sentKeys.add(id));
    batch.doseLogs.forEach((log) => sentKeys.add(getDoseKey(log)));
    if ([...results.medications, ...results.doseLogs].some((result) => result !== 'accepted')) {
      outcome = 'refused';
    }
    if (response.pointsEarned > 0) announcePoints(response.pointsEarned);
    hasMore = response.hasMore;
  }
  return outcome;
}

/** Sends the outbox and reads the account's changes. Never rejects: the outbox waits for a retry. */
export const syncMedications = coalesceCalls(async () => {
  const userId = getSyncUserId();
  if (!userId) return useSyncStore.setState({ outcome: 'complete' });
  try {
    await assignRecordsTo(userId);
    useSyncStore.setState({ outcome: await exchangeRecords(userId) });
  } catch {
    useSyncStore.setState({ outcome: 'failed' });
  }
});
