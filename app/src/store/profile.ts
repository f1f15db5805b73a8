import {defineWrite} from './api/define';

export const useChangePassword = defineWrite('changePassword', []);
