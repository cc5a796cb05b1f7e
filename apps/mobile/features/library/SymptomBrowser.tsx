import type { DiseaseSummary, SpecialtyIndex } from '@salpim/contract/library';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Column, Divider } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { SPACING } from '../../lib/tokens';
import { DiseaseRow } from './DiseaseRow';

function SymptomGroup({ name, diseases }: { name: string; diseases: DiseaseSummary[] }) {
  const { t } = useTranslation('library');
  const [isExpanded, setIsExpanded] = useState(false);
  const countLabel = t('encyclopedia.diseaseCount', { count: diseases.length });
  return (
    <>
      <Touchable
        label={`${name}, ${countLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Column grow>
          <Text variant="label" color={isExpanded ? 'brand' : 'text'}>
            {name}
          </Text>
        </Column>
        <Text variant="small" color="textSubtle">
          {countLabel}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSubtle" />
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={styles.diseases}>
          {diseases.map((disease) => (
            <DiseaseRow key={disease.id} disease={disease} />
          ))}
        </Column>
      )}
      <Divider />
    </>
  );
}

export function SymptomBrowser({ index: { symptoms, diseases } }: { index: SpecialtyIndex }) {
  const { t } = useTranslation('library');
  return (
    <Column gap="none">
      <Notice message={t('specialty.notDiagnosis')} />
      {symptoms.map(({ name, diseaseIds }) => (
        <SymptomGroup
          key={name}
          name={name}
          diseases={diseases.filter((disease) => diseaseIds.includes(disease.id))}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  diseases: { paddingBottom: SPACING.lg },
});
