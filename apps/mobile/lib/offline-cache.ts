import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { isNotFoundError } from './errors';
import { queryClient } from './query-client';

const KEY_PREFIX = 'salpim.cache.v1:';

// Android's AsyncStorage holds 6 MB in all. These budgets leave most of it to medicines and doses,
// and keep large search results from evicting articles.
const BUDGET_BYTES = { searches: 700_000, details: 400_000, reading: 900_000 };

type CacheGroup = keyof typeof BUDGET_BYTES;

interface StoredQuery {
  group: CacheGroup;
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

/** Stored entries by storage key, oldest first. */
const entries = new Map<string, { group: CacheGroup; queryKey: QueryKey; byteCount: number }>();

/** Spread into a query's options to keep its data readable offline and across restarts. */
export function keepOffline(group: CacheGroup) {
  return { meta: { offlineGroup: group }, gcTime: Infinity };
}

function trackEntry(storageKey: string, { group, queryKey }: StoredQuery, json: string): void {
  entries.delete(storageKey);
  entries.set(storageKey, {
    group,
    queryKey,
    byteCount: new TextEncoder().encode(storageKey + json).length,
  });
}

/** Drops the oldest entries of a group until it fits its budget, and returns their storage keys. */
function evictEntries(group: CacheGroup): string[] {
  const groupEntries = [...entries].filter(([, entry]) => entry.group === group);
  let totalBytes = groupEntries.reduce((sum, [, entry]) => sum + entry.byteCount, 0);
  const evictedKeys: string[] = [];
  for (const [storageKey, { queryKey, byteCount }] of groupEntries) {
    if (totalBytes <= BUDGET_BYTES[group]) break;
    totalBytes -= byteCount;
    entries.delete(storageKey);
    evictedKeys.push(storageKey);
    queryClient.removeQueries({ queryKey, exact: true, type: 'inactive' });
  }
  return evictedKeys;
}

async function storeQuery(stored: StoredQuery): Promise<void> {
  const storageKey = KEY_PREFIX + hashKey(stored.queryKey);
  const json = JSON.stringify(stored);
  trackEntry(storageKey, stored, json);
  const evictedKeys = evictEntries(stored.group);
  if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
  if (entries.has(storageKey)) await AsyncStorage.setItem(storageKey, json);
}

async function removeStoredQuery(queryKey: QueryKey): Promise<void> {
  const storageKey = KEY_PREFIX + hashKey(queryKey);
  entries.delete(storageKey);
  await AsyncStorage.removeItem(storageKey);
}

async function listStorageKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function restoreOfflineCache(): Promise<void> {
  const records = (await AsyncStorage.multiGet(await listStorageKeys()))
    .flatMap(([storageKey, json]) =>
      json ? [{ storageKey, json, stored: JSON.parse(json) as StoredQuery }] : [],
    )
    .sort((first, second) => first.stored.updatedAt - second.stored.updatedAt);
  for (const { storageKey, json, stored } of records) {
    trackEntry(storageKey, stored, json);
    // Not `initialData`: a reset returns to that, so it would survive signing out.
    queryClient
      .getQueryCache()
      .build(queryClient, { ...keepOffline(stored.group), queryKey: stored.queryKey })
      .setState({ status: 'success', data: stored.data, dataUpdatedAt: stored.updatedAt });
  }
}

/** Stores every `keepOffline` query as it changes. Returns the function that unsubscribes. */
export function persistOfflineQueries(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, state } = event.query;
    const group = meta?.offlineGroup as CacheGroup | undefined;
    if (event.type !== 'updated' || !group) return;

    const queryKey = event.query.queryKey as QueryKey;
    // A failed write affects only a copy of server data.
    const ignoreError = () => undefined;
    if (event.action.type === 'success') {
      storeQuery({ group, queryKey, updatedAt: state.dataUpdatedAt, data: state.data }).catch(
        ignoreError,
      );
    } else if (event.action.type === 'error' && isNotFoundError(state.error)) {
      removeStoredQuery(queryKey).catch(ignoreError);
    }
  });
}

/** Removes every cached response, from storage and from memory. */
export async function clearCachedQueries(): Promise<void> {
  await queryClient.cancelQueries();
  entries.clear();
  const storageKeys = await listStorageKeys();
  if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
  void queryClient.resetQueries();
}
