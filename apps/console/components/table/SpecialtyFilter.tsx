import type { Specialty } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { useSpecialtyOptions } from '../../lib/options';
import { Select } from '../ui/Select';

interface SpecialtyFilterProps {
  value: Specialty | undefined;
  onChange: (value: Specialty | undefined) => void;
}

export function SpecialtyFilter(props: SpecialtyFilterProps) {
  const { t } = useTranslation();
  const options = useSpecialtyOptions();
  return (
    <Select
      aria-label={t('specialty')}
      emptyLabel={t('allSpecialties')}
      options={options}
      {...props}
    />
  );
}
