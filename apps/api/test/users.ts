import { randomInt, randomUUID } from 'node:crypto';
import { doctorProfiles, users } from '../src/db/schema/users';
import { issueSession } from '../src/modules/auth/session.service';
import { createFacility } from './facilities';
import { createHttpClient } from './http-client';
import type { TestServer } from './server';

const TOKEN_RENEWAL_MS = 10 * 60_000;

/** Returns an HTTP client for a user. It stays signed in when the test moves the clock. */
export function createUserClient(server: TestServer, userId: string) {
  let session;
  let issueTime = -Infinity;
  return createHttpClient(server.url, async () => {
    const now = server.clock.now().getTime();
    if (now - issueTime > TOKEN_RENEWAL_MS) {
      session = issueSession(server.services, server.db, userId);
      issueTime = now;
    }
    return { Authorization: `Bearer ${(await session).accessToken}` };
  });
}

/** Inserts a user and returns its row merged with a signed-in HTTP client. */
export async function createUser(server: TestServer, overrides = {}) {
  const [user] = await server.db
    .insert(users)
    .values({
      email: `${randomUUID()}@example.test`,
      nickname: 'Haneul',
      consentedAt: server.clock.now(),
      createdAt: server.clock.now(),
      ...overrides,
    })
    .returning();
  return { ...user, ...createUserClient(server, user.id) };
}

/** `profile.status` defaults to "verified"; pass "pending" for an unverified doctor. */
export async function createDoctor(server: TestServer, profile = {}) {
  const status = profile.status ?? 'verified';
  const hospitalId = profile.hospitalId ?? (await createFacility(server)).id;
  const user = await createUser(server, { role: status === 'verified' ? 'doctor' : 'member' });
  await server.db.insert(doctorProfiles).values({
    userId: user.id,
    realName: '김서연',
    licenceNumber: String(randomInt(100_000, 1_000_000)),
    specialty: 'dermatology',
    appliedAt: server.clock.now(),
    ...profile,
    status,
    hospitalId: Number(hospitalId),
  });
  return { ...user, hospitalId: String(hospitalId) };
}
