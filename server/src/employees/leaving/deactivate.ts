import {
  type Leaving,
  type LeavingPreview,
  type SuccessorChoice,
  checkLeaving,
  endOfWorkDate,
  planSuccession,
  timeLeaving,
} from '@hrms/core';
import {pick, sumBy} from 'es-toolkit';
import {dueBy} from '../../organisation';
import {requireAccess} from '../../platform/access';
import {shutOut} from '../../platform/caller';
import type {Context, Scope, WriteScope} from '../../platform/context';
import {fromJson, toJson} from '../../platform/database/tables/columns';
import {type LeavingEffects, emit} from '../../platform/events';
import {refuse} from '../../platform/objection';
import {countRows} from '../../platform/paging';
import {calendarOf, toPerson, todayOf} from '../../platform/people';
import {found} from '../../platform/refusal';
import {replaceInvitesShownTo, voidInvite} from '../invites/invite';
import {currentReports, loadChains, loadWorkforce} from '../records/hierarchy';
import {timesOf} from '../records/history';
import {type RecordRow, findRecord} from '../records/record';
import {storeChange} from '../records/store';
import {handOver} from './handover';

async function timeCheckedLeaving(
  scope: Scope,
  record: RecordRow,
  leaving: Leaving,
) {
  const workforce = await loadWorkforce(scope.db, record, leaving.reassignTo);
  refuse(checkLeaving(workforce, record, leaving));
  return timeLeaving(
    calendarOf(scope.org, toPerson(record)),
    leaving,
    scope.now,
  );
}

/** What the confirmation lists (E9). It is refused where the real thing would be. */
export async function previewDeactivation(
  context: Context,
  id: string,
  leaving: Leaving,
): Promise<LeavingPreview> {
  const {db} = context;
  const person = await requireAccess(context, 'employee.manage', {
    employeeId: id,
  });
  const record = found(await findRecord(db, id));
  const timing = await timeCheckedLeaving(context, record, leaving);
  const above = await loadChains(db, record.managerId, leaving.reassignTo);
  const plan = planSuccession(above, record, leaving.reassignTo);
  const successor = plan.successor && above.find(plan.successor.id);
  const {lastDay} = timing;
  const effects = await emit('leaving.effects?', context, {person, lastDay});
  const total = (kind: keyof LeavingEffects) =>
    sumBy(effects, (effect) => effect[kind] ?? 0);
  const [openIn] = await emit('person.openIn?', context, person);
  return {
    ...timing,
    reports: await countRows(currentReports(db, id)),
    successor: successor ? pick(successor, ['id', 'name', 'code']) : null,
    pendingItems: total('pendingItems'),
    leaveCancelled: total('leaveCancelled'),
    leaveShortened: total('leaveShortened'),
    openDate: openIn?.date ?? null,
  };
}

/** Carries out a deactivation that has passed the checks (E9). */
export async function endEmployment(
  scope: WriteScope,
  record: RecordRow,
  lastDay: string,
  reassignTo?: SuccessorChoice,
) {
  const {db} = scope;
  await shutOut(db, record.id);
  const leaver = await storeChange(scope, record, 'deactivated', {
    status: 'inactive',
    lastDay,
    handover: null,
  });
  await handOver(scope, leaver, reassignTo);
  await voidInvite(scope, leaver.id);
  if (leaver.role === 'admin') await replaceInvitesShownTo(scope, leaver.id);
  await emit('employment.ended', scope, {person: toPerson(leaver), lastDay});
  if (leaver.managerId)
    db.publish(leaver.managerId, 'employee_changed', leaver.id);
}

/** Whether a record already shows this leaving, as it does when a call is sent again. */
export async function leavesAsAsked(
  context: Context,
  record: RecordRow,
  {lastDay = todayOf(context, record), reassignTo}: Leaving,
) {
  if (record.lastDay !== lastDay) return false;
  if (record.handover)
    return fromJson(record.handover).reassignTo === reassignTo;
  // Who took over is not kept on a leaver, so only one's own call counts.
  const ended = await timesOf(context.db, record.id, 'deactivated')
    .select('actorId')
    .limit(1)
    .executeTakeFirst();
  return ended?.actorId === context.me.id;
}

/** Deactivates a locked record, now or when its last day ends. */
export async function deactivate(
  scope: WriteScope,
  record: RecordRow,
  leaving: Leaving,
) {
  const {reassignTo} = leaving;
  const {lastDay, immediate} = await timeCheckedLeaving(scope, record, leaving);
  if (immediate) return endEmployment(scope, record, lastDay, reassignTo);

  await storeChange(scope, record, 'deactivation_scheduled', {
    lastDay,
    handover: toJson({reassignTo}),
  });
  const calendar = calendarOf(scope.org, toPerson(record));
  await dueBy(scope.db, endOfWorkDate(calendar, lastDay));
}
