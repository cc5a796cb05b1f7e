import { libraryEndpoints } from '@salpim/contract/library';
import type { Specialty } from '@salpim/domain/specialties';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { callApi } from '../../lib/api';
import { useLanguage } from '../../lib/i18n';
import { keepOffline } from '../../lib/offline-cache';
import { CURSOR_PAGINATION } from '../../lib/query-client';
import { createSearchCall } from '../../lib/search-api';

const FEATURED_ARTICLE_LIMIT = 6;

export const ARTICLE_FILTERS = {
  all: {},
  featured: { featured: true },
  guides: { isMedicationGuide: true },
};
export type ArticleFilter = keyof typeof ARTICLE_FILTERS;

function useLibraryKey(...parts: string[]) {
  return ['library', useLanguage(), ...parts];
}

function useOfflineQuery<Data>(
  keyParts: string[],
  fetchData: (signal: AbortSignal) => Promise<Data>,
) {
  return useQuery({
    queryKey: useLibraryKey(...keyParts),
    queryFn: ({ signal }) => fetchData(signal),
    ...keepOffline('reading'),
  });
}

export function useSpecialtyCounts() {
  return useOfflineQuery(['specialties'], (signal) =>
    callApi(libraryEndpoints.listSpecialties, { signal }),
  );
}

export function useSpecialtyIndex(specialty: Specialty) {
  return useOfflineQuery(['specialty', specialty], (signal) =>
    callApi(libraryEndpoints.getSpecialtyIndex, { params: { specialty }, signal }),
  );
}

export function useDisease(id: string) {
  return useOfflineQuery(['disease', id], (signal) =>
    callApi(libraryEndpoints.getDisease, { params: { id }, signal }),
  );
}

export function useArticle(id: string) {
  return useOfflineQuery(['article', id], (signal) =>
    callApi(libraryEndpoints.getArticle, { params: { id }, signal }),
  );
}

export function useVideo(id: string) {
  return useOfflineQuery(['video', id], (signal) =>
    callApi(libraryEndpoints.getVideo, { params: { id }, signal }),
  );
}

export function useFeaturedArticles() {
  const query = { featured: true, limit: FEATURED_ARTICLE_LIMIT };
  return useOfflineQuery(['featured-articles'], (signal) =>
    callApi(libraryEndpoints.listArticles, { query, signal }),
  );
}

/** Loads every guide, so that medicine names are matched on the phone and need no connection. */
export function useMedicationGuides() {
  return useOfflineQuery(['medication-guides'], (signal) =>
    callApi(libraryEndpoints.listMedicationGuides, { signal }),
  );
}

export function useArticles(filter: ArticleFilter) {
  return useInfiniteQuery({
    queryKey: useLibraryKey('articles', filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(libraryEndpoints.listArticles, {
        query: { ...ARTICLE_FILTERS[filter], cursor },
        signal,
      }),
    ...CURSOR_PAGINATION,
    ...keepOffline('reading'),
  });
}

export function useVideos() {
  return useInfiniteQuery({
    queryKey: useLibraryKey('videos'),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(libraryEndpoints.listVideos, { query: { cursor }, signal }),
    ...CURSOR_PAGINATION,
    ...keepOffline('reading'),
  });
}

const fetchLibraryMatches = createSearchCall(libraryEndpoints.search, {
  diseases: [],
  diseasesBySymptom: [],
  articles: [],
  videos: [],
});

export function useLibrarySearch(text: string) {
  return useQuery({
    queryKey: useLibraryKey('search', text),
    queryFn: ({ signal }) => fetchLibraryMatches({ query: { q: text }, signal }),
    placeholderData: keepPreviousData,
  });
}
