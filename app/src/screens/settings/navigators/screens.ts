import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Settings: {
    path: 'settings',
    access: 'admin',
    load: () => import('../SettingsScreen'),
  },
};
