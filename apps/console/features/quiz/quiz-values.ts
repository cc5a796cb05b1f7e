import { quizStaffEndpoints, type QuizItem, type QuizText } from '@salpim/contract/quiz-staff';
import { getParseOptions } from '@salpim/contract/validation';
import type { Language } from '@salpim/domain/language';
import type { Translations } from '@salpim/domain/translations';
import { z } from 'zod';
import {
  listWrittenLanguages,
  removeBlankLines,
  toEditorValues,
  type EditorValues,
} from '../content/form-values';

const NEW_ITEM_CHOICES = ['', ''];
const TEXT_FIELD_NAMES: PropertyKey[] = ['question', 'choices', 'explanation'];

export interface QuizValues extends EditorValues<QuizText> {
  correctIndex: number | null;
  /** Empty for an undated item. */
  date: string;
}

/** The API holds Korean in the item's own fields whenever it exists, and English in `translation`. */
export function getQuizTranslations({
  language,
  question,
  choices,
  explanation,
  translation,
}: QuizItem): Translations<QuizText> {
  return { en: translation, [language]: { question, choices, explanation } };
}

export function toQuizValues(item: QuizItem | undefined, newItemDate = ''): QuizValues {
  const blankText = {
    question: '',
    choices: item?.choices.map(() => '') ?? NEW_ITEM_CHOICES,
    explanation: '',
  };
  return {
    ...toEditorValues(item && { ...item, translations: getQuizTranslations(item) }, blankText),
    correctIndex: item?.correctIndex ?? null,
    date: item ? (item.date ?? '') : newItemDate,
  };
}

/** Returns the index of the same choice after a removal, or null if that choice was removed. */
export function shiftCorrectIndex(
  correctIndex: number | null,
  removedIndex: number,
): number | null {
  if (correctIndex === null || correctIndex === removedIndex) return null;
  return correctIndex > removedIndex ? correctIndex - 1 : correctIndex;
}

function toFormPath(path: PropertyKey[], language: Language): PropertyKey[] {
  const [fieldName = '', ...subpath] = path;
  if (fieldName === 'translation') return ['translations', 'en', ...subpath];
  return TEXT_FIELD_NAMES.includes(fieldName) ? ['translations', language, ...path] : path;
}

/** Validates with the contract's schema, and moves each issue to the form field that it concerns. */
export function createQuizFormSchema(consoleLanguage: Language) {
  return z.transform((values: QuizValues, context) => {
    const { translations } = values;
    const [language = consoleLanguage, secondLanguage] = listWrittenLanguages(translations);
    const body = {
      ...values,
      ...translations[language],
      language,
      translation: secondLanguage && translations[secondLanguage],
      correctIndex: values.correctIndex ?? undefined,
      date: values.date || null,
      references: removeBlankLines(values.references),
    };
    const result = quizStaffEndpoints.update.body.safeParse(body, getParseOptions(consoleLanguage));
    if (result.success) return result.data;

    for (const { path, message } of result.error.issues) {
      context.issues.push({
        code: 'custom',
        input: values,
        message,
        path: toFormPath(path, language),
      });
    }
    return z.NEVER;
  });
}
