import type { User } from '@salpim/contract/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { useSessionStore, useUser } from '../../store/session';
import { PendingDeletionCard } from './PendingDeletionCard';
import { SignInPrompt } from './SignInPrompt';

interface AccountGateProps {
  title: string;
  children: (user: User) => ReactNode;
}

/** Shows a screen to an active account. It stays mounted while the session is expired, with its input. */
export function AccountGate({ title, children }: AccountGateProps) {
  const { t } = useTranslation('account');
  const user = useUser();
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const owner = user ?? expiredUser;

  if (user?.deletionRequestedAt) {
    return (
      <Screen title={title}>
        <PendingDeletionCard requestedAt={user.deletionRequestedAt} />
      </Screen>
    );
  }
  return (
    <>
      {owner && (
        <View key={owner.id} style={user ? styles.shown : styles.hidden}>
          {children(owner)}
        </View>
      )}
      {!user && (
        <Screen title={title}>
          <SignInPrompt
            icon="person"
            title={t('signInRequired.title')}
            message={t('signInRequired.message')}
          />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
