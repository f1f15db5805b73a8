import {type Employee, type Invite, isoInstant} from '@hrms/core';
import type {Context} from '../platform/context';
import {prepare} from '../platform/database/prepare';
import type {Db} from '../platform/database/scope';
import {fromJson} from '../platform/database/tables/columns';
import type {EmployeeRow} from '../platform/database/tables/people';
import {found} from '../platform/refusal';

export type RecordRow = EmployeeRow & {managerName: string | null};

export const selectRecords = (db: Db) =>
  db
    .from('employees')
    .selectAll('employees')
    .select(({selectFrom}) =>
      selectFrom('employees as manager')
        .select('manager.name')
        .whereRef('manager.orgId', '=', 'employees.orgId')
        .whereRef('manager.id', '=', 'employees.managerId')
        .as('managerName'),
    );

const selectRecord = prepare((db, {id}: {id: string}) =>
  selectRecords(db).where('employees.id', '=', id),
);

export const findRecord = async (
  db: Db,
  id: string,
): Promise<RecordRow | undefined> => (await selectRecord(db, {id}))[0];

function inviteOf(
  {inviteState, inviteError, inviteExpiresAt}: EmployeeRow,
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

export const toEmployee = (row: RecordRow, now: number): Employee => ({
  id: row.id,
  orgId: row.orgId,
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

export const readEmployee = async (
  {db, now}: {db: Db; now: number},
  id: string,
) => toEmployee(found(await findRecord(db, id)), now);

/** E13: a manager reads a report's record without the address. */
export function showEmployee({me, now}: Context, row: RecordRow) {
  const employee = toEmployee(row, now);
  if (me.role !== 'admin' && me.id !== row.id) employee.address = null;
  return employee;
}
