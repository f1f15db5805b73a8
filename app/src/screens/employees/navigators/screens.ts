import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Employees: {
    path: 'employees',
    access: 'manager',
    load: () => import('../EmployeesScreen'),
  },
  Employee: {
    path: 'employees/:id',
    access: 'manager',
    load: () => import('../EmployeeScreen'),
  },
  EmployeeForm: {
    path: 'employees/edit',
    access: 'admin',
    load: () => import('../EmployeeFormScreen'),
  },
};
