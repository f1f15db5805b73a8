import {type Employee, type Invite, isoInstant, may} from '@hrms/core';
import type {SelectQueryBuilder} from 'kysely';
import type {Context} from '../../platform/context';
import {prepare} from '../../platform/database/prepare';
import type {Schema} from '../../platform/database/schema';
import type {Db} from '../../platform/database/scope';
import {fromJson} from '../../platform/database/tables/columns';
import type {EmployeeRow} from '../../platform/database/tables/people';
import {found} from '../../platform/refusal';

export type RecordRow = EmployeeRow & {managerName: string | null};

interface Moment {
  db: Db;
  now: number;
}

/** The fields that are shown, and logged, just as they are stored. */
export const TEXT_FIELDS = [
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

const SHOWN = [
  ...TEXT_FIELDS,
  'id',
  'sortKey',
  'status',
  'managerId',
  'schedules',
  'passwordHash',
  'inviteState',
  'inviteError',
  'inviteExpiresAt',
  'version',
] as const;

/** What a list needs of a record. Reading each further column is felt there. */
export type ShownRow = Pick<RecordRow, (typeof SHOWN)[number] | 'managerName'>;

type Employees = SelectQueryBuilder<Schema, 'employees', object>;

const withManagerName = (employees: Employees) =>
  employees.select(({selectFrom}) =>
    selectFrom('employees as manager')
      .select('manager.name')
      .whereRef('manager.orgId', '=', 'employees.orgId')
      .whereRef('manager.id', '=', 'employees.managerId')
      .as('managerName'),
  );

export const selectShown = (employees: Employees) =>
  withManagerName(employees).select(SHOWN);

export const selectRecords = (db: Db) =>
  withManagerName(db.from('employees')).selectAll('employees');

const selectRecord = prepare((db, {id}: {id: string}) =>
  selectRecords(db).where('employees.id', '=', id),
);

export const findRecord = async (
  db: Db,
  id: string,
): Promise<RecordRow | undefined> => (await selectRecord(db, {id}))[0];

function inviteOf(
  {inviteState, inviteError, inviteExpiresAt}: ShownRow,
  now: number,
): Invite {
  const expired = inviteExpiresAt !== null && inviteExpiresAt <= now;
  return {
    state: expired ? 'expired' : inviteState,
    error: inviteError,
    expiresAt: inviteExpiresAt === null ? null : isoInstant(inviteExpiresAt),
  };
}

/** The person's own schedule as last set, which may hold only from tomorrow. */
export const scheduleOf = ({schedules}: Pick<EmployeeRow, 'schedules'>) =>
  fromJson(schedules).at(-1)?.value ?? null;

export const toEmployee = (row: ShownRow, {db, now}: Moment): Employee => ({
  id: row.id,
  orgId: db.orgId,
  authUid: row.passwordHash ? row.id : null,
  name: row.name,
  email: row.email,
  code: row.code,
  role: row.role,
  managerId: row.managerId,
  managerName: row.managerName,
  joinDate: row.joinDate,
  lastDay: row.lastDay,
  department: row.department,
  jobTitle: row.jobTitle,
  phone: row.phone,
  address: row.address,
  language: row.language,
  schedule: scheduleOf(row),
  active: row.status !== 'inactive',
  status: row.status,
  invite: row.status === 'invited' ? inviteOf(row, now) : null,
  version: row.version,
});

export const readEmployee = async (moment: Moment, id: string) =>
  toEmployee(found(await findRecord(moment.db, id)), moment);

/** A manager reads a report's record without the address (E13). */
export function showEmployee(context: Context, row: ShownRow) {
  const employee = toEmployee(row, context);
  if (!may(context.me, 'employee.readAddress', row)) employee.address = null;
  return employee;
}
