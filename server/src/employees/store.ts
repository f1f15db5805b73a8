import type {HistoryEntry} from '@hrms/core';
import {pickBy} from 'es-toolkit';
import type {WriteScope} from '../platform/context';
import {prepare} from '../platform/database/prepare';
import type {Tx} from '../platform/database/scope';
import {Refusal, found} from '../platform/refusal';
import {type Author, changesBetween, logHistory} from './history';
import {type RecordRow, findRecord} from './record';
import {keysOf} from './row';

const selectStanding = prepare((db, {id}: {id: string}) =>
  db.from('employees').select(['role', 'status']).where('id', '=', id),
);

/**
 * Takes the organisation's lock. A6: an admin who was removed while their call
 * was arriving, or waiting here, can't use it to put themselves back.
 */
export async function lockWorkforce({db, me}: WriteScope, mode?: 'shared') {
  await db.lockOrganisation(mode);
  if (me?.role !== 'admin') return;
  const [current] = await selectStanding(db, {id: me.id});
  if (current?.status === 'inactive') throw new Refusal(403, 'deactivated');
  if (current?.role !== 'admin') throw new Refusal(403, 'forbidden');
}

/** A record that nothing else changes until this write ends. */
export async function lockRecord(
  scope: WriteScope,
  id: string,
  mode?: 'shared',
) {
  const {db} = scope;
  await lockWorkforce(scope, mode);
  await db.lockEmployee(id);
  return found(await findRecord(db, id));
}

/** Makes the lists and the record refresh, and the person's sign-ins be rechecked. */
export function announce(db: Tx, {id}: {id: string}) {
  db.publish('admins', 'employee_changed', id);
  db.publish(id, 'employee_changed', id);
}

/** Only these are written, since the mailer notes its outcome on the row without a lock. */
export const changedColumns = (before: RecordRow, after: RecordRow) =>
  pickBy(
    {...after, ...keysOf(after)},
    (value, column) => column !== 'managerName' && value !== before[column],
  );

/** E6 and E11: every change to a record raises its version, and is logged. */
export async function storeChange(
  scope: Author,
  before: RecordRow,
  action: HistoryEntry['action'],
  columns: Partial<RecordRow>,
): Promise<RecordRow> {
  const changed = changedColumns(before, {...before, ...columns});
  const after = {...before, ...columns, ...changed};
  await scope.db
    .update('employees')
    .set(changed)
    .set((row) => ({version: row('version', '+', 1)}))
    .where('id', '=', before.id)
    .execute();
  await logHistory(scope, [
    {employeeId: before.id, action, changes: changesBetween(before, after)},
  ]);
  return {...after, version: before.version + 1};
}
