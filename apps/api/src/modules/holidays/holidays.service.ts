import * as gazette from '@hyunbinseo/holidays-kr/all';
import { addDaysToDate, getKoreaDate, type IsoDate } from '@salpim/domain/korea-time';
import { and, eq, gte } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { holidays } from '../../db/schema/holidays';

/** Adds the gazetted holidays that the table lacks. An operator's changes stay as they are. */
export async function loadGazetteHolidays(db: Executor): Promise<void> {
  const rows = Object.values(gazette)
    .flatMap((year) => Object.entries<readonly string[]>(year))
    .map(([date, names]) => ({ date, name: names.join(', '), source: 'gazette' as const }));
  await db.insert(holidays).values(rows).onConflictDoNothing();
}

export async function getHolidayDates(db: Executor): Promise<Set<IsoDate>> {
  const rows = await db
    .select({ date: holidays.date })
    .from(holidays)
    .where(eq(holidays.isRemoved, false));
  return new Set(rows.map((row) => row.date));
}

/** Starts at yesterday, whose overnight hours reach into today. */
export function listUpcomingHolidays(db: Executor, now: Date) {
  const yesterday = addDaysToDate(getKoreaDate(now), -1);
  return db
    .select({ date: holidays.date, name: holidays.name })
    .from(holidays)
    .where(and(eq(holidays.isRemoved, false), gte(holidays.date, yesterday)))
    .orderBy(holidays.date);
}
