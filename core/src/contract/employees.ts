import * as z from 'zod';
import {
  employee,
  employeeAction,
  employeeFields,
  employeeStatus,
  historyEntry,
  issuedInvite,
} from './employee-record';
import {
  byId,
  countedListOf,
  date,
  guarded,
  guardedEdit,
  guardedQuery,
  id,
  line,
  listOf,
  paging,
  personRef,
  queryFlag,
  role,
  schedule,
} from './fields';
import type {RouteTable} from './route';

export const MAX_BULK = 200;

export const employeeFilters = z.object({
  q: line(200).optional(),
  status: employeeStatus.optional(),
  role: role.optional(),
  managerId: id.optional(),
  department: line(100).optional(),
  /** Leaves out deactivated records. */
  current: queryFlag,
  /** Only those who may manage this record (E4); a new record's id is fine. */
  managerFor: id.optional(),
  /** Only those who may take over this leaver's reports (E9). */
  successorFor: id.optional(),
});
export type EmployeeFilters = z.infer<typeof employeeFilters>;

const leaving = z.object({
  lastDay: date.optional(),
  /** Left out, the leaver's own manager; null, nobody. */
  reassignTo: id.nullish(),
});

const leavingPreview = z.object({
  lastDay: date,
  immediate: z.boolean(),
  reports: z.int(),
  successor: personRef.nullable(),
  /** The reports' pending days and requests, which move with them. */
  pendingItems: z.int(),
  leaveCancelled: z.int(),
  leaveShortened: z.int(),
  /** The date of an "in" that has no "out" yet. */
  openDate: date.nullable(),
});
export type LeavingPreview = z.infer<typeof leavingPreview>;

const chosen = {
  ids: z.array(id).min(1).max(MAX_BULK),
  /** The version of each record as it was read; one changed since is skipped (E6). */
  versions: z.record(id, z.int()).optional(),
};

const bulkChange = z.discriminatedUnion('action', [
  z.object({action: z.literal('invite'), ...chosen}),
  z.object({action: z.literal('manager'), ...chosen, managerId: id.nullable()}),
  z.object({
    action: z.literal('department'),
    ...chosen,
    department: employeeFields.department,
  }),
  z.object({
    action: z.literal('schedule'),
    ...chosen,
    schedule: schedule.nullable(),
  }),
  leaving.extend({action: z.literal('deactivate'), ...chosen}),
]);
export type BulkChange = z.infer<typeof bulkChange>;

const bulkResult = z.object({
  done: z.array(id),
  skipped: z.array(
    z.object({
      id,
      name: z.string().nullable(),
      message: z.string(),
      /** Given when it was skipped for having changed meanwhile. */
      current: employee.optional(),
    }),
  ),
  /** For `invite`: what the printed slips need. */
  invites: z.array(
    issuedInvite.extend({id, name: z.string(), email: z.string()}),
  ),
});
export type BulkResult = z.infer<typeof bulkResult>;

const onRecord = {access: 'admin', params: byId} as const;

export const employeeRoutes = {
  listEmployees: {
    method: 'GET',
    path: '/employees',
    summary: 'Search everyone (admin), or the direct reports (manager)',
    access: 'manager',
    query: employeeFilters.extend(paging),
    reply: countedListOf(employee).extend({
      approximate: z.boolean().optional(),
    }),
  },
  getEmployeeSuggestions: {
    method: 'GET',
    path: '/employees/suggestions',
    summary: 'The next free code, and the departments and job titles in use',
    access: 'admin',
    reply: z.object({
      nextCode: z.string(),
      departments: z.array(z.string()),
      jobTitles: z.array(z.string()),
    }),
  },
  getEmployee: {
    method: 'GET',
    path: '/employees/:id',
    summary: 'A record, with the managers above it (nearest first)',
    access: 'signed_in',
    params: byId,
    reply: employee.extend({
      managers: z.array(personRef),
      reportCount: z.int(),
      /** Never signed into, and nothing refers to it (E11). */
      deletable: z.boolean(),
      /** What the caller may do with it. */
      actions: z.array(employeeAction),
    }),
  },
  saveEmployee: {
    ...onRecord,
    thread: 'writer',
    method: 'PUT',
    path: '/employees/:id',
    summary:
      'Create and invite (201), or edit. A 409 carries the `holder` ({id, name, code, status}) of a taken email or code, or the `current` record',
    body: z.object(employeeFields).partial().extend(guardedEdit),
    reply: employee,
  },
  deleteEmployee: {
    ...onRecord,
    method: 'DELETE',
    path: '/employees/:id',
    summary: 'Delete a record that was never signed into or referred to',
    query: guardedQuery,
  },
  inviteEmployee: {
    ...onRecord,
    method: 'POST',
    path: '/employees/:id/invite',
    summary: 'Mail a new invite, and show its code this once',
    reply: issuedInvite,
  },
  revokeInvite: {
    ...onRecord,
    method: 'DELETE',
    path: '/employees/:id/invite',
    summary: 'Void the open invite',
  },
  resetAccess: {
    ...onRecord,
    method: 'POST',
    path: '/employees/:id/reset-access',
    summary: 'End the sign-ins, void the password and invite again',
    reply: issuedInvite,
  },
  previewDeactivation: {
    ...onRecord,
    method: 'POST',
    path: '/employees/:id/deactivate/preview',
    queue: 'read',
    summary: 'What a deactivation would do, or why it would be refused',
    body: leaving,
    reply: leavingPreview,
  },
  deactivateEmployee: {
    ...onRecord,
    method: 'POST',
    path: '/employees/:id/deactivate',
    summary: 'Deactivate now, or when the last day ends',
    body: leaving.extend(guarded),
    reply: employee,
  },
  reactivateEmployee: {
    ...onRecord,
    method: 'POST',
    path: '/employees/:id/reactivate',
    summary: 'Rehire, or call off a scheduled deactivation',
    body: z.object({
      ...guarded,
      joinDate: date.optional(),
      /** Only calls off: someone who has left is not rehired. */
      callOff: z.boolean().optional(),
    }),
    reply: employee,
  },
  listEmployeeHistory: {
    ...onRecord,
    method: 'GET',
    path: '/employees/:id/history',
    summary: "A record's changes, newest first",
    query: z.object(paging),
    reply: listOf(historyEntry),
  },
  changeEmployees: {
    method: 'POST',
    path: '/employees/bulk',
    summary: 'Change several records, and say who was skipped and why',
    access: 'admin',
    queue: 'bulk',
    body: bulkChange,
    reply: bulkResult,
  },
  inviteWaiting: {
    method: 'POST',
    path: '/employees/invite-waiting',
    summary:
      'Mail an invite to everyone whose invite was never sent or has expired',
    access: 'admin',
    queue: 'bulk',
    reply: z.object({invited: z.int()}),
  },
} as const satisfies RouteTable;
