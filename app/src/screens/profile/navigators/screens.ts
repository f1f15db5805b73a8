import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Profile: {path: 'profile', load: () => import('../ProfileScreen')},
};
