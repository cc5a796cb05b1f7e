import { INITIAL_SYNC_CURSOR } from '@salpim/contract/medications';
import {
  applyLocalRecords,
  EMPTY_REPLICA,
  isBatchEmpty,
  readOutbox,
  type Replica,
} from '@salpim/domain/medications/replica';
import { getSession } from '../../../store/session';
import { readSuspendedOutbox, removeSuspendedOutbox, writeSuspendedOutbox } from './storage';
import { loadMedicationData, updateMedicationData } from './store';

/** Returns the signed-in user's id, unless the account is pending deletion. */
export function getSyncUserId(): string | null {
  const user = getSession()?.user;
  return user && !user.deletionRequestedAt ? user.id : null;
}

function readWholeOutbox(replica: Replica) {
  return readOutbox(replica, new Set(), { medications: Infinity, doseLogs: Infinity });
}

async function changeOwner(userId: string): Promise<void> {
  const account = {
    userId,
    cursor: INITIAL_SYNC_CURSOR,
    streak: null,
    serverTime: 0,
    clockOffsetMs: 0,
  };
  await updateMedicationData(async (data) => {
    if (getSyncUserId() !== userId) return {};
    if (!data.account) return { account };
    const outbox = readWholeOutbox(data);
    if (!isBatchEmpty(outbox)) {
      await writeSuspendedOutbox(data.account.userId, applyLocalRecords(EMPTY_REPLICA, outbox));
    }
    return { ...EMPTY_REPLICA, snoozes: [], account };
  });
}

async function resumeOutbox(userId: string): Promise<void> {
  const outbox = readWholeOutbox(await readSuspendedOutbox(userId));
  if (isBatchEmpty(outbox)) return;
  await updateMedicationData((data) =>
    data.account?.userId === userId ? applyLocalRecords(data, outbox) : {},
  );
  await removeSuspendedOutbox(userId);
}

/**
 * A guest's records become the account's. Records that another account left behind when its session
 * expired are removed, and its unsent ones are kept out of sight until it signs in again.
 */
export async function assignRecordsTo(userId: string): Promise<void> {
  const { account } = await loadMedicationData();
  if (account?.userId !== userId) await changeOwner(userId);
  await resumeOutbox(userId);
}
