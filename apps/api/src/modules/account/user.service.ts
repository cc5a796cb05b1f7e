import type { User } from '@salpim/contract/user';
import { eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { doctorProfiles, users } from '../../db/schema/users';

function toUser(
  row: typeof users.$inferSelect,
  doctor: typeof doctorProfiles.$inferSelect | null,
): User {
  return {
    id: row.id,
    email: row.email,
    role: row.role,
    nickname: row.nickname,
    birthYear: row.birthYear,
    sex: row.sex,
    language: row.language,
    emailNotifications: row.emailNotifications,
    pointBalance: row.pointBalance,
    createdAt: row.createdAt.toISOString(),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
    doctor: doctor && {
      userId: doctor.userId,
      realName: doctor.realName,
      specialty: doctor.specialty,
      hospitalId: String(doctor.hospitalId),
      licenceVerified: doctor.status === 'verified',
      status: doctor.status,
    },
  };
}

export async function findUser(db: Executor, condition: SQL): Promise<User | undefined> {
  const [row] = await db
    .select()
    .from(users)
    .leftJoin(doctorProfiles, eq(doctorProfiles.userId, users.id))
    .where(condition);
  return row && toUser(row.users, row.doctor_profiles);
}

/** Serialises changes to one user's role, doctor profile and deletion state. */
export async function lockUser(tx: Executor, userId: string): Promise<User | undefined> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  return findUser(tx, eq(users.id, userId));
}
