import {type Schedule, checkEdit, checkNewHours, withChange} from '@hrms/core';
import {isEqual, isUndefined, omitBy, pick} from 'es-toolkit';
import type {Scope, WriteContext, WriteScope} from '../../platform/context';
import {fromJson, toJson} from '../../platform/database/tables/columns';
import {refuse} from '../../platform/objection';
import {todayOf} from '../../platform/people';
import {endEmployment} from '../leaving/deactivate';
import {rehire} from '../leaving/reactivate';
import {loadChains, loadWorkforce} from '../records/hierarchy';
import {changesBetween} from '../records/history';
import {type RecordRow, TEXT_FIELDS, scheduleOf} from '../records/record';
import {storeChange} from '../records/store';
import {claim} from '../records/unique';
import type {Edit} from './create';
import {followEdits} from './follow-edits';

// A last day is set only by a deactivation.
const EDITED = [
  ...TEXT_FIELDS.filter((name) => name !== 'lastDay'),
  'managerId',
] as const;

function schedulesAfter(
  scope: Scope,
  record: RecordRow,
  schedule: Schedule | null | undefined,
) {
  if (schedule === undefined || isEqual(schedule, scheduleOf(record)))
    return record.schedules;
  const changes = fromJson(record.schedules);
  refuse(checkNewHours(record.name, changes));
  const moment = {now: scope.now, today: todayOf(scope, record)};
  return toJson(withChange(changes, schedule, moment));
}

/** The record with an edit's fields, of which one left out keeps its value. */
export function withFields(
  scope: Scope,
  before: RecordRow,
  edit: Edit,
): RecordRow {
  return {
    ...before,
    ...(omitBy(pick(edit, EDITED), isUndefined) as Partial<RecordRow>),
    // A record always has a code, so an empty one keeps it too.
    code: edit.code ?? before.code,
    schedules: schedulesAfter(scope, before, edit.schedule),
  };
}

/** What an edit's `active` asks for. */
function switchOf({status}: RecordRow, {active}: Edit) {
  if (active === undefined || active === (status !== 'inactive')) return null;
  return active ? 'rehire' : 'deactivate';
}

export const changesAnything = (scope: Scope, before: RecordRow, edit: Edit) =>
  switchOf(before, edit) !== null ||
  changesBetween(before, withFields(scope, before, edit)).length > 0;

async function storeFields(
  scope: WriteScope,
  before: RecordRow,
  fields: RecordRow,
  invite: boolean,
) {
  const {db} = scope;
  if (changesBetween(before, fields).length === 0) return before;
  const moved = fields.managerId !== before.managerId;
  const above = await loadChains(db, moved ? fields.managerId : null);
  const after = await storeChange(scope, before, 'updated', {
    ...fields,
    ...(moved && {
      managerName: above.find(fields.managerId ?? '')?.name ?? null,
    }),
  });

  await followEdits(scope, [{before, after, invite}]);
  return after;
}

/**
 * Applies an edit that has passed the checks, with all that follows from it: the
 * history, mail, leave, and a deactivation or rehire with the defaults. The
 * caller holds the organisation's lock, and announces the change.
 */
export async function applyEdit(
  scope: WriteScope,
  before: RecordRow,
  edit: Edit & {lastDay?: string | undefined},
  {invite}: {invite: boolean},
) {
  const asked = switchOf(before, edit);
  const fields = withFields(scope, before, edit);
  // A new join date starts the new period, and leaves the old one as it was.
  const joinDate = asked === 'rehire' ? before.joinDate : fields.joinDate;
  const after = await storeFields(
    scope,
    before,
    {...fields, joinDate},
    invite && asked === null,
  );
  if (asked === 'deactivate')
    await endEmployment(scope, after, edit.lastDay ?? todayOf(scope, after));
  if (asked === 'rehire') {
    const given = fields.joinDate === joinDate ? undefined : fields.joinDate;
    await rehire(scope, after, {joinDate: given, invite});
  }
}

/** Applies an edit to a locked record, unless it clashes with the others' (E1, E4, E5, E7). */
export async function editRecord(
  context: WriteContext,
  before: RecordRow,
  edit: Edit,
) {
  const {db, me} = context;
  const asked = switchOf(before, edit);
  const after = withFields(context, before, edit);
  if (asked === 'deactivate') after.status = 'inactive';
  if (asked === 'rehire') after.lastDay = null;

  const workforce = await loadWorkforce(db, after);
  refuse(checkEdit(workforce, {before, after, actorId: me.id}));
  for (const field of ['email', 'code'] as const) {
    if (after[field] !== before[field])
      await claim(db, before.id, field, after[field]);
  }
  await applyEdit(context, before, edit, {invite: true});

  if (after.managerId === before.managerId) return;
  for (const managerId of [before.managerId, after.managerId]) {
    if (managerId) db.publish(managerId, 'approvals_changed', before.id);
  }
}
