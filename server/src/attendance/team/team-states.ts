import {
  type TeamState,
  type WorkDay,
  calendarAt,
  currentDay,
  isEmployedOn,
  stateWithoutPunches,
} from '@hrms/core';
import {type InferResult, sql} from 'kysely';
import type {Context} from '../../platform/context';
import {calendarOf, toEmployment} from '../../platform/people';
import {factFinder} from '../days/facts';
import {
  datedRowsOf,
  isAmong,
  type overseenStaff,
  readDaysAmong,
  readLeaveAmong,
} from '../days/workforce';
import {isRunning, possibleTodays} from './team-state-sql';

export type Members = ReturnType<typeof overseenStaff>;
type Member = InferResult<Members>[number];

export interface Standing {
  row: Member;
  state: TeamState;
  date: string;
  day: WorkDay | undefined;
}

/** Where people stand, given their days. Someone yet to join is left out. */
export async function standingsWith(
  context: Context,
  rows: Member[],
  daysOf: (id: string) => WorkDay[],
) {
  const {db, org, now} = context;
  const factsOn = await factFinder(context);
  const dated = datedRowsOf(db, rows, possibleTodays(now));
  const leaveOf = await readLeaveAmong(db, dated);
  return rows.flatMap((row): Standing[] => {
    const person = toEmployment(row);
    const view = calendarAt(calendarOf(org, person), now);
    const situation = {person, days: daysOf(row.id), today: view.today, now};
    const {date, day, state} = currentDay(situation);
    if (day) return [{row, state, date, day}];
    if (!isEmployedOn(person, date)) return [];
    const facts = factsOn(view.today, [], leaveOf(row.id));
    return [{row, state: stateWithoutPunches(view, facts), date, day}];
  });
}

export async function readStandings(context: Context, rows: Member[]) {
  const {db, now} = context;
  const days = sql<boolean>`${isAmong(db, 'employeeId', rows)} and ${isRunning(now)}`;
  return standingsWith(context, rows, await readDaysAmong(db, days));
}
