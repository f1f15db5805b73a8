import type {ApiError} from 'services/api/errors';
import type {RowRange} from './pages';

/** What a read gives a screen. The layouts draw its loading, error and offline states. */
export interface Query<Data> {
  /** The server's reply, or until it comes the one kept on this device. */
  data: Data | undefined;
  error: ApiError | undefined;
  fetching: boolean;
  /** The server has answered since this screen asked: safe to start an edit from. */
  fresh: boolean;
  /** When `data` was read, if it could not be brought up to date. */
  outdatedSince: number | undefined;
  refetch: () => Promise<unknown>;
}

/** `data` is the first page, with its totals; `items` are those of all pages so far. */
export interface PagedQuery<
  Item,
  FirstPage = unknown,
> extends Query<FirstPage> {
  items: Item[];
  /** Differs for each search or filter. */
  key: string;
  loadingMore: boolean;
  /** More rows follow, but cannot be read. */
  cutShort: boolean;
  loadMore: () => void;
  /** Says which rows a refresh must bring up to date; null for all of them. */
  showing: (rows: RowRange | null) => void;
  /** Back to the first page alone, after a change to most of the list. */
  restart: () => void;
}
