import type {RouteRequest} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import {changesBetween} from './history';
import {readEmployee} from './record';
import {announce, lockRecord, storeChange} from './store';

/** E13: what an employee may change on their own record. */
export async function editOwnRecord(
  context: WriteContext,
  edit: RouteRequest<'updateMe'>['body'],
) {
  const {db, me} = context;
  const before = await lockRecord(context, me.id, 'shared');
  if (changesBetween(before, {...before, ...edit}).length > 0) {
    await storeChange(context, before, 'updated', edit);
    announce(db, me);
  }
  return readEmployee(context, me.id);
}
