import {
  doctorErrors,
  type DoctorApplication,
  type DoctorApplicationInput,
} from '@salpim/contract/doctors';
import { doctorStaffErrors, type StaffDoctor } from '@salpim/contract/doctors-staff';
import { commonErrors } from '@salpim/contract/errors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { createFieldError, HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { isUniqueViolation } from '../../db/errors';
import { facilities } from '../../db/schema/facilities';
import { doctorProfiles } from '../../db/schema/users';
import { lockUser } from '../account/user.service';
import { recordAuditEntry } from '../audit/audit.service';
import { createNotification } from '../notifications/notifications.service';
import { findDoctorRow, toApplication, toStaffDoctor, updateDoctorRole } from './doctors.repo';

const TRANSITIONS = {
  verify: { from: 'pending', to: 'verified' },
  refuse: { from: 'pending', to: 'refused' },
  revoke: { from: 'verified', to: 'revoked' },
} as const;

interface Decision {
  action: keyof typeof TRANSITIONS;
  actorId: string;
  userId: string;
  version: number;
  reason?: string;
}

export async function findApplication(
  db: Executor,
  userId: string,
): Promise<DoctorApplication | null> {
  const row = await findDoctorRow(db, userId);
  return row ? toApplication(row) : null;
}

async function assertOperatingHospital(db: Executor, hospitalId: number): Promise<void> {
  const matchCount = await db.$count(
    facilities,
    and(
      eq(facilities.id, hospitalId),
      eq(facilities.kind, 'hospital'),
      isNull(facilities.closedAt),
    ),
  );
  if (matchCount > 0) return;
  throw createFieldError('hospitalId', doctorErrors.hospital_unknown);
}

/** A repeated submission must cost neither a verification nor a position in the queue. */
function isRepeatSubmission(current: DoctorApplication, input: DoctorApplicationInput): boolean {
  return (
    (current.status === 'pending' || current.status === 'verified') &&
    current.realName === input.realName &&
    current.licenceNumber === input.licenceNumber &&
    current.specialty === input.specialty &&
    current.hospital.id === input.hospitalId
  );
}

function throwLicenceError(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  throw createFieldError('licenceNumber', doctorErrors.licence_in_use);
}

export function submitApplication(
  { db, clock }: Services,
  userId: string,
  input: DoctorApplicationInput,
): Promise<DoctorApplication> {
  return db.transaction(async (tx) => {
    requireFound(await lockUser(tx, userId));
    const current = await findApplication(tx, userId);
    if (current && isRepeatSubmission(current, input)) return current;

    const hospitalId = Number(input.hospitalId);
    await assertOperatingHospital(tx, hospitalId);
    const profile = {
      ...input,
      hospitalId,
      status: 'pending' as const,
      decisionReason: null,
      appliedAt: clock.now(),
    };
    await tx
      .insert(doctorProfiles)
      .values({ ...profile, userId })
      .onConflictDoUpdate({
        target: doctorProfiles.userId,
        set: { ...profile, version: sql`${doctorProfiles.version} + 1` },
      })
      .catch(throwLicenceError);
    await updateDoctorRole(tx, userId, 'member');
    return requireFound(await findApplication(tx, userId));
  });
}

export async function decideApplication(
  { db, clock }: Services,
  { action, actorId, userId, version, reason }: Decision,
): Promise<StaffDoctor> {
  if (action === 'verify' && actorId === userId)
    throw new HttpError(doctorStaffErrors.self_verification);
  const { from, to } = TRANSITIONS[action];
  const now = clock.now();

  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const row = requireFound(await findDoctorRow(tx, userId));
    if (row.status !== from || row.version !== version)
      throw new HttpError(commonErrors.edit_conflict);

    const change = { status: to, decisionReason: reason ?? null, version: version + 1 };
    await tx.update(doctorProfiles).set(change).where(eq(doctorProfiles.userId, userId));
    await updateDoctorRole(tx, userId, to === 'verified' ? 'doctor' : 'member');
    await createNotification(tx, { userId, kind: `doctor_${to}`, createdAt: now });
    await recordAuditEntry(tx, { actorId, action: `doctor.${action}`, targetId: userId, at: now });
    return toStaffDoctor({ ...row, ...change });
  });
}
