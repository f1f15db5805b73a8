import {mapValues} from 'es-toolkit';
import {createInstance} from 'i18next';
import {accountMessages} from './accounts';
import {attendanceMessages} from './attendance';
import {employeeMessages} from './employees';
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

export const message = (
  language: Language,
  key: MessageKey,
  params: MessageParams = {},
) => translate(key, {lng: language, replace: params});
