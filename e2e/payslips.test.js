import {expect, test} from 'vitest';
import {hire} from '../server/test/support/company.js';
import {pdf} from '../server/test/support/files.js';
import {chooseFile, foundLeaveTeam} from './support/leave.js';
import {button, inspect, see} from './support/page.js';
import {DESK, PHONE, useSite} from './support/site.js';

const site = useSite({mail: false});

test.each([PHONE, DESK])(
  'F3 at %i px, a payslip that went to the wrong person is deleted',
  async (width) => {
    const {admin} = await foundLeaveTeam(site);
    const ben = await hire(admin, {name: 'Ben Ode'});
    const bensPage = await site.open('payslips', {as: ben});
    const page = await site.open('payslips/upload', {as: admin, width});
    await button(page, /^Employee:/).click();
    await button(page, /Ben Ode/).click();
    await chooseFile(page, 'Choose PDF', 'eve.pdf', pdf('Eve'));
    await button(page, 'Upload payslip').click();
    await button(bensPage, /^March 2027/).waitFor();
    expect(await button(bensPage, /^Delete/).count()).toBe(0);

    await button(page, 'See the payslips of Ben Ode').waitFor();
    await inspect(page, `payslip-uploaded-${width}`);
    await button(page, 'See the payslips of Ben Ode').click();
    await button(page, 'Delete payslip: March 2027').click();
    await see(page, 'Delete this payslip?');
    await inspect(page, `payslip-delete-${width}`);
    await button(page, 'Delete').click();
    await see(page, 'March 2027: payslip deleted for Ben Ode');
    await see(bensPage, 'No payslips yet');
    expect((await ben.ok.get('/payslips')).items).toEqual([]);
  },
);
