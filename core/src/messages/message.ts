import {mapValues} from 'es-toolkit';
import {createInstance} from 'i18next';
import {accountMessages} from './accounts';
import {attendanceMessages} from './attendance';
import {employeeMessages} from './employees';
import {fileMessages} from './files';
import {generalMessages} from './general';
import {importMessages} from './import';
import {leaveMessages} from './leave';
import {mailMessages} from './mail';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** What the server and the forms say. A refusal's `code` is its key here. */
const catalogue = {
  ...generalMessages,
  ...accountMessages,
  ...mailMessages,
  ...employeeMessages,
  ...importMessages,
  ...attendanceMessages,
  ...leaveMessages,
  ...fileMessages,
} satisfies Record<string, Record<Language, string>>;

export type MessageKey = keyof typeof catalogue;
export type MessageParams = Record<string, string | number>;

const translator = createInstance({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      {translation: mapValues(catalogue, (wording) => wording[language])},
    ]),
  ),
  initAsync: false,
  interpolation: {escapeValue: false},
});
void translator.init();

// The app types i18next's keys as its own, so this instance's are stated here.
const translate = translator.t as (key: MessageKey, options: object) => string;

export const isMessageKey = (text: string): text is MessageKey =>
  Object.hasOwn(catalogue, text);

const LOCALES = {en: 'en-GB', es: 'es-ES'};

/** A `YYYY-MM-DD` as it stands in a sentence: 2 March 2027. */
export const spellDate = (language: Language, date: string) =>
  new Date(date).toLocaleDateString(LOCALES[language], {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });

/** The placeholders that hold a date. The others may quote what someone typed. */
const DATE_PLACEHOLDER = /^(date|from|to|\w+Date|\w+Day)$/;

export const message = (
  language: Language,
  key: MessageKey,
  params: MessageParams = {},
) =>
  translate(key, {
    lng: language,
    replace: mapValues(params, (value, name) =>
      DATE_PLACEHOLDER.test(name) ? spellDate(language, `${value}`) : value,
    ),
  });
