import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Home: {path: '', load: () => import('../HomeScreen')},
  More: {path: 'more', load: () => import('../MoreScreen')},
};
