import type {DateFacts, WorkDay} from '@hrms/core';
import {approvedLeave, holidaysOf} from '../../leave';
import type {Scope} from '../../platform/context';
import {prepare} from '../../platform/database/prepare';
import type {DatesOfPerson} from './day-store';

export const readLeave = prepare((db, {employeeId, from, to}: DatesOfPerson) =>
  approvedLeave(db)
    .where('employeeId', '=', employeeId)
    .where('date', '>=', from)
    .where('date', '<=', to),
);

export type LeaveOnDate = NonNullable<DateFacts['leave']> & {date: string};

/** Gives the function that gathers what is on record for a person's date. */
export async function factFinder(scope: Scope) {
  const holidays = await holidaysOf(scope);
  return (date: string, days: WorkDay[], leave: LeaveOnDate[]): DateFacts => {
    const onDate = (record: {date: string}) => record.date === date;
    return {
      date,
      day: days.find(onDate),
      holiday: holidays.get(date),
      leave: leave.find(onDate),
    };
  };
}
