import { addDaysToDate, HOUR_MS } from '@salpim/domain/korea-time';
import { planAlerts } from '@salpim/domain/medications/alert-planner';
import type { Alert } from '@salpim/domain/medications/dose-alerts';
import type { DoseId } from '@salpim/domain/medications/dose-log';
import { toLocalDateTime } from '@salpim/domain/medications/local-time';
import type { Reminder } from '@salpim/domain/medications/reminders';
import { formatClockTime } from '../lib/clock-time';
import { getLanguage, i18next } from '../lib/i18n';
import { coalesceCalls } from '../lib/task-queue';
import { phoneTimeZone } from '../lib/time-zone';
import {
  canNotify,
  type LocalNotification,
  type NotificationBackend,
  type NotificationResponse,
  type Notifier,
} from './notifier';

const TEST_NOTIFICATION_ID = 'test';
export const TEST_DELAY_SECONDS = 5;

const t = i18next.getFixedT(null, 'medications');

function toNotification({
  kind,
  trigger,
  date,
  time,
  reminders,
  isLast,
}: Alert): LocalNotification {
  const labels = reminders.flatMap(({ label }) => label ?? []).join(', ');
  const summary = labels || t('alert.hiddenBody');
  const medicationIds = reminders.map(({ medicationId }) => medicationId);
  return {
    id: [kind, date, time, ...Object.values(trigger)].join('_'),
    title: t(`alert.titles.${kind}`, { time: formatClockTime(time, getLanguage()) }),
    body: isLast ? `${t('alert.openApp')}\n${summary}` : summary,
    trigger,
    doses: kind === 'refill' ? null : { medicationIds, time, date },
  };
}

/** A repeating notification is about the last occurrence of its time before it was delivered. */
function listResponseDoses({ doses, deliveredAt }: NotificationResponse): DoseId[] {
  if (!doses) return [];
  const { medicationIds, time } = doses;
  // The extra hour allows for a delivery just ahead of the minute.
  const [deliveryDate = '', deliveryTime = ''] = toLocalDateTime(
    deliveredAt + HOUR_MS,
    phoneTimeZone,
  ).split('T');
  const date = doses.date ?? addDaysToDate(deliveryDate, deliveryTime < time ? -1 : 0);
  return medicationIds.map((medicationId) => ({ medicationId, date, time }));
}

export function createNotifier(backend: NotificationBackend): Notifier {
  let reminders: Reminder[] = [];

  // Every notification is set again, because the platform lists an alarm as pending even after a
  // force stop, a change of zone or clock, or an exact-alarm grant has made it wrong.
  const applyPlan = coalesceCalls(async () => {
    await backend.registerActions?.();
    const permission = await backend.permissionState();
    const pendingIds = await backend.listPendingIds();
    const notifications = planAlerts(reminders, Date.now(), phoneTimeZone).map(toNotification);
    const keptIds = new Set([TEST_NOTIFICATION_ID, ...notifications.map(({ id }) => id)]);
    const staleIds = pendingIds.filter((id) => !keptIds.has(id));
    await Promise.all(staleIds.map((id) => backend.cancelNotification(id)));
    const requests = notifications.map((item) => backend.scheduleNotification(item));
    // Without permission iOS may refuse them, but on Android they ring once it is granted.
    await (canNotify(permission) ? Promise.all(requests) : Promise.allSettled(requests));
  });

  return {
    schedule(dose) {
      reminders.push(dose);
      return applyPlan();
    },
    cancel(medicationId) {
      reminders = reminders.filter((reminder) => reminder.medicationId !== medicationId);
      return applyPlan();
    },
    async cancelAll() {
      reminders = [];
      await Promise.all([applyPlan(), backend.dismissDelivered()]);
    },
    permissionState: () => backend.permissionState(),
    requestPermission: () => backend.requestPermission(),
    openSettings: () => backend.openSettings(),
    sendTestReminder: () =>
      backend.scheduleNotification({
        id: TEST_NOTIFICATION_ID,
        title: t('alert.testTitle'),
        body: t('alert.testBody'),
        trigger: { type: 'once', instant: Date.now() + TEST_DELAY_SECONDS * 1000 },
        doses: null,
      }),
    subscribeToResponses: (listener) =>
      backend.subscribeToResponses((response) => {
        const { notificationId, deliveredAt, action } = response;
        const id = [notificationId, deliveredAt, action].join('/');
        listener({ id, action, doses: listResponseDoses(response) });
      }),
  };
}
