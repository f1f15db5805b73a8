import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {writeFileSync} from 'node:fs';
import {request} from 'services/api/client';
import {TIMEOUT_MS} from 'services/api/http';
import {currentTokens} from 'services/api/tokens';
import {createClient} from '../../../server/test/support/client';
import {
  foundCompany,
  hire,
  PASSWORD,
} from '../../../server/test/support/company';
import {fill, openApp, press, see, useServer} from '../support/app';
import {device} from '../support/device';
import {network, requests} from '../support/network';

const server = useServer();
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const refreshes = () =>
  requests.filter((line) => line === 'POST /auth/refresh');
const atSignIn = () => screen.findByRole('heading', {name: 'Sign in'});

/** Opens the menu screen, and waits until the app has nothing left to ask. */
async function openAs(person) {
  await openApp({as: person, at: 'more'});
  await see('Alder Works');
  await request('getMe', {});
}

test('A5 calls that find their token expired share one refresh, and all succeed', async () => {
  const admin = await foundCompany(server);
  await openAs(admin);
  await server.setClock(Date.now() + 16 * MINUTE);
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => request('getMe', {})),
  );
  expect(replies.map(({id}) => id)).toEqual(Array(4).fill(admin.id));
  expect(refreshes()).toHaveLength(1);
  expect(JSON.parse(await AsyncStorage.getItem('hrms.tokens'))).toEqual(
    currentTokens(),
  );
});

test('A5 a refresh that fails for lack of network signs nobody out', async () => {
  const admin = await foundCompany(server);
  await openAs(admin);
  await server.setClock(Date.now() + 16 * MINUTE);
  network.loses = (line) => line === 'POST /auth/refresh';
  await expect(request('getMe', {})).rejects.toMatchObject({offline: true});
  network.loses = () => false;
  expect((await request('getMe', {})).id).toBe(admin.id);
});

test('A5 after 60 days away, one refresh is tried and the person is asked to sign in', async () => {
  await openAs(await foundCompany(server));
  await server.setClock(Date.now() + 61 * DAY);
  await expect(request('getMe', {})).rejects.toMatchObject({status: 401});
  await see(/You have been signed out/);
  expect(refreshes()).toHaveLength(1);
});

test('A6 a deactivated person is signed out at their next call, and told why', async () => {
  const admin = await foundCompany(server);
  const employee = await hire(admin);
  await openAs(employee);
  await admin.ok.post(`/employees/${employee.id}/deactivate`, {});
  await expect(request('getMe', {})).rejects.toMatchObject({status: 403});
  await see(/This account has been deactivated/);
});

test('A6 any other refusal, a wrong current password included, leaves the person signed in', async () => {
  const employee = await hire(await foundCompany(server));
  await openAs(employee);
  await expect(request('listEmployees', {query: {}})).rejects.toMatchObject({
    message: 'You are not allowed to do this.',
  });
  const body = {current: 'not my password', password: 'walnut harbour violin'};
  await expect(request('changePassword', {body})).rejects.toMatchObject({
    code: 'wrong_password',
  });
  expect(refreshes()).toHaveLength(0);
  expect((await request('getMe', {})).id).toBe(employee.id);
});

test('A7 signing out ends the sign-in on the server, and removes tokens, lists and downloads', async () => {
  await openAs(await foundCompany(server));
  const {accessToken} = currentTokens();
  writeFileSync(
    `${device.folder(`cache/${crypto.randomUUID()}`)}/March.pdf`,
    '%PDF',
  );
  await press('Sign out');
  await atSignIn();
  const old = createClient(server.url, undefined, {
    authorization: `Bearer ${accessToken}`,
  });
  await waitFor(async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual(['hrms.server']);
    expect(device.cachedFiles()).toEqual([]);
    expect((await old.get('/me')).status).toBe(401);
  });
});

test('A7 a sign-out that was cut short is finished at the next start', async () => {
  await openAs(await foundCompany(server));
  screen.unmount();
  await AsyncStorage.removeItem('hrms.tokens');
  await openApp();
  await atSignIn();
  expect(await AsyncStorage.getAllKeys()).toEqual(['hrms.server']);
});

test('A7 the next person on a phone sees nothing of the last, even after an offline sign-out', async () => {
  const next = await foundCompany(server, {
    name: 'Cedar Mills',
    admin: {name: 'Kit Sato'},
  });
  await openAs(await foundCompany(server));
  device.setOnline(false);
  await press('Sign out');
  await atSignIn();
  network.loses = (line) => line === 'GET /home';
  device.setOnline(true);
  await fill({'Work email': next.employee.email, Password: PASSWORD});
  await press('Sign in');
  await see('This could not be loaded');
  await press(/More/, 'link');
  await see('Kit Sato');
  expect(screen.queryByText(/Alder Works|Ada Lind/)).not.toBeOnTheScreen();
});

test('A10 a call that someone asked for before a change of person is not sent', async () => {
  const admin = await foundCompany(server);
  await openAs(await hire(admin));
  const body = {type: 'in'};
  await expect(
    request('punch', {body}, {signedInAs: admin.id}),
  ).rejects.toMatchObject({status: 401});
  expect(requests).not.toContain('POST /punches');
  await expect(request('getMe', {})).resolves.toBeDefined();
});

test('a call that gets no reply in 15 seconds counts as no connection', async () => {
  await openAs(await foundCompany(server));
  network.timeScale = 0.001;
  await server.setDelay(2000);
  expect(TIMEOUT_MS).toBe(15_000);
  await expect(request('getMe', {})).rejects.toMatchObject({offline: true});
  await expect(
    request('getMe', {}, {timeoutMs: 60_000_000}),
  ).resolves.toBeDefined();
});
