import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Streak, SyncCursor } from '@salpim/contract/medications';
import type { Snooze } from '@salpim/domain/medications/reminders';
import { EMPTY_REPLICA, type Replica } from '@salpim/domain/medications/replica';

const KEY_PREFIX = 'salpim.medications.v1:';
const MEDICATION_PREFIX = `${KEY_PREFIX}medication:`;
const DOSES_PREFIX = `${KEY_PREFIX}doses:`;
const SNOOZES_KEY = `${KEY_PREFIX}snoozes`;
const SETTINGS_KEY = `${KEY_PREFIX}settings`;
const ACCOUNT_KEY = `${KEY_PREFIX}account`;
const SUSPENDED_OUTBOX_PREFIX = 'salpim.medication-outbox.v1:';

/** The account that the records belong to, and what its last sync returned. */
interface AccountState {
  userId: string;
  cursor: SyncCursor;
  streak: Streak | null;
  serverTime: number;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

/** Kept for this phone only. */
export interface PhoneSettings {
  shouldRing: boolean;
  shouldHideNames: boolean;
  lastResponseId: string | null;
}

export interface MedicationData extends Replica {
  snoozes: Snooze[];
  settings: PhoneSettings;
  /** Null while the records belong to a guest. */
  account: AccountState | null;
}

export const EMPTY_DATA: MedicationData = {
  ...EMPTY_REPLICA,
  snoozes: [],
  settings: { shouldRing: true, shouldHideNames: false, lastResponseId: null },
  account: null,
};

function addKeyPrefix(prefix: string, values: Record<string, unknown>): [string, unknown][] {
  return Object.entries(values).map(([name, value]) => [prefix + name, value]);
}

function toStorageEntries(data: MedicationData): Map<string, unknown> {
  return new Map([
    ...addKeyPrefix(MEDICATION_PREFIX, data.medications),
    ...addKeyPrefix(DOSES_PREFIX, data.doseLogs),
    [SNOOZES_KEY, data.snoozes],
    [SETTINGS_KEY, data.settings],
  ]);
}

export async function readMedicationData(): Promise<MedicationData> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = (await AsyncStorage.multiGet(keys)).flatMap(([key, json]) =>
    json ? [[key, JSON.parse(json) as unknown] as const] : [],
  );
  const getValue = (key: string) => entries.find(([entryKey]) => entryKey === key)?.[1];
  const getValues = (prefix: string) =>
    Object.fromEntries(
      entries
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, value]) => [key.slice(prefix.length), value]),
    );
  return {
    medications: getValues(MEDICATION_PREFIX),
    doseLogs: getValues(DOSES_PREFIX),
    snoozes: getValue(SNOOZES_KEY) ?? EMPTY_DATA.snoozes,
    settings: getValue(SETTINGS_KEY) ?? EMPTY_DATA.settings,
    account: getValue(ACCOUNT_KEY) ?? null,
  } as MedicationData;
}

/** Writes only the entries that differ by identity. */
export async function writeMedicationData(previous: MedicationData, next: MedicationData) {
  const previousEntries = toStorageEntries(previous);
  const nextEntries = toStorageEntries(next);
  const removedKeys = [...previousEntries.keys()].filter((key) => !nextEntries.has(key));
  const changedEntries = [...nextEntries]
    .filter(([key, value]) => value !== previousEntries.get(key))
    .map(([key, value]): [string, string] => [key, JSON.stringify(value)]);

  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
  if (changedEntries.length > 0) await AsyncStorage.multiSet(changedEntries);
  // Written last, so that an interruption never leaves the cursor or owner ahead of the records.
  if (next.account !== previous.account) {
    await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(next.account));
  }
}

/** A suspended outbox holds an account's unsent records while another account uses the phone. */
export async function readSuspendedOutbox(userId: string): Promise<Replica> {
  const json = await AsyncStorage.getItem(SUSPENDED_OUTBOX_PREFIX + userId);
  return json ? (JSON.parse(json) as Replica) : EMPTY_REPLICA;
}

export function writeSuspendedOutbox(userId: string, outbox: Replica): Promise<void> {
  return AsyncStorage.setItem(SUSPENDED_OUTBOX_PREFIX + userId, JSON.stringify(outbox));
}

export function removeSuspendedOutbox(userId: string): Promise<void> {
  return AsyncStorage.removeItem(SUSPENDED_OUTBOX_PREFIX + userId);
}
