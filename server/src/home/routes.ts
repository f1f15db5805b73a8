import type {homeRoutes} from '@hrms/core';
import type {Handlers} from '../platform/http/handlers';
import {getHome} from './home';

export const homeHandlers: Handlers<typeof homeRoutes> = {getHome};
