import { addMark, getEffectiveMark, undoMarks } from '@salpim/domain/medications/dose-log';
import { readLog } from '@salpim/domain/medications/dose-log-months';
import {
  applyLocalRecords,
  createSchedulerContext,
  listMedications,
  updateMarks,
} from '@salpim/domain/medications/replica';
import { listDoses } from '@salpim/domain/medications/scheduler';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildContext,
  buildEditedMedication,
  buildLog,
  buildMedication,
  createMedicationId,
  createPhone,
  postSync,
  toSeoulInstant,
} from '../../../test/medications';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const DATE = '2027-03-10';
const TIMES = ['08:00', '09:00'];
const IDS = [0, 1].map(createMedicationId);

const server = await startServerForFile();
server.clock.setTime(`${DATE}T23:00+09:00`);

async function createSyncedPhones() {
  const user = await createUser(server);
  await postSync(user, { medications: IDS.map((id) => buildMedication({ id })) });
  const phones = [createPhone(user), createPhone(user)];
  for (const phone of phones) await phone.sync();
  return phones;
}

function listPhoneDoses({ replica }) {
  const context = createSchedulerContext(replica.doseLogs, buildContext(`${DATE}T23:00`).clock);
  return listDoses(listMedications(replica.medications), DATE, context);
}

test('a dose taken offline on one phone replaces the missed dose on the other', async () => {
  const [phoneA, phoneB] = await createSyncedPhones();
  phoneA.replica = applyLocalRecords(phoneA.replica, {
    doseLogs: [buildLog({ id: IDS[0] }, `${DATE}T08:00`)],
  });
  expect(listPhoneDoses(phoneB)[0].status).toBe('missed');

  for (const phone of [phoneB, phoneA, phoneB]) await phone.sync();

  expect([phoneA, phoneB].map((phone) => listPhoneDoses(phone)[0].status)).toEqual([
    'taken',
    'taken',
  ]);
});

const stepArbitrary = fc.record({
  type: fc.oneof(
    {
      weight: 20,
      arbitrary: fc.constantFrom('taken', 'skipped', 'undo', 'edit', 'sync', 'lostSync'),
    },
    { weight: 1, arbitrary: fc.constant('delete') },
  ),
  phoneIndex: fc.nat(1),
  medicationId: fc.constantFrom(...IDS),
  time: fc.constantFrom(...TIMES),
  // Edits can carry equal or decreasing times, as they do when clocks disagree.
  clockHour: fc.integer({ min: 10, max: 12 }),
});

test('any order of offline edits ends the same on both phones, with no taken dose lost', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 25 }), async (steps) => {
      const phones = await createSyncedPhones();
      const deletedIds = new Set();
      /** Check-offs by `loggedAt`, until a phone that has seen one undoes it. */
      const takenDoses = new Map();

      for (const [index, { type, phoneIndex, medicationId, time, clockHour }] of steps.entries()) {
        const phone = phones[phoneIndex];
        const dose = { medicationId, date: DATE, time };
        const now = `${DATE}T${clockHour}:00`;
        const { marks } = readLog(phone.replica.doseLogs, dose);
        const medication = listMedications(phone.replica.medications).find(
          ({ id }) => id === medicationId,
        );

        if (type === 'sync' || type === 'lostSync') {
          await phone.sync({ isReplyLost: type === 'lostSync' });
        } else if (!medication) {
          continue;
        } else if (type === 'edit') {
          const edited = buildEditedMedication(medication, now, {
            name: `Edit ${index}`,
            times: [time],
          });
          phone.replica = applyLocalRecords(phone.replica, { medications: [edited] });
        } else if (type === 'delete') {
          deletedIds.add(medicationId);
          phone.replica = applyLocalRecords(phone.replica, {
            medications: [{ id: medicationId, deletedAt: now }],
          });
        } else if (type === 'undo') {
          marks.forEach(({ loggedAt }) => takenDoses.delete(loggedAt));
          phone.replica = updateMarks(phone.replica, [dose], undoMarks);
        } else if (!getEffectiveMark(marks)) {
          const loggedAt = toSeoulInstant(`${DATE}T09:00`) + index;
          if (type === 'taken') takenDoses.set(loggedAt, dose);
          phone.replica = updateMarks(phone.replica, [dose], () => addMark(marks, type, loggedAt));
        }
      }
      for (const phone of [...phones, phones[0]]) await phone.sync();

      const doses = listPhoneDoses(phones[0]);
      const remainingIds = listMedications(phones[0].replica.medications).map(({ id }) => id);
      expect(phones[1].replica.medications).toEqual(phones[0].replica.medications);
      expect(listPhoneDoses(phones[1])).toEqual(doses);
      expect(remainingIds).toEqual(IDS.filter((id) => !deletedIds.has(id)));
      for (const dose of takenDoses.values()) {
        if (deletedIds.has(dose.medicationId)) continue;
        expect(doses).toContainEqual(expect.objectContaining({ ...dose, status: 'taken' }));
      }
    }),
    { numRuns: 30 },
  );
});
