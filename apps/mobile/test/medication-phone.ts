// Runs the medication store, sync and device notifier without the screens.
import { tzOffset } from '@date-fns/tz';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { toInstant, toLocalDateTime } from '@salpim/domain/medications/local-time';
import { listMedications } from '@salpim/domain/medications/replica';
import { listDoses } from '@salpim/domain/medications/scheduler';
import { focusManager } from '@tanstack/react-query';
import { buildEdit, createMedicationId } from '../../../packages/domain/test/medications';
import { createNotifier } from '../device/create-notifier';
import { setDevice } from '../device/device';
import { expoNotificationBackend } from '../device/native/notifier';
import { saveMedication } from '../features/medications/data/actions';
import { createPhoneContext, useMedicationStore } from '../features/medications/data/store';
import { watchMedications } from '../features/medications/watch-medications';
import { phoneTimeZone } from '../lib/time-zone';
import { usePreferences } from '../store/preferences';
import { useSessionStore } from '../store/session';
import { hideToast } from '../store/toast';
import {
  notificationCenter,
  resetNotificationCenter,
  runClockUntil,
} from './fake-expo-notifications';

export * from '../../../packages/domain/test/medications';

const { setImmediate: waitForImmediate } = jest.requireActual('node:timers/promises');

let zoneName: string;
let stopWatching: (() => void) | undefined;

/** Resolves once every pending promise callback has run. */
export const flushPromises = () => waitForImmediate();

export function setTimeZone(name: string) {
  zoneName = name;
}

export function closeApp() {
  stopWatching?.();
  notificationCenter.handler = null;
  useMedicationStore.setState(useMedicationStore.getInitialState());
}

/** Starts the app with empty memory, as after the process was killed. */
export async function startApp(notifier = createNotifier(expoNotificationBackend)) {
  closeApp();
  const secureStore = { setItem: async () => {}, removeItem: async () => {} };
  setDevice({ apiUrl: 'http://localhost', notifier, secureStore });
  stopWatching = watchMedications(() => {});
  await flushPromises();
}

export async function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await flushPromises();
}

/** Starts a fresh, offline install in Seoul at 07:00 on Monday, 1 March 2027. */
export async function installApp() {
  closeApp();
  jest.useFakeTimers({ now: new Date('2027-03-01T07:00+09:00') });
  // Jest cannot change the process's zone. A spy would record each of the many calls.
  Date.prototype.getTimezoneOffset = function () {
    return zoneName === 'Asia/Seoul' ? -540 : -tzOffset(zoneName, this);
  };
  setTimeZone('Asia/Seoul');
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  usePreferences.setState({ language: 'en' });
  useSessionStore.setState(useSessionStore.getInitialState());
  hideToast();
  resetNotificationCenter();
  await AsyncStorage.clear();
  await startApp();
}

/** Moves the clock to a local minute and returns the alerts that rang, each with its `dateTime`. */
export function advanceTo(dateTime: string) {
  return runClockUntil(toInstant(dateTime, phoneTimeZone)).map((alert) => ({
    ...alert,
    dateTime: toLocalDateTime(alert.instant, phoneTimeZone),
  }));
}

export const listAlertTimesUntil = (dateTime: string) =>
  advanceTo(dateTime).map((alert) => alert.dateTime);

/** Awaits a store action and the reminder refresh and sync that follow it. */
export async function runAction(action: Promise<unknown>) {
  const result = await action;
  await flushPromises();
  return result;
}

export function saveMedicine(fields = {}, index = 0) {
  return runAction(saveMedication(createMedicationId(index), buildEdit(fields)));
}

export function listStoredMedications() {
  return listMedications(useMedicationStore.getState().data.medications);
}

export function listDayDoses(date: string) {
  const context = createPhoneContext(useMedicationStore.getState().data.doseLogs, Date.now());
  return listDoses(listStoredMedications(), date, context);
}

export const listDayStatuses = (date: string) => listDayDoses(date).map(({ status }) => status);
