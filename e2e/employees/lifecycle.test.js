import {addDays} from '@hrms/core';
import {describe, expect, test} from 'vitest';
import {
  addEmployee,
  foundCompany,
  foundTeam,
  hire,
  PASSWORD,
  uniqueEmail,
} from '../../server/test/support/company.js';
import {
  button,
  field,
  fill,
  heading,
  inspect,
  link,
  see,
} from '../support/page.js';
import {DESK, useSite} from '../support/site.js';
import {acceptInvite, LOOKS, radio, sheet} from './support.js';

const site = useSite();

describe.each(LOOKS)('at $width px, $scheme', (look) => {
  const picture = (page, name) =>
    inspect(page, `employees-${name}-${look.width}`);

  test('one person goes from add to invite, sign-in, edit, deactivation and rehire', async () => {
    const admin = await foundCompany(site);
    await hire(admin, {
      name: 'Mia Holm',
      role: 'manager',
      managerId: admin.id,
      department: 'Workshop',
      jobTitle: 'Foreman',
    });
    const email = uniqueEmail('soren');
    const page = await site.open('employees', {...look, as: admin});
    await see(page, '2 people');
    await picture(page, 'list');

    await button(page, 'Add employee').click();
    await fill(page, {
      Name: 'Søren Vik',
      'Work email': email,
      Department: 'work',
    });
    await picture(page, 'add');
    await button(page, 'Use Workshop').click();
    await button(page, /^Manager:/).click();
    await button(sheet(page), /Mia Holm/).waitFor();
    await picture(page, 'manager-picker');
    await button(sheet(page), /Mia Holm/).click();
    await page.getByRole('switch', {name: 'Own schedule'}).click();
    await fill(page, {'Shift starts': '07:00'});
    await picture(page, 'add-schedule');
    await button(page, 'Save and invite').click();
    await see(page, 'Invite sent');
    await see(page, 'Manages Mia Holm');
    await see(page, 'Mon, Tue, Wed, Thu, Fri · 07:00–17:30');
    await picture(page, 'invited');

    const own = await acceptInvite(
      site,
      (await site.mailbox.next(email)).link,
      PASSWORD,
      look,
    );
    await link(own, 'Home').waitFor();
    await see(page, 'Invite accepted by Søren Vik');

    await button(page, 'Edit').click();
    await fill(page, {'Job title': 'Joiner'});
    await button(page, 'Save').click();
    await see(page, 'Job title set to Joiner');

    await button(page, /^Deactivate/).click();
    await see(page, 'They are signed out at once');
    await picture(page, 'deactivate');
    await button(sheet(page), 'Deactivate').click();
    await see(page, 'Deactivated by Ada Lind');
    await picture(page, 'deactivated');
    await heading(own, 'Sign in').waitFor();
    await see(own, /deactivated/);

    await button(page, 'Rehire').click();
    await picture(page, 'rehire');
    await button(sheet(page), 'Rehire').click();
    await see(page, 'Rehired by Ada Lind');
    await fill(own, {'Work email': email, Password: PASSWORD});
    const refused = own.waitForResponse('**/auth/login');
    await own.keyboard.press('Enter');
    expect((await refused).status()).toBe(401);
    const back = await acceptInvite(
      site,
      (await site.mailbox.next(email)).link,
      'walnut harbour violin',
      look,
    );
    await link(back, 'Home').waitFor();
    await page.getByText('Added by Ada Lind').scrollIntoViewIfNeeded();
    await picture(page, 'history');
  });

  test('E9 a manager leaves on a last day with a successor, and it is called off', async () => {
    const {admin, manager} = await foundTeam(site);
    await addEmployee(admin, {name: 'Noor Birch', role: 'manager'});
    const lastDay = addDays(admin.employee.joinDate, 14);
    const page = await site.open(`employees/${manager.id}`, {
      ...look,
      as: admin,
    });
    await button(page, /^Deactivate/).click();
    await see(page, '1 report is left to the admins.');
    await radio(page, 'On a last day').click();
    await field(page, 'Last day').fill(lastDay);
    await radio(page, 'Someone else').click();
    await button(sheet(page), /Noor Birch/).click();
    await see(page, '1 report moves to Noor Birch.');
    await picture(page, 'leaving-sheet');
    await button(page, 'Schedule deactivation').click();
    await button(page, 'Call off').scrollIntoViewIfNeeded();
    await picture(page, 'leaving');
    expect(await admin.ok.get(`/employees/${manager.id}`)).toMatchObject({
      active: true,
      lastDay,
    });
    await button(page, 'Call off').click();
    await see(page, 'Deactivation called off by Ada Lind');
  });

  test('E1 and E6 a clash and a conflict each keep what was typed', async () => {
    const {admin, manager, employee} = await foundTeam(site);
    await admin.ok.post(`/employees/${manager.id}/deactivate`, {});
    const page = await site.open(`employees/edit?id=${employee.id}`, {
      ...look,
      as: admin,
    });
    await fill(page, {
      'Work email': manager.employee.email,
      'Job title': 'Joiner',
    });
    await button(page, 'Save').click();
    await button(page, 'Reactivate Mia Holm').waitFor();
    await picture(page, 'clash');

    const {version} = await admin.ok.get(`/employees/${employee.id}`);
    await admin.ok.put(`/employees/${employee.id}`, {
      version,
      role: 'manager',
      jobTitle: 'Foreman',
    });
    await fill(page, {'Work email': employee.employee.email});
    await button(page, 'Save').click();
    await see(page, 'Role changed from Employee to Manager');
    await picture(page, 'conflict');
    await button(page, 'Save my changes').click();
    await see(page, /^Saved$/);
    expect(await admin.ok.get(`/employees/${employee.id}`)).toMatchObject({
      role: 'manager',
      jobTitle: 'Joiner',
    });
  });

  test('E7 a reset gives an invite whose link can be copied, and works', async () => {
    const {admin, employee} = await foundTeam(site);
    const page = await site.open(`employees/${employee.id}`, {
      ...look,
      as: admin,
    });
    await page
      .context()
      .grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, /^Reset access/).click();
    await picture(page, 'reset');
    await button(sheet(page), 'Reset access').click();
    await button(page, 'Copy link').click();
    await button(page, 'Copied').waitFor();
    await picture(page, 'hand-over');
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    await link(
      await acceptInvite(site, copied, 'walnut harbour violin'),
      'Home',
    ).waitFor();
  });
});

test('people are added with the keyboard alone', async () => {
  const {admin, manager} = await foundTeam(site);
  const page = await site.open('employees', {width: DESK, as: admin});
  const {keyboard} = page;
  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 60; presses++) {
      if (
        await control.evaluate((element) => element === document.activeElement)
      )
        return;
      await keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${control}`);
  }
  async function typePerson(name) {
    await expect
      .poll(() =>
        field(page, 'Name').evaluate(
          (input) => input === document.activeElement && input.value,
        ),
      )
      .toBe('');
    await keyboard.type(name);
    await keyboard.press('Tab');
    await keyboard.type(uniqueEmail(name));
  }

  await tabTo(button(page, 'Add employee'));
  await keyboard.press('Enter');
  await typePerson('Bo Berg');
  await tabTo(button(page, /^Manager:/));
  await keyboard.press('Enter');
  await tabTo(button(sheet(page), /Mia Holm/));
  await keyboard.press('Enter');
  await tabTo(button(page, 'Save and add another'));
  await keyboard.press('Enter');
  await typePerson('Cy Dahl');
  await keyboard.press('Enter');
  await heading(page, 'Cy Dahl').waitFor();

  const {items} = await admin.ok.get(`/employees?managerId=${manager.id}`);
  expect(items.map(({name}) => name)).toEqual([
    'Bo Berg',
    'Cy Dahl',
    'Eli Roth',
  ]);
});
