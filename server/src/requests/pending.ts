import type {Actor} from '@hrms/core';
import {type SqlBool, sql} from 'kysely';
import {overseenBy, overseesEveryone} from '../platform/access';
import type {Db} from '../platform/database/scope';
import type {RequestTable} from './kind';

/**
 * For `.where()` on a table with an `employeeId`: the rows that the actor may
 * decide (R1), of one manager's reports if that is asked.
 */
export function decidableBy(db: Db, actor: Actor, managerId?: string) {
  const others = sql<SqlBool>`"employeeId" != ${actor.id}`;
  if (decidesForEveryone(actor, managerId)) return others;
  let team = db.from('employees').select('id').where(overseenBy(actor));
  if (managerId) team = team.where('managerId', '=', managerId);
  return sql<SqlBool>`${others} and "employeeId" in ${team}`;
}

export const decidesForEveryone = (actor: Actor, managerId?: string) =>
  overseesEveryone(actor) && !managerId;

// A literal, because a partial index is not used for a bound value.
export const PENDING = sql<SqlBool>`status = 'pending'`;

export const pendingRequests = <Table extends RequestTable>(
  db: Db,
  {table}: {table: Table},
) => db.from(table).where(PENDING);

export const decidableRequests = (
  db: Db,
  kind: {table: RequestTable},
  actor: Actor,
  managerId?: string,
) => pendingRequests(db, kind).where(decidableBy(db, actor, managerId));
