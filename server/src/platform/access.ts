import {type Action, type Actor, REACH, may, refusalOf} from '@hrms/core';
import {type Expression, type SqlBool, sql} from 'kysely';
import type {Scope, WriteScope} from './context';
import {findPerson} from './people';
import {Refusal, found} from './refusal';

/** A query, a body or a row that is about a person. With no `employeeId`, it is about the caller. */
interface About {
  employeeId?: string | undefined;
  requestedBy?: string | undefined;
}

/** Opens a use case: gives the person whom it is about, or refuses the caller. */
export async function requireAccess(
  {db, me}: Scope,
  action: Action,
  {employeeId: id = found(me).id, requestedBy}: About,
) {
  const person = id === me?.id ? me : found(await findPerson(db, id));
  const subject = {id, managerId: person.managerId, requestedBy};
  // With no caller it is the server that acts, as on a leaver's last day.
  if (!me || may(me, action, subject)) return person;
  throw new Refusal(403, refusalOf(me, action, subject));
}

/**
 * Opens a use case that changes a person's days, requests or record. The person whom
 * it gives, and the scope's `me` and `org`, are as they stand under the locks. Set
 * `everyone` where the rest of the workforce must hold still too.
 */
export async function lockForChange(
  scope: WriteScope,
  action: Action,
  about: About,
  everyone = false,
) {
  const {db, me} = scope;
  // A punch goes without the organisation's lock, which an import holds for long.
  if (action !== 'day.punch')
    await db.lockOrganisation(everyone ? undefined : 'shared');
  await db.lockEmployee(about.employeeId ?? found(me).id);
  return requireAccess(scope, action, about);
}

export const overseesEveryone = ({role}: Actor) => REACH[role] === 'everyone';

/** The policy's list form, for `.where()`: the people whom the actor oversees. */
export function overseenBy(
  {id, role}: Actor,
  theirManager: Expression<unknown> = sql.ref('employees.managerId'),
) {
  return {
    everyone: sql<SqlBool>`true`,
    reports: sql<SqlBool>`${theirManager} = ${id}`,
    nobody: sql<SqlBool>`false`,
  }[REACH[role]];
}
