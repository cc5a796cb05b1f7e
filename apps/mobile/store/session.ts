import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from '@salpim/contract/auth';
import type { User } from '@salpim/contract/user';
import { create } from 'zustand';
import { getDevice } from '../device/device';

const SESSION_KEY = 'salpim.session.v1';
const DATA_OWNER_KEY = 'salpim.data-owner.v1';
const INSTALL_MARKER_KEY = 'salpim.installed';

interface SessionState {
  session: Session | null;
  /** Set from when the server ends the session until the next sign-in or sign-out. */
  expiredUser: User | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, expiredUser: null }));

export function useUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export async function restoreSession(): Promise<void> {
  const { secureStore } = getDevice();
  // The iOS keychain outlives a reinstall, but AsyncStorage does not.
  if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY))) {
    await secureStore.removeItem(SESSION_KEY);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  const stored = await secureStore.getItem(SESSION_KEY);
  const session = stored ? (JSON.parse(stored) as Session) : null;
  useSessionStore.setState({ session });
  if (session) await setDataOwnerId(session.user.id);
}

/** Returns the account whose data is on this phone. It outlasts an expired or unreadable session. */
export function getDataOwnerId(): Promise<string | null> {
  return AsyncStorage.getItem(DATA_OWNER_KEY);
}

export function setDataOwnerId(userId: string | null): Promise<void> {
  return userId
    ? AsyncStorage.setItem(DATA_OWNER_KEY, userId)
    : AsyncStorage.removeItem(DATA_OWNER_KEY);
}

export async function saveSession(session: Session): Promise<void> {
  useSessionStore.setState({ session, expiredUser: null });
  await getDevice().secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function saveUser(user: User): Promise<void> {
  const session = getSession();
  if (session?.user.id === user.id) await saveSession({ ...session, user });
}

export async function clearSession(reason: 'signed-out' | 'expired'): Promise<void> {
  const expiredUser = reason === 'expired' ? (getSession()?.user ?? null) : null;
  useSessionStore.setState({ session: null, expiredUser });
  await getDevice().secureStore.removeItem(SESSION_KEY);
}
