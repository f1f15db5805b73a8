import {
  addDays,
  type Employee,
  type Language,
  type Role,
  type Schedule,
} from '@hrms/core';
import {pick} from 'es-toolkit';
import type {Person} from 'components/fields/PersonField';

/** What the form holds, under the contract's names. */
export interface Draft {
  name: string;
  email: string;
  code: string;
  role: Role;
  managerId: Person | null;
  joinDate: string;
  department: string;
  jobTitle: string;
  phone: string;
  address: string;
  language: Language;
  schedule: Schedule | null;
  active: boolean;
  /** Not edited here. It is held so that one set meanwhile is shown before a save (E6). */
  lastDay: string | null;
}

export type DraftField = keyof Draft;

export const blankDraft = (joinDate: string, language: Language): Draft => ({
  name: '',
  email: '',
  code: '',
  role: 'employee',
  managerId: null,
  joinDate,
  department: '',
  jobTitle: '',
  phone: '',
  address: '',
  language,
  schedule: null,
  active: true,
  lastDay: null,
});

export const draftOf = (record: Employee): Draft => ({
  ...pick(record, [
    'name',
    'email',
    'code',
    'role',
    'joinDate',
    'language',
    'schedule',
    'active',
    'lastDay',
  ]),
  managerId: record.managerId
    ? {id: record.managerId, name: record.managerName ?? ''}
    : null,
  department: record.department ?? '',
  jobTitle: record.jobTitle ?? '',
  phone: record.phone ?? '',
  address: record.address ?? '',
});

/** People who are added in a row tend to join one team. A role is never carried over. */
export const nextDraft = (blank: Draft, added: Employee): Draft => ({
  ...blank,
  ...pick(draftOf(added), [
    'managerId',
    'department',
    'joinDate',
    'language',
    'schedule',
  ]),
});

export const inputOf = (draft: Draft) => ({
  ...draft,
  managerId: draft.managerId?.id ?? null,
});

/** A value as the history would hold it. */
export function textOf(draft: Draft, field: DraftField) {
  if (field === 'managerId') return draft.managerId?.name ?? null;
  if (field === 'schedule')
    return draft.schedule && JSON.stringify(draft.schedule);
  return String(draft[field] ?? '') || null;
}

/** Today, unless the earlier employment reaches that far (E10). */
export const rejoinDate = (
  {lastDay}: Pick<Employee, 'lastDay'>,
  today: string,
) => (lastDay && lastDay >= today ? addDays(lastDay, 1) : today);
