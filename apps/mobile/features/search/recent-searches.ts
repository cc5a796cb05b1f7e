import AsyncStorage from '@react-native-async-storage/async-storage';
import { toSearchKey } from '@salpim/domain/text';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_RECENT_SEARCHES = 8;

/** Newest first. The terms never leave the phone except as searches. */
export const useRecentSearches = create<{ terms: string[] }>()(
  persist(() => ({ terms: [] as string[] }), {
    name: 'salpim.recent-searches',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentSearch(text: string): void {
  if (text === '') return;
  useRecentSearches.setState(({ terms }) => {
    const otherTerms = terms.filter((term) => toSearchKey(term) !== toSearchKey(text));
    return { terms: [text, ...otherTerms].slice(0, MAX_RECENT_SEARCHES) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ terms: [] });
}
