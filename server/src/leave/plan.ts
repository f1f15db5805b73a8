import {
  type LeaveDay,
  type LeaveType,
  type PlannedLeave,
  datesBetween,
  daysLeft,
  isEmployedOn,
  leaveDaysOf,
  totalDays,
  yearOf,
} from '@hrms/core';
import {uniq} from 'es-toolkit';
import type {Context} from '../platform/context';
import {type Person, calendarOf} from '../platform/people';
import {Refusal, found} from '../platform/refusal';
import {balancesOf, leaveTypesOf} from './balances';
import {holidaysOf} from './holidays';
import {standingRequests} from './queries';

async function offeredType(
  context: Context,
  {leaveTypeId, halfDay}: PlannedLeave,
) {
  const type = (await leaveTypesOf(context)).find(({id}) => id === leaveTypeId);
  if (!type || type.archived) {
    throw new Refusal(type ? 422 : 404, 'leave_type_unknown', {
      field: 'leaveTypeId',
    });
  }
  if (halfDay && !type.allowHalfDay) {
    throw new Refusal(422, 'half_day_not_allowed', {
      field: 'halfDay',
      params: {name: type.name},
    });
  }
  return type;
}

async function refuseOverlap(
  {db}: Context,
  owner: Person,
  leave: PlannedLeave,
) {
  const other = await standingRequests(db)
    .select(['startDate as from', 'endDate as to'])
    .where('employeeId', '=', owner.id)
    .where('endDate', '>=', leave.startDate)
    .where('startDate', '<=', leave.endDate)
    .executeTakeFirst();
  if (other) {
    throw new Refusal(422, 'leave_overlap', {
      field: 'startDate',
      params: other,
    });
  }
}

async function chargedDays(
  context: Context,
  owner: Person,
  leave: PlannedLeave,
) {
  const dates = datesBetween(leave.startDate, leave.endDate);
  if (!dates.every((date) => isEmployedOn(owner, date))) {
    throw new Refusal(422, 'leave_outside_employment', {field: 'startDate'});
  }
  const calendar = calendarOf(context.org, owner);
  const days = leaveDaysOf(leave, calendar, await holidaysOf(context));
  if (days.length === 0) {
    throw new Refusal(422, 'leave_no_work_day', {field: 'startDate'});
  }
  return days;
}

/** Each calendar year pays for its own days (L1). */
async function chargeByYear(
  context: Context,
  owner: Person,
  type: LeaveType,
  charged: LeaveDay[],
) {
  const years = [];
  for (const year of uniq(charged.map(({date}) => yearOf(date)))) {
    const balances = await balancesOf(context, owner, year);
    const {balance} = found(
      balances.find((one) => one.leaveTypeId === type.id),
    );
    const days = totalDays(charged.filter(({date}) => yearOf(date) === year));
    years.push({year, days, remaining: daysLeft(balance, days)});
  }
  return years;
}

/** What a request would cost. The form's preview and the real request share it. */
export async function planLeave(
  context: Context,
  owner: Person,
  leave: PlannedLeave,
) {
  const type = await offeredType(context, leave);
  const charged = await chargedDays(context, owner, leave);
  await refuseOverlap(context, owner, leave);
  const years = await chargeByYear(context, owner, type, charged);
  return {type, charged, days: totalDays(charged), years};
}
