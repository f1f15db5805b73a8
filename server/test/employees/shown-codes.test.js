import {expect, test} from 'vitest';
import {PASSWORD, addEmployee, foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {act, edit, open} from './support.js';

const server = useServer({mail: true});

const accept = (code) =>
  server.guest.post('/auth/invite/accept', {code, password: PASSWORD});

test.each([
  ['deactivated', (admin, other) => act(admin, other, 'deactivate')],
  [
    'demoted',
    async (admin, other) =>
      edit(admin, await open(admin, other), {role: 'manager'}),
  ],
])(
  'E7 an admin who is %s cannot use the codes that they saw',
  async (_, remove) => {
    const admin = await foundCompany(server);
    const other = await hire(admin, {role: 'admin'});
    const heir = await addEmployee(admin, {role: 'admin'});
    const bystander = await addEmployee(admin);
    const seen = await other.ok.post(`/employees/${heir.id}/invite`);
    const unseen = await admin.ok.post(`/employees/${bystander.id}/invite`);
    const mailed = () =>
      server.mailbox.mails
        .filter(({recipient}) => recipient === heir.email)
        .map(({code}) => code);
    await expect.poll(mailed).toContain(seen.code);

    await remove(admin, other);
    expect(await accept(seen.code)).toMatchObject({status: 422});
    expect(await accept(unseen.code)).toMatchObject({status: 200});
    await expect.poll(() => mailed().at(-1)).not.toBe(seen.code);
    expect(await accept(mailed().at(-1))).toMatchObject({
      status: 200,
      body: {employee: {id: heir.id}},
    });
  },
);
