import {
  type Language,
  type Role,
  codeKeyOf,
  foldText,
  patternOf,
} from '@hrms/core';
import {toJson} from '../../platform/database/tables/columns';
import type {EmployeeRow} from '../../platform/database/tables/people';

// Folding can make a name many times longer, and an index entry has a size limit.
const MAX_SORT_KEY = 400;

function sortKeyOf(name: string) {
  const key = foldText(name);
  if (key.length <= MAX_SORT_KEY) return key;
  return [...key].slice(0, MAX_SORT_KEY).join('');
}

type Searchable = Pick<
  EmployeeRow,
  'name' | 'email' | 'code' | 'phone' | 'department' | 'jobTitle'
>;

/** The stored forms that search, sorting and uniqueness work on. */
export function keysOf(row: Searchable) {
  const {name, email, code, phone, department, jobTitle} = row;
  const digits = phone?.replace(/\D/g, '');
  const searched = [name, email, code, phone, digits, department, jobTitle];
  return {
    codeKey: codeKeyOf(code),
    ...patternOf(code),
    sortKey: sortKeyOf(name),
    searchText: foldText(searched.filter(Boolean).join(' ')),
  };
}

type Required = {
  id: string;
  name: string;
  email: string;
  code: string;
  role: Role;
  joinDate: string;
  language: Language;
};

/** A complete new record, not yet invited unless `given` says otherwise. */
export function newEmployeeRow(
  given: Required & Partial<EmployeeRow>,
  now: number,
): Omit<EmployeeRow, 'orgId'> {
  const row = {
    status: 'invited',
    managerId: null,
    department: null,
    jobTitle: null,
    phone: null,
    address: null,
    lastDay: null,
    handover: null,
    pastPeriods: toJson([]),
    schedules: toJson([]),
    acceptedAt: null,
    correctedAt: null,
    passwordHash: null,
    inviteState: 'not_sent',
    inviteError: null,
    inviteExpiresAt: null,
    version: 1,
    createdAt: now,
    ...given,
  } as const;
  return Object.assign(row, keysOf(row));
}
