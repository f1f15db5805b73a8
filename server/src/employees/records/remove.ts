import type {WriteContext} from '../../platform/context';
import type {Db} from '../../platform/database/scope';
import {Refusal} from '../../platform/refusal';
import {refuseStale} from '../../platform/versions';
import {toEmployee} from './record';
import {announce, lockRecord} from './store';

// Someone who never signed in has days only by way of a correction.
const REFERRING = ['corrections', 'leaveRequests', 'payslips'] as const;
const OWN = ['mails', 'codes', 'notifications', 'history'] as const;

// All of these tables have the column that this file uses.
const withEmployeeId = (table: (typeof REFERRING | typeof OWN)[number]) =>
  table as 'history';

export async function isReferredTo(db: Db, id: string) {
  const referrers = [
    db.from('employees').select('id').where('managerId', '=', id).limit(1),
    ...REFERRING.map((table) =>
      db
        .from(withEmployeeId(table))
        .select('employeeId')
        .where('employeeId', '=', id)
        .limit(1),
    ),
  ];
  for (const rows of referrers) if (await rows.executeTakeFirst()) return true;
  return false;
}

/** E11: only a record that was never signed into, and that nothing refers to. */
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
  if (await isReferredTo(db, id))
    throw new Refusal(409, 'delete_referred_to', details);
  for (const table of OWN) {
    await db
      .delete(withEmployeeId(table))
      .where('employeeId', '=', id)
      .execute();
  }
  await db.delete('employees').where('id', '=', id).execute();
  announce(db, {id});
}
