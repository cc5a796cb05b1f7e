import { beforeEach, describe, expect, test } from 'vitest';
import { createQuizItem, getPointBalance, QUIZ_INPUT } from '../../../test/rewards';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();
let member;
let editor;

beforeEach(async () => {
  await server.db.execute('TRUNCATE quiz_items CASCADE');
  server.clock.setTime('2027-03-10T12:00:00+09:00');
  member = await createUser(server);
  editor = await createUser(server, { role: 'editor' });
});

const submitAttempt = (item, choiceIndex) =>
  member.post(`/v1/quiz/${item.id}/attempts`, { choiceIndex });

describe('the daily quiz', () => {
  test('withholds the answer and explanation before the attempt', async () => {
    const { id } = await createQuizItem(server);

    const { body } = await member.get('/v1/quiz/today');

    expect(body).toEqual({
      id,
      date: '2027-03-10',
      question: QUIZ_INPUT.question,
      choices: QUIZ_INPUT.choices,
      result: null,
    });
  });

  test.each([
    { choiceIndex: 1, expectedPoints: 10 },
    { choiceIndex: 0, expectedPoints: 0 },
  ])(
    'choice $choiceIndex earns $expectedPoints points',
    async ({ choiceIndex, expectedPoints }) => {
      const { body } = await submitAttempt(await createQuizItem(server), choiceIndex);

      expect(body).toMatchObject({
        pointsEarned: expectedPoints,
        explanation: QUIZ_INPUT.explanation,
      });
      expect(await getPointBalance(member)).toBe(expectedPoints);
    },
  );

  test('twenty attempts at once earn 10 points', async () => {
    const item = await createQuizItem(server);

    const responses = await Promise.all(Array.from({ length: 20 }, () => submitAttempt(item, 1)));

    expect(responses.filter(({ status }) => status === 422)).toHaveLength(19);
    expect(await getPointBalance(member)).toBe(10);
  });

  test('a choice that does not exist does not use up the attempt', async () => {
    const item = await createQuizItem(server);

    expect((await submitAttempt(item, 3)).status).toBe(422);
    expect((await submitAttempt(item, 1)).body.correct).toBe(true);
  });

  test('changes at Korean midnight', async () => {
    await createQuizItem(server);
    const nextItem = await createQuizItem(server, { date: '2027-03-11' });

    server.clock.setTime('2027-03-10T15:00:00Z');

    expect((await server.guest.get('/v1/quiz/today')).body.id).toBe(nextItem.id);
  });

  test("refuses an attempt at another day's item", async () => {
    const response = await submitAttempt(await createQuizItem(server, { date: '2027-03-11' }), 1);

    expect(response.body.error.code).toBe('quiz_not_live');
  });

  test('is absent while its item is a draft', async () => {
    await createQuizItem(server, { status: 'draft' });

    expect((await member.get('/v1/quiz/today')).body.error.code).toBe('no_quiz_today');
  });

  test('is served in the requested language', async () => {
    await createQuizItem(server, {
      question: '항생제로 감기가 나을까요?',
      translation: QUIZ_INPUT,
    });

    expect((await member.get('/v1/quiz/today')).body.question).toBe(QUIZ_INPUT.question);
  });
});

describe('editing', () => {
  test('a date holds one item', async () => {
    const { date } = await createQuizItem(server);

    const response = await editor.post('/v1/staff/quiz-items', { ...QUIZ_INPUT, date });

    expect(Object.keys(response.body.error.fields)).toEqual(['date']);
  });

  test('correctIndex must name a choice', async () => {
    const response = await editor.post('/v1/staff/quiz-items', { ...QUIZ_INPUT, correctIndex: 2 });

    expect(Object.keys(response.body.error.fields)).toEqual(['correctIndex']);
  });

  test('a stale version gets 409', async () => {
    const item = await createQuizItem(server);
    await editor.put(`/v1/staff/quiz-items/${item.id}`, item);

    expect((await editor.put(`/v1/staff/quiz-items/${item.id}`, item)).status).toBe(409);
  });

  test('an answered item keeps its answer', async () => {
    const item = await createQuizItem(server);
    await submitAttempt(item, 1);

    const response = await editor.put(`/v1/staff/quiz-items/${item.id}`, {
      ...item,
      correctIndex: 0,
    });

    expect(response.body.error.code).toBe('quiz_has_attempts');
  });

  test('the list filters by text and by whether an item is dated', async () => {
    await createQuizItem(server);
    await createQuizItem(server, { date: null, question: 'Is butter good for burns?' });
    const expectedItem = await createQuizItem(server, { date: null });

    const { body } = await editor.get('/v1/staff/quiz-items?q=ANTIBIOTICS&isDated=false');

    expect(body.items).toEqual([expectedItem]);
  });

  test('bulk publishing makes a draft live', async () => {
    const { id, version } = await createQuizItem(server, { status: 'draft' });

    await editor.post('/v1/staff/quiz-items/publish', { items: [{ id, version }] });

    expect((await member.get('/v1/quiz/today')).body.id).toBe(id);
  });

  test('filling the calendar gives published undated items the empty days from today on', async () => {
    await createQuizItem(server, { date: '2027-03-11' });
    for (const status of ['published', 'published', 'draft'])
      await createQuizItem(server, { date: null, status });

    const fill = await editor.post('/v1/staff/quiz-calendar/fill', {
      from: '2027-03-09',
      dayCount: 5,
    });
    const calendar = await editor.get('/v1/staff/quiz-calendar?from=2027-03-09&dayCount=5');

    expect(fill.body).toEqual({ filledDayCount: 2, emptyDayCount: 1 });
    expect(calendar.body.items.map((item) => item.date)).toEqual([
      '2027-03-10',
      '2027-03-11',
      '2027-03-12',
    ]);
  });
});
