import { expect, test } from 'vitest';
import { createKeyset } from './keyset';
import { users } from './schema/users';

const keyset = createKeyset('desc', { createdAt: users.createdAt });
const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

test('the cursor of a page is accepted', () => {
  const rows = [{ createdAt: new Date(1000) }, { createdAt: new Date(0) }];

  expect(keyset.getCondition(keyset.toPage(rows, 1, String).nextCursor)).toBeDefined();
});

test.each([
  ['a large offset', '2027-01-01T00:00:00.000+23:59'],
  ['a long fraction', `2027-01-01T00:00:00.${'9'.repeat(200)}Z`],
  ['year zero', '0000-01-01T00:00:00.000Z'],
])('a cursor with %s is refused before it reaches PostgreSQL', (_name, instant) => {
  expect(() => keyset.getCondition(encodeCursor([instant]))).toThrow('invalid_input');
});
