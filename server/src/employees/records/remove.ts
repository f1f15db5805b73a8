import type {Scope, WriteContext} from '../../platform/context';
import {emit} from '../../platform/events';
import {hasRows} from '../../platform/paging';
import {Refusal} from '../../platform/refusal';
import {refuseStale} from '../../platform/versions';
import {toEmployee} from './record';
import {announce, lockRecord} from './store';

export const isReferredTo = async (scope: Scope, employeeId: string) =>
  (await hasRows(
    scope.db.from('employees').where('managerId', '=', employeeId),
  )) || (await emit('person.hasRecords?', scope, {employeeId})).includes(true);

/** Only a record that was never signed into, and that nothing refers to, can go (E11). */
export async function deleteEmployee(
  context: WriteContext,
  id: string,
  version: number | undefined,
) {
  const {db} = context;
  const record = await lockRecord(context, id);
  refuseStale(toEmployee(record, context), version);
  const {name, acceptedAt} = record;
  const details = {params: {name}};
  if (acceptedAt !== null) throw new Refusal(409, 'delete_signed_in', details);
  if (await isReferredTo(context, id))
    throw new Refusal(409, 'delete_referred_to', details);
  await emit('employee.deleting', context, {employeeId: id});
  for (const table of ['mails', 'codes', 'history'] as const)
    await db
      .delete(table as 'history')
      .where('employeeId', '=', id)
      .execute();
  await db.delete('employees').where('id', '=', id).execute();
  announce(db, {id});
}
