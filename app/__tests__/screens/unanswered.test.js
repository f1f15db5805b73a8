import {screen} from '@testing-library/react-native';
import {createClient} from '../../../server/test/support/client';
import {PASSWORD, uniqueEmail} from '../../../server/test/support/company';
import {
  MONDAY,
  mondayTeam,
  TUESDAY,
  turnClock,
  work,
} from '../../../server/test/support/workweek';
import {fill, openApp, press, see, useServer} from '../support/app';
import {network} from '../support/network';

const server = useServer();

const NOT_SAVED = /so far this is not saved/;
const UNKNOWN = /it is not known whether this was saved/;
const realFetch = globalThis.fetch;

afterEach(() => void (globalThis.fetch = realFetch));

/** Presses a button whose write is lost on its way. */
async function pressDropped(name, write, told = NOT_SAVED) {
  network.loses = (line) => write.test(line);
  await press(name);
  await see(told);
  network.loses = () => false;
}

/** Runs `after` once the server has answered a write, and gives the app its result as the reply. */
function onReply(write, after) {
  globalThis.fetch = async (url, options) => {
    const reply = await realFetch(url, options);
    const line = `${options.method} ${new URL(url).pathname}`;
    return write.test(line) ? after(reply) : reply;
  };
}

const lost = () => new Response('', {status: 504});

test('adding X (dropped), Y (stored, unknown) and X again stores X', async () => {
  const {admin} = await mondayTeam(server);
  const email = uniqueEmail();
  const stored = async () =>
    (await admin.ok.get(`/employees?q=${email}`)).items;
  await openApp({as: admin, at: 'employees/edit'});
  await fill({Name: 'Xen Aho', 'Work email': email});
  await pressDropped('Save and invite', /^PUT/);
  await fill({Name: 'Yara Aho'});
  onReply(/^PUT/, () => {
    network.loses = () => true;
    return lost();
  });
  await press('Save and invite');
  await see(UNKNOWN);
  globalThis.fetch = realFetch;
  network.loses = () => false;
  expect(await stored()).toMatchObject([{name: 'Yara Aho'}]);
  await fill({Name: 'Xen Aho'});
  await press('Save and invite');
  await see('Invite for Xen Aho');
  expect(await stored()).toMatchObject([{name: 'Xen Aho'}]);
});

test('leave that is changed after a dropped try, and whose reply is lost, is called sent', async () => {
  const {admin, employee} = await mondayTeam(server);
  await admin.ok.post('/leave-types', {name: 'Annual', yearlyQuota: 12});
  async function pickDay(day) {
    await press(/^Dates:/);
    await press(new RegExp(`, ${day} March`), 'checkbox');
    await press('Done');
  }
  const write = /^POST \/leave-requests$/;
  await openApp({as: employee, at: 'leave/apply'});
  await pickDay(15);
  await pressDropped('Submit request', write);
  await pickDay(22);
  onReply(write, lost);
  await press('Submit request');
  await see(/Leave request sent/);
  expect((await employee.ok.get('/leave-requests')).items).toMatchObject([
    {startDate: '2027-03-22'},
  ]);
});

test('a rejection that is reworded after a dropped try, and whose reply is lost, is a success', async () => {
  const {employee, manager} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00']);
  await turnClock(server, TUESDAY, '09:00');
  const {id} = await employee.ok.post('/corrections', {
    date: MONDAY,
    type: 'out',
    time: '18:00',
    reason: 'Forgot',
  });
  await openApp({as: manager, at: `corrections/${id}`});
  await press('Reject');
  await fill({Comment: 'No'});
  await pressDropped('Confirm rejection', /decision$/);
  await fill({Comment: 'You left at 16:00'});
  onReply(/decision$/, lost);
  await press('Confirm rejection');
  await see(/^Rejected for Eli Roth/);
  expect((await employee.ok.get(`/corrections/${id}`)).comment).toBe(
    'You left at 16:00',
  );
});

test('Settings typed back over a held save can still be saved, which outdates the held one', async () => {
  const {admin} = await mondayTeam(server);
  const {name, version} = await admin.ok.get('/organisation');
  await openApp({as: admin, at: 'settings'});
  await fill({'Organisation name': 'Held Ltd'});
  await pressDropped('Save', /^PATCH/);
  await fill({'Organisation name': name});
  await press('Save');
  await see('Saved');
  const held = await admin.patch('/organisation', {name: 'Held Ltd', version});
  expect(held.status).toBe(409);
});

test('what is ticked during a slow save stays, and can be saved next', async () => {
  const {admin} = await mondayTeam(server);
  await openApp({as: admin, at: 'settings'});
  await fill({'Organisation name': 'Slow Ltd'});
  onReply(/^PATCH/, async (reply) => {
    globalThis.fetch = realFetch;
    await press('Saturday', 'checkbox');
    return reply;
  });
  await press('Save');
  await see('Saved');
  expect(screen.getByRole('checkbox', {name: 'Saturday'})).toBeChecked();
  const saved = new Promise((resolve) =>
    onReply(/^PATCH/, (reply) => {
      resolve();
      return reply;
    }),
  );
  await press('Save');
  await saved;
  expect(await admin.ok.get('/organisation')).toMatchObject({
    name: 'Slow Ltd',
    workDays: [1, 2, 3, 4, 5, 6],
  });
});

test('a password that is refused after an unanswered one says that the earlier one was saved', async () => {
  const {employee} = await mondayTeam(server);
  const password = 'walnut harbour violin';
  await openApp({as: employee, at: 'profile'});
  await press('Change password');
  await fill({'Current password': PASSWORD, 'New password': password});
  await pressDropped('Save password', /password\/change$/, UNKNOWN);
  await fill({'New password': 'password123'});
  await press('Save password');
  await see(/^An earlier try was saved after all.*too common/);
  const {email} = employee.employee;
  expect(
    await createClient(server.url).ok.post('/auth/login', {email, password}),
  ).toMatchObject({employee: {id: employee.id}});
});
