import { commonErrors } from '@salpim/contract/errors';
import {
  holidayErrors,
  type HolidayInput,
  type HolidayQuery,
  type StaffHoliday,
} from '@salpim/contract/holidays-staff';
import type { Page } from '@salpim/contract/schemas';
import { getKoreaDate, type IsoDate } from '@salpim/domain/korea-time';
import { and, eq, gte, ilike } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import { createKeyset } from '../../db/keyset';
import { toContainsPattern } from '../../db/rows';
import { holidays } from '../../db/schema/holidays';
import { recordAuditEntry } from '../audit/audit.service';

const HOLIDAY_COLUMNS = { date: holidays.date, name: holidays.name, source: holidays.source };
const keyset = createKeyset('asc', { date: holidays.date });

export async function listHolidays(
  { db, clock }: Services,
  query: HolidayQuery,
): Promise<Page<StaffHoliday>> {
  const rows = await db
    .select(HOLIDAY_COLUMNS)
    .from(holidays)
    .where(
      and(
        eq(holidays.isRemoved, false),
        gte(holidays.date, query.from ?? getKoreaDate(clock.now())),
        query.q ? ilike(holidays.name, toContainsPattern(query.q)) : undefined,
        keyset.getCondition(query.cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(query.limit + 1);
  return keyset.toPage(rows, query.limit, (row) => row);
}

export function addHoliday(
  { db, clock }: Services,
  actorId: string,
  input: HolidayInput,
): Promise<StaffHoliday> {
  const values = { ...input, source: 'operator', isRemoved: false } as const;
  return db.transaction(async (tx) => {
    const [holiday] = await tx
      .insert(holidays)
      .values(values)
      .onConflictDoUpdate({
        target: holidays.date,
        set: values,
        setWhere: eq(holidays.isRemoved, true),
      })
      .returning(HOLIDAY_COLUMNS);
    if (!holiday) throw new HttpError(holidayErrors.holiday_exists);
    await recordAuditEntry(tx, {
      actorId,
      action: 'holiday.add',
      targetId: input.date,
      at: clock.now(),
    });
    return holiday;
  });
}

export function removeHoliday(
  { db, clock }: Services,
  actorId: string,
  date: IsoDate,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [holiday] = await tx.select().from(holidays).where(eq(holidays.date, date)).for('update');
    if (requireFound(holiday).isRemoved) throw new HttpError(commonErrors.edit_conflict);
    await tx.update(holidays).set({ isRemoved: true }).where(eq(holidays.date, date));
    await recordAuditEntry(tx, {
      actorId,
      action: 'holiday.remove',
      targetId: date,
      at: clock.now(),
    });
  });
}
