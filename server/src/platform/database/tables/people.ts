import type {
  EmployeeStatus,
  Employment,
  HistoryEntry,
  HoursHistory,
  Invite,
  Language,
  NotificationKind,
  Office,
  Role,
} from '@hrms/core';
import type {Flag, Instant, Json, Owned} from './columns';

export interface OrganisationRow extends Owned {
  name: string;
  hours: Json<HoursHistory>;
  offices: Json<Office[]>;
  /** Rises with every change to what nodes cache about the organisation. */
  version: number;
  /** The earliest instant at which a scheduled deactivation may be due. */
  dueAt: Instant | null;
  createdAt: Instant;
}

export interface EmployeeRow extends Owned {
  id: string;
  name: string;
  email: string;
  code: string;
  codeKey: string;
  codePattern: string | null;
  codeNumber: number | null;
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

export interface TokenRow extends Owned {
  hash: string;
  kind: 'access' | 'refresh';
  employeeId: string;
  signInId: string;
  /** With a refresh token itself, this yields the one that follows it. */
  salt: string | null;
  usedAt: Instant | null;
  expiresAt: Instant;
}

export interface CodeRow extends Owned {
  hash: string;
  kind: 'invite' | 'reset';
  employeeId: string;
  expiresAt: Instant;
}

export interface MailRow extends Owned {
  id: string;
  employeeId: string;
  kind: 'invite' | 'access_reset' | 'access_notice' | 'reset' | 'email_changed';
  recipient: string;
  attempts: number;
  dueAt: Instant;
  expiresAt: Instant;
}

export interface NotificationRow extends Owned {
  employeeId: string;
  id: string;
  kind: NotificationKind;
  refId: string;
  actorName: string;
  date: string;
  read: Flag;
  createdAt: Instant;
}

export interface PeopleTables {
  organisations: OrganisationRow;
  employees: EmployeeRow;
  history: HistoryRow;
  tokens: TokenRow;
  codes: CodeRow;
  mails: MailRow;
  notifications: NotificationRow;
  devices: Owned & {employeeId: string; token: string; signInId: string};
  attempts: {key: string; count: number; expiresAt: Instant};
}
