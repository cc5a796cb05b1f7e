import { expect, test } from 'vitest';
import { formatDepartments } from './departments';

test('English translates specialties and their subdivisions', () => {
  expect(formatDepartments(['내과', '치주과'], 'en')).toBe('Internal medicine, Periodontics');
});

test('Korean keeps the published names', () => {
  expect(formatDepartments(['내과', '치주과'], 'ko')).toBe('내과, 치주과');
});

test('an unknown department keeps its published name', () => {
  expect(formatDepartments(['우주의학과'], 'en')).toBe('우주의학과');
});
