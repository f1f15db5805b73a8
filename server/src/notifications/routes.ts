import type {notificationRoutes} from '@hrms/core';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {addDevice, removeDevice} from '../accounts/devices';
import {listNotifications, markRead} from './inbox';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: (call, {query}) => listNotifications(call, query),
  readNotifications: (call, {body}) =>
    write(call, (context) => markRead(context, body.ids)),
  addDevice: (call, {body}) =>
    write(call, (context) => addDevice(context, body.token)),
  removeDevice: (call, {body}) =>
    write(call, (context) => removeDevice(context, body.token)),
};
