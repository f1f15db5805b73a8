import type {Routes} from '@hrms/core';
import {accountHandlers} from './accounts/routes';
import {threadHandlers} from './thread-handlers';
import {fileHandlers} from './files/routes';
import {healthHandlers} from './health/routes';
import {importHandlers} from './import/routes';
import type {Handlers} from './platform/http/handlers';

export const handlers: Handlers<Routes> = {
  ...threadHandlers,
  ...healthHandlers,
  ...accountHandlers,
  ...importHandlers,
  ...fileHandlers,
};
