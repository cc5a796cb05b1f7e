import { MAX_UNREAD_COUNT } from '@salpim/contract/notifications';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { useUnreadCount } from './queries';

export function NotificationBell() {
  const { t } = useTranslation('account');
  const palette = usePalette();
  const count = useUnreadCount();
  const unreadCount = count < MAX_UNREAD_COUNT ? String(count) : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={
          count > 0 ? t('notifications.bellWithUnread', { unreadCount }) : t('notifications.title')
        }
        onPress={() => router.push('/notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: palette.solidDanger }]}>
          <Text variant="caption" color="onSolid" allowFontScaling={false}>
            {unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -4,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
