import {describe, expect, inject, onTestFinished, test} from 'vitest';
import {Tx} from '../../src/platform/database/scope.ts';
import {openWorkplace, outcome} from '../attendance/workplace.js';
import {apply, csv} from '../import/support.js';
import {useServer} from '../support/server.js';

const server = useServer();
const MONDAY = '2027-03-01';

async function openOnTuesday() {
  const w = await openWorkplace(server);
  await w.shift(MONDAY, '09:00', '17:30');
  w.at('2027-03-02 09:00');
  await Promise.all([w.employee, w.manager, w.admin].map((who) => w.home(who)));
  return w;
}

async function countWaiting() {
  const {rows} = await server.database.reader.execute(
    {
      sql: `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`,
    },
    [],
  );
  return rows.length;
}

async function untilOneWaits() {
  await expect.poll(countWaiting, {timeout: 20_000}).toBe(1);
}

/** Sends a call that was admitted before a change, and that gets its locks after it. */
async function overtaken({employee}, send, change) {
  const {orgId} = await employee.ok.get('/me');
  let reply;
  await server.database.write(async (transaction) => {
    const db = new Tx(transaction, orgId);
    await db.lockOrganisation();
    await db.lockEmployee(employee.id);
    reply = send();
    await untilOneWaits();
    await change(db).execute();
  });
  return reply;
}

const editing =
  ({id}, columns) =>
  (db) =>
    db.update('employees').set(columns).where('id', '=', id);

// SQLite has one writer, so there no write begins before another has ended.
describe.runIf(inject('postgresUrl'))(
  'a write that waits for its locks',
  () => {
    test.each(['employee', 'admin'])(
      'C1 refuses the %s a correction that is no longer within employment',
      async (sender) => {
        const w = await openOnTuesday();
        const about = {employeeId: w.employee.id};
        const reply = await overtaken(
          w,
          () => w.ask('2027-02-26', 'in', '09:00', about, w[sender]),
          editing(w.employee, {joinDate: MONDAY}),
        );
        expect(outcome(reply)).toEqual([422, 'correction_not_employed']);
      },
    );

    test("C2 reads a correction's time in the zone that holds by then", async () => {
      const w = await openOnTuesday();
      const {body} = await overtaken(
        w,
        () => w.ask('2027-02-26', 'in', '09:00'),
        (db) =>
          db.update('organisations').set(({fn, eb, val}) => ({
            hours: fn('replace', ['hours', val('Berlin'), val('London')]),
            version: eb('version', '+', 1),
          })),
      );
      expect(body.at).toBe('2027-02-26T09:00:00.000Z');
    });

    test('P7 measures a punch against the offices that there are by then', async () => {
      const w = await openOnTuesday();
      const offices = [{id: 'a', name: 'Mill', lat: 50, lng: 10, radiusM: 100}];
      const {body} = await overtaken(
        w,
        () => w.employee.post('/punches', {type: 'in', lat: 0, lng: 0}),
        (db) =>
          db.update('organisations').set(({eb}) => ({
            offices: JSON.stringify(offices),
            version: eb('version', '+', 1),
          })),
      );
      expect(body).toMatchObject({officeName: 'Mill', offSite: true});
    });

    test.each(['corrections', 'attendance-days'])(
      'R1 refuses a former manager a decision on %s',
      async (path) => {
        const w = await openOnTuesday();
        const {id} =
          path === 'corrections'
            ? (await w.ask('2027-02-26', 'in', '09:00')).body
            : await w.day(MONDAY);
        const reply = await overtaken(
          w,
          () => w.approve(path, id),
          editing(w.employee, {managerId: null}),
        );
        expect(outcome(reply)).toEqual([403, 'forbidden']);
      },
    );

    test('A12 refuses a whole bulk approval to a caller who has left', async () => {
      const w = await openOnTuesday();
      const {id} = await w.day(MONDAY);
      const reply = await overtaken(
        w,
        () => w.manager.post('/attendance-days/bulk-approve', {ids: [id]}),
        editing(w.manager, {status: 'inactive'}),
      );
      expect(outcome(reply)).toEqual([403, 'deactivated']);
    });

    test.each([
      ['as they were', ''],
      ['whom it has edited first', 'Mill'],
    ])(
      "A12 an import refuses the punch of a leaver %s, and holds up nobody else's",
      async (_, department) => {
        const w = await openOnTuesday();
        const rowOf = async (person, ...cells) => {
          const {name, email} = await person.ok.get('/me');
          return [name, email, ...cells].join();
        };
        const file = csv(
          'Name,Email,Department,Status',
          await rowOf(w.employee, department, 'Inactive'),
          await rowOf(w.manager, 'Yard', 'Active'),
        );
        // The import stands still here, with its leaver stored but not committed.
        let late, bystander;
        server.services.listeners.push({
          async 'employment.ended'() {
            late = w.employee.post('/punches', {type: 'in'});
            bystander = await w.manager.post('/punches', {type: 'in'});
            await Promise.race([late, untilOneWaits()]);
          },
        });
        onTestFinished(() => void server.services.listeners.pop());
        await apply(w.admin, file);

        expect(bystander.status).toBe(201);
        expect(outcome(await late)).toEqual([403, 'deactivated']);
        expect((await w.day('2027-03-02')).punches).toEqual([]);
      },
    );
  },
);
