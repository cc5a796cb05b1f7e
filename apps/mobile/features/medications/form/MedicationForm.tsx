import { DOSE_TEXT_LENGTH, MAX_MEDICATION_COUNT, MEMO_LENGTH } from '@salpim/contract/medications';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/Field';
import { Hero } from '../../../components/ui/Hero';
import { NotFoundState } from '../../../components/ui/NotFoundState';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { FormTextField } from '../../../components/ui/TextField';
import { useSchemaForm } from '../../../lib/forms';
import { createUuid } from '../../../lib/uuid';
import { showToast } from '../../../store/toast';
import { saveMedication } from '../data/actions';
import { useMedications } from '../data/store';
import { requestReminderPermission } from '../reminders/refresh-reminders';
import { SettingSwitch } from '../reminders/SettingSwitch';
import { PeriodFields, WeekdaysField } from './CalendarFields';
import { DraftIngredientNotice, ScheduleSummary } from './DraftPreview';
import {
  createDefaultValues,
  formSchema,
  toFormValues,
  toMedicationEdit,
  type FormOutput,
} from './form-values';
import { MedicineActions } from './MedicineActions';
import { KindField, NameField } from './NameFields';
import { SupplyFields } from './SupplyFields';
import { TimesField } from './TimesField';
import { useLeaveForm } from './use-leave-form';

/** Adds a medicine, or edits the one with `editedId`. */
export function MedicationForm({ editedId }: { editedId?: string }) {
  const { t } = useTranslation(['medications', 'common']);
  const view = useMedications();
  const { medications, context } = view;
  const [{ id, openedAt }] = useState(() => ({
    id: editedId ?? createUuid(),
    openedAt: Date.now(),
  }));
  const medication = medications.find((item) => item.id === editedId);
  const { control, handleSubmit, formState, getFieldState } = useSchemaForm(
    formSchema,
    medication ? toFormValues(medication, context) : createDefaultValues(context.clock.today),
  );
  const name = useWatch({ control, name: 'name' }).trim();
  const leaveForm = useLeaveForm(formState.isDirty);

  const saveValues = async (values: FormOutput) => {
    // Saving untouched values would override an edit that arrived from another phone meanwhile.
    if (medication && !formState.isDirty) return leaveForm();
    if (!medication && medications.length >= MAX_MEDICATION_COUNT) {
      return showToast(t('form.limitReached', { max: MAX_MEDICATION_COUNT }));
    }
    const edit = toMedicationEdit(values, getFieldState('supply').isDirty ? undefined : openedAt);
    if (!(await saveMedication(id, edit))) return;
    showToast(t('form.saved'));
    leaveForm();
    void requestReminderPermission();
  };

  if (editedId && !medication) {
    return (
      <Screen>
        <NotFoundState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(medication ? 'form.editTitle' : 'add')}
      headerTone="solid"
      hero={
        <Hero tone="solid">
          <Text variant="title" color="onSolid" numberOfLines={1}>
            {name || t('form.untitled')}
          </Text>
        </Hero>
      }
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && <FieldError message={t('form.hasErrors')} />}
          <Button
            label={t('common:save')}
            isLoading={formState.isSubmitting}
            onPress={() => void handleSubmit(saveValues)()}
          />
        </>
      }
    >
      <NameField control={control} />
      <DraftIngredientNotice {...view} id={id} control={control} />
      <KindField control={control} />
      <FormTextField
        control={control}
        name="schedule.doseText"
        label={t('form.doseText')}
        placeholder={t('form.dosePlaceholder')}
        length={DOSE_TEXT_LENGTH}
      />
      <TimesField control={control} />
      <WeekdaysField control={control} />
      <PeriodFields control={control} today={context.clock.today} />
      <ScheduleSummary {...view} id={id} control={control} />
      <FormTextField
        control={control}
        name="memo"
        label={t('form.memo')}
        length={MEMO_LENGTH}
        multiline
      />
      <SupplyFields control={control} />
      {medications.length === 0 && <SettingSwitch setting="shouldHideNames" />}
      {medication && <MedicineActions medication={medication} onDeleted={leaveForm} />}
    </Screen>
  );
}
