import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizePhone } from './phone';

test.each([
  ['02-000-1234', '02-000-1234'],
  ['0310001234', '031-000-1234'],
  ['(02) 0000 1234', '02-0000-1234'],
  ['+82 2 000 1234', '02-000-1234'],
  ['0507-0000-1234', '0507-0000-1234'],
  ['051-000-1234~5', '051-000-1234'],
  ['051-000-1234-5', '051-000-1234'],
  ['200-1234', '031-200-1234'],
  ['1500-0000', '1500-0000'],
  ['031-1500-0000', '1500-0000'],
  ['031-000-000-1234', null],
  ['031-1234', null],
  ['000-0000', null],
  ['-', null],
])('normalises "%s" in Suwon to %s', (text, expected) => {
  expect(normalizePhone(text, '경기도 수원시 팔달구 느티로 1')).toBe(expected);
});

test("a city that uses a neighbouring region's area code gets that code", () => {
  expect(normalizePhone('200-1234', '경기도 부천시 원미구 느티로 1')).toBe('032-200-1234');
});

test('a local number with no known region cannot be dialled', () => {
  expect(normalizePhone('200-1234')).toBeNull();
});

test('normalising twice gives the same number', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(0\d{1,3})?[-) ]?\d{3,4}[-. ]?\d{4}.{0,3}$/), (text) => {
      const phone = normalizePhone(text, '서울특별시 중구');
      fc.pre(phone !== null);

      expect(normalizePhone(phone)).toBe(phone);
    }),
  );
});
