import {hash} from 'node:crypto';
import {
  MAX_PUNCHES_A_DAY,
  type PunchRefusal,
  type PunchSituation,
  type RouteRequest,
  type WorkDay,
  addDays,
  describeToday,
  isoInstant,
  placePunch,
  withPunch,
  workDateAt,
} from '@hrms/core';
import {sql} from 'kysely';
import {dueBy} from '../../organisation';
import {lockForChange} from '../../platform/access';
import * as clock from '../../platform/clock';
import type {WriteContext} from '../../platform/context';
import {prepare} from '../../platform/database/prepare';
import {contains} from '../../platform/database/search';
import {newId} from '../../platform/ids';
import {calendarOf} from '../../platform/people';
import {Refusal} from '../../platform/refusal';
import {devicePunch, toWorkDay} from '../days/day-row';
import {
  type DatesOfPerson,
  datesAround,
  daysIn,
  saveDays,
} from '../days/day-store';
import {describePunch} from '../days/describe';

const REPEATABLE_DAYS = 7;

const STATUS: Record<PunchRefusal, 409 | 422> = {
  already_in: 409,
  nothing_to_close: 409,
  day_locked: 409,
  not_joined: 422,
  employment_over: 422,
  too_many_punches: 422,
};

/** Short, and the same inside JSON as outside, so that SQL can look for it. */
const keyOf = (requestId: string) => hash('sha256', requestId).slice(0, 16);

/** The days around today, and any earlier one that holds the request's key. */
const selectDays = prepare(
  (db, params: DatesOfPerson & {recent: string; key: string}) =>
    daysIn(db, params).where(
      sql<boolean>`(date >= ${params.recent} or ${contains(db, sql`punches`, params.key)})`,
    ),
);

async function readForPunch(
  {db, me}: WriteContext,
  today: string,
  requestKey: string | null,
) {
  const {from: recent, to} = datesAround(today);
  const rows = await selectDays(db, {
    employeeId: me.id,
    from: requestKey ? addDays(today, -REPEATABLE_DAYS) : recent,
    to,
    recent,
    key: requestKey ?? '',
  });
  return rows.map(toWorkDay);
}

function findRepeated(days: WorkDay[], requestKey: string | null) {
  return requestKey === null
    ? undefined
    : days
        .flatMap((day) => day.punches)
        .find((punch) => punch.requestKey === requestKey);
}

function replyWith(
  {org, me}: WriteContext,
  situation: PunchSituation,
  punchId: string,
) {
  for (const day of situation.days) {
    const punch = day.punches.find(({id}) => id === punchId);
    if (punch) {
      const described = describePunch(org.id, me.id, day, punch);
      const today = describeToday(situation, calendarOf(org, me));
      return Object.assign(described, {today});
    }
  }
  throw new Error('The punch is on none of the days');
}

/** Goes by the clock and not the arrival, since the wait for a lock is the sender's wait too (P6). */
function requireInTime(notAfter: string) {
  const now = clock.now();
  if (now <= Date.parse(notAfter)) return;
  throw new Refusal(422, 'too_late', {extra: {now: isoInstant(now)}});
}

/** Tells everyone who sees a person's day that it has changed. */
export function announcePunch(
  {db}: WriteContext,
  {id, managerId}: {id: string; managerId: string | null},
) {
  db.publish(id, 'punch', id);
  if (managerId) db.publish(managerId, 'punch', id);
  db.publish('admins', 'punch', id);
}

export async function recordPunch(
  context: WriteContext,
  body: RouteRequest<'punch'>['body'],
) {
  const me = await lockForChange(context, 'day.punch', {});
  const {db, org, now} = context;
  const calendar = calendarOf(org, me);
  const today = workDateAt(calendar, now);
  const requestKey = body.requestId ? keyOf(body.requestId) : null;

  const days = await readForPunch(context, today, requestKey);
  const situation = {person: me, days, today, now};
  const first = findRepeated(days, requestKey);
  if (first) return replyWith(context, situation, first.id);
  if (body.notAfter) requireInTime(body.notAfter);

  const place = placePunch(situation, body.type);
  if ('refusal' in place) {
    throw new Refusal(STATUS[place.refusal], place.refusal, {
      params: {limit: MAX_PUNCHES_A_DAY},
    });
  }
  const stamped = {id: newId(), type: body.type, at: place.at};
  const punch = devicePunch(org.offices, stamped, body, requestKey);
  const after = withPunch(calendar, days, place.date, punch);
  await saveDays(db, me.id, days, after);
  announcePunch(context, me);
  // A deactivation may have been waiting for this punch (E9).
  if (me.lastDay !== null && me.lastDay < today) await dueBy(db, now);
  return replyWith(context, {...situation, days: after}, punch.id);
}
