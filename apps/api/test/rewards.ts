import { randomUUID } from 'node:crypto';
import { getKoreaDate } from '@salpim/domain/korea-time';
import { gifts } from '../src/db/schema/gifts';
import { addPointEntry } from '../src/modules/points/points.service';
import type { TestServer } from './server';
import { createUser } from './users';

export const QUIZ_INPUT = {
  question: 'Do antibiotics cure a cold?',
  choices: ['Yes, quickly', 'No, they do not'],
  correctIndex: 1,
  explanation: 'Colds are caused by viruses.',
};

/** Creates a published item, dated today unless `overrides.date` says otherwise. */
export async function createQuizItem(server: TestServer, overrides = {}) {
  const editor = await createUser(server, { role: 'editor' });
  const response = await editor.post('/v1/staff/quiz-items', {
    ...QUIZ_INPUT,
    date: getKoreaDate(server.clock.now()),
    ...overrides,
  });
  if (response.status !== 201)
    throw new Error(`createQuizItem failed: ${JSON.stringify(response.body)}`);
  return response.body;
}

export async function createGift(server: TestServer, overrides = {}) {
  const [gift] = await server.db
    .insert(gifts)
    .values({ name: 'Barley tea', cost: 60, stock: 100, ...overrides })
    .returning();
  return gift;
}

export async function createUserWithPoints(server: TestServer, amount: number) {
  const user = await createUser(server);
  await addPointEntry(server.db, {
    userId: user.id,
    amount,
    reason: 'admin',
    idempotencyKey: randomUUID(),
    at: server.clock.now(),
  });
  return user;
}

export async function getPointBalance(user): Promise<number> {
  return (await user.get('/v1/me')).body.pointBalance;
}
