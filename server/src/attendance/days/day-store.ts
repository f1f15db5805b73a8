import {
  type PunchSituation,
  type WorkDay,
  addDays,
  dayOn,
  workDateAt,
} from '@hrms/core';
import {sql} from 'kysely';
import type {Scope} from '../../platform/context';
import {prepare} from '../../platform/database/prepare';
import type {Db, NewRow, Tx} from '../../platform/database/scope';
import {type Person, calendarOf} from '../../platform/people';
import {DAY_COLUMNS, toDayRow, toWorkDay} from './day-row';

/** A person, and a range of dates with both ends included. */
export interface DatesOfPerson {
  employeeId: string;
  from: string;
  to: string;
}

export const daysIn = (db: Db, {employeeId, from, to}: DatesOfPerson) =>
  db
    .from('days')
    .select(DAY_COLUMNS)
    .where('employeeId', '=', employeeId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date');

const selectDays = prepare(daysIn);

export const readDays = async (db: Db, dates: DatesOfPerson) =>
  (await selectDays(db, dates)).map(toWorkDay);

/**
 * The dates that can take or block a punch today. An "in" that a correction put
 * late on the next calendar day is open two dates on, and tomorrow has punches
 * when the clock has stepped back.
 */
export const datesAround = (today: string) => ({
  from: addDays(today, -2),
  to: addDays(today, 1),
});

export async function readSituation(
  {db, org, now}: Scope,
  person: Person,
): Promise<PunchSituation> {
  const today = workDateAt(calendarOf(org, person), now);
  const dates = {employeeId: person.id, ...datesAround(today)};
  return {person, today, now, days: await readDays(db, dates)};
}

const updateDay = prepare((db: Tx, row: NewRow<'days'>) =>
  db
    .update('days')
    .set({
      endsAt: row.endsAt,
      closesAt: row.closesAt,
      incompleteAt: row.incompleteAt,
      decision: row.decision,
      decidedBy: row.decidedBy,
      comment: row.comment,
      punches: row.punches,
    })
    .where('employeeId', '=', row.employeeId)
    .where('date', '=', row.date),
);

/** Stores what differs between two versions of a locked person's days. */
export async function saveDays(
  db: Tx,
  employeeId: string,
  before: WorkDay[],
  after: WorkDay[],
) {
  for (const day of after) {
    const old = dayOn(before, day.date);
    if (day === old) continue;
    const row = toDayRow(employeeId, day);
    await (old ? updateDay(db, row) : db.insert('days', [row]));
  }
}

/** As a column of `organisations`: when its latest undecided day began. */
export const NEWEST_DAY_START = sql<
  number | null
>`(select max("startedAt") from days
  where "orgId" = organisations."orgId" and decision is null)`;
