import type {notificationRoutes} from '@hrms/core';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {listNotifications, markRead} from './inbox';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: (call, {query}) => listNotifications(call, query),
  readNotifications: (call, {body}) =>
    write(call, (context) => markRead(context, body.ids)),
};
