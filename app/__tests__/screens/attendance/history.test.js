import {screen, within} from '@testing-library/react-native';
import {
  MONDAY,
  mondayTeam,
  TUESDAY,
  turnClock,
  WEDNESDAY,
  work,
} from '../../../../server/test/support/workweek';
import {openApp, press, see, useServer} from '../../support/app';
import {device} from '../../support/device';

const server = useServer();

test('the calendar names each status, and its totals and week add up', async () => {
  const {employee} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00', '17:30']);
  await work(server, employee, TUESDAY, ['09:00', '13:00'], {lat: 48, lng: 11});
  await work(server, employee, WEDNESDAY, ['09:00']);
  await turnClock(server, '2027-03-05', '08:00');
  await openApp({as: employee, at: 'history'});
  for (const name of [
    'Mon 1 Mar, Present',
    'Tue 2 Mar, Half day, Off-site',
    'Wed 3 Mar, Incomplete',
    'Thu 4 Mar, Absent',
    'Fri 5 Mar, today',
    'Sat 6 Mar, Weekend',
  ]) {
    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  }
  await see('Present 1');
  await see('750 min');
  expect(screen.getByLabelText('Tue 2 Mar: 4 h')).toBeOnTheScreen();

  await press(/^Wed 3 Mar, /);
  await see('No punch-out');
  await press('Request correction');
  const type = await screen.findByLabelText('Missed punch');
  expect(within(type).getByRole('radio', {name: 'Punch-out'})).toBeChecked();
});

test('P13 after the organisation has moved, a past day shows the times it was worked at', async () => {
  const {admin, employee} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00', '17:30']);
  await admin.ok.patch('/organisation', {timeZone: 'Asia/Tokyo'});
  await turnClock(server, WEDNESDAY, '08:00');
  await openApp({as: employee, at: 'history'});
  await press(/^Mon 1 Mar, /);
  expect(await screen.findByText('09:00')).toBeOnTheScreen();
  expect(screen.getByText('17:30')).toBeOnTheScreen();
});

test('a week that begins in the month before shows those days too', async () => {
  const {employee} = await mondayTeam(server);
  await server.setClock('2027-03-31T09:00:00+02:00');
  await employee.ok.post('/punches', {type: 'in'});
  await server.setClock('2027-03-31T15:00:00+02:00');
  await employee.ok.post('/punches', {type: 'out'});
  await openApp({as: employee, at: 'history?month=2027-04'});
  expect(await screen.findByLabelText('Wed 31 Mar: 6 h')).toBeOnTheScreen();
});

test("a manager opens a report's month and can decide a day, but not correct it", async () => {
  const {employee, manager} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00', '17:30']);
  await openApp({as: manager, at: `history?employeeId=${employee.id}`});
  await see('Eli Roth');
  await press(/^Mon 1 Mar, /);
  await see('Awaiting approval');
  expect(screen.queryByText('Request correction')).toBeNull();
  await press('Approve');
  await see('Approved');
});

test("E13 an employee is not shown someone else's month", async () => {
  const {employee, manager} = await mondayTeam(server);
  await openApp({as: employee, at: `history?employeeId=${manager.id}`});
  await see('This could not be loaded');
});

test('offline the month shows as it was last read', async () => {
  const {employee} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00', '17:30']);
  await openApp({as: employee, at: 'history'});
  await see('Present 1');
  device.setOnline(false);
  await see(/Last updated/);
  await press(/^Mon 1 Mar, /);
  await see('17:30');
});

test('an address with no real date says so', async () => {
  await openApp({
    as: (await mondayTeam(server)).employee,
    at: 'history/2027-02-30',
  });
  await see('There is no such day');
});
