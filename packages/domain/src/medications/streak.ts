import { HOUR_MS, MINUTE_MS, type IsoDate } from '../korea-time';
import type { DoseLog } from './dose-log';
import { listDates, MISSED_AFTER_MS, parseAsUtc, toLocalDate, type TimeZone } from './local-time';
import type { Medication } from './medication';
import { isPending, listDoses, type Dose, type SchedulerContext } from './scheduler';

export const STREAK_DAY_COUNT = 7;
export const STREAK_POINTS = 30;
export const UTC_OFFSET_MINUTES = { min: -12 * 60, max: 14 * 60 };

/** The days that can still count toward a streak. */
export interface StreakWindow {
  startDate: IsoDate;
  /** By medication id, for the medicines that the server first saw after `startDate`. */
  firstSeenDates: Record<string, IsoDate>;
}

interface StreakResult {
  /** Complete days since the last award or break. */
  dayCount: number;
  awardDates: IsoDate[];
  breakDates: IsoDate[];
}

function hasDateStartedAnywhere(date: IsoDate, instant: number): boolean {
  return date <= toLocalDate(instant, () => UTC_OFFSET_MINUTES.max);
}

/** A log dated after today is genuine only if it was made further east, before a flight. */
export function isFutureLog({ date, marks }: DoseLog, now: number, zone: TimeZone): boolean {
  // The extra hour allows for a phone whose clock passes midnight early.
  if (date <= toLocalDate(now + HOUR_MS, zone)) return false;
  return marks.some(({ loggedAt }) => loggedAt > now || !hasDateStartedAnywhere(date, loggedAt));
}

/** A log carries no zone, so `loggedAt` must be on time in at least one. */
function isTakenOnTime({ status, date, scheduledAt, loggedAt }: Dose): boolean {
  if (status !== 'taken' || loggedAt === null) return false;
  const deadline = parseAsUtc(scheduledAt) - UTC_OFFSET_MINUTES.min * MINUTE_MS + MISSED_AFTER_MS;
  return hasDateStartedAnywhere(date, loggedAt) && loggedAt < deadline;
}

export function evaluateStreak(
  medications: Medication[],
  { startDate, firstSeenDates }: StreakWindow,
  context: SchedulerContext,
): StreakResult {
  const result: StreakResult = { dayCount: 0, awardDates: [], breakDates: [] };
  for (const date of listDates(startDate, context.clock.today)) {
    const countedMedications = medications.filter(({ id }) => (firstSeenDates[id] ?? date) <= date);
    const doses = listDoses(countedMedications, date, context);
    if (doses.length === 0) continue;
    if (doses.some((dose) => !isPending(dose) && !isTakenOnTime(dose))) {
      result.breakDates.push(date);
      result.dayCount = 0;
      continue;
    }
    if (doses.some(isPending)) break;
    result.dayCount = (result.dayCount + 1) % STREAK_DAY_COUNT;
    if (result.dayCount === 0) result.awardDates.push(date);
  }
  return result;
}
