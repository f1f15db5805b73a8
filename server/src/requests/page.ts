import type {SelectQueryBuilder} from 'kysely';
import type {Schema} from '../platform/database/schema';
import {type PageQuery, readPage} from '../platform/paging';

type Requests<Row> =
  | SelectQueryBuilder<Schema, 'corrections', Row>
  | SelectQueryBuilder<Schema, 'leaveRequests', Row>;

/** A page of requests, oldest or newest first, since their serials rise with time. */
export async function pageOfRequests<Row extends {serial: string}, Item>(
  query: Requests<Row>,
  page: PageQuery,
  direction: 'asc' | 'desc',
  describe: (row: Row) => Item,
) {
  // Both tables have a serial, which is all that paging uses.
  const either = query as SelectQueryBuilder<Schema, 'corrections', Row>;
  const {rows, nextCursor} = await readPage(either, page, {
    by: ['serial'],
    keyOf: ({serial}) => [serial],
    direction,
  });
  return {items: rows.map(describe), nextCursor};
}
