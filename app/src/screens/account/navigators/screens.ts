import type {ScreenTable} from 'navigation/routes';
import {canChooseServer} from 'services/api/server';

export const screens: ScreenTable = {
  SignIn: {
    path: 'sign-in',
    access: 'signed_out',
    load: () => import('../SignInScreen'),
  },
  CreateOrganisation: {
    path: 'create-organisation',
    access: 'signed_out',
    load: () => import('../CreateOrganisationScreen'),
  },
  ForgotPassword: {
    path: 'forgot-password',
    access: 'signed_out',
    load: () => import('../ForgotPasswordScreen'),
  },
  // A mailed link also opens while someone else is signed in.
  AcceptInvite: {
    path: 'invite',
    access: 'public',
    load: () => import('../CodeScreen'),
  },
  ResetPassword: {
    path: 'reset',
    access: 'public',
    load: () => import('../CodeScreen'),
  },
  ...(canChooseServer && {
    Server: {
      path: 'server',
      access: 'signed_out',
      load: () => import('../ServerScreen'),
    },
  }),
};
