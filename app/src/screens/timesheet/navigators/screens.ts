import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Timesheet: {
    path: 'timesheet',
    access: 'manager',
    load: () => import('../TimesheetScreen'),
  },
};
