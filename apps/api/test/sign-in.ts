import { randomUUID } from 'node:crypto';
import type { TestServer } from './server';

export const SIGN_UP = { nickname: '하늘', consent: true };

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Asks for a code and returns the one that arrived by SMTP. */
export async function requestCode(server: TestServer, email: string) {
  await server.guest.post('/v1/auth/code', { email });
  return server.mail.findLatestCode(email);
}

export async function signIn(server: TestServer, email = createEmail(), fields: object = SIGN_UP) {
  const code = await requestCode(server, email);
  return server.guest.post('/v1/auth/sign-in', { email, code, ...fields });
}

export function getMe(server: TestServer, { accessToken }) {
  return server.guest.get('/v1/me', { Authorization: `Bearer ${accessToken}` });
}

export function refreshSession(server: TestServer, { refreshToken }) {
  return server.guest.post('/v1/auth/refresh', { refreshToken });
}
