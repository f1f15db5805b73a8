import type {HistoryEntry} from '@hrms/core';
import type {WriteScope} from '../platform/context';
import {toJson} from '../platform/database/tables/columns';
import {newId} from '../platform/ids';

export interface Happening {
  employeeId: string;
  action: HistoryEntry['action'];
  changes?: HistoryEntry['changes'];
}

const LOGGED = [
  'name',
  'email',
  'code',
  'role',
  'joinDate',
  'lastDay',
  'department',
  'jobTitle',
  'phone',
  'address',
  'language',
] as const;

type Logged = Partial<Record<(typeof LOGGED)[number], string | null>>;

export const changesBetween = (before: Logged, after: Logged) =>
  LOGGED.map((field) => ({
    field,
    from: before[field] ?? null,
    to: after[field] ?? null,
  })).filter(({from, to}) => from !== to);

/** E11: adds to the log, which nothing edits. */
export const logHistory = (
  {db, me, now}: Pick<WriteScope, 'db' | 'now'> & {me: {id: string} | null},
  happenings: Happening[],
) =>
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
