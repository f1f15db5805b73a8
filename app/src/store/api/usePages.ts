import {useCallback, useEffect, useMemo, useState} from 'react';
import {asApiError, type ApiError} from 'services/api/errors';
import {read, type Reading} from './api';
import {
  joined,
  nextToRead,
  type LoadedPage,
  type Page,
  type RowRange,
} from './pages';

/** Rows this near the screen are kept current. In steps, so that scrolling seldom redraws. */
const NEAR_ROWS = 20;

const EVERY_ROW: RowRange = [0, Infinity];

interface State {
  key: string;
  /** The pages after the first. */
  later: LoadedPage[];
  wantedCount: number;
  failure?: {round: number; error: ApiError};
}

const startOf = (key: string): State => ({key, later: [], wantedCount: 1});

/** Until a list says which rows it shows, all of them count. */
function useRowsInView() {
  const [range, setRange] = useState(EVERY_ROW);
  const showing = useCallback((rows: RowRange | null) => {
    const step = (row: number) => row - (row % NEAR_ROWS);
    const next: RowRange = rows
      ? [step(rows[0]) - NEAR_ROWS, step(rows[1]) + 2 * NEAR_ROWS]
      : EVERY_ROW;
    setRange((old) => (old.join() === next.join() ? old : next));
  }, []);
  return {range, showing};
}

/**
 * The pages that follow `first`, whose reply came at `round` (0 for one from the device).
 * After a refresh only those in view are read again, and the others as they come near.
 */
export function usePages(key: string, first: Page | undefined, round: number) {
  const [stored, setState] = useState(() => startOf(key));
  if (stored.key !== key) setState(startOf(key));
  const {later, wantedCount, failure} = stored;
  const {range, showing} = useRowsInView();

  const pages = useMemo(
    () => (first ? joined([{...first, round}, ...later]) : []),
    [first, round, later],
  );
  const error = failure?.round === round ? failure.error : undefined;
  const place = (round && !error && nextToRead(pages, range, wantedCount)) || 0;
  const cursor = pages[place - 1]?.nextCursor;
  const hasMore = Boolean(pages.at(-1)?.nextCursor);

  useEffect(() => {
    if (!cursor) return;
    let wanted = true;
    const update = (change: (state: State) => Partial<State>) =>
      wanted && setState((state) => ({...state, ...change(state)}));
    const {name, input}: Reading = JSON.parse(key);
    read({name, input: {...input, query: {...input.query, cursor}}}).then(
      (reply) =>
        update((state) => ({
          later: [
            ...state.later.slice(0, place - 1),
            {...(reply as Page), cursor, round},
            ...state.later.slice(place),
          ],
        })),
      (thrown: unknown) =>
        update(() => ({failure: {round, error: asApiError(thrown)}})),
    );
    return () => {
      wanted = false;
    };
  }, [key, place, cursor, round]);

  return {
    items: useMemo(() => pages.flatMap((page) => page.items), [pages]),
    /** Why a page could not be read, and when the oldest one on hand was. */
    failure: error && {error, since: Math.min(...pages.map((p) => p.round))},
    showing,
    hasMore,
    loadingMore: Boolean(cursor) && place === pages.length,
    loadMore() {
      if (!hasMore) return;
      const more = {wantedCount: pages.length + 1, failure: undefined};
      setState((state) => ({...state, ...more}));
    },
    restart: () => setState(startOf(key)),
  };
}
