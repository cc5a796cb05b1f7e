import { commonErrors } from '@salpim/contract/errors';
import type { Gift } from '@salpim/contract/gifts';
import type { GiftInput, StaffGift, StaffGiftQuery } from '@salpim/contract/gifts-staff';
import type { Page, PageQuery } from '@salpim/contract/schemas';
import type { Language } from '@salpim/domain/language';
import { and, eq } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { getOnlyRow } from '../../db/rows';
import { gifts } from '../../db/schema/gifts';
import { recordAuditEntry } from '../audit/audit.service';
import { getGiftName, lockGift, matchGiftName } from './gifts.repo';

const cheapestFirst = createKeyset('asc', { cost: gifts.cost, id: gifts.id });

export async function listStaffGifts(
  db: Executor,
  { q, active, cursor, limit }: StaffGiftQuery,
): Promise<Page<StaffGift>> {
  const rows = await db
    .select()
    .from(gifts)
    .where(
      and(
        q ? matchGiftName(q) : undefined,
        active === undefined ? undefined : eq(gifts.active, active),
        cheapestFirst.getCondition(cursor),
      ),
    )
    .orderBy(...cheapestFirst.orderBy)
    .limit(limit + 1);
  return cheapestFirst.toPage(rows, limit, (row) => row);
}

export async function listActiveGifts(
  db: Executor,
  query: PageQuery,
  language: Language,
): Promise<Page<Gift>> {
  const page = await listStaffGifts(db, { ...query, active: true });
  const items = page.items.map((gift) => {
    const { id, category, cost, stock, active } = gift;
    return { id, name: getGiftName(gift, language), category, cost, stock, active };
  });
  return { ...page, items };
}

export function createGift(
  { db, clock }: Services,
  actorId: string,
  input: GiftInput,
): Promise<StaffGift> {
  return db.transaction(async (tx) => {
    const gift = getOnlyRow(await tx.insert(gifts).values(input).returning());
    await recordAuditEntry(tx, {
      actorId,
      action: 'gift.create',
      targetId: gift.id,
      at: clock.now(),
    });
    return gift;
  });
}

export function updateGift(
  { db, clock }: Services,
  actorId: string,
  giftId: string,
  input: GiftInput & { version: number },
): Promise<StaffGift> {
  return db.transaction(async (tx) => {
    const { version } = requireFound(await lockGift(tx, giftId));
    if (version !== input.version) throw new HttpError(commonErrors.edit_conflict);
    const rows = await tx
      .update(gifts)
      .set({ ...input, version: version + 1 })
      .where(eq(gifts.id, giftId))
      .returning();
    const details = { cost: input.cost, stock: input.stock, active: input.active };
    await recordAuditEntry(tx, {
      actorId,
      action: 'gift.update',
      targetId: giftId,
      details,
      at: clock.now(),
    });
    return getOnlyRow(rows);
  });
}
