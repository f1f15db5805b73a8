import {managersAbove} from '@hrms/core';
import {sortBy} from 'es-toolkit';
import type {WriteContext} from '../../platform/context';
import {found} from '../../platform/refusal';
import {insertEmployees} from '../editing/create';
import {applyEdit} from '../editing/edit';
import {followEdits} from '../editing/follow-edits';
import {deactivate, endEmployment} from '../leaving/deactivate';
import {findRecord} from '../records/record';
import {storeEdits} from '../records/store-many';
import {inParts, pacedEach} from './pace';
import type {Plan} from './plan/plan';

interface Options {
  invite: boolean;
}

/** Managers first, since a rehire keeps only a manager who is back already. */
function rehiresInOrder({revised, members}: Plan) {
  const workforce = {find: (id: string) => members.get(id)};
  return sortBy(
    revised.filter(({turn}) => turn === 'rehire'),
    [({edit}) => managersAbove(workforce, edit).length],
  );
}

async function storeRevisions(
  context: WriteContext,
  plan: Plan,
  options: Options,
) {
  const edits = plan.revised
    .filter(({turn, edited}) => edited && turn !== 'rehire')
    .map(({before, after, turn}) => ({
      before,
      after,
      invite: options.invite && turn !== 'leave',
    }));
  await inParts(edits, (part) => storeEdits(context, part));
  await inParts(edits, (part) => followEdits(context, part));
  await pacedEach(rehiresInOrder(plan), ({before, edit}) =>
    applyEdit(
      context,
      before,
      {...edit, active: true, lastDay: undefined},
      options,
    ),
  );
}

/** Last, so that every report has moved and every new admin is in place. */
async function storeDepartures(context: WriteContext, {added, revised}: Plan) {
  const departures = [
    ...added
      .filter(({turn}) => turn === 'notice')
      .map(({record, turn}) => ({edit: record, turn})),
    ...revised.filter(({turn}) => turn === 'notice' || turn === 'leave'),
  ];
  await pacedEach(departures, async ({edit, turn}) => {
    const record = found(await findRecord(context.db, edit.id));
    const lastDay = found(edit.lastDay);
    if (turn === 'leave') await endEmployment(context, record, lastDay);
    else await deactivate(context, record, {lastDay});
  });
}

function announce({db, org}: WriteContext, {revised}: Plan) {
  const managers = new Set<string | null>();
  for (const {before, edit} of revised) {
    if (before.status === 'active')
      db.publish(edit.id, 'employee_changed', edit.id);
    if (before.managerId !== edit.managerId)
      managers.add(before.managerId).add(edit.managerId);
  }
  for (const id of managers)
    if (id) db.publish(id, 'approvals_changed', org.id);
  db.publish('admins', 'employee_changed', org.id);
}

/** Stores a plan through the form's own writers. The caller holds the lock. */
export async function applyPlan(
  context: WriteContext,
  plan: Plan,
  options: Options,
) {
  const records = plan.added.map(({record}) => record);
  await inParts(records, (part) => insertEmployees(context, part, options));
  await storeRevisions(context, plan, options);
  await storeDepartures(context, plan);
  announce(context, plan);
}
