import type { Services } from '@salpim/api/common/services';
import { getOnlyRow } from '@salpim/api/db/rows';
import { facilities } from '@salpim/api/db/schema/facilities';
import { doctorProfiles, users } from '@salpim/api/db/schema/users';
import { DAY_MS } from '@salpim/domain/korea-time';
import type { Specialty } from '@salpim/domain/specialties';
import { arrayContains, desc, eq } from 'drizzle-orm';
import { TEST_ACCOUNTS } from '../test-accounts';

const ACCOUNT_AGE_MS = 90 * DAY_MS;

const MEMBER_NICKNAMES = [
  '봄날엄마',
  '달리는곰',
  '초록우산',
  '느린산책',
  '두아이아빠',
  '별헤는밤',
  'Emma',
  'Daniel',
];

interface SampleDoctor {
  realName: string;
  specialty: Specialty;
  email?: string;
  status?: 'pending' | 'verified';
}

const DOCTORS: SampleDoctor[] = [
  { realName: '김서연', specialty: 'dermatology', email: TEST_ACCOUNTS.doctor.email },
  { realName: '박준호', specialty: 'internal-medicine' },
  { realName: '이지은', specialty: 'paediatrics' },
  { realName: '최민석', specialty: 'otolaryngology' },
  { realName: '정우진', specialty: 'orthopaedics' },
  { realName: '강하린', specialty: 'dentistry' },
  { realName: '조현우', specialty: 'ophthalmology' },
  { realName: '윤수아', specialty: 'obstetrics-gynaecology' },
  { realName: '장도윤', specialty: 'psychiatry' },
  { realName: '임채원', specialty: 'family-medicine' },
  { realName: '한태민', specialty: 'urology' },
  { realName: '오예린', specialty: 'neurology' },
  {
    realName: '서지훈',
    specialty: 'dermatology',
    email: TEST_ACCOUNTS.unverifiedDoctor.email,
    status: 'pending',
  },
];

async function insertUser(
  { db, clock }: Services,
  user: Omit<typeof users.$inferInsert, 'createdAt'>,
) {
  const createdAt = new Date(clock.now().getTime() - ACCOUNT_AGE_MS);
  return getOnlyRow(
    await db
      .insert(users)
      .values({ ...user, createdAt, consentedAt: createdAt })
      .returning(),
  );
}

/** Prefers a sample clinic that lists the specialty. */
async function findHospitalId({ db }: Services, specialty: Specialty): Promise<number | undefined> {
  const [hospital] = await db
    .select({ id: facilities.id })
    .from(facilities)
    .where(eq(facilities.kind, 'hospital'))
    .orderBy(
      desc(eq(facilities.source, 'sample')),
      desc(arrayContains(facilities.specialistSpecialties, [specialty])),
      desc(arrayContains(facilities.specialties, [specialty])),
      desc(eq(facilities.category, 'clinic')),
      facilities.id,
    )
    .limit(1);
  return hospital?.id;
}

async function insertDoctor(services: Services, doctor: SampleDoctor, licenceNumber: string) {
  const { realName, specialty, email = `${specialty}@salpim.test`, status = 'verified' } = doctor;
  const hospitalId = await findHospitalId(services, specialty);
  if (!hospitalId) return;
  const isVerified = status === 'verified';
  const user = await insertUser(services, {
    email,
    nickname: realName,
    role: isVerified ? 'doctor' : 'member',
  });
  await services.db.insert(doctorProfiles).values({
    userId: user.id,
    realName,
    licenceNumber,
    specialty,
    hospitalId,
    status,
    appliedAt: isVerified ? user.createdAt : services.clock.now(),
  });
}

export async function seedAccounts(services: Services): Promise<void> {
  const { member, editor, operator } = TEST_ACCOUNTS;
  await insertUser(services, {
    email: member.email,
    nickname: '하늘',
    birthYear: 1975,
    sex: 'female',
  });
  await insertUser(services, { email: editor.email, nickname: '학술팀', role: 'editor' });
  await insertUser(services, { email: operator.email, nickname: '운영팀', role: 'operator' });
  for (const [index, nickname] of MEMBER_NICKNAMES.entries()) {
    await insertUser(services, { email: `member${index + 1}@salpim.test`, nickname });
  }
  for (const [index, doctor] of DOCTORS.entries()) {
    await insertDoctor(services, doctor, String(9_000_001 + index));
  }
}
