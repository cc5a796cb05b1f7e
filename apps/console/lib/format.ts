import { QUEUE_COUNT_LIMIT } from '@salpim/contract/questions-staff';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import type { Language } from '@salpim/domain/language';
import { SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import { useLanguage } from './i18n';

function toLargestUnit(durationMs: number) {
  if (durationMs < HOUR_MS) return { unit: 'minute', value: durationMs / MINUTE_MS } as const;
  if (durationMs < 2 * DAY_MS) return { unit: 'hour', value: durationMs / HOUR_MS } as const;
  return { unit: 'day', value: durationMs / DAY_MS } as const;
}

function createFormatters(language: Language, locale: string) {
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const dateFormat = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'Asia/Seoul' });
    return (isoDateOrInstant: string) => dateFormat.format(new Date(isoDateOrInstant));
  }
  const formatNumber = (value: number) => value.toLocaleString(locale);

  return {
    locale,
    formatNumber,
    formatDate: createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' }),
    formatMonthDay: createDateFormatter({ month: 'short', day: 'numeric' }),
    formatWeekday: createDateFormatter({ weekday: 'long' }),
    formatDateTime: createDateFormatter({
      dateStyle: 'medium',
      timeStyle: 'short',
      hourCycle: 'h23',
    }),
    formatSpecialty: (specialty: Specialty): string => SPECIALTY_NAMES[specialty][language],
    formatQueueCount: (count: number) =>
      count < QUEUE_COUNT_LIMIT ? formatNumber(count) : `${formatNumber(QUEUE_COUNT_LIMIT - 1)}+`,
    formatDuration: (durationMs: number) => {
      const { unit, value } = toLargestUnit(durationMs);
      return value.toLocaleString(locale, { style: 'unit', unit, maximumFractionDigits: 1 });
    },
    formatTimeAgo: (isoInstant: string) => {
      const { unit, value } = toLargestUnit(Date.now() - Date.parse(isoInstant));
      return new Intl.RelativeTimeFormat(locale).format(-Math.max(1, Math.floor(value)), unit);
    },
  };
}

const FORMATTERS = { ko: createFormatters('ko', 'ko-KR'), en: createFormatters('en', 'en-GB') };

/** Formatters for the current language. Dates and times are in Korea time, as the rules are. */
export function useFormatters() {
  return FORMATTERS[useLanguage()];
}
