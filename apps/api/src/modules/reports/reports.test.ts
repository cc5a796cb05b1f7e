import { expect, test } from 'vitest';
import { createFacility } from '../../../test/facilities';
import {
  ANSWER_BODY,
  createAnsweredQuestion,
  createPendingQuestion,
  listIds,
} from '../../../test/questions';
import { createDoctor, createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });
const reporter = await createUser(server);

const sendReport = (targetType: string, targetId: string, input = {}) =>
  reporter.post('/v1/reports', { targetType, targetId, reason: 'misinformation', ...input });
const resolveReport = (report, resolution: string) =>
  operator.post(`/v1/staff/reports/${report.id}/resolve`, { resolution });

async function hideContent(targetType: string, targetId: string) {
  const { body: report } = await sendReport(targetType, targetId);
  return (await resolveReport(report, 'hidden')).body;
}

test("a place's report is found by the place's name", async () => {
  const facility = await createFacility(server, { name: '푸른하늘약국' });
  await sendReport('facility', facility.id, { reason: 'wrong-hours', detail: '토요일에 닫아요' });

  const { body } = await operator.get('/v1/staff/reports?targetType=facility&q=하늘');

  expect(body.items).toMatchObject([
    {
      targetId: facility.id,
      detail: '토요일에 닫아요',
      status: 'open',
      target: { title: '푸른하늘약국' },
    },
  ]);
});

test('a repeated report makes one', async () => {
  const { id } = await createAnsweredQuestion(server);

  const first = await sendReport('question', id);
  const second = await sendReport('question', id);

  expect(second).toMatchObject({ status: 201, body: first.body });
});

test.each([
  [{ reason: 'other' }, 'detail'],
  [{ reason: 'wrong-hours' }, 'reason'],
  [{ targetType: 'facility', reason: 'wrong-hours' }, 'targetId'],
])('a report with %j is refused for its %s', async (input, field) => {
  const { id } = await createAnsweredQuestion(server);

  expect((await sendReport('question', id, input)).body.error.fields).toHaveProperty(field);
});

test('content that is not public cannot be reported', async () => {
  const { id } = await createPendingQuestion(server);

  expect((await sendReport('question', id)).status).toBe(404);
});

test('dismissing leaves the content public', async () => {
  const { id, path } = await createAnsweredQuestion(server);
  const { body: report } = await sendReport('question', id);

  expect((await resolveReport(report, 'dismissed')).body.status).toBe('resolved');
  expect((await server.guest.get(path)).status).toBe(200);
});

test('a second resolution is an edit conflict and hides nothing', async () => {
  const { id, path } = await createAnsweredQuestion(server);
  const { body: report } = await sendReport('question', id);
  await resolveReport(report, 'dismissed');

  expect((await resolveReport(report, 'hidden')).status).toBe(409);
  expect((await server.guest.get(path)).status).toBe(200);
});

test('a hidden question is shown to its author but not to the public', async () => {
  const { id, path, author } = await createAnsweredQuestion(server);

  await hideContent('question', id);

  expect((await server.guest.get(path)).status).toBe(404);
  expect(await listIds(server.guest, '/v1/questions')).not.toContain(id);
  expect((await author.get(path)).body.isHidden).toBe(true);
});

test('hiding the only answer reopens the question for other doctors', async () => {
  const { id, path, answer } = await createAnsweredQuestion(server, { specialty: 'urology' });
  const colleague = await createDoctor(server, { specialty: 'urology' });

  await hideContent('answer', answer.id);

  expect((await server.guest.get(path)).body).toMatchObject({
    status: 'open',
    answerCount: 0,
    answers: [],
  });
  expect(await listIds(server.guest, '/v1/questions')).not.toContain(id);
  expect(await listIds(colleague, '/v1/doctor/inbox')).toEqual([id]);
});

test('a hidden answer is shown to its doctor', async () => {
  const { path, doctor, answer } = await createAnsweredQuestion(server);

  await hideContent('answer', answer.id);

  expect((await doctor.get(path)).body.answers).toMatchObject([{ isHidden: true }]);
});

test('hiding resolves the other reports of that content only', async () => {
  const { id, answer } = await createAnsweredQuestion(server, { title: 'Reported three times' });
  await sendReport('answer', answer.id, { reason: 'abuse' });
  const { body: questionReport } = await sendReport('question', id);

  await hideContent('answer', answer.id);

  expect(await listIds(operator, '/v1/staff/reports', { q: 'three times' })).toEqual([
    questionReport.id,
  ]);
});

test('a hidden answer can be restored', async () => {
  const { path, answer } = await createAnsweredQuestion(server);
  const report = await hideContent('answer', answer.id);

  await operator.post(`/v1/staff/reports/${report.id}/restore`);

  expect((await server.guest.get(path)).body).toMatchObject({
    status: 'answered',
    answers: [{ body: ANSWER_BODY }],
  });
});

test('a place cannot be hidden', async () => {
  const facility = await createFacility(server);
  const { body: report } = await sendReport('facility', facility.id, { reason: 'closed-down' });

  expect((await resolveReport(report, 'hidden')).body.error.code).toBe('facility_not_hideable');
});
