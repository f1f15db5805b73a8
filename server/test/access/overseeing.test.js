import {may} from '@hrms/core';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {overseenBy} from '../../src/platform/access.ts';
import {Db, Tx} from '../../src/platform/database/scope.ts';
import {decidableBy} from '../../src/requests/index.ts';
import {addEmployee, foundCompany} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer();
const SIZE = 6;
const someone = fc.nat(SIZE - 1);

// Also what no edit would store, such as a loop, or reports of a plain employee.
const workforces = fc.array(
  fc.record({
    role: fc.constantFrom('employee', 'manager', 'admin'),
    manager: fc.option(someone),
  }),
  {minLength: SIZE, maxLength: SIZE},
);

const idsIn = async (query) => (await query.execute()).map(({id}) => id).sort();

test('E13, R1 the SQL filters list just the people whom the policy allows', async () => {
  const admin = await foundCompany(server);
  const records = await Promise.all(range(SIZE).map(() => addEmployee(admin)));
  const ids = records.map(({id}) => id);
  const db = new Db(server.database.reader, records[0].orgId);
  const store = (people) =>
    server.database.write(async (transaction) => {
      const employees = new Tx(transaction, db.orgId).update('employees');
      for (const {id, ...place} of people)
        await employees.set(place).where('id', '=', id).execute();
    });
  const staff = db.from('employees').select('id').where('id', 'in', ids);
  // Each person has a history, so it stands for any table of their rows.
  const owners = db
    .from('history')
    .select('employeeId as id')
    .distinct()
    .where('employeeId', 'in', ids);

  async function agree(workforce, chosenTeam) {
    const people = workforce.map(({role, manager}, index) => ({
      id: ids[index],
      role,
      managerId: ids[manager] ?? null,
    }));
    await store(people);
    const team = ids[chosenTeam];
    const those = (allowed) =>
      people
        .filter(allowed)
        .map(({id}) => id)
        .sort();
    for (const actor of people) {
      const others = staff.where('id', '!=', actor.id);
      expect(await idsIn(others.where(overseenBy(actor)))).toEqual(
        those((one) => one !== actor && may(actor, 'employee.read', one)),
      );
      const listed = await idsIn(owners.where(decidableBy(db, actor, team)));
      for (const action of ['day.decide', 'request.decide']) {
        expect(listed).toEqual(
          those(
            (one) =>
              may(actor, action, one) && (!team || one.managerId === team),
          ),
        );
      }
    }
  }
  await fc.assert(fc.asyncProperty(workforces, fc.option(someone), agree), {
    seed: 13,
    numRuns: 60,
  });
});
