import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  TeamToday: {
    path: 'team',
    access: 'manager',
    load: () => import('../TeamTodayScreen'),
  },
};
