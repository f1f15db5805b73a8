import {countBy} from 'es-toolkit';
import {act, edit, historyOf} from '../../../server/test/employees/support.js';
import {createClient} from '../../../server/test/support/client.js';
import {PASSWORD, addEmployee} from '../../../server/test/support/company.js';
import {radio, tick} from '../../employees/support.js';
import {button, heading} from '../../support/page.js';
import {CONFLICT, STALE, closesOn, itemsOf, tap} from '../steps.js';

const FOLDER = 'screens/employees/components';

/** The record of `person`, with the number of times that each thing was done to it. */
async function recordOf({admin, person}) {
  const {status, body} = await admin.get(`/employees/${person.id}`);
  if (status === 404) return {gone: true};
  const history = await historyOf(admin, person);
  return {...body, done: countBy(history, ({action}) => action)};
}

/** An admin on the record of someone who is at work, invited, leaving or gone. */
const onRecord = (given) => ({
  as: 'admin',
  given: async (world) => ({person: await given(world)}),
  at: ({person}) => `employees/${person.id}`,
  read: recordOf,
});
const atWork = onRecord(({employee}) => employee);
const invited = onRecord(({admin}) => addEmployee(admin));
const withLastDay = (lastDay) =>
  onRecord(({admin, employee}) =>
    admin.ok.post(`/employees/${employee.id}/deactivate`, {lastDay}),
  );

const changing =
  (fields) =>
  ({admin, person}) =>
    edit(admin, person, fields);
const doing =
  (action, body = {}) =>
  ({admin, person}) =>
    admin.ok.post(`/employees/${person.id}/${action}`, body);

async function acceptInvite({site, admin, person}) {
  const {code} = (await act(admin, person, 'invite')).body;
  await createClient(site.url).ok.post('/auth/invite/accept', {
    code,
    password: PASSWORD,
  });
}

const acceptedMeanwhile = {
  change: acceptInvite,
  told: 'has already accepted an invite',
  stored: {status: 'active'},
};

const choosing =
  (action, name = 'Eli Roth') =>
  async (page) => {
    await tap('Select people')(page);
    await tick(page, name);
    await tap(action)(page);
  };

const onLastDay = (first) => async (page) => {
  await first(page);
  await radio(page, 'On a last day').click();
};

export const employeeRows = [
  {
    name: 'Add employee',
    form: `${FOLDER}/form/useEmployeeForm.ts`,
    route: 'saveEmployee',
    as: 'admin',
    at: 'employees/edit',
    type: {Name: 'Søren Vik', 'Work email': 'soren@example.com'},
    press: 'Save and invite',
    told: 'Søren Vik was added',
    read: ({admin}) => itemsOf(admin, '/employees?q=soren@example.com'),
    stored: [{name: 'Søren Vik'}],
    meanwhile: {
      change: ({admin}) => addEmployee(admin, {email: 'soren@example.com'}),
      told: /Bo Berg .* already has this email/,
      stored: [{name: 'Bo Berg'}],
    },
  },
  {
    ...atWork,
    name: 'Edit employee',
    route: 'saveEmployee',
    at: ({person}) => `employees/edit?id=${person.id}`,
    type: {Department: 'Finance'},
    press: 'Save',
    told: /^Saved$/,
    stored: {department: 'Finance', done: {updated: 1}},
    meanwhile: {
      change: changing({department: 'Sales', jobTitle: 'Joiner'}),
      told: CONFLICT,
      stored: {department: 'Sales'},
      merged: {department: 'Finance', jobTitle: 'Joiner'},
    },
  },
  {
    ...atWork,
    name: 'Deactivate in an edit',
    route: 'saveEmployee',
    at: ({person}) => `employees/edit?id=${person.id}`,
    open: (page) => page.getByRole('switch', {name: 'Active'}).click(),
    press: 'Save and deactivate',
    told: /^Saved$/,
    stored: {status: 'inactive', done: {deactivated: 1}},
    meanwhile: {
      change: doing('deactivate', {lastDay: '2027-03-12'}),
      told: CONFLICT,
      stored: {status: 'active', lastDay: '2027-03-12'},
      merged: {status: 'inactive', lastDay: '2027-03-01'},
    },
  },
  {
    ...atWork,
    name: 'Schedule a last day',
    form: `${FOLDER}/leaving/DeactivateSheet.tsx`,
    route: 'deactivateEmployee',
    open: onLastDay(tap(/^Deactivate/)),
    type: {'Last day': '2027-03-19'},
    press: 'Schedule deactivation',
    told: closesOn('Last day: 19 Mar 2027'),
    stored: {lastDay: '2027-03-19', done: {deactivation_scheduled: 1}},
    meanwhile: {
      change: doing('deactivate', {lastDay: '2027-03-12'}),
      told: CONFLICT,
      stored: {lastDay: '2027-03-12'},
      merged: {lastDay: '2027-03-19'},
    },
  },
  {
    ...atWork,
    name: 'Deactivate',
    route: 'deactivateEmployee',
    open: tap(/^Deactivate/),
    press: 'Deactivate',
    told: 'Eli Roth was deactivated',
    stored: {status: 'inactive', done: {deactivated: 1}},
    meanwhile: {
      change: doing('deactivate', {lastDay: '2027-03-12'}),
      told: CONFLICT,
      stored: {status: 'active', lastDay: '2027-03-12'},
      merged: {status: 'inactive', lastDay: '2027-03-01'},
    },
  },
  {
    ...withLastDay('2027-03-19'),
    name: 'Call off a last day',
    route: 'reactivateEmployee',
    press: 'Call off',
    told: 'Eli Roth stays',
    stored: {status: 'active', lastDay: null},
    meanwhile: {
      change: doing('deactivate'),
      told: STALE,
      stored: {status: 'inactive', joinDate: '2020-01-06'},
    },
  },
  {
    ...withLastDay('2027-02-19'),
    name: 'Rehire',
    form: `${FOLDER}/leaving/RehireSheet.tsx`,
    route: 'reactivateEmployee',
    open: tap('Rehire'),
    type: {'New join date': '2027-03-08'},
    press: 'Rehire',
    told: 'Eli Roth was rehired',
    stored: {joinDate: '2027-03-08', done: {reactivated: 1}},
    meanwhile: {
      change: doing('reactivate', {joinDate: '2027-03-02'}),
      told: STALE,
      stored: {joinDate: '2027-03-02', done: {reactivated: 1}},
    },
  },
  {
    ...invited,
    name: 'Delete a record',
    route: 'deleteEmployee',
    press: [/^Delete record/, 'Delete'],
    told: 'Bo Berg was deleted',
    stored: {gone: true},
    meanwhile: {
      change: changing({name: 'Cy Dahl'}),
      told: STALE,
      stored: {name: 'Cy Dahl'},
    },
  },
  {
    ...atWork,
    name: 'Reset access',
    form: `${FOLDER}/invite/ResetAccessSheet.tsx`,
    route: 'resetAccess',
    open: tap(/^Reset access/),
    press: 'Reset access',
    told: (page) => button(page, 'Copy link').waitFor(),
    stored: {status: 'invited', done: {access_reset: 1}},
    meanwhile: {
      change: doing('deactivate'),
      told: 'Eli Roth is deactivated',
      stored: {status: 'inactive'},
    },
  },
  {
    ...invited,
    name: 'Hand over an invite',
    route: 'inviteEmployee',
    press: 'Hand over',
    told: (page) => heading(page, 'Invite for Bo Berg').waitFor(),
    async read(world, page) {
      const shown = await page
        .getByRole('dialog')
        .getByText(/#code=/)
        .allInnerTexts();
      for (const link of shown)
        await createClient(world.site.url).ok.post('/auth/invite/accept', {
          code: link.split('#code=')[1],
          password: PASSWORD,
        });
      return recordOf(world);
    },
    stored: {status: 'active'},
    meanwhile: acceptedMeanwhile,
  },
  {
    ...invited,
    name: 'Resend an invite',
    route: 'inviteEmployee',
    press: 'Resend',
    told: 'A new invite is on its way to',
    stored: {done: {invited: 2}},
    meanwhile: acceptedMeanwhile,
  },
  {
    ...invited,
    name: 'Invite in bulk',
    route: 'changeEmployees',
    at: 'employees',
    open: choosing('Invite', 'Bo Berg'),
    press: 'Invite',
    told: 'it is not known whether they were invited',
    stored: {done: {invited: 2}},
    meanwhile: acceptedMeanwhile,
  },
  {
    ...invited,
    name: 'Revoke an invite',
    route: 'revokeInvite',
    send: tap('Revoke', 'Revoke'),
    told: 'Bo Berg needs a new invite',
    stored: {invite: {state: 'revoked'}, done: {invite_revoked: 1}},
    meanwhile: acceptedMeanwhile,
  },
  {
    ...invited,
    name: 'Invite everyone waiting',
    route: 'inviteWaiting',
    async given({site, admin}) {
      const person = await addEmployee(admin);
      await site.server.setClock('2027-03-20T08:00:00Z');
      return {person};
    },
    at: 'employees',
    press: ['More actions', /^Invite everyone waiting/, 'Send invites'],
    told: 'Everyone who was waiting has been invited',
    stored: {done: {invited: 2}},
    meanwhile: {
      change: doing('invite'),
      told: 'Nobody is waiting for an invite',
      stored: {done: {invited: 2}},
    },
  },
  {
    ...atWork,
    name: 'Set a department in bulk',
    form: `${FOLDER}/bulk/BulkSheet.tsx`,
    route: 'changeEmployees',
    at: 'employees',
    open: choosing('Department'),
    type: {Department: 'Finance'},
    press: 'Set department',
    told: 'Done for 1 person',
    stored: {department: 'Finance', done: {updated: 1}},
    meanwhile: {
      change: changing({department: 'Sales'}),
      told: 'This record has changed since you chose it',
      closes: true,
      stored: {department: 'Sales'},
    },
  },
  {
    ...atWork,
    name: 'Schedule a last day in bulk',
    route: 'changeEmployees',
    at: 'employees',
    open: onLastDay(choosing('Deactivate')),
    type: {'Last day': '2027-03-19'},
    press: 'Deactivate',
    told: 'Done for 1 person',
    stored: {lastDay: '2027-03-19', done: {deactivation_scheduled: 1}},
    meanwhile: {
      change: doing('deactivate', {lastDay: '2027-03-12'}),
      told: 'This record has changed since you chose it',
      closes: true,
      stored: {lastDay: '2027-03-12'},
    },
  },
];
