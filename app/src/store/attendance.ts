import {fields, type AttendanceDay} from '@hrms/core';
import {request} from 'services/api/client';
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

/** How a day's approval stands on the server. */
export async function readApproval({employeeId, date}: AttendanceDay) {
  const {items} = await request('listDays', {
    query: {month: date.slice(0, 7), employeeId},
  });
  const day = items.find((each) => each.date === date);
  return {
    status: day?.approval,
    decidedBy: day?.approvedBy,
    comment: day?.comment,
  };
}
