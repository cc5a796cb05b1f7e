import { leafletEndpoints, type Product } from '@salpim/contract/leaflets';
import { toSearchKey } from '@salpim/domain/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { callApi } from '../../lib/api';
import { keepOffline } from '../../lib/offline-cache';
import { createSearchCall } from '../../lib/search-api';
import { useDebouncedValue } from '../../lib/use-debounced-value';

const fetchProducts = createSearchCall(leafletEndpoints.suggest, { items: [] });

/** Products whose name contains `text`. Empty when offline, since any typed name is valid. */
export function useProductSuggestions(text: string): Product[] {
  const searchKey = toSearchKey(text);
  const q = useDebouncedValue(searchKey);
  const { data } = useQuery({
    queryKey: ['leaflets', 'suggestions', q],
    queryFn: ({ signal }) => fetchProducts({ query: { q }, signal }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
  return searchKey && q && data ? data.items : [];
}

export function useLeaflet(id: string) {
  return useQuery({
    ...keepOffline('reading'),
    queryKey: ['leaflets', 'detail', id],
    queryFn: ({ signal }) => callApi(leafletEndpoints.get, { params: { id }, signal }),
  });
}
