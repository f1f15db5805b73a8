import type {employeeRoutes} from '@hrms/core';
import {write} from '../platform/context';
import {Created, type Handlers} from '../platform/http/handlers';
import {found} from '../platform/refusal';
import {createEmployee} from './create';
import {inviteEmployee} from './invite';
import {toEmployee} from './record';

export const employeeHandlers: Handlers<typeof employeeRoutes> = {
  saveEmployee: (call, {params, body}) =>
    write(call, async (context) => {
      const row = found(await createEmployee(context, params.id, body));
      return new Created(toEmployee(row, context.now));
    }),
  inviteEmployee: (call, {params}) =>
    write(call, (context) => inviteEmployee(context, params.id)),
};
