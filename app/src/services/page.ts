/** What only a browser page has. On a phone there is nothing to do. */

export const guardPageExit = (): (() => void) => () => {};

export const setPageLanguage = (_language: string): void => {};

export const reloadPage = (): void => {};

export const keepAppOnDevice = (): void => {};

/** The address that the page was opened with. */
export const openingLink = (): string | null => null;

export const currentLink = (): string | null => null;

export const watchLink =
  (_opened: (link: string) => void): (() => void) =>
  () => {};
