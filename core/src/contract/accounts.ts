import * as z from 'zod';
import {contactFields, employee, personName} from './employee-record';
import {
  email,
  filled,
  guardedEdit,
  id,
  language,
  line,
  newPassword,
  shiftHasLength,
} from './fields';
import {organisationFields} from './organisation';
import type {RouteTable} from './route';

const signIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  employee,
});
export type SignIn = z.infer<typeof signIn>;

export const CODE_LENGTH = 16;

/** Case, spaces and dashes of any kind do not matter in a code (A4). */
export const plainCode = (typed: string) =>
  typed.toUpperCase().replace(/[\s\p{Pd}]/gu, '');

const password = filled(z.string()).max(256);
const code = filled(z.string()).max(100);
const redemption = z.object({
  code,
  password: newPassword,
  language: language.optional().describe("Left out, the record's stays"),
});

const codeHolder = z.object({
  kind: z.enum(['invite', 'reset']),
  name: z.string(),
  email: z.string(),
  orgId: id,
  organisation: z.string(),
});
export type CodeHolder = z.infer<typeof codeHolder>;

const byRefreshToken = z.object({refreshToken: z.string().max(200)});
const device = z.object({token: filled(line(500))});

export const accountRoutes = {
  createOrganisation: {
    method: 'POST',
    path: '/auth/organisations',
    summary: "Create an organisation and its founder's account",
    access: 'public',
    body: z
      .object({
        id: id
          .optional()
          .describe(
            'Made by the client, so that a repeat creates no second one',
          ),
        setupCode: code
          .optional()
          .describe("For a public server's first; it prints one at each start"),
        ...organisationFields,
        admin: z.object({name: personName, email, password: newPassword}),
      })
      .check(shiftHasLength),
    reply: signIn,
    status: 201,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in; 409 lists the `organisations` where several fit',
    access: 'public',
    body: z.object({email, password, orgId: id.optional()}),
    reply: signIn,
  },
  describeCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Whose invite or reset code this is; it is not used up',
    access: 'public',
    body: z.object({code}),
    reply: codeHolder,
  },
  acceptInvite: {
    method: 'POST',
    path: '/auth/invite/accept',
    summary: 'Use an invite code, choose a password and sign in',
    access: 'public',
    body: redemption,
    reply: signIn,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    queue: 'refresh',
    body: byRefreshToken,
    reply: signIn,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a sign-in, with its push token',
    access: 'public',
    queue: 'refresh',
    body: byRefreshToken,
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/password/forgot',
    summary: 'Mail a reset code or the invite again, if the email has either',
    access: 'public',
    queue: 'write',
    body: z.object({email}),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password/reset',
    summary: 'Use a reset code, choose a password and sign in',
    access: 'public',
    body: redemption,
    reply: signIn,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password/change',
    summary: 'Change the password, and end the other sign-ins',
    access: 'signed_in',
    queue: 'account',
    body: z.object({current: password, password: newPassword}),
  },
  addDevice: {
    method: 'POST',
    path: '/devices',
    summary: "Store this sign-in's push token",
    access: 'signed_in',
    body: device,
  },
  removeDevice: {
    method: 'DELETE',
    path: '/devices',
    summary: 'Remove a push token',
    access: 'signed_in',
    body: device,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: "The caller's own record",
    access: 'signed_in',
    reply: employee,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's phone, address or language",
    access: 'signed_in',
    body: z.object({
      ...contactFields,
      language: language.optional(),
      ...guardedEdit,
    }),
    reply: employee,
  },
} as const satisfies RouteTable;
