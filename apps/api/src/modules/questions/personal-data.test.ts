import { expect, test } from 'vitest';
import {
  ANSWER_BODY,
  createAnsweredQuestion,
  createPendingQuestion,
  listIds,
} from '../../../test/questions';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { eraseQuestionData, exportQuestionData } from './personal-data.service';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });
const eraseData = (user) => server.db.transaction((tx) => eraseQuestionData(tx, user.id));

async function markAndReportAnswer(user, answer) {
  await user.put(`/v1/answers/${answer.id}/helpful`);
  return (
    await user.post('/v1/reports', { targetType: 'answer', targetId: answer.id, reason: 'abuse' })
  ).body;
}

test('a public question stays with its answers, without author, age band or sex', async () => {
  const { path, author } = await createAnsweredQuestion(server, {
    anonymous: false,
    ageBand: '30s',
    sex: 'female',
  });

  await eraseData(author);

  expect((await server.guest.get(path)).body).toMatchObject({
    authorId: null,
    authorName: null,
    ageBand: null,
    sex: null,
    answers: [{ body: ANSWER_BODY }],
  });
});

test('pending, rejected and withdrawn questions are erased', async () => {
  const author = await createUser(server);
  const pending = await createPendingQuestion(server, { author });
  const rejected = await createPendingQuestion(server, { author });
  const withdrawn = await createAnsweredQuestion(server, { author });
  await operator.post(`/v1/staff/questions/${rejected.id}/reject`, { reason: 'Spam' });
  await author.post(`${withdrawn.path}/withdraw`);

  await eraseData(author);

  for (const { path } of [pending, rejected, withdrawn]) {
    expect((await operator.get(path)).status).toBe(404);
  }
});

test("an erased doctor's answer stays without a name", async () => {
  const { path, doctor } = await createAnsweredQuestion(server);

  await eraseData(doctor);

  expect((await server.guest.get(path)).body.answers).toMatchObject([
    { doctorId: null, doctorName: null, body: ANSWER_BODY },
  ]);
});

test('helpful marks and reports are erased', async () => {
  const { path, author, answer } = await createAnsweredQuestion(server);
  const report = await markAndReportAnswer(author, answer);

  await eraseData(author);

  expect((await server.guest.get(path)).body.answers[0].helpfulCount).toBe(0);
  expect(await listIds(operator, '/v1/staff/reports')).not.toContain(report.id);
});

test("the export holds the user's own records only", async () => {
  const { id, author, answer } = await createAnsweredQuestion(server);
  const report = await markAndReportAnswer(author, answer);

  expect(await exportQuestionData(server.db, author.id)).toMatchObject({
    questions: [{ id }],
    answers: [],
    helpfulMarks: [{ answerId: answer.id }],
    reports: [report],
  });
});
