import {expect, test} from 'vitest';
import {
  addEmployee,
  foundCompany,
  foundTeam,
  PASSWORD,
} from '../../server/test/support/company.js';
import {createClient} from '../../server/test/support/client.js';
import {
  MONDAY,
  mondayTeam,
  TUESDAY,
  work,
} from '../../server/test/support/workweek.js';
import {checkbox} from '../attendance/support.js';
import {sheet} from '../employees/support.js';
import {foundLeaveTeam, pickDays} from '../support/leave.js';
import {button, fill, inspect, see} from '../support/page.js';
import {useSite} from '../support/site.js';
import {openThroughProxy, pressUnanswered} from './support.js';

const site = useSite({mail: false});
const open = (path, as) => openThroughProxy(site, path, {as});
const sent = (proxy, line) => proxy.requests.filter((each) => each === line);

async function editDepartment() {
  const admin = await foundCompany(site);
  const {id} = await addEmployee(admin, {department: 'Sales'});
  const opened = await open(`employees/edit?id=${id}`, admin);
  await fill(opened.page, {Department: 'Finance'});
  const stored = async () =>
    (await admin.ok.get(`/employees/${id}`)).department;
  return {...opened, stored};
}

test('Sales to Finance with the reply lost, then Sales again, stores Sales', async () => {
  const form = await editDepartment();
  await pressUnanswered(form, 'Save', /^PUT/);
  await inspect(form.page, 'saving-unknown');
  expect(await form.stored()).toBe('Finance');
  await fill(form.page, {Department: 'Sales'});
  await button(form.page, 'Save').click();
  await see(form.page, /^Saved$/);
  expect(await form.stored()).toBe('Sales');
});

test('an edit that never arrived is called not saved, and the next press saves it', async () => {
  const {page, proxy, stored} = await editDepartment();
  void proxy.dropRequest(/^PUT/);
  await button(page, 'Save').click();
  await see(page, 'so far this is not saved');
  expect(await stored()).toBe('Sales');
  await button(page, 'Save').click();
  await see(page, /^Saved$/);
  expect(await stored()).toBe('Finance');
});

/** Saves Finance in a request that the network holds, and types Sales again. Gives what delivers it. */
async function typeBackOverHeldEdit({page, proxy}) {
  const sending = page.waitForRequest((sent) => sent.method() === 'PUT');
  void proxy.dropRequest(/^PUT/);
  await button(page, 'Save').click();
  const held = await sending;
  await see(page, 'so far this is not saved');
  await fill(page, {Department: 'Sales'});
  return () =>
    fetch(held.url(), {
      method: 'PUT',
      headers: held.headers(),
      body: held.postData(),
    });
}

test('a held Finance that arrives after Sales was saved again is refused', async () => {
  const form = await editDepartment();
  const deliver = await typeBackOverHeldEdit(form);
  await button(form.page, 'Save').click();
  await see(form.page, /^Saved$/);
  expect((await deliver()).status).toBe(409);
  expect(await form.stored()).toBe('Sales');
});

test('a held Finance that arrives just before Sales is saved again is replaced', async () => {
  const form = await editDepartment();
  const deliver = await typeBackOverHeldEdit(form);
  let delivered;
  await form.page.route('**/employees/*', async (route) => {
    if (route.request().method() === 'PUT') await (delivered ??= deliver());
    await route.continue();
  });
  await button(form.page, 'Save').click();
  await see(form.page, /^Saved$/);
  expect((await delivered).status).toBe(200);
  expect(await form.stored()).toBe('Sales');
});

test('leaving a form whose save is unknown does not call it unsaved', async () => {
  const form = await editDepartment();
  await pressUnanswered(form, 'Save', /^PUT/);
  await button(form.page, 'Back').click();
  await see(
    form.page,
    'It is not known whether what you entered here was saved.',
  );
});

async function applyForLeave() {
  const {employee} = await foundLeaveTeam(site);
  const opened = await open('leave/apply', employee);
  await pickDays(opened.page, 15, 16);
  const stored = async () =>
    (await employee.ok.get('/leave-requests')).items.map(
      ({startDate}) => startDate,
    );
  return {...opened, stored};
}

test('a second press on a leave request is a success, and not an overlap', async () => {
  const form = await applyForLeave();
  await pressUnanswered(form, 'Submit request', /^POST \/leave-requests$/);
  await button(form.page, 'Submit request').click();
  await see(form.page, 'Leave request sent');
  expect(await form.stored()).toEqual(['2027-03-15']);
});

test('a leave request that was changed after a lost reply is not called sent', async () => {
  const form = await applyForLeave();
  await pressUnanswered(form, 'Submit request', /^POST \/leave-requests$/);
  await pickDays(form.page, 22, 23);
  await button(form.page, 'Submit request').click();
  await see(form.page, 'An earlier try was saved after all');
  expect(await form.stored()).toEqual(['2027-03-15']);
});

test('a new holiday that is corrected after a lost reply is one holiday', async () => {
  const {admin} = await foundLeaveTeam(site);
  const form = await open('holidays', admin);
  await button(form.page, 'Add holiday').click();
  await fill(form.page, {Name: 'May Dy', Date: '2027-05-02'});
  await pressUnanswered(form, 'Save', /^POST \/holidays/);
  await fill(form.page, {Name: 'May Day', Date: '2027-05-03'});
  await button(form.page, 'Save').click();
  await sheet(form.page).waitFor({state: 'detached'});
  expect((await admin.ok.get('/holidays')).items).toMatchObject([
    {name: 'May Day', date: '2027-05-03'},
  ]);
});

test('a lost reply on Approve is a success', async () => {
  const {manager, ask} = await foundLeaveTeam(site);
  await ask('2027-03-15', '2027-03-16');
  const {page, proxy} = await open('approvals?tab=leave', manager);
  await button(page, /Annual leave/).click();
  const lost = proxy.dropReply(/decision$/);
  await button(page, 'Approve').click();
  await lost;
  await see(page, 'Approved for Eli Roth');
});

test('P12 a bulk approval whose reply is lost skips none of its own days', async () => {
  const {employee, manager} = await mondayTeam(site.server);
  for (const date of [MONDAY, TUESDAY])
    await work(site.server, employee, date, ['09:00', '17:30']);
  const {page, proxy} = await open('approvals', manager);
  await checkbox(page, 'Select all').click();
  void proxy.dropReply(/bulk-approve$/);
  await button(page, 'Approve 2 days').click();
  await see(page, /^2 days approved$/);
  expect(sent(proxy, 'POST /attendance-days/bulk-approve')).toHaveLength(2);
});

test('E9 a second press on a deactivation is a success, and no conflict with the first', async () => {
  const {admin, employee} = await foundTeam(site);
  const form = await open(`employees/${employee.id}`, admin);
  await button(form.page, /^Deactivate/).click();
  await see(form.page, 'They are signed out at once');
  await pressUnanswered(form, 'Deactivate', /deactivate$/);
  await button(sheet(form.page), 'Deactivate').click();
  await see(form.page, 'Eli Roth was deactivated.');
  expect(
    sent(form.proxy, `POST /employees/${employee.id}/deactivate`),
  ).toHaveLength(1);
});

test('a password that is chosen anew after lost replies is the one that works', async () => {
  const {employee} = await foundTeam(site);
  const {page, proxy} = await open('profile', employee);
  await button(page, 'Change password').click();
  await fill(page, {
    'Current password': PASSWORD,
    'New password': 'walnut harbour violin',
  });
  void proxy.dropReply(/password\/change$/);
  void proxy.dropReply(/password\/change$/);
  await button(page, 'Save password').click();
  await see(page, 'it is not known whether this was saved');
  const password = 'copper meadow lantern';
  await fill(page, {'New password': password});
  await button(page, 'Save password').click();
  await see(page, 'Password changed');
  const {email} = employee.employee;
  expect(
    await createClient(site.url).ok.post('/auth/login', {email, password}),
  ).toMatchObject({employee: {id: employee.id}});
});
