import {expect, test} from 'vitest';
import {addEmployee, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {
  BERLIN_OFFICE,
  NIGHT_SHIFT,
  allPages,
  openWorkplace,
} from './workplace.js';

const server = useServer();
const MONDAY = '2027-03-01';

const statesOf = ({items}) =>
  Object.fromEntries(items.map(({name, state}) => [name, state]));

async function openTeam(names, settings) {
  const w = await openWorkplace(server, settings);
  const reports = [];
  for (const name of names)
    reports.push(await hire(w.admin, {name, managerId: w.manager.id}));
  const teamAt = (local, query = '', who = w.manager) => {
    w.at(local);
    return who.ok.get(`/team/today?${query}`);
  };
  return {...w, reports, teamAt};
}

test('Team today says who is in, out, on leave or absent', async () => {
  const w = await openTeam(['Ida', 'Otto', 'Léa', 'Half'], {
    geofence: BERLIN_OFFICE,
  });
  const [ida, otto, lea, half] = w.reports;
  await addEmployee(w.admin, {name: 'Invited', managerId: w.manager.id});
  await w.grantLeave(MONDAY, MONDAY, {who: lea});
  await w.grantLeave(MONDAY, MONDAY, {who: half, halfDay: true});
  await w.shift(MONDAY, '06:00', '08:00', otto);
  const {body} = await w.punch('in', `${MONDAY} 08:30`, {}, ida);
  expect(statesOf(await w.teamAt(`${MONDAY} 08:58`))).toEqual({
    'Eli Roth': 'not_punched',
    Half: 'on_leave',
    Ida: 'in',
    Invited: 'not_punched',
    Léa: 'on_leave',
    Otto: 'out',
  });

  await w.punch('in', `${MONDAY} 09:00`, {}, half);
  const {counts, items} = await w.teamAt(`${MONDAY} 09:00`, 'state=in');
  expect(counts).toEqual({
    in: 2,
    out: 1,
    on_leave: 1,
    absent: 1,
    not_punched: 1,
  });
  expect(items).toMatchObject([
    {name: 'Half'},
    {name: 'Ida', since: body.at, offSite: true},
  ]);
  expect(statesOf(await w.teamAt(`${MONDAY} 09:00`, 'q=LEA'))).toEqual({
    Léa: 'on_leave',
  });
  expect((await w.teamAt(`${MONDAY} 09:00`, 'q=%25')).items).toEqual([]);
});

test('nobody is absent on a weekend or a holiday', async () => {
  const w = await openTeam([]);
  await w.addHoliday('2027-03-08');
  for (const date of ['2027-03-07', '2027-03-08']) {
    expect((await w.teamAt(`${date} 12:00`)).items[0].state).toBe(
      'not_punched',
    );
  }
});

test("a night worker is in after midnight, and yesterday's forgotten punch-out is not", async () => {
  const w = await openTeam([]);
  const night = {
    managerId: w.manager.id,
    schedule: {workDays: [1, 2], ...NIGHT_SHIFT},
  };
  const nurse = await hire(w.admin, {name: 'Nurse', ...night});
  await hire(w.admin, {name: 'Porter', ...night});
  await w.punch('in', `${MONDAY} 09:00`);
  await w.punch('in', `${MONDAY} 22:00`, {}, nurse);
  expect((await w.teamAt('2027-03-02 03:00')).items).toMatchObject([
    {name: 'Eli Roth', state: 'not_punched', date: '2027-03-02'},
    {name: 'Nurse', state: 'in', date: MONDAY},
    {name: 'Porter', state: 'absent', date: MONDAY},
  ]);
});

test('leavers and people yet to join are not in the team', async () => {
  const w = await openTeam(['Leaver']);
  await addEmployee(w.admin, {joinDate: '2027-04-01', managerId: w.manager.id});
  await w.admin.ok.post(`/employees/${w.reports[0].id}/deactivate`);
  expect(statesOf(await w.teamAt(`${MONDAY} 10:00`))).toEqual({
    'Eli Roth': 'absent',
  });
});

test("an admin pages through everyone else, or one manager's reports", async () => {
  const w = await openTeam(['Zoe', 'Abe']);
  const names = async (query) =>
    (await allPages(w.admin, `/team/today?limit=1&${query}`)).map(
      ({name}) => name,
    );
  expect(await names('')).toEqual(['Abe', 'Eli Roth', 'Mia Holm', 'Zoe']);
  expect(await names(`managerId=${w.manager.id}`)).toEqual([
    'Abe',
    'Eli Roth',
    'Zoe',
  ]);
  expect((await w.employee.get('/team/today')).status).toBe(403);
});
