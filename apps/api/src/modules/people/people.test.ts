import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEmail, requestCode, signIn } from '../../../test/sign-in';
import { createDoctor, createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { users } from '../../db/schema/users';
import { appointOperator } from './people.service';

const server = await startServerForFile();
let operator;

beforeEach(async () => {
  await server.db.delete(users);
  operator = await createUser(server, { role: 'operator' });
});

const changeRole = (actor, user, role) =>
  actor.put(`/v1/staff/people/${user.id}/role`, { role, expectedRole: user.role });
const listIds = async (query) =>
  (await operator.get(`/v1/staff/people?${new URLSearchParams(query)}`)).body.items.map(
    (item) => item.id,
  );

describe('search', () => {
  test.each(['MINJI@', '민지', '민지mom'])('"%s" finds a person', async (q) => {
    const user = await createUser(server, { email: 'minji@example.test', nickname: '민지Mom' });

    expect(await listIds({ q })).toEqual([user.id]);
  });

  test('an id finds its person', async () => {
    const user = await createUser(server);

    expect(await listIds({ q: user.id })).toEqual([user.id]);
  });

  test.each(['%', '_', '\\'])('"%s" is literal', async (q) => {
    expect(await listIds({ q })).toEqual([]);
  });

  test('pages of one role run from newest to oldest', async () => {
    const older = await createUser(server, { role: 'editor', createdAt: new Date('2026-01-01') });
    const newer = await createUser(server, { role: 'editor', createdAt: new Date('2026-02-01') });

    const { body } = await operator.get('/v1/staff/people?role=editor&limit=1');

    expect(body.items[0].id).toBe(newer.id);
    expect(await listIds({ role: 'editor', cursor: body.nextCursor })).toEqual([older.id]);
  });
});

describe('roles', () => {
  test('a change takes effect on the next request', async () => {
    const user = await createUser(server);
    expect((await user.get('/v1/staff/people')).status).toBe(403);

    await changeRole(operator, user, 'operator');

    expect((await user.get('/v1/staff/people')).status).toBe(200);
  });

  test('a change based on a stale role gets 409', async () => {
    const user = await createUser(server);
    await changeRole(operator, user, 'editor');

    expect((await changeRole(operator, user, 'operator')).status).toBe(409);
  });

  test('a dismissed editor with a verified licence is a doctor again', async () => {
    const { body: editor } = await changeRole(operator, await createDoctor(server), 'editor');

    expect((await changeRole(operator, editor, 'member')).body.role).toBe('doctor');
  });

  test('the doctor role cannot be assigned', async () => {
    expect((await changeRole(operator, await createUser(server), 'doctor')).status).toBe(422);
  });
});

describe('the last operator', () => {
  test('cannot be demoted while the only other is pending deletion', async () => {
    await createUser(server, { role: 'operator', deletionRequestedAt: server.clock.now() });

    expect((await changeRole(operator, operator, 'member')).body.error.code).toBe('last_operator');
  });

  test('cannot request deletion', async () => {
    expect((await operator.post('/v1/me/deletion')).body.error.code).toBe('last_operator');
  });

  test('stays when all operators leave in parallel', async () => {
    const others = await Promise.all(
      Array.from({ length: 7 }, () => createUser(server, { role: 'operator' })),
    );

    await Promise.all(
      [operator, ...others].map((user, index) =>
        index % 2 ? user.post('/v1/me/deletion') : changeRole(user, user, 'member'),
      ),
    );

    const operators = await server.db.select().from(users).where(eq(users.role, 'operator'));
    expect(operators.filter((user) => !user.deletionRequestedAt)).toHaveLength(1);
  });
});

describe('appointOperator', () => {
  async function appointNewOperator() {
    const email = createEmail();
    await appointOperator(server.db, email, server.clock.now());
    return email;
  }

  test('promotes an existing account and keeps its nickname', async () => {
    const user = await createUser(server, { nickname: 'Bora' });
    await appointOperator(server.db, user.email, server.clock.now());

    expect((await user.get('/v1/me')).body).toMatchObject({ role: 'operator', nickname: 'Bora' });
  });

  test('refuses an account that is pending deletion', async () => {
    const user = await createUser(server, { deletionRequestedAt: server.clock.now() });

    await expect(appointOperator(server.db, user.email, server.clock.now())).rejects.toThrow(
      'pending deletion',
    );
    expect((await user.get('/v1/me')).body.role).toBe('member');
  });

  test('creates an account that signs in to the API with only a code', async () => {
    expect((await signIn(server, await appointNewOperator(), {})).body.user.role).toBe('operator');
  });

  test.each([
    ['/v1/auth/sign-in', { consent: false }],
    ['/v1/auth/console/sign-in', {}],
  ])(
    'creates an account for which %s with %j asks for nickname and consent',
    async (path, fields) => {
      const email = await appointNewOperator();
      const credentials = { email, code: await requestCode(server, email) };

      const refused = await server.guest.post(path, { ...credentials, ...fields });
      const accepted = await server.guest.post(path, {
        ...credentials,
        nickname: 'Bora',
        consent: true,
      });

      expect(refused.body.error.code).toBe('sign_up_required');
      expect(accepted.body.user).toMatchObject({ role: 'operator', nickname: 'Bora' });
    },
  );
});
