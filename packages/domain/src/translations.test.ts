import { expect, test } from 'vitest';
import { resolveTranslation } from './translations';

const ko = { name: '감기' };
const en = { name: 'Common cold' };

test('the preferred language is used when it exists', () => {
  expect(resolveTranslation({ ko, en }, 'en')).toEqual({ ...en, language: 'en' });
});

test('content falls back to the language that it has', () => {
  expect(resolveTranslation({ ko }, 'en')).toEqual({ ...ko, language: 'ko' });
  expect(resolveTranslation({ en }, 'ko')).toEqual({ ...en, language: 'en' });
});
