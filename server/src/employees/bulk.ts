import type {BulkChange, BulkResult} from '@hrms/core';
import {omit, uniq} from 'es-toolkit';
import type {WriteContext} from '../platform/context';
import {Refusal, found} from '../platform/refusal';
import {deactivate} from './deactivate';
import {editRecord} from './edit';
import {inviteRecord} from './invite';
import {type RecordRow, findRecord} from './record';
import {lockWorkforce} from './store';

/** Each of these refuses before it writes, so a skipped record is left whole. */
async function changeOne(
  context: WriteContext,
  record: RecordRow,
  change: BulkChange,
  {invites}: BulkResult,
) {
  const {id, name, email} = record;
  if (change.action === 'invite') {
    invites.push({...(await inviteRecord(context, record)), id, name, email});
  } else if (change.action === 'deactivate') {
    await deactivate(context, record, change);
  } else {
    await editRecord(context, record, omit(change, ['action', 'ids']));
  }
}

/** Changes records in the order given, by the rules that hold for one. */
export async function changeEmployees(
  context: WriteContext,
  change: BulkChange,
) {
  const {db, org, language} = context;
  const result: BulkResult = {done: [], skipped: [], invites: []};
  await lockWorkforce(context);
  for (const id of uniq(change.ids)) {
    await db.lockEmployee(id);
    const record = await findRecord(db, id);
    try {
      await changeOne(context, found(record), change, result);
      result.done.push(id);
      db.publish(id, 'employee_changed', id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const name = record?.name ?? null;
      result.skipped.push({id, name, message: error.explain(language)});
    }
  }
  db.publish('admins', 'employee_changed', org.id);
  return result;
}
