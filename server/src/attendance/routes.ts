import type {attendanceRoutes, correctionRoutes} from '@hrms/core';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {CANCELLED, listPendingRequests, listRequests} from '../requests';
import {approveDays, decideDay} from './approvals/decide-day';
import {listPendingDays} from './approvals/pending-days';
import {getUnresolved} from './approvals/unresolved';
import {previewCorrection} from './corrections/preview';
import {CORRECTION, getCorrection} from './corrections/read';
import {closeCorrection, requestCorrection} from './corrections/request';
import {listDays, listPunches} from './days/history';
import {recordPunch} from './punches/punch';
import {listTeamToday} from './team/team';

export const attendanceHandlers: Handlers<
  Omit<typeof attendanceRoutes, 'exportTimesheet'> & typeof correctionRoutes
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

  listCorrections: (call, {query}) => listRequests(call, CORRECTION, query),
  listPendingCorrections: (call, {query}) =>
    listPendingRequests(call, CORRECTION, query),
  getCorrection: (call, {params}) => getCorrection(call, params.id),
  previewCorrection: (call, {body}) => previewCorrection(call, body),
  requestCorrection: (call, {body}) =>
    write(call, (context) => requestCorrection(context, body)),
  decideCorrection: (call, {params, body}) =>
    write(call, (context) => closeCorrection(context, params.id, body)),
  cancelCorrection: (call, {params}) =>
    write(call, (context) => closeCorrection(context, params.id, CANCELLED)),
};
