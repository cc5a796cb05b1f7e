import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { openFind } from '../find/open-find';
import { SearchChips } from '../library/SearchChips';
import { ScreeningsRow } from '../screenings/ScreeningsRow';
import { clearRecentSearches, useRecentSearches } from './recent-searches';

/** What the search screen offers before anything is typed. */
export function SearchSuggestions({ onSearch }: { onSearch: (text: string) => void }) {
  const { t } = useTranslation('library');
  const { terms: recentTerms } = useRecentSearches();
  const suggestedTerms = Object.values(t('search.suggestions', { returnObjects: true }));
  return (
    <>
      {recentTerms.length > 0 && (
        <Column gap="none">
          <Row justify="space-between">
            <Text variant="subheading" role="heading">
              {t('search.recent')}
            </Text>
            <IconButton
              isPlain
              icon="trash-outline"
              color="textSubtle"
              label={t('search.clearRecent')}
              onPress={clearRecentSearches}
            />
          </Row>
          <SearchChips terms={recentTerms} icon="time-outline" onSearch={onSearch} />
        </Column>
      )}
      <Section title={t('search.suggested')}>
        <SearchChips terms={suggestedTerms} onSearch={onSearch} />
      </Section>
      <Section title={t('search.shortcuts')}>
        <RowGroup>
          <ListRow
            icon="time"
            title={t('search.openHospitals')}
            onPress={() => openFind({ openNow: true })}
          />
          <ListRow
            icon="bandage"
            tone="mint"
            title={t('search.openPharmacies')}
            onPress={() => openFind({ kind: 'pharmacy', openNow: true })}
          />
          <ListRow
            icon="business"
            tone="sky"
            title={t('encyclopedia.hospitals')}
            onPress={() => router.push('/hospitals')}
          />
          <ScreeningsRow />
        </RowGroup>
      </Section>
    </>
  );
}
