import { expect, test } from 'vitest';
import { ANSWER_BODY, createOpenQuestion, createPendingQuestion } from '../../../test/questions';
import { createDoctor } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import {
  countInboxQuestions,
  findOldestWaitingQuestion,
  getQuestionQueueCounts,
  listDailyQuestionStatistics,
} from './statistics.service';

let now = new Date('2026-05-01T00:10:00+09:00');
const server = await startServerForFile({ clock: { now: () => now } });
const doctor = await createDoctor(server);
const [overdue, ...answered] = await Promise.all(
  [1, 2, 3, 4].map(() => createOpenQuestion(server)),
);
for (const [index, answerTime] of ['00:20', '01:10', '23:10'].entries()) {
  now = new Date(`2026-05-01T${answerTime}:00+09:00`);
  await doctor.post(`${answered[index].path}/answers`, { body: ANSWER_BODY });
}
now = new Date('2026-05-05T23:59:00+09:00');
await createOpenQuestion(server, { specialty: 'urology' });
const pending = await createPendingQuestion(server);
await doctor.post('/v1/reports', { targetType: 'question', targetId: overdue.id, reason: 'abuse' });

test('each queue is counted', async () => {
  expect(await getQuestionQueueCounts(server.services)).toEqual({
    pendingQuestions: 1,
    openQuestions: 2,
    overdueQuestions: 1,
    answersWithoutEvidence: 3,
    openReports: 1,
  });
});

test("the inbox count covers the doctor's specialty", async () => {
  const user = (await doctor.get('/v1/me')).body;

  expect(await countInboxQuestions(server.services, user)).toBe(1);
});

test('the oldest waiting question is found for each queue', async () => {
  expect((await findOldestWaitingQuestion(server.services, 'open')).id).toBe(overdue.id);
  expect((await findOldestWaitingQuestion(server.services, 'pending')).id).toBe(pending.id);
});

test('daily statistics cover 30 Korean days with the median time to answer', async () => {
  const days = await listDailyQuestionStatistics(server.services);

  expect(days).toHaveLength(30);
  expect(days.filter((day) => day.questionCount > 0)).toEqual([
    { date: '2026-05-01', questionCount: 4, medianMinutesToAnswer: 60 },
    { date: '2026-05-05', questionCount: 2, medianMinutesToAnswer: null },
  ]);
});
