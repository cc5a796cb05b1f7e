import { accountEndpoints, type UserUpdate } from '@salpim/contract/account';
import { useQuery } from '@tanstack/react-query';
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
    await (getSession()?.user === storedUser ? saveUser(user) : refreshUser());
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
