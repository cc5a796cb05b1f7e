import type { OpeningSchedule } from '@salpim/domain/facility';
import { addDaysToDate } from '@salpim/domain/korea-time';
import {
  createSchedule,
  groupRangesByDay,
  HOLIDAY,
  SUNDAY,
  type RangesByDay,
} from '@salpim/domain/opening-hours';
import { Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/Field';
import { Button } from '../../components/ui/Button';
import { useFormatters } from '../../lib/format';
import { DayHours } from './DayHours';

const MONDAY = 1;
const SATURDAY = 6;
const WORKING_DAYS = [1, 2, 3, 4, 5];
const DISPLAY_ORDER = [...WORKING_DAYS, SATURDAY, SUNDAY, HOLIDAY];
const REFERENCE_SUNDAY = '2023-01-01';

interface ScheduleEditorProps {
  schedule: OpeningSchedule;
  /** Returns the validation message at a dotted path within the schedule. */
  getError: (path: string) => string | undefined;
  onChange: (schedule: OpeningSchedule) => void;
}

export function ScheduleEditor({ schedule, getError, onChange }: ScheduleEditorProps) {
  const { t } = useTranslation('places');
  const { formatWeekday } = useFormatters();
  const rangesByDay = groupRangesByDay(schedule);

  function setRangesByDay(nextRanges: RangesByDay) {
    onChange(createSchedule(nextRanges, nextRanges[HOLIDAY] ?? null));
  }

  function copyMonday() {
    const mondayRanges = rangesByDay[MONDAY] ?? null;
    setRangesByDay(
      rangesByDay.map((ranges, day) => (WORKING_DAYS.includes(day) ? mondayRanges : ranges)),
    );
  }

  function getRangeError(day: number, rangeIndex: number) {
    const firstRowIndex = schedule.hours.findIndex((row) => row.weekday === day);
    const path =
      day === HOLIDAY ? `holidayHours.${rangeIndex}` : `hours.${firstRowIndex + rangeIndex}`;
    return getError(`${path}.open`) ?? getError(`${path}.close`);
  }

  return (
    <div className="space-y-2">
      <p className="text-xs text-subtle">{t('scheduleHint')}</p>
      <Button variant="secondary" size="small" icon={Copy} onClick={copyMonday}>
        {t('copyMonday')}
      </Button>
      <div className="divide-y">
        {DISPLAY_ORDER.map((day) => (
          <DayHours
            key={day}
            day={
              day === HOLIDAY ? t('holiday') : formatWeekday(addDaysToDate(REFERENCE_SUNDAY, day))
            }
            ranges={rangesByDay[day] ?? null}
            getError={(rangeIndex) => getRangeError(day, rangeIndex)}
            onChange={(ranges) => setRangesByDay(rangesByDay.with(day, ranges))}
          />
        ))}
      </div>
      <FieldError message={getError('hours') ?? getError('holidayHours')} />
    </div>
  );
}
