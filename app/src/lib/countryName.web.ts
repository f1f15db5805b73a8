import {memoize} from 'es-toolkit';

const namesIn = memoize(
  (language: string) => new Intl.DisplayNames(language, {type: 'region'}),
);

/** What a language calls the country with this ISO 3166 code. */
export const countryName = (code: string, language: string) =>
  namesIn(language).of(code);
