import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import type { IconName } from '../../components/ui/Icon';
import { SPACING } from '../../lib/tokens';

interface SearchChipsProps {
  terms: string[];
  icon?: IconName;
  onSearch?: (term: string) => void;
}

const openSearch = (q: string) => router.push({ pathname: '/search', params: { q } });

/** Wrapping chips, each of which searches for its term. */
export function SearchChips({ terms, icon, onSearch = openSearch }: SearchChipsProps) {
  return (
    <View style={styles.chips}>
      {terms.map((term) => (
        <Chip key={term} role="button" label={term} icon={icon} onPress={() => onSearch(term)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
