import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Holidays: {path: 'holidays', load: () => import('../HolidaysScreen')},
};
