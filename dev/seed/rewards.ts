import { requireFound } from '@salpim/api/common/http-error';
import type { Services } from '@salpim/api/common/services';
import { gifts } from '@salpim/api/db/schema/gifts';
import { users } from '@salpim/api/db/schema/users';
import { findUser } from '@salpim/api/modules/account/user.service';
import { decideOrder, redeemGift } from '@salpim/api/modules/gifts/orders.service';
import { addPointEntry } from '@salpim/api/modules/points/points.service';
import { QUIZ_POINTS } from '@salpim/contract/quiz';
import { DAY_MS } from '@salpim/domain/korea-time';
import { eq } from 'drizzle-orm';
import { TEST_ACCOUNTS } from '../test-accounts';

const QUIZ_WIN_COUNT = 14;

const SAMPLE_GIFTS: (typeof gifts.$inferInsert)[] = [
  {
    name: '보리차 500mL',
    englishName: 'Barley tea, 500 mL',
    category: 'drink',
    cost: 60,
    stock: 120,
  },
  { name: '제철 과일 컵', englishName: 'Seasonal fruit cup', category: 'food', cost: 80, stock: 7 },
  {
    name: '요일별 약통',
    englishName: 'Weekly pill organiser',
    category: 'health',
    cost: 150,
    stock: 40,
  },
  {
    name: '디카페인 아메리카노',
    englishName: 'Decaf americano',
    category: 'drink',
    cost: 200,
    stock: 60,
  },
  {
    name: '스트레칭 밴드',
    englishName: 'Stretching band',
    category: 'health',
    cost: 300,
    stock: 0,
  },
  {
    name: '도서 상품권 5,000원',
    englishName: 'Book voucher, ₩5,000',
    category: 'voucher',
    cost: 500,
    stock: 25,
  },
];

async function getUserId({ db }: Services, email: string): Promise<string> {
  return requireFound(await findUser(db, eq(users.email, email))).id;
}

async function addQuizHistory({ db, clock }: Services, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    for (let daysAgo = 1; daysAgo <= QUIZ_WIN_COUNT; daysAgo++) {
      const at = new Date(clock.now().getTime() - daysAgo * DAY_MS);
      await addPointEntry(tx, {
        userId,
        amount: QUIZ_POINTS,
        reason: 'quiz_correct',
        idempotencyKey: `sample:${daysAgo}`,
        at,
      });
    }
  });
}

/** Adds the catalogue, a sent order for the test member and two orders for the operator's queue. */
export async function seedRewards(services: Services): Promise<void> {
  const [cheapestGift] = await services.db.insert(gifts).values(SAMPLE_GIFTS).returning();
  const giftId = requireFound(cheapestGift).id;
  const operatorId = await getUserId(services, TEST_ACCOUNTS.operator.email);

  for (const email of [TEST_ACCOUNTS.member.email, 'member1@salpim.test', 'member2@salpim.test']) {
    const userId = await getUserId(services, email);
    await addQuizHistory(services, userId);
    const order = await redeemGift(services, userId, { giftId }, 'ko');
    if (email === TEST_ACCOUNTS.member.email) {
      await decideOrder(services, operatorId, order.id, {
        action: 'send',
        message: 'SAMPLE-4821-7730',
      });
    }
  }
}
