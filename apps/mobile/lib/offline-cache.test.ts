import { ApiError } from '@salpim/contract/client';
import {
  clearCachedQueries,
  keepOffline,
  persistOfflineQueries,
  restoreOfflineCache,
} from './offline-cache';
import { queryClient } from './query-client';

const LARGE_RESULT = '가'.repeat(100_000);

afterAll(persistOfflineQueries());
afterEach(clearCachedQueries);

async function fetchData(key: string, data: string, options = {}) {
  await queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, ...options });
}

async function restartApp() {
  await new Promise(setImmediate);
  queryClient.clear();
  await restoreOfflineCache();
}

test('a listed query survives a restart', async () => {
  await fetchData('article', 'text', keepOffline('reading'));
  await restartApp();

  expect(queryClient.getQueryData(['article'])).toBe('text');
});

test('an unlisted query is not stored', async () => {
  await fetchData('private', 'text');
  await restartApp();

  expect(queryClient.getQueryData(['private'])).toBeUndefined();
});

test('a group past its budget evicts only its own oldest entry', async () => {
  await fetchData('article', 'text', keepOffline('reading'));
  for (const key of ['first', 'second', 'third'])
    await fetchData(key, LARGE_RESULT, keepOffline('searches'));
  await restartApp();

  const restoredKeys = queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.queryKey[0]);
  expect(restoredKeys).toEqual(['article', 'second', 'third']);
});

test('clearCachedQueries removes stored queries', async () => {
  await fetchData('article', 'text', keepOffline('reading'));
  await clearCachedQueries();
  await restartApp();

  expect(queryClient.getQueryData(['article'])).toBeUndefined();
});

test('a 404 removes the stored copy', async () => {
  await fetchData('article', 'text', keepOffline('reading'));
  const queryFn = () => Promise.reject(new ApiError(404, { code: 'not_found', message: '' }));
  await queryClient.prefetchQuery({ queryKey: ['article'], queryFn, ...keepOffline('reading') });
  await restartApp();

  expect(queryClient.getQueryData(['article'])).toBeUndefined();
});

test('clearCachedQueries removes restored queries from memory', async () => {
  await fetchData('article', 'text', keepOffline('reading'));
  await restartApp();
  await clearCachedQueries();

  expect(queryClient.getQueryData(['article'])).toBeUndefined();
});
