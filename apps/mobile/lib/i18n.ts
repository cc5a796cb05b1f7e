// Hermes may lack Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@salpim/domain/language';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { namespaces } from '../locales/namespaces';
import { usePreferences } from '../store/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

function resolveLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return deviceLanguages.find((code) => code === 'ko' || code === 'en') ?? 'en';
}

function getResources(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, texts]) => [name, texts[language]]),
  );
}

void i18next.use(initReactI18next).init({
  lng: resolveLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, getResources(language)])),
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe((preferences, previous) => {
  if (preferences.language !== previous.language) void i18next.changeLanguage(resolveLanguage());
});

export function getLanguage(): Language {
  return i18next.language as Language;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export { i18next };
