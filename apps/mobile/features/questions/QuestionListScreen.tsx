import { SPECIALTIES, SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Deferred } from '../../components/ui/Deferred';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { Column } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { FixedScreen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useLanguage } from '../../lib/i18n';
import { SPACING } from '../../lib/tokens';
import { useDebouncedValue } from '../../lib/use-debounced-value';
import { useUser } from '../../store/session';
import { InboxLink } from '../doctor-inbox/InboxLink';
import { FilterChips } from './FilterChips';
import { openAsk } from './navigation';
import { useAnsweredQuestions } from './queries';
import { QuestionCard } from './QuestionCard';

export function QuestionListScreen() {
  const { t } = useTranslation('questions');
  const language = useLanguage();
  const user = useUser();
  const [searchText, setSearchText] = useState('');
  const [specialty, setSpecialty] = useState<Specialty>();
  const q = useDebouncedValue(searchText.trim());
  const query = useAnsweredQuestions({ specialty, q });

  return (
    <FixedScreen
      isTab
      title={t('list.title')}
      headerActions={
        <Button
          isCompact
          variant="tinted"
          label={t('mine.title')}
          onPress={() => router.push('/questions/mine')}
        />
      }
      floatingButton={<FloatingButton icon="create" label={t('list.ask')} onPress={openAsk} />}
    >
      <Deferred>
        <Column gap="sm" style={styles.filters}>
          <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
          <FilterChips
            options={SPECIALTIES.map((value) => ({
              value,
              label: SPECIALTY_NAMES[value][language],
            }))}
            value={specialty}
            onChange={setSpecialty}
          />
        </Column>
        <PagedList
          // A new filter starts at the top of its results.
          key={`${specialty}:${q}`}
          query={query}
          header={user?.doctor && !q && <InboxLink />}
          renderItem={(question) => <QuestionCard question={question} />}
          empty={
            q
              ? { icon: 'search', title: t('list.noMatchTitle'), message: t('list.noMatchMessage') }
              : {
                  icon: 'chatbubbles',
                  title: t('list.emptyTitle'),
                  message: t('list.emptyMessage'),
                }
          }
        />
      </Deferred>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
