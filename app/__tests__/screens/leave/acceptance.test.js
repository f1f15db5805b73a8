import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {foundTeam} from '../../../../server/test/support/company';
import {JPEG, pdf} from '../../../../server/test/support/files';
import {fill, openApp, press, see, useServer} from '../../support/app';
import {device} from '../../support/device';
import {network, requests} from '../../support/network';

const server = useServer();
let team;

beforeEach(async () => {
  await server.setClock('2027-03-01T08:00:00Z');
  team = await foundTeam(server);
});

const addType = () =>
  team.admin.ok.post('/leave-types', {name: 'Annual', yearlyQuota: 12});

const addMayDay = () =>
  team.admin.ok.post('/holidays', {date: '2027-05-01', name: 'May Day'});

async function uploadMarch() {
  await openApp({as: team.admin, at: 'payslips/upload'});
  await press(/^Employee:/);
  await press(/Eli Roth/);
  device.pickedDocument = {
    name: 'march.pdf',
    type: 'application/pdf',
    bytes: pdf('March'),
  };
  await press('Choose PDF');
  await see('march.pdf');
  await press('Upload payslip');
  await see('March 2027: payslip uploaded for Eli Roth');
}

const remembered = (route) =>
  waitFor(async () =>
    expect(await AsyncStorage.getItem('hrms.memory')).toContain(route),
  );

test('11 Payslip: March is listed, and a tap opens the share sheet with the PDF', async () => {
  await uploadMarch();
  await openApp({as: team.employee, at: 'payslips'});
  await press(/March 2027/);
  await waitFor(() => expect(device.shared).toHaveLength(1));
  const [{url, type, bytes}] = device.shared;
  expect(url).toMatch(/^file:.*\/payslip-2027-03\.pdf$/);
  expect(type).toBe('application/pdf');
  expect(bytes.equals(pdf('March'))).toBe(true);
});

test('12 Offline list: in airplane mode Holidays shows its last list with "Last updated"', async () => {
  await addMayDay();
  await openApp({as: team.employee, at: 'holidays'});
  await see('May Day');
  expect(screen.queryByText(/Last updated/)).toBeNull();
  await act(async () => device.setOnline(false));
  await see(/Last updated 1 Mar 2027, 09:\d\d/);
  await see('May Day');

  await team.admin.ok.post('/holidays', {
    date: '2027-12-25',
    name: 'Christmas',
  });
  await act(async () => device.setOnline(true));
  await see('Christmas');
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

async function askForLeave() {
  const {id: leaveTypeId} = await addType();
  await team.employee.ok.post('/leave-requests', {
    leaveTypeId,
    startDate: '2027-03-08',
    endDate: '2027-03-10',
  });
}

test.each([
  {
    at: 'holidays',
    who: 'employee',
    words: 'May Day',
    fillList: addMayDay,
    route: 'listHolidays',
  },
  {
    at: 'leave',
    who: 'employee',
    words: '8 Mar – 10 Mar 2027',
    fillList: askForLeave,
    route: 'listLeaveRequests',
  },
  {
    at: 'approvals?tab=leave',
    who: 'manager',
    words: 'Annual · 3 days',
    fillList: askForLeave,
    route: 'listPendingLeave',
  },
  {
    at: 'leave-types',
    who: 'admin',
    words: '12 days a year',
    fillList: addType,
    route: 'listLeaveTypes',
  },
  {
    at: 'payslips',
    who: 'employee',
    words: 'March 2027',
    fillList: uploadMarch,
    route: 'listPayslips',
  },
])(
  '$at shows its last data after a restart with no network',
  async ({at, who, words, fillList, route}) => {
    await fillList();
    await openApp({as: team[who], at});
    await see(words);
    await remembered(route);
    device.online = false;
    await openApp({at});
    await see(words);
    await see(/Last updated 1 Mar 2027/);
  },
);

test('F1 a HEIC photo is sent as JPEG, once, though the first request is lost', async () => {
  await addType();
  await openApp({as: team.employee, at: 'leave/apply'});
  await press(/^Dates:/);
  await press(/, 8 March/, 'checkbox');
  await press('Done');
  await fill({Reason: 'Dentist'});
  device.pickedPhoto = {name: 'IMG_0042.HEIC', type: 'image/heic', bytes: JPEG};
  await press('Choose photo');
  await see('photo.jpg');
  // These options are what has the library scale the photo and encode it again.
  expect(device.pickers[0].maxWidth).toBeLessThan(4000);
  expect(device.pickers[0].quality).toBeLessThan(1);

  network.loses = (line) => line === 'POST /leave-requests';
  await press('Submit request');
  await see(/so far this is not saved/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Dentist');
  network.loses = () => false;
  await press('Submit request');
  await see('Leave request sent');
  expect(requests.filter((line) => line === 'POST /files')).toHaveLength(1);
  expect((await team.employee.ok.get('/leave-requests')).items).toMatchObject([
    {reason: 'Dentist', days: 1, attachmentMime: 'image/jpeg'},
  ]);
});
