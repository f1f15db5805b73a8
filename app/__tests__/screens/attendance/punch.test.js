import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {foundCompany, hire} from '../../../../server/test/support/company';
import {
  MONDAY,
  mondayTeam,
  OFFICE,
  punch,
  punchesOf,
  TUESDAY,
  turnClock,
  work,
} from '../../../../server/test/support/workweek';
import {openApp, press, see, useServer} from '../../support/app';
import {device} from '../../support/device';
import {network, requests} from '../../support/network';

const OFFLINE = 'No connection — punch not recorded, try again';

const server = useServer();
const button = (name) => screen.getByRole('button', {name});

beforeEach(() => {
  device.location.position = {...OFFICE, accuracyM: 10};
});

afterEach(() => jest.restoreAllMocks());

async function openHome(employee, status = 'Not punched') {
  const app = await openApp({as: employee});
  await see(status);
  return app;
}

test('P6 a double tap makes one punch, never an "in" and then an "out"', async () => {
  const {employee} = await mondayTeam(server);
  await openHome(employee);
  fireEvent.press(button('Punch In'));
  fireEvent.press(button('Punch In'));
  await see(/Punched in at/);
  // A quick server answers between the two taps of a slow thumb.
  fireEvent.press(button('Punch Out'));
  await waitFor(() => expect(button('Punch Out')).toBeEnabled());
  expect(await punchesOf(employee)).toMatchObject([{type: 'in'}]);

  await press('Punch Out');
  await see(/Punched out at/);
  await see('Out');
});

test("a punch is one request, although the server's push tells of it too", async () => {
  const {employee} = await mondayTeam(server);
  const {push} = await openHome(employee);
  await waitFor(() => expect(requests).toContain('POST /devices'));
  requests.length = 0;
  await press('Punch In');
  await waitFor(() => expect(requests).toContain('POST /punches'));
  await push({kind: 'punch', refId: employee.id});
  await see(/In since/);
  await waitFor(() => expect(button('Punch Out')).toBeEnabled());
  expect(requests).toEqual(['POST /punches']);
});

test('P8 while no location comes the button is locked, and then one punch goes without it', async () => {
  const {employee} = await mondayTeam(server);
  device.location.position = null;
  await openHome(employee);
  await press('Punch In');
  await see('Finding your location…');
  expect(button('Punch In')).toBeBusy();
  await press('Punch In');
  await see(/Your position was not found in time/);
  expect(await punchesOf(employee)).toMatchObject([{lat: null, offSite: true}]);
});

test('with location denied the punch is recorded and flagged, and the settings are offered', async () => {
  const {employee} = await mondayTeam(server);
  device.location.permission = 'blocked';
  await openHome(employee);
  await press('Punch In');
  await see(/Off-site: no location was shared/);
  expect(button('Open settings')).toBeOnTheScreen();
});

test('P7 with no office, a punch without a location is not flagged', async () => {
  const {employee} = await mondayTeam(server, {geofence: null});
  device.location.permission = 'blocked';
  await openHome(employee);
  await press('Punch In');
  await see(/Punched in at/);
  expect(screen.queryByText(/Off-site|flag/)).toBeNull();
});

test('offline a punch is refused and never queued', async () => {
  const {employee} = await mondayTeam(server);
  await openHome(employee);
  device.setOnline(false);
  await press('Punch In');
  await see(OFFLINE);
  await see(/Last updated/);
  device.setOnline(true);
  await waitFor(() => expect(screen.queryByText(/Last updated/)).toBeNull());
  expect(await punchesOf(employee)).toEqual([]);

  await press('Punch In');
  await see(/Punched in at/);
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

describe('P6 after a timeout', () => {
  async function timeOut() {
    const {employee} = await mondayTeam(server);
    await openHome(employee);
    await server.setDelay(20_000);
    network.timeScale = 0.1;
    await press('Punch In');
    await see(OFFLINE);
    await see(/Last updated/);
    await server.setDelay(0);
    network.timeScale = 1;
    return employee;
  }

  test('the next read shows that the punch did arrive', async () => {
    await timeOut();
    await press('Try again');
    await see(/your punch did arrive/);
    expect(button('Punch Out')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE)).toBeNull();
  });

  test('another try gives the first punch, not a refusal or a second', async () => {
    const employee = await timeOut();
    await press('Punch In');
    await see(/Punched in at/);
    await see(/In since/);
    expect(await punchesOf(employee)).toHaveLength(1);
  });
});

test('P1 a punch from another device refuses this one, and Home catches up', async () => {
  const {employee} = await mondayTeam(server);
  await openHome(employee);
  await punch(employee, 'in');
  await press('Punch In');
  await see(/You are already punched in/);
  await see(/In since/);
});

test('P5 in Kolkata a slow phone set to Dubai shows 10:30 everywhere, also when restarted offline', async () => {
  await server.setClock('2027-03-01T04:50:00Z');
  const employee = await hire(
    await foundCompany(server, {timeZone: 'Asia/Kolkata'}),
  );
  const resolved = Intl.DateTimeFormat().resolvedOptions();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({...resolved, timeZone: 'Asia/Dubai'});
  const realNow = Date.now;
  const behind = realNow() - Date.parse('2027-03-01T04:15:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() - behind);
  await server.setClock('2027-03-01T05:00:05Z');

  await openHome(employee);
  await see('10:30');
  await press('Punch In');
  await see('Punched in at 10:30');
  await see('In since 10:30');
  await press('History', 'link');
  await press(/^Mon 1 Mar/);
  await see('Punch-in');
  await see('10:30');

  device.setOnline(false);
  await openApp({server});
  await see('In since 10:30');
  await see(/^10:3\d$/);
});

test("the hours run on by the server's clock", async () => {
  const {employee} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00', '12:00', '12:30']);
  await server.setClock(`${MONDAY}T13:59:55+01:00`);
  await openHome(employee, 'In since 12:30');
  await see('4 h 30 min');
  await see('14:00');
});

test('P4 after midnight Home offers both "Punch Out" and a new day, which leaves Monday to correct', async () => {
  const {employee} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['18:00']);
  await turnClock(server, TUESDAY, '08:00');
  await openHome(employee, 'In since 18:00');
  expect(button('Punch Out')).toBeOnTheScreen();
  await press('I forgot: start a new day');
  await see('In since 08:00');
  await see('No punch-out on Mon 1 Mar');
  expect(screen.queryByText('I forgot: start a new day')).toBeNull();
});

test('P11 a push tells Home that today is approved, and it offers a correction instead of a punch', async () => {
  const {employee, manager} = await mondayTeam(server);
  await work(server, employee, MONDAY, ['09:00', '17:30']);
  const {push} = await openHome(employee, 'Out');
  const [{id}] = (await manager.ok.get('/approvals/attendance')).items;
  await manager.ok.post(`/attendance-days/${id}/decision`, {
    status: 'approved',
  });
  await push({kind: 'day_approved', refId: id});
  await see(/Today is approved/);
  expect(button('Request correction')).toBeOnTheScreen();
  expect(screen.queryByText('Punch In')).toBeNull();

  await press('Inbox, 1 unread');
  await press(/Mia Holm approved your hours/);
  await see('510 min');
  await waitFor(async () =>
    expect((await employee.ok.get('/home')).unread).toBe(0),
  );
});

test('R1 a new admin sees the first steps, and that nobody can approve their days', async () => {
  await openHome(await foundCompany(server));
  await see('Add people');
  await see(/until you have a manager or there is a second admin/);
  await press(/Set an office/);
  await see('Add office');
});
