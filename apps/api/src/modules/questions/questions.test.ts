import { DAY_MS } from '@salpim/domain/korea-time';
import { describe, expect, test } from 'vitest';
import {
  ANSWER_BODY,
  createAnsweredQuestion,
  createOpenQuestion,
  createPendingQuestion,
  listIds,
  QUESTION_INPUT,
} from '../../../test/questions';
import { createDoctor, createUser } from '../../../test/users';
import { startServerForFile, startServerForTest } from '../../../test/vitest-server';
import { closeExpiredQuestions } from './closing.service';

const server = await startServerForFile();
const askQuestion = (author, input = {}) =>
  author.post('/v1/questions', { ...QUESTION_INPUT, ...input });
const askConcurrently = (author, count: number, input = {}) =>
  Promise.all(Array.from({ length: count }, () => askQuestion(author, input)));

describe('asking', () => {
  test('a new question is pending and anonymous', async () => {
    const response = await askQuestion(await createUser(server), {
      ageBand: 'infant',
      sex: 'male',
    });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...QUESTION_INPUT,
      status: 'pending',
      anonymous: true,
      ageBand: 'infant',
      sex: 'male',
    });
  });

  test.each([
    ['title', '  abcd  '],
    ['title', '두통이요'.normalize('NFD')],
    ['title', 'a'.repeat(81)],
    ['title', 'Rash \0 here'],
    ['body', 'a'.repeat(19)],
    ['body', 'a'.repeat(2001)],
    ['specialty', 'astrology'],
    ['ageBand', 'old'],
  ])('an invalid %s is refused by name (%#)', async (field, value) => {
    const response = await askQuestion(await createUser(server), { [field]: value });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });

  test('maximum lengths count code points after NFC', async () => {
    const input = { title: '😷'.repeat(80), body: '각'.normalize('NFD').repeat(2000) };

    expect((await askQuestion(await createUser(server), input)).status).toBe(201);
  });

  test('nine questions sent at once make five', async () => {
    const author = await createUser(server);

    const responses = await askConcurrently(author, 9);

    const refusals = responses.filter(({ status }) => status === 422);
    expect(refusals.map(({ body }) => body.error.code)).toEqual(
      Array(4).fill('daily_question_limit'),
    );
    expect(await listIds(author, '/v1/me/questions')).toHaveLength(5);
  });

  test('the daily limit resets at Korean midnight', async () => {
    const ownServer = await startServerForTest();
    ownServer.clock.setTime('2026-05-01T23:50:00+09:00');
    const author = await createUser(ownServer);
    await askConcurrently(author, 5);

    const beforeMidnight = await askQuestion(author);
    ownServer.clock.setTime('2026-05-02T00:00:00+09:00');
    const afterMidnight = await askQuestion(author);

    expect([beforeMidnight.status, afterMidnight.status]).toEqual([422, 201]);
  });

  test('retries with one idempotency key make one question', async () => {
    const author = await createUser(server);

    const responses = await askConcurrently(author, 7, { idempotencyKey: 'draft-1' });

    const questionIds = await listIds(author, '/v1/me/questions');
    expect(questionIds).toHaveLength(1);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(7).fill(questionIds[0]));
  });

  test('an idempotency key is refused for a different question', async () => {
    const { author } = await createPendingQuestion(server, { idempotencyKey: 'draft-1' });

    const response = await askQuestion(author, {
      idempotencyKey: 'draft-1',
      title: 'Another title',
    });

    expect(response.body.error.code).toBe('question_key_reused');
  });
});

describe('visibility', () => {
  test.each(['pending', 'rejected', 'closed before approval'])(
    'only its author and operators see a question that is %s',
    async (state) => {
      const { id, path, author } = await createPendingQuestion(server);
      const operator = await createUser(server, { role: 'operator' });
      if (state === 'rejected')
        await operator.post(`/v1/staff/questions/${id}/reject`, { reason: 'Spam' });
      if (state === 'closed before approval') await author.post(`${path}/close`);
      const others = [
        server.guest,
        await createUser(server),
        await createDoctor(server),
        await createUser(server, { role: 'editor' }),
      ];

      const responses = await Promise.all(
        [author, operator, ...others].map((client) => client.get(path)),
      );

      expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404, 404, 404]);
    },
  );

  test('no response identifies an anonymous author to anyone else', async () => {
    const author = await createUser(server, { nickname: 'SecretNickname' });
    const { id, path, doctor, answer } = await createAnsweredQuestion(server, {
      author,
      specialty: 'urology',
    });
    await author.post('/v1/reports', {
      targetType: 'answer',
      targetId: answer.id,
      reason: 'abuse',
    });
    const operator = await createUser(server, { role: 'operator' });
    const colleague = await createDoctor(server, { specialty: 'urology' });

    const responses = await Promise.all([
      ...[server.guest, doctor, operator].map((client) => client.get(path)),
      server.guest.get('/v1/questions'),
      server.guest.get('/v1/questions/similar?title=itchy+rash'),
      server.guest.get(`/v1/facilities/${doctor.hospitalId}/answers`),
      doctor.get('/v1/doctor/answers'),
      colleague.get('/v1/doctor/inbox?status=answered'),
      operator.get('/v1/staff/questions?status=answered'),
      operator.get('/v1/staff/answers'),
      operator.get('/v1/staff/reports'),
    ]);

    for (const { body } of responses) {
      expect(JSON.stringify(body)).toContain(id);
      expect(JSON.stringify(body)).not.toMatch(
        new RegExp(`${author.id}|${author.email}|SecretNickname`),
      );
    }
  });

  test('a question that is not anonymous shows its nickname', async () => {
    const { path, author } = await createOpenQuestion(server, { anonymous: false });

    expect((await server.guest.get(path)).body.authorName).toBe(author.nickname);
  });

  test('a withdrawn question leaves every public view', async () => {
    const { id, path, author, doctor } = await createAnsweredQuestion(server);

    await author.post(`${path}/withdraw`);

    expect((await doctor.get(path)).status).toBe(404);
    expect(await listIds(server.guest, '/v1/questions')).not.toContain(id);
    expect(await listIds(server.guest, '/v1/questions', { q: 'rash' })).not.toContain(id);
    expect(await listIds(server.guest, `/v1/facilities/${doctor.hospitalId}/answers`)).toEqual([]);
    expect(await listIds(doctor, '/v1/doctor/answers')).toEqual([]);
  });

  test('an author still reads a withdrawn question and its answers', async () => {
    const { path, author } = await createAnsweredQuestion(server);

    const { body } = await author.post(`${path}/withdraw`);

    expect(body).toMatchObject({
      isWithdrawn: true,
      status: 'closed',
      answers: [{ body: ANSWER_BODY }],
    });
  });
});

describe('closing', () => {
  test.each(['close', 'withdraw'])('only the author can %s', async (action) => {
    const { path } = await createOpenQuestion(server);
    const otherMember = await createUser(server);

    expect((await otherMember.post(`${path}/${action}`)).status).toBe(403);
  });

  test('a closed question with an answer stays in the public list', async () => {
    const { id, path, author } = await createAnsweredQuestion(server);

    expect((await author.post(`${path}/close`)).body.status).toBe('closed');
    expect(await listIds(server.guest, '/v1/questions')).toContain(id);
  });

  test('a question is closed at 30 days even before the job runs', async () => {
    const { id, path, author } = await createOpenQuestion(server);
    const doctor = await createDoctor(server);

    server.clock.advanceTime(30 * DAY_MS);

    expect(await listIds(author, '/v1/me/questions', { status: 'closed' })).toEqual([id]);
    expect(await listIds(doctor, '/v1/doctor/inbox')).toEqual([]);
    expect((await doctor.post(`${path}/answers`, { body: ANSWER_BODY })).body.error.code).toBe(
      'question_closed',
    );
  });

  test('the job closes each expired question once', async () => {
    const ownServer = await startServerForTest();
    await createOpenQuestion(ownServer);
    ownServer.clock.advanceTime(DAY_MS);
    await createOpenQuestion(ownServer);
    ownServer.clock.advanceTime(29 * DAY_MS);

    expect(await closeExpiredQuestions(ownServer.services)).toBe(1);
    expect(await closeExpiredQuestions(ownServer.services)).toBe(0);
  });
});
