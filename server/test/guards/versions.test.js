import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  act,
  addManager,
  edit,
  historyOf,
  open,
  refused,
  statusesOf,
} from '../employees/support.js';
import {addEmployee, foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer();
let admin;

beforeEach(async () => {
  server.setClock('2027-03-01T08:00:00Z');
  admin = await foundCompany(server);
});

const addType = () =>
  admin.ok.post('/leave-types', {name: 'Annual', yearlyQuota: 12});
const addHoliday = () =>
  admin.ok.post('/holidays', {date: '2027-05-01', name: 'May Day'});
const stale = (current) => refused(409, 'stale_record', {current});

/** Each gives a record's address and method, and a body that differs with its number. */
const EDITS = {
  'the organisation': () => ({
    path: '/organisation',
    method: 'patch',
    body: (number) => ({workDays: [number]}),
  }),
  'an office': () => ({
    path: '/organisation',
    method: 'patch',
    body: (number) => ({
      offices: [{name: 'Depot', lat: number, lng: 0, radiusM: 50}],
    }),
  }),
  'a leave type': async () => ({
    path: `/leave-types/${(await addType()).id}`,
    method: 'put',
    body: (number) => ({name: 'Annual', yearlyQuota: number}),
  }),
  'a holiday': async () => ({
    path: `/holidays/${(await addHoliday()).id}`,
    method: 'put',
    body: (number) => ({date: '2027-05-01', name: `Day ${number}`}),
  }),
  "one's own record": () => ({
    path: '/me',
    method: 'patch',
    body: (number) => ({phone: `+49 ${number}`}),
  }),
};

describe.each(Object.entries(EDITS))('E6 an edit of %s', (_, prepare) => {
  let read, save, first;

  beforeEach(async () => {
    const {path, method, body} = await prepare();
    read = () => admin.ok.get(path);
    save = (number, version) => admin[method](path, {...body(number), version});
    first = (await read()).version;
  });

  test('is refused when stale, with the current record, and stores nothing', async () => {
    const {body: saved} = await save(1, first);
    expect(saved.version).toBe(first + 1);
    expect(await save(2, first)).toMatchObject(stale(saved));
    expect(await read()).toEqual(saved);
    expect((await save(2, saved.version)).status).toBe(200);
  });

  test('can be sent again, and changes nothing then', async () => {
    const {body} = await save(1, first);
    expect(await save(1, first)).toMatchObject({status: 200, body});
  });

  test('needs no version, and raises it all the same', async () => {
    await save(1);
    expect((await save(2)).body.version).toBe(first + 2);
  });

  test('has one winner in a race', async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4].map((number) => save(number, first)),
    );
    expect(await statusesOf(replies)).toEqual([200, 409, 409, 409]);
    expect(await read()).toEqual(
      replies.find(({status}) => status === 200).body,
    );
  });
});

test('holidays and leave types do not make the settings stale', async () => {
  const {version} = await admin.ok.get('/organisation');
  await addType();
  await addHoliday();
  expect(
    (await admin.patch('/organisation', {name: 'Ash', version})).status,
  ).toBe(200);
});

test.each([
  ['/leave-types', addType],
  ['/holidays', addHoliday],
  ['/employees', () => addEmployee(admin)],
])('E6 a stale delete under %s is refused', async (list, add) => {
  const record = await add();
  const path = `${list}/${record.id}`;
  const current = await admin.ok.put(path, {...record, name: 'Renamed'});
  const remove = ({version}) => admin.delete(`${path}?version=${version}`);
  expect(await remove(record)).toMatchObject(stale(current));
  expect((await remove(current)).status).toBe(204);
  expect((await admin.get(path)).status).toBe(404);
});

test('L3 a stale edit does not bring an archived leave type back', async () => {
  const type = await addType();
  const path = `/leave-types/${type.id}`;
  await admin.ok.post('/leave-requests', {
    leaveTypeId: type.id,
    startDate: '2027-03-02',
    endDate: '2027-03-02',
  });
  await admin.ok.delete(path);
  expect(await admin.put(path, type)).toMatchObject(stale({archived: true}));
});

describe('a last day', () => {
  test('E9 is not scheduled over another, also in a race', async () => {
    const bo = await addEmployee(admin);
    const replies = await Promise.all(
      ['2027-03-10', '2027-03-11', '2027-03-12'].map((lastDay) =>
        act(admin, bo, 'deactivate', {lastDay, version: bo.version}),
      ),
    );
    expect(await statusesOf(replies)).toEqual([200, 409, 409]);
    const {lastDay} = await open(admin, bo);
    for (const {body} of replies)
      expect((body.current ?? body).lastDay).toBe(lastDay);
  });

  test('E9 is not called off once it has been moved, and calling off raises the version', async () => {
    const bo = await addEmployee(admin);
    const schedule = async (lastDay) =>
      (await act(admin, bo, 'deactivate', {lastDay})).body;
    const callOff = ({version}) =>
      act(admin, bo, 'reactivate', {callOff: true, version});
    const seen = await schedule('2027-03-10');
    const moved = await schedule('2027-03-20');
    expect(await callOff(seen)).toMatchObject(stale(moved));
    expect((await callOff(moved)).body).toMatchObject({
      lastDay: null,
      version: moved.version + 1,
    });
  });

  test.each([
    ['an admin', (bo) => act(admin, bo, 'deactivate')],
    ['its end', () => server.setClock('2027-03-04T08:00:00Z')],
  ])(
    'E10 calling it off never rehires someone whom %s has deactivated',
    async (_, deactivate) => {
      const bo = await hire(admin);
      const {body: seen} = await act(admin, bo, 'deactivate', {
        lastDay: '2027-03-02',
      });
      await deactivate(bo);
      const left = await open(admin, bo);
      expect(
        await act(admin, bo, 'reactivate', {version: seen.version}),
      ).toMatchObject(stale({status: 'inactive'}));
      expect(
        await act(admin, bo, 'reactivate', {
          callOff: true,
          version: left.version,
        }),
      ).toMatchObject(refused(409, 'already_deactivated'));
      expect(await open(admin, bo)).toEqual(left);
    },
  );
});

describe('a bulk change', () => {
  const change = (people, fields, by = admin) =>
    by.ok.post('/employees/bulk', {
      ...fields,
      ids: people.map(({id}) => id),
      versions: Object.fromEntries(
        people.map(({id, version}) => [id, version]),
      ),
    });

  const CHANGES = [
    {action: 'department', department: 'Sales'},
    {action: 'deactivate', lastDay: '2027-03-10'},
    {action: 'deactivate'},
  ];

  test.each(CHANGES)(
    'E6 skips and names whoever was changed meanwhile: %j',
    async (fields) => {
      const [bo, cy] = [await addEmployee(admin), await addEmployee(admin)];
      const {body: current} = await edit(admin, bo, {department: 'Finance'});
      expect(await change([bo, cy], fields)).toMatchObject({
        done: [cy.id],
        skipped: [{id: bo.id, name: bo.name, current}],
      });
      expect(await open(admin, bo)).toMatchObject(current);
    },
  );

  test.each(CHANGES)(
    'can be sent again, and changes nothing then: %j',
    async (fields) => {
      const bo = await addEmployee(admin);
      await change([bo], fields);
      const history = await historyOf(admin, bo);
      expect(await change([bo], fields)).toMatchObject({done: [bo.id]});
      expect(await historyOf(admin, bo)).toEqual(history);
    },
  );

  test("E9 does not pass off another admin's deactivation as its own", async () => {
    const other = await hire(admin, {role: 'admin'});
    const bo = await addEmployee(admin);
    await change([bo], {action: 'deactivate'}, other);
    expect((await change([bo], {action: 'deactivate'})).done).toEqual([]);
  });

  test('E9 deactivates a manager and their report, whose record the handover changes', async () => {
    const mia = await addManager(admin, 'Mia Holm');
    const bo = await addEmployee(admin, {managerId: mia.id});
    expect((await change([mia, bo], {action: 'deactivate'})).done).toEqual([
      mia.id,
      bo.id,
    ]);
  });

  test('E9 of two that race, one schedules the last day', async () => {
    const bo = await addEmployee(admin);
    const results = await Promise.all(
      ['2027-03-10', '2027-03-11'].map((lastDay) =>
        change([bo], {action: 'deactivate', lastDay}),
      ),
    );
    expect(results.flatMap(({done}) => done)).toEqual([bo.id]);
  });
});

describe('L7 an office', () => {
  const at = (name, more) => ({name, lat: 1, lng: 2, radiusM: 50, ...more});
  const save = async (...offices) =>
    (await admin.ok.patch('/organisation', {offices})).offices;

  test('keeps its id through a rename, by its name, and as the geofence', async () => {
    const [depot, shop] = await save(at('Depot'), at('Shop'));
    expect(await save(at('Shop', {lat: 5}), {...depot, name: 'Yard'})).toEqual([
      {...shop, lat: 5},
      {...depot, name: 'Yard'},
    ]);
    const geofence = {lat: 9, lng: 9, radiusM: 90};
    const {offices} = await admin.ok.patch('/organisation', {geofence});
    expect(offices[0]).toEqual({...shop, ...geofence});
  });

  test("takes a client's id, and shares none with a namesake", async () => {
    const id = randomUUID();
    const [first, second] = await save(at('Depot', {id}), at('Depot'));
    expect(first.id).toBe(id);
    expect(second.id).not.toBe(id);
    expect(await save(at('Depot'), first)).toEqual([second, first]);
    expect(
      await admin.patch('/organisation', {offices: [first, first]}),
    ).toMatchObject(refused(422, 'id_taken'));
  });
});
