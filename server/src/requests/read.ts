import type {RouteRequest} from '@hrms/core';
import type {SelectQueryBuilder} from 'kysely';
import {requireAccess} from '../platform/access';
import type {Context} from '../platform/context';
import type {Schema} from '../platform/database/schema';
import type {Db} from '../platform/database/scope';
import {countRows, readPage} from '../platform/paging';
import {found} from '../platform/refusal';
import type {NamedRow, RequestKind} from './kind';
import {
  PENDING,
  decidableBy,
  decidableRequests,
  decidesForEveryone,
} from './pending';

const rowsOf = <Row extends NamedRow>(db: Db, kind: RequestKind<Row>) =>
  kind.select(db) as SelectQueryBuilder<Schema, 'corrections', Row>;

/** With no check of access: for a job that makes its own. */
export async function findRequest<Row extends NamedRow>(
  db: Db,
  kind: RequestKind<Row>,
  id: string,
) {
  const rows = await rowsOf(db, kind).where('id', '=', id).execute();
  return rows[0] as Row | undefined;
}

/** A request and its owner, for the owner, their manager and the admins (L4). */
export async function readRequest<Row extends NamedRow>(
  context: Context,
  kind: RequestKind<Row>,
  id: string,
) {
  const row = found(await findRequest(context.db, kind, id));
  return {row, owner: await requireAccess(context, 'request.read', row)};
}

/** Serials rise with time, so `asc` puts the oldest first. */
const byAge = <Row extends NamedRow>(direction: 'asc' | 'desc') => ({
  by: ['serial' as const],
  keyOf: ({serial}: Row) => [serial],
  direction,
});

export async function listRequests<Row extends NamedRow, Reply>(
  context: Context,
  kind: RequestKind<Row, Reply>,
  {employeeId, status, ...page}: RouteRequest<'listCorrections'>['query'],
) {
  const {id} = await requireAccess(context, 'request.read', {employeeId});
  let own = rowsOf(context.db, kind).where('employeeId', '=', id);
  if (status) own = own.where('status', '=', status);
  const {rows, nextCursor} = await readPage(own, page, byAge<Row>('desc'));
  return {items: rows.map((row) => kind.describe(context, row)), nextCursor};
}

export async function listPendingRequests<Row extends NamedRow, Reply>(
  context: Context,
  kind: RequestKind<Row, Reply>,
  {managerId, ...page}: RouteRequest<'listPendingCorrections'>['query'],
) {
  const {db, me} = context;
  const pending = decidableRequests(db, kind, me, managerId);
  // One team's ids are found first, or SQLite would pass everyone's in order.
  const listed = decidesForEveryone(me, managerId)
    ? rowsOf(db, kind).where(PENDING).where(decidableBy(db, me))
    : rowsOf(db, kind).where('id', 'in', pending.select('id'));
  const {rows, nextCursor} = await readPage(listed, page, byAge<Row>('asc'));
  const items = rows.map((row) => kind.describe(context, row));
  if (page.cursor) return {items, nextCursor};
  return {items, nextCursor, total: await countRows(pending)};
}
