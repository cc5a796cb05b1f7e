import { groupItems } from '../collections';
import { planDoseAlerts, type Alert } from './dose-alerts';
import { joinDateTime, toInstant, type TimeZone } from './local-time';
import type { RefillReminder, Reminder, SnoozeReminder } from './reminders';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const ALERT_BUDGET = 60;
const MAX_SNOOZE_ALERTS = 20;
const MAX_REFILL_ALERTS = 4;

/** Groups reminders that ring once, and returns the future ones, soonest first. */
function planDatedAlerts(
  datedReminders: (SnoozeReminder | RefillReminder)[],
  now: number,
  zone: TimeZone,
): Alert[] {
  const getInstant = (reminder: SnoozeReminder | RefillReminder) =>
    reminder.kind === 'snooze'
      ? reminder.ringsAt
      : toInstant(joinDateTime(reminder.date, reminder.time), zone);
  const groups = groupItems(
    datedReminders,
    (reminder) => `${reminder.date}/${reminder.time}/${getInstant(reminder)}`,
  );
  return [...groups.values()]
    .map((reminders) => {
      const [{ kind, date, time }] = reminders;
      const trigger = { type: 'once', instant: getInstant(reminders[0]) } as const;
      return { kind, trigger, date, time, reminders };
    })
    .filter(({ trigger }) => trigger.instant > now)
    .sort((first, second) => first.trigger.instant - second.trigger.instant);
}

export function planAlerts(reminders: Reminder[], now: number, zone: TimeZone): Alert[] {
  const snoozes = reminders.filter((reminder) => reminder.kind === 'snooze');
  const refills = reminders.filter((reminder) => reminder.kind === 'refill');
  const doses = reminders.filter((reminder) => reminder.kind === 'dose');
  const datedAlerts = [
    ...planDatedAlerts(snoozes, now, zone).slice(0, MAX_SNOOZE_ALERTS),
    ...planDatedAlerts(refills, now, zone).slice(0, MAX_REFILL_ALERTS),
  ];
  const doseAlerts = planDoseAlerts(doses, ALERT_BUDGET - datedAlerts.length, { now, zone });
  return [...doseAlerts, ...datedAlerts];
}
