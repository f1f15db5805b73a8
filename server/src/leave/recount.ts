import {setImmediate} from 'node:timers/promises';
import {
  MAX_LEAVE_SPAN_DAYS,
  type Period,
  addDays,
  leaveDaysOf,
  totalDays,
} from '@hrms/core';
import {chunk, differenceBy, groupBy, keyBy, uniq} from 'es-toolkit';
import {type InferResult, sql} from 'kysely';
import type {Tx} from '../platform/database/scope';
import {type Org, readOrganisation} from '../platform/organisations';
import {EMPLOYMENT_COLUMNS, calendarOf, toEmployment} from '../platform/people';
import {holidaysOf} from './holidays';
import {dayRows, standingRequests} from './queries';

const BATCH = 500;
const FIRST_DATE = '1900-01-01';
const LAST_DATE = '2199-12-31';

const requestsIn = (db: Tx, {from, to}: Period) =>
  standingRequests(db)
    .select(['id', 'employeeId', 'leaveTypeId', 'status'])
    .select(['startDate', 'endDate', 'halfDay', 'days'])
    .where('endDate', '>=', from)
    .where('endDate', '<', addDays(to, MAX_LEAVE_SPAN_DAYS))
    .where('startDate', '<=', to);

type Request = InferResult<ReturnType<typeof requestsIn>>[number];

/** For each request, the days in the window that it gains and loses. */
async function findChanges(
  {db, org}: {db: Tx; org: Org},
  requests: Request[],
  {from, to}: Period,
) {
  const ownerIds = uniq(requests.map(({employeeId}) => employeeId));
  const people = db.from('employees').select(['id', ...EMPLOYMENT_COLUMNS]);
  const found = await people.where('id', 'in', ownerIds).execute();
  const owners = keyBy(found, ({id}) => id);
  const holidays = await holidaysOf({db, org});
  const rows = await db
    .from('leaveDays')
    .select(['requestId', 'employeeId', 'date', 'amount'])
    .where('employeeId', 'in', ownerIds)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  const stored = groupBy(rows, ({requestId}) => requestId);

  return requests.flatMap((request) => {
    const owner = owners[request.employeeId];
    if (!owner) return [];
    const span = {
      startDate: request.startDate > from ? request.startDate : from,
      endDate: request.endDate < to ? request.endDate : to,
      halfDay: request.halfDay === 1,
    };
    const calendar = calendarOf(org, toEmployment(owner));
    const due = leaveDaysOf(span, calendar, holidays);
    const held = stored[request.id] ?? [];
    const gained = differenceBy(due, held, ({date}) => date);
    const lost = differenceBy(held, due, ({date}) => date);
    const days = request.days + totalDays(gained) - totalDays(lost);
    return gained.length + lost.length ? [{request, gained, lost, days}] : [];
  });
}

/** A few statements for the whole batch, since a holiday can touch everyone. */
async function storeChanges(
  db: Tx,
  changes: Awaited<ReturnType<typeof findChanges>>,
) {
  const lost = changes.flatMap((change) => change.lost);
  for (const [date, rows] of Object.entries(groupBy(lost, (day) => day.date))) {
    const ownerIds = rows.map(({employeeId}) => employeeId);
    await db
      .delete('leaveDays')
      .where('employeeId', 'in', ownerIds)
      .where('date', '=', date)
      .execute();
  }
  await db.insert(
    'leaveDays',
    changes.flatMap(({request, gained}) => dayRows(request, gained)),
  );
  const byTotal = groupBy(changes, ({days}) => days);
  for (const [days, same] of Object.entries(byTotal)) {
    const ids = same.map(({request}) => request.id);
    await db
      .update('leaveRequests')
      .set({days: Number(days)})
      .where('id', 'in', ids)
      .execute();
  }
}

async function recount(
  scope: {db: Tx; org: Org},
  requests: Request[],
  window: Period,
) {
  for (const batch of chunk(requests, BATCH)) {
    await storeChanges(scope.db, await findChanges(scope, batch, window));
    if (requests.length > BATCH) await setImmediate();
  }
}

/** After a date has become a holiday, or has ceased to be one (L2). */
export async function recountDate(db: Tx, date: string) {
  const window = {from: date, to: date};
  const requests = await requestsIn(db, window)
    // Word for word the condition of the index on the dates.
    .where(sql<boolean>`status in ('pending', 'approved')`)
    .execute();
  await recount({db, org: await readOrganisation(db)}, requests, window);
}

/**
 * After a change of work days has been stored, for some people or for all (L2).
 * It holds `from` a date, but on every date for someone not tracked yet (P13).
 */
export async function recountLeave(
  {db}: {db: Tx},
  {from, employeeIds}: {from: string; employeeIds?: string[]},
) {
  const scope = {db, org: await readOrganisation(db)};
  const coming = {from, to: LAST_DATE};
  const past = {from: FIRST_DATE, to: addDays(from, -1)};
  for (const ids of employeeIds ? chunk(employeeIds, BATCH) : [undefined]) {
    const everyone = db.from('employees').select('id');
    const people = ids ? everyone.where('id', 'in', ids) : everyone;
    const untracked = people
      .where('acceptedAt', 'is', null)
      .where('correctedAt', 'is', null);
    for (const [window, owners] of [
      [coming, people],
      [past, untracked],
    ] as const) {
      const requests = requestsIn(db, window).where('employeeId', 'in', owners);
      await recount(scope, await requests.execute(), window);
    }
  }
}
