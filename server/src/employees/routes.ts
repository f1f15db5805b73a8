import type {employeeRoutes} from '@hrms/core';
import type {Handlers} from '../platform/http/handlers';

export const employeeHandlers: Handlers<typeof employeeRoutes> = {};
