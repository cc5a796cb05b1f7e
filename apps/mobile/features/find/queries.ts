import { facilityEndpoints, type FacilitySearchResponse } from '@salpim/contract/facilities';
import { MINUTE_MS } from '@salpim/domain/korea-time';
import { focusManager, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import type { QueryState } from '../../components/ui/QueryView';
import { useLanguage } from '../../lib/i18n';
import { createSearchCall } from '../../lib/search-api';
import { useDebouncedValue } from '../../lib/use-debounced-value';
import { useRefetchOnFocus } from '../../lib/use-refetch-on-focus';
import type { SearchContext } from '../facilities/FacilityRow';
import { awaitWithHolidays } from '../facilities/queries';
import { getApplicableFilters } from './filters';
import { useFindStore, type FindSearch } from './find-store';
import { recallResults, rememberResults } from './viewed-results';

export interface FindResults extends QueryState<FacilitySearchResponse> {
  refetch: () => Promise<unknown>;
  search: FindSearch;
  rowContext: SearchContext;
  /** The radius that the results span. It keeps its previous value while a search loads. */
  coveredRadiusM: number;
}

const fetchFacilities = createSearchCall(facilityEndpoints.search, {
  items: [],
  isTruncated: false,
  unlistedHoursCount: 0,
  matchedSpecialty: null,
  matchedAreas: [],
  fartherItems: [],
});

export const fetchSuggestions = createSearchCall(facilityEndpoints.suggest, { items: [] });

async function searchFacilities(search: FindSearch, signal: AbortSignal) {
  const { screenings, specialty, openAt, ...filters } = search.filters;
  const query = {
    ...filters,
    screening: screenings,
    specialty: specialty ?? undefined,
    openAt: openAt ?? undefined,
    lat: search.center.lat,
    lng: search.center.lng,
    radiusKm: search.radiusKm,
  };
  const response = await awaitWithHolidays(fetchFacilities({ query, signal }));
  if (!signal.aborted) rememberResults(search, response);
  return response;
}

/** `refetchInterval` would need `useIsFocused`, which renders the map again on every tab change. */
function usePollingWhileFocused(refetch: () => unknown, isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const timer = setInterval(() => {
        if (focusManager.isFocused()) refetch();
      }, MINUTE_MS);
      return () => clearInterval(timer);
    }, [refetch, isEnabled]),
  );
}

export function useFindResults(): FindResults {
  const { filters, center, radiusKm } = useFindStore();
  const search = useMemo(
    () => ({ filters: getApplicableFilters(filters), center, radiusKm }),
    [filters, center, radiusKm],
  );
  // This key holds the centre, so the query itself must never be kept offline.
  const { data, error, errorUpdateCount, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['facilities', 'search', search, useLanguage()],
    queryFn: ({ signal }) => searchFacilities(search, signal),
    placeholderData: keepPreviousData,
  });
  useRefetchOnFocus(refetch);
  usePollingWhileFocused(refetch, filters.openNow);

  // Unlike `error`, this stays set during a retry, so the offline copy stays on screen.
  const hasFailed = errorUpdateCount > 0;
  const offlineData = useMemo(
    () => (hasFailed ? recallResults(search) : undefined),
    [hasFailed, search],
  );
  const currentData = isPlaceholderData || !data ? offlineData : data;
  const latestData = currentData ?? data;
  const cutoffDistanceM = latestData?.isTruncated ? latestData.items.at(-1)?.distanceM : undefined;

  return {
    data: currentData,
    error,
    isFetching,
    refetch,
    search,
    rowContext: {
      specialty: search.filters.specialty ?? currentData?.matchedSpecialty,
      openAt: filters.openAt,
    },
    coveredRadiusM: cutoffDistanceM ?? radiusKm * 1000,
  };
}

export function useSuggestions(text: string) {
  const { filters, center } = useFindStore();
  const query = {
    q: useDebouncedValue(text),
    kind: filters.kind,
    lat: center.lat,
    lng: center.lng,
  };
  return useQuery({
    queryKey: ['facilities', 'suggestions', query, useLanguage()],
    queryFn: ({ signal }) => fetchSuggestions({ query, signal }),
    placeholderData: keepPreviousData,
  });
}
