import {defineList, defineRead, defineWrite} from './api/define';
import type {Tag} from './refresh/tags';

const decided: Tag[] = ['Home', 'Approvals', 'Days'];

export const useDays = defineRead('listDays', ['Days']);
export const usePendingDays = defineList('listPendingDays', ['Approvals']);
export const useDecideDay = defineWrite('decideDay', decided);
export const useApproveDays = defineWrite('approveDays', decided);
export const useTeamToday = defineList('listTeamToday', ['Team']);
export const useUnresolved = defineRead('getUnresolved', ['Approvals']);
