/** Has the browser ask before the tab is closed or reloaded, until the result is called. */
export function guardPageExit(): () => void {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

export const reloadPage = (): void => window.location.reload();

/** Lets the page load with no network. Browsers allow that only over HTTPS and on localhost. */
export function keepAppOnDevice(): void {
  navigator.serviceWorker
    ?.register('/app/serviceWorker.js', {scope: '/'})
    .catch(console.warn);
}

// Read at once, because navigation rewrites the address.
const opened = window.location.href;

export const openingLink = (): string | null => opened;

export const currentLink = (): string | null => window.location.href;

/** A link that differs from the tab's address only after `#` loads no page. */
export function watchLink(onOpened: (link: string) => void): () => void {
  const tell = ({newURL}: HashChangeEvent) => onOpened(newURL);
  window.addEventListener('hashchange', tell);
  return () => window.removeEventListener('hashchange', tell);
}
