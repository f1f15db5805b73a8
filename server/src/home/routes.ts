import type {homeRoutes} from '@hrms/core';
import type {Handlers} from '../platform/http/handlers';

export const homeHandlers: Handlers<typeof homeRoutes> = {};
