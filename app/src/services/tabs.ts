/** A phone runs the app once. A browser's tabs each run it, on one storage. */
export const hasTabs: boolean = false;

export function watchOtherTabs(_listener: () => void): () => void {
  return () => {};
}
