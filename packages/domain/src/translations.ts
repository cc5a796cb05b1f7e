import { LANGUAGES, type Language } from './language';

export type Translations<Translation> = Partial<Record<Language, Translation>>;

/** Returns the translation in `preferredLanguage`, or else the one that exists, with its language. */
export function resolveTranslation<Translation extends object>(
  translations: Translations<Translation>,
  preferredLanguage: Language,
): Translation & { language: Language } {
  for (const language of [preferredLanguage, ...LANGUAGES]) {
    const translation = translations[language];
    if (translation) return { ...translation, language };
  }
  throw new Error('translations must hold at least one language');
}
