import type { Streak } from '@salpim/contract/medications';
import { addDaysToDate, getLatestDate, type IsoDate } from '@salpim/domain/korea-time';
import { groupItems } from '@salpim/domain/collections';
import type { DoseLogLookup } from '@salpim/domain/medications/dose-log';
import { createLocalClock } from '@salpim/domain/medications/local-time';
import { isMedication } from '@salpim/domain/medications/medication';
import {
  evaluateStreak,
  STREAK_POINTS,
  type StreakWindow,
} from '@salpim/domain/medications/streak';
import { addPointEntry } from '../points/points.service';
import { listDoseLogsBetween, type MedicationRow, type SyncStateRow } from './medications.repo';
import type { SyncContext } from './merge.service';

/** A break stays open this long, because another phone may hold the missing logs offline. */
const BREAK_SETTLES_AFTER_DAYS = 14;
const MAX_WINDOW_DAYS = 366;

type StreakDates = Pick<SyncStateRow, 'streakSettledDate' | 'lastAwardDate'>;

function getWindow(
  rows: MedicationRow[],
  settledDate: IsoDate | null,
  today: IsoDate,
): StreakWindow {
  const liveRows = rows.filter((row) => isMedication(row.record));
  const startDate =
    getLatestDate([
      liveRows.map((row) => row.firstSeenDate).sort()[0] ?? today,
      settledDate && addDaysToDate(settledDate, 1),
      addDaysToDate(today, -MAX_WINDOW_DAYS),
    ]) ?? today;
  const laterRows = liveRows.filter((row) => row.firstSeenDate > startDate);
  return {
    startDate,
    firstSeenDates: Object.fromEntries(laterRows.map((row) => [row.id, row.firstSeenDate])),
  };
}

async function loadLogLookup(
  { tx, userId }: SyncContext,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<DoseLogLookup> {
  const logs = await listDoseLogsBetween(tx, userId, firstDate, lastDate);
  const logsByDay = groupItems(logs, (log) => log.medicationId + log.date);
  return (medicationId, date) => logsByDay.get(medicationId + date) ?? [];
}

/** Books each completed streak once. Must run before the logs of `deletedRows` are deleted. */
export async function awardStreaks(
  context: SyncContext,
  previous: StreakDates,
  rows: MedicationRow[],
  deletedRows: MedicationRow[],
): Promise<{ dates: StreakDates; streak: Streak; pointsEarned: number }> {
  const { tx, userId, now, zone } = context;
  const clock = createLocalClock(now, zone);
  const window = getWindow([...rows, ...deletedRows], previous.streakSettledDate, clock.today);
  const getLogs = await loadLogLookup(context, window.startDate, clock.today);
  const evaluateRows = (evaluatedRows: MedicationRow[]) =>
    evaluateStreak(evaluatedRows.map((row) => row.record).filter(isMedication), window, {
      clock,
      getLogs,
    });

  const { awardDates, breakDates } = evaluateRows([...rows, ...deletedRows]);
  for (const date of awardDates) {
    await addPointEntry(tx, {
      userId,
      amount: STREAK_POINTS,
      reason: 'dose_streak',
      idempotencyKey: `dose_streak:${date}`,
      at: new Date(now),
    });
  }

  const settlementDate = addDaysToDate(clock.today, -BREAK_SETTLES_AFTER_DAYS);
  const lastAwardDate = awardDates.at(-1) ?? previous.lastAwardDate;
  const streakSettledDate = getLatestDate([
    previous.streakSettledDate,
    lastAwardDate,
    ...breakDates.filter((date) => date < settlementDate && !context.hasMoreLogs),
    // Deleting a medicine must not repair a streak that it broke.
    ...evaluateRows(deletedRows).breakDates,
  ]);
  return {
    dates: { streakSettledDate, lastAwardDate },
    streak: { ...getWindow(rows, streakSettledDate, clock.today), lastAwardDate },
    pointsEarned: awardDates.length * STREAK_POINTS,
  };
}
