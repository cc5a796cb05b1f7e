import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryView } from '../../components/ui/QueryView';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useRefreshControl } from '../../components/ui/use-refresh-control';
import { SPACING } from '../../lib/tokens';
import { useRefetchOnFocus } from '../../lib/use-refetch-on-focus';
import { ScreeningsRow } from '../screenings/ScreeningsRow';
import { HospitalsTile } from './HospitalsTile';
import { useSpecialtyCounts } from './queries';
import { SpecialtyGrid } from './SpecialtyGrid';

export function EncyclopediaView() {
  const { t } = useTranslation('library');
  const query = useSpecialtyCounts();
  useRefetchOnFocus(query.refetch);
  return (
    <ScrollView
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={styles.content}
    >
      <HospitalsTile />
      <QueryView
        query={query}
        empty={{
          isEmpty: ({ items }) => items.length === 0,
          icon: 'book',
          tone: 'sky',
          title: t('encyclopedia.emptyTitle'),
          message: t('encyclopedia.emptyMessage'),
          action: { label: t('encyclopedia.readAnswers'), onPress: () => router.navigate('/qna') },
        }}
      >
        {({ items }) => (
          <Section title={t('encyclopedia.bySpecialty')}>
            <SpecialtyGrid items={items} />
          </Section>
        )}
      </QueryView>
      <RowGroup>
        <ScreeningsRow />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: 40,
  },
});
