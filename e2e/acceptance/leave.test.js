import {describe, expect, test} from 'vitest';
import {pdf} from '../../server/test/support/files.js';
import {
  chooseFile,
  downloadFrom,
  foundLeaveTeam,
  pickDays,
} from '../support/leave.js';
import {button, field, fill, inspect, see, text} from '../support/page.js';
import {DESK, PHONE, useSite} from '../support/site.js';

const site = useSite({mail: false});

const lineOf = (page, label) => text(page, label).locator('..').textContent();
const annualTile = (page) => lineOf(page, 'days left');

describe.each([PHONE, DESK])('at %i px', (width) => {
  const open = (path, as) => site.open(path, {as, width});
  const picture = (page, name) => inspect(page, `leave-${name}-${width}`);

  test('8 Leave and balance: Monday to Wednesday around a holiday shows 2 days and 10 remaining', async () => {
    const {admin, employee} = await foundLeaveTeam(site);
    await admin.ok.post('/holidays', {
      date: '2027-03-09',
      name: 'Founders Day',
    });
    const page = await open('leave', employee);
    await see(page, 'No leave requests yet');
    await button(page, 'Apply for leave').click();
    await pickDays(page, 8, 10);
    await expect
      .poll(() => lineOf(page, 'Days requested'))
      .toBe('Days requested2 days');
    expect(await lineOf(page, 'Remaining in 2027')).toBe(
      'Remaining in 202710 days',
    );
    await fill(page, {Reason: 'Family visit'});
    await picture(page, 'apply');

    await button(page, 'Submit request').click();
    await button(page, /8 Mar – 10 Mar 2027.*Pending/).waitFor();
    await expect.poll(() => annualTile(page)).toBe('Annual leave10days left');
    await picture(page, 'list');
  });

  test('9 Over balance: 3 days on a balance of 1 are refused with "Not enough balance"', async () => {
    const {employee} = await foundLeaveTeam(site, {yearlyQuota: 1});
    const page = await open('leave/apply', employee);
    await pickDays(page, 8, 10);
    await fill(page, {Reason: 'Family visit'});
    await button(page, 'Submit request').click();
    expect(await page.getByRole('alert').textContent()).toBe(
      'Not enough balance',
    );
    expect(await field(page, 'Reason').inputValue()).toBe('Family visit');
    await picture(page, 'over');
    expect((await employee.ok.get('/leave-requests')).items).toEqual([]);
  });

  test('10 Rejection: an empty comment is blocked, and one with a comment restores the balance', async () => {
    const {manager, employee, ask} = await foundLeaveTeam(site);
    const {id} = await ask('2027-03-08', '2027-03-10');
    const own = await open('leave', employee);
    await expect.poll(() => annualTile(own)).toBe('Annual leave9days left');

    const page = await open('approvals?tab=leave', manager);
    await button(page, /Eli Roth/).click();
    await see(page, 'Remaining in 2027');
    await picture(page, 'decide');
    await button(page, 'Reject').click();
    await button(page, 'Confirm rejection').click();
    await page.getByRole('alert').first().waitFor();
    expect((await employee.ok.get(`/leave-requests/${id}`)).status).toBe(
      'pending',
    );

    await fill(page, {Comment: 'Stocktaking week'});
    await button(page, 'Confirm rejection').click();
    await see(page, 'Nothing to decide');
    await button(own, /Rejected/).waitFor();
    await expect.poll(() => annualTile(own)).toBe('Annual leave12days left');
    await button(own, /Rejected/).click();
    await see(own, 'Stocktaking week');
    await picture(own, 'rejected');
  });

  test('11 Payslip: the admin uploads a March PDF, and the employee taps it and gets the PDF', async () => {
    const {admin, employee} = await foundLeaveTeam(site);
    const office = await open('payslips', admin);
    await button(office, 'Upload payslip').click();
    await button(office, /^Employee:/).click();
    await button(office, /Eli Roth/).click();
    await chooseFile(office, 'Choose PDF', 'march.pdf', pdf('March'));
    await see(office, 'march.pdf');
    await picture(office, 'payslip-upload');
    await button(office, 'Upload payslip').click();
    await see(office, 'March 2027: payslip uploaded for Eli Roth');

    const page = await open('payslips', employee);
    expect(await downloadFrom(page, /March 2027/)).toEqual({
      name: 'payslip-2027-03.pdf',
      bytes: pdf('March'),
    });
    await picture(page, 'payslips');
  });

  test('12 Offline list: with no network, Holidays shows its last list with "Last updated"', async () => {
    const {admin, employee} = await foundLeaveTeam(site);
    await admin.ok.post('/holidays', {date: '2027-05-01', name: 'May Day'});
    await admin.ok.post('/holidays', {
      date: '2027-12-24',
      name: 'Christmas Eve',
      optional: true,
    });
    const page = await open('', employee);
    const openHolidays = () => button(page, /May Day/).click();
    const seeLastList = async () => {
      await see(page, 'Christmas Eve');
      await see(page, /Last updated 1 Mar 2027, 09:\d\d/);
    };
    await openHolidays();
    await see(page, 'Christmas Eve');
    await page.goBack();
    await page.context().setOffline(true);
    await openHolidays();
    await seeLastList();
    await picture(page, 'holidays-offline');

    // A restart: the browser can fetch the app's own files, and nothing else.
    await page.waitForFunction(() =>
      localStorage.getItem('hrms.memory').includes('Christmas Eve'),
    );
    await page.route(
      ({pathname}) => !pathname.startsWith('/app/'),
      (route) => route.abort(),
    );
    await page.context().setOffline(false);
    await page.reload();
    await seeLastList();
  });
});
