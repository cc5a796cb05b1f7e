import { DAY_MS } from '@salpim/domain/korea-time';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { createOpenQuestion } from '../../test/questions';
import { createEmail, requestCode, signIn } from '../../test/sign-in';
import { startServerForFile } from '../../test/vitest-server';
import { sessionTokens, signInCodes } from '../db/schema/auth';
import { questions } from '../db/schema/questions';
import { enqueueMail } from '../modules/outbox/outbox.service';
import { startJobs } from './start-jobs';

const server = await startServerForFile();
const { db, clock } = server;

const pollValue = (getValue) => expect.poll(async () => await getValue(), { timeout: 40_000 });

describe('starting after 90 days without a server', async () => {
  await createOpenQuestion(server);
  await requestCode(server, createEmail());
  clock.advanceTime(90 * DAY_MS);
  await signIn(server);
  await requestCode(server, createEmail());
  await enqueueMail(db, {
    recipient: createEmail(),
    subject: 'Queued',
    body: 'Body',
    createdAt: clock.now(),
  });
  const jobs = await startJobs(server.services);
  afterAll(() => jobs.stop());

  test('closes the expired question', async () => {
    await pollValue(() => db.$count(questions, eq(questions.status, 'closed'))).toBe(1);
  });

  test('sends the queued mail', async () => {
    await pollValue(() => server.mail.messages[0].subject).toBe('Queued');
  });

  test('keeps only the unexpired code', async () => {
    await pollValue(() => db.$count(signInCodes)).toBe(1);
  });

  test('keeps only the unexpired token', async () => {
    await pollValue(() => db.$count(sessionTokens)).toBe(1);
  });
});
