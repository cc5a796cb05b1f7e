import { addDaysToDate, getWeekday, type IsoDate } from '../korea-time';
import { compareStrings, groupItems } from '../collections';
import { WEEKDAYS } from '../opening-hours';
import {
  joinDateTime,
  listDates,
  toInstant,
  toLocalDate,
  type ClockTime,
  type TimeZone,
} from './local-time';
import { hasEnded, occursOn } from './medication';
import type { DoseReminder, Reminder } from './reminders';

export type AlertTrigger =
  | { type: 'daily'; time: ClockTime }
  | { type: 'weekly'; time: ClockTime; weekday: number }
  | { type: 'once'; instant: number };

/** One notification, for every reminder of one kind at one minute. */
export interface Alert {
  kind: Reminder['kind'];
  trigger: AlertTrigger;
  time: ClockTime;
  /** Null for a repeating trigger. */
  date: IsoDate | null;
  reminders: Reminder[];
  /** Later doses did not fit the budget, so this alert must ask for the app to be opened. */
  isLast?: boolean;
}

interface DosePlan {
  alerts: Alert[];
  /** Every dose up to this instant has an alert. */
  horizon: number;
}

interface PlanTime {
  now: number;
  zone: TimeZone;
}

function ringsOn(reminder: DoseReminder, date: IsoDate): boolean {
  return occursOn(reminder, date) && !reminder.excludedDates.includes(date);
}

/** A repeating trigger has no start, end or exception, so its doses must have none either. */
function listRepeatingAlerts(
  time: ClockTime,
  slot: DoseReminder[],
  { now, zone }: PlanTime,
): Alert[] {
  const today = toLocalDate(now, zone);
  const firstDate = addDaysToDate(today, toInstant(joinDateTime(today, time), zone) > now ? 0 : 1);
  const unfinished = slot.filter((reminder) => !hasEnded(reminder, firstDate));

  const weeklyAlerts = listDates(firstDate, addDaysToDate(firstDate, 6)).flatMap(
    (date): Alert[] => {
      const weekday = getWeekday(date);
      const reminders = unfinished.filter(
        (reminder) => reminder.daysOfWeek.includes(weekday) && !hasEnded(reminder, date),
      );
      const canRepeat = reminders.every((reminder) => !reminder.endDate && ringsOn(reminder, date));
      if (reminders.length === 0 || !canRepeat) return [];
      return [
        { kind: 'dose', trigger: { type: 'weekly', time, weekday }, time, date: null, reminders },
      ];
    },
  );

  const isSameEveryDay =
    weeklyAlerts.length === WEEKDAYS.length &&
    weeklyAlerts.every(({ reminders }) => reminders.length === unfinished.length);
  if (!isSameEveryDay) return weeklyAlerts;
  return [
    { kind: 'dose', trigger: { type: 'daily', time }, time, date: null, reminders: unfinished },
  ];
}

/** Narrows each reminder to the weekdays on which no repeating alert rings for it. */
function listUncoveredReminders(reminders: DoseReminder[], repeatingAlerts: Alert[]) {
  const isCovered = (time: ClockTime, weekday: number) =>
    repeatingAlerts.some(
      (alert) =>
        alert.time === time &&
        (alert.trigger.type !== 'weekly' || alert.trigger.weekday === weekday),
    );
  return reminders
    .map((reminder) => ({
      ...reminder,
      daysOfWeek: reminder.daysOfWeek.filter((weekday) => !isCovered(reminder.time, weekday)),
    }))
    .filter(({ daysOfWeek }) => daysOfWeek.length > 0);
}

/** Returns the first date from `date` on which some reminder has started and not ended. */
function findActiveDate(reminders: DoseReminder[], date: IsoDate): IsoDate | undefined {
  return reminders
    .filter((reminder) => !hasEnded(reminder, date))
    .map(({ startDate }) => (startDate > date ? startDate : date))
    .sort()[0];
}

function listOneOffAlerts(allReminders: DoseReminder[], limit: number, { now, zone }: PlanTime) {
  const alerts: (Alert & { trigger: { type: 'once' } })[] = [];
  let date = findActiveDate(allReminders, toLocalDate(now, zone));
  while (date && alerts.length < limit) {
    const alertDate = date;
    const dueReminders = allReminders.filter((reminder) => ringsOn(reminder, alertDate));
    for (const [time, reminders] of groupItems(dueReminders, (reminder) => reminder.time)) {
      const instant = toInstant(joinDateTime(date, time), zone);
      if (instant <= now) continue;
      alerts.push({ kind: 'dose', trigger: { type: 'once', instant }, time, date, reminders });
    }
    date = findActiveDate(allReminders, addDaysToDate(date, 1));
  }
  return alerts.slice(0, limit);
}

function completePlan(
  reminders: DoseReminder[],
  repeatingAlerts: Alert[],
  budget: number,
  planTime: PlanTime,
): DosePlan {
  const capacity = budget - repeatingAlerts.length;
  const uncoveredReminders = listUncoveredReminders(reminders, repeatingAlerts);
  const oneOffAlerts = listOneOffAlerts(uncoveredReminders, capacity + 1, planTime);
  if (oneOffAlerts.length <= capacity) {
    return { alerts: [...repeatingAlerts, ...oneOffAlerts], horizon: Infinity };
  }
  const keptAlerts = oneOffAlerts
    .slice(0, capacity)
    .map((alert, index) => ({ ...alert, isLast: index === capacity - 1 }));
  const horizon = keptAlerts.at(-1)?.trigger.instant ?? planTime.now;
  return { alerts: [...repeatingAlerts, ...keptAlerts], horizon };
}

/**
 * Plans at most `budget` alerts. Repeating triggers can crowd out the one-offs of a course, so it
 * tries all of them, the daily ones and none, and keeps the plan that is complete for longest.
 */
export function planDoseAlerts(
  unsorted: DoseReminder[],
  budget: number,
  planTime: PlanTime,
): Alert[] {
  const reminders = [...unsorted].sort((first, second) => compareStrings(first.time, second.time));
  const repeatingAlerts = [...groupItems(reminders, (reminder) => reminder.time)].flatMap(
    ([time, slot]) => listRepeatingAlerts(time, slot, planTime),
  );
  const dailyAlerts = repeatingAlerts.filter(({ trigger }) => trigger.type === 'daily');
  return [repeatingAlerts, dailyAlerts, []]
    .filter((alerts) => alerts.length <= budget)
    .map((alerts) => completePlan(reminders, alerts, budget, planTime))
    .reduce((best, plan) => (plan.horizon > best.horizon ? plan : best)).alerts;
}
