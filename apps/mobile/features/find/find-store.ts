import type { Area } from '@salpim/contract/facilities';
import { RADIUS_KM } from '@salpim/contract/facility-query';
import { DEFAULT_CENTER } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { isLargeText } from '../../lib/text-size';
import { DEFAULT_FILTERS, mergeFilters, type FindFilters } from './filters';

export type SearchCenter = Coordinates &
  ({ source: 'default' | 'device' | 'map' } | { source: 'area'; area: Area });

export interface FindSearch {
  filters: FindFilters;
  center: SearchCenter;
  radiusKm: number;
}

interface FindState extends FindSearch {
  view: 'map' | 'list';
}

/** Held in memory only, because `center` may be the device's position. */
export const useFindStore = create<FindState>(() => ({
  filters: DEFAULT_FILTERS,
  center: { ...DEFAULT_CENTER, source: 'default' },
  radiusKm: RADIUS_KM.default,
  // With large text, the map's cards would cover the whole map.
  view: isLargeText(Dimensions.get('window')) ? 'list' : 'map',
}));

export function updateFilters(changes: Partial<FindFilters>): void {
  useFindStore.setState(({ filters }) => ({ filters: mergeFilters(filters, changes) }));
}

export function setRadius(radiusKm: number): void {
  useFindStore.setState({ radiusKm });
}

export function selectArea({ specialty, ...area }: Area): void {
  useFindStore.setState(({ filters }) => ({
    center: { source: 'area', area, lat: area.lat, lng: area.lng },
    filters: { ...filters, q: '', ...(specialty && { kind: 'hospital', specialty }) },
  }));
}

export function resetFind(): void {
  useFindStore.setState(useFindStore.getInitialState());
}
