import { GIFT_CATEGORIES } from '@salpim/contract/gifts';
import { giftStaffEndpoints, type StaffGift } from '@salpim/contract/gifts-staff';
import { useTranslation } from 'react-i18next';
import { CheckboxField, NumberField, SelectField, TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';
import { createOptions } from '../../lib/options';

const NEW_GIFT = {
  name: '',
  englishName: '',
  category: 'voucher',
  active: true,
  version: 0,
} as const;

/** Adds a gift when `gift` is undefined. */
export function GiftDialog({ gift, onClose }: { gift?: StaffGift; onClose: () => void }) {
  const { t } = useTranslation(['gifts', 'common']);
  const form = useApiForm({
    schema: giftStaffEndpoints.update.body,
    defaultValues: gift ?? NEW_GIFT,
    draftKey: `gift.${gift?.id ?? 'new'}`,
    submit: (body) =>
      gift
        ? callApi(giftStaffEndpoints.update, { params: { id: gift.id }, body })
        : callApi(giftStaffEndpoints.create, { body }),
    successMessage: t('common:saved'),
    onSuccess: onClose,
  });
  const { control } = form;

  return (
    <FormDialog form={form} title={t(gift ? 'editTitle' : 'add')} onClose={onClose}>
      <TextField control={control} name="name" label={t('name')} />
      <TextField control={control} name="englishName" label={t('englishName')} />
      <SelectField
        control={control}
        name="category"
        label={t('category')}
        options={createOptions(GIFT_CATEGORIES, (category) => t(`categories.${category}`))}
      />
      <div className="grid grid-cols-2 gap-4">
        <NumberField control={control} name="cost" label={t('cost')} inputMode="numeric" />
        <NumberField
          control={control}
          name="stock"
          label={t('stock')}
          hint={gift && t('stockHint', { stock: gift.stock })}
          inputMode="numeric"
        />
      </div>
      <CheckboxField control={control} name="active" label={t('activeLabel')} />
    </FormDialog>
  );
}
