import {requireRole} from './caller';
import type {Context} from './context';
import {type Person, findPerson} from './people';
import {Refusal, found} from './refusal';

/** E13: an admin oversees everyone, and a manager their direct reports. */
export const oversees = (me: Person, person: Pick<Person, 'managerId'>) =>
  me.role === 'admin' || (me.role === 'manager' && person.managerId === me.id);

/** The caller, or someone whose days and requests the caller may see. */
export async function visiblePerson({db, me}: Context, id = me.id) {
  if (id === me.id) return me;
  const person = found(await findPerson(db, id));
  if (!oversees(me, person)) throw new Refusal(403, 'forbidden');
  return person;
}

/** The caller, or anyone when the caller is an admin. */
export async function selfOrAnyAsAdmin(context: Context, id?: string) {
  const person = await visiblePerson(context, id);
  if (person !== context.me) requireRole(context.me.role, 'admin');
  return person;
}
