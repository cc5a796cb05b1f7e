import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { notificationAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { buildMedication, buildStorageEntries } from '../../../../packages/domain/test/medications';
import { createRecordingNotifier } from '../../test/recording-notifier';
import { renderApp } from '../../test/render-app';
import { useMedicationStore } from './data/store';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const medication = buildMedication();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 8, 5) });
  useMedicationStore.setState(useMedicationStore.getInitialState());
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(buildStorageEntries({ medications: [medication] }));
});

async function renderWithNotifier(url: string, notifier = createRecordingNotifier()) {
  await renderApp(url, { device: { notifier } });
  return notifier;
}

async function pickValue(fieldName: RegExp, value: Date) {
  fireEvent.press(await screen.findByRole('button', { name: fieldName }));
  const { onValueChange } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => onValueChange({}, value));
}

test('checking off a dose gives haptic feedback', async () => {
  await renderWithNotifier('/medications');

  fireEvent.press(await screen.findByRole('button', { name: 'Take: Aspirin, 08:00' }));

  expect(await screen.findByText('Taken at 08:05')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test.each([
  ['denied', 'Notifications are off'],
  ['inexact', 'Reminders may ring late'],
])('the %s permission state shows a banner that opens settings', async (state, title) => {
  const notifier = await renderWithNotifier('/medications', createRecordingNotifier(state));

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(notifier.calls.at(-1).method).toBe('openSettings');
});

test('"Taken" on a reminder opens Medications with the dose taken', async () => {
  const notifier = await renderWithNotifier('/me');
  const reminder = notifier.calls.find(({ method }) => method === 'schedule').argument;

  await act(async () => notifier.fireReminder(reminder, '2027-03-01', 'taken'));

  expect(await screen.findByText('Taken at 08:05')).toBeOnTheScreen();
});

test('a response that started the app opens Medications', async () => {
  const subscribeToResponses = (listener) => {
    listener({ id: 'launch', action: 'open', doses: [] });
    return () => {};
  };

  await renderWithNotifier('/', { ...createRecordingNotifier(), subscribeToResponses });

  expect(await screen.findByRole('heading', { name: 'My medicines' })).toBeOnTheScreen();
});

test('the native time picker sets any minute', async () => {
  await renderWithNotifier('/medications/new');

  await pickValue(/^Time 1/, new Date(2024, 0, 10, 17, 53));

  expect(screen.getByText('Every day at 17:53')).toBeOnTheScreen();
});

test('the native date picker sets the local date', async () => {
  await renderWithNotifier('/medications/new');

  await pickValue(/^Start date/, new Date(2027, 3, 5, 0, 0));

  expect(screen.getByText('From 5 Apr 2027, with no end date')).toBeOnTheScreen();
});
