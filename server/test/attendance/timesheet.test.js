import {parse} from 'csv-parse/sync';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {addEmployee, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {openWorkplace} from './workplace.js';

const server = useServer();
let w;

async function sheet(who, query = '') {
  const file = await who.ok.get(
    `/attendance-days/export?month=2027-03${query}`,
  );
  return parse(file, {bom: true, columns: true});
}

const rowOf = async (name) =>
  (await sheet(w.admin)).find((row) => row.Name === name);

beforeAll(async () => {
  w = await openWorkplace(server);
  const leaver = await hire(w.admin, {
    name: 'Leo Leaver',
    managerId: w.manager.id,
  });
  const gone = await hire(w.admin, {name: 'Gus Gone'});
  await w.admin.ok.post(`/employees/${gone.id}/deactivate`);
  await addEmployee(w.admin, {name: 'Fay Future', joinDate: '2027-04-05'});
  await w.addHoliday('2027-03-08');
  await w.grantLeave('2027-03-09', '2027-03-10');
  await w.grantLeave('2027-03-11', '2027-03-11', {halfDay: true});
  await w.grantLeave('2027-03-30', '2027-04-02', {pending: true});

  await w.shift('2027-03-01', '09:00', '17:30');
  await w.shift('2027-03-01', '09:00', '17:00', leaver);
  await w.shift('2027-03-02', '09:00', '14:00');
  await w.shift('2027-03-03', '09:00', '17:00', leaver);
  await w.work(['2027-03-03 22:00', '2027-03-04 06:00']);
  await w.admin.ok.post(`/employees/${leaver.id}/deactivate`, {
    lastDay: '2027-03-02',
  });
  await w.punch('in', '2027-03-05 09:00');
  await w.work(['2027-03-06 10:00', '2027-03-06 12:00', '2027-03-06 13:00']);
  await w.shift('2027-03-08', '09:00', '10:00');
  await w.shift('2027-03-11', '13:00', '17:00');
  w.at('2027-03-15 09:00');
  await hire(w.admin, {name: '=Nia New', code: '007'});
  await w.decideDay('2027-03-01');
  await w.decideDay('2027-03-02', 'rejected', 'Was not here');
  await w.ask('2027-03-05', 'out', '17:00');
  w.at('2027-04-01 09:00');
});

test('P15 a row sums up days by status, minutes by approval, and what is unresolved', async () => {
  expect(await rowOf('Eli Roth')).toEqual({
    Code: w.employee.employee.code,
    Name: 'Eli Roth',
    Department: '',
    'Days present': '2',
    'Half days': '1',
    'Days absent': '15',
    'Leave days': '2.5',
    Holidays: '1',
    'Weekend days': '8',
    'Incomplete days': '1',
    'Days not tracked': '0',
    'Approved minutes': '510',
    'Pending minutes': String(480 + 120 + 60 + 240),
    'Rejected minutes': '300',
    'Weekend minutes': '120',
    'Holiday minutes': '60',
    'Leave: Annual': '2.5',
    'Days missing a punch': '2',
    'Open requests': '2',
  });
});

test("P15 an admin's sheet has everyone employed in the month, and a manager's their reports", async () => {
  const names = async (who) => (await sheet(who)).map((row) => row.Name);
  expect(await names(w.admin)).toEqual([
    "'=Nia New",
    'Ada Lind',
    'Eli Roth',
    'Leo Leaver',
    'Mia Holm',
  ]);
  expect(await names(w.manager)).toEqual(['Eli Roth', 'Leo Leaver']);
  expect(
    (await w.employee.get('/attendance-days/export?month=2027-03')).status,
  ).toBe(403);
});

test('P15 a leaver has days up to their last, and loses no minute that they punched', async () => {
  expect(await rowOf('Leo Leaver')).toMatchObject({
    'Days present': '1',
    'Days absent': '1',
    'Weekend days': '0',
    'Pending minutes': '960',
  });
});

test('P15 work days before an invite was accepted are not tracked, rather than absent', async () => {
  expect(await rowOf("'=Nia New")).toMatchObject({
    Code: '007',
    'Days not tracked': '9',
    'Days absent': '13',
  });
});

test('P15 the detail has a row per day, on the local clock, that adds up to the sheet', async () => {
  const days = (await sheet(w.manager, '&detail=true')).filter(
    (row) => row.Name === 'Eli Roth',
  );
  expect(days).toHaveLength(31);
  expect(days[1]).toMatchObject({
    Approval: 'rejected',
    Comment: 'Was not here',
  });
  expect(days[2]).toMatchObject({
    Date: '2027-03-03',
    Status: 'present',
    'First in': '2027-03-03 22:00',
    'Last out': '2027-03-04 06:00',
  });
  expect(
    days.reduce((sum, row) => sum + Number(row['Worked minutes']), 0),
  ).toBe(510 + 900 + 300);
});

test('P15 what is unresolved is counted for the same people', async () => {
  const unresolved = (month) =>
    w.manager.ok.get(`/attendance-days/unresolved?month=${month}`);
  expect(await unresolved('2027-03')).toEqual({
    pendingDays: 7,
    rejectedDays: 1,
    incompleteDays: 2,
    openCorrections: 1,
    openLeave: 1,
  });
  expect(await unresolved('2027-04')).toEqual({
    pendingDays: 0,
    rejectedDays: 0,
    incompleteDays: 0,
    openCorrections: 0,
    openLeave: 1,
  });
  for (const month of ['2027-03', '2027-04']) {
    expect(
      await w.admin.ok.get(`/attendance-days/unresolved?month=${month}`),
    ).toEqual(await unresolved(month));
  }
  const outsider = await hire(w.admin, {
    role: 'manager',
    joinDate: '2027-04-01',
  });
  expect(
    (await outsider.ok.get('/attendance-days/unresolved?month=2027-03'))
      .pendingDays,
  ).toBe(0);
});

test("P15 the headers are in the caller's language, and the sheet also comes as XLSX", async () => {
  await w.manager.ok.patch('/me', {language: 'es'});
  onTestFinished(() => w.manager.ok.patch('/me', {language: 'en'}));
  expect((await sheet(w.manager))[0]).toMatchObject({
    Nombre: 'Eli Roth',
    'Minutos aprobados': '510',
  });
  const {headers, body} = await w.admin.get(
    '/attendance-days/export?month=2027-03&format=xlsx',
  );
  expect(headers.get('content-disposition')).toContain(
    'timesheet-2027-03.xlsx',
  );
  expect(body.subarray(0, 2).toString()).toBe('PK');
});
