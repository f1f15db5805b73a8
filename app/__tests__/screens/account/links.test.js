import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {
  addEmployee,
  foundCompany,
  PASSWORD,
} from '../../../../server/test/support/company';
import {fill, openApp, press, see, useServer} from '../../support/app';
import {requests} from '../../support/network';

const server = useServer();
const otherServer = useServer();
const ADDRESS = 'Invite link or server address';

async function inviteOn(where) {
  const admin = await foundCompany(where, {name: 'Cedar Mills'});
  const {id} = await addEmployee(admin);
  return {admin, id, ...(await admin.ok.post(`/employees/${id}/invite`))};
}

async function accept(label = 'New password', button = 'Accept invite') {
  await fill({[label]: PASSWORD});
  await press(button);
  await press(/More|Más/, 'link');
  await see('Cedar Mills');
}

const storedServer = async () =>
  JSON.parse(await AsyncStorage.getItem('hrms.server'));
const handOver = (origin, code) =>
  `invite?server=${encodeURIComponent(origin)}&code=${code}`;

async function asReleaseBuild(work) {
  globalThis.__DEV__ = false;
  await work().finally(() => (globalThis.__DEV__ = true));
}

test('a pasted invite link fills in the server and the code', async () => {
  const {code} = await inviteOn(server);
  await openApp();
  await fill({[ADDRESS]: `${server.url}/app/invite#code=${code}`});
  await press('Continue');
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(code);
  await accept();
});

test('A4 a typed code is taken in any case and spacing, and the chosen language stays', async () => {
  const {admin, id, code} = await inviteOn(server);
  await openApp({server});
  await press('I have an invite code');
  await fill({'Invite code': code.toLowerCase().replace(/-/g, ' ')});
  await press('Español');
  await accept('Contraseña nueva', 'Aceptar invitación');
  expect((await admin.ok.get(`/employees/${id}`)).language).toBe('es');
});

test('a wrong code and a common password each get their message', async () => {
  const {code} = await inviteOn(server);
  await openApp({server, at: 'invite'});
  await fill({'Invite code': 'WRONG', 'New password': PASSWORD});
  await press('Accept invite');
  await see(/This code is wrong/);
  await fill({'Invite code': code, 'New password': '1234567890'});
  await press('Accept invite');
  await see(/This password is too common/);
});

test('a link to another server says so, and changes nothing until its invite is accepted', async () => {
  const {code} = await inviteOn(otherServer);
  await openApp({
    as: await foundCompany(server),
    at: handOver(otherServer.url, code),
  });
  await see(`This link leads to ${otherServer.url}`);
  await see(/signs Ada Lind out/);
  expect(await storedServer()).toBe(server.url);
  await accept();
  expect(await storedServer()).toBe(otherServer.url);
});

test('a link opens on a fresh install, which has no server yet', async () => {
  const {code} = await inviteOn(server);
  await openApp({at: handOver(server.url, code)});
  await accept();
  expect(await storedServer()).toBe(server.url);
});

test('a release build refuses a typed http:// address before any request', async () => {
  await openApp();
  await fill({[ADDRESS]: server.url});
  await asReleaseBuild(async () => {
    await press('Continue');
    await see('Use an address that starts with https://.');
  });
  expect(requests).toEqual([]);
});

test('a link whose server is no plain address offers no form', async () => {
  await openApp({
    server,
    at: handOver('https://hr.example.com@127.0.0.1', 'CODE'),
  });
  await see(/does not lead to a secure server/);
  expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen();
});
