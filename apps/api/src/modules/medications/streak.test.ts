import { undoMarks } from '@salpim/domain/medications/dose-log';
import { applyLocalRecords } from '@salpim/domain/medications/replica';
import { expect, test } from 'vitest';
import {
  buildEightMedications,
  buildLog,
  buildLogs,
  buildMedication,
  createMedicationId,
  createPhone,
  postSync,
} from '../../../test/medications';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();

const medication = buildMedication();
const secondMedication = buildMedication({ id: createMedicationId(1) });
const weekLogs = buildLogs(medication, '2027-03-01', '2027-03-07');
const logsWithoutDayFour = weekLogs.filter(({ date }) => date !== '2027-03-04');

/** The server first sees `medications` on the morning of 1 March. */
async function createMember(medications = [medication]) {
  server.clock.setTime('2027-03-01T07:00+09:00');
  const user = await createUser(server);
  await postSync(user, { medications });
  return user;
}

function syncAt(user, dateTime: string, body) {
  server.clock.setTime(`${dateTime}+09:00`);
  return postSync(user, body);
}

const getBalance = async (user) => (await user.get('/v1/me')).body.pointBalance;

test('seven complete days earn 30 points and restart the count', async () => {
  const user = await createMember();

  const response = await syncAt(user, '2027-03-07T09:00', { doseLogs: weekLogs });

  expect(response).toMatchObject({ pointsEarned: 30, streak: { startDate: '2027-03-08' } });
  expect(await getBalance(user)).toBe(30);
});

test.each([
  ['2027-03-06', 0],
  ['2027-03-13', 30],
  ['2027-03-14', 60],
])('complete days from 1 March to %s, sent at once, earn %i points', async (date, points) => {
  const user = await createMember();

  await syncAt(user, `${date}T09:00`, { doseLogs: buildLogs(medication, '2027-03-01', date) });

  expect(await getBalance(user)).toBe(points);
});

test('the seventh day does not count while one of its doses is pending', async () => {
  const twiceDaily = buildMedication({ times: ['08:00', '20:00'] });
  const user = await createMember([twiceDaily]);
  const doseLogs = buildLogs(twiceDaily, '2027-03-01', '2027-03-07').slice(0, -1);

  expect((await syncAt(user, '2027-03-07T09:00', { doseLogs })).pointsEarned).toBe(0);
});

test.each([
  ['missed', []],
  ['skipped', [{ status: 'skipped' }]],
  ['taken late', [{ status: 'late' }]],
  ['logged as taken days afterwards', [{ loggedAt: '2027-03-07T08:00' }]],
  ['logged as taken days beforehand', [{ loggedAt: '2027-03-01T08:00' }]],
])('a dose that was %s breaks the streak', async (_name, marks) => {
  const user = await createMember();
  const dayFourLogs = marks.map((mark) => buildLog(medication, '2027-03-04T08:00', mark));
  const dayEightLog = buildLog(medication, '2027-03-08T08:00');

  await syncAt(user, '2027-03-08T09:00', {
    doseLogs: [...logsWithoutDayFour, ...dayFourLogs, dayEightLog],
  });

  expect(await getBalance(user)).toBe(0);
});

test('a day with no dose due neither counts nor breaks', async () => {
  const user = await createMember([buildMedication({ daysOfWeek: [1, 2, 3, 4, 5] })]);
  await syncAt(user, '2027-03-07T12:00', {
    doseLogs: buildLogs(medication, '2027-03-01', '2027-03-05'),
  });
  expect(await getBalance(user)).toBe(0);

  await syncAt(user, '2027-03-09T09:00', {
    doseLogs: buildLogs(medication, '2027-03-08', '2027-03-09'),
  });

  expect(await getBalance(user)).toBe(30);
});

test('a log that another phone held offline completes the streak', async () => {
  const user = await createMember();
  await syncAt(user, '2027-03-07T09:00', { doseLogs: logsWithoutDayFour });

  await syncAt(user, '2027-03-10T09:00', { doseLogs: [buildLog(medication, '2027-03-04T08:00')] });

  expect(await getBalance(user)).toBe(30);
});

test('six offline weeks of 32 doses a day, sent in several batches, earn all six streaks', async () => {
  const medications = buildEightMedications('2027-03-01T00:00');
  const user = await createMember(medications);
  const phone = createPhone(user);
  const doseLogs = medications.flatMap((item) => buildLogs(item, '2027-03-01', '2027-04-11'));
  phone.replica = applyLocalRecords(phone.replica, { doseLogs });
  server.clock.setTime('2027-04-11T23:00+09:00');

  await phone.sync();

  expect(await getBalance(user)).toBe(180);
});

test('days before the server first saw the medicine earn nothing', async () => {
  const user = await createMember([]);

  await syncAt(user, '2027-03-07T09:00', { medications: [medication], doseLogs: weekLogs });

  expect(await getBalance(user)).toBe(0);
});

test('parallel requests award a streak once', async () => {
  const user = await createMember();

  await Promise.all([1, 2, 3].map(() => syncAt(user, '2027-03-07T09:00', { doseLogs: weekLogs })));

  expect(await getBalance(user)).toBe(30);
});

test('undoing the first day does not let the other six count again', async () => {
  const user = await createMember();
  await syncAt(user, '2027-03-07T09:00', { doseLogs: weekLogs });
  const undoneLog = { ...weekLogs[0], marks: undoMarks(weekLogs[0].marks) };

  await syncAt(user, '2027-03-08T09:00', {
    doseLogs: [undoneLog, buildLog(medication, '2027-03-08T08:00')],
  });

  expect(await getBalance(user)).toBe(30);
});

test('deleting a missed medicine does not repair the streak', async () => {
  const user = await createMember([medication, secondMedication]);
  const tombstone = { id: secondMedication.id, deletedAt: '2027-03-07T09:00' };

  await syncAt(user, '2027-03-07T09:00', { medications: [tombstone], doseLogs: weekLogs });
  await postSync(user);

  expect(await getBalance(user)).toBe(0);
});

test('deleting a medicine offline after taking all its doses keeps the streak', async () => {
  const user = await createMember([medication, secondMedication]);

  await syncAt(user, '2027-03-07T09:00', {
    medications: [{ id: secondMedication.id, deletedAt: '2027-03-03T12:00' }],
    doseLogs: [...weekLogs, ...buildLogs(secondMedication, '2027-03-01', '2027-03-03')],
  });

  expect(await getBalance(user)).toBe(30);
});

test('breaks older than 14 days leave the window', async () => {
  const user = await createMember();

  expect((await syncAt(user, '2027-05-31T09:00', {})).streak.startDate).toBe('2027-05-17');
});
