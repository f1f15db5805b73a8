import type {RouteReply} from '@hrms/core';
import {request} from 'services/api/client';
import {defineList, defineRead, defineWrite} from './api/define';
import {tagsByPush} from './refresh/tags';

// A record decides who approves, who is expected at work, and whose leave stands.
const people = [...tagsByPush.employee_changed, 'Leave' as const];

/** A record with its managers, and with what its viewer may do. */
export type EmployeeDetail = RouteReply<'getEmployee'>;

export const readEmployee = (id: string) =>
  request('getEmployee', {params: {id}});

/** Everyone for an admin, and the direct reports for a manager. */
export const useEmployeeList = defineList('listEmployees', ['Employees']);
export const useEmployee = defineRead('getEmployee', ['Employees']);
export const useSuggestions = defineRead('getEmployeeSuggestions', [
  'Employees',
]);
export const useEmployeeHistory = defineList('listEmployeeHistory', [
  'Employees',
]);
export const useLeavingPreview = defineRead('previewDeactivation', people);

export const useSaveEmployee = defineWrite('saveEmployee', people);
export const useDeleteEmployee = defineWrite('deleteEmployee', people);
export const useDeactivate = defineWrite('deactivateEmployee', people);
export const useReactivate = defineWrite('reactivateEmployee', people);
export const useChangeEmployees = defineWrite('changeEmployees', people);

export const useInvite = defineWrite('inviteEmployee', ['Employees']);
export const useRevokeInvite = defineWrite('revokeInvite', ['Employees']);
export const useResetAccess = defineWrite('resetAccess', ['Employees']);
export const useInviteWaiting = defineWrite('inviteWaiting', ['Employees']);

/** Someone's record, or nothing where no id is given, as on one's own screens. */
export const usePerson = (id: string | undefined) =>
  useEmployee(id ? {params: {id}} : null).data;
