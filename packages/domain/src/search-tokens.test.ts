import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDocumentTokens, getKeywords, getQueryTokens } from './search-tokens';

test('every part of a Korean word finds it', () => {
  const wordArbitrary = fc.string({ unit: fc.constantFrom(...'가나다라두통혈압'), minLength: 1 });
  fc.assert(
    fc.property(wordArbitrary, wordArbitrary, wordArbitrary, (prefix, part, suffix) => {
      expect(getDocumentTokens(prefix + part + suffix)).toEqual(
        expect.arrayContaining(getQueryTokens(part)),
      );
    }),
  );
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' }), (text) => {
      expect(getDocumentTokens(text)).toEqual(expect.arrayContaining(getQueryTokens(text)));
    }),
  );
});

test('tokens hold only letters and digits', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      for (const token of [
        ...getDocumentTokens(text),
        ...getQueryTokens(text),
        ...getKeywords(text),
      ]) {
        expect(token).toMatch(/^[\p{L}\p{N}]+$/u);
      }
    }),
  );
});

test('a syllable that is still being composed is ignored', () => {
  expect(getQueryTokens('두통ㅇ')).toEqual(['두통']);
});

test.each([
  ['아이가 열이 너무 나요', ['아이', '열']],
  ['Should I worry about itchy rashes?', ['itch', 'rash']],
])('the keywords of "%s" are %j', (title, expected) => {
  expect(getKeywords(title)).toEqual(expected);
});
