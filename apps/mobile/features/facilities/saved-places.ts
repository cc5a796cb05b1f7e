import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Facility } from '@salpim/contract/facilities';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const MAX_SAVED_PLACES = 50;

/** Whole records, newest first. Unlike the query cache, they are never evicted. */
export const useSavedPlaces = create<{ places: Facility[] }>()(
  persist(() => ({ places: [] as Facility[] }), {
    name: 'salpim.saved-places',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useSavedPlace(id: string): Facility | undefined {
  return useSavedPlaces(({ places }) => places.find((place) => place.id === id));
}

/** Rejects, and leaves the list unchanged, when the write to storage fails. */
export async function toggleSavedPlace(facility: Facility): Promise<'added' | 'removed' | 'full'> {
  const { places } = useSavedPlaces.getState();
  const otherPlaces = places.filter((place) => place.id !== facility.id);
  const wasSaved = otherPlaces.length < places.length;
  if (!wasSaved && places.length >= MAX_SAVED_PLACES) return 'full';
  try {
    await useSavedPlaces.setState({ places: wasSaved ? otherPlaces : [facility, ...places] });
  } catch (error) {
    await useSavedPlaces.setState({ places });
    throw error;
  }
  return wasSaved ? 'removed' : 'added';
}

export function refreshSavedPlace(facility: Facility): void {
  const { places } = useSavedPlaces.getState();
  if (!places.some((place) => place.id === facility.id)) return;
  useSavedPlaces.setState({
    places: places.map((place) => (place.id === facility.id ? facility : place)),
  });
}
