/** Phones have no `Intl.DisplayNames`, so they know countries in English only. */
export const countryName = (
  _code: string,
  _language: string,
): string | undefined => undefined;
