import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  createAnsweredQuestion,
  createOpenQuestion,
  createPendingQuestion,
  listIds,
} from '../../../test/questions';
import { createDoctor, createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { auditEntries } from '../../db/schema/audit';
import { notifications } from '../../db/schema/notifications';

const FLAGGED_BODY = '😷 혈압은 120/80이에요. 010-1234-5678로 연락 주세요.';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });

async function listAuditActions(targetId: string) {
  const entries = await server.db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.targetId, targetId));
  return entries.map((entry) => entry.action);
}

const moveQuestion = (id: string, specialty: string) =>
  operator.put(`/v1/staff/questions/${id}/specialty`, {
    specialty,
    expectedSpecialty: 'dermatology',
  });

test('the queue lists urgent questions, then flagged ones, then the rest', async () => {
  const specialty = 'psychiatry';
  const clean = await createPendingQuestion(server, { specialty });
  const flagged = await createPendingQuestion(server, { specialty, body: FLAGGED_BODY });
  const urgent = await createPendingQuestion(server, { specialty, title: '요즘 죽고 싶어요' });

  expect(await listIds(operator, '/v1/staff/questions', { specialty })).toEqual([
    urgent.id,
    flagged.id,
    clean.id,
  ]);
});

test('the queue pages across priorities', async () => {
  const clean = await createPendingQuestion(server, { specialty: 'radiology' });
  await createPendingQuestion(server, { specialty: 'radiology', body: FLAGGED_BODY });

  const { body } = await operator.get('/v1/staff/questions?specialty=radiology&limit=1');

  expect(
    await listIds(operator, '/v1/staff/questions', {
      specialty: 'radiology',
      cursor: body.nextCursor,
    }),
  ).toEqual([clean.id]);
});

test('a flag gives the position of its text', async () => {
  await createPendingQuestion(server, { specialty: 'dentistry' });
  await createPendingQuestion(server, { specialty: 'dentistry', body: FLAGGED_BODY });

  const { body } = await operator.get('/v1/staff/questions?specialty=dentistry&flagged=true');

  const flaggedParts = body.items.map((item) =>
    item.bodyFlags.map(({ start, end }) => item.body.slice(start, end)),
  );
  expect(flaggedParts).toEqual([['010-1234-5678']]);
});

test('of two simultaneous decisions, the second is an edit conflict', async () => {
  const { id } = await createPendingQuestion(server);

  const responses = await Promise.all([
    operator.post(`/v1/staff/questions/${id}/approve`),
    operator.post(`/v1/staff/questions/${id}/reject`, { reason: 'Spam' }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await listAuditActions(id)).toHaveLength(1);
});

test('bulk approval skips flagged and withdrawn questions', async () => {
  const clean = await createPendingQuestion(server);
  const flagged = await createPendingQuestion(server, { body: FLAGGED_BODY });
  const withdrawn = await createPendingQuestion(server);
  await withdrawn.author.post(`${withdrawn.path}/withdraw`);

  const { body } = await operator.post('/v1/staff/questions/approve', {
    ids: [clean.id, flagged.id, withdrawn.id],
  });

  expect(body).toEqual({ approvedIds: [clean.id], skippedIds: [flagged.id, withdrawn.id] });
  expect((await server.guest.get(clean.path)).body.status).toBe('open');
});

test('overlapping bulk approvals approve a question once', async () => {
  const { id } = await createPendingQuestion(server);

  await Promise.all(
    [1, 2, 3].map(() => operator.post('/v1/staff/questions/approve', { ids: [id] })),
  );

  expect(await listAuditActions(id)).toEqual(['question.approve']);
});

test('the author is told of a rejection and its reason', async () => {
  const { id, author } = await createPendingQuestion(server);

  await operator.post(`/v1/staff/questions/${id}/reject`, { reason: 'This is an advertisement.' });

  expect((await author.get('/v1/me/questions')).body.items).toMatchObject([
    { status: 'rejected', rejectionReason: 'This is an advertisement.' },
  ]);
  expect(
    await server.db.select().from(notifications).where(eq(notifications.userId, author.id)),
  ).toMatchObject([{ kind: 'question_rejected', targetId: id }]);
});

test('a moved question reaches the inbox of its new specialty', async () => {
  const { id } = await createOpenQuestion(server);
  const doctor = await createDoctor(server, { specialty: 'paediatrics' });

  await moveQuestion(id, 'paediatrics');

  expect(await listIds(doctor, '/v1/doctor/inbox')).toEqual([id]);
  expect(await listAuditActions(id)).toContain('question.move');
});

test('a moved question is searched under its new specialty', async () => {
  const { id } = await createAnsweredQuestion(server);

  await moveQuestion(id, 'urology');

  expect(await listIds(server.guest, '/v1/questions', { q: 'rash', specialty: 'urology' })).toEqual(
    [id],
  );
});

test('a move based on an outdated specialty is an edit conflict', async () => {
  const { id } = await createOpenQuestion(server);
  await moveQuestion(id, 'neurology');

  expect((await moveQuestion(id, 'orthopaedics')).status).toBe(409);
});
