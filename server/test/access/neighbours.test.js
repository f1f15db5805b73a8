import {range} from 'es-toolkit';
import {expect, inject, test} from 'vitest';
import {Tx} from '../../src/platform/database/scope.ts';
import {PASSWORD, addEmployee, foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer();

// SQLite has one writer, so there every write waits while an import is stored.
test.runIf(inject('postgresUrl'))(
  "one organisation's import holds up nobody else's punch or sign-in",
  async () => {
    const [admin, neighbour] = await Promise.all([
      foundCompany(server),
      foundCompany(server),
    ]);
    const staff = [];
    while (staff.length < 20) staff.push(await hire(admin));
    const codes = await Promise.all(
      range(4).map(async () => {
        const {id} = await addEmployee(admin);
        return (await admin.ok.post(`/employees/${id}/invite`)).code;
      }),
    );
    const accept = (code) =>
      server.guest.post('/auth/invite/accept', {code, password: PASSWORD});

    let punches;
    await server.database.write(
      async (transaction) => {
        // The locks of an import that changes everyone's email.
        const db = new Tx(transaction, admin.employee.orgId);
        await db.lockOrganisation();
        await db.from('employees').select('id').forUpdate().execute();
        punches = staff.map((person) => person.post('/punches', {type: 'in'}));
        expect(await Promise.all(codes.map(accept))).toMatchObject(
          Array(4).fill({status: 429, body: {retryAfterSeconds: 2}}),
        );
        await neighbour.ok.post('/punches', {type: 'in'});
        await server.guest.ok.post('/auth/login', {
          email: neighbour.employee.email,
          password: PASSWORD,
        });
      },
      {size: 'huge'},
    );
    expect(await Promise.all(punches)).toMatchObject(
      Array(20).fill({status: 201}),
    );
    expect(await accept(codes[0])).toMatchObject({status: 200});
  },
);
