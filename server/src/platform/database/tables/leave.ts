import type {Quotas, RequestStatus} from '@hrms/core';
import type {Flag, Instant, Json, Owned} from './columns';

/** A row whose id a client may have made, and which therefore says nothing of its age. */
interface Ordered extends Owned {
  id: string;
  /** An id made by the server, which rises with time. Lists are in its order. */
  serial: string;
}

/** The columns that correction and leave requests share. */
export interface RequestRow extends Ordered {
  employeeId: string;
  requestedBy: string;
  reason: string;
  status: RequestStatus;
  decidedBy: string | null;
  decidedAt: Instant | null;
  comment: string | null;
  createdAt: Instant;
}

export interface HolidayRow extends Owned {
  id: string;
  date: string;
  name: string;
  optional: Flag;
  version: number;
}

export interface LeaveTypeRow extends Ordered {
  name: string;
  yearlyQuota: number;
  /** Null until the quota is first changed. */
  pastQuotas: Json<Quotas['pastQuotas']> | null;
  allowHalfDay: Flag;
  requiresAttachment: Flag;
  archived: Flag;
  version: number;
}

export interface LeaveRequestRow extends RequestRow {
  leaveTypeId: string;
  startDate: string;
  endDate: string;
  halfDay: Flag;
  days: number;
  attachmentFileId: string | null;
}

/** A work day that a pending or approved request covers. */
export interface LeaveDayRow extends Owned {
  employeeId: string;
  date: string;
  requestId: string;
  leaveTypeId: string;
  /** 1, or 0.5 for a half day. */
  amount: number;
  approved: Flag;
}

export interface LeaveTables {
  holidays: HolidayRow;
  leaveTypes: LeaveTypeRow;
  leaveRequests: LeaveRequestRow;
  leaveDays: LeaveDayRow;
}
