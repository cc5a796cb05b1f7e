import { ApiError, NetworkError } from '@salpim/contract/client';
import { commonErrors } from '@salpim/contract/errors';
import { i18next } from './i18n';

export function isOfflineError(error: unknown): boolean {
  return error instanceof NetworkError && error.reason === 'unreachable';
}

export function isConflictError(error: unknown): boolean {
  return error instanceof ApiError && error.code === commonErrors.edit_conflict.code;
}

export function getErrorMessage(error: unknown): string {
  // The server's message asks for a reload, but the console refetches by itself.
  if (isConflictError(error)) return i18next.t('error.conflict');
  // Search text belongs to no form, so its error has no field to appear beside.
  if (error instanceof ApiError) return error.fields.q ?? error.message;
  if (error instanceof NetworkError) {
    return i18next.t(error.reason === 'timeout' ? 'error.timeout' : 'error.offline');
  }
  return i18next.t('error.unexpected');
}
