import type { Area } from '@salpim/contract/facilities';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLanguage } from '../../lib/i18n';
import { awaitWithHolidays } from '../facilities/queries';
import { useFindStore } from '../find/find-store';
import { fetchSuggestions } from '../find/queries';
import { useLibrarySearch } from '../library/queries';
import { useAnsweredQuestionPreview } from '../questions/queries';

const RESULT_LIMIT = 10;

/** Searches around the centre of Find, so that a common name gives the nearest places first. */
function usePlaceSuggestions(text: string) {
  const { lat, lng } = useFindStore((state) => state.center);
  const query = { q: text, lat, lng, limit: RESULT_LIMIT };
  return useQuery({
    queryKey: ['search', 'places', useLanguage(), query],
    queryFn: ({ signal }) => awaitWithHolidays(fetchSuggestions({ query, signal })),
    placeholderData: keepPreviousData,
  });
}

/** Runs the library, answer and place searches independently, so that one can fail alone. */
export function useCombinedSearch(text: string) {
  const library = useLibrarySearch(text);
  const answers = useAnsweredQuestionPreview({ q: text, limit: RESULT_LIMIT });
  const places = usePlaceSuggestions(text);

  const suggestions = places.data?.items ?? [];
  const groups = {
    ...library.data,
    specialties: suggestions.flatMap((item) => (item.type === 'specialty' ? item.specialty : [])),
    areas: suggestions.filter(
      (item): item is Area => item.type === 'area' || item.type === 'station',
    ),
    facilities: suggestions.filter((item) => item.type === 'facility'),
    questions: answers.data?.items ?? [],
  };
  const queries = [library, answers, places];
  return {
    groups,
    hasResults: Object.values(groups).some((items) => items.length > 0),
    isFetching: queries.some((query) => query.isFetching),
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
