import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Deferred } from '../../components/ui/Deferred';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { requestConfirmation } from '../../store/confirmation';
import { useRefetchOnFocus } from '../../lib/use-refetch-on-focus';
import { useUser } from '../../store/session';
import { showToast } from '../../store/toast';
import { AboutMenu, HealthMenu, SettingsMenu, WorkMenu } from './me-menus';
import { GuestHero, UserHero } from './MeHero';
import { PendingDeletionCard } from './PendingDeletionCard';
import { refreshUser } from './queries';
import { signOut } from './session-actions';

function SignOutButton({ needsConfirmation }: { needsConfirmation: boolean }) {
  const { t } = useTranslation('account');
  const signingOut = useMutation({
    mutationFn: signOut,
    onSuccess: (isSignedOut) => {
      if (isSignedOut) showToast(t('signOut.done'));
    },
  });
  const confirmSignOut = async () => {
    const question = {
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    };
    if (!needsConfirmation || (await requestConfirmation(question))) signingOut.mutate();
  };
  return (
    <Button
      variant="outline"
      icon="log-out-outline"
      label={t('signOut.action')}
      isLoading={signingOut.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}

export function MeScreen() {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const isActive = user !== null && !user.deletionRequestedAt;
  const hasWork = isActive && (user.role !== 'member' || user.doctor !== null);
  useEffect(() => void refreshUser(), []);
  useRefetchOnFocus(refreshUser);

  return (
    <Screen
      // Remounting scrolls to the top, where a change of account state is shown.
      key={`${user?.id}:${isActive}`}
      isTab
      title={t('common:tabs.me')}
      headerTone="brand"
      hero={user ? <UserHero user={user} /> : <GuestHero />}
      onRefresh={refreshUser}
    >
      <Deferred>
        {user?.deletionRequestedAt ? (
          <PendingDeletionCard requestedAt={user.deletionRequestedAt} />
        ) : (
          <>
            {hasWork && <WorkMenu user={user} />}
            <HealthMenu />
            <SettingsMenu />
            {isActive && !hasWork && <WorkMenu user={user} />}
          </>
        )}
        <AboutMenu canExport={isActive} />
        {user && (
          <Column>
            <SignOutButton needsConfirmation={isActive} />
            {isActive && (
              <Button
                variant="dangerTinted"
                label={t('deletion.title')}
                onPress={() => router.push('/settings/deletion')}
              />
            )}
          </Column>
        )}
      </Deferred>
    </Screen>
  );
}
