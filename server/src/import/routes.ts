import type {importRoutes} from '@hrms/core';
import type {Handlers} from '../platform/http/handlers';

export const importHandlers: Handlers<typeof importRoutes> = {};
