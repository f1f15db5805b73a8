import {expect} from 'vitest';
import {edit, open} from '../../../server/test/employees/support.js';
import {createClient} from '../../../server/test/support/client.js';
import {
  PASSWORD,
  addEmployee,
  uniqueEmail,
} from '../../../server/test/support/company.js';
import {fill, heading, link} from '../../support/page.js';
import {CONFLICT, NO_ANSWER, STALE, closesOn, tap} from '../steps.js';

const CHOSEN = 'walnut harbour violin';
const OTHER = 'copper meadow saddle';

const atHome = (page) => link(page, 'Home').waitFor();

/** 200 where exactly one account has this email and password, and 409 where two have. */
async function signingIn({site}, email, password = CHOSEN) {
  const {status} = await createClient(site.url).post('/auth/login', {
    email,
    password,
  });
  return {status};
}

const emailOf = ({employee}) => employee.employee.email;
const typeEmail = (page, world) => fill(page, {'Work email': emailOf(world)});
const deactivate = ({admin, employee}) =>
  admin.ok.post(`/employees/${employee.id}/deactivate`, {});

/** The invite of the same person may come first. */
async function resetMail(world) {
  const mail = await world.site.mailbox.next(emailOf(world));
  return mail.link?.includes('/reset') ? mail : resetMail(world);
}

export const accountRows = [
  {
    name: 'Create organisation',
    form: 'screens/account/CreateOrganisationScreen.tsx',
    route: 'createOrganisation',
    given: () => ({email: uniqueEmail('noor')}),
    at: 'create-organisation',
    open: (page, {email}) => fill(page, {'Work email': email}),
    type: {
      'Organisation name': 'Birch',
      'Your name': 'Noor Birch',
      Password: CHOSEN,
    },
    press: 'Create organisation',
    told: atHome,
    read: (world) => signingIn(world, world.email),
    stored: {status: 200},
    meanwhile: 'Nothing of the organisation exists yet.',
  },
  {
    name: 'Sign in',
    form: 'screens/account/SignInScreen.tsx',
    route: 'login',
    at: 'sign-in',
    open: typeEmail,
    type: {Password: PASSWORD},
    press: 'Sign in',
    again: {told: NO_ANSWER},
    told: atHome,
    read: ({admin, employee}) => open(admin, employee),
    stored: {status: 'active'},
    meanwhile: {
      change: deactivate,
      told: 'This account has been deactivated',
      stored: {status: 'inactive'},
    },
  },
  {
    name: 'Accept invite',
    form: 'screens/account/CodeScreen.tsx',
    route: 'acceptInvite',
    async given({admin}) {
      const invited = await addEmployee(admin);
      return {
        invited,
        ...(await admin.ok.post(`/employees/${invited.id}/invite`)),
      };
    },
    at: ({code}) => `invite#code=${code}`,
    type: {'New password': CHOSEN},
    press: 'Accept invite',
    told: atHome,
    read: (world) => signingIn(world, world.invited.email),
    stored: {status: 200},
    meanwhile: {
      change: ({admin, invited}) =>
        admin.ok.delete(`/employees/${invited.id}/invite`),
      told: /wrong, used or expired/,
      stored: {status: 401},
    },
  },
  {
    name: 'Forgot password',
    form: 'screens/account/ForgotPasswordScreen.tsx',
    route: 'forgotPassword',
    at: 'forgot-password',
    open: typeEmail,
    press: 'Send reset email',
    again: {told: NO_ANSWER},
    told: 'an email is on its way',
    read: resetMail,
    stored: {link: expect.stringContaining('/reset#code=')},
    meanwhile:
      'Its answer is the same for any email, so that it gives none away (A4).',
  },
  {
    name: 'Reset password',
    route: 'resetPassword',
    async given(world) {
      await createClient(world.site.url).ok.post('/auth/password/forgot', {
        email: emailOf(world),
      });
      return {mail: await resetMail(world)};
    },
    at: ({mail}) => `reset#code=${mail.code}`,
    type: {'New password': CHOSEN},
    press: 'Save password',
    told: atHome,
    read: (world) => signingIn(world, emailOf(world)),
    stored: {status: 200},
    meanwhile: {
      change: ({site, mail}) =>
        createClient(site.url).ok.post('/auth/password/reset', {
          code: mail.code,
          password: OTHER,
        }),
      told: /wrong, used or expired/,
      stored: {status: 401},
    },
  },
  {
    name: 'Change password',
    form: 'screens/profile/components/PasswordSheet.tsx',
    route: 'changePassword',
    as: 'employee',
    at: 'profile',
    open: tap('Change password'),
    type: {'Current password': PASSWORD, 'New password': CHOSEN},
    press: 'Save password',
    told: 'Password changed',
    read: (world) => signingIn(world, emailOf(world)),
    stored: {status: 200},
    meanwhile: {
      change: ({employee}) =>
        employee.ok.post('/auth/password/change', {
          current: PASSWORD,
          password: OTHER,
        }),
      told: 'You have been signed out',
      closes: true,
      stored: {status: 401},
    },
  },
  {
    name: 'Contact details',
    form: 'screens/profile/components/ContactSheet.tsx',
    route: 'updateMe',
    as: 'employee',
    at: 'profile',
    open: tap('Edit contact details'),
    type: {Phone: '+49 30 555 0100'},
    press: 'Save',
    told: closesOn('+49 30 555 0100'),
    read: ({employee}) => employee.ok.get('/me'),
    stored: {phone: '+49 30 555 0100'},
    meanwhile: {
      change: ({admin, employee}) =>
        edit(admin, employee, {phone: '+49 111', address: 'Lindenweg 4'}),
      told: CONFLICT,
      stored: {phone: '+49 111'},
      merged: {phone: '+49 30 555 0100', address: 'Lindenweg 4'},
    },
  },
  {
    name: 'Language',
    route: 'updateMe',
    as: 'employee',
    at: 'profile',
    send: (page) => page.getByRole('radio', {name: 'Español'}).click(),
    told: (page) => heading(page, 'Perfil').waitFor(),
    read: ({employee}) => employee.ok.get('/me'),
    stored: {language: 'es'},
    meanwhile: {
      change: ({admin, employee}) => edit(admin, employee, {phone: '+49 111'}),
      told: STALE,
      stored: {language: 'en', phone: '+49 111'},
    },
  },
];
