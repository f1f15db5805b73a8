import type {leaveRoutes} from '@hrms/core';
import {requireAccess} from '../platform/access';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {CANCELLED, listPendingRequests, listRequests} from '../requests';
import {balancesOf} from './balances';
import {addHoliday, removeHoliday, updateHoliday} from './edit-holidays';
import {currentYear, getHoliday, listHolidays} from './holidays';
import {LEAVE, downloadAttachment, getLeaveRequest} from './read';
import {closeLeave, previewLeave, requestLeave} from './request';
import {
  addLeaveType,
  getLeaveType,
  listLeaveTypes,
  removeLeaveType,
  updateLeaveType,
} from './types';

export const leaveHandlers: Handlers<typeof leaveRoutes> = {
  listLeaveRequests: (call, {query}) => listRequests(call, LEAVE, query),
  previewLeave: (call, {body}) => previewLeave(call, body),
  requestLeave: (call, {body}) =>
    write(call, (context) => requestLeave(context, body)),
  getLeaveRequest: (call, {params}) => getLeaveRequest(call, params.id),
  getLeaveAttachment: (call, {params}) => downloadAttachment(call, params.id),
  decideLeave: (call, {params, body}) =>
    write(call, (context) => closeLeave(context, params.id, body)),
  cancelLeave: (call, {params}) =>
    write(call, (context) => closeLeave(context, params.id, CANCELLED)),
  listPendingLeave: (call, {query}) => listPendingRequests(call, LEAVE, query),
  async listLeaveBalances(call, {query}) {
    const person = await requireAccess(call, 'balance.read', query);
    return {
      items: await balancesOf(call, person, query.year ?? currentYear(call)),
    };
  },

  listLeaveTypes: (call, {query}) => listLeaveTypes(call, query),
  addLeaveType: (call, {body}) =>
    write(call, (context) => addLeaveType(context, body)),
  getLeaveType: (call, {params}) => getLeaveType(call, params.id),
  updateLeaveType: (call, {params, body}) =>
    write(call, (context) => updateLeaveType(context, params.id, body)),
  removeLeaveType: (call, {params, query}) =>
    write(call, (context) =>
      removeLeaveType(context, params.id, query.version),
    ),

  listHolidays: (call, {query}) => listHolidays(call, query),
  addHoliday: (call, {body}) =>
    write(call, (context) => addHoliday(context, body)),
  getHoliday: (call, {params}) => getHoliday(call, params.id),
  updateHoliday: (call, {params, body}) =>
    write(call, (context) => updateHoliday(context, params.id, body)),
  removeHoliday: (call, {params, query}) =>
    write(call, (context) => removeHoliday(context, params.id, query.version)),
};
