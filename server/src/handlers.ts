import type {Routes} from '@hrms/core';
import {accountHandlers} from './accounts/routes';
import {attendanceHandlers} from './attendance/routes';
import {employeeHandlers} from './employees/routes';
import {fileHandlers} from './files/routes';
import {homeHandlers} from './home/routes';
import {importHandlers} from './import/routes';
import {leaveHandlers} from './leave/routes';
import {notificationHandlers} from './notifications/routes';
import {organisationHandlers} from './organisation/routes';
import {payslipHandlers} from './payslips/routes';
import type {Handlers} from './platform/http/handlers';

export const handlers: Handlers<Routes> = {
  ...accountHandlers,
  ...organisationHandlers,
  ...homeHandlers,
  ...employeeHandlers,
  ...importHandlers,
  ...attendanceHandlers,
  ...leaveHandlers,
  ...fileHandlers,
  ...payslipHandlers,
  ...notificationHandlers,
};
