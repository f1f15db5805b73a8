import {attendanceHandlers} from './attendance/routes';
import {employeeHandlers} from './employees/routes';
import {homeHandlers} from './home/routes';
import {leaveHandlers} from './leave/routes';
import {notificationHandlers} from './notifications/routes';
import {organisationHandlers} from './organisation/routes';
import {payslipHandlers} from './payslips/routes';

/** The features that every thread loads. The others need large libraries. */
export const threadHandlers = {
  ...organisationHandlers,
  ...homeHandlers,
  ...employeeHandlers,
  ...attendanceHandlers,
  ...leaveHandlers,
  ...payslipHandlers,
  ...notificationHandlers,
};
