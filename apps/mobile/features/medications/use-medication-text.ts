import { addDaysToDate, type IsoDate } from '@salpim/domain/korea-time';
import { type Schedule } from '@salpim/domain/medications/medication';
import type { Dose } from '@salpim/domain/medications/scheduler';
import { WEEKDAYS } from '@salpim/domain/opening-hours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../../lib/clock-time';
import { DATE_LOCALES, formatDate, formatWeekday } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';

const DAY_PATTERNS = { ko: 'M월 d일 EEEE', en: 'EEEE d MMMM' };
const MONTH_PATTERNS = { ko: 'yyyy년 M월', en: 'MMMM yyyy' };
const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Returns `t` with the functions that put dates, schedules and doses into words. */
export function useMedicationText() {
  const { t } = useTranslation('medications');
  const language = useLanguage();
  const formatWith = (date: IsoDate, pattern: string) =>
    format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });

  const formatTime = (time: string) => formatClockTime(time, language);
  const formatDay = (date: IsoDate) => formatWith(date, DAY_PATTERNS[language]);
  const getRelativeDay = (date: IsoDate, today: IsoDate) => {
    const name = RELATIVE_DAYS.find((_, index) => addDaysToDate(today, index - 1) === date);
    return name && t(name);
  };

  return {
    t,
    formatTime,
    formatDay,
    formatMonth: (date: IsoDate) => formatWith(date, MONTH_PATTERNS[language]),
    describeDay: (date: IsoDate, today: IsoDate) =>
      joinParts([getRelativeDay(date, today), formatDay(date)]),
    describeDoseTime: ({ date, time }: Dose, today: IsoDate) =>
      `${getRelativeDay(date, today) ?? formatDay(date)} ${formatTime(time)}`,
    describeTimes: ({ daysOfWeek, times }: Schedule) =>
      t('schedule.summary', {
        days:
          daysOfWeek.length === WEEKDAYS.length
            ? t('schedule.everyDay')
            : daysOfWeek.map((weekday) => formatWeekday(weekday, language)).join(', '),
        // A no-break space keeps the day period on the same line as its hour.
        times: times.map((time) => formatTime(time).replace(' ', '\u00a0')).join(', '),
      }),
    describePeriod: ({ startDate, endDate }: Schedule) => {
      const start = formatDate(startDate, language);
      return endDate
        ? t('schedule.period', { start, end: formatDate(endDate, language) })
        : t('schedule.from', { start });
    },
  };
}

export type MedicationText = ReturnType<typeof useMedicationText>;

export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
