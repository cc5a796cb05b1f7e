import type { OpeningSchedule, TimeRange } from '@salpim/domain/facility';
import { createSchedule, SUNDAY } from '@salpim/domain/opening-hours';
import type { facilityHours } from '../../../db/schema/facilities';
import { HOUR, MIDNIGHT, type DayHours, type MinuteRange } from './day-hours';

export const WEEKDAY_NAMES = ['일요일', '월요일', '화요일', '수요일', '목요일', '금요일', '토요일'];
export const SATURDAY = 6;

export type HoursValues = Omit<
  typeof facilityHours.$inferSelect,
  'facilityId' | 'source' | 'sourceDate'
>;

/** Empty when closed; null when unknown. */
export type DayRanges = MinuteRange[] | null;

/** A blank day is closed only in a week that lists hours between Monday and Friday. */
export function toWeekRanges(days: DayHours[]): DayRanges[] {
  const hasWeekdayHours = days.slice(SUNDAY + 1, SATURDAY).some((day) => typeof day === 'object');
  return days.map((day) => {
    if (typeof day === 'object') return [day];
    return day === 'blank' && hasWeekdayHours ? [] : null;
  });
}

function formatMinutes(minutes: number): string {
  const minuteOfDay = minutes > MIDNIGHT ? minutes - MIDNIGHT : minutes;
  return [Math.floor(minuteOfDay / HOUR), minuteOfDay % HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function toTimeRanges(ranges: DayRanges): TimeRange[] | null {
  return (
    ranges?.map(({ start, end }) => ({ open: formatMinutes(start), close: formatMinutes(end) })) ??
    null
  );
}

export function buildSchedule(week: DayRanges[], holiday: DayRanges): OpeningSchedule {
  return createSchedule(week.map(toTimeRanges), toTimeRanges(holiday));
}
