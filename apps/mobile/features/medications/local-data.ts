import { isBatchEmpty, readOutbox } from '@salpim/domain/medications/replica';
import { getSession } from '../../store/session';
import { EMPTY_DATA, removeSuspendedOutbox } from './data/storage';
import { loadMedicationData, updateMedicationData } from './data/store';
import { syncMedications } from './data/sync';
import { refreshReminders } from './reminders/refresh-reminders';

/** Sends what is unsent. Resolves false if something stays on this phone only. */
export async function flushMedicationChanges(): Promise<boolean> {
  await syncMedications();
  return loadMedicationData().then(
    (data) => isBatchEmpty(readOutbox(data)),
    () => false,
  );
}

/**
 * Removes the account's medicines, logs and reminders, and keeps this phone's two switches. Records
 * that never joined an account stay, such as those added while its deletion is pending.
 */
export async function clearMedicationData(): Promise<void> {
  const userId = getSession()?.user.id;
  await updateMedicationData(({ account, settings }) =>
    account ? { ...EMPTY_DATA, settings: { ...settings, lastResponseId: null } } : {},
  );
  if (userId) await removeSuspendedOutbox(userId);
  await refreshReminders();
}
