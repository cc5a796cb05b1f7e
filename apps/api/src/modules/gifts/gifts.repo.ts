import type { GiftOrder } from '@salpim/contract/gifts';
import type { Language } from '@salpim/domain/language';
import { eq, getTableColumns, ilike, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { toContainsPattern } from '../../db/rows';
import { giftOrders, gifts } from '../../db/schema/gifts';
import { users } from '../../db/schema/users';

type GiftRow = typeof gifts.$inferSelect;
export type OrderRow = typeof giftOrders.$inferSelect;

export function getGiftName(gift: GiftRow, language: Language): string {
  return language === 'en' && gift.englishName ? gift.englishName : gift.name;
}

export function toGiftOrder(order: OrderRow & { gift: GiftRow }, language: Language): GiftOrder {
  const { id, userId, giftId, cost, status, message, createdAt, gift } = order;
  return {
    id,
    userId,
    giftId,
    giftName: getGiftName(gift, language),
    category: gift.category,
    cost,
    status,
    message,
    createdAt: createdAt.toISOString(),
  };
}

export function matchGiftName(text: string): SQL | undefined {
  const pattern = toContainsPattern(text);
  return or(ilike(gifts.name, pattern), ilike(gifts.englishName, pattern));
}

export async function lockGift(tx: Executor, giftId: string): Promise<GiftRow | undefined> {
  const [gift] = await tx.select().from(gifts).where(eq(gifts.id, giftId)).for('no key update');
  return gift;
}

export async function changeStock(tx: Executor, giftId: string, difference: number): Promise<void> {
  await tx
    .update(gifts)
    .set({ stock: sql`${gifts.stock} + ${difference}`, version: sql`${gifts.version} + 1` })
    .where(eq(gifts.id, giftId));
}

export function selectOrders(db: Executor, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(giftOrders),
      gift: gifts,
      nickname: users.nickname,
      email: users.email,
    })
    .from(giftOrders)
    .innerJoin(gifts, eq(gifts.id, giftOrders.giftId))
    .innerJoin(users, eq(users.id, giftOrders.userId))
    .where(condition);
}
