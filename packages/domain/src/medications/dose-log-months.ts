import type { IsoDate } from '../korea-time';
import { groupItems } from '../collections';
import { MARK_STATUSES, type DoseId, type DoseLog, type Mark } from './dose-log';

const UNSENT_FLAG = '*';
const TIMESTAMP_RADIX = 36;

interface StoredDoseLog extends DoseLog {
  isUnsent: boolean;
}

/**
 * Encoded logs by month (YYYY-MM), medication id and day (DD). A day reads like
 * "08:00,tmyl2k3c0 *20:00,smylsa9c0": an optional unsent flag, the time, then each mark as the
 * initial of its status and `loggedAt` in base 36. Days are decoded only when they are read.
 */
export type DoseLogMonths = Record<string, Record<string, Record<string, string>>>;

const getMonth = (date: IsoDate) => date.slice(0, 7);
const getDay = (date: IsoDate) => date.slice(8);

function encodeMark({ status, loggedAt }: Mark): string {
  return status.charAt(0) + loggedAt.toString(TIMESTAMP_RADIX);
}

function decodeMark(text: string): Mark {
  const status = MARK_STATUSES.find((candidate) => candidate.charAt(0) === text.charAt(0));
  if (!status) throw new Error(`Unknown status in stored mark "${text}"`);
  return { loggedAt: parseInt(text.slice(1), TIMESTAMP_RADIX), status };
}

function encodeLog({ isUnsent, time, marks }: StoredDoseLog): string {
  return (isUnsent ? UNSENT_FLAG : '') + [time, ...marks.map(encodeMark)].join(',');
}

export function readDayLogs(
  months: DoseLogMonths,
  medicationId: string,
  date: IsoDate,
): StoredDoseLog[] {
  const dayText = months[getMonth(date)]?.[medicationId]?.[getDay(date)];
  if (!dayText) return [];
  return dayText.split(' ').map((logText) => {
    const [time = '', ...markTexts] = logText.replace(UNSENT_FLAG, '').split(',');
    const isUnsent = logText.startsWith(UNSENT_FLAG);
    return { medicationId, date, time, marks: markTexts.map(decodeMark), isUnsent };
  });
}

/** Returns a log without marks for a dose that has none. */
export function readLog(
  months: DoseLogMonths,
  { medicationId, date, time }: DoseId,
): StoredDoseLog {
  const log = readDayLogs(months, medicationId, date).find((stored) => stored.time === time);
  return log ?? { medicationId, date, time, marks: [], isUnsent: false };
}

/** Replaces logs, and removes those without marks. Untouched months keep their identity. */
export function writeLogs(months: DoseLogMonths, logs: StoredDoseLog[]): DoseLogMonths {
  if (logs.length === 0) return months;
  const result = { ...months };
  for (const [month, monthLogs] of groupItems(logs, (log) => getMonth(log.date))) {
    const daysByMedication = { ...months[month] };
    result[month] = daysByMedication;
    for (const log of monthLogs) {
      const dayLogs = readDayLogs(result, log.medicationId, log.date)
        .filter((stored) => stored.time !== log.time)
        .concat(log.marks.length > 0 ? [log] : []);
      daysByMedication[log.medicationId] = {
        ...daysByMedication[log.medicationId],
        [getDay(log.date)]: dayLogs.map(encodeLog).join(' '),
      };
    }
  }
  return result;
}

export function removeMedicationLogs(months: DoseLogMonths, medicationId: string): DoseLogMonths {
  const result = { ...months };
  for (const [month, { [medicationId]: removedDays, ...rest }] of Object.entries(months)) {
    if (removedDays) result[month] = rest;
  }
  return result;
}

/** Yields each medicine's unsent logs oldest first, so that the server sees streaks in order. */
export function* iterateUnsentLogs(months: DoseLogMonths): Generator<DoseLog> {
  for (const month of Object.keys(months).sort()) {
    for (const [medicationId, days] of Object.entries(months[month] ?? {})) {
      const unsentDays = Object.keys(days).filter((day) => days[day]?.includes(UNSENT_FLAG));
      for (const day of unsentDays.sort()) {
        for (const { isUnsent, ...log } of readDayLogs(months, medicationId, `${month}-${day}`)) {
          if (isUnsent) yield log;
        }
      }
    }
  }
}
