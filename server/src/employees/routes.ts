import type {employeeRoutes} from '@hrms/core';
import {type Call, type WriteContext, write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {refuseStale} from '../platform/versions';
import {changeEmployees} from './editing/bulk';
import {saveEmployee} from './editing/save';
import {
  inviteEmployee,
  inviteWaiting,
  resetAccess,
  revokeInvite,
} from './invites/invite';
import {deactivate, previewDeactivation} from './leaving/deactivate';
import {reactivate} from './leaving/reactivate';
import {getEmployee, getSuggestions, listHistory} from './records/read';
import {type RecordRow, readEmployee, toEmployee} from './records/record';
import {deleteEmployee} from './records/remove';
import {announce, lockRecord} from './records/store';
import {listEmployees} from './search/search';

/** Runs a job on a locked record, and gives the record as it is afterwards. */
const changeRecord = (
  call: Call,
  id: string,
  version: number | undefined,
  job: (context: WriteContext, record: RecordRow) => Promise<void>,
) =>
  write(call, async (context) => {
    const record = await lockRecord(context, id);
    refuseStale(toEmployee(record, context), version);
    await job(context, record);
    announce(context.db, {id});
    return readEmployee(context, id);
  });

export const employeeHandlers: Handlers<typeof employeeRoutes> = {
  listEmployees: (call, {query}) => listEmployees(call, query),
  getEmployeeSuggestions: getSuggestions,
  getEmployee: (call, {params}) => getEmployee(call, params.id),
  listEmployeeHistory: (call, {params, query}) =>
    listHistory(call, params.id, query),
  saveEmployee: (call, {params, body}) =>
    write(call, (context) => saveEmployee(context, params.id, body)),
  deleteEmployee: (call, {params, query}) =>
    write(call, (context) => deleteEmployee(context, params.id, query.version)),
  inviteEmployee: (call, {params}) =>
    write(call, (context) => inviteEmployee(context, params.id)),
  revokeInvite: (call, {params}) =>
    write(call, (context) => revokeInvite(context, params.id)),
  resetAccess: (call, {params}) =>
    write(call, (context) => resetAccess(context, params.id)),
  previewDeactivation: (call, {params, body}) =>
    previewDeactivation(call, params.id, body),
  deactivateEmployee: (call, {params, body}) =>
    changeRecord(call, params.id, body.version, (context, record) =>
      deactivate(context, record, body),
    ),
  reactivateEmployee: (call, {params, body}) =>
    changeRecord(call, params.id, body.version, (context, record) =>
      reactivate(context, record, body),
    ),
  changeEmployees: (call, {body}) =>
    write(call, (context) => changeEmployees(context, body)),
  inviteWaiting: (call) => write(call, inviteWaiting, {size: 'large'}),
};
