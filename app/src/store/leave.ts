import {request} from 'services/api/client';
import {defineList, defineRead, defineWrite} from './api/define';
import type {Tag} from './refresh/tags';

/** What shows leave days or balances. */
export const LEAVE_TAGS: Tag[] = ['Leave', 'Home', 'Approvals', 'Days', 'Team'];

export const useLeaveRequests = defineList('listLeaveRequests', ['Leave']);
export const useLeaveRequest = defineRead('getLeaveRequest', ['Leave']);
export const useBalances = defineRead('listLeaveBalances', ['Leave']);
export const useLeavePreview = defineRead('previewLeave', ['Leave']);
export const useRequestLeave = defineWrite('requestLeave', LEAVE_TAGS);
export const usePendingLeave = defineList('listPendingLeave', [
  'Leave',
  'Approvals',
]);
export const useDecideLeave = defineWrite('decideLeave', LEAVE_TAGS);
export const useCancelLeave = defineWrite('cancelLeave', LEAVE_TAGS);

const TYPE_TAGS: Tag[] = ['LeaveTypes', 'Leave', 'Home'];

export const useLeaveTypes = defineList('listLeaveTypes', ['LeaveTypes']);
export const useAddLeaveType = defineWrite('addLeaveType', TYPE_TAGS);
export const useUpdateLeaveType = defineWrite('updateLeaveType', TYPE_TAGS);
export const useRemoveLeaveType = defineWrite('removeLeaveType', TYPE_TAGS);

export const readLeaveType = (id: string) =>
  request('getLeaveType', {params: {id}});

export const readLeaveRequest = (id: string) =>
  request('getLeaveRequest', {params: {id}});
