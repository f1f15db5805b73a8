import type {leaveRoutes} from '@hrms/core';
import type {Handlers} from '../platform/http/handlers';

export const leaveHandlers: Handlers<typeof leaveRoutes> = {};
