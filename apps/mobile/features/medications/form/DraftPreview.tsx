import { medicationScheduleSchema } from '@salpim/contract/medications';
import { findSharedIngredients } from '@salpim/domain/medications/guides';
import { createMedication, editMedication } from '@salpim/domain/medications/medication';
import { listNextDoses } from '@salpim/domain/medications/scheduler';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import type { MedicationView } from '../data/store';
import { SharedIngredientNotice } from '../list/MedicineNotices';
import { useMedicationText } from '../use-medication-text';
import type { FormPartProps } from './form-values';

interface DraftProps extends FormPartProps, MedicationView {
  id: string;
}

/** Returns the medicine as saving now would leave it, or null while its schedule is invalid. */
function useDraftMedication({ control, id, medications, context }: DraftProps) {
  const [name, kind, product, scheduleValues] = useWatch({
    control,
    name: ['name', 'kind', 'product', 'schedule'],
  });
  const schedule = medicationScheduleSchema.safeParse(scheduleValues).data;
  if (!schedule) return null;
  const edit = { details: { name, kind, product, memo: '', supply: null }, schedule };
  const time = { editedAt: 0, effectiveAfter: context.clock.now };
  const stored = medications.find((medication) => medication.id === id);
  const medication = stored ? editMedication(stored, edit, time) : createMedication(id, edit, time);
  return { medication, schedule };
}

export function DraftIngredientNotice(props: DraftProps) {
  const draft = useDraftMedication(props)?.medication;
  if (!draft) return null;
  const others = props.medications.filter(({ id }) => id !== draft.id);
  const items = findSharedIngredients([...others, draft], props.context.clock.today);
  return (
    <SharedIngredientNotice
      items={items.filter(({ medications }) => medications.includes(draft))}
    />
  );
}

export function ScheduleSummary(props: DraftProps) {
  const { t, describeTimes, describePeriod, describeDoseTime } = useMedicationText();
  const draft = useDraftMedication(props);
  if (!draft) return null;
  const [nextDose] = listNextDoses([draft.medication], props.context);
  return (
    <Card tone="brand">
      <Column gap="xs" aria-live="polite">
        <Text variant="caption" color="brand">
          {t('form.readBack')}
        </Text>
        <Text variant="subheading">{describeTimes(draft.schedule)}</Text>
        <Text color="textMuted">{describePeriod(draft.schedule)}</Text>
        <Text variant="label" color="brand">
          {nextDose
            ? t('dose.next', { when: describeDoseTime(nextDose, props.context.clock.today) })
            : t('form.noNextDose')}
        </Text>
      </Column>
    </Card>
  );
}
