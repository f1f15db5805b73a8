import {uniqBy} from 'es-toolkit';

export interface Page {
  items: {id?: string}[];
  nextCursor?: string | null;
}

export interface LoadedPage extends Page {
  /** What it was asked for with. The first page has none. */
  cursor?: string;
  /** Each new reply for the first page begins a round. */
  round: number;
}

/** The places of the first and the last row on or near the screen. */
export type RowRange = [first: number, last: number];

/** The pages as they are shown: none after the list's end, and a row that has moved only where it was seen last. */
export function joined(loaded: LoadedPage[]) {
  const last = loaded.findIndex(({nextCursor}) => !nextCursor);
  const pages = last < 0 ? loaded : loaded.slice(0, last + 1);
  const rows = pages.flatMap((page) => page.items.map((row) => ({row, page})));
  const newestFirst = [...rows].sort((a, b) => b.page.round - a.page.round);
  const staying = new Set(
    uniqBy(newestFirst, ({row}) => row.id ?? row).map(({row}) => row),
  );
  return pages.map((page) => ({
    ...page,
    items: page.items.filter((row) => staying.has(row)),
  }));
}

/**
 * The place of the next page to read: one in range that is from an earlier round or
 * no longer starts where its predecessor ends, or else a new one at the end.
 */
export function nextToRead(
  pages: LoadedPage[],
  [first, last]: RowRange,
  wantedCount: number,
) {
  let end = 0;
  const outdated = pages.findIndex((page, place) => {
    const start = end;
    end += page.items.length;
    const current =
      page.round === pages[0]?.round &&
      page.cursor === pages[place - 1]?.nextCursor;
    return !current && end >= first && start <= last;
  });
  if (outdated > 0) return outdated;
  return wantedCount > pages.length ? pages.length : undefined;
}
