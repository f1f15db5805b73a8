import type {attendanceRoutes, correctionRoutes} from '@hrms/core';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {listPendingDays} from './approvals';
import {
  getCorrection,
  listCorrections,
  listPendingCorrections,
} from './correction-lists';
import {previewCorrection} from './correction-preview';
import {
  cancelCorrection,
  decideCorrection,
  requestCorrection,
} from './corrections';
import {approveDays, decideDay} from './decide-day';
import {listDays, listPunches} from './history';
import {recordPunch} from './punch';
import {listTeamToday} from './team';
import {exportTimesheet} from './timesheet';
import {getUnresolved} from './unresolved';

export const attendanceHandlers: Handlers<
  typeof attendanceRoutes & typeof correctionRoutes
> = {
  punch: (call, {body}) =>
    write(call, (context) => recordPunch(context, body), {lockCaller: true}),
  listPunches: (call, {query}) => listPunches(call, query),
  listDays: (call, {query}) => listDays(call, query),
  decideDay: (call, {params, body}) =>
    write(call, (context) => decideDay(context, params.id, body)),
  approveDays: (call, {body}) => approveDays(call, body.ids),
  listPendingDays: (call, {query}) => listPendingDays(call, query),
  listTeamToday: (call, {query}) => listTeamToday(call, query),
  getUnresolved: (call, {query}) => getUnresolved(call, query.month),
  exportTimesheet: (call, {query}) => exportTimesheet(call, query),

  listCorrections: (call, {query}) => listCorrections(call, query),
  listPendingCorrections: (call, {query}) =>
    listPendingCorrections(call, query),
  getCorrection: (call, {params}) => getCorrection(call, params.id),
  previewCorrection: (call, {body}) => previewCorrection(call, body),
  requestCorrection: (call, {body}) =>
    write(call, (context) => requestCorrection(context, body)),
  decideCorrection: (call, {params, body}) =>
    write(call, (context) => decideCorrection(context, params.id, body)),
  cancelCorrection: (call, {params}) =>
    write(call, (context) => cancelCorrection(context, params.id)),
};
