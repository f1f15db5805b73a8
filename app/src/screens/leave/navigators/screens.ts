import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Leave: {path: 'leave', load: () => import('../LeaveScreen')},
  ApplyLeave: {path: 'leave/apply', load: () => import('../ApplyLeaveScreen')},
  LeaveRequest: {
    path: 'leave/:id',
    load: () => import('../LeaveRequestScreen'),
  },
  LeaveTypes: {
    path: 'leave-types',
    access: 'admin',
    load: () => import('../LeaveTypesScreen'),
  },
};
