import {type Employment, type WorkCalendar, workDateAt} from '@hrms/core';
import {prepare} from './database/prepare';
import type {Db} from './database/scope';
import {fromJson} from './database/tables/columns';
import type {EmployeeRow} from './database/tables/people';
import type {Org} from './organisations';

export const EMPLOYMENT_COLUMNS = [
  'employees.joinDate',
  'employees.lastDay',
  'employees.pastPeriods',
  'employees.schedules',
  'employees.acceptedAt',
  'employees.correctedAt',
] as const;

export const PERSON_COLUMNS = [
  'employees.id',
  'employees.name',
  'employees.code',
  'employees.role',
  'employees.status',
  'employees.managerId',
  'employees.language',
  ...EMPLOYMENT_COLUMNS,
] as const;

type Identity = Pick<
  EmployeeRow,
  'id' | 'name' | 'code' | 'role' | 'status' | 'managerId' | 'language'
>;

/** The part of an employee record that access, days and leave depend on. */
export type Person = Identity & Employment;

export type EmploymentRow = Pick<EmployeeRow, keyof Employment>;

export const toEmployment = (row: EmploymentRow): Employment => ({
  joinDate: row.joinDate,
  lastDay: row.lastDay,
  pastPeriods: fromJson(row.pastPeriods),
  schedules: fromJson(row.schedules),
  acceptedAt: row.acceptedAt,
  correctedAt: row.correctedAt,
});

export const toPerson = (row: Identity & EmploymentRow): Person => ({
  id: row.id,
  name: row.name,
  code: row.code,
  role: row.role,
  status: row.status,
  managerId: row.managerId,
  language: row.language,
  ...toEmployment(row),
});

const selectPerson = prepare((db, {id}: {id: string}) =>
  db.from('employees').select(PERSON_COLUMNS).where('id', '=', id),
);

export async function findPerson(db: Db, id: string) {
  const [row] = await selectPerson(db, {id});
  return row && toPerson(row);
}

export const calendarOf = (org: Org, person: Employment): WorkCalendar => ({
  hours: org.hours,
  person,
});

/** The work date that is running for a person. */
export const todayOf = (
  {org, now}: {org: Org; now: number},
  row: EmploymentRow,
) => workDateAt(calendarOf(org, toEmployment(row)), now);
