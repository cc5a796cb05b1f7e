import type { User } from '@salpim/contract/user';
import { eq } from 'drizzle-orm';
import type { Services } from '../../common/services';
import { users } from '../../db/schema/users';
import { findApplication } from '../doctors/doctors.service';
import { exportOrders } from '../gifts/order-lists.service';
import { exportMedicationData } from '../medications/personal-data.service';
import { exportNotifications } from '../notifications/notifications.service';
import { exportPointEntries } from '../points/points.service';
import { exportQuestionData } from '../questions/personal-data.service';
import { exportQuizAttempts } from '../quiz/quiz.service';

const EXPORT_LIMIT = { name: 'export', points: 20, durationSec: 3600 };

export async function exportUserData({ db, clock, rateLimiter }: Services, user: User) {
  await rateLimiter.consumeShared(EXPORT_LIMIT, user.id);
  const [consent] = await db
    .select({ consentedAt: users.consentedAt })
    .from(users)
    .where(eq(users.id, user.id));
  return {
    exportedAt: clock.now().toISOString(),
    profile: { ...user, consentedAt: consent?.consentedAt?.toISOString() ?? null },
    doctorApplication: await findApplication(db, user.id),
    notifications: await exportNotifications(db, user.id),
    ...(await exportQuestionData(db, user.id)),
    ...(await exportMedicationData(db, user.id)),
    pointEntries: await exportPointEntries(db, user.id),
    quizAttempts: await exportQuizAttempts(db, user.id),
    giftOrders: await exportOrders(db, user.id, user.language),
  };
}
