import { addDaysToDate, getKoreaDate, getWeekday, type IsoDate } from '@salpim/domain/korea-time';
import type { Language } from '@salpim/domain/language';
import { formatKoreaTime, formatUpcomingDay } from '../facilities/format';

const TONIGHT_TIMES = ['21:00', '22:00', '23:00'];
const SUNDAY_MORNING_TIME = '10:00';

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
    sundayMorning: [latestSunday, addDaysToDate(latestSunday, 7)].map((date) =>
      toKoreaInstant(date, SUNDAY_MORNING_TIME),
    ),
  };
  return (['tonight', 'sundayMorning'] as const).flatMap((name) => {
    const instant = candidates[name].find((candidate) => candidate > now);
    return instant ? [{ name, instant }] : [];
  });
}

export function formatVisitTime(instant: Date, now: Date, language: Language): string {
  return `${formatUpcomingDay(getKoreaDate(instant), now, language)} ${formatKoreaTime(instant)}`;
}
