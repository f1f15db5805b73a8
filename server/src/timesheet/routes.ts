import type {Routes} from '@hrms/core';
import type {Handlers} from '../platform/http/handlers';
import {exportTimesheet} from './timesheet';

export const timesheetHandlers: Handlers<Pick<Routes, 'exportTimesheet'>> = {
  exportTimesheet: (call, {query}) => exportTimesheet(call, query),
};
