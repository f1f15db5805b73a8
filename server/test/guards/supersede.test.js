import {beforeEach, describe, expect, test} from 'vitest';
import {historyOf, refused} from '../employees/support.js';
import {addEmployee, foundCompany} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer();
let admin;

beforeEach(async () => {
  admin = await foundCompany(server);
});

/** Each gives a record's method and address, a body that changes nothing, and a change. */
const EDITS = {
  'an employee': async () => {
    const person = await addEmployee(admin);
    const change = {department: 'Finance'};
    return {method: 'put', path: `/employees/${person.id}`, change, person};
  },
  "one's own record": () => ({
    method: 'patch',
    path: '/me',
    change: {phone: '+49 1'},
  }),
  'the organisation': () => ({
    method: 'patch',
    path: '/organisation',
    change: {name: 'Renamed'},
  }),
  'a leave type': () => added('/leave-types', {yearlyQuota: 12}),
  'a holiday': () => added('/holidays', {date: '2027-05-01'}),
};

async function added(list, fields) {
  const same = {name: 'First', ...fields};
  const {id} = await admin.ok.post(list, same);
  return {method: 'put', path: `${list}/${id}`, same, change: {name: 'Late'}};
}

describe.each(Object.entries(EDITS))('E6 saving %s unchanged', (_, prepare) => {
  let read, save, history, first, change;

  beforeEach(async () => {
    const {method, path, same, person = admin, ...edit} = await prepare();
    ({change} = edit);
    read = () => admin.ok.get(path);
    history = () => historyOf(admin, person);
    first = await read();
    save = (body) =>
      admin[method](path, {...same, ...body, version: first.version});
  });

  test('with `supersede` raises only the version, so a late edit is refused', async () => {
    const entries = await history();
    const version = first.version + 1;
    expect((await save({supersede: true})).body.version).toBe(version);
    expect(await save(change)).toMatchObject(refused(409, 'stale_record'));
    expect(await read()).toEqual({...first, version});
    expect(await history()).toEqual(entries);
  });

  test('with `supersede` is refused if the late edit came first', async () => {
    await save(change);
    expect(await save({supersede: true})).toMatchObject(
      refused(409, 'stale_record', {current: change}),
    );
  });

  test('without it keeps the version', async () => {
    expect((await save()).status).toBe(200);
    expect(await read()).toEqual(first);
  });
});
