import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {addEmployee, foundCompany} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';

const server = useServer({mail: true});

test("E7 an admin's open app is told when an invite has been sent", async () => {
  const admin = await foundCompany(server);
  const live = await openLive(admin);
  const {id} = await addEmployee(admin);
  await expect
    .poll(() => live.messages)
    .toContainEqual({kind: 'invite_changed', refId: id});
  expect((await admin.ok.get(`/employees/${id}`)).invite.state).toBe('sent');
  live.close();
});

test('a mass invite is told in fewer messages than it has mails', async () => {
  const admin = await foundCompany(server);
  const live = await openLive(admin);
  await Promise.all(range(40).map(() => addEmployee(admin)));
  const told = () =>
    live.messages.filter(({kind}) => kind === 'invite_changed');
  const unsent = async () =>
    (await admin.ok.get('/employees?status=invited')).items.filter(
      ({invite}) => invite.state !== 'sent',
    );
  await expect.poll(unsent).toEqual([]);
  await expect.poll(() => told().length).toBeGreaterThan(1);
  expect(told().length).toBeLessThan(40);
  live.close();
});
