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
  createOrganisation: (call, {body}) => createOrganisation(call, body),
  login: (call, {body}) => login(call, body),
  describeCode: (call, {body}) => describeCode(call, body.code),
  acceptInvite: (call, {body}) => redeem(call, 'invite', body),
  refresh: (call, {body}) => refresh(call, body.refreshToken),
  logout: (call, {body}) => logout(call, body.refreshToken),
  forgotPassword: (call, {body}) => forgotPassword(call, body.email),
  resetPassword: (call, {body}) => redeem(call, 'reset', body),
  changePassword: (call, {body}) => changePassword(call, body),
  addDevice: (call, {body}) =>
    write(call, (context) => addDevice(context, body.token)),
  removeDevice: (call, {body}) =>
    write(call, (context) => removeDevice(context, body.token)),
  getMe: (call) => readEmployee(call, call.me.id),
  updateMe: (call, {body}) =>
    write(call, (context) => editOwnRecord(context, body)),
};
