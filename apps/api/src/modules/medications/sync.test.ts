import { MAX_MEDICATION_COUNT } from '@salpim/contract/medications';
import { MAX_REVISION_COUNT } from '@salpim/domain/medications/medication';
import {
  applyLocalRecords,
  EMPTY_REPLICA,
  SYNC_BATCH_SIZE,
} from '@salpim/domain/medications/replica';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildEditedMedication,
  buildEightMedications,
  buildLog,
  buildLogs,
  buildMedication,
  createMedicationId,
  createPhone,
  postSync,
  SYNC_PATH,
} from '../../../test/medications';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { medicationSyncStates } from '../../db/schema/medications';
import { exportMedicationData } from './personal-data.service';

const server = await startServerForFile();
server.clock.setTime('2027-03-10T12:00+09:00');

const medication = buildMedication();
const log = buildLog(medication, '2027-03-10T08:00');
const tombstone = { id: medication.id, deletedAt: '2027-03-10T09:00' };

const buildMedications = (length: number) =>
  Array.from({ length }, (_, index) => buildMedication({ id: createMedicationId(index + 100) }));

let user;
beforeEach(async () => {
  user = await createUser(server);
});

async function uploadRecords(records) {
  const phone = createPhone(user);
  phone.replica = applyLocalRecords(EMPTY_REPLICA, records);
  await phone.sync();
  return phone;
}

describe('reading changes', () => {
  test('a new phone receives every medicine and its history across pages', async () => {
    const medications = buildEightMedications('2027-01-01T00:00');
    const oldPhone = await uploadRecords({
      medications: [...medications, ...buildMedications(60)],
      doseLogs: medications.flatMap((item) => buildLogs(item, '2027-01-01', '2027-03-09')),
    });
    const newPhone = createPhone(user);

    await newPhone.sync();

    expect((await postSync(user)).hasMore).toBe(true);
    expect(newPhone.replica).toEqual(oldPhone.replica);
  });

  test('a cursor returns only what changed after it', async () => {
    const { cursor } = await postSync(user, { medications: [medication] });
    await postSync(user, { doseLogs: [log] });

    expect(await postSync(user, { cursor })).toMatchObject({ medications: [], doseLogs: [log] });
  });

  test('a cursor from before a database restore still returns later changes', async () => {
    const { cursor } = await postSync(user, { medications: [medication] });
    await server.db.delete(medicationSyncStates).where(eq(medicationSyncStates.userId, user.id));
    server.clock.advanceTime(1000);

    await postSync(user, { medications: [tombstone] });

    expect((await postSync(user, { cursor })).medications).toEqual([tombstone]);
  });

  test('a repeated request changes nothing', async () => {
    const request = { medications: [medication, medication], doseLogs: [log, log] };
    const { cursor } = await postSync(user, request);

    expect(await postSync(user, { ...request, cursor })).toMatchObject({
      medications: [],
      doseLogs: [],
      cursor,
    });
  });
});

describe('merging', () => {
  test('the later edit wins although it arrives first', async () => {
    const later = buildEditedMedication(medication, '2027-03-10T11:00', { name: 'Later' });
    const earlier = buildEditedMedication(medication, '2027-03-10T10:00', { name: 'Earlier' });
    await postSync(user, { medications: [later] });

    expect((await postSync(user, { medications: [earlier] })).medications).toEqual([later]);
  });

  test('an edit replaces one from a phone whose clock is years ahead', async () => {
    const skewed = buildEditedMedication(medication, '2035-01-01T00:00', { name: 'Skewed' });
    const corrected = buildEditedMedication(skewed, '2027-03-10T11:00', { name: 'Corrected' });
    await postSync(user, { medications: [skewed] });

    expect((await postSync(user, { medications: [corrected] })).medications).toEqual([corrected]);
  });

  test('a deletion erases the medicine and its logs, and survives later changes', async () => {
    await postSync(user, { medications: [medication], doseLogs: [log] });
    await postSync(user, { medications: [tombstone] });
    const edited = buildEditedMedication(medication, '2027-03-10T11:00', { name: 'Edited' });

    const response = await postSync(user, { medications: [edited], doseLogs: [log] });

    expect(response.medications).toEqual([tombstone]);
    expect(response.doseLogs).toEqual([]);
  });

  test('parallel requests lose no mark', async () => {
    await postSync(user, { medications: [medication] });
    const logs = [1, 2, 3, 4, 5].map((minute) =>
      buildLog(medication, '2027-03-10T08:00', { loggedAt: `2027-03-10T08:0${minute}` }),
    );

    await Promise.all(logs.map((item) => postSync(user, { doseLogs: [item] })));

    expect((await postSync(user)).doseLogs[0].marks).toHaveLength(5);
  });
});

describe('refusing', () => {
  test.each([
    ['an empty name', { name: ' ' }],
    ['a NUL character', { memo: 'a\0b' }],
    ['an unpaired surrogate', { name: 'a\ud800' }],
    ['a repeated time', { times: ['08:00', '08:00'] }],
    ['an impossible time', { times: ['24:00'] }],
    ['seven times', { times: [1, 2, 3, 4, 5, 6, 7].map((hour) => `0${hour}:00`) }],
    ['no weekdays', { daysOfWeek: [] }],
    ['an end before the start', { endDate: '2019-12-31' }],
  ])('a medicine with %s does not block the rest of its batch', async (_name, fields) => {
    const invalid = buildMedication({ id: createMedicationId(1), ...fields });

    expect(
      await postSync(user, { medications: [invalid, medication], doseLogs: [log] }),
    ).toMatchObject({
      results: { medications: ['invalid', 'accepted'] },
      medications: [medication],
      doseLogs: [log],
    });
  });

  test.each([
    ['future_dose', buildLog(medication, '2027-03-11T08:00')],
    ['future_dose', buildLog(medication, '2027-03-11T08:00', { loggedAt: '2027-03-10T11:00' })],
    ['unknown_medication', { ...log, medicationId: createMedicationId(1) }],
    ['invalid', { ...log, date: '2027-02-30' }],
  ])('a log refused as %s does not block the next', async (result, refusedLog) => {
    expect(
      await postSync(user, { medications: [medication], doseLogs: [refusedLog, log] }),
    ).toMatchObject({
      results: { doseLogs: [result, 'accepted'] },
      doseLogs: [log],
    });
  });

  test('a dose taken in Seoul is not in the future after a flight to Los Angeles', async () => {
    const response = await postSync(user, {
      medications: [medication],
      doseLogs: [log],
      utcOffsetMinutes: -480,
    });

    expect(response.results.doseLogs).toEqual(['accepted']);
  });

  test('a medicine past the limit is refused', async () => {
    await uploadRecords({ medications: buildMedications(MAX_MEDICATION_COUNT) });

    expect((await postSync(user, { medications: [medication] })).results.medications).toEqual([
      'limit_reached',
    ]);
  });

  test('the 301st log of a day is refused', async () => {
    const doseLogs = Array.from({ length: 301 }, (_, minute) =>
      buildLog(medication, new Date(Date.UTC(2027, 2, 9, 0, minute)).toISOString().slice(0, 16)),
    );
    await uploadRecords({ medications: [medication], doseLogs: doseLogs.slice(0, 299) });

    const { results } = await postSync(user, { doseLogs: doseLogs.slice(298) });

    expect(results.doseLogs).toEqual(['accepted', 'accepted', 'limit_reached']);
  });

  test('an oversized batch gets 422', async () => {
    const medications = buildMedications(SYNC_BATCH_SIZE.medications + 1);

    expect((await user.post(SYNC_PATH, { utcOffsetMinutes: 540, medications })).status).toBe(422);
  });

  test('a full batch of the longest medicines fits the body limit', async () => {
    const [revision] = buildMedication({ doseText: '💊'.repeat(50) }).revisions;
    const medications = buildMedications(SYNC_BATCH_SIZE.medications).map((item) => ({
      ...item,
      product: { id: '1', ingredients: Array(60).fill('💊'.repeat(200)) },
      revisions: Array.from({ length: MAX_REVISION_COUNT }, (_, editedAt) => ({
        ...revision,
        editedAt,
      })),
    }));

    expect((await postSync(user, { medications })).medications).toHaveLength(medications.length);
  });
});

describe('access', () => {
  test('a guest gets 401', async () => {
    expect((await server.guest.post(SYNC_PATH, { utcOffsetMinutes: 540 })).status).toBe(401);
  });

  test('nothing syncs down to an account that is pending deletion', async () => {
    const pendingUser = await createUser(server, { deletionRequestedAt: server.clock.now() });

    expect((await pendingUser.post(SYNC_PATH, { utcOffsetMinutes: 540 })).status).toBe(403);
  });

  test('another account can neither read nor overwrite records by their ids', async () => {
    await postSync(user, { medications: [medication], doseLogs: [log] });
    const otherUser = await createUser(server);

    const otherResponse = await postSync(otherUser, { doseLogs: [log] });
    await postSync(otherUser, { medications: [medication] });
    await postSync(otherUser, { medications: [tombstone] });

    expect(otherResponse).toMatchObject({ medications: [], doseLogs: [] });
    expect(await postSync(user)).toMatchObject({ medications: [medication], doseLogs: [log] });
  });

  test('records that name another owner get 403', async () => {
    const otherUser = await createUser(server);
    const body = { utcOffsetMinutes: 540, userId: user.id, medications: [medication] };

    expect((await otherUser.post(SYNC_PATH, body)).status).toBe(403);
  });
});

test('the personal data export lists medicines with their schedule and logs', async () => {
  await postSync(user, { medications: [medication], doseLogs: [log] });

  expect(await exportMedicationData(server.db, user.id)).toMatchObject({
    medications: [{ name: 'Aspirin', times: ['08:00'] }],
    doseLogs: [{ date: '2027-03-10', status: 'taken', loggedAt: '2027-03-09T23:00:00.000Z' }],
  });
});
