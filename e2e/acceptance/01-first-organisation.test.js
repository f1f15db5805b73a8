import {expect, test} from 'vitest';
import {PASSWORD, uniqueEmail} from '../../server/test/support/company.js';
import {button, fill, inspect, link, see} from '../support/page.js';
import {useSite} from '../support/site.js';

const site = useSite();

test('Acceptance check 1, first organisation: its founder lands on Home as admin, with empty lists', async () => {
  const page = await site.open();
  await button(page, 'Create organisation').click();
  await fill(page, {
    'Organisation name': 'Birch Joinery',
    'Your name': 'Noor Birch',
    'Work email': uniqueEmail('noor'),
    Password: PASSWORD,
  });
  await button(page, 'Create organisation').click();
  await see(page, 'Not punched');

  await link(page, 'Employees').click();
  await see(page, 'Bring in your team');
  const rows = button(page, /ADMIN|E\d+/);
  expect(await rows.allInnerTexts()).toEqual([
    expect.stringMatching(/Noor Birch[^]*Admin$/),
  ]);
  await inspect(page, 'acceptance-1-employees');

  const lists = {
    approvals: 'Nothing to decide',
    corrections: 'No corrections yet',
    leave: 'No leave requests yet',
    holidays: 'No holidays in',
    payslips: 'No payslips yet',
  };
  for (const [path, empty] of Object.entries(lists)) {
    await page.goto(path);
    await see(page, empty);
  }
});
