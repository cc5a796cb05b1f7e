import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { savePhoneSettings } from '../data/actions';
import { useMedicationStore } from '../data/store';

const TEXT_KEYS = { shouldRing: 'ring', shouldHideNames: 'hideNames' } as const;

export function SettingSwitch({ setting }: { setting: keyof typeof TEXT_KEYS }) {
  const { t } = useTranslation('medications');
  const value = useMedicationStore((state) => state.data.settings[setting]);
  return (
    <SwitchRow
      label={t(`settings.${TEXT_KEYS[setting]}`)}
      description={t(`settings.${TEXT_KEYS[setting]}Hint`)}
      value={value}
      onChange={(isOn) => void savePhoneSettings({ [setting]: isOn })}
    />
  );
}
