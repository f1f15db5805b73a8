import {useFormat} from 'lib/useFormat';
import {useDays} from 'store/attendance';

/** Whose corrections a screen shows, where they are someone else's. */
export function useOwnerName(employeeId: string | undefined) {
  const month = useFormat().today().slice(0, 7);
  return useDays(employeeId ? {query: {month, employeeId}} : null).data
    ?.employee.name;
}
