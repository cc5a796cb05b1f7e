import type { DoctorApplication } from '@salpim/contract/doctors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field } from '../../components/ui/Field';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { RowGroup } from '../../components/ui/RowGroup';
import { SearchField } from '../../components/ui/SearchField';
import { useDebouncedValue } from '../../lib/use-debounced-value';
import { useHospitalLookup } from './queries';

type Hospital = DoctorApplication['hospital'];

function HospitalResults({
  name,
  onSelect,
}: {
  name: string;
  onSelect: (hospital: Hospital) => void;
}) {
  const { t } = useTranslation('account');
  return (
    <QueryView query={useHospitalLookup(useDebouncedValue(name))} skeletonRows={2}>
      {({ items }) =>
        items.length === 0 ? (
          <Notice tone="neutral" message={t('doctorApplication.noHospital')} />
        ) : (
          <RowGroup>
            {items.map((hospital) => (
              <ListRow
                key={hospital.id}
                icon="business"
                title={hospital.name}
                subtitle={hospital.address}
                onPress={() => onSelect(hospital)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}

interface HospitalFieldProps {
  value: Hospital | undefined;
  hasError: boolean;
  onChange: (hospital: Hospital) => void;
}

export function HospitalField({ value, hasError, onChange }: HospitalFieldProps) {
  const { t } = useTranslation('account');
  const [searchText, setSearchText] = useState('');
  const selectHospital = (hospital: Hospital) => {
    Keyboard.dismiss();
    setSearchText('');
    onChange(hospital);
  };

  return (
    <Field
      label={t('doctorApplication.hospital')}
      error={hasError ? t('doctorApplication.hospitalRequired') : undefined}
    >
      {value && (
        <Notice tone="brand" icon="checkmark-circle" title={value.name} message={value.address} />
      )}
      <SearchField
        label={t(value ? 'doctorApplication.changeHospital' : 'doctorApplication.searchHospital')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText.trim() !== '' && (
        <HospitalResults name={searchText.trim()} onSelect={selectHospital} />
      )}
    </Field>
  );
}
