import { accountEndpoints } from '@salpim/contract/account';
import type { SignInInput } from '@salpim/contract/auth';
import { consoleAuthEndpoints } from '@salpim/contract/auth-staff';
import { callApi, refreshSession, withCookieLock } from '../../lib/api';
import { removeAllDrafts } from '../../lib/drafts';
import { API_QUERY_FILTER, queryClient } from '../../lib/queries';
import { useConfirmationStore } from '../../store/confirmation';
import { useSessionStore } from '../../store/session';

type SessionEvent = 'signed-in' | 'signed-out';

let channel: BroadcastChannel | undefined;

function notifyOtherTabs(event: SessionEvent): void {
  channel?.postMessage(event);
}

function clearSession(): void {
  removeAllDrafts();
  useSessionStore.setState({ session: null, hasExpired: false });
}

export async function signIn(body: SignInInput): Promise<void> {
  const session = await withCookieLock(() => callApi(consoleAuthEndpoints.signIn, { body }));
  useSessionStore.setState({ session, hasExpired: false });
  notifyOtherTabs('signed-in');
}

/** Rejects when the server is unreachable, because only the server can remove the cookie. */
export async function signOut(): Promise<void> {
  await withCookieLock(() => callApi(consoleAuthEndpoints.signOut));
  clearSession();
  notifyOtherTabs('signed-out');
}

export async function refreshUser() {
  const user = await callApi(accountEndpoints.getMe);
  useSessionStore.setState(({ session }) =>
    session?.user.id === user.id ? { session: { ...session, user } } : {},
  );
  return user;
}

/** Follows the other tabs, and drops an account's data when it leaves. Returns the cleanup. */
export function watchSession(): () => void {
  channel = new BroadcastChannel('salpim.console.session');
  channel.onmessage = ({ data }: MessageEvent<SessionEvent>) => {
    if (data === 'signed-out') clearSession();
    // After a network failure this tab stays on the sign-in page.
    else refreshSession().catch(() => undefined);
  };
  const unsubscribe = useSessionStore.subscribe(({ session }, previous) => {
    if (session?.user.id === previous.session?.user.id) return;
    queryClient.removeQueries(API_QUERY_FILTER);
    useConfirmationStore.setState({ pending: null });
  });
  return () => {
    channel?.close();
    unsubscribe();
  };
}
