import * as z from 'zod';
import {date, filled, id, line} from './fields';
import {fileMime} from './files';
import {requestFields} from './requests';

export const leaveTypeFields = z.object({
  name: filled(line(100)),
  yearlyQuota: z.number().min(0).max(366),
  allowHalfDay: z.boolean().default(false),
  requiresAttachment: z.boolean().default(false),
});

export const leaveType = leaveTypeFields.extend({
  id,
  orgId: id,
  archived: z.boolean(),
  version: z.int(),
});
export type LeaveType = z.infer<typeof leaveType>;

export const holidayFields = z.object({
  date,
  name: filled(line(100)),
  optional: z.boolean().default(false),
});

export const holiday = holidayFields.extend({id, orgId: id, version: z.int()});
export type Holiday = z.infer<typeof holiday>;

export const leaveBalance = z.object({
  leaveTypeId: id,
  name: z.string(),
  quota: z.number(),
  approved: z.number(),
  pending: z.number(),
  balance: z.number(),
});
export type LeaveBalance = z.infer<typeof leaveBalance>;

export const leaveRequest = z.object({
  ...requestFields,
  leaveTypeId: id,
  leaveTypeName: z.string(),
  startDate: date,
  endDate: date,
  halfDay: z.boolean(),
  days: z.number(),
  attachmentFileId: id.nullable(),
  attachmentMime: fileMime.nullable(),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;
