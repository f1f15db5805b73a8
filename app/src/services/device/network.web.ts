export const isOnline = async (): Promise<boolean> => navigator.onLine;

export function watchConnection(
  listener: (online: boolean) => void,
): () => void {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report, {signal: watching.signal});
  window.addEventListener('offline', report, {signal: watching.signal});
  report();
  return () => watching.abort();
}
