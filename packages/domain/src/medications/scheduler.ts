import { addDaysToDate, type IsoDate } from '../korea-time';
import { compareStrings, groupItems } from '../collections';
import { getEffectiveMark, type DoseId, type DoseLogLookup, type LoggedStatus } from './dose-log';
import {
  joinDateTime,
  listDates,
  MISSED_AFTER_MS,
  parseAsUtc,
  type LocalClock,
  type LocalDateTime,
} from './local-time';
import { getSchedule, occursOn, type Medication, type Revision } from './medication';
import {
  findDayStartIndex,
  findRevisionIndex,
  listRevisionsThrough,
  listTimeMoves,
} from './revisions';

export type DoseStatus = LoggedStatus | 'upcoming' | 'due' | 'missed';

export interface Dose extends DoseId {
  medication: Medication;
  scheduledAt: LocalDateTime;
  doseText: string;
  status: DoseStatus;
  loggedAt: number | null;
}

export interface SchedulerContext {
  getLogs: DoseLogLookup;
  clock: LocalClock;
}

export const isPending = ({ status }: Dose) => status === 'upcoming' || status === 'due';
export const isTaken = ({ status }: Dose) => status === 'taken' || status === 'late';
export const isLogged = ({ loggedAt }: Dose) => loggedAt !== null;

function getUnloggedStatus(scheduledAt: LocalDateTime, clock: LocalClock): DoseStatus {
  if (scheduledAt <= clock.missedCutoff) return 'missed';
  return scheduledAt <= clock.now ? 'due' : 'upcoming';
}

function compareDoses(first: Dose, second: Dose): number {
  return compareStrings(first.scheduledAt, second.scheduledAt);
}

/**
 * Keeps one row for a dose whose time was edited. A logged dose stands for its new time, and a
 * dose that was still due at the edit gives way to its new time.
 */
function removeMovedDoses(doses: Dose[], revisions: Revision[], firstIndex: number): Dose[] {
  const removedDoses = new Set<Dose>();
  for (const dose of doses) {
    for (const { newTime, movedAt } of listTimeMoves(revisions, firstIndex, dose.time)) {
      const replacement = doses.find(({ time }) => time === newTime);
      if (!replacement) continue;
      const wasDue = parseAsUtc(movedAt) - parseAsUtc(dose.scheduledAt) < MISSED_AFTER_MS;
      if (isLogged(dose)) removedDoses.add(replacement);
      else if (wasDue && replacement.scheduledAt > movedAt && newTime > dose.time) {
        removedDoses.add(dose);
      }
    }
  }
  return doses.filter((dose) => isLogged(dose) || !removedDoses.has(dose));
}

function listMedicationDoses(
  medication: Medication,
  date: IsoDate,
  { getLogs, clock }: SchedulerContext,
): Dose[] {
  const revisions = listRevisionsThrough(medication.revisions, date, clock.today);
  const firstIndex = findDayStartIndex(revisions, date);
  const logs = getLogs(medication.id, date);
  const times = new Set([
    ...revisions.slice(firstIndex).flatMap(({ schedule }) => schedule.times),
    ...logs.map((log) => log.time),
  ]);

  const doses = [...times].flatMap((time) => {
    const scheduledAt = joinDateTime(date, time);
    const schedule = revisions[findRevisionIndex(revisions, scheduledAt)]?.schedule;
    const mark = getEffectiveMark(logs.find((log) => log.time === time)?.marks ?? []);
    const isScheduled =
      schedule?.active && schedule.times.includes(time) && occursOn(schedule, date);
    if (!isScheduled && !mark) return [];
    return {
      medicationId: medication.id,
      date,
      time,
      medication,
      scheduledAt,
      doseText: (schedule ?? getSchedule(medication)).doseText,
      status: mark?.status ?? getUnloggedStatus(scheduledAt, clock),
      loggedAt: mark?.loggedAt ?? null,
    };
  });
  return removeMovedDoses(doses, revisions, firstIndex);
}

/** Lists the doses of `date` by time, then in the order of `medications`. */
export function listDoses(
  medications: Medication[],
  date: IsoDate,
  context: SchedulerContext,
): Dose[] {
  return medications
    .flatMap((medication) => listMedicationDoses(medication, date, context))
    .sort(compareDoses);
}

export function groupByMinute(doses: Dose[]): [Dose, ...Dose[]][] {
  return [...groupItems(doses, (dose) => dose.scheduledAt).values()];
}

function findNextDose(medication: Medication, context: SchedulerContext): Dose | undefined {
  const { today } = context.clock;
  const { startDate } = getSchedule(medication);
  // Yesterday's last dose can still be due, and a weekly dose recurs within a week of tomorrow.
  const dates = listDates(addDaysToDate(today, -1), addDaysToDate(today, 8));
  if (startDate > today) dates.push(...listDates(startDate, addDaysToDate(startDate, 6)));
  for (const date of dates) {
    const dose = listDoses([medication], date, context).find(isPending);
    if (dose) return dose;
  }
  return undefined;
}

/** Lists the pending doses that share the earliest minute. */
export function listNextDoses(medications: Medication[], context: SchedulerContext): Dose[] {
  const doses = medications
    .flatMap((medication) => findNextDose(medication, context) ?? [])
    .sort(compareDoses);
  return doses.filter((dose) => dose.scheduledAt === doses[0]?.scheduledAt);
}
