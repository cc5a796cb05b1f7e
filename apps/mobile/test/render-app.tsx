import { act, renderRouter } from 'expo-router/testing-library';
import { setDevice } from '../device/device';
import { nativeDevice } from '../device/native/native-device';
import { queryClient } from '../lib/query-client';
import { usePreferences } from '../store/preferences';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    scheme: 'salpim',
    extra: { apiUrl: 'http://localhost', hasAndroidMapsKey: true },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

/** Responds with the body listed for a path. Any other request fails as if the phone were offline. */
function stubFetch(responses: Record<string, unknown>) {
  globalThis.fetch = jest.fn(async (url) => {
    const body = responses[new URL(url).pathname];
    if (body === undefined) throw new TypeError('Network request failed');
    return { ok: true, status: 200, json: async () => body };
  });
}

/** Renders the real routes with the production device adapters. */
export async function renderApp(initialUrl: string, { responses = {}, device = {} } = {}) {
  queryClient.clear();
  stubFetch(responses);
  setDevice({ ...nativeDevice, ...device });
  usePreferences.setState({ language: 'en', hasSeenWelcome: true });
  renderRouter('./app', { initialUrl });
  await act(() => jest.advanceTimersByTimeAsync(100));
}
