import type { IsoDate } from '@salpim/domain/korea-time';
import type { AlertTrigger } from '@salpim/domain/medications/dose-alerts';
import type { DoseId } from '@salpim/domain/medications/dose-log';
import type { ClockTime } from '@salpim/domain/medications/local-time';
import type { Reminder } from '@salpim/domain/medications/reminders';

export const REMINDER_ACTIONS = ['taken', 'skip', 'snooze'] as const;
export type ReminderAction = (typeof REMINDER_ACTIONS)[number] | 'open';

/** `inexact` means that notifications are allowed, but Android may delay them. */
export type PermissionState = 'granted' | 'inexact' | 'undetermined' | 'denied';

export function canNotify(state: PermissionState): boolean {
  return state === 'granted' || state === 'inexact';
}

export interface ReminderResponse {
  /** The same for a response that the platform delivers twice. */
  id: string;
  action: ReminderAction;
  doses: DoseId[];
}

/**
 * Rings reminders as local notifications. Reminders are held in memory, so the app schedules all of
 * them after each start. Calls made in the same tick reach the platform as one plan.
 */
export interface Notifier {
  schedule(dose: Reminder): Promise<void>;
  cancel(medicationId: string): Promise<void>;
  /** Also removes the notifications that have been delivered. */
  cancelAll(): Promise<void>;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  /** Opens the settings page that fixes the current `permissionState`. */
  openSettings(): Promise<void>;
  sendTestReminder(): Promise<void>;
  /** Also reports the response that started the app. Returns the function that unsubscribes. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
}

export interface AlertDoses {
  medicationIds: string[];
  time: ClockTime;
  /** Null on a repeating notification. */
  date: IsoDate | null;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  trigger: AlertTrigger;
  /** A notification with doses offers the `REMINDER_ACTIONS`. */
  doses: AlertDoses | null;
}

export interface NotificationResponse {
  notificationId: string;
  action: ReminderAction;
  deliveredAt: number;
  doses: AlertDoses | null;
}

/** The platform calls from which `createNotifier` builds a `Notifier`. */
export interface NotificationBackend extends Pick<
  Notifier,
  'permissionState' | 'requestPermission' | 'openSettings'
> {
  /** Runs before notifications are scheduled, so that their buttons follow the app's language. */
  registerActions?(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissDelivered(): Promise<void>;
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
