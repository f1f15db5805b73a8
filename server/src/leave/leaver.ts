import {totalDays} from '@hrms/core';
import type {Scope, WriteScope} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {countRows} from '../platform/paging';
import type {Person} from '../platform/people';
import {decidableRequests} from '../requests';
import {standingRequests} from './queries';
import {LEAVE} from './read';

const leaveBeyond = (db: Db, employeeId: string, lastDay: string) =>
  standingRequests(db)
    .select(['id', 'startDate', 'days'])
    .where('employeeId', '=', employeeId)
    .where('endDate', '>', lastDay)
    .execute();

/** What a last day would do to a person's leave, and how much of their team's waits for them (E9). */
export async function effectsOfLeaving(
  {db}: Scope,
  {id}: Person,
  lastDay: string,
) {
  const requests = await leaveBeyond(db, id, lastDay);
  const cancelled = requests.filter((one) => one.startDate > lastDay).length;
  const manager = {id, role: 'manager'} as const;
  return {
    leaveCancelled: cancelled,
    leaveShortened: requests.length - cancelled,
    pendingItems: await countRows(decidableRequests(db, LEAVE, manager)),
  };
}

/** Leave after the last day is cancelled, and leave across it is cut short (E9). */
export async function endLeaveAfter(
  {db, me, now}: Pick<WriteScope, 'db' | 'me' | 'now'>,
  person: {id: string},
  lastDay: string,
) {
  const requests = await leaveBeyond(db, person.id, lastDay);
  if (requests.length === 0) return;
  const freed = await db
    .delete('leaveDays')
    .where('employeeId', '=', person.id)
    .where('date', '>', lastDay)
    .returning(['requestId', 'amount'])
    .execute();
  for (const {id, startDate, days} of requests) {
    const cut = totalDays(freed.filter(({requestId}) => requestId === id));
    await db
      .update('leaveRequests')
      .set(
        startDate > lastDay
          ? {status: 'cancelled', decidedBy: me?.id ?? null, decidedAt: now}
          : {endDate: lastDay, days: days - cut},
      )
      .where('id', '=', id)
      .execute();
  }
}
