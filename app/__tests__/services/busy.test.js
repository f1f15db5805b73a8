import {once} from 'node:events';
import {createServer} from 'node:http';
import {send} from 'services/api/http';
import {requests} from '../support/network';

const BUSY = {code: 'caller_busy', message: 'Busy.', retryAfterSeconds: 0.02};
const SIGN_IN = {body: {email: 'ada@example.com', password: 'long enough'}};

let server;
afterEach(() => server.close().closeAllConnections());

/** A server that refuses so many calls with 429, and answers the rest. */
async function refusing(times, refusal) {
  server = createServer((_, response) => {
    const refused = requests.length <= times;
    response.writeHead(refused ? 429 : 200);
    response.end(JSON.stringify(refused ? refusal : {done: true}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {origin: `http://127.0.0.1:${server.address().port}`};
}

test('a busy server is tried again until it answers', async () => {
  const options = await refusing(5, BUSY);
  expect(await send('login', SIGN_IN, options)).toEqual({done: true});
  expect(requests).toHaveLength(6);
});

test('one that stays busy is given up on, in its own words', async () => {
  const options = await refusing(Infinity, BUSY);
  await expect(
    send('getMe', {}, {...options, busyForMs: 200}),
  ).rejects.toMatchObject({status: 429, message: 'Busy.'});
});

test('a lockout or a quota is not tried again', async () => {
  const options = await refusing(1, {code: 'too_often', message: 'Wait.'});
  await expect(send('login', SIGN_IN, options)).rejects.toThrow('Wait.');
  expect(requests).toHaveLength(1);
});

test('P6 a punch is not sent again after its deadline', async () => {
  const options = await refusing(1, {...BUSY, retryAfterSeconds: 5});
  await expect(
    send('punch', {body: {type: 'in'}}, {...options, busyForMs: 4000}),
  ).rejects.toThrow('Busy.');
  expect(requests).toHaveLength(1);
});
