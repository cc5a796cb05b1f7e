import type { AlertTrigger } from '@salpim/domain/medications/dose-alerts';
import { openSettings as openAppSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import { i18next } from '../../lib/i18n';
import { createNotifier } from '../create-notifier';
import {
  REMINDER_ACTIONS,
  type AlertDoses,
  type NotificationBackend,
  type NotificationResponse,
  type PermissionState,
} from '../notifier';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'dose';

// iOS rejects a one-off trigger whose time has passed when the call reaches it.
const MIN_LEAD_TIME_MS = 2000;

const t = i18next.getFixedT(null, 'medications');

/** Android fixes a channel's importance at creation, and needs a channel before it will prompt. */
async function registerChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('alert.channel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function getPermissionState(): Promise<PermissionState> {
  const channel = await registerChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  return Platform.OS === 'android' && !(await canScheduleExactAlarms()) ? 'inexact' : 'granted';
}

function toTriggerInput(trigger: AlertTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'once') {
    const date = Math.max(trigger.instant, Date.now() + MIN_LEAD_TIME_MS);
    return { type: DATE, date, channelId: CHANNEL_ID };
  }
  const [hour = 0, minute = 0] = trigger.time.split(':').map(Number);
  if (trigger.type === 'daily') return { type: DAILY, hour, minute, channelId: CHANNEL_ID };
  // The library numbers weekdays from 1, Sunday.
  return { type: WEEKLY, weekday: trigger.weekday + 1, hour, minute, channelId: CHANNEL_ID };
}

function toResponse({
  notification,
  actionIdentifier,
}: Notifications.NotificationResponse): NotificationResponse {
  const { identifier, content } = notification.request;
  return {
    notificationId: identifier,
    action: REMINDER_ACTIONS.find((action) => action === actionIdentifier) ?? 'open',
    // The library reports seconds on iOS and milliseconds on Android.
    deliveredAt: Platform.OS === 'ios' ? notification.date * 1000 : notification.date,
    doses: (content.data?.doses as AlertDoses | undefined) ?? null,
  };
}

export const expoNotificationBackend: NotificationBackend = {
  permissionState: getPermissionState,

  async requestPermission() {
    await registerChannel();
    await Notifications.requestPermissionsAsync();
  },

  async openSettings() {
    if (Platform.OS !== 'android') return openAppSettings();
    await openSettings((await getPermissionState()) === 'inexact' ? 'alarms' : 'notifications');
  },

  async registerActions() {
    // An action that does not open the app is lost when the app is not running.
    await Notifications.setNotificationCategoryAsync(
      CATEGORY_ID,
      REMINDER_ACTIONS.map((action) => ({
        identifier: action,
        buttonTitle: t(`alert.actions.${action}`),
        options: { opensAppToForeground: true },
      })),
    );
  },

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async scheduleNotification({ id, title, body, trigger, doses }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        ...(doses && { categoryIdentifier: CATEGORY_ID, data: { doses } }),
      },
      trigger: toTriggerInput(trigger),
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToResponses(listener) {
    // Without a handler, nothing shows while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    const handleResponse = (response: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      // Android leaves a notification in the tray after one of its buttons is pressed.
      void Notifications.dismissNotificationAsync(response.notification.request.identifier);
      listener(toResponse(response));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};

export const nativeNotifier = createNotifier(expoNotificationBackend);
