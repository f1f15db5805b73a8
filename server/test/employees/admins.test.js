import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {expect, test} from 'vitest';
import {foundCompany, hire, uniqueEmail} from '../support/company.js';
import {useServer} from '../support/server.js';
import {accept, act, edit, historyOf, open, search} from './support.js';

const server = useServer({mail: true});

/** Sends a call's headers now, and its body when the result is called. */
async function beginCall(client, method, path, body) {
  const call = request(client.url + path, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${client.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  const response = once(call, 'response');
  await once(call, 'continue');
  // Sent later, so by its reply the first call's token has been read.
  await client.ok.get('/me');
  return async () => {
    call.end(JSON.stringify(body));
    return (await response)[0].resume().statusCode;
  };
}

test('A6 a deactivated admin cannot rehire themselves with a call that was under way', async () => {
  const admin = await foundCompany(server);
  const other = await hire(admin, {role: 'admin'});
  const path = `/employees/${other.id}/reactivate`;
  const finish = await beginCall(other, 'POST', path, {});
  await act(admin, other, 'deactivate');
  expect(await finish()).toBe(403);
  expect((await open(admin, other)).status).toBe('inactive');
});

test('A6 a demoted admin cannot add an admin with a call that was under way', async () => {
  const admin = await foundCompany(server);
  const other = await hire(admin, {role: 'admin'});
  const finish = await beginCall(other, 'PUT', `/employees/${randomUUID()}`, {
    name: 'Twin',
    email: uniqueEmail(),
    role: 'admin',
    joinDate: '2020-01-06',
  });
  await edit(admin, other, {role: 'employee'});
  expect(await finish()).toBe(403);
  expect((await search(admin, {role: 'admin'})).total).toBe(1);
});

test('E7 demoting an admin to reset their access signs them out, tells them, and is logged', async () => {
  const admin = await foundCompany(server);
  const other = await hire(admin, {role: 'admin'});
  const {email} = other.employee;
  await edit(admin, other, {role: 'manager'});
  await act(admin, other, 'reset-access');
  await edit(admin, other, {email: uniqueEmail()});
  await accept(server, (await act(admin, other, 'invite')).body.code);

  expect((await other.get('/me')).status).toBe(401);
  const subjects = () =>
    server.mailbox.mails
      .filter(({recipient}) => recipient === email)
      .map(({subject}) => subject);
  await expect.poll(subjects).toContain('Your access to Alder Works was reset');
  const byAdmin = (await historyOf(admin, other))
    .filter(({actorId}) => actorId === admin.id)
    .map(({action, changes}) => changes[0]?.field ?? action);
  expect(byAdmin).toEqual(
    expect.arrayContaining(['role', 'access_reset', 'email']),
  );
});
