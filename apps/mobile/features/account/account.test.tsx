import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { clearSession, getSession } from '../../store/session';
import { renderApp } from '../../test/render-app';
import { flushMedicationChanges } from '../medications/local-data';
import { addRecentSearch, useRecentSearches } from '../search/recent-searches';

jest.mock('../medications/local-data');

const USER = {
  id: 'first',
  email: 'bora@example.test',
  nickname: 'Bora',
  role: 'member',
  language: 'en',
  pointBalance: 0,
  deletionRequestedAt: null,
  doctor: null,
};

const secureStore = { getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() };
const responses = { '/v1/auth/code': { ok: true } };

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function signInAs(user) {
  responses['/v1/auth/sign-in'] = {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    user,
  };
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), user.email);
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(getSession().user.id).toBe(user.id);
}

async function openSignedIn(next = '/me') {
  await AsyncStorage.clear();
  await renderApp(`/sign-in?next=${next}`, { responses, device: { secureStore } });
  await signInAs(USER);
}

test('tokens are kept only in the secure store', async () => {
  await openSignedIn();

  expect(secureStore.setItem.mock.lastCall[1]).toContain('refresh-token');
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('-token');
});

test('a `next` parameter that leaves the app is ignored', async () => {
  await openSignedIn('//example.test');

  expect(screen).toHavePathname('/');
});

test.each([
  { userId: 'first', expectedTerms: ['eczema'] },
  { userId: 'second', expectedTerms: [] },
])(
  'after an expiry, signing in as the $userId user leaves the searches $expectedTerms',
  async ({ userId, expectedTerms }) => {
    await openSignedIn();
    addRecentSearch('eczema');
    await act(() => clearSession('expired'));

    await signInAs({ ...USER, id: userId });

    expect(useRecentSearches.getState().terms).toEqual(expectedTerms);
  },
);

test('signing out with unsent changes warns first', async () => {
  flushMedicationChanges.mockResolvedValue(false);
  await openSignedIn();
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('Some changes are not backed up');
  expect(getSession()).not.toBeNull();

  await pressButton('Sign out anyway');

  await screen.findByText('You are signed out.');
  expect(getSession()).toBeNull();
});
