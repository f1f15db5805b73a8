import {fields} from '@hrms/core';
import {defineList, defineRead, defineWrite} from './api/define';
import type {Tag} from './refresh/tags';

const decided: Tag[] = ['Home', 'Approvals', 'Days'];

export const useDays = defineRead('listDays', ['Days']);
export const usePendingDays = defineList('listPendingDays', ['Approvals']);
export const useDecideDay = defineWrite('decideDay', decided);
export const useApproveDays = defineWrite('approveDays', decided);
export const useTeamToday = defineList('listTeamToday', ['Team']);
export const useUnresolved = defineRead('getUnresolved', ['Approvals']);

/** One day, out of its owner's month. `date` may come from an address or a form. */
export function useDay(employeeId: string | undefined, date: string) {
  const valid = fields.date.safeParse(date).success;
  const month = useDays(
    valid ? {query: {month: date.slice(0, 7), employeeId}} : null,
  );
  return {
    valid,
    month,
    day: month.data?.items.find((day) => day.date === date),
  };
}
