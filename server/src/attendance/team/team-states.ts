import {
  type CalendarAtInstant,
  type TeamState,
  type WorkDay,
  calendarAt,
  currentDay,
  isEmployedOn,
  stateWithoutPunches,
} from '@hrms/core';
import {memoize} from 'es-toolkit';
import {type InferResult, sql} from 'kysely';
import type {Context} from '../../platform/context';
import {calendarOf, toEmployment} from '../../platform/people';
import {type LeaveOnDate, factFinder} from '../days/facts';
import {
  datedRowsOf,
  isAmong,
  overseenStaff,
  readDaysAmong,
  readLeaveAmong,
} from '../days/workforce';
import {calendarKind, isRunning, possibleTodays} from './team-state-sql';

export const overseenMembers = (context: Context) =>
  overseenStaff(context).select(calendarKind(context.now).as('kind'));

export type Members = ReturnType<typeof overseenMembers>;
type Member = InferResult<Members>[number];

export interface Standing {
  row: Member;
  state: TeamState;
  date: string;
  day: WorkDay | undefined;
}

/** Gives the function that has a person's standpoint. People alike share one. */
function viewFinder({org, now}: Context) {
  const viewOf = (row: Member) =>
    calendarAt(calendarOf(org, toEmployment(row)), now);
  const sharedViewOf = memoize(viewOf, {getCacheKey: ({kind}) => kind});
  return (row: Member) => (row.kind ? sharedViewOf(row) : viewOf(row));
}

/** Gives the functions that say where people stand. Someone yet to join is left out. */
export async function teamJudge(context: Context) {
  const {db, now} = context;
  const viewOf = viewFinder(context);
  const factsOn = await factFinder(context);
  const stateOf = (view: CalendarAtInstant, leave: LeaveOnDate[]) =>
    stateWithoutPunches(view, factsOn(view.today, [], leave));
  const withoutLeave = memoize((view: CalendarAtInstant) => stateOf(view, []));

  async function judge(rows: Member[], daysOf: (id: string) => WorkDay[]) {
    const dated = datedRowsOf(db, rows, possibleTodays(now));
    const leaveOf = await readLeaveAmong(db, dated);
    return rows.flatMap((row): Standing[] => {
      const view = viewOf(row);
      const {person} = view.calendar;
      const situation = {person, days: daysOf(row.id), today: view.today, now};
      const {date, day, state} = currentDay(situation);
      if (day) return [{row, state, date, day}];
      if (!isEmployedOn(person, date)) return [];
      const leave = leaveOf(row.id);
      const idle = leave.length ? stateOf(view, leave) : withoutLeave(view);
      return [{row, state: idle, date, day}];
    });
  }

  return {
    beforePunches: (rows: Member[]) => judge(rows, () => []),
    async standings(rows: Member[]) {
      const days = sql<boolean>`${isAmong(db, 'employeeId', rows)} and ${isRunning(now)}`;
      return judge(rows, await readDaysAmong(db, days));
    },
  };
}

export type TeamJudge = Awaited<ReturnType<typeof teamJudge>>;
