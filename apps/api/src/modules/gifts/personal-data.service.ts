import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { giftOrders } from '../../db/schema/gifts';
import { quizAttempts } from '../../db/schema/quiz';
import { exportPointEntries } from '../points/points.service';
import { selectOrders, toGiftOrder } from './gifts.repo';

export async function exportRewardData(db: Executor, userId: string) {
  const orders = await selectOrders(db, eq(giftOrders.userId, userId)).orderBy(
    giftOrders.createdAt,
  );
  return {
    pointEntries: await exportPointEntries(db, userId),
    quizAttempts: await db
      .select()
      .from(quizAttempts)
      .where(eq(quizAttempts.userId, userId))
      .orderBy(quizAttempts.date),
    giftOrders: orders.map((order) => toGiftOrder(order, 'ko')),
  };
}
