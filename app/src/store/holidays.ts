import {request} from 'services/api/client';
import {defineList, defineWrite} from './api/define';
import {LEAVE_TAGS} from './leave';
import type {Tag} from './refresh/tags';

const TAGS: Tag[] = ['Holidays', ...LEAVE_TAGS];

export const useHolidays = defineList('listHolidays', ['Holidays']);
export const useAddHoliday = defineWrite('addHoliday', TAGS);
export const useUpdateHoliday = defineWrite('updateHoliday', TAGS);
export const useRemoveHoliday = defineWrite('removeHoliday', TAGS);

export const readHoliday = (id: string) =>
  request('getHoliday', {params: {id}});
