import type { Language } from '@salpim/domain/language';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DATE_LOCALES } from './format';

const TIME_PATTERNS = { ko: 'a h:mm', en: 'HH:mm' };

/** Places "HH:mm" on a date without a daylight saving transition, so that every minute exists. */
export function parseClockTime(time: string): Date {
  return parseISO(`2024-01-10T${time}`);
}

export function formatClockTime(time: string, language: Language): string {
  return format(parseClockTime(time), TIME_PATTERNS[language], { locale: DATE_LOCALES[language] });
}
