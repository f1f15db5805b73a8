import type {RouteTable} from './route';

export const leaveRoutes = {} as const satisfies RouteTable;
