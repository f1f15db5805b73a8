import {defineList, defineWrite} from './api/define';

export const useInbox = defineList('listNotifications', ['Notifications']);
export const useMarkRead = defineWrite('readNotifications', [
  'Notifications',
  'Home',
]);
