import {employeeFilters, type EmployeeFilters} from '@hrms/core';
import {pickBy} from 'es-toolkit';
import type {ScreenParams, ScreenProps} from 'navigation/routes';

type Params = Omit<NonNullable<ScreenParams['Employees']>, 'selected'>;

const {shape} = employeeFilters;

export const searchOf = (text?: string) =>
  shape.q.safeParse(text).data || undefined;

/** An address can hold anything, and what makes no sense is left out. */
function filterOf({
  status,
  role,
  managerId,
  department,
}: Params): Partial<EmployeeFilters> {
  return pickBy(
    {
      current: status === 'current',
      status: shape.status.safeParse(status).data,
      role: shape.role.safeParse(role).data,
      managerId: shape.managerId.safeParse(managerId).data,
      department: shape.department.safeParse(department).data,
    },
    Boolean,
  );
}

/** The search and the filters. They live in the address, so that Back and a reload keep them. */
export function useListView({route, navigation}: ScreenProps<'Employees'>) {
  const params = route.params ?? {};
  const narrowing = filterOf(params);
  const change = (next: Params) => navigation.setParams(next);
  return {
    /** What the list shows, as the API takes it. */
    filter: {...narrowing, q: searchOf(params.q)},
    filtered: Object.keys(narrowing).length > 0,
    change,
    clear: () =>
      change({
        status: undefined,
        role: undefined,
        managerId: undefined,
        department: undefined,
      }),
  };
}

export type ListView = ReturnType<typeof useListView>;
