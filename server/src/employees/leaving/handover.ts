import {type SuccessorChoice, planSuccession} from '@hrms/core';
import type {WriteScope} from '../../platform/context';
import {found} from '../../platform/refusal';
import {loadChains} from '../records/hierarchy';
import {changesBetween, logHistory} from '../records/history';
import {type RecordRow, findRecord} from '../records/record';
import {storeChange} from '../records/store';

/** Pending items follow by themselves: they go to whoever is the manager now. */
export async function moveReports(
  scope: WriteScope,
  from: RecordRow,
  to: Pick<RecordRow, 'managerId' | 'managerName'>,
  only?: 'inactive',
) {
  const {db} = scope;
  let reports = db
    .update('employees')
    .set((row) => ({managerId: to.managerId, version: row('version', '+', 1)}))
    .where('managerId', '=', from.id);
  if (only) reports = reports.where('status', '=', only);
  const moved = await reports.returning('id').execute();
  const changes = changesBetween(
    {managerId: from.id, managerName: from.name},
    {managerId: to.managerId, managerName: to.managerName},
  );
  await logHistory(
    scope,
    moved.map(({id}) => ({employeeId: id, action: 'updated', changes})),
  );
  if (moved.length > 0)
    db.publish(to.managerId ?? 'admins', 'approvals_changed', from.id);
}

/** Gives a leaver's reports, deactivated ones too, to the successor (E9). */
export async function handOver(
  scope: WriteScope,
  leaver: RecordRow,
  choice: SuccessorChoice,
) {
  const {db} = scope;
  const workforce = await loadChains(db, leaver.managerId, choice);
  const {successor, movesUp} = planSuccession(workforce, leaver, choice);
  if (successor && movesUp) {
    const {managerId, managerName} = leaver;
    const record = found(await findRecord(db, successor.id));
    await storeChange(scope, record, 'updated', {managerId, managerName});
  }
  await moveReports(scope, leaver, {
    managerId: successor?.id ?? null,
    managerName: successor?.name ?? null,
  });
}
