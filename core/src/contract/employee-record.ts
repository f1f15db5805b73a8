import * as z from 'zod';
import {
  clearable,
  date,
  email,
  filled,
  id,
  instant,
  language,
  line,
  paragraph,
  personRef,
  role,
  schedule,
} from './fields';

export const personName = filled(line(200));

export const contactFields = {
  phone: clearable(line(50)),
  address: clearable(paragraph(500)),
};

/** What an admin sets on a record, in the form or by import. */
export const employeeFields = {
  name: personName,
  email,
  code: clearable(line(50)),
  role,
  managerId: id.nullish(),
  joinDate: date,
  department: clearable(line(100)),
  jobTitle: clearable(line(100)),
  ...contactFields,
  language: language.optional(),
  schedule: schedule.nullish(),
  active: z.boolean().optional(),
};

export const employeeStatus = z.enum(['invited', 'active', 'inactive']);
export type EmployeeStatus = z.infer<typeof employeeStatus>;

const invite = z.object({
  state: z.enum(['not_sent', 'queued', 'sent', 'failed', 'expired', 'revoked']),
  /** What the mail server said, when the state is `failed`. */
  error: z.string().nullable(),
  expiresAt: instant.nullable(),
});
export type Invite = z.infer<typeof invite>;

export const employee = z.object({
  id,
  orgId: id,
  /** The record's id once it has a password, and null before. */
  authUid: id.nullable(),
  name: z.string(),
  email: z.string(),
  code: z.string(),
  role,
  managerId: id.nullable(),
  managerName: z.string().nullable(),
  joinDate: date,
  /** Set on a leaver, and on someone whose deactivation is scheduled. */
  lastDay: date.nullable(),
  /** Who was chosen to take over on a scheduled last day; null is nobody. Only for an admin who reads this one record. */
  successor: personRef.nullable().optional(),
  department: z.string().nullable(),
  jobTitle: z.string().nullable(),
  phone: z.string().nullable(),
  /** Null for a manager who reads a report's record. */
  address: z.string().nullable(),
  language,
  schedule: schedule.nullable(),
  active: z.boolean(),
  status: employeeStatus,
  /** Null unless the status is `invited`. */
  invite: invite.nullable(),
  version: z.int(),
});
export type Employee = z.infer<typeof employee>;

/** What can be done with a record. `request` is asking for leave or a correction for its person. */
export const employeeAction = z.enum([
  'edit',
  'invite',
  'resetAccess',
  'deactivate',
  'reactivate',
  'delete',
  'history',
  'request',
  'payslips',
  'managePayslips',
]);
export type EmployeeAction = z.infer<typeof employeeAction>;

/** An invite to hand over directly. The code is shown this once. */
export const issuedInvite = z.object({
  code: z.string(),
  link: z.string(),
  expiresAt: instant,
});
export type IssuedInvite = z.infer<typeof issuedInvite>;

const historyValue = z.string().nullable();

export const historyEntry = z.object({
  id,
  at: instant,
  /** Null when the server acted, as on a scheduled last day. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  action: z.enum([
    'created',
    'updated',
    'invited',
    'invite_revoked',
    'invite_accepted',
    'access_reset',
    'deactivation_scheduled',
    'deactivation_called_off',
    'deactivated',
    'reactivated',
  ]),
  /** A manager is given by name, and a schedule as JSON. */
  changes: z.array(
    z.object({field: z.string(), from: historyValue, to: historyValue}),
  ),
});
export type HistoryEntry = z.infer<typeof historyEntry>;
