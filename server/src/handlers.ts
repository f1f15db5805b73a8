import type {Routes} from '@hrms/core';
import {accountHandlers} from './accounts/routes';
import {importHandlers} from './employees/import/routes';
import {fileHandlers} from './files/routes';
import type {Handlers} from './platform/http/handlers';
import {threadHandlers} from './thread-handlers';
import {timesheetHandlers} from './timesheet/routes';

/** All but the health check, which is about the node that serves it. */
export const handlers: Handlers<Omit<Routes, 'getServer'>> = {
  ...threadHandlers,
  ...accountHandlers,
  ...importHandlers,
  ...fileHandlers,
  ...timesheetHandlers,
};
