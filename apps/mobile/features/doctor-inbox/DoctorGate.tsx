import { hasAccess } from '@salpim/contract/access';
import { commonErrors } from '@salpim/contract/errors';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useLanguage } from '../../lib/i18n';
import { useUser } from '../../store/session';
import { refreshUser } from '../account/queries';
import { SignInPrompt } from '../account/SignInPrompt';

/** Renders `children` for a verified doctor, and a screen that says why not for anyone else. */
export function DoctorGate({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation('doctor');
  const language = useLanguage();
  const user = useUser();

  // The licence may have been verified or revoked since the profile was stored.
  useEffect(() => void refreshUser(), []);

  if (user && hasAccess(user, 'doctor')) return children;
  return (
    <Screen title={title}>
      {user ? (
        <EmptyState
          icon="shield-half"
          tone="amber"
          title={t('unverifiedTitle')}
          message={commonErrors.doctor_unverified[language]}
          action={{ label: t('openApplication'), onPress: () => router.push('/doctor/apply') }}
        />
      ) : (
        <SignInPrompt icon="medkit" title={t('signInTitle')} />
      )}
    </Screen>
  );
}
