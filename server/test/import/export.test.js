import {fields} from '@hrms/core';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import readXlsx from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {addEmployee, foundCompany} from '../support/company.js';
import {useServer} from '../support/server.js';
import {apply, fixture, people, send, workforce} from './support.js';

const server = useServer();
const exported = (admin, query) => admin.ok.get(`/employees/export?${query}`);

test('I7 an export holds the current filter, with codes as text and real dates', async () => {
  const admin = await foundCompany(server);
  await apply(admin, fixture('clean.csv'));
  const {headers, body} = await admin.get(
    '/employees/export?format=xlsx&department=Warehouse&q=jose',
  );
  expect(headers.get('content-disposition')).toMatch(/employees-[\d-]+\.xlsx/);
  const [{data}] = await readXlsx(body);
  expect(data.slice(1).map((row) => row.slice(0, 6))).toEqual([
    [
      '007',
      'José Núñez',
      'jose.nunez@example.com',
      'Employee',
      'zoe.mb@example.com',
      new Date('2024-04-03'),
    ],
  ]);
});

test('I7 an export of many pages has everyone once', async () => {
  const admin = await foundCompany(server);
  await apply(admin, workforce(2500));
  expect(await apply(admin, await exported(admin, 'format=csv'))).toMatchObject(
    {unchanged: 2501, updated: 0},
  );
});

test('I7 nothing in an export runs as a formula, whichever separator is assumed', async () => {
  const admin = await foundCompany(server);
  await addEmployee(admin, {
    name: '=HYPERLINK("x")',
    code: '-1',
    phone: '+34 6',
    jobTitle: 'a;@SUM(1)',
    address: 'x\n=1',
  });
  const text = (await exported(admin, 'format=csv')).toString();
  const cells = [...parse(text, {bom: true}).flat(), ...text.split(/[;\n]/)];
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  const parts = unzipSync(await exported(admin, 'format=xlsx'));
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

test.each(['en', 'es'])(
  'I2 every column of the template is recognised (%s)',
  async (language) => {
    const admin = await foundCompany(server);
    await admin.ok.patch('/me', {language});
    const template = await admin.ok.get('/employees/import/template');
    const {body} = await send(admin, `${template}1,Bo,bo@example.com`);
    expect(body).toMatchObject({created: 1, ignoredColumns: []});
  },
);

const awkward = fc.constantFrom(
  ...`=1+1 +cmd -2 @x '=a ''+b ' ="007" " , ; 007 12E3 N/A - null _x0041_ TRUE sep=; 03/04/2024 <a> &amp; \ufffd 王 Ö`.split(
    ' ',
  ),
  ' ',
  '\n',
);
const text = (schema) =>
  fc
    .array(
      fc.oneof(
        {arbitrary: awkward, weight: 3},
        fc.string({unit: 'grapheme', maxLength: 3}),
      ),
      {minLength: 1, maxLength: 3},
    )
    .map((parts) => parts.join(''))
    .filter((value) => schema.safeParse(value).data);
const line = text(fields.line(50));
const optional = (arbitrary) => fc.option(arbitrary, {freq: 3});

const person = fc.record({
  name: line,
  code: line,
  department: optional(line),
  jobTitle: optional(line),
  phone: optional(line),
  address: optional(text(fields.paragraph(500))),
  role: fc.constantFrom('employee', 'manager', 'admin'),
  language: fc.constantFrom('en', 'es'),
  joinDate: fc.constantFrom('1950-01-02', '2020-03-04', '2024-02-29'),
  active: fc.boolean(),
  schedule: optional(
    fc.record({
      workDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
      shiftStart: fc.constantFrom('00:00', '22:15'),
      shiftEnd: fc.constantFrom('06:00', '12:30'),
    }),
  ),
});

const workforces = fc.uniqueArray(person, {
  minLength: 40,
  maxLength: 40,
  selector: ({code}) => fields.line(50).parse(code).toLowerCase(),
});

test('I7 any workforce, exported and imported again, changes nothing', async () => {
  const check = async (staff, language) => {
    const admin = await foundCompany(server);
    await admin.ok.patch('/me', {language});
    let managerId = null;
    for (const [index, record] of staff.entries()) {
      const {id} = await addEmployee(admin, {
        ...record,
        managerId,
        email: `${"+-'=p"[index % 5]}${index}@example.com`,
      });
      if (record.active && record.role !== 'employee') managerId = id;
    }
    const before = await people(admin);
    for (const format of ['csv', 'xlsx']) {
      const report = await apply(
        admin,
        await exported(admin, `format=${format}`),
      );
      expect(report.rows.flatMap(({changes}) => changes)).toEqual([]);
      expect(report).toMatchObject({
        unchanged: staff.length + 1,
        ignoredColumns: [],
      });
    }
    expect(await people(admin)).toEqual(before);
  };
  await fc.assert(
    fc.asyncProperty(workforces, fc.constantFrom('en', 'es'), check),
    {
      seed: 4,
      numRuns: 4,
      endOnFailure: true,
    },
  );
});

test('I7 a CSV export whose zeros a spreadsheet has dropped changes no code', async () => {
  const admin = await foundCompany(server);
  await apply(
    admin,
    'Code,Name,Email\n007,Bo,bo@example.com\n7,Cy,cy@example.com',
  );
  await apply(
    admin,
    'Code,Email,Job title\n7,bo@example.com,Cook\n7,cy@example.com,Chef',
  );
  expect(await people(admin)).toMatchObject({
    bo: {code: '007', jobTitle: 'Cook'},
    cy: {code: '7', jobTitle: 'Chef'},
  });
});
