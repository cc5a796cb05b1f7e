import type { TestServer } from './server';
import { createDoctor, createUser } from './users';

export const QUESTION_INPUT = {
  specialty: 'dermatology',
  title: 'Itchy rash on my forearm',
  body: 'A red patch has itched for a week and is worse at night.',
};

export const ANSWER_BODY =
  'This is often contact dermatitis. Stop any new soap, moisturise, and see a doctor if it spreads.';

export const EVIDENCE_NOTE = {
  text: 'Avoiding the irritant is the first step of care.',
  references: ['Example Press. Dermatitis. https://example.test/dermatitis'],
};

async function getSuccessBody(request) {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`Fixture request failed: ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Asks through the API, as `author` or as a new member. */
export async function createPendingQuestion(server: TestServer, { author, ...input } = {}) {
  const user = author ?? (await createUser(server));
  const question = await getSuccessBody(
    user.post('/v1/questions', { ...QUESTION_INPUT, ...input }),
  );
  return { ...question, author: user, path: `/v1/questions/${question.id}` };
}

export async function createOpenQuestion(server: TestServer, options = {}) {
  const question = await createPendingQuestion(server, options);
  const operator = await createUser(server, { role: 'operator' });
  await getSuccessBody(operator.post(`/v1/staff/questions/${question.id}/approve`));
  return question;
}

export async function createAnsweredQuestion(server: TestServer, { doctor, ...options } = {}) {
  const question = await createOpenQuestion(server, options);
  const answerer = doctor ?? (await createDoctor(server, { specialty: question.specialty }));
  const answer = await getSuccessBody(
    answerer.post(`${question.path}/answers`, { body: ANSWER_BODY }),
  );
  return { ...question, doctor: answerer, answer };
}

export async function listIds(client, path: string, query = {}): Promise<string[]> {
  const page = await getSuccessBody(client.get(`${path}?${new URLSearchParams(query)}`));
  return page.items.map((item) => item.id);
}
