import type {accountRoutes} from '@hrms/core';
import {editOwnRecord, readEmployee} from '../employees';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {changePassword} from './change-password';
import {addDevice, removeDevice} from './devices';
import {forgotPassword} from './forgot-password';
import {login} from './login';
import {describeCode, redeem} from './redeem';
import {logout, refresh} from './refresh';
import {createOrganisation} from './sign-up';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  createOrganisation: (visit, {body}) => createOrganisation(visit, body),
  login: (visit, {body}) => login(visit, body),
  describeCode: (visit, {body}) => describeCode(visit, body.code),
  acceptInvite: (visit, {body}) => redeem(visit, 'invite', body),
  refresh: (visit, {body}) => refresh(visit, body.refreshToken),
  logout: (visit, {body}) => logout(visit, body.refreshToken),
  forgotPassword: (visit, {body}) => forgotPassword(visit, body.email),
  resetPassword: (visit, {body}) => redeem(visit, 'reset', body),
  changePassword: (call, {body}) => changePassword(call, body),
  addDevice: (call, {body}) =>
    write(call, (context) => addDevice(context, body.token)),
  removeDevice: (call, {body}) =>
    write(call, (context) => removeDevice(context, body.token)),
  getMe: (call) => readEmployee(call, call.me.id),
  updateMe: (call, {body}) =>
    write(call, (context) => editOwnRecord(context, body)),
};
