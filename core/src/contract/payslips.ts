import * as z from 'zod';
import {
  byId,
  guarded,
  guardedQuery,
  id,
  instant,
  listOf,
  paging,
  year,
} from './fields';
import type {RouteTable} from './route';

const payslipFields = z.object({
  employeeId: id,
  year,
  month: z.int().min(1).max(12),
  fileId: id,
});

const payslip = payslipFields.extend({
  id,
  uploadedAt: instant,
  version: z.int(),
});
export type Payslip = z.infer<typeof payslip>;

export const payslipRoutes = {
  listPayslips: {
    method: 'GET',
    path: '/payslips',
    summary: "The caller's payslips, or anyone's for an admin, latest first",
    access: 'signed_in',
    query: z.object({...paging, employeeId: id.optional()}),
    reply: listOf(payslip),
  },
  addPayslip: {
    method: 'POST',
    path: '/payslips',
    summary:
      'Give someone a payslip; 409 if the month has one, unless `replace`',
    access: 'admin',
    body: payslipFields.extend({
      replace: z.boolean().default(false),
      /** With `version`: the payslip that was seen, since another can have taken its place. */
      replacesId: id.optional(),
      ...guarded,
    }),
    reply: payslip,
    status: 201,
  },
  removePayslip: {
    method: 'DELETE',
    path: '/payslips/:id',
    summary: 'Delete a payslip and its file',
    access: 'admin',
    params: byId,
    query: guardedQuery,
  },
  getPayslipFile: {
    method: 'GET',
    path: '/payslips/:id/file',
    summary: 'The PDF, for its employee and the admins',
    access: 'signed_in',
    params: byId,
    reply: 'file',
  },
} as const satisfies RouteTable;
