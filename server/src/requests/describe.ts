import {isoInstant} from '@hrms/core';
import {type SqlBool, sql} from 'kysely';
import type {RequestRow} from '../platform/database/tables/leave';
import type {Person} from '../platform/people';

const ofPerson = (table: string, idColumn: string, column: 'name' | 'code') =>
  sql<string>`(select ${sql.ref(column)} from employees as named
    where named."orgId" = ${sql.ref(`${table}.orgId`)} and named.id = ${sql.ref(`${table}.${idColumn}`)})`;

/** For `.select()` on a table of requests: the people that a request names. */
export const requestNames = (table: 'corrections' | 'leaveRequests') =>
  [
    ofPerson(table, 'employeeId', 'name').as('ownerName'),
    ofPerson(table, 'employeeId', 'code').as('ownerCode'),
    ofPerson(table, 'requestedBy', 'name').as('requestedByName'),
    ofPerson(table, 'decidedBy', 'name')
      .$castTo<string | null>()
      .as('decidedByName'),
  ] as const;

interface Names {
  ownerName: string;
  ownerCode: string;
  requestedByName: string;
  decidedByName: string | null;
}

/** The part of a reply that correction and leave requests share. */
export const describeRequest = (row: RequestRow & Names) => ({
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
});

/**
 * For `.where()` on a table with an `employeeId`: the rows that the caller may
 * decide (R1), narrowed for an admin to one manager's reports.
 */
export function decidableBy(
  {me, org}: {me: Pick<Person, 'id' | 'role'>; org: {id: string}},
  table: string,
  managerId?: string,
) {
  const owner = sql.ref(`${table}.employeeId`);
  const reportsOf = (id: string) =>
    sql`${owner} in (select id from employees where "orgId" = ${org.id} and "managerId" = ${id})`;
  const conditions = [sql`${owner} != ${me.id}`];
  if (me.role !== 'admin') conditions.push(reportsOf(me.id));
  if (managerId) conditions.push(reportsOf(managerId));
  return sql<SqlBool>`${sql.join(conditions, sql` and `)}`;
}
