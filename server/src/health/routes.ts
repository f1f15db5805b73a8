import type {healthRoutes} from '@hrms/core';
import {signupState} from '../organisation/create';
import type {Handlers} from '../platform/http/handlers';

export const healthHandlers: Handlers<typeof healthRoutes> = {
  getServer: async ({services}) => ({
    product: 'hrms',
    ...(await signupState(services.database.reader, services.signup)),
    mailEnabled: services.mailEnabled,
  }),
};
