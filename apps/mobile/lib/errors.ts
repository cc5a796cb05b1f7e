import { ApiError, NetworkError } from '@salpim/contract/client';
import { showToast } from '../store/toast';
import { i18next } from './i18n';

export function isOfflineError(error: unknown): boolean {
  return error instanceof NetworkError && error.reason === 'unreachable';
}

/** True also for a malformed id, which can only come from a broken link. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || 'id' in error.fields);
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof NetworkError)
    return i18next.t(error.reason === 'timeout' ? 'error.timeout' : 'offline.toast');
  return i18next.t('error.unexpected');
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}
