import type {payslipRoutes} from '@hrms/core';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {addPayslip} from './add';
import {downloadPayslip, listPayslips} from './read';
import {removePayslip} from './remove';

export const payslipHandlers: Handlers<typeof payslipRoutes> = {
  listPayslips: (call, {query}) => listPayslips(call, query),
  addPayslip: (call, {body}) =>
    write(call, (context) => addPayslip(context, body)),
  removePayslip: (call, {params, query}) =>
    write(call, (context) => removePayslip(context, params.id, query.version)),
  getPayslipFile: (call, {params}) => downloadPayslip(call, params.id),
};
