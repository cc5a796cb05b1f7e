import type { User } from '@salpim/contract/user';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useUser } from '../../store/session';
import { updateUser } from '../account/queries';
import { ReminderSettings } from '../medications/ReminderSettings';

function EmailSwitch({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const update = useMutation({
    mutationFn: (emailNotifications: boolean) => updateUser({ emailNotifications }),
  });
  return (
    <SwitchRow
      label={t('notifications.email')}
      description={t('notifications.emailHint', { email: user.email })}
      value={update.isPending ? update.variables : user.emailNotifications}
      isDisabled={update.isPending}
      onChange={update.mutate}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  return (
    <Screen title={t('notifications.settings')}>
      <ReminderSettings />
      <Section title={t('notifications.news')}>
        <RowGroup>
          {user ? (
            <EmailSwitch user={user} />
          ) : (
            <ListRow
              icon="mail"
              title={t('common:signIn')}
              subtitle={t('notifications.emailGuest')}
              onPress={() => router.push('/sign-in')}
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
