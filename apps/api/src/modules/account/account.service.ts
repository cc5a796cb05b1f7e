import { accountErrors, MINIMUM_AGE, type UserUpdate } from '@salpim/contract/account';
import type { User } from '@salpim/contract/user';
import { getKoreaDate } from '@salpim/domain/korea-time';
import { eq } from 'drizzle-orm';
import { createFieldError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import { users } from '../../db/schema/users';
import { findUser } from './user.service';

export async function updateUser(
  { db, clock }: Services,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  const currentYear = Number(getKoreaDate(clock.now()).slice(0, 4));
  if (update.birthYear && currentYear - update.birthYear < MINIMUM_AGE) {
    throw createFieldError('birthYear', accountErrors.under_minimum_age);
  }
  if (Object.keys(update).length > 0)
    await db.update(users).set(update).where(eq(users.id, userId));
  return requireFound(await findUser(db, eq(users.id, userId)));
}
