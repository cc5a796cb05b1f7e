'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/ui/QueryView';
import { SignInPage } from '../sign-in/SignInPage';
import { canUseConsole, NoAccessPage } from './NoAccessPage';
import { useCurrentUser, useSessionRestore } from './queries';
import { Shell } from './Shell';
import { StandalonePage } from './StandalonePage';

/** Shows sign-in at the requested address, so that signing in lands on that page. */
export function SessionGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('session');
  const sessionRestore = useSessionRestore();
  const user = useCurrentUser();

  // The Secure refresh cookie and Web Locks exist only in a secure context.
  if (!window.isSecureContext) {
    return <StandalonePage title={t('insecureTitle')} description={t('insecureMessage')} />;
  }
  if (!user) return <QueryView query={sessionRestore}>{() => <SignInPage />}</QueryView>;
  if (!canUseConsole(user)) return <NoAccessPage user={user} />;
  return (
    <Shell key={user.id} user={user}>
      {children}
    </Shell>
  );
}
