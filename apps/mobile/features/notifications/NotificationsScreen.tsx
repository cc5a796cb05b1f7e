import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { FixedScreen } from '../../components/ui/Screen';
import { AccountGate } from '../account/AccountGate';
import { refreshUser } from '../account/queries';
import { NotificationCard } from './NotificationCard';
import { useMarkAllRead, useNotifications, useUnreadCount } from './queries';

function NotificationList({ userId }: { userId: string }) {
  const { t } = useTranslation('account');
  const notifications = useNotifications(userId);
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();

  // A notification may report a verification or a refund, which change the user.
  useEffect(() => void refreshUser(), [unreadCount]);

  return (
    <FixedScreen
      title={t('notifications.title')}
      headerActions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              onPress={() => markAllRead.mutate()}
            />
          )}
          <IconButton
            icon="settings-outline"
            label={t('notifications.settings')}
            onPress={() => router.push('/settings/notifications')}
          />
        </>
      }
    >
      <PagedList
        query={notifications}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={{
          icon: 'notifications',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </FixedScreen>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('account');
  return (
    <AccountGate title={t('notifications.title')}>
      {(user) => <NotificationList userId={user.id} />}
    </AccountGate>
  );
}
