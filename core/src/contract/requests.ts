import * as z from 'zod';
import {clearable, id, instant, paging, paragraph, personRef} from './fields';

export const requestStatus = z.enum([
  'pending',
  'approved',
  'rejected',
  'cancelled',
]);
export type RequestStatus = z.infer<typeof requestStatus>;

/** What correction and leave requests have in common. */
export const requestFields = {
  id,
  employeeId: id,
  employee: personRef,
  /** Who asked: the owner, or an admin on their behalf. */
  requestedBy: id,
  requestedByName: z.string(),
  reason: z.string(),
  status: requestStatus,
  decidedBy: id.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: instant.nullable(),
  comment: z.string().nullable(),
  createdAt: instant,
  /** What the caller may do with it. */
  actions: z.array(z.enum(['decide', 'cancel'])),
};

export const decision = z
  .object({
    status: z.enum(['approved', 'rejected']),
    comment: clearable(paragraph(1000)),
  })
  .refine(({status, comment}) => status === 'approved' || Boolean(comment), {
    error: 'comment_needed',
    path: ['comment'],
  });
export type Decision = z.infer<typeof decision>;

export const requestsQuery = z.object({
  ...paging,
  employeeId: id.optional(),
  status: requestStatus.optional(),
});

export const approvalsQuery = z.object({...paging, managerId: id.optional()});
