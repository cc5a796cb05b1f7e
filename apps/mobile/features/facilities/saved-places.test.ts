import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFacilityDetail } from '../../test/facilities';
import { clearFacilityData } from './local-data';
import {
  MAX_SAVED_PLACES,
  refreshSavedPlace,
  toggleSavedPlace,
  useSavedPlaces,
} from './saved-places';

beforeEach(clearFacilityData);

test('a full list refuses another place and drops none', async () => {
  for (let index = 0; index < MAX_SAVED_PLACES; index++)
    await toggleSavedPlace(createFacilityDetail({ id: String(index) }));
  const { places } = useSavedPlaces.getState();

  expect(await toggleSavedPlace(createFacilityDetail())).toBe('full');
  expect(useSavedPlaces.getState().places).toEqual(places);
});

test('a failed write does not show the place as saved', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(toggleSavedPlace(createFacilityDetail())).rejects.toThrow('Disk full');

  expect(useSavedPlaces.getState().places).toEqual([]);
});

test('a newer response replaces the saved record', async () => {
  await toggleSavedPlace(createFacilityDetail());

  refreshSavedPlace(createFacilityDetail({ phone: '02-000-0002' }));

  expect(useSavedPlaces.getState().places).toMatchObject([{ phone: '02-000-0002' }]);
});

test('clearFacilityData removes saved places from storage', async () => {
  await toggleSavedPlace(createFacilityDetail());

  await clearFacilityData();

  expect(await AsyncStorage.getItem('salpim.saved-places')).not.toContain('시청앞의원');
});
