import type { IsoDate } from '../korea-time';
import type { ClockTime } from './local-time';

/** In order of precedence when two phones mark the same dose. */
const LOGGED_STATUSES = ['taken', 'late', 'skipped'] as const;
export const MARK_STATUSES = ['undone', ...LOGGED_STATUSES] as const;
export const MAX_MARK_COUNT = 20;

export type LoggedStatus = (typeof LOGGED_STATUSES)[number];

export interface DoseId {
  medicationId: string;
  date: IsoDate;
  time: ClockTime;
}

/** One check-off or skip, identified by `loggedAt` in epoch milliseconds. */
export interface Mark {
  loggedAt: number;
  status: (typeof MARK_STATUSES)[number];
}

/** Marks are kept apart so that an undo cancels only those that its phone had seen. */
export interface DoseLog extends DoseId {
  marks: Mark[];
}

/** Returns one medicine's logs for one date. */
export type DoseLogLookup = (medicationId: string, date: IsoDate) => DoseLog[];

export function getDoseKey({ medicationId, date, time }: DoseId): string {
  return `${medicationId}/${date}/${time}`;
}

export function getEffectiveMark(
  marks: Mark[],
): { loggedAt: number; status: LoggedStatus } | undefined {
  for (const status of LOGGED_STATUSES) {
    const mark = marks.find((candidate) => candidate.status === status);
    if (mark) return { loggedAt: mark.loggedAt, status };
  }
  return undefined;
}

export function undoMarks(marks: Mark[]): Mark[] {
  return marks.map(({ loggedAt }) => ({ loggedAt, status: 'undone' }));
}

/** Leaves a dose that is already logged as it is. */
export function addMark(marks: Mark[], status: LoggedStatus, now: number): Mark[] {
  if (getEffectiveMark(marks)) return marks;
  const loggedAt = Math.max(now, ...marks.map((mark) => mark.loggedAt + 1));
  return [...marks, { loggedAt, status }].slice(-MAX_MARK_COUNT);
}

function compareMarks(first: Mark, second: Mark): number {
  return (
    first.loggedAt - second.loggedAt ||
    MARK_STATUSES.indexOf(first.status) - MARK_STATUSES.indexOf(second.status)
  );
}

/** Commutative, associative and idempotent: a union in which an undone mark stays undone. */
export function mergeMarks(first: Mark[], second: Mark[]): Mark[] {
  return [...first, ...second]
    .sort(compareMarks)
    .filter((mark, index, sorted) => mark.loggedAt !== sorted[index - 1]?.loggedAt)
    .slice(-MAX_MARK_COUNT);
}
