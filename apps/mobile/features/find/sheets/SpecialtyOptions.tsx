import { SPECIALTIES, SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Layout';
import { useLanguage } from '../../../lib/i18n';
import { updateFilters, useFindStore } from '../find-store';

export function SpecialtyOptions({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('find');
  const language = useLanguage();
  const selectedSpecialty = useFindStore(({ filters }) => filters.specialty);
  return (
    <Row wrap role="radiogroup" style={styles.chips}>
      {[null, ...SPECIALTIES].map((specialty) => (
        <Chip
          key={specialty ?? 'any'}
          role="radio"
          label={specialty ? SPECIALTY_NAMES[specialty][language] : t('filter.anySpecialty')}
          isSelected={specialty === selectedSpecialty}
          onPress={() => {
            updateFilters({ specialty });
            onDone();
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
