import {
  LANGUAGES,
  message,
  type Language,
  type MessageKey,
  type MessageParams,
} from '@hrms/core';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as en from 'locales/en/index';
import * as es from 'locales/es/index';
import {storedValue} from 'services/storage';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const texts: Record<Language, typeof en> = {en, es};

const languageOf = (locale: string) =>
  LANGUAGES.find((language) => locale.startsWith(language)) ?? 'en';

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: languageOf(Intl.DateTimeFormat().resolvedOptions().locale),
  resources: {en: {translation: texts.en}, es: {translation: texts.es}},
  initAsync: false,
  interpolation: {escapeValue: false},
});

// `{{day, lowercase}}`: Spanish writes a weekday small inside a sentence.
i18n.services.formatter?.add('lowercase', (text: string) => text.toLowerCase());

export const currentLanguage = () => languageOf(i18n.language);

/** A text that the server says too, from `core`. */
export const coreText = (key: MessageKey, params?: MessageParams) =>
  message(currentLanguage(), key, params);

const chosen = storedValue<Language>('language');

/** For the screens before the sign-in. Behind it, the person's record has the language. */
export async function chooseLanguage(language: Language) {
  await Promise.all([i18n.changeLanguage(language), chosen.write(language)]);
}

export async function loadChosenLanguage() {
  const language = await chosen.read();
  if (language) await i18n.changeLanguage(languageOf(language));
}

/** Each in its own words, so that anyone can find theirs. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: languageNames[value],
}));
