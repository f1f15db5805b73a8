import {request} from 'services/api/client';
import {defineWrite} from './api/define';

export const useChangePassword = defineWrite('changePassword', []);

export const readMe = () => request('getMe', {});
