import { expect, test } from 'vitest';
import { parseSettings } from './env';

const REQUIRED_ENV = {
  DATABASE_URL: 'postgres://localhost/salpim',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@example.test',
  AUTH_SECRET: 's'.repeat(32),
};

test.each(Object.keys(REQUIRED_ENV))('%s is required', (name) => {
  expect(() => parseSettings({ ...REQUIRED_ENV, [name]: undefined })).toThrow(name);
});

test.each([
  ['AUTH_SECRET', 's'.repeat(31)],
  ['DATABASE_URL', 'mysql://localhost/salpim'],
  ['SMTP_URL', 'https://localhost'],
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'proxy.example.test'],
  ['ALLOWED_ORIGINS', 'https://example.test/'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED_ENV, [name]: value })).toThrow(name);
});

test('an empty variable takes its default', () => {
  expect(parseSettings({ ...REQUIRED_ENV, PORT: '' }).PORT).toBe(3000);
});
