import {expect, test} from 'vitest';
import {addEmployee, foundCompany, foundTeam} from '../support/company.js';
import {useServer} from '../support/server.js';
import {
  apply,
  csv,
  failedRows,
  fixture,
  people,
  send,
  workforce,
} from './support.js';

const server = useServer();
const expected = JSON.parse(fixture('expected.json'));

test.each(Object.entries(expected.fieldsGivenBy))(
  'I2 %s gives its five people, with no mapping by hand',
  async (name, given) => {
    const admin = await foundCompany(server);
    expect(await apply(admin, fixture(name))).toMatchObject({
      created: 5,
      errors: [],
    });
    const stored = Object.values(await people(admin));
    for (const person of expected.people) {
      const record = stored.find(({email}) => email === person.email);
      const manager =
        stored.find(({id}) => id === record.managerId)?.email ?? null;
      const actual = {...record, manager};
      for (const field of given)
        expect(actual[field], field).toBe(person[field]);
    }
    expect(JSON.stringify(stored)).not.toMatch(/example\.org|1990-05|\*\*\*/);
    expect(await apply(admin, fixture(name))).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 5,
    });
  },
);

test('I1 a preview shows new, changed and unchanged rows, and stores nothing', async () => {
  const admin = await foundCompany(server);
  await apply(
    admin,
    csv(
      'Name,Email,Department',
      'Bo,bo@example.com,Sales',
      'Cy,cy@example.com,Sales',
    ),
  );
  const before = await people(admin);
  const {body} = await send(
    admin,
    csv(
      'Name,Email,Department,Salary',
      'Bo,bo@example.com,Stock,1',
      'Cy,cy@example.com,Sales,2',
      '',
      'Di,di@example.com,,3',
    ),
  );
  expect(body).toMatchObject({
    committed: false,
    created: 1,
    updated: 1,
    unchanged: 1,
    ignoredColumns: ['Salary'],
    encoding: 'utf-8',
  });
  expect(body.rows).toMatchObject([
    {row: 5, outcome: 'created', name: 'Di'},
    {
      row: 2,
      outcome: 'updated',
      changes: [{field: 'department', from: 'Sales', to: 'Stock'}],
    },
    {row: 3, outcome: 'unchanged', changes: []},
  ]);
  expect(await people(admin)).toEqual(before);
});

test('I1 a file with errors is refused whole, unless those rows are left out', async () => {
  const admin = await foundCompany(server);
  const refused = await send(admin, fixture('errors.csv'), {commit: true});
  expect(refused).toMatchObject({
    status: 422,
    body: {code: 'import_has_errors'},
  });
  expect(failedRows(refused.body)).toEqual([
    [3, 'Email'],
    [4, 'Email'],
    [5, 'Name'],
    [6, 'Manager'],
    [7, 'Join date'],
    [8, 'Manager'],
    [9, 'Manager'],
  ]);
  expect(await people(admin)).toEqual({});

  const report = await apply(admin, fixture('errors.csv'), {skipErrors: true});
  expect(report).toMatchObject({created: 1, failed: 7, committed: true});
  expect(await people(admin)).toMatchObject({
    ada: {name: 'Ada Lind', role: 'employee'},
  });
});

test('I1 the rows with errors download as written, and import once corrected', async () => {
  const admin = await foundCompany(server);
  const file = csv(
    'Name;Email;Note',
    'Bo;bo@example.com;',
    '=Cy;cy@example;"a;b"',
  );
  const text = (await send(admin, file, {}, '/errors')).body.toString();
  expect(text).toBe(
    `\ufeffName,Email,Note,Row in the file,Problem\r\n'=Cy,cy@example,"a;b",3,Email: Enter an email address like name@example.com.\r\n`,
  );
  await apply(admin, text.replace('cy@example', 'cy@example.com'));
  expect((await people(admin)).cy.name).toBe('=Cy');
});

test('I1 the checks run again when a record has changed since the preview', async () => {
  const admin = await foundCompany(server);
  const file = csv('Code,Name,Email', 'X1,Bo Berg,bo@example.com');
  expect((await send(admin, file)).body).toMatchObject({
    created: 1,
    errors: [],
  });
  await addEmployee(admin, {name: 'Someone Else', code: 'x1'});
  const {status, body} = await send(admin, file, {commit: true});
  expect([status, failedRows(body)]).toEqual([422, [[2, 'Code']]]);
});

test('I1 two imports of one file at once add each person once', async () => {
  const admin = await foundCompany(server);
  const file = workforce(2000);
  const reports = await Promise.all([apply(admin, file), apply(admin, file)]);
  expect(reports.map(({created}) => created).sort()).toEqual([0, 2000]);
  expect((await admin.ok.get('/employees')).total).toBe(2001);
});

test('I1 a long preview counts every row, and lists the first of each kind', async () => {
  const admin = await foundCompany(server);
  const file = workforce(300) + '\n,Nobody,,'.repeat(1200);
  const {body} = await send(admin, file);
  expect(body).toMatchObject({created: 300, failed: 1200, errorCount: 1200});
  expect([body.rows.length, body.errors.length]).toEqual([200, 1000]);
  const all = (await send(admin, file, {}, '/errors')).body.toString();
  expect(all.match(/Nobody/g)).toHaveLength(1200);
});

test('I2 the admin can change the mapping and the encoding', async () => {
  const admin = await foundCompany(server);
  const file = Buffer.from(
    'Who,A,B,Title\n\xa3ukasz,l@example.com,m@example.com,Dr',
    'latin1',
  );
  const {status, body} = await send(admin, file);
  expect([status, body.code]).toEqual([422, 'no_email_column']);
  expect(body.layout.columns[1]).toEqual({
    header: 'A',
    use: 'ignore',
    samples: ['l@example.com'],
  });
  const columns = JSON.stringify({Who: 'name', A: 'email'});
  await apply(admin, file, {columns, encoding: 'windows-1250'});
  expect((await people(admin)).l).toMatchObject({
    name: 'Łukasz',
    jobTitle: null,
  });

  for (const [query, field] of [
    [{columns: '{'}, 'columns'],
    [{columns: '{"Nope":"email"}'}, 'columns'],
    [{columns: '{"A":"email","B":"email"}'}, 'columns'],
    [{encoding: 'morse'}, 'encoding'],
  ]) {
    const refused = await send(admin, file, query);
    expect([refused.status, Object.keys(refused.body.fields)]).toEqual([
      422,
      [field],
    ]);
  }
});

test.each([
  ['dmy', '2024-04-03', '2023-12-11'],
  ['mdy', '2024-03-04', '2023-11-12'],
])(
  'I3 dates that could be either are asked about, and read as %s',
  async (dateOrder, ada, bo) => {
    const admin = await foundCompany(server);
    const file = fixture('ambiguous-dates.csv');
    expect(await send(admin, file, {commit: true})).toMatchObject({
      status: 422,
      body: {
        code: 'ambiguous_dates',
        example: {value: '03/04/2024', dmy: '2024-04-03', mdy: '2024-03-04'},
      },
    });
    await apply(admin, file, {dateOrder});
    expect(await people(admin)).toMatchObject({
      ada: {joinDate: ada},
      bo: {joinDate: bo},
    });
  },
);

test('only an admin imports or exports', async () => {
  const {manager} = await foundTeam(server);
  const replies = [
    await send(manager, fixture('clean.csv')),
    await send(manager, fixture('errors.csv'), {}, '/errors'),
    await manager.get('/employees/export'),
  ];
  expect(replies.map(({status}) => status)).toEqual([403, 403, 403]);
});
