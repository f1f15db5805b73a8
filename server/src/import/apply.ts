import {setImmediate} from 'node:timers/promises';
import {managersAbove} from '@hrms/core';
import {chunk, sortBy} from 'es-toolkit';
import {insertEmployees} from '../employees/create';
import {deactivate, endEmployment} from '../employees/deactivate';
import {applyEdit} from '../employees/edit';
import {findRecord} from '../employees/record';
import type {WriteContext} from '../platform/context';
import {found} from '../platform/refusal';
import {pacedEach} from './pace';
import type {Plan, Revision} from './plan/plan';

const RECORDS_PER_INSERT = 200;

interface Options {
  invite: boolean;
}

const fieldsOf = ({lastDay, ...fields}: Revision['edit']) => fields;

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
  const staying = plan.revised.filter(({turn}) => turn !== 'rehire');
  await pacedEach(staying, ({before, edit, turn}) =>
    applyEdit(context, before, fieldsOf(edit), {
      invite: options.invite && turn !== 'leave',
    }),
  );
  await pacedEach(rehiresInOrder(plan), ({before, edit}) =>
    applyEdit(context, before, {...fieldsOf(edit), active: true}, options),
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
  for (const part of chunk(plan.added, RECORDS_PER_INSERT)) {
    const records = part.map(({record}) => record);
    await insertEmployees(context, records, options);
    await setImmediate();
  }
  await storeRevisions(context, plan, options);
  await storeDepartures(context, plan);
  announce(context, plan);
}
