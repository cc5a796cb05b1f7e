import { DAY_MS } from '@salpim/domain/korea-time';
import { describe, expect, test, vi } from 'vitest';
import { findTablesContaining, listTables } from '../../../test/database-search';
import { createActiveMember } from '../../../test/personal-data';
import { ANSWER_BODY, createAnsweredQuestion, createOpenQuestion } from '../../../test/questions';
import { getMe, refreshSession, requestCode, signIn } from '../../../test/sign-in';
import { lockTable } from '../../../test/table-lock';
import { createDoctor, createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { hashWithSecret } from '../../common/hash';
import { gifts } from '../../db/schema/gifts';
import { startJobs } from '../../jobs/start-jobs';
import { sendDueMails } from '../outbox/outbox.service';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });

function listIdentifiers({ id, email }) {
  return [id, email].flatMap((value) => [
    value,
    hashWithSecret(server.settings.AUTH_SECRET, value),
  ]);
}

describe('a member erased by the job', async () => {
  const { member, question, gift } = await createActiveMember(server);
  const { body: session } = await signIn(server, member.email);
  await requestCode(server, member.email);
  await member.get('/v1/me/export');
  await operator.put(`/v1/staff/people/${member.id}/role`, {
    role: 'editor',
    expectedRole: 'member',
  });
  await member.post('/v1/me/deletion');
  const traces = [...listIdentifiers(member), 'Private '];
  const tablesBeforeErasure = await findTablesContaining(server, traces);

  server.clock.advanceTime(7 * DAY_MS);
  const jobs = await startJobs(server.services);
  await vi.waitUntil(
    async () => (await operator.get('/v1/staff/deletions')).body.items.length === 0,
    { timeout: 40_000 },
  );
  await jobs.stop();
  await sendDueMails(server.services);
  const tablesAfterErasure = await findTablesContaining(server, traces);

  test('leaves no trace in any table', async () => {
    expect(await listTables(server)).toEqual(
      expect.arrayContaining(['pgboss.job', 'pgboss.archive']),
    );
    expect(tablesBeforeErasure.length).toBeGreaterThanOrEqual(17);
    expect(tablesAfterErasure).toEqual([]);
  });

  test('is mailed the result', () => {
    const results = server.mail.messages.filter(
      ({ subject, to }) => subject.includes('삭제') && to === member.email,
    );

    expect(results).toHaveLength(1);
  });

  test('leaves a public question with its answer, without age band or sex', async () => {
    expect((await server.guest.get(question.path)).body).toMatchObject({
      ageBand: null,
      sex: null,
      answers: [{ body: ANSWER_BODY }],
    });
  });

  test('has a requested gift restocked', async () => {
    expect(await server.db.select().from(gifts)).toMatchObject([
      { id: gift.id, stock: gift.stock },
    ]);
  });

  test('is told so on a phone that was offline throughout', async () => {
    expect((await getMe(server, session)).status).toBe(401);
    expect(await refreshSession(server, session)).toMatchObject({
      status: 401,
      body: { error: { code: 'account_erased' } },
    });
  });

  test('can sign up afresh with the same address', async () => {
    const { user } = (await signIn(server, member.email)).body;

    expect(user.id).not.toBe(member.id);
    expect(user).toMatchObject({ role: 'member', pointBalance: 0, doctor: null });
  });
});

test('a doctor erased by an operator leaves answers and no trace', async () => {
  const doctor = await createDoctor(server, { realName: '독고진', licenceNumber: '7654321' });
  const question = await createAnsweredQuestion(server, { doctor });
  await requestCode(server, doctor.email);
  await doctor.post('/v1/me/deletion');

  await operator.post(`/v1/staff/deletions/${doctor.id}/erase`);
  await sendDueMails(server.services);

  expect((await server.guest.get(question.path)).body.answers).toMatchObject([
    { body: ANSWER_BODY },
  ]);
  expect(await findTablesContaining(server, [...listIdentifiers(doctor), '독고진'])).toEqual([]);
});

async function countBlockedQueries() {
  const { rowCount } = await server.db.$client.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

test("an answer and the erasure of its question's author both succeed when concurrent", async () => {
  const doctor = await createDoctor(server, { specialty: 'dermatology' });
  const { author, path } = await createOpenQuestion(server);
  await author.post('/v1/me/deletion');
  const answersLock = await lockTable(server, 'answers');

  const answering = doctor.post(`${path}/answers`, { body: ANSWER_BODY });
  await answersLock.waitForWriter();
  const erasing = operator.post(`/v1/staff/deletions/${author.id}/erase`);
  await vi.waitUntil(async () => (await countBlockedQueries()) === 2, { timeout: 40_000 });
  await answersLock.release();

  expect(await Promise.all([answering, erasing])).toMatchObject([{ status: 201 }, { status: 200 }]);
});
