import { DAY_MS, parseMinuteOfDay, type IsoDate } from '../korea-time';
import { joinDateTime, parseAsUtc, type ClockTime, type LocalDateTime } from './local-time';
import type { Revision } from './medication';

/** Bounds the work for one day, which is quadratic in its revisions. */
const RECENT_REVISION_COUNT = 20;

interface TimeMove {
  newTime: ClockTime;
  movedAt: LocalDateTime;
}

/**
 * Corrects for edits made under a wrong clock. A revision never starts before the one that it
 * replaced, and one dated further ahead than a change of zone explains applies from today.
 */
function correctStartTimes(revisions: Revision[], today: IsoDate): Revision[] {
  const todayEnd = joinDateTime(today, '23:59');
  let latestStart = '';
  return revisions.map((revision) => {
    const { effectiveAfter } = revision;
    if (effectiveAfter > todayEnd && parseAsUtc(effectiveAfter) - parseAsUtc(todayEnd) > DAY_MS) {
      return { ...revision, effectiveAfter: joinDateTime(today, '00:00') };
    }
    if (effectiveAfter < latestStart) return { ...revision, effectiveAfter: latestStart };
    latestStart = effectiveAfter;
    return revision;
  });
}

/** Lists the revision that `date` began with and the latest ones by its end, in edit order. */
export function listRevisionsThrough(
  revisions: Revision[],
  date: IsoDate,
  today: IsoDate,
): Revision[] {
  const dayEnd = joinDateTime(date, '23:59');
  const started = correctStartTimes(revisions, today).filter(
    ({ effectiveAfter }) => effectiveAfter <= dayEnd,
  );
  const firstIndex = findDayStartIndex(started, date);
  return started.filter(
    (_, index) => index === firstIndex || index >= started.length - RECENT_REVISION_COUNT,
  );
}

export function findDayStartIndex(revisions: Revision[], date: IsoDate): number {
  return Math.max(findRevisionIndex(revisions, joinDateTime(date, '00:00')), 0);
}

/** Returns the index of the revision in force at `dateTime`, or -1 before the first. */
export function findRevisionIndex(revisions: Revision[], dateTime: LocalDateTime): number {
  return revisions.map(({ effectiveAfter }) => effectiveAfter < dateTime).lastIndexOf(true);
}

function findNearestTime(times: ClockTime[], target: ClockTime): ClockTime | undefined {
  const getDistance = (time: ClockTime) =>
    Math.abs(parseMinuteOfDay(time) - parseMinuteOfDay(target));
  return [...times].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Pairs a removed time with an added one: in order if their counts match, else mutually nearest. */
function findReplacementTime(before: ClockTime[], after: ClockTime[], time: ClockTime) {
  const removedTimes = before.filter((candidate) => !after.includes(candidate));
  const addedTimes = after.filter((candidate) => !before.includes(candidate));
  if (removedTimes.length === addedTimes.length) return addedTimes[removedTimes.indexOf(time)];
  const nearestTime = findNearestTime(addedTimes, time);
  const isMutual = nearestTime && findNearestTime(removedTimes, nearestTime) === time;
  return isMutual ? nearestTime : undefined;
}

/**
 * Follows `time` through the edits from `firstIndex` on. A time that had already been replaced by
 * then, which a phone that was offline can log, is followed from the last revision that had it.
 */
export function listTimeMoves(
  revisions: Revision[],
  firstIndex: number,
  time: ClockTime,
): TimeMove[] {
  const hasTime = revisions.map(({ schedule }) => schedule.times.includes(time));
  const originIndex = hasTime.includes(true, firstIndex)
    ? hasTime.indexOf(true, firstIndex)
    : hasTime.lastIndexOf(true);

  const moves: TimeMove[] = [];
  let previousTimes = revisions[originIndex]?.schedule.times ?? [];
  for (const { schedule, effectiveAfter } of revisions.slice(originIndex + 1)) {
    const currentTime = moves.at(-1)?.newTime ?? time;
    const newTime = findReplacementTime(previousTimes, schedule.times, currentTime);
    if (newTime) moves.push({ newTime, movedAt: effectiveAfter });
    previousTimes = schedule.times;
  }
  return moves;
}
