import {
  CORRECTABLE_DAYS,
  type Home,
  type PunchSituation,
  addDays,
  daysToCorrect,
  describeToday,
  hoursOn,
  isoInstant,
  workDateAt,
  yearOf,
} from '@hrms/core';
import {sql} from 'kysely';
import {
  CORRECTION,
  type DatesOfPerson,
  datesAround,
  daysIn,
  toWorkDay,
} from '../attendance';
import {balancesOf, holidaysOf, leaveTypesOf} from '../leave';
import type {Context} from '../platform/context';
import {prepare} from '../platform/database/prepare';
import {organisationClock} from '../platform/organisations';
import {calendarOf} from '../platform/people';
import {found} from '../platform/refusal';
import {pendingRequests} from '../requests';
import {readCounts} from './counts';

const selectDays = prepare((db, params: DatesOfPerson & {recent: string}) =>
  daysIn(db, params).where(
    sql<boolean>`(date >= ${params.recent} or "incompleteAt" is not null)`,
  ),
);

const selectCorrections = prepare((db, {id}: {id: string}) =>
  pendingRequests(db, CORRECTION)
    .select(['date', 'type'])
    .where('employeeId', '=', id),
);

/** The days around today, and the incomplete ones that can still be corrected. */
async function readOwnDays({db, org, me, now}: Context) {
  const today = workDateAt(calendarOf(org, me), now);
  const {from: recent, to} = datesAround(today);
  const from = addDays(today, -CORRECTABLE_DAYS);
  const rows = await selectDays(db, {employeeId: me.id, from, to, recent});
  const days = rows.map(toWorkDay);
  return {person: me, days, today, now} satisfies PunchSituation;
}

async function nextHoliday(context: Context, today: string) {
  for (const holiday of (await holidaysOf(context)).values()) {
    if (holiday.date >= today) return holiday;
  }
  return null;
}

export async function getHome(context: Context): Promise<Home> {
  const {db, org, me, now} = context;
  const {today} = organisationClock(org, now);
  const [situation, corrections, [counted], balances] = await Promise.all([
    readOwnDays(context),
    selectCorrections(db, me),
    readCounts(context),
    balancesOf(context, me, yearOf(today)),
  ]);
  const counts = found(counted);
  const calendar = calendarOf(org, me);
  const admin = me.role === 'admin';
  return {
    now: isoInstant(now),
    timeZone: hoursOn(calendar, situation.today).timeZone,
    organisationName: org.name,
    me: {id: me.id, name: me.name, role: me.role, language: me.language},
    today: describeToday(situation, calendar),
    incompleteDays: daysToCorrect(situation, corrections),
    balances,
    nextHoliday: await nextHoliday(context, today),
    pendingRequests: corrections.length + counts.ownLeave,
    noApprover: admin && me.managerId === null && counts.otherAdmins === 0,
    approvals: {
      attendance: counts.attendance,
      corrections: counts.corrections,
      leave: counts.leave,
    },
    unread: counts.unread,
    setup: admin
      ? {
          people: counts.colleagues > 0,
          office: org.offices.length > 0,
          leaveTypes: (await leaveTypesOf(context)).length > 0,
        }
      : null,
  };
}
