import { addDaysToDate, getWeekday } from '@salpim/domain/korea-time';
import type { AlertTrigger } from '@salpim/domain/medications/dose-alerts';
import {
  joinDateTime,
  listDates,
  toInstant,
  toLocalDate,
} from '@salpim/domain/medications/local-time';
import { createNotifier } from '@salpim/mobile/device/create-notifier';
import {
  REMINDER_ACTIONS,
  type LocalNotification,
  type NotificationResponse,
  type ReminderAction,
} from '@salpim/mobile/device/notifier';
import { i18next } from '@salpim/mobile/lib/i18n';
import { phoneTimeZone } from '@salpim/mobile/lib/time-zone';
import { clearBanners, showBanner } from './notification-banner';

const POLL_INTERVAL_MS = 1000;
const PERMISSION_STATES = { granted: 'granted', denied: 'denied', prompt: 'undetermined' } as const;

const pending = new Map<string, { notification: LocalNotification; ringsAt: number }>();
const listeners = new Set<(response: NotificationResponse) => void>();

function getNextInstant(trigger: AlertTrigger): number {
  if (trigger.type === 'once') return trigger.instant;
  const today = toLocalDate(Date.now(), phoneTimeZone);
  const instants = listDates(today, addDaysToDate(today, 7))
    .filter((date) => trigger.type === 'daily' || getWeekday(date) === trigger.weekday)
    .map((date) => toInstant(joinDateTime(date, trigger.time), phoneTimeZone));
  return Math.min(...instants.filter((instant) => instant > Date.now()));
}

function addPending(notification: LocalNotification): void {
  pending.set(notification.id, { notification, ringsAt: getNextInstant(notification.trigger) });
}

function showNotification({ id, title, body, doses }: LocalNotification): void {
  const deliveredAt = Date.now();
  const sendResponse = (action: ReminderAction) =>
    listeners.forEach((listener) => listener({ notificationId: id, action, deliveredAt, doses }));
  showBanner(
    { label: `${title}\n${body}`, onPress: () => sendResponse('open') },
    (doses ? REMINDER_ACTIONS : []).map((action) => ({
      label: i18next.t(`alert.actions.${action}`, { ns: 'medications' }),
      onPress: () => sendResponse(action),
    })),
  );
  if (document.hidden) new Notification(title, { body }).onclick = () => window.focus();
}

function deliverDueNotifications(): void {
  for (const [id, { notification, ringsAt }] of [...pending]) {
    if (ringsAt > Date.now()) continue;
    if (notification.trigger.type === 'once') pending.delete(id);
    else addPending(notification);
    showNotification(notification);
  }
}

// Polling follows the wall clock through a laptop's sleep, which one long timeout does not.
setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

export const browserNotifier = createNotifier({
  async permissionState() {
    return PERMISSION_STATES[(await navigator.permissions.query({ name: 'notifications' })).state];
  },
  async requestPermission() {
    await Notification.requestPermission();
  },
  openSettings() {
    showBanner({ label: 'Allow notifications in the site settings, beside the address bar.' });
    return Promise.resolve();
  },
  listPendingIds() {
    deliverDueNotifications();
    return Promise.resolve([...pending.keys()]);
  },
  scheduleNotification: (notification) => Promise.resolve(addPending(notification)),
  cancelNotification(id) {
    pending.delete(id);
    return Promise.resolve();
  },
  dismissDelivered: () => Promise.resolve(clearBanners()),
  subscribeToResponses(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
});
