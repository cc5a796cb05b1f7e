import type { GiftOrder } from '@salpim/contract/gifts';
import type { StaffGiftOrder, StaffOrderQuery } from '@salpim/contract/gifts-staff';
import type { Page, PageQuery } from '@salpim/contract/schemas';
import type { Language } from '@salpim/domain/language';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { giftOrders, gifts } from '../../db/schema/gifts';
import { users } from '../../db/schema/users';
import { matchGiftName, selectOrders, toGiftOrder } from './gifts.repo';

const SORT_COLUMNS = { createdAt: giftOrders.createdAt, id: giftOrders.id };
const newestFirst = createKeyset('desc', SORT_COLUMNS);
const oldestFirst = createKeyset('asc', SORT_COLUMNS);

export async function listOwnOrders(
  db: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<Page<GiftOrder>> {
  const rows = await selectOrders(
    db,
    and(eq(giftOrders.userId, userId), newestFirst.getCondition(cursor)),
  )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return newestFirst.toPage(rows, limit, (row) => toGiftOrder(row, language));
}

async function buildSearchCondition(db: Executor, text: string): Promise<SQL> {
  if (text.includes('@')) return eq(users.email, text.toLowerCase());
  const matchingGifts = await db.select({ id: gifts.id }).from(gifts).where(matchGiftName(text));
  return inArray(
    giftOrders.giftId,
    matchingGifts.map((gift) => gift.id),
  );
}

export async function listStaffOrders(
  db: Executor,
  { q, status, cursor, limit }: StaffOrderQuery,
  language: Language,
): Promise<Page<StaffGiftOrder>> {
  const keyset = status === 'requested' ? oldestFirst : newestFirst;
  const searchCondition = q ? await buildSearchCondition(db, q) : undefined;
  const rows = await selectOrders(
    db,
    and(eq(giftOrders.status, status), searchCondition, keyset.getCondition(cursor)),
  )
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => ({
    ...toGiftOrder(row, language),
    nickname: row.nickname,
    email: row.email,
  }));
}

export async function exportOrders(
  db: Executor,
  userId: string,
  language: Language,
): Promise<GiftOrder[]> {
  const rows = await selectOrders(db, eq(giftOrders.userId, userId)).orderBy(giftOrders.createdAt);
  return rows.map((row) => toGiftOrder(row, language));
}
