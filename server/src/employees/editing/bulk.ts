import type {BulkChange, BulkResult} from '@hrms/core';
import {omit, uniq} from 'es-toolkit';
import type {WriteContext} from '../../platform/context';
import {Refusal} from '../../platform/refusal';
import {staleRecord} from '../../platform/versions';
import {inviteRecord} from '../invites/invite';
import {deactivate, leavesAsAsked} from '../leaving/deactivate';
import {type RecordRow, toEmployee} from '../records/record';
import {lockRecord} from '../records/store';
import {changesAnything, editRecord} from './edit';

const editOf = (change: BulkChange) =>
  omit(change, ['action', 'ids', 'versions']);

/**
 * The versions before any of this change is made, since one leaver's handover
 * changes the records of others who were chosen.
 */
async function versionsAtStart({db}: WriteContext, ids: string[]) {
  const rows = await db
    .from('employees')
    .select(['id', 'version'])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({id, version}) => [id, version]));
}

/** A change that is already so overwrites nothing, whatever its version (E6). */
async function isAlreadySo(
  context: WriteContext,
  record: RecordRow,
  change: BulkChange,
) {
  if (change.action === 'invite') return false;
  if (change.action === 'deactivate')
    return leavesAsAsked(context, record, change);
  return !changesAnything(context, record, editOf(change));
}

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
    await editRecord(context, record, editOf(change));
  }
}

/** Changes records in the order given, by the rules that hold for one. */
export async function changeEmployees(
  context: WriteContext,
  change: BulkChange,
) {
  const {db, org, language} = context;
  const result: BulkResult = {done: [], skipped: [], invites: []};
  await db.lockOrganisation();
  const atStart = await versionsAtStart(context, change.ids);
  for (const id of uniq(change.ids)) {
    let record;
    try {
      record = await lockRecord(context, id);
      const version = change.versions?.[id];
      if (version === undefined || version === atStart.get(id)) {
        await changeOne(context, record, change, result);
      } else if (!(await isAlreadySo(context, record, change))) {
        throw staleRecord(toEmployee(record, context));
      }
      result.done.push(id);
      db.publish(id, 'employee_changed', id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const name = record?.name ?? null;
      result.skipped.push({
        id,
        name,
        message: error.explain(language),
        ...(record &&
          error.code === 'stale_record' && {
            current: toEmployee(record, context),
          }),
      });
    }
  }
  db.publish('admins', 'employee_changed', org.id);
  return result;
}
