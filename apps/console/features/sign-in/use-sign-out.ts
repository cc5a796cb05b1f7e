import { useTranslation } from 'react-i18next';
import { hasDrafts } from '../../lib/drafts';
import { useApiAction } from '../../lib/queries';
import { confirmAction } from '../../store/confirmation';
import { signOut } from './session';

/** Returns a handler that signs out, after a confirmation if that would discard drafts. */
export function useSignOut() {
  const { t } = useTranslation('session');
  const { mutate } = useApiAction({ submit: signOut });
  return () => {
    if (!hasDrafts()) return mutate();
    confirmAction(
      {
        title: t('signOutTitle'),
        message: t('signOutMessage'),
        confirmLabel: t('signOut'),
        isDestructive: true,
      },
      mutate,
    );
  };
}
