import { REFILL_NOTICE_DAYS } from '@salpim/domain/medications/supply';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Layout';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { TextField } from '../../../components/ui/TextField';
import type { FormPartProps } from './form-values';

const QUANTITY_NAMES = ['unitCount', 'unitsPerDose'] as const;

export function SupplyFields({ control }: FormPartProps) {
  const { t } = useTranslation('medications');
  const { field, formState } = useController({ control, name: 'supply' });
  const { value: supply, onChange: setSupply } = field;
  return (
    <Column>
      <SwitchRow
        label={t('form.trackSupply')}
        description={t('form.trackSupplyHint', { days: REFILL_NOTICE_DAYS })}
        value={supply !== null}
        onChange={(isOn) => setSupply(isOn ? { unitCount: '', unitsPerDose: '1' } : null)}
      />
      {supply &&
        QUANTITY_NAMES.map((name) => (
          <TextField
            key={name}
            label={t(`form.${name}`)}
            inputMode="decimal"
            error={formState.errors.supply?.[name]?.message}
            value={supply[name]}
            onChangeText={(text) => setSupply({ ...supply, [name]: text })}
          />
        ))}
    </Column>
  );
}
