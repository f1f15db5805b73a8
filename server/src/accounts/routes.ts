import type {accountRoutes} from '@hrms/core';
import {editOwnRecord} from '../employees/editing/edit-own';
import {readEmployee} from '../employees/records/record';
import {createOrganisation} from './sign-up';
import {write} from '../platform/context';
import type {Handlers} from '../platform/http/handlers';
import {changePassword} from './change-password';
import {forgotPassword} from './forgot-password';
import {login} from './login';
import {describeCode, redeem} from './redeem';
import {logout, refresh} from './refresh';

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
  getMe: (call) => readEmployee(call, call.me.id),
  updateMe: (call, {body}) =>
    write(call, (context) => editOwnRecord(context, body)),
};
