import {setImmediate} from 'node:timers/promises';
import {
  type Employment,
  MAX_LEAVE_SPAN_DAYS,
  addDays,
  leaveDaysOf,
  totalDays,
} from '@hrms/core';
import {chunk, differenceBy, groupBy, uniq} from 'es-toolkit';
import {sql} from 'kysely';
import type {Tx} from '../platform/database/scope';
import {type Org, readOrganisation} from '../platform/organisations';
import {PERSON_COLUMNS, calendarOf, toPerson} from '../platform/people';
import {holidaysOf} from './holidays';
import {dayRows, standingRequests} from './queries';

const BATCH = 500;
const FIRST_DATE = '1900-01-01';
const LAST_DATE = '2199-12-31';

interface Window {
  from: string;
  to: string;
}

const requestsIn = (db: Tx, {from, to}: Window) =>
  standingRequests(db)
    .select(['id', 'employeeId', 'leaveTypeId', 'status'])
    .select(['startDate', 'endDate', 'halfDay', 'days'])
    .where('endDate', '>=', from)
    .where('endDate', '<', addDays(to, MAX_LEAVE_SPAN_DAYS))
    .where('startDate', '<=', to);

type Request = Awaited<
  ReturnType<ReturnType<typeof requestsIn>['execute']>
>[number];

async function readOwners(db: Tx, ids: string[]) {
  const rows = await db
    .from('employees')
    .select(PERSON_COLUMNS)
    .where('id', 'in', ids)
    .execute();
  return new Map<string, Employment>(
    rows.map((row) => [row.id, toPerson(row)]),
  );
}

/** For each request, the days in the window that it gains and loses. */
async function findChanges(
  {db, org}: {db: Tx; org: Org},
  requests: Request[],
  {from, to}: Window,
) {
  const ownerIds = uniq(requests.map(({employeeId}) => employeeId));
  const owners = await readOwners(db, ownerIds);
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
    const owner = owners.get(request.employeeId);
    if (!owner) return [];
    const span = {
      startDate: request.startDate > from ? request.startDate : from,
      endDate: request.endDate < to ? request.endDate : to,
      halfDay: request.halfDay === 1,
    };
    const due = leaveDaysOf(span, calendarOf(org, owner), holidays);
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
  window: Window,
) {
  for (const batch of chunk(requests, BATCH)) {
    await storeChanges(scope.db, await findChanges(scope, batch, window));
    if (requests.length > BATCH) await setImmediate();
  }
}

/** L2: after a date has become a holiday, or has ceased to be one. */
export async function recountDate(db: Tx, date: string) {
  const window = {from: date, to: date};
  const requests = await requestsIn(db, window)
    // Word for word the condition of the index on the dates.
    .where(sql<boolean>`status in ('pending', 'approved')`)
    .execute();
  await recount({db, org: await readOrganisation(db)}, requests, window);
}

/**
 * L2: after a change of work days has been stored, for some people or for all.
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
