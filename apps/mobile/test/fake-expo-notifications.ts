// Stands in for expo-notifications, with the limits and quirks of its native code.
import { Platform } from 'react-native';

const PENDING_LIMIT = 64;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' };

const createState = () => ({
  pending: new Map(),
  /** Every notification that was shown, oldest first. */
  delivered: [],
  /** The identifiers of the notifications that are still in the tray. */
  presentedIds: new Set(),
  peakPendingCount: 0,
  scheduleCallCount: 0,
  permission: { granted: true, canAskAgain: true },
  channels: new Map(),
  categories: new Map(),
  handler: null,
  listeners: new Set(),
  lastResponse: null,
});

export const notificationCenter = createState();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createState());
}

const getOffsetMs = (instant: number) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;

function getNextInstant(trigger, after: number): number {
  if (trigger.type === 'date') return trigger.date;
  const minuteOfDay = trigger.hour * 60 + trigger.minute;
  for (let day = Math.floor(after / DAY_MS) - 1; ; day++) {
    const wallTime = day * DAY_MS + minuteOfDay * MINUTE_MS;
    const instant = wallTime - getOffsetMs(wallTime - getOffsetMs(wallTime));
    const isOnWeekday =
      trigger.type === 'daily' || new Date(wallTime).getUTCDay() + 1 === trigger.weekday;
    if (instant > after && isOnWeekday) return instant;
  }
}

const listPendingSoonestFirst = () =>
  [...notificationCenter.pending.values()].sort((first, second) => first.instant - second.instant);

/** Moves the fake clock to `endInstant`, and returns the notifications that were shown on the way. */
export function runClockUntil(endInstant: number) {
  const { pending, delivered, presentedIds, listeners, handler, permission } = notificationCenter;
  const firstIndex = delivered.length;
  for (
    let [next] = listPendingSoonestFirst();
    next?.instant <= endInstant;
    [next] = listPendingSoonestFirst()
  ) {
    const { request, instant } = next;
    const isAppOpen = listeners.size > 0;
    if (permission.granted && (!isAppOpen || handler)) {
      delivered.push({ request, instant, ...request.content });
      presentedIds.add(request.identifier);
    }
    if (request.trigger.type === 'date') pending.delete(request.identifier);
    else next.instant = getNextInstant(request.trigger, instant);
  }
  jest.setSystemTime(endInstant);
  return delivered.slice(firstIndex);
}

export function pressAction({ request, instant }, actionIdentifier: string) {
  const { categories, listeners } = notificationCenter;
  const { options } = categories
    .get(request.content.categoryIdentifier)
    .find(({ identifier }) => identifier === actionIdentifier);
  if (listeners.size === 0 && !options.opensAppToForeground) return;
  const date = Platform.OS === 'ios' ? instant / 1000 : instant;
  const response = { actionIdentifier, notification: { request, date } };
  notificationCenter.lastResponse = response;
  listeners.forEach((listener) => listener(response));
}

export async function scheduleNotificationAsync(input) {
  const { pending, channels, permission } = notificationCenter;
  const request = JSON.parse(JSON.stringify(input));
  const instant = getNextInstant(request.trigger, Date.now());
  if (Platform.OS === 'ios' && !permission.granted)
    throw new Error('Notifications are not authorised');
  if (instant <= Date.now()) throw new Error('The trigger date is in the past');
  if (Platform.OS === 'android' && !channels.has(request.trigger.channelId)) {
    throw new Error(`Unknown channelId ${request.trigger.channelId}`);
  }
  pending.set(request.identifier, { request, instant });
  notificationCenter.scheduleCallCount++;
  notificationCenter.peakPendingCount = Math.max(notificationCenter.peakPendingCount, pending.size);
  if (pending.size > PENDING_LIMIT)
    pending.delete(listPendingSoonestFirst().at(-1).request.identifier);
  return request.identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return [...notificationCenter.pending.values()].map(({ request }) => request);
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  notificationCenter.pending.delete(identifier);
}

export async function dismissNotificationAsync(identifier: string) {
  notificationCenter.presentedIds.delete(identifier);
}

export async function dismissAllNotificationsAsync() {
  notificationCenter.presentedIds.clear();
}

export async function getPermissionsAsync() {
  return notificationCenter.permission;
}

export async function requestPermissionsAsync() {
  const { permission, channels } = notificationCenter;
  const canPrompt = permission.canAskAgain && (Platform.OS === 'ios' || channels.size > 0);
  if (canPrompt) permission.granted = true;
  return permission;
}

export async function setNotificationChannelAsync(id: string, channel) {
  const { channels } = notificationCenter;
  channels.set(id, { ...channel, importance: channels.get(id)?.importance ?? channel.importance });
  return channels.get(id);
}

export async function setNotificationCategoryAsync(id: string, actions) {
  notificationCenter.categories.set(id, actions);
}

export function setNotificationHandler(handler) {
  notificationCenter.handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationCenter.listeners.add(listener);
  return { remove: () => notificationCenter.listeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return notificationCenter.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationCenter.lastResponse = null;
}
