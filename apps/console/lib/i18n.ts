import { LANGUAGES, type Language } from '@salpim/domain/language';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { namespaces } from '../locales/namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

const LANGUAGE_STORAGE_KEY = 'salpim.console.language.v1';

function detectLanguage(): Language {
  // The static export evaluates this module without a browser.
  if (typeof window === 'undefined') return 'ko';
  const candidates = [
    localStorage.getItem(LANGUAGE_STORAGE_KEY),
    ...navigator.languages.map((tag) => tag.split('-')[0]),
  ];
  return candidates.find((code) => code === 'ko' || code === 'en') ?? 'en';
}

function getResources(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, texts]) => [name, texts[language]]),
  );
}

void i18next.use(initReactI18next).init({
  lng: detectLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, getResources(language)])),
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18next.language as Language;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function setLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

export { i18next };
