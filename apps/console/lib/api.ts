import { authErrors } from '@salpim/contract/auth';
import { consoleAuthEndpoints } from '@salpim/contract/auth-staff';
import { ApiError, createApiClient, type CallApi } from '@salpim/contract/client';
import { getSession, useSessionStore } from '../store/session';
import { removeAllDrafts } from './drafts';
import { getLanguage } from './i18n';

/**
 * Tabs share one rotating refresh cookie. Without the lock, a slow response could restore a rotated
 * token, whose reuse ends the session.
 */
export async function withCookieLock<Result>(request: () => Promise<Result>): Promise<Result> {
  return await navigator.locks.request('salpim.console.refresh-cookie', request);
}

/** Resolves true if the same account is still signed in, so that a request may be retried. */
export async function refreshSession(): Promise<boolean> {
  const previousUserId = getSession()?.user.id;
  try {
    const session = await withCookieLock(() => callApi(consoleAuthEndpoints.refresh));
    useSessionStore.setState({ session, hasExpired: false });
    return session.user.id === previousUserId;
  } catch (error) {
    // Only the server's refusal ends a session; a network failure never does.
    if (!(error instanceof ApiError && error.status === 401)) throw error;
    if (error.code === authErrors.account_erased.code) removeAllDrafts();
    if (getSession()) useSessionStore.setState({ session: null, hasExpired: true });
    return false;
  }
}

export const callApi: CallApi = createApiClient({
  getBaseUrl: () => location.origin,
  getLanguage,
  getAccessToken: () => getSession()?.accessToken ?? null,
  refreshSession,
});
