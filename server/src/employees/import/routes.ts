import type {importRoutes} from '@hrms/core';
import type {Handlers} from '../../platform/http/handlers';
import {downloadTemplate, exportEmployees} from './export';
import {downloadErrors, importEmployees} from './import';

export const importHandlers: Handlers<typeof importRoutes> = {
  importEmployees: (call, {file, query}) => importEmployees(call, file, query),
  downloadImportErrors: (call, {file, query}) =>
    downloadErrors(call, file, query),
  downloadImportTemplate: (call, {query}) => downloadTemplate(call, query),
  exportEmployees: (call, {query}) => exportEmployees(call, query),
};
