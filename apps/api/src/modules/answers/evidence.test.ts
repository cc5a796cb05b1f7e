import { expect, test } from 'vitest';
import {
  ANSWER_BODY,
  createAnsweredQuestion,
  EVIDENCE_NOTE,
  listIds,
} from '../../../test/questions';
import { createDoctor, createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const CORRECTED_BODY = `${ANSWER_BODY} Avoid hot showers.`;

const server = await startServerForFile();
const editor = await createUser(server, { role: 'editor' });
const saveNote = (answer, version: number, note = {}) =>
  editor.put(`/v1/staff/answers/${answer.id}/evidence-note`, {
    ...EVIDENCE_NOTE,
    version,
    ...note,
  });
const correctAnswer = (doctor, answer, body = CORRECTED_BODY) =>
  doctor.patch(`/v1/answers/${answer.id}`, { body });

test('a note appears under its answer', async () => {
  const { path, answer } = await createAnsweredQuestion(server);

  await saveNote(answer, 1);

  expect((await server.guest.get(path)).body.answers[0].evidenceNote).toMatchObject({
    ...EVIDENCE_NOTE,
    answerId: answer.id,
    editorId: editor.id,
    isOutdated: false,
  });
});

test('a note moves its answer out of the queue', async () => {
  const { answer } = await createAnsweredQuestion(server, { specialty: 'urology' });

  await saveNote(answer, 1);

  expect(await listIds(editor, '/v1/staff/answers', { specialty: 'urology' })).toEqual([]);
  expect(
    await listIds(editor, '/v1/staff/answers', { specialty: 'urology', status: 'done' }),
  ).toEqual([answer.id]);
});

test('the queue is searched by question text', async () => {
  await createAnsweredQuestion(server);
  const { answer } = await createAnsweredQuestion(server, { title: '발에 무좀이 생겼어요' });

  expect(await listIds(editor, '/v1/staff/answers', { q: '무좀' })).toEqual([answer.id]);
});

test('a note needs a reference', async () => {
  const { answer } = await createAnsweredQuestion(server);

  expect((await saveNote(answer, 1, { references: [] })).body.error.fields).toHaveProperty(
    'references',
  );
});

test('of two simultaneous notes, the second is an edit conflict', async () => {
  const { answer } = await createAnsweredQuestion(server);

  const responses = await Promise.all([saveNote(answer, 1), saveNote(answer, 1)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a note for text that has since been corrected is an edit conflict', async () => {
  const { doctor, answer } = await createAnsweredQuestion(server);
  await correctAnswer(doctor, answer);

  expect((await saveNote(answer, 1)).status).toBe(409);
});

test('reloading a corrected answer gives the version that saves', async () => {
  const { doctor, answer } = await createAnsweredQuestion(server);
  await correctAnswer(doctor, answer);

  const { body: reloaded } = await editor.get(`/v1/staff/answers/${answer.id}`);

  expect(reloaded.body).toBe(CORRECTED_BODY);
  expect((await saveNote(answer, reloaded.version)).status).toBe(200);
});

test('a correction shows as edited and returns to the queue', async () => {
  const { doctor, answer } = await createAnsweredQuestion(server, { specialty: 'dentistry' });
  await saveNote(answer, 1);

  const { body } = await correctAnswer(doctor, answer);

  expect(body).toMatchObject({
    body: CORRECTED_BODY,
    editedAt: expect.any(String),
    evidenceNote: { isOutdated: true },
  });
  expect(await listIds(editor, '/v1/staff/answers', { specialty: 'dentistry' })).toEqual([
    answer.id,
  ]);
});

test('saving unchanged text is not an edit', async () => {
  const { doctor, answer } = await createAnsweredQuestion(server);

  expect((await correctAnswer(doctor, answer, ANSWER_BODY)).body.editedAt).toBeNull();
});

test("a doctor cannot correct a colleague's answer", async () => {
  const { answer } = await createAnsweredQuestion(server);

  expect((await correctAnswer(await createDoctor(server), answer)).status).toBe(403);
});
