import {stringify} from 'csv-stringify/sync';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {csv, read, valuesOf, workbook} from './support.js';

const ENCODERS = {
  'utf-8': (text) => Buffer.from(text),
  'utf-8 with a mark': (text) => Buffer.from(`\ufeff${text}`),
  'utf-16le': (text) => Buffer.from(text, 'utf16le'),
  'utf-16le with a mark': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'utf-16be with a mark': (text) =>
    Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'windows-1252': (text) =>
    Buffer.from(text.replace(/’/g, '\x92').replace(/Š/g, '\x8a'), 'latin1'),
};
const NAMES = [
  'José',
  'Núñez, Iñaki',
  'Søren Strauß',
  'O’Neil',
  'Šimon "Sim"',
  'Þóra',
  'João; Jr',
  'Åsa',
];

test('I2 one sheet gives the same people however it is saved', async () => {
  const savings = fc.record({
    names: fc.subarray(NAMES, {minLength: 1}),
    encode: fc.constantFrom(...Object.values(ENCODERS)),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
    stated: fc.boolean(),
    above: fc.subarray([['Staff, spring; 2027'], [''], ['Department', 'all']]),
    header: fc.constantFrom(
      ['Name', 'Email'],
      [' NAME* ', 'E-MAIL:'],
      ['full_name', 'workEmail'],
    ),
  });
  const check = async ({names, encode, stated, above, header, ...dialect}) => {
    const rows = names.flatMap((name, index) => [
      [name, `p${index}@example.com`],
      ['', ''],
    ]);
    const first = stated
      ? `sep=${dialect.delimiter}${dialect.record_delimiter}`
      : '';
    const table = [...above, header, ...rows];
    for (const [file, offset] of [
      [encode(first + stringify(table, dialect)), +stated],
      [await workbook(table), 0],
    ]) {
      expect((await read(file)).rows).toMatchObject(
        names.map((name, index) => ({
          row: offset + above.length + 2 + index * 2,
          values: {name, email: `p${index}@example.com`},
        })),
      );
    }
  };
  await fc.assert(fc.asyncProperty(savings, check), {seed: 4, numRuns: 150});
});

test('I2 an accent at the very end of a long file is read rightly', async () => {
  const text = `Name,Email\n${'Ann Lee,ann@example.com\n'.repeat(20_000)}José,j@example.com`;
  for (const encoding of ['utf-8', 'windows-1252']) {
    const {layout, rows} = await read(ENCODERS[encoding](text));
    expect([layout.encoding, rows.at(-1).values.name]).toEqual([
      encoding,
      'José',
    ]);
  }
});

const ANA = {
  name: 'Ana Ruiz Gil',
  email: 'ana@example.com',
  joinDate: '2024-04-30',
};

test.each([
  [
    'BambooHR',
    'Employee #,"Last name, First name",Home Email,Work Email,Hire Date,Reporting to,Employment Status,Status',
    '7,"Ruiz Gil, Ana",a@example.org,ana@example.com,04/30/2024,Bo,Full-Time,Inactive',
    {code: '7', manager: 'Bo', active: false},
  ],
  [
    'Personio',
    'ID,First name (legal),Last name (legal),Email,Status,Position,Hire date,Supervisor,Termination date',
    '7,Ana,Ruiz Gil,ana@example.com,Onboarding,Cook,30.04.2024,Bo,',
    {code: '7', jobTitle: 'Cook', active: true},
  ],
  [
    'Workday',
    'Employee ID,Worker,Email - Home,Email - Work,Business Title,Hire Date,Manager,Active Status',
    '7,Ana Ruiz Gil,a@example.org,ana@example.com,Cook,4/30/24,Bo (1),Yes',
    {code: '7', jobTitle: 'Cook', active: true},
  ],
  [
    'Zoho',
    'EmployeeID,First Name,Last Name,Email ID,Designation,Date of joining,Reporting To,Role,Employee status',
    '7,Ana,Ruiz Gil,ana@example.com,Cook,30-Apr-2024,Bo 1,Team member,Resigned',
    {role: 'employee', active: false},
  ],
  [
    'Odoo',
    'Employee Name,Work Email,Private Email,Work Mobile,Job Position,First Contract Date,Manager',
    'Ana Ruiz Gil,ana@example.com,a@example.org,6,Cook,2024-04-30,Bo',
    {phone: '6', manager: 'Bo'},
  ],
  [
    'Frappe',
    'ID,First Name,Middle Name,Last Name,Full Name,Personal Email,Company Email,Date of Joining,Reports to,Status',
    'HR-7,Ana,Ruiz,Gil,Ana Gil,a@example.org,ana@example.com,30-04-2024,HR-1,Left',
    {code: 'HR-7', manager: 'HR-1', active: false},
  ],
  [
    'Gusto',
    'Last Name,First Name,Personal email,Work email,Primary job title,Employee start date,Street 1,City,Zip',
    'Ruiz Gil,Ana,a@example.org,ana@example.com,Cook,04/30/2024,1 Elm St,Reno,89501',
    {address: '1 Elm St, Reno, 89501'},
  ],
  [
    'Entra',
    'id,userPrincipalName,displayName,surname,mail,givenName,jobTitle,accountEnabled,employeeId,employeeHireDate,city',
    'f00,a@corp.example,Ani,Ruiz Gil,ana@example.com,Ana,Cook,False,7,2024-04-30T08:00:00Z,Reno',
    {code: '7', active: false, address: undefined},
  ],
  [
    'a Spanish list',
    'Nº de empleado,Nombre,Primer apellido,Segundo apellido,Correo electrónico,Fecha de ingreso,Jefe directo,Estado',
    '7,Ana,Ruiz,Gil,ana@example.com,30 de abril de 2024,Bo,Baja',
    {code: '7', manager: 'Bo', active: false},
  ],
  [
    'a typed list',
    'Title,Name,Surname,Where to write,Email (emergency),Started,Manager,Suspended',
    'Ms,Ana,Ruiz Gil,Ana <ana@example.com>,a@example.org,"Tue, April 30th, 2024",n/a,no',
    {jobTitle: undefined, manager: undefined, active: true},
  ],
])('I2 the columns of %s are recognised', async (_name, header, row, more) => {
  expect(await valuesOf(csv(header, row))).toMatchObject([{...ANA, ...more}]);
});

test('I2 a column "Role" full of trades holds job titles', async () => {
  const file = csv(
    'Name,Email,Role',
    'A,a@example.com,Cook',
    'B,b@example.com,Manager',
    'C,c@example.com,Waiter',
  );
  expect((await valuesOf(file))[1]).toMatchObject({
    jobTitle: 'Manager',
    role: undefined,
  });
});

test('I2 ruled lines, repeated headers and totals are no people', async () => {
  const file = csv(
    'Name,Email',
    '----,----',
    'Bo,bo@example.com',
    'Name,Email',
    'Total Cy,cy@example.com',
    'Total: 2,',
  );
  expect((await read(file)).rows.map(({row}) => row)).toEqual([3, 5]);
});

test('I2 a list without a header keeps its first person', async () => {
  const values = await valuesOf(csv('Bo,bo@example.com', 'Cy,cy@example.com'), {
    columns: {'(A)': 'name'},
  });
  expect(values.map(({name}) => name)).toEqual(['Bo', 'Cy']);
});

test('I2 cells that a spreadsheet has damaged are errors, not values', async () => {
  const {rows} = await read(
    csv(
      'Name,Email,Phone,Status',
      'A,a@example.com,4.47701E+11,',
      'B,b@example.com,1,2,3',
      'C,c@example.com,="007",maybe',
    ),
  );
  expect(rows.map(({problems}) => problems[0].field)).toEqual([
    'phone',
    null,
    'status',
  ]);
  expect(rows[2].values.phone).toBe('007');
});

test('I2 I3 a workbook gives its numbers, dates and times as they are shown', async () => {
  const header = ['Code', 'Email', 'Phone', 'Join date', 'Shift start'];
  const lateInTheDay = {
    value: new Date('2024-04-30T23:30:00Z'),
    format: 'dd/mm/yyyy hh:mm',
  };
  const file = await workbook([
    {sheet: 'Notes', data: [['Read me'], ['Name']]},
    {
      sheet: 'Staff',
      data: [
        header,
        [
          {value: 7, format: '000'},
          'a@example.com',
          447700900002,
          lateInTheDay,
          {value: 22 / 24, format: 'hh:mm'},
        ],
        [{value: 7, format: '"E"0000'}, 'b@example.com', null, 45412, null],
      ],
    },
    {sheet: 'Temps', data: [['Email'], ['t@example.com']]},
  ]);
  const {layout, rows} = await read(file);
  expect(layout).toMatchObject({
    sheet: 'Staff',
    sheets: ['Notes', 'Staff', 'Temps'],
  });
  expect(rows.map(({values}) => values)).toMatchObject([
    {
      code: '007',
      phone: '447700900002',
      joinDate: '2024-04-30',
      shiftStart: '22:00',
    },
    {code: 'E0007', joinDate: '2024-04-30'},
  ]);
  expect(await valuesOf(file, {sheet: 'Temps'})).toMatchObject([
    {email: 't@example.com'},
  ]);
});
