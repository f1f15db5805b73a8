import {screen, waitFor} from '@testing-library/react-native';
import {
  MONDAY,
  mondayTeam,
  TUESDAY,
  turnClock,
  work,
} from '../../../../server/test/support/workweek';
import {fill, openApp, press, see, useServer} from '../../support/app';

const server = useServer();

const askFor = (person, extra) =>
  person.ok.post('/corrections', {
    date: MONDAY,
    type: 'out',
    time: '18:00',
    reason: 'Forgot',
    ...extra,
  });

async function forgottenMonday() {
  const team = await mondayTeam(server);
  await work(server, team.employee, MONDAY, ['09:00']);
  await turnClock(server, TUESDAY, '09:00');
  return team;
}

test('a push brings a new request to the manager, who must say why when rejecting it', async () => {
  const {employee, manager} = await forgottenMonday();
  const {push} = await openApp({as: manager, at: 'approvals?tab=corrections'});
  await see('Nothing to decide');
  const {id} = await askFor(employee);
  await push({kind: 'correction_requested', refId: id});
  await press(/Eli Roth/);
  await press('Reject');
  await fill({Comment: '   '});
  await press('Confirm rejection');
  await screen.findAllByRole('alert');
  expect((await employee.ok.get(`/corrections/${id}`)).status).toBe('pending');

  await fill({Comment: 'You left at 16:00'});
  await press('Confirm rejection');
  await see('Nothing to decide');
  expect(await employee.ok.get(`/corrections/${id}`)).toMatchObject({
    status: 'rejected',
    comment: 'You left at 16:00',
  });
});

test('R2 whoever decides second is told so, and sees the first decision', async () => {
  const {admin, employee, manager} = await forgottenMonday();
  const {id} = await askFor(employee);
  await openApp({as: manager, at: `corrections/${id}`});
  await see('Approve');
  await admin.ok.post(`/corrections/${id}/decision`, {
    status: 'rejected',
    comment: 'No',
  });
  await press('Approve');
  await see('This is no longer pending.');
  await see('Rejected by');
});

test('the owner can cancel a pending request, and never decide it', async () => {
  const {manager} = await forgottenMonday();
  await askFor(manager);
  await openApp({as: manager, at: 'corrections'});
  await press(/Punch-out at 18:00/);
  await press('Cancel request');
  expect(screen.queryByText('Approve')).toBeNull();
  await press('Yes, cancel it');
  await see('Cancelled');
});

test('P12 bulk approval says what it skipped, and why', async () => {
  const {admin, employee, manager} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00', '17:30']);
  await work(server, employee, TUESDAY, ['09:00', '17:30']);
  await openApp({as: manager, at: 'approvals'});
  await press('Select all', 'checkbox');
  const [{id}] = (await admin.ok.get('/approvals/attendance')).items;
  await admin.ok.post(`/attendance-days/${id}/decision`, {
    status: 'rejected',
    comment: 'No',
  });
  await press('Approve 2 days');
  await see('1 day approved, 1 skipped');
  await see('Eli Roth · Mon 1 Mar');
  await see('This is no longer pending.');
});

test('P12 a ticked day that changes is no longer ticked', async () => {
  const {employee, manager} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00', '17:30']);
  const {push} = await openApp({as: manager, at: 'approvals'});
  await press('Select all', 'checkbox');
  await see('Approve 1 day');
  await work(server, employee, MONDAY, ['18:00', '20:00']);
  await push({kind: 'punch', refId: employee.id});
  await see(/10 h 30 min/);
  await waitFor(() => expect(screen.queryByText('Approve 1 day')).toBeNull());
});
