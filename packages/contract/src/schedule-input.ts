import type { OpeningSchedule, TimeRange } from '@salpim/domain/facility';
import { getWeekdayRanges, isOvernight, WEEKDAYS } from '@salpim/domain/opening-hours';
import { z } from 'zod';
import { withMessage } from './validation';

const MAX_RANGES_PER_DAY = 4;

const weekdaySchema = z.int().min(0).max(6);

const timeRangeSchema = z
  .object({
    open: z.iso.time({ precision: -1 }),
    close: z.stringFormat('time', /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
  })
  .refine(
    ({ open, close }) => open !== close,
    withMessage(
      {
        ko: '여는 시간과 달라야 해요. 24시간 운영은 00:00~24:00으로 입력해 주세요.',
        en: 'Must differ from the opening time. For all day, enter 00:00 to 24:00.',
      },
      ['close'],
    ),
  );

const OVERLAP_MESSAGE = {
  ko: '같은 날의 시간이 서로 겹쳐요.',
  en: 'Two ranges on the same day overlap.',
};

function hasOverlap(ranges: TimeRange[] | null): boolean {
  const sortedRanges = [...(ranges ?? [])].sort((first, second) =>
    first.open.localeCompare(second.open),
  );
  return sortedRanges.some((range, index) => {
    const nextRange = sortedRanges[index + 1];
    return nextRange !== undefined && (isOvernight(range) || nextRange.open < range.close);
  });
}

function hasWeekdayOverlap(schedule: OpeningSchedule): boolean {
  return WEEKDAYS.some((weekday) => hasOverlap(getWeekdayRanges(schedule, weekday)));
}

/** An `OpeningSchedule` as an operator enters it. */
export const scheduleInputSchema = z
  .object({
    hours: z
      .array(timeRangeSchema.safeExtend({ weekday: weekdaySchema }))
      .max(MAX_RANGES_PER_DAY * WEEKDAYS.length),
    unknownWeekdays: z.array(weekdaySchema).max(WEEKDAYS.length).default([]),
    holidayHours: z.array(timeRangeSchema).max(MAX_RANGES_PER_DAY).nullable().default(null),
  })
  .refine(
    ({ hours, unknownWeekdays }) => hours.every((row) => !unknownWeekdays.includes(row.weekday)),
    withMessage(
      {
        ko: '시간을 입력한 요일은 정보 없음으로 둘 수 없어요.',
        en: 'A day with hours cannot also be marked as not listed.',
      },
      ['unknownWeekdays'],
    ),
  )
  .refine((schedule) => !hasWeekdayOverlap(schedule), withMessage(OVERLAP_MESSAGE, ['hours']))
  .refine(
    ({ holidayHours }) => !hasOverlap(holidayHours),
    withMessage(OVERLAP_MESSAGE, ['holidayHours']),
  );
