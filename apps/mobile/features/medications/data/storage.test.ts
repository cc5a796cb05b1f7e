import AsyncStorage from '@react-native-async-storage/async-storage';
import { readOutbox } from '@salpim/domain/medications/replica';
import { useToastStore } from '../../../store/toast';
import {
  advanceTo,
  buildEightMedications,
  buildLogs,
  buildStorageEntries,
  createMedicationId,
  installApp,
  listAlertTimesUntil,
  listDayDoses,
  listDayStatuses,
  listStoredMedications,
  runAction,
  saveMedicine,
  startApp,
  toSeoulInstant,
} from '../../../test/medication-phone';
import version1Entries from '../../../test/medications-v1.json';
import { clearMedicationData } from '../local-data';
import { takeDoses } from './actions';
import { loadMedicationData, useMedicationStore } from './store';

const TODAY = '2027-03-01';
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024;
const FULL_CACHE_BYTES = 2_000_000;

beforeEach(installApp);

const readAllEntries = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

// The fixture is what released phones hold. Add a new fixture for a new format; never edit this one.
describe('version 1 data', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(
      Object.entries(version1Entries).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    await startApp();
  });

  test('opens with its medicines and history', () => {
    expect(listStoredMedications()).toMatchObject([{ name: '암로디핀', memo: '혈압약' }]);
    expect(listDayStatuses('2027-02-28')).toEqual(['taken', 'late', 'skipped', 'missed']);
    expect(listDayDoses('2027-02-28')[0].loggedAt).toBe(toSeoulInstant('2027-02-28T08:05'));
  });

  test('opens with its outbox and cursor', async () => {
    const data = await loadMedicationData();

    expect(readOutbox(data)).toMatchObject({
      medications: [{ id: createMedicationId(1) }],
      doseLogs: [{ time: '22:00' }],
    });
    expect(data.account.cursor).toEqual({ medications: 1, doseLogs: 4 });
  });

  test('rings with its snooze and settings', () => {
    expect(advanceTo(`${TODAY}T09:00`)).toMatchObject([
      { dateTime: `${TODAY}T07:05`, body: 'Open Salpim to see which.' },
      { dateTime: `${TODAY}T08:00`, body: 'Open Salpim to see which.' },
    ]);
  });

  test('leaves no medicine or account id when cleared', async () => {
    await clearMedicationData();

    expect(JSON.stringify(await readAllEntries())).not.toContain('00000000-0000');
  });
});

test('with three years of 32 doses a day and a full cache, the next dose fits Android’s limits', async () => {
  const medications = buildEightMedications('2024-03-01T00:00');
  const doseLogs = medications.flatMap((medication) =>
    buildLogs(medication, '2024-03-01', '2027-02-28'),
  );
  await AsyncStorage.multiSet(buildStorageEntries({ medications, doseLogs }));
  await startApp();

  await runAction(takeDoses(listDayDoses(TODAY).slice(0, 1)));
  await startApp();

  const entryBytes = (await readAllEntries()).map((entry) => Buffer.byteLength(entry.join('')));
  const totalBytes = entryBytes.reduce((sum, byteCount) => sum + byteCount, FULL_CACHE_BYTES);
  expect(listDayStatuses(TODAY)[0]).toBe('taken');
  expect(Math.max(...entryBytes)).toBeLessThan(ANDROID_ENTRY_BYTES / 50);
  expect(totalBytes).toBeLessThan(ANDROID_TOTAL_BYTES / 2);
});

test('a failed save is shown, and leaves the dose and its alert', async () => {
  await saveMedicine();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  const isSaved = await runAction(takeDoses(listDayDoses(TODAY)));

  expect(isSaved).toBe(false);
  expect(useToastStore.getState().toast.message).toMatch(/could not be saved/);
  expect(listDayStatuses(TODAY)).toEqual(['upcoming']);
  expect(listAlertTimesUntil(`${TODAY}T09:00`)).toEqual([`${TODAY}T08:00`]);
});

describe('after a failed read at start', () => {
  beforeEach(async () => {
    await saveMedicine();
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
    await startApp();
  });

  test('the reminders still ring', () => {
    expect(useMedicationStore.getState().status).toBe('failed');
    expect(listAlertTimesUntil(`${TODAY}T09:00`)).toEqual([`${TODAY}T08:00`]);
  });

  test('the next save keeps what was stored', async () => {
    await saveMedicine({ name: 'Metformin' }, 1);

    expect(listStoredMedications()).toMatchObject([{ name: 'Aspirin' }, { name: 'Metformin' }]);
  });
});
