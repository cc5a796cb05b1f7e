import { addDaysToDate, type IsoDate } from '../korea-time';
import { WEEKDAYS } from '../opening-hours';
import type { DoseId } from './dose-log';
import type { ClockTime } from './local-time';
import { getSchedule, occursOn, type Medication, type Recurrence } from './medication';
import { isLogged, isPending, listDoses, type SchedulerContext } from './scheduler';
import { forecastSupply, REFILL_NOTICE_DAYS } from './supply';

export const SNOOZE_MINUTES = 10;
const REFILL_TIME = '10:00';

interface ReminderBase {
  medicationId: string;
  /** The text that names the medicine, or null when names are hidden. */
  label: string | null;
  time: ClockTime;
}

/** One time of day of one medicine, on every date that it is still to be taken. */
export interface DoseReminder extends ReminderBase, Recurrence {
  kind: 'dose';
  excludedDates: IsoDate[];
}

export interface SnoozeReminder extends ReminderBase {
  kind: 'snooze';
  date: IsoDate;
  ringsAt: number;
}

export interface RefillReminder extends ReminderBase {
  kind: 'refill';
  date: IsoDate;
}

export type Reminder = DoseReminder | SnoozeReminder | RefillReminder;

export interface Snooze extends DoseId {
  ringsAt: number;
}

function createReminderBase(medication: Medication, doseText: string, time: ClockTime) {
  return { medicationId: medication.id, label: `${medication.name} ${doseText}`.trim(), time };
}

/** Logs and earlier revisions reach no further than tomorrow, so those two days are enumerated. */
function listDoseReminders(medication: Medication, context: SchedulerContext): DoseReminder[] {
  const { active, times, doseText, ...recurrence } = getSchedule(medication);
  const nearDates = [context.clock.today, addDaysToDate(context.clock.today, 1)];
  const nearDoses = nearDates
    .flatMap((date) => listDoses([medication], date, context))
    .filter(isPending);

  const current = (active ? times : []).map((time): DoseReminder => ({
    kind: 'dose',
    ...createReminderBase(medication, doseText, time),
    ...recurrence,
    excludedDates: nearDates.filter(
      (date) => !nearDoses.some((dose) => dose.date === date && dose.time === time),
    ),
  }));
  const fromEarlierRevisions = nearDoses
    .filter(({ date, time }) => !current.some((item) => item.time === time && occursOn(item, date)))
    .map((dose): DoseReminder => ({
      kind: 'dose',
      ...createReminderBase(medication, dose.doseText, dose.time),
      daysOfWeek: WEEKDAYS,
      startDate: dose.date,
      endDate: dose.date,
      excludedDates: [],
    }));
  return [...current, ...fromEarlierRevisions];
}

function listSnoozeReminders(
  medication: Medication,
  snoozes: Snooze[],
  context: SchedulerContext,
): SnoozeReminder[] {
  return snoozes
    .filter(({ medicationId }) => medicationId === medication.id)
    .flatMap(({ date, time, ringsAt }) => {
      const dose = listDoses([medication], date, context).find((item) => item.time === time);
      if (!dose || isLogged(dose) || !getSchedule(medication).active) return [];
      return {
        kind: 'snooze',
        ...createReminderBase(medication, dose.doseText, time),
        date,
        ringsAt,
      };
    });
}

function listRefillReminders(medication: Medication, context: SchedulerContext): RefillReminder[] {
  const runOutDate = forecastSupply(medication, context)?.runOutDate;
  if (!runOutDate) return [];
  return [REFILL_NOTICE_DAYS, 1].map((leadDays) => ({
    kind: 'refill',
    ...createReminderBase(medication, '', REFILL_TIME),
    date: addDaysToDate(runOutDate, -leadDays),
  }));
}

export function listReminders(
  medication: Medication,
  snoozes: Snooze[],
  context: SchedulerContext,
): Reminder[] {
  return [
    ...listDoseReminders(medication, context),
    ...listSnoozeReminders(medication, snoozes, context),
    ...listRefillReminders(medication, context),
  ];
}
