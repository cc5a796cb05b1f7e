import type { Language } from '@salpim/domain/language';
import type { Day } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistance } from 'date-fns/formatDistance';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';

export const DATE_LOCALES = { ko, en: enGB };

const DATE_PATTERNS = { ko: 'yyyy년 M월 d일', en: 'd MMM yyyy' };

/** Formats an ISO date, or an ISO instant in the phone's time zone. */
export function formatDate(isoDate: string, language: Language): string {
  return format(parseISO(isoDate), DATE_PATTERNS[language], { locale: DATE_LOCALES[language] });
}

export function formatTimeAgo(isoInstant: string, language: Language): string {
  const now = new Date();
  // A phone whose clock runs behind must not show a future time.
  return formatDistance(min([parseISO(isoInstant), now]), now, {
    addSuffix: true,
    locale: DATE_LOCALES[language],
  });
}

export function formatWeekday(
  weekday: number,
  language: Language,
  width: 'abbreviated' | 'wide' = 'abbreviated',
): string {
  return DATE_LOCALES[language].localize.day(weekday as Day, { width });
}

const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}
