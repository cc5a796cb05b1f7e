import { hasAccess, type Access } from '@salpim/contract/access';
import type { SetupCheck } from '@salpim/contract/overview-staff';
import type { User } from '@salpim/contract/user';
import { FACILITY_KINDS, type FacilityKind } from '@salpim/domain/facility';
import { addDaysToDate, getKoreaDate, type IsoDate } from '@salpim/domain/korea-time';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { and, eq, gt, gte, isNotNull, max, notInArray } from 'drizzle-orm';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { facilities } from '../../db/schema/facilities';
import { gifts } from '../../db/schema/gifts';
import { articles, diseases } from '../../db/schema/library';
import { quizItems } from '../../db/schema/quiz';
import { doctorProfiles, users } from '../../db/schema/users';
import { listUpcomingHolidays } from '../holidays/holidays.service';

const MIN_FILLED_QUIZ_DAYS = 14;

// HIRA publishes every quarter, so an older list has missed a release.
const MAX_PLACE_LIST_AGE_DAYS = 183;

const MIN_HOLIDAY_COVERAGE_DAYS = 90;

async function findReleaseDate(db: Executor, kind: FacilityKind): Promise<IsoDate | null> {
  const [row] = await db
    .select({ releaseDate: max(facilities.sourceDate) })
    .from(facilities)
    .where(and(eq(facilities.source, 'hira'), eq(facilities.kind, kind)));
  return row?.releaseDate ?? null;
}

async function checkPlaces(db: Executor, today: IsoDate): Promise<SetupCheck> {
  const releaseDates = await Promise.all(FACILITY_KINDS.map((kind) => findReleaseDate(db, kind)));
  const missingKinds = FACILITY_KINDS.filter((_, index) => releaseDates[index] === null);
  const releaseDate = releaseDates.filter((date) => date !== null).sort()[0] ?? null;
  const isOutdated =
    releaseDate !== null && releaseDate < addDaysToDate(today, -MAX_PLACE_LIST_AGE_DAYS);
  return {
    kind: 'places',
    missingKinds,
    releaseDate,
    needsAttention: missingKinds.length > 0 || isOutdated,
  };
}

async function checkDoctors(db: Executor): Promise<SetupCheck> {
  const pendingDeletionIds = db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletionRequestedAt));
  const rows = await db
    .selectDistinct({ specialty: doctorProfiles.specialty })
    .from(doctorProfiles)
    .where(
      and(
        eq(doctorProfiles.status, 'verified'),
        notInArray(doctorProfiles.userId, pendingDeletionIds),
      ),
    );
  const coveredSpecialties = new Set(rows.map((row) => row.specialty));
  const missingSpecialties = SPECIALTIES.filter((specialty) => !coveredSpecialties.has(specialty));
  return { kind: 'doctors', missingSpecialties, needsAttention: missingSpecialties.length > 0 };
}

async function checkContent(db: Executor, kind: 'articles' | 'encyclopedia'): Promise<SetupCheck> {
  const table = kind === 'articles' ? articles : diseases;
  const publishedCount = await db.$count(table, eq(table.status, 'published'));
  return { kind, publishedCount, needsAttention: publishedCount === 0 };
}

async function checkQuiz(db: Executor, today: IsoDate): Promise<SetupCheck> {
  const rows = await db
    .select({ date: quizItems.date })
    .from(quizItems)
    .where(and(eq(quizItems.status, 'published'), gte(quizItems.date, today)))
    .orderBy(quizItems.date);
  // Dates are unique and sorted, so no row after the first gap matches its index.
  const filledDayCount = rows.filter(
    (row, index) => row.date === addDaysToDate(today, index),
  ).length;
  return { kind: 'quiz', filledDayCount, needsAttention: filledDayCount < MIN_FILLED_QUIZ_DAYS };
}

async function checkGifts(db: Executor): Promise<SetupCheck> {
  const availableCount = await db.$count(gifts, and(eq(gifts.active, true), gt(gifts.stock, 0)));
  return { kind: 'gifts', availableCount, needsAttention: availableCount === 0 };
}

async function checkHolidays(db: Executor, now: Date): Promise<SetupCheck> {
  const lastDate = (await listUpcomingHolidays(db, now)).at(-1)?.date ?? null;
  const requiredDate = addDaysToDate(getKoreaDate(now), MIN_HOLIDAY_COVERAGE_DAYS);
  return {
    kind: 'holidays',
    lastDate,
    needsAttention: lastDate === null || lastDate < requiredDate,
  };
}

/** The checks are in the order in which a new service is set up. */
export function listSetupChecks({ db, clock }: Services, user: User): Promise<SetupCheck[]> {
  const now = clock.now();
  const today = getKoreaDate(now);
  const checks: { access: Access; runCheck: () => Promise<SetupCheck> }[] = [
    { access: 'operator', runCheck: () => checkPlaces(db, today) },
    { access: 'operator', runCheck: () => checkDoctors(db) },
    { access: 'editor', runCheck: () => checkContent(db, 'articles') },
    { access: 'editor', runCheck: () => checkContent(db, 'encyclopedia') },
    { access: 'editor', runCheck: () => checkQuiz(db, today) },
    { access: 'operator', runCheck: () => checkGifts(db) },
    { access: 'operator', runCheck: () => checkHolidays(db, now) },
  ];
  return Promise.all(
    checks.filter(({ access }) => hasAccess(user, access)).map(({ runCheck }) => runCheck()),
  );
}
