import {type LeaveRequest, isoInstant, may} from '@hrms/core';
import {sql} from 'kysely';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/scope';
import type {RequestRow} from '../platform/database/tables/leave';

export type RequestTable = 'corrections' | 'leaveRequests';

export type NamedRow = RequestRow & {
  ownerName: string;
  ownerCode: string;
  ownerManagerId: string | null;
  requestedByName: string;
  decidedByName: string | null;
};

/** What a feature gives, to have its requests listed, decided and cancelled here. */
export interface RequestKind<Row extends NamedRow = NamedRow, Reply = unknown> {
  /** How the kinds of its notices begin. */
  name: 'correction' | 'leave';
  /** It has the columns of `RequestRow`, and only those are used here. */
  table: RequestTable;
  /** Its own columns, and those of `requestNames`. */
  select(db: Db): {execute(): Promise<Row[]>};
  /** The day that it is about, or the first of them. */
  dateOf(row: Row): string;
  describe(context: Context, row: Row): Reply;
}

/** For `.select()` on a table of requests: the people that a request names. */
export function requestNames(table: RequestTable) {
  const of = <Value = string>(idColumn: keyof RequestRow, column: string) =>
    sql<Value>`(select ${sql.ref(column)} from employees as named
      where named."orgId" = ${sql.ref(`${table}.orgId`)} and named.id = ${sql.ref(`${table}.${idColumn}`)})`;
  return [
    of('employeeId', 'name').as('ownerName'),
    of('employeeId', 'code').as('ownerCode'),
    of<string | null>('employeeId', 'managerId').as('ownerManagerId'),
    of('requestedBy', 'name').as('requestedByName'),
    of<string | null>('decidedBy', 'name').as('decidedByName'),
  ] as const;
}

function actionsOn({me}: Context, row: NamedRow): LeaveRequest['actions'] {
  const {employeeId: id, ownerManagerId: managerId, requestedBy} = row;
  if (row.status !== 'pending') return [];
  return (['decide', 'cancel'] as const).filter((action) =>
    may(me, `request.${action}`, {id, managerId, requestedBy}),
  );
}

/** The part of a reply that every kind of request shares. */
export const describeRequest = (context: Context, row: NamedRow) => ({
  id: row.id,
  employeeId: row.employeeId,
  employee: {id: row.employeeId, name: row.ownerName, code: row.ownerCode},
  requestedBy: row.requestedBy,
  requestedByName: row.requestedByName,
  reason: row.reason,
  status: row.status,
  decidedBy: row.decidedBy,
  decidedByName: row.decidedByName,
  decidedAt: row.decidedAt === null ? null : isoInstant(row.decidedAt),
  comment: row.comment,
  createdAt: isoInstant(row.createdAt),
  actions: actionsOn(context, row),
});
