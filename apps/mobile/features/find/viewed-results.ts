import type { Area, FacilitySearchResponse, FacilitySummary } from '@salpim/contract/facilities';
import { MAX_FACILITY_RESULTS } from '@salpim/contract/facility-query';
import { getBoxCenter, getDistanceM } from '@salpim/domain/distance';
import { hashKey } from '@tanstack/react-query';
import { keepOffline } from '../../lib/offline-cache';
import { queryClient } from '../../lib/query-client';
import { hasOpenAtPassed, type FindFilters } from './filters';
import type { FindSearch, SearchCenter } from './find-store';

const VIEWED_QUERY_KEY = ['facilities', 'viewed'];
const MAX_RECENT_AREAS = 5;

/**
 * The offline copy of a search. It omits the centre, and the distances and order from which the
 * centre could be computed, because the centre may be the device's position.
 */
interface ViewedResults extends Pick<
  FacilitySearchResponse,
  'isTruncated' | 'matchedSpecialty' | 'unlistedHoursCount'
> {
  filters: FindFilters;
  radiusKm: number;
  area: Area | null;
  places: FacilitySummary[];
}

export function rememberResults(search: FindSearch, response: FacilitySearchResponse): void {
  const { filters, center, radiusKm } = search;
  const { items, isTruncated, matchedSpecialty, unlistedHoursCount } = response;
  const area = center.source === 'area' ? center.area : null;
  const places = items
    .map(({ distanceM, ...place }) => place)
    .sort((first, second) => Number(first.id) - Number(second.id));
  const queryKey = [...VIEWED_QUERY_KEY, filters, area?.name ?? center.source];
  queryClient.getQueryCache().build(queryClient, { ...keepOffline('searches'), queryKey });
  queryClient.setQueryData<ViewedResults>(queryKey, {
    filters,
    radiusKm,
    area,
    places,
    isTruncated,
    matchedSpecialty,
    unlistedHoursCount,
  });
}

/** Returns the offline copies, newest first. */
function listViewedResults(): ViewedResults[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: VIEWED_QUERY_KEY })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ? [state.data as ViewedResults] : []));
}

function keepFirstByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    if (!itemsByKey.has(getKey(item))) itemsByKey.set(getKey(item), item);
  }
  return [...itemsByKey.values()];
}

/** Answers a search from the places viewed with the same filters, if any lie within its radius. */
export function recallResults(search: FindSearch): FacilitySearchResponse | undefined {
  const filtersHash = hashKey([search.filters]);
  const matches = listViewedResults()
    .filter(({ filters }) => hashKey([filters]) === filtersHash)
    .map((viewed) => ({
      ...viewed,
      items: viewed.places
        .map((place) => ({ ...place, distanceM: Math.round(getDistanceM(search.center, place)) }))
        .filter(({ distanceM }) => distanceM <= search.radiusKm * 1000),
    }))
    .filter(({ items }) => items.length > 0);
  const [newest] = matches;
  if (!newest) return undefined;

  const items = keepFirstByKey(
    matches.flatMap((match) => match.items),
    ({ id }) => id,
  ).sort(
    (first, second) => first.distanceM - second.distanceM || Number(first.id) - Number(second.id),
  );
  return {
    items: items.slice(0, MAX_FACILITY_RESULTS),
    isTruncated: newest.isTruncated || items.length > MAX_FACILITY_RESULTS,
    matchedSpecialty: newest.matchedSpecialty,
    unlistedHoursCount: newest.unlistedHoursCount,
    matchedAreas: [],
    fartherItems: [],
  };
}

function getViewedCenter({ area, places }: ViewedResults): SearchCenter {
  if (area) return { source: 'area', area, lat: area.lat, lng: area.lng };
  const lats = places.map(({ lat }) => lat);
  const lngs = places.map(({ lng }) => lng);
  return {
    source: 'map',
    ...getBoxCenter([Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)]),
  };
}

export function getLastViewedSearch(now: Date): FindSearch | undefined {
  const viewed = listViewedResults().find(
    ({ places, filters }) => places.length > 0 && !hasOpenAtPassed(filters, now),
  );
  return (
    viewed && {
      filters: viewed.filters,
      radiusKm: viewed.radiusKm,
      center: getViewedCenter(viewed),
    }
  );
}

export function findViewedFacility(id: string): FacilitySummary | undefined {
  return listViewedResults()
    .flatMap(({ places }) => places)
    .find((place) => place.id === id);
}

export function listRecentAreas(): Area[] {
  const areas = listViewedResults().flatMap(({ area }) => area ?? []);
  return keepFirstByKey(areas, ({ name }) => name).slice(0, MAX_RECENT_AREAS);
}
