import type {RouteRequest} from '@hrms/core';
import {isUsedUp} from '../../platform/allowance';
import type {WriteContext} from '../../platform/context';
import {Refusal} from '../../platform/refusal';
import {needsNewVersion} from '../../platform/versions';
import {changesBetween, timesOf} from '../records/history';
import {readEmployee, toEmployee} from '../records/record';
import {
  announce,
  lockRecord,
  raiseVersion,
  storeChange,
} from '../records/store';

const OWN_EDITS = {limit: 200, days: 30};

/** Each edit stays in the history for good (E11). */
async function refuseEndlessEdits({db, me, now}: WriteContext) {
  const edits = timesOf(db, me.id, 'updated').where('actorId', '=', me.id);
  if (await isUsedUp(OWN_EDITS, edits, now))
    throw new Refusal(429, 'too_many_own_edits', {params: OWN_EDITS});
}

/** What an employee may change on their own record (E13). */
export async function editOwnRecord(
  context: WriteContext,
  {version, supersede, ...edit}: RouteRequest<'updateMe'>['body'],
) {
  const {db, me} = context;
  const before = await lockRecord(
    context,
    me.id,
    'shared',
    'employee.editContact',
  );
  const current = toEmployee(before, context);
  const changes = changesBetween(before, {...before, ...edit}).length > 0;
  if (!needsNewVersion(current, {version, supersede, changes})) return current;
  if (changes) {
    await refuseEndlessEdits(context);
    await storeChange(context, before, 'updated', edit);
  } else await raiseVersion(db, before);
  announce(db, me);
  return readEmployee(context, me.id);
}
