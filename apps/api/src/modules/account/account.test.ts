import { expect, test } from 'vitest';
import { createActiveMember } from '../../../test/personal-data';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile({
  env: { OPERATOR_NAME: 'Example Health', OPERATOR_CONTACT: 'privacy@example.test' },
});
server.clock.setTime('2027-06-01T03:00:00Z');
const { member } = await createActiveMember(server);

test('a profile update changes only the fields sent', async () => {
  const user = await createUser(server, { nickname: 'Bora', birthYear: 1980, sex: 'female' });
  await user.patch('/v1/me', { birthYear: null, language: 'en' });

  expect((await user.get('/v1/me')).body).toMatchObject({
    nickname: 'Bora',
    birthYear: null,
    sex: 'female',
    language: 'en',
  });
});

test('a profile update cannot change the role, address or balance', async () => {
  const user = await createUser(server);

  const { body } = await user.patch('/v1/me', {
    role: 'operator',
    email: 'other@example.test',
    pointBalance: 999,
  });

  expect(body).toMatchObject({ role: 'member', email: user.email, pointBalance: 0 });
});

test.each([
  ['nickname', '  '],
  ['nickname', '가'.repeat(31)],
  ['birthYear', 1899],
  ['birthYear', 2014],
])('%s %j gets 422 naming the field', async (field, value) => {
  const response = await member.patch('/v1/me', { [field]: value });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.error.fields)).toEqual([field]);
});

test('the export holds every kind of personal data', async () => {
  expect((await member.get('/v1/me/export')).body).toMatchObject({
    profile: { email: member.email, consentedAt: member.consentedAt.toISOString() },
    doctorApplication: { realName: 'Private name' },
    notifications: [{ kind: 'question_answered' }],
    questions: [{ title: 'Private pending title' }, { status: 'answered' }],
    helpfulMarks: [{ answerId: expect.any(String) }],
    reports: [{ detail: 'Private report' }],
    medications: [{ name: 'Private medicine' }],
    doseLogs: [{ status: 'taken' }],
    pointEntries: expect.arrayContaining([expect.objectContaining({ amount: -60 })]),
    quizAttempts: [{ correct: true }],
    giftOrders: [{ status: 'requested' }],
  });
});

test('the export holds nothing of another member', async () => {
  const other = await createUser(server);
  const { body } = await other.get('/v1/me/export');

  expect(body).toMatchObject({ profile: { id: other.id }, doctorApplication: null });
  expect(Object.values(body).filter(Array.isArray).flat()).toEqual([]);
});

test('a guest can read the name and contact of the operator', async () => {
  expect((await server.guest.get('/v1/service')).body).toEqual({
    operatorName: 'Example Health',
    operatorContact: 'privacy@example.test',
  });
});
