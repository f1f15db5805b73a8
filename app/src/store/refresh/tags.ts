import type {LiveMessage} from '@hrms/core';

/** What a read shows, and what a write or a push makes stale. */
export const TAGS = [
  'Home',
  'Me',
  'Organisation',
  'Employees',
  'Days',
  'Corrections',
  'Approvals',
  'Team',
  'Notifications',
  'Leave',
  'LeaveTypes',
  'Holidays',
  'Payslips',
] as const;

export type Tag = (typeof TAGS)[number];

const inbox: Tag[] = ['Home', 'Notifications'];
const day: Tag[] = ['Days', 'Approvals', 'Team'];
const correction: Tag[] = [...inbox, ...day, 'Corrections'];
const leave: Tag[] = [...inbox, ...day, 'Leave'];

export const tagsByPush: Record<LiveMessage['kind'], readonly Tag[]> = {
  ready: TAGS,
  organisation_changed: TAGS,
  employee_changed: ['Home', 'Me', 'Employees', ...day],
  invite_changed: ['Employees'],
  punch: ['Home', ...day],
  approvals_changed: [...correction, 'Leave'],
  holidays_changed: [...leave, 'Holidays'],
  leave_changed: [...leave, 'LeaveTypes'],
  correction_requested: correction,
  correction_approved: correction,
  correction_rejected: correction,
  leave_requested: leave,
  leave_approved: leave,
  leave_rejected: leave,
  day_approved: [...inbox, ...day],
  day_rejected: [...inbox, ...day],
  payslips_changed: [...inbox, 'Payslips'],
  payslip_uploaded: [...inbox, 'Payslips'],
};
