import type {
  EmployeeStatus,
  Employment,
  HistoryEntry,
  HoursHistory,
  Invite,
  Language,
  Office,
  Role,
} from '@hrms/core';
import type {Generated} from 'kysely';
import type {Instant, Json, Owned} from './columns';

export interface OrganisationRow extends Owned {
  name: string;
  hours: Json<HoursHistory>;
  offices: Json<Office[]>;
  /** Rises with every change to what nodes cache about the organisation. */
  version: number;
  /** Rises only with the name, hours and offices. It is the API's `version`. */
  settingsVersion: Generated<number>;
  /** The earliest instant at which a scheduled deactivation may be due. */
  dueAt: Instant | null;
  createdAt: Instant;
}

export interface EmployeeRow extends Owned {
  id: string;
  name: string;
  email: string;
  code: string;
  /** The code without letter case, which is what must be unique (E1). */
  codeKey: string;
  /** The code split into its pattern and number, to find the next free one (E2). */
  codePattern: string | null;
  codeNumber: number | null;
  /** The name and the searched fields, folded for sorting and for search (E12). */
  sortKey: string;
  searchText: string;
  role: Role;
  status: EmployeeStatus;
  managerId: string | null;
  department: string | null;
  jobTitle: string | null;
  phone: string | null;
  address: string | null;
  language: Language;
  joinDate: string;
  lastDay: string | null;
  /** Set while a deactivation is scheduled: the successor that was chosen. */
  handover: Json<{reassignTo?: string | null | undefined}> | null;
  pastPeriods: Json<Employment['pastPeriods']>;
  schedules: Json<Employment['schedules']>;
  acceptedAt: Instant | null;
  /** When an approved correction gave them a tracked day before they had accepted an invite (P13). */
  correctedAt: Instant | null;
  passwordHash: string | null;
  inviteState: Exclude<Invite['state'], 'expired'>;
  inviteError: string | null;
  inviteExpiresAt: Instant | null;
  version: number;
  createdAt: Instant;
}

export interface HistoryRow extends Owned {
  employeeId: string;
  id: string;
  at: Instant;
  actorId: string | null;
  action: HistoryEntry['action'];
  changes: Json<HistoryEntry['changes']>;
}

export interface PeopleTables {
  organisations: OrganisationRow;
  employees: EmployeeRow;
  history: HistoryRow;
}
