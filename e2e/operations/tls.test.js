import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import WebSocket from 'ws';
import {selfSigned} from '../../server/test/support/certificate.js';
import {organisationForm} from '../../server/test/support/company.js';
import {freePort} from '../../server/test/support/ports.js';
import {postJson, rawRequest} from '../../server/test/support/raw.js';
import {ROOT, operator, scratchFolder} from './support/command.js';

const setupCodeOf = ({log}) => /#code=([\w-]+)/.exec(log)[1];

/** What the app does, over TLS that only `ca` vouches for. */
async function expectWorkingOverTls(url, ca, setupCode) {
  const trust = {ca, family: 4};
  const page = await rawRequest(`${url}/app/`, trust);
  expect(page.status).toBe(200);
  expect(page.headers['strict-transport-security']).toBe('max-age=31536000');
  expect(page.headers['content-security-policy']).toContain(
    "default-src 'self'",
  );

  const create = (form) =>
    rawRequest(`${url}/auth/organisations`, {
      ...postJson(organisationForm(form)),
      ...trust,
    });
  expect((await create()).status).toBe(403);
  const created = await create({setupCode});
  expect(created.status).toBe(201);
  const socket = new WebSocket(`${url.replace('https', 'wss')}/live`, trust);
  await once(socket, 'open');
  socket.send(
    JSON.stringify({accessToken: JSON.parse(created.text).accessToken}),
  );
  expect(
    JSON.parse(await once(socket, 'message').then(([text]) => text)).kind,
  ).toBe('ready');
  socket.close();
}

test('with its own certificate the server speaks only TLS, and follows a renewal', async () => {
  const hrms = operator();
  function renew() {
    const {cert, key} = selfSigned('localhost');
    writeFileSync(join(hrms.cwd, 'cert.pem'), cert);
    writeFileSync(join(hrms.cwd, 'key.pem'), key);
    return cert;
  }
  const first = renew();
  const PORT = await freePort();
  const env = {
    PORT,
    PUBLIC_URL: `https://localhost:${PORT}`,
    TLS_CERT: 'cert.pem',
    TLS_KEY: 'key.pem',
  };
  // The link of an earlier start still works (A9).
  const earlier = await hrms.serve(env);
  await earlier.stop('SIGTERM');
  const node = await hrms.serve(env);
  const {url} = node;
  expect(setupCodeOf(node)).not.toBe(setupCodeOf(earlier));

  await expectWorkingOverTls(url, first, setupCodeOf(earlier));
  await expect(rawRequest(`http://127.0.0.1:${PORT}/health`)).rejects.toThrow();

  const renewed = {ca: renew(), family: 4};
  await expect
    .poll(() => rawRequest(`${url}/health`, renewed))
    .toMatchObject({status: 200});
});

test('the Caddyfile puts the app and its live connection behind TLS', async () => {
  const [port, PORT] = [await freePort(), await freePort()];
  const url = `https://localhost:${port}`;
  const node = await operator().serve({
    PORT,
    PUBLIC_URL: url,
    TRUST_PROXY: '127.0.0.1',
  });

  const home = scratchFolder();
  const onLoopbackOnly = [
    'admin off',
    'local_certs',
    'skip_install_trust',
    'default_bind 127.0.0.1',
    'auto_https disable_redirects',
  ];
  writeFileSync(
    join(home, 'Caddyfile'),
    `{\n${onLoopbackOnly.join('\n')}\n}\nimport ${join(ROOT, 'deploy/Caddyfile')}\n`,
  );
  const caddy = spawn('caddy', ['run'], {
    cwd: home,
    stdio: 'ignore',
    env: {
      PATH: process.env.PATH,
      HOME: home,
      XDG_DATA_HOME: home,
      HRMS_ADDRESS: `localhost:${port}`,
      HRMS_NODES: `127.0.0.1:${PORT}`,
    },
  });
  onTestFinished(() => caddy.kill() && once(caddy, 'exit'));

  const authority = join(home, 'caddy/pki/authorities/local/root.crt');
  await expect.poll(() => existsSync(authority)).toBe(true);
  const health = () =>
    rawRequest(`${url}/health`, {ca: readFileSync(authority), family: 4});
  await expect.poll(async () => (await health()).status).toBe(200);
  expect(JSON.parse((await health()).text).setupCodeNeeded).toBe(true);
  await expectWorkingOverTls(url, readFileSync(authority), setupCodeOf(node));
});
