import { authEndpoints, type Session, type SignInInput } from '@salpim/contract/auth';
import { callApi } from '../../lib/api';
import { i18next } from '../../lib/i18n';
import { requestConfirmation } from '../../store/confirmation';
import {
  clearSession,
  getDataOwnerId,
  getSession,
  saveSession,
  setDataOwnerId,
} from '../../store/session';
import { flushMedicationChanges } from '../medications/local-data';
import { clearBrowsingData, clearLocalData } from './local-data';

const t = i18next.getFixedT(null, 'account');

/** Signing out must work offline. A token that the server was not told about expires unused. */
function revokeSession({ refreshToken }: Session): void {
  callApi(authEndpoints.signOut, { body: { refreshToken } }).catch(() => undefined);
}

export async function requestCode(email: string): Promise<void> {
  await callApi(authEndpoints.requestCode, { body: { email } });
}

export async function signIn(body: SignInInput): Promise<void> {
  const session = await callApi(authEndpoints.signIn, { body });
  const dataOwnerId = await getDataOwnerId();
  // The medication store tracks its own owner, so that it can keep that account's unsent changes.
  if (dataOwnerId && dataOwnerId !== session.user.id) await clearBrowsingData();
  await setDataOwnerId(session.user.id);
  await saveSession(session);
}

export async function removeAccountData(): Promise<void> {
  await clearLocalData();
  await setDataOwnerId(null);
}

/** Resolves false if some changes could not be sent and the user chose to keep them. */
export async function signOut(): Promise<boolean> {
  const isPendingDeletion = Boolean(getSession()?.user.deletionRequestedAt);
  const canDiscardData =
    isPendingDeletion ||
    (await flushMedicationChanges()) ||
    (await requestConfirmation({
      title: t('signOut.unsentTitle'),
      message: t('signOut.unsentMessage'),
      confirmLabel: t('signOut.unsentConfirm'),
      isDestructive: true,
    }));
  if (!canDiscardData) return false;

  const session = getSession();
  // The session goes first, so that no sync can restore what is cleared next.
  await clearSession('signed-out');
  if (session) revokeSession(session);
  await removeAccountData();
  return true;
}
