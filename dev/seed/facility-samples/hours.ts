import type { facilityHours } from '@salpim/api/db/schema/facilities';
import type { TimeRange } from '@salpim/domain/facility';
import { createSchedule } from '@salpim/domain/opening-hours';
import type { Random } from './random';

export type SampleHours = Omit<
  typeof facilityHours.$inferInsert,
  'facilityId' | 'source' | 'sourceDate'
>;

function createDailyHours(open: string, close: string): SampleHours {
  const ranges = [{ open, close }];
  const schedule = createSchedule(new Array<TimeRange[]>(7).fill(ranges), ranges);
  return { schedule, sundayOpen: true, holidayNote: '연중무휴' };
}

export const ALWAYS_OPEN_HOURS = createDailyHours('00:00', '24:00');

function createOfficeHours(random: Random, hasLunchBreak: boolean): SampleHours {
  const open = random.pickItem(['08:30', '09:00', '09:00', '09:30', '10:00']);
  const lunchStart = random.pickItem(['12:30', '13:00', '13:00']);
  const createDay = (close: string): TimeRange[] =>
    hasLunchBreak
      ? [
          { open, close: lunchStart },
          { open: '14:00', close },
        ]
      : [{ open, close }];

  const weekday = createDay(random.pickItem(['18:00', '18:00', '18:30', '19:00', '20:00']));
  const thursday = random.nextBoolean(0.2) ? createDay('21:00') : weekday;
  const halfDay = [{ open, close: random.pickItem(['13:00', '13:00', '14:00', '16:00']) }];
  const saturday = random.nextBoolean(0.9) ? halfDay : [];
  const sundayOpen = random.nextBoolean(0.1);
  const sunday = sundayOpen ? halfDay : [];
  return {
    schedule: createSchedule(
      [sunday, weekday, weekday, weekday, thursday, weekday, saturday],
      random.nextBoolean(0.7) ? sunday : null,
    ),
    sundayOpen,
    sundayNote: sundayOpen && random.nextBoolean(0.3) ? '마감 30분 전까지 접수' : null,
    lunchNote: hasLunchBreak ? `${lunchStart}~14:00` : null,
  };
}

export function createSampleHours(random: Random, hasLunchBreak: boolean): SampleHours {
  return random.nextBoolean(0.05)
    ? createDailyHours('09:00', random.pickItem(['21:00', '22:00', '24:00', '01:00']))
    : createOfficeHours(random, hasLunchBreak);
}
