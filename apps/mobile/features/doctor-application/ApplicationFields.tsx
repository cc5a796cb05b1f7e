import { SPECIALTIES, SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/ui/SelectField';
import { FormTextField } from '../../components/ui/TextField';
import { useLanguage } from '../../lib/i18n';
import { Introduction } from '../account/Introduction';
import type { ApplicationForm } from './application-form';
import { HospitalField } from './HospitalField';

export function ApplicationFields({ control }: Pick<ApplicationForm, 'control'>) {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const specialty = useController({ control, name: 'specialty' });
  const hospital = useController({ control, name: 'hospital' });
  return (
    <>
      <Introduction
        title={t('doctorApplication.introTitle')}
        message={t('doctorApplication.introMessage')}
      />
      {/* First, so that its results have room above the keyboard. */}
      <HospitalField
        value={hospital.field.value}
        hasError={hospital.fieldState.invalid}
        onChange={hospital.field.onChange}
      />
      <SelectField
        label={t('doctorApplication.specialty')}
        options={SPECIALTIES.map((value) => ({ value, label: SPECIALTY_NAMES[value][language] }))}
        value={specialty.field.value}
        error={specialty.fieldState.error?.message}
        onChange={specialty.field.onChange}
      />
      <FormTextField
        control={control}
        name="realName"
        label={t('doctorApplication.realName')}
        hint={t('doctorApplication.realNameHint')}
        autoComplete="name"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="licenceNumber"
        label={t('doctorApplication.licenceNumber')}
        inputMode="numeric"
      />
    </>
  );
}
