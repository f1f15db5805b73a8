import {setImmediate} from 'node:timers/promises';
import {type ReferenceExpression, type SelectQueryBuilder, sql} from 'kysely';
import * as z from 'zod';
import {Refusal} from './refusal';

export interface PageQuery {
  limit: number;
  cursor?: string | undefined;
}

export const encodeCursor = (key: string[]) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

const cursorKey = z.array(z.string().refine((text) => !text.includes('\0')));

export function decodeCursor(cursor: string, length: number) {
  try {
    return cursorKey
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(422, 'bad_cursor', {field: 'cursor'});
  }
}

interface Order<Schema, Table extends keyof Schema, Row> {
  /** Text columns that together are unique. */
  by: (ReferenceExpression<Schema, Table> & string)[];
  /** A row's values in those columns. */
  keyOf(row: Row): string[];
  direction?: 'asc' | 'desc';
}

/** One page after a cursor. It pages by key, so others' writes shift nothing. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {limit, cursor}: PageQuery,
  {by, keyOf, direction = 'asc'}: Order<Schema, Table, Row>,
) {
  const columns = by.map((column) => sql.ref(column));
  for (const column of columns) query = query.orderBy(column, direction);
  if (cursor) {
    const key = decodeCursor(cursor, by.length);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    query = query.where(
      sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(key)})`,
    );
  }
  const rows = (await query.limit(limit + 1).execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: last ? encodeCursor(keyOf(last)) : null,
  };
}

/** Every page from a cursor on. Other calls are answered in between. */
export async function* readPages<Schema, Table extends keyof Schema, Row>(
  ...[query, {limit, cursor}, order]: Parameters<
    typeof readPage<Schema, Table, Row>
  >
) {
  do {
    const {rows, nextCursor} = await readPage(query, {limit, cursor}, order);
    if (rows.length > 0) yield rows;
    cursor = nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
}

/** As `readPage`, for a short list that is at hand, in the order of its key. */
export function slicePage<Item>(
  sorted: Item[],
  {
    limit = Infinity,
    cursor,
  }: {limit?: number | undefined; cursor?: string | undefined},
  keyOf: (item: Item) => string,
) {
  const [after = ''] = cursor ? decodeCursor(cursor, 1) : [];
  const rest = sorted.filter((item) => keyOf(item) > after);
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return {
    items: rest.slice(0, limit),
    nextCursor: last ? encodeCursor([keyOf(last)]) : null,
  };
}

export async function countRows<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
) {
  const row = await query
    .clearSelect()
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return (row as {count: number}).count;
}

export async function hasRows<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
) {
  const any = query.select(sql.lit(1).as('one')).limit(1);
  return (await any.executeTakeFirst()) !== undefined;
}
