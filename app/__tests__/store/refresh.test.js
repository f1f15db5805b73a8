import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {foundCompany} from '../../../server/test/support/company';
import {openApp, press, see, useServer} from '../support/app';
import {device} from '../support/device';
import {network, requests} from '../support/network';

const server = useServer();

const countOf = (wanted) => requests.filter((line) => line === wanted).length;

/** The menu screen shows the organisation's name, which the server then changes. */
async function openThenRename() {
  const admin = await foundCompany(server);
  const app = await openApp({as: admin, at: 'more'});
  await see('Alder Works');
  await admin.ok.patch('/organisation', {name: 'Alder & Ash'});
  return {admin, ...app};
}

test('the app starts with one request for Home, and registers its push token', async () => {
  await openApp({as: await foundCompany(server)});
  await press(/More/, 'link');
  await see('Alder Works');
  expect(countOf('GET /home')).toBe(1);
  expect(countOf('POST /devices')).toBe(1);
});

test('what is on screen is read again when a push arrives', async () => {
  const {push, admin} = await openThenRename();
  await push({kind: 'organisation_changed', refId: admin.employee.orgId});
  await see('Alder & Ash');
});

test('a push of a kind that this version does not know refreshes too', async () => {
  const {push, admin} = await openThenRename();
  await push({kind: 'from_a_newer_server', refId: admin.id});
  await see('Alder & Ash');
});

test('it is read again on the return to a screen', async () => {
  await openThenRename();
  await press(/Home/, 'link');
  await press(/More/, 'link');
  await see('Alder & Ash');
});

test('it is read again on the return to the app', async () => {
  AppState.addEventListener.mockClear();
  await openThenRename();
  AppState.addEventListener.mock.calls
    .filter(([event]) => event === 'change')
    .forEach(([, listener]) => listener('active'));
  await see('Alder & Ash');
});

test('it is read again when the network comes back', async () => {
  await openThenRename();
  device.setOnline(false);
  device.setOnline(true);
  await see('Alder & Ash');
});

test('a morning rush of 200 punches is a few requests, and the last change is not missed', async () => {
  const {push, admin} = await openThenRename();
  for (let punch = 0; punch < 200; punch++) {
    await push({kind: 'punch', refId: admin.id});
  }
  await admin.ok.patch('/organisation', {name: 'After the rush'});
  await push({kind: 'punch', refId: admin.id});
  await see('After the rush');
  expect(countOf('GET /home')).toBeLessThan(10);
});

test('a push token that could not be stored is sent again later', async () => {
  network.loses = (line) => line === 'POST /devices';
  await openThenRename();
  network.loses = () => false;
  await press(/Home/, 'link');
  await waitFor(() => expect(countOf('POST /devices')).toBe(2));
});

test('after a restart with no network, Home shows its last data and says how old that is', async () => {
  await openApp({as: await foundCompany(server)});
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('hrms.memory')).toContain('getHome'),
  );
  device.online = false;
  await openApp();
  await see(/^Last updated \d+ \w+ \d{4}, \d\d:\d\d$/);
  expect(screen.queryByText('This could not be loaded')).not.toBeOnTheScreen();

  device.setOnline(true);
  await waitFor(() =>
    expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen(),
  );
});

test('a kept reply that no longer fits the contract is not shown', async () => {
  await openApp({as: await foundCompany(server)});
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('hrms.memory')).toContain('getHome'),
  );
  screen.unmount();
  const memory = await AsyncStorage.getItem('hrms.memory');
  await AsyncStorage.setItem(
    'hrms.memory',
    memory.replace('"today":', '"old":'),
  );
  device.online = false;
  await openApp();
  await see('This could not be loaded');
});
