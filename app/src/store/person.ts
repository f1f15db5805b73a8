import {useEmployee} from './employees';

/** The record of the person whose screen this is. Undefined on one's own. */
export const usePerson = (employeeId: string | undefined) =>
  useEmployee(employeeId ? {params: {id: employeeId}} : null).data;
