import {test} from 'vitest';
import {PASSWORD} from '../server/test/support/company.js';
import {acceptInvite, addPerson} from './employees/support.js';
import {operator} from './operations/support/command.js';
import {button, fill, link, see, text} from './support/page.js';
import {useSite} from './support/site.js';

const site = useSite({mail: false});

test("the README's first run, on the built command, ends in an invited employee's punch", async () => {
  const through = await operator().serve();
  const admin = await site.open('', {through});
  await button(admin, 'Create organisation').click();
  await fill(admin, {
    'Organisation name': 'Birch Joinery',
    'Your name': 'Noor Birch',
    'Work email': 'noor@example.com',
    Password: PASSWORD,
  });
  await button(admin, 'Create organisation').click();
  await see(admin, 'Not punched');
  await link(admin, 'Employees').click();
  await addPerson(admin, 'Bo Berg', 'bo@example.com');

  const invite = await text(admin, /\/app\/invite#code=/).innerText();
  const employee = await acceptInvite(site, invite, PASSWORD, {through});
  await button(employee, 'Punch In').click();
  await see(employee, /Punched in at \d\d:\d\d/);
});
