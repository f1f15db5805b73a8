import {type Action, type Actor, REACH, may, refusalOf} from '@hrms/core';
import {type Expression, type SqlBool, sql} from 'kysely';
import type {Context, WriteContext} from './context';
import {findPerson} from './people';
import {Refusal, found} from './refusal';

/** A query, a body or a row that is about a person. With no `employeeId`, it is about the caller. */
interface About {
  employeeId?: string | undefined;
  requestedBy?: string | undefined;
}

/** Opens a use case: gives the person whom it is about, or refuses the caller. */
export async function requireAccess(
  {db, me}: Context,
  action: Action,
  {employeeId: id = me.id, requestedBy}: About,
) {
  const person = id === me.id ? me : found(await findPerson(db, id));
  const subject = {id, managerId: person.managerId, requestedBy};
  if (may(me, action, subject)) return person;
  throw new Refusal(403, refusalOf(me, action, subject));
}

/**
 * Opens a use case that changes a person's days, requests or record. Until the write
 * ends, the person that it gives, `context.me` and `context.org` are true and hold still.
 */
export async function lockForChange(
  context: WriteContext,
  action: Action,
  about: About,
) {
  await context.db.lockPerson(about.employeeId ?? context.me.id);
  return requireAccess(context, action, about);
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
