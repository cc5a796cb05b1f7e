import { facilityEndpoints } from '@salpim/contract/facilities';
import { holidayEndpoints } from '@salpim/contract/holidays';
import { HOUR_MS } from '@salpim/domain/korea-time';
import type { HolidayDates } from '@salpim/domain/opening-hours';
import type { Region } from '@salpim/domain/regions';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callApi } from '../../lib/api';
import { keepOffline } from '../../lib/offline-cache';
import { CURSOR_PAGINATION, queryClient } from '../../lib/query-client';
import { createSearchCall } from '../../lib/search-api';
import { refreshSavedPlace } from './saved-places';

const HOLIDAYS_QUERY = queryOptions({
  ...keepOffline('details'),
  queryKey: ['holidays'],
  queryFn: () => callApi(holidayEndpoints.list),
  staleTime: HOUR_MS,
});

/** Delays a response until holidays are loaded, so that no row says "Open" on a holiday. */
export async function awaitWithHolidays<Response>(request: Promise<Response>): Promise<Response> {
  const [response] = await Promise.all([request, queryClient.prefetchQuery(HOLIDAYS_QUERY)]);
  return response;
}

/** Reads the holidays that `awaitWithHolidays` loaded, or their offline copy. */
export function useHolidayDates(): HolidayDates {
  const { data } = useQuery({ ...HOLIDAYS_QUERY, retryOnMount: false, refetchOnMount: false });
  return useMemo(() => new Set(data?.items.map((holiday) => holiday.date)), [data]);
}

export function getFacilityQuery(id: string) {
  return queryOptions({
    ...keepOffline('details'),
    queryKey: ['facilities', 'detail', id],
    async queryFn({ signal }) {
      const facility = await awaitWithHolidays(
        callApi(facilityEndpoints.get, { params: { id }, signal }),
      );
      refreshSavedPlace(facility);
      return facility;
    },
  });
}

const fetchGeneralHospitals = createSearchCall(facilityEndpoints.listGeneralHospitals, {
  items: [],
  totalCount: 0,
  regions: [],
});

export function useGeneralHospitals(query: { region?: Region; q: string }) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    // Keeping every typed prefix would evict Find's results.
    ...(query.q === '' && keepOffline('searches')),
    queryKey: ['facilities', 'directory', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchGeneralHospitals({ query: { ...query, cursor }, signal }),
  });
}
