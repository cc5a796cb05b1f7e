import { beforeEach, describe, expect, test } from 'vitest';
import { createFacility } from '../../../test/facilities';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { doctorProfiles } from '../../db/schema/users';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });
const hospital = await createFacility(server, { name: '맑은피부과의원' });
const APPLICATION = {
  realName: '김서연',
  licenceNumber: '104857',
  specialty: 'dermatology',
  hospitalId: hospital.id,
};
let applicant;

const submitApplication = (user, changes = {}) =>
  user.put('/v1/me/doctor-application', { ...APPLICATION, ...changes });
const postDecision = (action, user, version = 1) =>
  operator.post(`/v1/staff/doctors/${user.id}/${action}`, { version, reason: 'Name mismatch' });
const getMe = async (user) => (await user.get('/v1/me')).body;

beforeEach(async () => {
  await server.db.delete(doctorProfiles);
  applicant = await createUser(server);
  await submitApplication(applicant);
});

describe('an application', () => {
  test('leaves the applicant an unverified member', async () => {
    expect(await getMe(applicant)).toMatchObject({
      role: 'member',
      doctor: { userId: applicant.id, status: 'pending', licenceVerified: false },
    });
  });

  test.each([{ kind: 'pharmacy' }, { closedAt: new Date(0) }])(
    'cannot name the facility %j',
    async (definition) => {
      const facility = await createFacility(server, definition);

      expect(
        (await submitApplication(applicant, { hospitalId: facility.id })).body.error.code,
      ).toBe('hospital_unknown');
    },
  );

  test.each(['104857', ' 0104857 '])(
    'cannot take the licence "%s" of another account',
    async (licenceNumber) => {
      const response = await submitApplication(await createUser(server), {
        licenceNumber,
        specialty: 'urology',
      });

      expect(response.body.error.code).toBe('licence_in_use');
    },
  );

  test('of a dentist may share its number with a physician', async () => {
    expect(
      (await submitApplication(await createUser(server), { specialty: 'dentistry' })).status,
    ).toBe(200);
  });

  test('releases its licence number when refused', async () => {
    await postDecision('refuse', applicant);

    expect((await submitApplication(await createUser(server))).status).toBe(200);
  });

  test('can be made again after a refusal', async () => {
    await postDecision('refuse', applicant);

    expect((await submitApplication(applicant)).body).toMatchObject({
      status: 'pending',
      reason: null,
    });
  });

  test('stays verified when resubmitted unchanged', async () => {
    await postDecision('verify', applicant);

    expect((await submitApplication(applicant)).body.status).toBe('verified');
  });

  test('needs verifying again after a change', async () => {
    await postDecision('verify', applicant);
    await submitApplication(applicant, { specialty: 'urology' });

    expect(await getMe(applicant)).toMatchObject({
      role: 'member',
      doctor: { licenceVerified: false },
    });
  });
});

describe('a decision', () => {
  test('to verify makes a doctor on the next request', async () => {
    await postDecision('verify', applicant);

    expect(await getMe(applicant)).toMatchObject({
      role: 'doctor',
      doctor: { licenceVerified: true },
    });
  });

  test('to refuse shows its reason to the applicant', async () => {
    await postDecision('refuse', applicant);

    expect((await applicant.get('/v1/me/doctor-application')).body.application).toMatchObject({
      status: 'refused',
      reason: 'Name mismatch',
    });
  });

  test('to revoke makes a member on the next request', async () => {
    await postDecision('verify', applicant);
    await postDecision('revoke', applicant, 2);

    expect(await getMe(applicant)).toMatchObject({
      role: 'member',
      doctor: { status: 'revoked', licenceVerified: false },
    });
  });

  test('notifies the applicant', async () => {
    await postDecision('verify', applicant);

    expect((await applicant.get('/v1/me/notifications')).body.items).toMatchObject([
      { kind: 'doctor_verified' },
    ]);
  });

  test('is audited', async () => {
    await postDecision('refuse', applicant);

    expect(
      (await operator.get(`/v1/staff/audit?targetId=${applicant.id}`)).body.items,
    ).toMatchObject([{ action: 'doctor.refuse', actor: { id: operator.id } }]);
  });

  test('to verify oneself gets 403', async () => {
    await submitApplication(operator, { licenceNumber: '2' });

    expect(await postDecision('verify', operator)).toMatchObject({
      status: 403,
      body: { error: { code: 'self_verification' } },
    });
  });

  test('on details that have changed since review gets 409', async () => {
    await submitApplication(applicant, { realName: '박준호' });

    expect((await postDecision('verify', applicant)).status).toBe(409);
  });

  test('that loses a race gets 409', async () => {
    const responses = await Promise.all([
      postDecision('verify', applicant),
      postDecision('refuse', applicant),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

test.each([
  ['q=서연', 1],
  ['q=4857', 1],
  ['q=%25', 0],
  ['status=pending&specialty=dermatology', 1],
  ['status=verified', 0],
  ['specialty=urology', 0],
])('the queue filtered by %s has %i items', async (query, expectedCount) => {
  expect((await operator.get(`/v1/staff/doctors?${query}`)).body.items).toHaveLength(expectedCount);
});
