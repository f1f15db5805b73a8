export const hasTabs = true;

/** A tab that was frozen, or kept for the Back button, has missed the storage's events. */
const EVENTS = ['storage', 'pageshow', 'visibilitychange'];

/** Tells whenever another tab may have changed the storage, until the result is called. */
export function watchOtherTabs(listener: () => void): () => void {
  const watching = new AbortController();
  for (const name of EVENTS) {
    window.addEventListener(name, listener, {signal: watching.signal});
  }
  return () => watching.abort();
}
