import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { getDevice } from '../../../device/device';
import { showErrorToast } from '../../../lib/errors';
import { useMedicationStore } from '../data/store';
import { requestReminderPermission, useReminderStore } from './refresh-reminders';

export function PermissionBanner() {
  const { t } = useTranslation('medications');
  const permission = useReminderStore((state) => state.permission);
  const shouldRing = useMedicationStore((state) => state.data.settings.shouldRing);
  if (!shouldRing || !permission || permission === 'granted') return null;

  const fixPermission = () => {
    if (permission === 'undetermined') void requestReminderPermission();
    else getDevice().notifier.openSettings().catch(showErrorToast);
  };
  return (
    <Notice
      tone="amber"
      icon="notifications-off"
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}
    >
      <Button isCompact label={t(`permission.${permission}.action`)} onPress={fixPermission} />
    </Notice>
  );
}
