import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {foundCompany, hire} from '../support/company.js';
import {refusal, statusesOf, useLeaveTeam} from './support.js';

const team = useLeaveTeam();
const {apply, pending, approved, balance, addHoliday} = team;

const preview = (startDate, endDate) =>
  team.employee.ok.post('/leave-requests/preview', {
    leaveTypeId: team.annual.id,
    startDate,
    endDate,
  });

test('Monday to Wednesday around a holiday costs 2 days, as the preview said', async () => {
  await addHoliday('2027-03-02');
  expect(await preview('2027-03-01', '2027-03-03')).toEqual({
    days: 2,
    years: [{year: 2027, days: 2, remaining: 10}],
  });
  expect(await balance()).toMatchObject({balance: 12});
  expect(await pending('2027-03-01', '2027-03-03')).toMatchObject({
    days: 2,
    status: 'pending',
    leaveTypeName: 'Annual',
    reason: 'Family visit',
  });
  expect(await balance()).toMatchObject({
    quota: 12,
    approved: 0,
    pending: 2,
    balance: 10,
  });
});

test('L1 leave over New Year is charged to each year for its own days', async () => {
  await addHoliday('2027-01-01');
  expect(await approved('2026-12-28', '2027-01-05')).toMatchObject({days: 6});
  expect(await balance(2026)).toMatchObject({approved: 4, balance: 8});
  expect(await balance(2027)).toMatchObject({approved: 2, balance: 10});
});

test("L1 next year's balance does not pay for this year's days", async () => {
  await pending('2026-12-01', '2026-12-15');
  expect(await apply('2026-12-30', '2027-01-05')).toMatchObject(
    refusal(422, 'not_enough_balance'),
  );
  expect(await pending('2026-12-31', '2027-01-05')).toMatchObject({days: 4});
});

test('a request over the balance gets exactly "Not enough balance"', async () => {
  await pending('2027-03-01', '2027-03-15');
  expect((await preview('2027-04-05', '2027-04-07')).years).toEqual([
    {year: 2027, days: 3, remaining: -2},
  ]);
  const {status, body} = await apply('2027-04-05', '2027-04-07');
  expect([status, body.message]).toEqual([422, 'Not enough balance']);
  await pending('2027-04-05', '2027-04-05');
  expect(await balance()).toMatchObject({balance: 0});
});

test('a refusal is worded in the language of the caller', async () => {
  await team.employee.ok.patch('/me', {language: 'es'});
  const {body} = await apply('2027-03-01', '2027-03-31');
  expect(body.message).toBe('Saldo insuficiente');
});

test('a half day costs 0.5', async () => {
  expect(
    await pending('2027-03-01', '2027-03-01', {halfDay: true}),
  ).toMatchObject({days: 0.5, halfDay: true});
  expect(await balance()).toMatchObject({balance: 11.5});
});

test('L1 a request with no work day in it is refused', async () => {
  await addHoliday('2027-03-08');
  const refused = refusal(422, 'leave_no_work_day');
  expect(
    await apply('2027-03-07', '2027-03-07', {halfDay: true}),
  ).toMatchObject(refused);
  expect(await apply('2027-03-06', '2027-03-08')).toMatchObject(refused);
});

test.each([
  [
    'a half day over two dates',
    '2027-03-01',
    '2027-03-02',
    true,
    {halfDay: 'A half day must start and end on the same date.'},
  ],
  [
    'an end before the start',
    '2027-03-02',
    '2027-03-01',
    false,
    {endDate: 'The last day cannot be before the first day.'},
  ],
  [
    'more than 366 days',
    '2027-01-01',
    '2028-01-02',
    false,
    {endDate: expect.stringContaining('366')},
  ],
  [
    'a date that does not exist',
    '2027-02-30',
    '2027-03-05',
    false,
    {startDate: expect.stringContaining('real date')},
  ],
  [
    'a date before joining',
    '2020-01-03',
    '2020-01-07',
    false,
    {startDate: expect.stringContaining('join date')},
  ],
])(
  '%s gets its own message',
  async (_, startDate, endDate, halfDay, fields) => {
    const {status, body} = await apply(startDate, endDate, {halfDay});
    expect([status, body.fields]).toEqual([422, fields]);
  },
);

test("a type's own rules on half days and attachments hold", async () => {
  const {id: leaveTypeId} = await team.addType({
    name: 'Sick',
    requiresAttachment: true,
  });
  const day = '2027-03-01';
  expect(await apply(day, day, {leaveTypeId, halfDay: true})).toMatchObject(
    refusal(422, 'half_day_not_allowed'),
  );
  expect(await apply(day, day, {leaveTypeId})).toMatchObject(
    refusal(422, 'attachment_needed'),
  );
  expect(await apply(day, day, {leaveTypeId: randomUUID()})).toMatchObject(
    refusal(404, 'leave_type_unknown'),
  );
  expect((await team.employee.ok.get('/leave-requests')).items).toEqual([]);
});

test('leave cannot overlap pending or approved leave, of any type', async () => {
  const {id: leaveTypeId} = await team.addType({name: 'Study'});
  await pending('2027-03-02', '2027-03-03');
  await approved('2027-03-12', '2027-03-13');
  for (const [from, to] of [
    ['2027-03-01', '2027-03-02'],
    ['2027-03-03', '2027-03-04'],
    ['2027-03-01', '2027-03-05'],
    ['2027-03-13', '2027-03-15'],
  ]) {
    expect(await apply(from, to, {leaveTypeId})).toMatchObject(
      refusal(422, 'leave_overlap'),
    );
  }
  await pending('2027-03-04', '2027-03-04');
  await pending('2027-03-02', '2027-03-03', {by: team.manager});
});

test('L1 racing requests cannot overspend a balance', async () => {
  const weeks = ['01', '08', '15', '22'].map((day) =>
    apply(`2027-03-${day}`, `2027-03-${String(+day + 4).padStart(2, '0')}`),
  );
  expect(await statusesOf(weeks)).toEqual([201, 201, 422, 422]);
  expect(await balance()).toMatchObject({pending: 10, balance: 2});
});

test('L1 racing requests cannot overlap', async () => {
  const calls = ['01', '02', '03', '04'].map((day) =>
    apply(`2027-03-${day}`, '2027-03-04'),
  );
  expect(await statusesOf(calls)).toEqual([201, 422, 422, 422]);
});

test('P13 leave is counted by the own schedule of someone who has one', async () => {
  const schedule = {workDays: [6, 0], shiftStart: '10:00', shiftEnd: '18:00'};
  const by = await hire(team.admin, {schedule});
  expect(await pending('2027-03-01', '2027-03-07', {by})).toMatchObject({
    days: 2,
  });
});

test('L4 an admin applies for anyone, past dates included, and a manager cannot', async () => {
  const {admin, manager, employee} = team;
  const forEmployee = (by) =>
    apply('2026-11-02', '2026-11-03', {by, employeeId: employee.id});
  expect(await forEmployee(manager)).toMatchObject(refusal(403, 'forbidden'));
  expect(await forEmployee(admin)).toMatchObject({
    status: 201,
    body: {
      employeeId: employee.id,
      requestedByName: 'Ada Lind',
      status: 'pending',
    },
  });
  expect(await balance(2026)).toMatchObject({pending: 2});
});

test("L4 a person's manager and the admins see their leave and balances, and nobody else", async () => {
  const {admin, manager, employee} = team;
  const {id} = await pending('2027-03-01', '2027-03-01');
  const readers = [
    employee,
    manager,
    admin,
    await hire(admin, {managerId: manager.id}),
    await hire(admin, {role: 'manager'}),
    await foundCompany(team.server),
  ];
  for (const path of [
    `/leave-requests/${id}`,
    `/leave-requests?employeeId=${employee.id}`,
    `/leave-balances?employeeId=${employee.id}`,
  ]) {
    const replies = await Promise.all(
      readers.map((reader) => reader.get(path)),
    );
    expect(replies.map(({status}) => status)).toEqual([
      200, 200, 200, 403, 403, 404,
    ]);
  }
});

test('the list pages from the newest request, and filters by status', async () => {
  const first = await approved('2027-03-01', '2027-03-01');
  const second = await pending('2027-03-02', '2027-03-02');
  const list = (query) => team.employee.ok.get(`/leave-requests?${query}`);
  const page = await list('limit=1');
  expect(page.items).toEqual([second]);
  expect(await list(`limit=1&cursor=${page.nextCursor}`)).toEqual({
    items: [first],
    nextCursor: null,
  });
  expect((await list('status=approved')).items).toEqual([first]);
});

test('at most 100 requests of one person wait at a time', async () => {
  for (let year = 2030; year < 2130; year++)
    await pending(`${year}-03-01`, `${year}-03-03`);
  expect(await apply('2027-03-01', '2027-03-01')).toMatchObject(
    refusal(422, 'too_much_pending_leave'),
  );
});
