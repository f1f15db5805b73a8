import {request} from 'services/api/client';
import {defineWrite} from './api/define';
import {TAGS} from './refresh/tags';

/** The zone and the schedule show on almost every screen. */
export const useUpdateOrganisation = defineWrite('updateOrganisation', TAGS);

export const readOrganisation = () => request('getOrganisation', {});
