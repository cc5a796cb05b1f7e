import { LANGUAGES, type Language } from '@salpim/domain/language';
import type { Translations } from '@salpim/domain/translations';
import { isItemReviewed, type ContentItem } from './kinds';

/** The values of every editor. Both languages are present, and a blank one is not saved. */
export interface EditorValues<Text = unknown> {
  translations: Record<Language, Text>;
  references: string[];
  isReviewed: boolean;
  version: number;
}

/** The text of one language of `Input`. */
export type TextOf<Input extends { translations: Translations<unknown> }> = NonNullable<
  Input['translations']['ko']
>;

export function toEditorValues<Text>(
  item: (ContentItem & { translations: Translations<Text>; references: string[] }) | undefined,
  blankText: NoInfer<Text>,
): EditorValues<Text> {
  return {
    translations: {
      ko: item?.translations.ko ?? blankText,
      en: item?.translations.en ?? blankText,
    },
    references: item?.references ?? [],
    isReviewed: item ? isItemReviewed(item) : false,
    version: item?.version ?? 1,
  };
}

function hasText(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() !== '';
  return typeof value === 'object' && value !== null && Object.values(value).some(hasText);
}

export function listWrittenLanguages(translations: EditorValues['translations']): Language[] {
  return LANGUAGES.filter((language) => hasText(translations[language]));
}

/** Removes the blank entries from every array within `value`. */
export function removeBlankLines<Value>(value: Value): Value {
  if (Array.isArray(value)) return value.filter(hasText) as Value;
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).map(([name, child]) => [
    name,
    removeBlankLines<unknown>(child),
  ]);
  return Object.fromEntries(entries) as Value;
}

/** Removes blank lines and blank languages, which leaves what the contract validates. */
export function removeBlankValues<Values extends EditorValues>({
  translations,
  ...values
}: Values) {
  const entries = listWrittenLanguages(translations).map(
    (language) => [language, translations[language]] as const,
  );
  return removeBlankLines({ ...values, translations: Object.fromEntries(entries) });
}
