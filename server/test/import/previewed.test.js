import {beforeEach, expect, test} from 'vitest';
import {edit, refused} from '../employees/support.js';
import {addEmployee} from '../support/company.js';
import {useServer} from '../support/server.js';
import {apply, companyAt, csv, people, send, workforce} from './support.js';

const server = useServer();
const companyWith = companyAt(server, '2027-03-01T08:00:00Z');
const FILE = csv(
  'Name,Email,Department,Manager',
  'Ann Berg,ann@example.com,Finance,max@example.com',
  'Bo Dahl,bo@example.com,Sales,',
  'Cy Eng,cy@example.com,Stores,di@example.com',
  'Di Falk,di@example.com,Stores,max@example.com',
);
let admin, before;

beforeEach(async () => {
  admin = await companyWith(
    'Name,Email,Department,Role',
    'Ann Berg,ann@example.com,Sales,',
    'Bo Dahl,bo@example.com,Sales,',
    'Max Gran,max@example.com,Sales,manager',
  );
  before = await people(admin);
});

const preview = async (file) => (await send(admin, file)).body;
const commit = (file, {fingerprint}, query) =>
  send(admin, file, {commit: true, previewed: fingerprint, ...query});

test.each([
  [
    'a new row matches someone',
    () => addEmployee(admin, {email: 'cy@example.com'}),
  ],
  [
    'a value to replace is another',
    () => edit(admin, before.ann, {department: 'Legal'}),
  ],
  [
    'an unchanged row would undo an edit',
    () => edit(admin, before.bo, {department: 'Legal'}),
  ],
  [
    'rows have errors',
    () => edit(admin, before.max, {email: 'gran@example.com'}),
  ],
])('I1 an import gives a new preview once %s', async (_, change) => {
  const seen = await preview(FILE);
  await change();
  const stored = await people(admin);
  const reply = await commit(FILE, seen);
  expect(reply).toMatchObject(
    refused(409, 'import_changed', await preview(FILE)),
  );
  expect(await people(admin)).toEqual(stored);
  expect(await commit(FILE, reply.body, {skipErrors: true})).toMatchObject({
    status: 200,
    body: {committed: true},
  });
});

test('I1 changes that leave the plan as it was do not stop an import', async () => {
  const seen = await preview(FILE);
  await addEmployee(admin);
  await edit(admin, before.ann, {phone: '+49 1'});
  await edit(admin, before.max, {name: 'Max Holm'});
  expect((await commit(FILE, seen)).body).toMatchObject({
    committed: true,
    created: 2,
    updated: 1,
  });
});

test('I1 a change beyond the listed rows stops it too', async () => {
  await apply(admin, workforce(250));
  const file = workforce(250).replaceAll('Person', 'Worker');
  const seen = await preview(file);
  const {items} = await admin.ok.get('/employees?q=p240@example.com');
  await edit(admin, items[0], {name: 'Person Renamed'});
  expect((await commit(file, seen)).status).toBe(409);
});

test('I1 an import that is sent again succeeds, and stores nothing more', async () => {
  const file = csv(FILE, 'No Address,wrong,,');
  const seen = await preview(file);
  const again = () => commit(file, seen, {skipErrors: true});
  const replies = [...(await Promise.all([again(), again()])), await again()];
  expect(replies.map(({status}) => status)).toEqual([200, 200, 200]);
  expect(replies.map(({body}) => body.created).sort()).toEqual([0, 0, 2]);
  expect(await people(admin)).toMatchObject({
    ann: {department: 'Finance', version: before.ann.version + 1},
    cy: {version: 1},
  });
});

test('I1 an import whose every row has since failed is no repeat', async () => {
  const file = csv('Name,Email,Manager', 'Cy,cy@example.com,max@example.com');
  const seen = await preview(file);
  await edit(admin, before.max, {email: 'gran@example.com'});
  expect(await commit(file, seen, {skipErrors: true})).toMatchObject(
    refused(409, 'import_changed', {created: 0, failed: 1}),
  );
});
