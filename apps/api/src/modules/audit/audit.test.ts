import { expect, test } from 'vitest';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { recordAuditEntry } from './audit.service';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });
const at = server.clock.now();
await recordAuditEntry(server.db, [
  { action: 'question.approve', targetId: '1', actorId: operator.id, at },
  { action: 'gift.create', targetId: '2', actorId: operator.id, at },
  { action: 'question.approve', targetId: '3', at },
]);

const listTargets = async (query) =>
  (await operator.get(`/v1/staff/audit?${query}`)).body.items.map((item) => item.targetId);

test('entries page from newest to oldest', async () => {
  const { body } = await operator.get('/v1/staff/audit?limit=1');

  expect(body.items).toMatchObject([{ targetId: '3', actor: null }]);
  expect(await listTargets(`cursor=${body.nextCursor}`)).toEqual(['2', '1']);
});

test.each([
  ['action', 'question.approve', ['3', '1']],
  ['actorId', operator.id, ['2', '1']],
  ['targetId', '2', ['2']],
])('entries filter by %s', async (name, value, expectedTargets) => {
  expect(await listTargets(`${name}=${value}`)).toEqual(expectedTargets);
});

test('each action is listed once', async () => {
  expect((await operator.get('/v1/staff/audit/actions')).body.items).toEqual([
    'gift.create',
    'question.approve',
  ]);
});
