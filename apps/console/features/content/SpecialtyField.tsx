import type { Specialty } from '@salpim/domain/specialties';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/fields';
import { useSpecialtyOptions } from '../../lib/options';

export function SpecialtyField({ isRequired }: { isRequired?: boolean }) {
  const { t } = useTranslation(['content', 'common']);
  const { control } = useFormContext<{ specialty: Specialty | null }>();
  return (
    <SelectField
      control={control}
      name="specialty"
      label={t('common:specialty')}
      options={useSpecialtyOptions()}
      emptyLabel={t(isRequired ? 'chooseSpecialty' : 'noSpecialty')}
    />
  );
}
