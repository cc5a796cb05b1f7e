import { describe, expect, test } from 'vitest';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { sendDueMails } from '../outbox/outbox.service';
import { createNotification } from './notifications.service';

const server = await startServerForFile();

async function createNotifiedUser(kinds, overrides = {}) {
  const user = await createUser(server, overrides);
  for (const kind of kinds) {
    await createNotification(server.db, { userId: user.id, kind, createdAt: server.clock.now() });
    server.clock.advanceTime(1000);
  }
  return user;
}

const listPage = async (user, query = '') => (await user.get(`/v1/me/notifications?${query}`)).body;
const countUnread = async (user) =>
  (await user.get('/v1/me/notifications/unread-count')).body.count;

test('notifications page from newest to oldest', async () => {
  const user = await createNotifiedUser(['question_answered', 'gift_sent']);
  const firstPage = await listPage(user, 'limit=1');

  expect(firstPage.items).toMatchObject([{ kind: 'gift_sent', isRead: false }]);
  expect((await listPage(user, `cursor=${firstPage.nextCursor}`)).items).toMatchObject([
    { kind: 'question_answered' },
  ]);
});

test('marking one as read leaves the rest unread', async () => {
  const user = await createNotifiedUser(['question_answered', 'gift_sent']);
  await user.post(`/v1/me/notifications/${(await listPage(user)).items[0].id}/read`);

  expect(await countUnread(user)).toBe(1);
});

test('marking all as read clears the count', async () => {
  const user = await createNotifiedUser(['question_answered', 'gift_sent']);
  await user.post('/v1/me/notifications/read');

  expect(await countUnread(user)).toBe(0);
});

test('another member can neither see nor mark a notification', async () => {
  const user = await createNotifiedUser(['gift_sent']);
  const other = await createUser(server);
  await other.post(`/v1/me/notifications/${(await listPage(user)).items[0].id}/read`);
  await other.post('/v1/me/notifications/read');

  expect((await listPage(other)).items).toEqual([]);
  expect(await countUnread(user)).toBe(1);
});

describe('e-mail', () => {
  test.each([
    ['is off by default', {}, []],
    [
      'is sent in English',
      { emailNotifications: true, language: 'en' },
      ['[Salpim] A doctor answered your question'],
    ],
    [
      'is sent in Korean',
      { emailNotifications: true, language: 'ko' },
      ['[살핌] 질문에 의사의 답변이 달렸어요'],
    ],
    [
      'stops while deletion is pending',
      { emailNotifications: true, deletionRequestedAt: new Date() },
      [],
    ],
  ])('%s', async (_title, overrides, expectedSubjects) => {
    const user = await createNotifiedUser(['question_answered'], overrides);
    await sendDueMails(server.services);

    const messages = server.mail.messages.filter((message) => message.to === user.email);
    expect(messages.map((message) => message.subject)).toEqual(expectedSubjects);
  });
});
