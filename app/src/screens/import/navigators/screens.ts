import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  EmployeeImport: {
    path: 'employees/import',
    access: 'admin',
    load: () => import('../EmployeeImportScreen'),
  },
};
