import {range} from 'es-toolkit';
import pg from 'pg';
import {beforeAll, expect, inject, onTestFinished, test} from 'vitest';
import {Tx} from '../../src/platform/database/scope.ts';
import {newEmployeeRow} from '../../src/employees/records/row.ts';
import {newId} from '../../src/platform/ids.ts';
import {addEmployee, foundCompany} from '../support/company.js';
import {createDatabase} from '../support/postgres.js';
import {startServer, useServer} from '../support/server.js';
import {act, edit, namesFound, refused, search} from './support.js';

const server = useServer();
let admin;

/** By plain inserts, as a restore does. */
function insertPeople({employee}, people) {
  const rows = people.map((person, n) =>
    newEmployeeRow(
      {
        id: newId(),
        email: `${n}@example.com`,
        code: `#${n}`,
        role: 'employee',
        joinDate: '2020-01-06',
        language: 'en',
        ...person,
      },
      0,
    ),
  );
  return server.database.write((transaction) =>
    new Tx(transaction, employee.orgId).insert('employees', rows),
  );
}

async function readAll(client, query, betweenPages) {
  const pages = [await search(client, query)];
  while (pages.at(-1).nextCursor) {
    await betweenPages?.();
    pages.push(
      await search(client, {...query, cursor: pages.at(-1).nextCursor}),
    );
  }
  expect(pages.slice(1).filter((page) => 'total' in page)).toEqual([]);
  return {total: pages[0].total, items: pages.flatMap(({items}) => items)};
}

const NAMES = [
  'María Soto',
  'Maria Vega',
  'José Pérez',
  'Søren Kjær',
  'Łukasz Nowak',
  'Ute Strauß',
  'Pat O’Brien',
  '王小明',
  'Οδυσσέας',
  'Фёдор',
  'प्रिया',
  'محمد',
  '𠮷田𠮷子',
  'John Smith',
  'Anne-Katrin Wulf',
  '100% "Sure"_one\\',
];

const PEOPLE = [
  ...NAMES.map((name) => ({name})),
  {
    name: 'Kim Yun',
    email: 'ky@depot.example',
    code: 'ZX-77',
    phone: '+49 (30) 555-0199',
    department: 'Logistics',
    jobTitle: 'Forklift driver',
  },
  // Enough more to move the people above into the trigram index.
  ...range(40).map(() => ({name: 'Filler'})),
];

beforeAll(async () => {
  admin = await foundCompany(server, {admin: {email: 'ada@example.com'}});
  await insertPeople(admin, PEOPLE);
});

test.each([
  ['maria', 'María Soto', 'Maria Vega'],
  [' Maria ', 'María Soto', 'Maria Vega'],
  ['soto maria', 'María Soto'],
  ['ve MARÍA', 'Maria Vega'],
  ['jose', 'José Pérez'],
  ['soren kjaer', 'Søren Kjær'],
  ['lukasz', 'Łukasz Nowak'],
  ['strauss', 'Ute Strauß'],
  ['obrien', 'Pat O’Brien'],
  ["o'brien", 'Pat O’Brien'],
  ['王', '王小明'],
  ['小明', '王小明'],
  ['王小明', '王小明'],
  ['𠮷田', '𠮷田𠮷子'],
  ['田𠮷子', '𠮷田𠮷子'],
  ['ΟΔΥΣΣΕΑΣ', 'Οδυσσέας'],
  ['федор', 'Фёдор'],
  ['प्रिया', 'प्रिया'],
  ['حمد', 'محمد'],
  ['mit', 'John Smith'],
  ...['%', '_', '"', '\\', '00%', 'e"_o', '"sure"', 'ne\\'].map((q) => [
    q,
    '100% "Sure"_one\\',
  ]),
  ...['depot', 'zx-7', '555-0199', '305550199', 'logist', 'forklift yun'].map(
    (q) => [q, 'Kim Yun'],
  ),
  ...[
    'm%a',
    'ma_ia',
    'maria OR jose',
    'mar* ia',
    "'",
    "' or 1=1 --",
    'qqqq',
  ].map((q) => [q]),
])('E12 searching for %j', async (q, ...names) => {
  const {items, ...rest} = await search(admin, {q});
  expect(items.map(({name}) => name)).toEqual(names);
  expect(rest).toEqual({total: names.length, nextCursor: null});
});

test.each([
  ['jonh', 'John Smith'],
  ['ojhn', 'John Smith'],
  ['jhn smith', 'John Smith'],
  ['smiith', 'John Smith'],
  ['johnsmith', 'John Smith'],
  ['katrni', 'Anne-Katrin Wulf'],
  ['王大明', '王小明'],
  ['mraia', 'María Soto', 'Maria Vega'],
])(
  'E12 the slip %j finds near matches, marked as such',
  async (q, ...names) => {
    expect(await search(admin, {q})).toMatchObject({
      approximate: true,
      total: names.length,
      items: names.map((name) => ({name})),
    });
    expect(
      (await readAll(admin, {q, limit: 1})).items.map(({name}) => name),
    ).toEqual(names);
  },
);

test('E12 two slips are too many, and so are 21 words', async () => {
  expect(await namesFound(admin, {q: 'jonh smiht'})).toEqual([]);
  expect(await admin.get(`/employees?q=${range(21).join('+')}`)).toMatchObject(
    refused(422, 'too_many_words'),
  );
  expect(await admin.get('/employees?cursor=nonsense')).toMatchObject(
    refused(422, 'bad_cursor'),
  );
});

test('E12 an exact code or email comes first, and the rest by name, on pages of any size', async () => {
  const own = await foundCompany(server);
  await insertPeople(own, [
    {name: 'Zeller', email: 'azed@x.example'},
    {name: 'Özil', email: 'bzed@x.example'},
    {name: 'adler', email: 'czed@x.example'},
    {name: 'Young', email: 'zed@x.example'},
    {name: 'Weber', code: 'ZED@x.example'},
  ]);
  for (const limit of [1, 2, 3, 50]) {
    const {total, items} = await readAll(own, {q: 'Zed@x.example', limit});
    expect([total, ...items.map(({name}) => name)]).toEqual([
      5,
      'Weber',
      'Young',
      'adler',
      'Özil',
      'Zeller',
    ]);
  }
});

test('E12 filters narrow the list and its total, and a search follows each edit', async () => {
  const own = await foundCompany(server);
  const bo = await addEmployee(own, {department: 'Yard', managerId: own.id});
  const cy = await addEmployee(own, {
    name: 'Cy Berg',
    role: 'manager',
    department: 'Yard',
  });
  await insertPeople(
    own,
    range(40).map(() => ({name: 'Filler', status: 'inactive'})),
  );
  await act(own, cy, 'deactivate');
  for (const [query, names] of [
    [{status: 'active'}, ['Ada Lind']],
    [{status: 'inactive', q: 'berg'}, ['Cy Berg']],
    [{current: true}, ['Ada Lind', 'Bo Berg']],
    [{role: 'manager'}, ['Cy Berg']],
    [{managerId: own.id, q: 'berg'}, ['Bo Berg']],
    [{department: 'Yard'}, ['Bo Berg', 'Cy Berg']],
    [{status: 'active', q: bo.code}, []],
  ]) {
    expect(await readAll(own, {...query, limit: 1})).toMatchObject({
      total: names.length,
      items: names.map((name) => ({name})),
    });
  }
  await edit(own, bo, {name: 'Bo Quist', email: 'bq@example.com'});
  expect(await namesFound(own, {q: 'quist'})).toEqual(['Bo Quist']);
  await own.ok.delete(`/employees/${cy.id}`);
  expect(await namesFound(own, {q: 'yard'})).toEqual(['Bo Quist']);
});

test.each([
  ['', 1301],
  ['m', 1301],
  ['same', 1300],
  ['same rare', 260],
])(
  'E12 paging through %j neither skips nor repeats while people are added',
  async (q, count) => {
    const own = await foundCompany(server);
    await insertPeople(
      own,
      range(1300).map((n) => ({name: `Same ${n % 5 ? 'Often' : 'Rare'}`})),
    );
    const {total, items} = await readAll(own, {q, limit: 100}, () =>
      addEmployee(own, {name: 'A Same Rare'}),
    );
    expect([
      total,
      items.length,
      new Set(items.map(({id}) => id)).size,
    ]).toEqual([count, count, count]);
  },
);

test('E12 the index is still right after a deletion and a VACUUM', async () => {
  const own = await foundCompany(server);
  await insertPeople(own, PEOPLE);
  const [filler] = (await search(own, {q: '#20'})).items;
  await own.ok.delete(`/employees/${filler.id}`);
  await server.database.reader.execute({sql: 'vacuum'}, []);
  expect((await search(own, {q: 'filler'})).total).toBe(39);
  expect(await namesFound(own, {q: 'forklift'})).toEqual(['Kim Yun']);
});

test.runIf(inject('postgresUrl'))(
  'E12 search works for a database user who may not create pg_trgm',
  async () => {
    const url = new URL(await createDatabase(inject('postgresUrl')));
    const owner = new pg.Client(url.href);
    await owner.connect();
    url.username = `${url.pathname.slice(1)}_user`;
    await owner.query(
      `create role ${url.username} login; grant create on schema public to ${url.username}`,
    );
    const plain = await startServer({DATABASE_URL: url.href});
    onTestFinished(() => Promise.all([plain.stop(), owner.end()]));
    expect(
      (await owner.query("select from pg_extension where extname = 'pg_trgm'"))
        .rowCount,
    ).toBe(0);
    expect(await namesFound(await foundCompany(plain), {q: 'lind'})).toEqual([
      'Ada Lind',
    ]);
  },
);
