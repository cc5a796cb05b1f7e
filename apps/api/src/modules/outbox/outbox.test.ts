import { DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import { expect, test } from 'vitest';
import { createEmail } from '../../../test/sign-in';
import { startServerForFile, startServerForTest } from '../../../test/vitest-server';
import { outboxMails } from '../../db/schema/outbox';
import { enqueueMail, sendDueMails } from './outbox.service';

const server = await startServerForFile();

async function enqueueTestMail() {
  const recipient = createEmail();
  await enqueueMail(server.db, {
    recipient,
    subject: 'Subject',
    body: 'Body',
    createdAt: server.clock.now(),
  });
  return recipient;
}

const countReceived = (recipient) =>
  server.mail.messages.filter((message) => message.to === recipient).length;

test('parallel senders deliver each mail once', async () => {
  const recipients = await Promise.all(Array.from({ length: 4 }, enqueueTestMail));

  await Promise.all([sendDueMails(server.services), sendDueMails(server.services)]);

  expect(recipients.map(countReceived)).toEqual([1, 1, 1, 1]);
});

test('a failed mail is retried after five minutes', async () => {
  const mailless = await startServerForTest({
    env: { DATABASE_URL: server.settings.DATABASE_URL },
    clock: server.clock,
  });
  await mailless.mail.stop();
  const recipient = await enqueueTestMail();
  await sendDueMails(mailless.services);

  server.clock.advanceTime(5 * MINUTE_MS);
  await sendDueMails(server.services);

  expect(countReceived(recipient)).toBe(1);
});

test('a mail still unsent after two days is dropped', async () => {
  const recipient = await enqueueTestMail();
  server.clock.advanceTime(2 * DAY_MS);

  await sendDueMails(server.services);

  expect(countReceived(recipient)).toBe(0);
  expect(await server.db.$count(outboxMails)).toBe(0);
});
