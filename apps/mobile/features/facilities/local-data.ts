import { resetFind } from '../find/find-store';
import { useSavedPlaces } from './saved-places';

/** Forgets saved places and the current search. Viewed results go with the query cache. */
export async function clearFacilityData(): Promise<void> {
  resetFind();
  // A hydration still in flight would otherwise restore the places.
  await useSavedPlaces.persist.rehydrate();
  await useSavedPlaces.setState({ places: [] });
}
