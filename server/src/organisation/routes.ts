import type {organisationRoutes} from '@hrms/core';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {describeOrganisation} from './describe';
import {updateOrganisation} from './update';

export const organisationHandlers: Handlers<typeof organisationRoutes> = {
  getOrganisation: describeOrganisation,
  updateOrganisation: (call, {body}) =>
    write(call, (context) => updateOrganisation(context, body), {
      // New work days have all coming leave counted again.
      size: body.workDays && 'large',
    }),
};
