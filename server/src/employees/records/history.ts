import type {HistoryEntry} from '@hrms/core';
import type {WriteScope} from '../../platform/context';
import type {Db} from '../../platform/database/scope';
import {toJson} from '../../platform/database/tables/columns';
import {newId} from '../../platform/ids';
import {type RecordRow, TEXT_FIELDS, scheduleOf} from './record';

export interface Happening {
  employeeId: string;
  action: HistoryEntry['action'];
  changes?: HistoryEntry['changes'];
}

/** Who makes a change: a person, or with null the server. */
export type Author = Pick<WriteScope, 'db' | 'now'> & {me: {id: string} | null};

type Value = string | null;
type Logged = Partial<RecordRow>;

function scheduleText(row: Logged) {
  const schedule = row.schedules && scheduleOf({schedules: row.schedules});
  return schedule ? JSON.stringify(schedule) : null;
}

export function changesBetween(before: Logged, after: Logged) {
  const changes: HistoryEntry['changes'] = [];
  const note = (field: string, from: Value = null, to: Value = null) =>
    changes.push({field, from, to});
  for (const field of TEXT_FIELDS) {
    if ((before[field] ?? null) !== (after[field] ?? null))
      note(field, before[field], after[field]);
  }
  // By id, since two managers can have the same name.
  if ((before.managerId ?? null) !== (after.managerId ?? null))
    note('managerId', before.managerName, after.managerName);
  if (scheduleText(before) !== scheduleText(after))
    note('schedule', scheduleText(before), scheduleText(after));
  return changes;
}

/** When something was done to a record, newest first. */
export const timesOf = (
  db: Db,
  employeeId: string,
  action: HistoryEntry['action'],
) =>
  db
    .from('history')
    .select('at')
    .where('employeeId', '=', employeeId)
    .where('action', '=', action)
    .orderBy('id', 'desc');

/** Adds to the log, which nothing edits (E11). */
export const logHistory = ({db, me, now}: Author, happenings: Happening[]) =>
  db.insert(
    'history',
    happenings.map(({employeeId, action, changes = []}) => ({
      employeeId,
      id: newId(),
      at: now,
      actorId: me?.id ?? null,
      action,
      changes: toJson(changes),
    })),
  );
