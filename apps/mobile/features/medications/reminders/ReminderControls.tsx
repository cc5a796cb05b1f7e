import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Section } from '../../../components/ui/Section';
import { TEST_DELAY_SECONDS } from '../../../device/create-notifier';
import { getDevice } from '../../../device/device';
import { canNotify } from '../../../device/notifier';
import { showErrorToast } from '../../../lib/errors';
import { showToast } from '../../../store/toast';
import { requestReminderPermission } from './refresh-reminders';
import { SettingSwitch } from './SettingSwitch';

export function ReminderControls({ banner }: { banner?: ReactNode }) {
  const { t } = useTranslation('medications');

  const sendTestReminder = async () => {
    const { notifier } = getDevice();
    await requestReminderPermission();
    if (!canNotify(await notifier.permissionState()))
      return showToast(t('permission.denied.message'));
    await notifier.sendTestReminder();
    showToast(t('settings.testSent', { seconds: TEST_DELAY_SECONDS }));
  };

  return (
    <Section title={t('settings.title')}>
      {banner}
      <RowGroup>
        <SettingSwitch setting="shouldRing" />
        <SettingSwitch setting="shouldHideNames" />
      </RowGroup>
      <Button
        variant="outline"
        icon="notifications-outline"
        label={t('settings.test')}
        onPress={() => void sendTestReminder().catch(showErrorToast)}
      />
    </Section>
  );
}
