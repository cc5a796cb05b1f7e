import { holidayInputSchema, holidayStaffEndpoints } from '@salpim/contract/holidays-staff';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';

export function HolidayDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('holidays');
  const form = useApiForm({
    schema: holidayInputSchema,
    defaultValues: { date: '', name: '' },
    draftKey: 'holiday.new',
    submit: (body) => callApi(holidayStaffEndpoints.add, { body }),
    successMessage: t('added'),
    onSuccess: onClose,
  });
  return (
    <FormDialog form={form} title={t('add')} onClose={onClose}>
      <TextField control={form.control} name="date" label={t('date')} type="date" />
      <TextField control={form.control} name="name" label={t('name')} />
    </FormDialog>
  );
}
