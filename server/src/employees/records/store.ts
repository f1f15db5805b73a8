import type {Action, HistoryEntry} from '@hrms/core';
import {pickBy} from 'es-toolkit';
import {lockForChange} from '../../platform/access';
import type {WriteScope} from '../../platform/context';
import type {Tx} from '../../platform/database/scope';
import {found} from '../../platform/refusal';
import {type Author, changesBetween, logHistory} from './history';
import {type RecordRow, findRecord} from './record';
import {keysOf} from './row';

/** A record that nothing else changes until this write ends, nor any other unless `shared`. */
export async function lockRecord(
  scope: WriteScope,
  employeeId: string,
  mode?: 'shared',
  action: Action = 'employee.manage',
) {
  await lockForChange(scope, action, {employeeId}, !mode);
  return found(await findRecord(scope.db, employeeId));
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

const nextVersion = (db: Tx, {id}: RecordRow) =>
  db
    .update('employees')
    .set((row) => ({version: row('version', '+', 1)}))
    .where('id', '=', id);

/** For a save that changes nothing, and so has no place in the history. */
export const raiseVersion = (db: Tx, record: RecordRow) =>
  nextVersion(db, record).execute();

/** Every change to a record raises its version, and is logged (E6, E11). */
export async function storeChange(
  scope: Author,
  before: RecordRow,
  action: HistoryEntry['action'],
  columns: Partial<RecordRow>,
): Promise<RecordRow> {
  const changed = changedColumns(before, {...before, ...columns});
  const after = {...before, ...columns, ...changed};
  await nextVersion(scope.db, before).set(changed).execute();
  await logHistory(scope, [
    {employeeId: before.id, action, changes: changesBetween(before, after)},
  ]);
  return {...after, version: before.version + 1};
}
