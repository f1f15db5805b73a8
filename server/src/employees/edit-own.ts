import type {RouteRequest} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import {found} from '../platform/refusal';
import {changesBetween, logHistory} from './history';
import {findRecord, readEmployee} from './record';
import {keysOf} from './row';

/** E13: what an employee may change on their own record. */
export async function editOwnRecord(
  context: WriteContext,
  edit: RouteRequest<'updateMe'>['body'],
) {
  const {db, me} = context;
  await db.lockEmployee(me.id);
  const before = found(await findRecord(db, me.id));
  const after = {...before, ...edit};
  const changes = changesBetween(before, after);
  if (changes.length > 0) {
    await db
      .update('employees')
      .set({...edit, ...keysOf(after), version: before.version + 1})
      .where('id', '=', me.id)
      .execute();
    await logHistory(context, [
      {employeeId: me.id, action: 'updated', changes},
    ]);
  }
  return readEmployee(context, me.id);
}
