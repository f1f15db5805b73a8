import {totalDays} from '@hrms/core';
import type {WriteScope} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {standingRequests} from './queries';

const leaveBeyond = (db: Db, employeeId: string, lastDay: string) =>
  standingRequests(db)
    .select(['id', 'startDate', 'days'])
    .where('employeeId', '=', employeeId)
    .where('endDate', '>', lastDay)
    .execute();

/** E9: how many requests a last day would cancel, and how many cut short. */
export async function leaveAffectedBy(
  db: Db,
  employeeId: string,
  lastDay: string,
) {
  const requests = await leaveBeyond(db, employeeId, lastDay);
  const cancelled = requests.filter((one) => one.startDate > lastDay).length;
  return {cancelled, shortened: requests.length - cancelled};
}

/** E9: leave after the last day is cancelled, and leave across it is cut short. */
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
