import { HOUR_MS } from '@salpim/domain/korea-time';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createFacility } from '../../../test/facilities';
import {
  ANSWER_BODY,
  createAnsweredQuestion,
  createOpenQuestion,
  createPendingQuestion,
  listIds,
} from '../../../test/questions';
import { createDoctor, createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { notifications } from '../../db/schema/notifications';
import { doctorProfiles } from '../../db/schema/users';

const server = await startServerForFile();
const sendAnswer = (doctor, question, body = ANSWER_BODY) =>
  doctor.post(`${question.path}/answers`, { body });
const toRefusal = ({ status, body }) => [status, body.error.code];

describe('answering', () => {
  test('the first answer marks the question as answered', async () => {
    const { path, doctor, answer } = await createAnsweredQuestion(server);

    expect((await server.guest.get(path)).body).toMatchObject({
      status: 'answered',
      answeredAt: answer.createdAt,
      answers: [
        {
          doctorName: '김서연',
          specialty: 'dermatology',
          hospitalId: doctor.hospitalId,
          hospitalName: '시청앞의원',
        },
      ],
    });
  });

  test('the author is notified', async () => {
    const { id, author } = await createAnsweredQuestion(server);

    expect(
      await server.db.select().from(notifications).where(eq(notifications.userId, author.id)),
    ).toMatchObject([{ kind: 'question_answered', targetId: id }]);
  });

  test('two answers sent at once by one doctor make one', async () => {
    const question = await createOpenQuestion(server);
    const doctor = await createDoctor(server);

    const responses = await Promise.all([
      sendAnswer(doctor, question),
      sendAnswer(doctor, question),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
    expect((await server.guest.get(question.path)).body.answers).toHaveLength(1);
  });

  test('a second opinion keeps the time of the first answer', async () => {
    const question = await createAnsweredQuestion(server);

    await sendAnswer(await createDoctor(server), question);

    expect((await server.guest.get(question.path)).body).toMatchObject({
      answerCount: 2,
      answeredAt: question.answer.createdAt,
    });
  });

  test.each([
    [{ status: 'pending' }, 'doctor_unverified'],
    [{ status: 'revoked' }, 'doctor_unverified'],
    [{ specialty: 'dentistry' }, 'specialty_mismatch'],
  ])('a doctor with %j is refused as %s', async (profile, code) => {
    const response = await sendAnswer(
      await createDoctor(server, profile),
      await createOpenQuestion(server),
    );

    expect(toRefusal(response)).toEqual([403, code]);
  });

  test('a doctor cannot answer their own question', async () => {
    const doctor = await createDoctor(server);
    const question = await createOpenQuestion(server, { author: doctor });

    expect(toRefusal(await sendAnswer(doctor, question))).toEqual([403, 'own_question']);
  });

  test('a pending question takes no answer', async () => {
    const response = await sendAnswer(
      await createDoctor(server),
      await createPendingQuestion(server),
    );

    expect(toRefusal(response)).toEqual([404, 'not_found']);
  });

  test('a closed question takes no answer', async () => {
    const question = await createOpenQuestion(server);
    await question.author.post(`${question.path}/close`);

    expect(toRefusal(await sendAnswer(await createDoctor(server), question))).toEqual([
      422,
      'question_closed',
    ]);
  });

  test.each([
    [49, 422],
    [50, 201],
    [4000, 201],
    [4001, 422],
  ])('an answer of %i characters gets %i', async (length, status) => {
    const response = await sendAnswer(
      await createDoctor(server),
      await createOpenQuestion(server),
      '가'.repeat(length),
    );

    expect(response.status).toBe(status);
  });

  test('an answer keeps the hospital that its doctor had', async () => {
    const { doctor, answer } = await createAnsweredQuestion(server);
    const newHospital = await createFacility(server);

    await server.db
      .update(doctorProfiles)
      .set({ hospitalId: Number(newHospital.id) })
      .where(eq(doctorProfiles.userId, doctor.id));

    expect(await listIds(server.guest, `/v1/facilities/${doctor.hospitalId}/answers`)).toEqual([
      answer.id,
    ]);
    expect(await listIds(server.guest, `/v1/facilities/${newHospital.id}/answers`)).toEqual([]);
  });
});

describe('the inbox', () => {
  test('lists oldest first and marks questions past 72 hours', async () => {
    const older = await createOpenQuestion(server, { specialty: 'urology' });
    server.clock.advanceTime(HOUR_MS);
    const newer = await createOpenQuestion(server, { specialty: 'urology' });
    server.clock.advanceTime(71 * HOUR_MS);
    const doctor = await createDoctor(server, { specialty: 'urology' });

    expect((await doctor.get('/v1/doctor/inbox')).body.items).toMatchObject([
      { id: older.id, isOverdue: true },
      { id: newer.id, isOverdue: false },
    ]);
  });

  test("omits pending questions and the doctor's own", async () => {
    const doctor = await createDoctor(server, { specialty: 'neurology' });
    await createPendingQuestion(server, { specialty: 'neurology' });
    await createOpenQuestion(server, { specialty: 'neurology', author: doctor });

    expect(await listIds(doctor, '/v1/doctor/inbox')).toEqual([]);
  });

  test('offers a second opinion to colleagues only', async () => {
    const { id, doctor } = await createAnsweredQuestion(server, { specialty: 'psychiatry' });
    const colleague = await createDoctor(server, { specialty: 'psychiatry' });

    expect(await listIds(colleague, '/v1/doctor/inbox', { status: 'answered' })).toEqual([id]);
    expect(await listIds(doctor, '/v1/doctor/inbox', { status: 'answered' })).toEqual([]);
  });
});

describe('helpful marks', () => {
  test('simultaneous marks count once for each member', async () => {
    const { path, author, answer } = await createAnsweredQuestion(server);
    const reader = await createUser(server);

    await Promise.all(
      [author, author, reader, reader].map((user) => user.put(`/v1/answers/${answer.id}/helpful`)),
    );

    expect((await author.get(path)).body.answers).toMatchObject([
      { helpfulCount: 2, isMarkedHelpful: true },
    ]);
  });

  test('a mark is taken back once', async () => {
    const { author, answer } = await createAnsweredQuestion(server);
    const path = `/v1/answers/${answer.id}/helpful`;
    await author.put(path);
    await author.delete(path);

    expect((await author.delete(path)).body).toEqual({ helpfulCount: 0, isMarkedHelpful: false });
  });

  test('a doctor cannot mark their own answer', async () => {
    const { doctor, answer } = await createAnsweredQuestion(server);

    expect(toRefusal(await doctor.put(`/v1/answers/${answer.id}/helpful`))).toEqual([
      422,
      'own_answer',
    ]);
  });
});
