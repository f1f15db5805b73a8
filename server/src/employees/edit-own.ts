import type {RouteRequest} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import {refuseStale} from '../platform/versions';
import {changesBetween} from './history';
import {readEmployee, toEmployee} from './record';
import {announce, lockRecord, storeChange} from './store';

/** E13: what an employee may change on their own record. */
export async function editOwnRecord(
  context: WriteContext,
  {version, ...edit}: RouteRequest<'updateMe'>['body'],
) {
  const {db, me} = context;
  const before = await lockRecord(context, me.id, 'shared');
  if (changesBetween(before, {...before, ...edit}).length > 0) {
    refuseStale(toEmployee(before, context), version);
    await storeChange(context, before, 'updated', edit);
    announce(db, me);
  }
  return readEmployee(context, me.id);
}
