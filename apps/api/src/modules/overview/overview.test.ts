import { addDaysToDate, getKoreaDate } from '@salpim/domain/korea-time';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { describe, expect, test } from 'vitest';
import { createFacilities } from '../../../test/facilities';
import {
  createAnsweredQuestion,
  createOpenQuestion,
  createPendingQuestion,
} from '../../../test/questions';
import { createGift, createQuizItem, createUserWithPoints } from '../../../test/rewards';
import { createDoctor, createUser } from '../../../test/users';
import { startServerForFile, startServerForTest } from '../../../test/vitest-server';

describe('queues', async () => {
  const server = await startServerForFile();
  const operator = await createUser(server, { role: 'operator' });
  const oldestPending = await createPendingQuestion(server);
  await createPendingQuestion(server);
  const oldestOpen = await createOpenQuestion(server);
  await createAnsweredQuestion(server);
  await createDoctor(server, { status: 'pending' });
  await (await createUser(server)).post('/v1/me/deletion');
  const gift = await createGift(server);
  await (await createUserWithPoints(server, gift.cost)).post(`/v1/gifts/${gift.id}/orders`);

  const getCounts = async (user) => (await user.get('/v1/staff/overview/queues')).body;

  test('an operator gets every count but the inbox', async () => {
    expect(await getCounts(operator)).toEqual({
      pendingQuestions: 2,
      openQuestions: 1,
      overdueQuestions: 0,
      answersWithoutEvidence: 1,
      openReports: 0,
      pendingDoctors: 1,
      requestedOrders: 1,
      deletionRequests: 1,
    });
  });

  test('an editor gets only the evidence count', async () => {
    const editor = await createUser(server, { role: 'editor' });
    expect(await getCounts(editor)).toEqual({ answersWithoutEvidence: 1 });
  });

  test('a doctor gets only the inbox count', async () => {
    expect(await getCounts(await createDoctor(server))).toEqual({ inboxQuestions: 1 });
  });

  test('a member is refused', async () => {
    expect((await getCounts(await createUser(server))).error.code).toBe('forbidden');
  });

  test('the activity names the oldest pending and open questions', async () => {
    expect((await operator.get('/v1/staff/overview/questions')).body).toMatchObject({
      oldestPending: { id: oldestPending.id },
      oldestOpen: { id: oldestOpen.id },
    });
  });
});

describe('set-up checks', () => {
  async function listChecks(server, role = 'operator') {
    const user = await createUser(server, { role });
    return (await user.get('/v1/staff/overview/checks')).body.items;
  }

  async function getCheck(server, kind: string) {
    return (await listChecks(server)).find((check) => check.kind === kind);
  }

  test('on an empty database, only the gazetted holidays pass', async () => {
    const server = await startServerForTest();
    server.clock.setTime('2027-01-10T00:00:00Z');
    const checks = await listChecks(server);
    expect(checks).toHaveLength(7);
    expect(checks.filter((check) => !check.needsAttention)).toMatchObject([{ kind: 'holidays' }]);
  });

  test('an editor gets only the content checks', async () => {
    const checks = await listChecks(await startServerForTest(), 'editor');
    expect(checks.map((check) => check.kind)).toEqual(['articles', 'encyclopedia', 'quiz']);
  });

  test('sample places do not count as an imported list', async () => {
    const server = await startServerForTest();
    await createFacilities(server, [{}, { kind: 'pharmacy', source: 'sample' }]);
    expect(await getCheck(server, 'places')).toMatchObject({
      missingKinds: ['pharmacy'],
      needsAttention: true,
    });
  });

  test('the older place list needs attention after 183 days', async () => {
    const server = await startServerForTest();
    await createFacilities(server, [
      { sourceDate: '2026-06-01' },
      { kind: 'pharmacy', sourceDate: '2026-03-01' },
    ]);
    server.clock.setTime('2026-08-31T12:00:00+09:00');
    expect((await getCheck(server, 'places')).needsAttention).toBe(false);
    server.clock.setTime('2026-09-01T12:00:00+09:00');
    expect(await getCheck(server, 'places')).toMatchObject({
      releaseDate: '2026-03-01',
      needsAttention: true,
    });
  });

  test('only a verified doctor who is not pending deletion covers a specialty', async () => {
    const server = await startServerForTest();
    await createDoctor(server, { specialty: 'dermatology' });
    await createDoctor(server, { specialty: 'urology', status: 'pending' });
    await (await createDoctor(server, { specialty: 'neurology' })).post('/v1/me/deletion');
    expect((await getCheck(server, 'doctors')).missingSpecialties).toEqual(
      SPECIALTIES.filter((specialty) => specialty !== 'dermatology'),
    );
  });

  test('the quiz needs attention until 14 consecutive days are filled', async () => {
    const server = await startServerForTest();
    server.clock.setTime('2027-03-01T12:00:00+09:00');
    const fillDay = (dayOffset: number) =>
      createQuizItem(server, { date: addDaysToDate(getKoreaDate(server.clock.now()), dayOffset) });
    for (const dayOffset of [...Array(13).keys(), 20]) await fillDay(dayOffset);
    expect(await getCheck(server, 'quiz')).toMatchObject({
      filledDayCount: 13,
      needsAttention: true,
    });
    await fillDay(13);
    expect(await getCheck(server, 'quiz')).toMatchObject({
      filledDayCount: 14,
      needsAttention: false,
    });
  });

  test('sold-out and inactive gifts are not available', async () => {
    const server = await startServerForTest();
    for (const overrides of [{}, { stock: 0 }, { active: false }])
      await createGift(server, overrides);
    expect((await getCheck(server, 'gifts')).availableCount).toBe(1);
  });

  test('holidays need attention when the last one is under 90 days away', async () => {
    const server = await startServerForTest();
    server.clock.setTime('2027-01-10T00:00:00Z');
    const { lastDate } = await getCheck(server, 'holidays');
    server.clock.setTime(addDaysToDate(lastDate, -89));
    expect((await getCheck(server, 'holidays')).needsAttention).toBe(true);
  });
});
