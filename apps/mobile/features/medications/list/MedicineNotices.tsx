import type { SharedIngredient } from '@salpim/domain/medications/guides';
import type { Medication } from '@salpim/domain/medications/medication';
import type { SupplyForecast } from '@salpim/domain/medications/supply';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';

export interface ListedMedication {
  medication: Medication;
  forecast: SupplyForecast | null;
}

export function SharedIngredientNotice({ items }: { items: SharedIngredient[] }) {
  const { t } = useTranslation('medications');
  if (items.length === 0) return null;
  const lines = items.map(({ ingredient, medications }) =>
    t('sharedIngredient.line', {
      ingredient,
      names: medications.map(({ name }) => name).join(', '),
    }),
  );
  return (
    <Notice
      title={t('sharedIngredient.title')}
      message={[...lines, t('sharedIngredient.advice')].join('\n')}
    />
  );
}

export function RefillNotice({ items }: { items: ListedMedication[] }) {
  const { t } = useTranslation('medications');
  const lines = items.flatMap(({ medication, forecast }) =>
    forecast?.isLow
      ? t('supply.refillLine', { name: medication.name, units: forecast.remainingUnits })
      : [],
  );
  if (lines.length === 0) return null;
  return (
    <Notice
      tone="amber"
      icon="hourglass"
      title={t('supply.refillTitle')}
      message={lines.join('\n')}
    />
  );
}
