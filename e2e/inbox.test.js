import {test} from 'vitest';
import {foundLeaveTeam} from './support/leave.js';
import {button, heading, inspect, see} from './support/page.js';
import {DESK, useSite} from './support/site.js';

const site = useSite({mail: false});

test('a notice says whose request it was, and how many days were approved', async () => {
  const {admin, manager, employee, annual} = await foundLeaveTeam(site);
  for (const day of ['01', '02', '03']) {
    await site.server.setClock(`2027-03-${day}T09:00:00Z`);
    await employee.ok.post('/punches', {type: 'in'});
    await employee.ok.post('/punches', {type: 'out'});
  }
  await site.server.setClock('2027-03-05T09:00:00Z');
  const {items} = await manager.ok.get('/approvals/attendance');
  await manager.ok.post('/attendance-days/bulk-approve', {
    ids: items.map(({id}) => id),
  });
  const {id} = await admin.ok.post('/leave-requests', {
    employeeId: employee.id,
    leaveTypeId: annual.id,
    startDate: '2027-03-08',
    endDate: '2027-03-09',
    reason: 'Called in',
  });
  await manager.ok.post(`/leave-requests/${id}/decision`, {
    status: 'rejected',
    comment: 'Stocktake',
  });

  const office = await site.open('inbox', {as: admin, width: DESK});
  await see(office, 'Mia Holm rejected leave from Mon 8 Mar for Eli Roth.');
  await inspect(office, 'inbox-admin');

  const page = await site.open('inbox', {as: employee});
  await see(page, 'Ada Lind applied for leave from Mon 8 Mar for you.');
  await see(page, 'Mia Holm rejected your request for leave from Mon 8 Mar.');
  await inspect(page, 'inbox-employee');
  await button(page, /your hours of 3 days: 1 Mar – 3 Mar 2027/).click();
  await heading(page, 'History').waitFor();
  await see(page, 'March 2027');
});
