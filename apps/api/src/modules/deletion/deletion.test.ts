import { DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import { describe, expect, test } from 'vitest';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { routes } from '../../routes';
import { eraseDueAccounts } from './erasure.service';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });

async function createPendingUser() {
  const user = await createUser(server);
  const { body } = await user.post('/v1/me/deletion');
  return { ...user, requestedAt: body.deletionRequestedAt };
}

const eraseEarly = (user) => operator.post(`/v1/staff/deletions/${user.id}/erase`);
const isErased = async (user) =>
  (await operator.get(`/v1/staff/people?q=${user.id}`)).body.items.length === 0;

describe('a pending account', () => {
  test('sees its state', async () => {
    const user = await createPendingUser();

    expect(Date.parse((await user.get('/v1/me')).body.deletionRequestedAt)).toBeGreaterThanOrEqual(
      user.createdAt.getTime(),
    );
  });

  test('is refused from its next request', async () => {
    const user = await createPendingUser();

    const response = await user.post('/v1/medications/sync', { utcOffsetMinutes: 540 });

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'deletion_pending' } } });
  });

  test('is admitted only to its own state', () => {
    const admittingRoutes = routes.filter(({ endpoint }) => endpoint.access === 'account');

    expect(admittingRoutes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`)).toEqual([
      'GET /v1/me',
      'POST /v1/me/deletion',
      'DELETE /v1/me/deletion',
    ]);
  });

  test('keeps its date when the request is repeated', async () => {
    const user = await createPendingUser();
    server.clock.advanceTime(DAY_MS);

    expect((await user.post('/v1/me/deletion')).body.deletionRequestedAt).toBe(user.requestedAt);
  });

  test('is listed for operators with its due date', async () => {
    const user = await createPendingUser();
    const { body } = await operator.get(`/v1/staff/deletions?q=${user.email}`);

    expect(Date.parse(body.items[0].erasureDueAt) - Date.parse(user.requestedAt)).toBe(7 * DAY_MS);
  });

  test('is erased after seven days and not before', async () => {
    const user = await createPendingUser();
    server.clock.advanceTime(7 * DAY_MS - MINUTE_MS);
    await eraseDueAccounts(server.services);
    expect(await isErased(user)).toBe(false);

    server.clock.advanceTime(MINUTE_MS);
    await eraseDueAccounts(server.services);

    expect(await isErased(user)).toBe(true);
  });

  test('is erased once when two operators act together', async () => {
    const user = await createPendingUser();

    const responses = await Promise.all([eraseEarly(user), eraseEarly(user)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(await isErased(user)).toBe(true);
  });
});

describe('after cancelling', () => {
  test('the job leaves the account working', async () => {
    const user = await createPendingUser();
    await user.delete('/v1/me/deletion');
    server.clock.advanceTime(7 * DAY_MS);
    await eraseDueAccounts(server.services);

    expect((await user.get('/v1/me/notifications')).status).toBe(200);
  });

  test('an operator cannot erase the account', async () => {
    const user = await createPendingUser();
    await user.delete('/v1/me/deletion');

    expect((await eraseEarly(user)).status).toBe(409);
  });
});
