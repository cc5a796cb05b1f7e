import type { DoctorApplication } from '@salpim/contract/doctors';
import type { DoctorQuery, StaffDoctor } from '@salpim/contract/doctors-staff';
import type { Page } from '@salpim/contract/schemas';
import { and, eq, getTableColumns, ilike, inArray, like, or } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { toContainsPattern } from '../../db/rows';
import { facilities, facilityOverrides } from '../../db/schema/facilities';
import { doctorProfiles, users } from '../../db/schema/users';

const keyset = createKeyset('asc', {
  appliedAt: doctorProfiles.appliedAt,
  userId: doctorProfiles.userId,
});

function selectDoctors(db: Executor) {
  return db
    .select({
      ...getTableColumns(doctorProfiles),
      email: users.email,
      nickname: users.nickname,
      hospital: { name: facilities.name, address: facilities.address, phone: facilities.phone },
      correctedPhone: facilityOverrides.phone,
    })
    .from(doctorProfiles)
    .innerJoin(users, eq(users.id, doctorProfiles.userId))
    .innerJoin(facilities, eq(facilities.id, doctorProfiles.hospitalId))
    .leftJoin(facilityOverrides, eq(facilityOverrides.facilityId, facilities.id));
}

type DoctorRow = Awaited<ReturnType<typeof selectDoctors>>[number];

export function toApplication(row: DoctorRow): DoctorApplication {
  return {
    realName: row.realName,
    licenceNumber: row.licenceNumber,
    specialty: row.specialty,
    hospital: {
      ...row.hospital,
      id: String(row.hospitalId),
      phone: row.correctedPhone ?? row.hospital.phone,
    },
    status: row.status,
    reason: row.decisionReason,
    appliedAt: row.appliedAt.toISOString(),
  };
}

export function toStaffDoctor(row: DoctorRow): StaffDoctor {
  const { userId: id, email, nickname, version } = row;
  return { ...toApplication(row), id, email, nickname, version };
}

export async function findDoctorRow(db: Executor, userId: string): Promise<DoctorRow | undefined> {
  const [row] = await selectDoctors(db).where(eq(doctorProfiles.userId, userId));
  return row;
}

function matchNameOrLicence(searchText: string) {
  const pattern = toContainsPattern(searchText);
  return or(ilike(doctorProfiles.realName, pattern), like(doctorProfiles.licenceNumber, pattern));
}

export async function listDoctors(
  db: Executor,
  { q, status, specialty, cursor, limit }: DoctorQuery,
): Promise<Page<StaffDoctor>> {
  const rows = await selectDoctors(db)
    .where(
      and(
        q ? matchNameOrLicence(q) : undefined,
        status && eq(doctorProfiles.status, status),
        specialty && eq(doctorProfiles.specialty, specialty),
        keyset.getCondition(cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, toStaffDoctor);
}

/** Editors and operators keep their role; their right to answer follows the profile alone. */
export async function updateDoctorRole(
  tx: Executor,
  userId: string,
  role: 'doctor' | 'member',
): Promise<void> {
  await tx
    .update(users)
    .set({ role })
    .where(and(eq(users.id, userId), inArray(users.role, ['member', 'doctor'])));
}
