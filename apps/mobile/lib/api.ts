import { authEndpoints, authErrors } from '@salpim/contract/auth';
import { ApiError, createApiClient, type CallApi } from '@salpim/contract/client';
import { getDevice } from '../device/device';
import { clearSession, getSession, saveSession } from '../store/session';
import { getLanguage } from './i18n';

type ApiErrorListener = (error: ApiError) => void;

const errorListeners = new Set<ApiErrorListener>();

export function subscribeToApiErrors(listener: ApiErrorListener): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

async function refreshSession(): Promise<boolean> {
  const refreshToken = getSession()?.refreshToken;
  if (!refreshToken) return false;

  const result = await callApi(authEndpoints.refresh, { body: { refreshToken } }).catch(
    (error: unknown) => {
      // Only the server's refusal ends a session; a network failure never does.
      if (error instanceof ApiError && error.status === 401) return error;
      throw error;
    },
  );
  const hasSignedOutMeanwhile = getSession()?.refreshToken !== refreshToken;
  if (hasSignedOutMeanwhile) return false;

  if (result instanceof ApiError) {
    await clearSession(result.code === authErrors.account_erased.code ? 'signed-out' : 'expired');
    return false;
  }
  await saveSession(result);
  return true;
}

export const callApi: CallApi = createApiClient({
  getBaseUrl: () => getDevice().apiUrl,
  getLanguage,
  getAccessToken: () => getSession()?.accessToken ?? null,
  refreshSession,
  onApiError: (error) => errorListeners.forEach((listener) => listener(error)),
});
