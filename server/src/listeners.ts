import {accountListeners} from './accounts/listeners';
import {attendanceListeners} from './attendance/listeners';
import {leaveListeners} from './leave/listeners';
import {notificationListeners} from './notifications/listeners';
import {payslipListeners} from './payslips/listeners';

export const listeners = [
  accountListeners,
  attendanceListeners,
  leaveListeners,
  notificationListeners,
  payslipListeners,
];
