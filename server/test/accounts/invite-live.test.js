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
