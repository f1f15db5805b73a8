import {defineList} from './api/define';

/** Everyone for an admin, and the direct reports for a manager. */
export const useEmployeeList = defineList('listEmployees', ['Employees']);
