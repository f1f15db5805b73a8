import {request} from 'services/api/client';
import {defineList, defineRead, defineWrite} from './api/define';
import type {Tag} from './refresh/tags';

const changed: Tag[] = ['Home', 'Corrections', 'Approvals', 'Days', 'Team'];

export const useCorrections = defineList('listCorrections', ['Corrections']);
export const useCorrection = defineRead('getCorrection', [
  'Corrections',
  'Days',
]);
export const usePendingCorrections = defineList('listPendingCorrections', [
  'Corrections',
]);
export const useCorrectionPreview = defineRead('previewCorrection', ['Days']);
export const useRequestCorrection = defineWrite('requestCorrection', changed);
export const useDecideCorrection = defineWrite('decideCorrection', changed);
export const useCancelCorrection = defineWrite('cancelCorrection', changed);

export const readCorrection = (id: string) =>
  request('getCorrection', {params: {id}});
