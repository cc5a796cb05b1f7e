import { MINUTE_MS } from '@salpim/domain/korea-time';
import { isBatchEmpty, readOutbox } from '@salpim/domain/medications/replica';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { getDevice } from '../../device/device';
import { showErrorToast } from '../../lib/errors';
import { i18next } from '../../lib/i18n';
import { useSessionStore } from '../../store/session';
import { getSyncUserId } from './data/ownership';
import { useMedicationStore } from './data/store';
import { syncMedications, useSyncStore } from './data/sync';
import { handleReminderResponse } from './reminders/handle-response';
import { refreshReminders } from './reminders/refresh-reminders';

const SYNC_RETRY_INTERVAL_MS = MINUTE_MS;

export async function refreshMedications(): Promise<void> {
  await Promise.all([refreshReminders(), syncMedications()]);
}

function watchStore(): () => void {
  return useMedicationStore.subscribe(({ data }, { data: previous, status: previousStatus }) => {
    // The first read is part of the refresh at start.
    if (previousStatus === 'loading') return;
    const hasChanged = (key: keyof typeof data) => data[key] !== previous[key];
    const haveRecordsChanged = hasChanged('medications') || hasChanged('doseLogs');
    if (haveRecordsChanged || hasChanged('snoozes') || hasChanged('settings'))
      void refreshReminders();
    if (haveRecordsChanged && getSyncUserId() && !isBatchEmpty(readOutbox(data)))
      void syncMedications();
  });
}

function watchSession(): () => void {
  let userId = getSyncUserId();
  return useSessionStore.subscribe(() => {
    if (userId === getSyncUserId()) return;
    userId = getSyncUserId();
    void syncMedications();
  });
}

function watchLanguage(): () => void {
  const listener = () => void refreshReminders();
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

function retryFailedSyncs(): () => void {
  const timer = setInterval(() => {
    if (useSyncStore.getState().outcome === 'failed') void syncMedications();
  }, SYNC_RETRY_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Keeps reminders and the account in step with the store. Returns the function that stops it. */
export function watchMedications(onNotificationOpened: () => void): () => void {
  const stopFunctions = [
    watchStore(),
    watchSession(),
    watchLanguage(),
    retryFailedSyncs(),
    focusManager.subscribe((isFocused) => {
      if (isFocused) void refreshMedications();
    }),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) void syncMedications();
    }),
    getDevice().notifier.subscribeToResponses((response) => {
      handleReminderResponse(response).then((isNew) => {
        if (isNew) onNotificationOpened();
      }, showErrorToast);
    }),
  ];
  void refreshMedications();
  return () => stopFunctions.forEach((stop) => stop());
}
