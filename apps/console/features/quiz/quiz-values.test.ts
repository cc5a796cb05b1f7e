import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createQuizFormSchema, shiftCorrectIndex, toQuizValues } from './quiz-values';

const TEXT = {
  question: 'Is fever a disease?',
  choices: ['Yes', 'No'],
  explanation: 'It is a symptom.',
};

function parseForm(translations) {
  const values = toQuizValues(undefined);
  return createQuizFormSchema('en').safeParse({
    ...values,
    correctIndex: 1,
    translations: { ...values.translations, ...translations },
  });
}

test('a blank language is not saved', () => {
  expect(parseForm({ en: TEXT }).data).toMatchObject({
    ...TEXT,
    language: 'en',
    translation: undefined,
  });
});

test.each(['ko', 'en'])('a blank %s choice is reported at its own field', (language) => {
  const { error } = parseForm({ ko: TEXT, en: TEXT, [language]: { ...TEXT, choices: ['', 'No'] } });

  expect(error.issues).toMatchObject([
    { path: ['translations', language, 'choices', 0], message: 'This is required.' },
  ]);
});

test('removing a choice never makes another choice the correct one', () => {
  const choices = ['a', 'b', 'c', 'd'];
  fc.assert(
    fc.property(fc.nat(3), fc.nat(3), (correctIndex, removedIndex) => {
      const expectedIndex = choices.toSpliced(removedIndex, 1).indexOf(choices[correctIndex]);

      expect(shiftCorrectIndex(correctIndex, removedIndex) ?? -1).toBe(expectedIndex);
    }),
  );
});
