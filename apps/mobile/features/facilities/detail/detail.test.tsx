import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createFacilityDetail } from '../../../test/facilities';
import { renderApp } from '../../../test/render-app';
import { clearFacilityData } from '../local-data';
import { toggleSavedPlace } from '../saved-places';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function renderDetail(overrides = {}) {
  const facility = createFacilityDetail(overrides);
  await renderApp(`/facilities/${facility.id}`, {
    responses: { [`/v1/facilities/${facility.id}`]: facility },
  });
  await screen.findByText(facility.name);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await clearFacilityData();
  await AsyncStorage.clear();
});

test('the phone number dials', async () => {
  await renderDetail();

  fireEvent.press(screen.getByText('02-000-0001'));

  expect(openURL).toHaveBeenCalledWith('tel:020000001');
});

test("Directions opens the platform's map app, with the name escaped", async () => {
  await renderDetail({ name: 'A&B(2)' });

  fireEvent.press(screen.getByText('Directions'));

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=37.567,126.979&q=A%26B%202',
      android: 'geo:37.567,126.979?q=37.567,126.979(A%26B%202)',
    }),
  );
});

test('Directions opens a web map when no map app is installed', async () => {
  await renderDetail({ name: 'Hana' });
  openURL.mockRejectedValueOnce(new Error('No activity found'));

  await act(async () => fireEvent.press(screen.getByText('Directions')));

  expect(openURL).toHaveBeenLastCalledWith('https://map.kakao.com/link/to/Hana,37.567,126.979');
});

test('a note is shown even when no hours are listed', async () => {
  await renderDetail({ encodedSchedule: undefined, sundayNote: '둘째 주만 진료' });

  expect(screen.getByText('Sundays: 둘째 주만 진료')).toBeOnTheScreen();
});

test('a permanently closed place offers no hours and no directions', async () => {
  await renderDetail({ closedAt: '2026-06-15T03:00:00Z' });

  expect(screen.getByText('Permanently closed')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Hours|Directions)$/)).toBeNull();
});

test("a hospital with an emergency room labels its state as the outpatients'", async () => {
  await renderDetail({ hasEmergencyRoom: true });

  expect(screen.getByText(/^Outpatients: /)).toBeOnTheScreen();
});

test('a sample place says that it does not exist', async () => {
  await renderDetail({ isSample: true });

  expect(screen.getByText(/This is a sample place/)).toBeOnTheScreen();
});

test('wrong information can be reported', async () => {
  await renderDetail();

  await act(async () => fireEvent.press(screen.getByText('Report wrong information')));

  expect(screen).toHavePathnameWithParams('/report?targetType=facility&targetId=10000001');
});

test('a saved place opens offline with an empty query cache', async () => {
  await toggleSavedPlace(createFacilityDetail({ screenings: ['stomach'] }));

  await renderApp('/facilities/10000001');

  expect(await screen.findByText('Stomach')).toBeOnTheScreen();
});
