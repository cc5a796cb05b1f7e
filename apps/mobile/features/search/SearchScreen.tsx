import { normalizeText } from '@salpim/domain/text';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { FixedScreen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SPACING } from '../../lib/tokens';
import { useDebouncedValue } from '../../lib/use-debounced-value';
import { UrgencyBanner } from '../questions/UrgencyBanner';
import { addRecentSearch } from './recent-searches';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen() {
  const { t } = useTranslation('library');
  const initialText = String(useLocalSearchParams().q ?? '');
  const [inputText, setInputText] = useState(initialText);
  const text = normalizeText(inputText);
  const debouncedText = useDebouncedValue(text);
  const navigation = useNavigation();

  // Results appear while typing, so opening one counts as a search even without a submit.
  useEffect(() => navigation.addListener('blur', () => addRecentSearch(text)), [navigation, text]);

  const searchForTerm = (term: string) => {
    setInputText(term);
    Keyboard.dismiss();
  };

  return (
    <FixedScreen title={t('search.title')}>
      <View style={styles.field}>
        <SearchField
          label={t('search.field')}
          value={inputText}
          onChangeText={setInputText}
          onSubmitEditing={() => addRecentSearch(text)}
          autoFocus={initialText === ''}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <UrgencyBanner title={text} body="" />
        {text && debouncedText ? (
          <SearchResults text={debouncedText} />
        ) : (
          <SearchSuggestions onSearch={searchForTerm} />
        )}
      </ScrollView>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  content: {
    gap: SPACING.section,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: 40,
  },
});
