// Every transaction here locks in the order user, order, gift, so that none can deadlock another.
import { giftErrors, type GiftOrder, type Redemption } from '@salpim/contract/gifts';
import type { Language } from '@salpim/domain/language';
import { and, eq, type SQL } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { giftOrders } from '../../db/schema/gifts';
import { recordAuditEntry } from '../audit/audit.service';
import { createNotification } from '../notifications/notifications.service';
import { addPointEntry, lockPointBalance } from '../points/points.service';
import { changeStock, lockGift, selectOrders, toGiftOrder, type OrderRow } from './gifts.repo';

export function redeemGift(
  { db, clock }: Services,
  userId: string,
  { giftId, idempotencyKey, maxCost }: Redemption & { giftId: string },
  language: Language,
): Promise<GiftOrder> {
  return db.transaction(async (tx) => {
    const balance = await lockPointBalance(tx, userId);
    if (idempotencyKey) {
      const [earlierOrder] = await selectOrders(
        tx,
        and(
          eq(giftOrders.userId, userId),
          eq(giftOrders.giftId, giftId),
          eq(giftOrders.idempotencyKey, idempotencyKey),
        ),
      );
      if (earlierOrder) return toGiftOrder(earlierOrder, language);
    }

    const gift = requireFound(await lockGift(tx, giftId));
    if (!gift.active) throw new HttpError(giftErrors.gift_unavailable);
    if (gift.stock === 0) throw new HttpError(giftErrors.gift_out_of_stock);
    if (maxCost !== undefined && gift.cost > maxCost)
      throw new HttpError(giftErrors.gift_cost_changed);
    if (balance < gift.cost) throw new HttpError(giftErrors.insufficient_points);

    const now = clock.now();
    const order = getOnlyRow(
      await tx
        .insert(giftOrders)
        .values({ userId, giftId, cost: gift.cost, idempotencyKey, createdAt: now })
        .returning(),
    );
    await changeStock(tx, giftId, -1);
    await addPointEntry(tx, {
      userId,
      amount: -gift.cost,
      reason: 'redeem',
      idempotencyKey: `order:${order.id}`,
      at: now,
    });
    return toGiftOrder({ ...order, gift }, language);
  });
}

/** Locks the order's owner and returns the order. Throws unless its status is "requested". */
async function lockRequestedOrder(tx: Executor, condition: SQL | undefined) {
  const [owner] = await tx.select({ id: giftOrders.userId }).from(giftOrders).where(condition);
  await lockPointBalance(tx, requireFound(owner).id);
  const order = getOnlyRow(await selectOrders(tx, condition));
  if (order.status === 'sent') throw new HttpError(giftErrors.order_already_sent);
  if (order.status === 'cancelled') throw new HttpError(giftErrors.order_already_cancelled);
  return order;
}

async function refundOrder(
  tx: Executor,
  order: OrderRow,
  at: Date,
  message?: string,
): Promise<void> {
  await tx
    .update(giftOrders)
    .set({ status: 'cancelled', message })
    .where(eq(giftOrders.id, order.id));
  await changeStock(tx, order.giftId, 1);
  await addPointEntry(tx, {
    userId: order.userId,
    amount: order.cost,
    reason: 'redeem',
    idempotencyKey: `refund:${order.id}`,
    at,
  });
}

export function cancelOwnOrder(
  { db, clock }: Services,
  userId: string,
  orderId: string,
  language: Language,
): Promise<GiftOrder> {
  return db.transaction(async (tx) => {
    const order = await lockRequestedOrder(
      tx,
      and(eq(giftOrders.id, orderId), eq(giftOrders.userId, userId)),
    );
    await refundOrder(tx, order, clock.now());
    return toGiftOrder({ ...order, status: 'cancelled' }, language);
  });
}

export async function cancelRequestedOrders(
  tx: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  await lockPointBalance(tx, userId);
  const orders = await selectOrders(
    tx,
    and(eq(giftOrders.userId, userId), eq(giftOrders.status, 'requested')),
  ).orderBy(giftOrders.giftId);
  for (const order of orders) await refundOrder(tx, order, now);
}

interface OrderDecision {
  action: 'send' | 'cancel';
  message?: string;
}

export async function decideOrder(
  { db, clock }: Services,
  actorId: string,
  orderId: string,
  { action, message }: OrderDecision,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const order = await lockRequestedOrder(tx, eq(giftOrders.id, orderId));
    if (action === 'cancel') await refundOrder(tx, order, now, message);
    else
      await tx
        .update(giftOrders)
        .set({ status: 'sent', message })
        .where(eq(giftOrders.id, orderId));

    const kind = action === 'send' ? 'gift_sent' : 'gift_cancelled';
    await createNotification(tx, { userId: order.userId, kind, targetId: orderId, createdAt: now });
    await recordAuditEntry(tx, { actorId, action: `order.${action}`, targetId: orderId, at: now });
  });
}
