import type {attendanceRoutes, correctionRoutes} from '@hrms/core';
import type {Handlers} from '../platform/http/handlers';

export const attendanceHandlers: Handlers<
  typeof attendanceRoutes & typeof correctionRoutes
> = {};
