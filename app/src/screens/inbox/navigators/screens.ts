import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Inbox: {path: 'inbox', load: () => import('../InboxScreen')},
};
