import { getSchedule, type Medication } from '@salpim/domain/medications/medication';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Column } from '../../../components/ui/Layout';
import { Notice } from '../../../components/ui/Notice';
import { requestConfirmation } from '../../../store/confirmation';
import { deleteMedication, setMedicationActive } from '../data/actions';

interface MedicineActionsProps {
  medication: Medication;
  onDeleted: () => void;
}

export function MedicineActions({ medication, onDeleted }: MedicineActionsProps) {
  const { t } = useTranslation('medications');
  const { id, name } = medication;
  const { active } = getSchedule(medication);

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('form.deleteTitle', { name }),
      message: t('form.deleteMessage'),
      confirmLabel: t('form.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteMedication(id))) onDeleted();
  };

  return (
    <Column>
      {!active && <Notice tone="neutral" icon="pause-circle" message={t('form.pausedNotice')} />}
      <ButtonRow>
        <Button
          variant="outline"
          icon={active ? 'pause' : 'play'}
          label={t(active ? 'form.pause' : 'form.resume')}
          onPress={() => void setMedicationActive(id, !active)}
        />
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={t('form.delete')}
          onPress={() => void confirmDeletion()}
        />
      </ButtonRow>
    </Column>
  );
}
