import { accountEndpoints, type UserUpdate } from '@salpim/contract/account';
import { hashKey, useQuery } from '@tanstack/react-query';
import { getDevice } from '../../device/device';
import { callApi } from '../../lib/api';
import { keepOffline } from '../../lib/offline-cache';
import { getSession, saveUser } from '../../store/session';

/** Reloads the signed-in user. It never rejects: on failure the stored user stays. */
export async function refreshUser(): Promise<void> {
  const storedUser = getSession()?.user;
  if (!storedUser) return;
  try {
    const user = await callApi(accountEndpoints.getMe);
    // A user that was saved during the request may be newer than this response.
    if (getSession()?.user !== storedUser) return await refreshUser();
    // Saving an equal user would render every mounted tab again and rewrite the keychain.
    if (hashKey([user]) !== hashKey([storedUser])) await saveUser(user);
  } catch {
    // The next return to the foreground or reconnection tries again.
  }
}

export async function updateUser(body: UserUpdate): Promise<void> {
  await saveUser(await callApi(accountEndpoints.updateMe, { body }));
}

export function useServiceInfo() {
  return useQuery({
    ...keepOffline('reading'),
    queryKey: ['service-info'],
    queryFn: ({ signal }) => callApi(accountEndpoints.getServiceInfo, { signal }),
  });
}

export async function requestDeletion(): Promise<void> {
  await saveUser(await callApi(accountEndpoints.requestDeletion));
}

export async function cancelDeletion(): Promise<void> {
  await saveUser(await callApi(accountEndpoints.cancelDeletion));
}

export async function shareDataExport(): Promise<void> {
  const data = await callApi(accountEndpoints.exportData);
  await getDevice().fileSharer.shareFile({
    name: 'salpim-data.json',
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  });
}
