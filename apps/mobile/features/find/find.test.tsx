import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings, openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import MapView, { Marker } from 'react-native-maps';
import {
  createFacilityDetail,
  createFacilityResult,
  createSearchResponse,
} from '../../test/facilities';
import { renderApp } from '../../test/render-app';
import { resetFind, selectArea } from './find-store';
import { useLocationStore } from './location';
import { openFind } from './open-find';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

const DEVICE_POSITION = { coords: { latitude: 37.561234, longitude: 126.985678 } };
const YEOKSAM = {
  type: 'area',
  name: '역삼동',
  label: 'Yeoksam-dong',
  detail: '',
  lat: 37.5,
  lng: 127.03,
};

const advanceTime = (durationMs = 100) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function setPermission(status: string, canAskAgain = true) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

async function renderFind({ items = [createFacilityResult()], device = {}, url = '/find' } = {}) {
  await renderApp(url, {
    responses: {
      '/v1/facilities': createSearchResponse(items),
      '/v1/facilities/10000001': createFacilityDetail({ emergencyPhone: '02-000-0119' }),
    },
    device,
  });
  await advanceTime();
}

async function pressControl(name: string, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await advanceTime();
}

function getLastSearchParams() {
  const urls = fetch.mock.calls.map(([url]) => new URL(url));
  return Object.fromEntries(urls.findLast((url) => url.pathname === '/v1/facilities').searchParams);
}

/** Emits an event from the map's native view. */
function emitMapEvent(name: string, nativeEvent = {}) {
  const nativeView = screen
    .UNSAFE_getByType(MapView)
    .findAll((node) => typeof node.type === 'string')[0];
  fireEvent(nativeView, name, { nativeEvent });
}

beforeEach(async () => {
  jest.clearAllMocks();
  resetFind();
  useLocationStore.setState(useLocationStore.getInitialState());
  await AsyncStorage.clear();
  setPermission('granted');
  Location.getCurrentPositionAsync.mockResolvedValue(DEVICE_POSITION);
});

describe('location', () => {
  test('the permission is explained before it is requested', async () => {
    setPermission('undetermined');
    await renderFind();
    expect(screen.getByText(/never stored/)).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await pressControl('Use my location');

    expect(getLastSearchParams()).toMatchObject({
      lat: '37.561234',
      lng: '126.985678',
      radiusKm: '3',
    });
  });

  test('a blocked permission leads to the system settings', async () => {
    setPermission('denied', false);
    await renderFind();

    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a position that never arrives shows "Location unavailable"', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    await renderFind({ device: { FacilityMap: null } });
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await advanceTime(15_000);

    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  test('a failed position shows "Location unavailable"', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    await renderFind();

    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  test('a position outside Korea keeps the default city', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 51.5, longitude: 0 },
    });
    await renderFind();

    expect(screen.getByText('You seem to be outside Korea')).toBeOnTheScreen();
    expect(screen.getByText('Seoul City Hall · 1 place')).toBeOnTheScreen();
  });

  test('a slow position does not replace an area chosen meanwhile', async () => {
    let resolvePosition;
    Location.getCurrentPositionAsync.mockReturnValue(
      new Promise((resolve) => (resolvePosition = resolve)),
    );
    await renderFind();

    act(() => selectArea(YEOKSAM));
    resolvePosition(DEVICE_POSITION);
    await advanceTime();

    expect(screen.getByText('Yeoksam-dong · 1 place')).toBeOnTheScreen();
  });

  test('storage holds the results but neither the position nor distances from it', async () => {
    await renderFind();
    expect(await screen.findByText('Near you · 1 place')).toBeOnTheScreen();

    const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

    expect(storedText).toContain('시청앞의원');
    expect(storedText).not.toMatch(/37\.561|126\.985|distanceM/);
  });
});

describe('map', () => {
  test("a marker's press opens its card, although the event also reaches the map", async () => {
    await renderFind();
    emitMapEvent('mapReady');

    fireEvent.press(screen.UNSAFE_getAllByType(Marker)[0]);
    emitMapEvent('press', { action: 'marker-press' });

    expect(screen.getByRole('button', { name: 'Call 시청앞의원' })).toBeOnTheScreen();
  });

  test('without a map, the list is shown and no toggle is offered', async () => {
    await renderFind({ device: { FacilityMap: null } });

    expect(await screen.findByText('시청앞의원')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Map|List)$/ })).toBeNull();
  });

  test('a map that never becomes ready gives way to the list', async () => {
    await renderFind();

    await advanceTime(15_000);

    expect(await screen.findByText('시청앞의원')).toBeOnTheScreen();
  });

  test('a map that throws gives way to the list', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const FacilityMap = () => {
      throw new Error('Map failed to mount');
    };
    await renderFind({ device: { FacilityMap } });
    consoleError.mockRestore();

    expect(await screen.findByText('시청앞의원')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('the emergency room chip puts 119 one tap away', async () => {
    await renderFind();

    await pressControl('Emergency room', 'checkbox');
    await pressControl('Life at risk? Call 119');

    expect(getLastSearchParams()).toMatchObject({ emergency: 'true' });
    expect(openURL).toHaveBeenCalledWith('tel:119');
  });

  test("in an emergency room search, the map card dials the room's direct line", async () => {
    await renderFind();
    await pressControl('Emergency room', 'checkbox');
    emitMapEvent('mapReady');
    fireEvent.press(screen.UNSAFE_getAllByType(Marker)[0]);
    await advanceTime();

    await pressControl('Call emergency room');

    expect(openURL).toHaveBeenCalledWith('tel:020000119');
  });

  test('only a specialist in the searched specialty is shown on a row', async () => {
    const items = [
      createFacilityResult({ specialists: ['paediatrics', 'dermatology'] }),
      createFacilityResult({ id: '10000002', specialists: ['urology'] }),
    ];
    await renderFind({ items, url: '/saved' });

    act(() => openFind({ specialty: 'dermatology' }));
    await advanceTime();

    expect(await screen.findByText(/^Specialist:/)).toHaveTextContent('Specialist: Dermatology');
  });
});
