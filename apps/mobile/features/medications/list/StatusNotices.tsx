import { MINUTE_MS } from '@salpim/domain/korea-time';
import { isBatchEmpty, readOutbox } from '@salpim/domain/medications/replica';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { savePhoneSettings } from '../data/actions';
import { useMedicationStore } from '../data/store';
import { syncMedications, useSyncStore } from '../data/sync';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { refreshReminders, useReminderStore } from '../reminders/refresh-reminders';

const MAX_CLOCK_OFFSET_MS = 10 * MINUTE_MS;

/** Everything that keeps a reminder from ringing on time. */
export function ReminderNotices() {
  const { t } = useTranslation(['medications', 'common']);
  const shouldRing = useMedicationStore((state) => state.data.settings.shouldRing);
  const clockOffsetMs = useMedicationStore((state) => state.data.account?.clockOffsetMs ?? 0);
  const hasFailed = useReminderStore((state) => state.hasFailed);
  return (
    <>
      <PermissionBanner />
      {!shouldRing && (
        <Notice tone="neutral" icon="notifications-off" message={t('notices.muted')}>
          <Button
            isCompact
            variant="outline"
            label={t('settings.ring')}
            onPress={() => void savePhoneSettings({ shouldRing: true })}
          />
        </Notice>
      )}
      {hasFailed && (
        <Notice tone="rose" icon="alert-circle" message={t('notices.scheduleFailed')}>
          <Button
            isCompact
            variant="outline"
            label={t('common:retry')}
            onPress={() => void refreshReminders()}
          />
        </Notice>
      )}
      {Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS && (
        <Notice tone="amber" icon="time" message={t('notices.wrongClock')} />
      )}
    </>
  );
}

export function UnsentNotice() {
  const { t } = useTranslation('medications');
  const outcome = useSyncStore((state) => state.outcome);
  const data = useMedicationStore((state) => state.data);
  if (outcome === 'complete' || isBatchEmpty(readOutbox(data))) return null;
  return <Notice icon="cloud-offline" message={t('notices.unsent')} />;
}

/** Keeps a new phone that could not reach the account from looking as if it had no medicines. */
export function DownloadNotice() {
  const { t } = useTranslation(['medications', 'common']);
  const outcome = useSyncStore((state) => state.outcome);
  const hasSynced = useMedicationStore((state) => !!state.data.account?.serverTime);
  if (outcome !== 'failed' || hasSynced) return null;
  return (
    <Notice icon="cloud-offline" message={t('notices.notDownloaded')}>
      <Button
        isCompact
        variant="outline"
        label={t('common:retry')}
        onPress={() => void syncMedications()}
      />
    </Notice>
  );
}
