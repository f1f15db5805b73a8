import type {z} from 'zod';
import {accountRoutes} from './accounts';
import {attendanceRoutes, correctionRoutes} from './attendance';
import {employeeRoutes} from './employees';
import {fileRoutes} from './files';
import {healthRoutes} from './health';
import {homeRoutes} from './home';
import {importRoutes} from './import';
import {leaveRoutes} from './leave';
import {notificationRoutes} from './notifications';
import {organisationRoutes} from './organisation';
import {payslipRoutes} from './payslips';

/** The one description of the API: validation, types and OpenAPI come from it. */
export const routes = {
  ...healthRoutes,
  ...accountRoutes,
  ...organisationRoutes,
  ...homeRoutes,
  ...employeeRoutes,
  ...importRoutes,
  ...attendanceRoutes,
  ...correctionRoutes,
  ...leaveRoutes,
  ...fileRoutes,
  ...payslipRoutes,
  ...notificationRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<Name extends RouteName> = {
  [Key in Part & keyof Routes[Name]]: z.input<Routes[Name][Key]>;
};

/** The same, once it has been checked and cleaned. */
export type RouteRequest<Name extends RouteName> = {
  [Key in Part & keyof Routes[Name]]: z.output<Routes[Name][Key]>;
};

export type RouteReply<Name extends RouteName> = Routes[Name] extends {
  reply: infer Reply extends z.ZodType;
}
  ? z.output<Reply>
  : undefined;
