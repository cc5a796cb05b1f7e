import { REGION_NAMES, REGIONS, type Region } from '@salpim/domain/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { FixedScreen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { useLanguage } from '../../lib/i18n';
import { SPACING } from '../../lib/tokens';
import { useDebouncedValue } from '../../lib/use-debounced-value';
import { GeneralHospitalCard } from './GeneralHospitalCard';
import { useGeneralHospitals } from './queries';

export function DirectoryScreen() {
  const { t } = useTranslation('facilities');
  const language = useLanguage();
  const [text, setText] = useState('');
  const [region, setRegion] = useState<Region>();
  const q = useDebouncedValue(text.trim());
  const query = useGeneralHospitals({ region, q });
  const totalCount = query.data?.pages[0]?.totalCount;

  const clearAction = {
    label: t('directory.emptyAction'),
    onPress() {
      setText('');
      setRegion(undefined);
    },
  };

  return (
    <FixedScreen title={t('directory.title')}>
      <Column gap="xs" style={styles.controls}>
        <SearchField label={t('directory.search')} value={text} onChangeText={setText} />
        <ChipRow>
          {[undefined, ...REGIONS].map((option) => (
            <Chip
              key={option ?? 'all'}
              role="radio"
              label={option ? REGION_NAMES[option][language] : t('directory.allRegions')}
              isSelected={option === region}
              onPress={() => setRegion(option)}
            />
          ))}
        </ChipRow>
      </Column>
      <PagedList
        // A new search starts at the top.
        key={`${region}:${q}`}
        query={query}
        header={
          !!totalCount && (
            <Text variant="small" color="textMuted">
              {t('directory.count', { count: totalCount })}
            </Text>
          )
        }
        renderItem={(hospital) => <GeneralHospitalCard hospital={hospital} />}
        empty={{
          icon: 'business',
          title: t('directory.emptyTitle'),
          message: t('directory.emptyMessage'),
          action: region || q ? clearAction : undefined,
        }}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACING.gutter } });
