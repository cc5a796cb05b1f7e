import type { Services } from '@salpim/api/common/services';
import { quizItems } from '@salpim/api/db/schema/quiz';
import { fillQuizCalendar } from '@salpim/api/modules/quiz/quiz-calendar.service';
import { getKoreaDate } from '@salpim/domain/korea-time';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

const SCHEDULED_DAY_COUNT = 21;

/** Schedules the coming weeks at every start, repeating earlier items once all have been used. */
export async function ensureQuizCalendar(services: Services): Promise<void> {
  const { db, clock } = services;
  await db
    .update(quizItems)
    .set({ status: 'published', publishedAt: clock.now() })
    .where(and(isNotNull(quizItems.starterSlug), isNull(quizItems.publishedAt)));

  const range = { from: getKoreaDate(clock.now()), dayCount: SCHEDULED_DAY_COUNT };
  const { emptyDayCount } = await fillQuizCalendar(services, null, range);
  const earlierItems = await db
    .select()
    .from(quizItems)
    .where(eq(quizItems.status, 'published'))
    .orderBy(sql`random()`)
    .limit(emptyDayCount);
  if (earlierItems.length === 0) return;

  await db
    .insert(quizItems)
    .values(
      earlierItems.map((item) => ({ ...item, id: undefined, date: null, starterSlug: null })),
    );
  await fillQuizCalendar(services, null, range);
}
