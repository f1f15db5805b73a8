import {instantAt} from '@hrms/core';
import {foundTeam} from '../support/company.js';

/** Monday. The tests' dates lie in the weeks after it. */
const FOUNDED = '2027-02-22';

export const BERLIN_OFFICE = {lat: 52.52, lng: 13.405, radiusM: 200};
export const NIGHT_SHIFT = {shiftStart: '22:00', shiftEnd: '06:00'};

export const northOf = ({lat, lng}, metres) => ({
  lat: lat + metres / 111_195,
  lng,
});

/** An admin, a manager and an employee, and ways to live through their days. */
export async function openWorkplace(server, settings = {}) {
  const {timeZone = 'Europe/Berlin', founded = FOUNDED, ...rest} = settings;

  /** Sets the clock to `YYYY-MM-DD HH:mm[:ss]` in the organisation's zone. */
  function at(local) {
    const [date, time] = local.split(' ');
    const seconds = Number(time.slice(6));
    server.setClock(instantAt(date, time, timeZone) + seconds * 1000);
  }

  at(`${founded} 08:00`);
  const team = await foundTeam(server, {timeZone, ...rest});
  const {employee, manager} = team;

  function punch(type, local, extra = {}, who = employee) {
    at(local);
    return who.post('/punches', {type, ...extra});
  }

  /** Punches in, out, in … at these times, all of which must be accepted. */
  async function work(times, who = employee, extra = {}) {
    for (const [index, local] of times.entries()) {
      at(local);
      await who.ok.post('/punches', {type: index % 2 ? 'out' : 'in', ...extra});
    }
  }

  const month = async (name, who = employee) =>
    (
      await team.admin.ok.get(
        `/attendance-days?month=${name}&employeeId=${who.id}`,
      )
    ).items;

  const day = async (date, who) =>
    (await month(date.slice(0, 7), who)).find((item) => item.date === date);

  const ask = (date, type, time, extra = {}, who = employee) =>
    who.post('/corrections', {date, type, time, reason: 'Forgot', ...extra});

  const approve = (path, id, who = manager) =>
    who.post(`/${path}/${id}/decision`, {status: 'approved'});

  async function correct(...request) {
    const {body} = await ask(...request);
    if (!body.id) throw new Error(`The correction was refused: ${body.code}`);
    return manager.ok.post(`/corrections/${body.id}/decision`, {
      status: 'approved',
    });
  }

  async function decideDay(date, status = 'approved', comment = undefined) {
    const {id} = await day(date);
    return manager.post(`/attendance-days/${id}/decision`, {status, comment});
  }

  let leaveType;
  async function grantLeave(startDate, endDate, options = {}) {
    const {halfDay = false, pending = false, who = employee} = options;
    leaveType ??= await team.admin.ok.post('/leave-types', {
      name: 'Annual',
      yearlyQuota: 20,
      allowHalfDay: true,
    });
    const {id} = await who.ok.post('/leave-requests', {
      leaveTypeId: leaveType.id,
      startDate,
      endDate,
      halfDay,
      reason: 'Rest',
    });
    if (!pending) await approve('leave-requests', id, team.admin);
  }

  return {
    ...team,
    grantLeave,
    addHoliday: (date) =>
      team.admin.ok.post('/holidays', {date, name: 'Spring day'}),
    at,
    punch,
    work,
    shift: (date, from, to, ...more) =>
      work([`${date} ${from}`, `${date} ${to}`], ...more),
    month,
    day,
    home: (who = employee) => who.ok.get('/home'),
    ask,
    approve,
    correct,
    decideDay,
  };
}

/** A refusal's status and code, to compare in one go. */
export const outcome = ({status, body}) => [status, body.code];

/** Every item of a list whose path already has a query. */
export async function allPages(client, path, cursor) {
  const {items, nextCursor} = await client.ok.get(
    cursor ? `${path}&cursor=${cursor}` : path,
  );
  return nextCursor
    ? [...items, ...(await allPages(client, path, nextCursor))]
    : items;
}

/** Tuesday 2 March at 09:00, after an "in" on Monday that was never closed. */
export async function afterForgottenOut(server) {
  const w = await openWorkplace(server);
  await w.punch('in', '2027-03-01 09:00');
  w.at('2027-03-02 09:00');
  await Promise.all([w.employee, w.manager, w.admin].map((who) => w.home(who)));
  return w;
}
