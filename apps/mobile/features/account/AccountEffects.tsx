import { authErrors } from '@salpim/contract/auth';
import type { ApiError } from '@salpim/contract/client';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { subscribeToApiErrors } from '../../lib/api';
import { showErrorToast } from '../../lib/errors';
import { useLanguage } from '../../lib/i18n';
import { clearCachedQueries } from '../../lib/offline-cache';
import { queryClient } from '../../lib/query-client';
import { getSession, useSessionStore, useUser } from '../../store/session';
import { useWelcomeOnFirstRun } from '../welcome/use-welcome-on-first-run';
import { clearLocalData } from './local-data';
import { refreshUser, updateUser } from './queries';
import { removeAccountData } from './session-actions';

type SessionState = ReturnType<typeof useSessionStore.getState>;

function handleSessionChange(state: SessionState, previousState: SessionState): void {
  const user = state.session?.user;
  const previousUser = previousState.session?.user;
  if (previousUser && previousUser.id !== user?.id) {
    clearCachedQueries().catch(showErrorToast);
  } else if (
    user &&
    !user.deletionRequestedAt &&
    (!previousUser || previousUser.deletionRequestedAt)
  ) {
    // What a guest has cached is public, so it can stay on screen while it is refetched.
    void queryClient.invalidateQueries();
  }
  if (state.expiredUser && !previousState.expiredUser) router.push('/sign-in');
}

function handleApiError(error: ApiError): void {
  if (error.code === authErrors.account_erased.code) {
    showErrorToast(error);
    removeAccountData().catch(showErrorToast);
  } else if (error.status === 403) {
    // The role, verification or deletion state may have been changed from another device.
    void refreshUser();
  }
}

function refreshUserWhenActive(isActive: boolean): void {
  if (isActive) void refreshUser();
}

export function AccountEffects() {
  const user = useUser();
  const userId = user?.id;
  const isPendingDeletion = Boolean(user?.deletionRequestedAt);
  const language = useLanguage();

  useWelcomeOnFirstRun();
  useEffect(() => useSessionStore.subscribe(handleSessionChange), []);
  useEffect(() => subscribeToApiErrors(handleApiError), []);
  useEffect(() => focusManager.subscribe(refreshUserWhenActive), []);
  useEffect(() => onlineManager.subscribe(refreshUserWhenActive), []);
  useEffect(() => void refreshUser(), []);

  useEffect(() => {
    if (isPendingDeletion) clearLocalData().catch(showErrorToast);
  }, [isPendingDeletion]);

  // The server writes e-mail in this language. After a failure, the next start sends it again.
  useEffect(() => {
    if (!userId || isPendingDeletion || getSession()?.user.language === language) return;
    updateUser({ language }).catch(() => undefined);
  }, [userId, isPendingDeletion, language]);

  return null;
}
