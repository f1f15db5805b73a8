import type {Listeners} from '../platform/events';

export const notificationListeners: Listeners = {
  'employee.deleting': ({db}, {employeeId}) =>
    db.delete('notifications').where('employeeId', '=', employeeId).execute(),
};
