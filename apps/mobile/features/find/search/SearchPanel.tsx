import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../lib/tokens';
import { SearchShortcuts } from './SearchShortcuts';
import { SuggestionList } from './SuggestionList';
import type { SearchEditor } from './use-search-editor';

export function SearchPanel({ editor }: { editor: SearchEditor }) {
  const { close, submit } = editor;
  const text = editor.text.trim();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [close]),
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {text ? (
        <SuggestionList text={text} onSubmit={submit} onDone={close} />
      ) : (
        <SearchShortcuts onDone={close} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.section },
});
