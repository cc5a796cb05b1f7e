import { addDaysToDate, getKoreaDate, getWeekday, type IsoDate } from '@salpim/domain/korea-time';
import type { Language } from '@salpim/domain/language';
import { formatDate, formatWeekday } from '../../lib/format';
import { formatKoreaTime } from '../facilities/format';

const TONIGHT_TIMES = ['21:00', '22:00', '23:00'];
const SUNDAY_MORNING_TIME = '10:00';
const DAYS_PER_WEEK = 7;

interface VisitPreset {
  name: 'tonight' | 'sundayMorning';
  instant: Date;
}

export function toKoreaInstant(date: IsoDate, time: string): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

/** Returns each preset's next occurrence. From 23:00, "tonight" is left to the Open now filter. */
export function listVisitPresets(now: Date): VisitPreset[] {
  const today = getKoreaDate(now);
  const latestSunday = addDaysToDate(today, -getWeekday(today));
  const candidates = {
    tonight: TONIGHT_TIMES.map((time) => toKoreaInstant(today, time)),
    sundayMorning: [latestSunday, addDaysToDate(latestSunday, DAYS_PER_WEEK)].map((date) =>
      toKoreaInstant(date, SUNDAY_MORNING_TIME),
    ),
  };
  return (['tonight', 'sundayMorning'] as const).flatMap((name) => {
    const instant = candidates[name].find((candidate) => candidate > now);
    return instant ? [{ name, instant }] : [];
  });
}

/** Names the weekday within the coming week, and the date after that. */
export function formatVisitTime(instant: Date, now: Date, language: Language): string {
  const date = getKoreaDate(instant);
  const isWithinWeek = date < addDaysToDate(getKoreaDate(now), DAYS_PER_WEEK);
  const day = isWithinWeek ? formatWeekday(getWeekday(date), language) : formatDate(date, language);
  return `${day} ${formatKoreaTime(instant)}`;
}
