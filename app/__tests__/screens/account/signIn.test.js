import {screen} from '@testing-library/react-native';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {foundCompany, PASSWORD} from '../../../../server/test/support/company';
import {fill, openApp, press, see, useServer} from '../../support/app';
import {device} from '../../support/device';

const server = useServer();

test('a server with no organisation leads to creating one', async () => {
  await openApp({server});
  await see('No organisation here yet');
  await press('Create organisation');
  await see('Your admin account');
});

test('a fresh install asks for the server, then signs in to it', async () => {
  const {email} = (await foundCompany(server)).employee;
  await openApp();
  await fill({'Invite link or server address': ` ${server.url}/app/ `});
  await press('Continue');
  await fill({'Work email': email, Password: PASSWORD});
  await press('Sign in');
  expect(await screen.findByRole('link', {name: 'Home'})).toBeOnTheScreen();
});

test('an unreachable server is said beside the button, and the form keeps its input', async () => {
  await openApp({server});
  device.online = false;
  await fill({'Work email': 'ada@example.com', Password: PASSWORD});
  await press('Sign in');
  await see(/The server cannot be reached/);
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(
    'ada@example.com',
  );
});

test.each([404, 200])(
  "another site's address, answering %i, is not taken as the server",
  async (status) => {
    const site = createServer((_request, response) =>
      response.writeHead(status, {connection: 'close'}).end('{"ok":true}'),
    );
    await once(site.listen(0, '127.0.0.1'), 'listening');
    await openApp();
    await fill({
      'Invite link or server address': `http://127.0.0.1:${site.address().port}`,
    });
    await press('Continue');
    await see(/No Hrms server answers/).finally(() => site.close());
  },
);
