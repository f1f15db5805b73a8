import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  History: {path: 'history', load: () => import('../HistoryScreen')},
  Day: {path: 'history/:date', load: () => import('../DayScreen')},
};
