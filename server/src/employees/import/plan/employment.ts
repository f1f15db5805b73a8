import {
  type Objection,
  type Schedule,
  checkDates,
  checkRejoining,
} from '@hrms/core';
import {toPerson} from '../../../platform/people';
import {scheduleOf} from '../../records/record';
import type {Draft, Fail} from './draft';

/** The organisation's own hours, and its date. */
type Today = Schedule & {today: string};

function turnOf({values, before}: Draft, today: string): Draft['turn'] {
  const {active, lastDay} = values;
  if (before?.status === 'inactive') return active ? 'rehire' : undefined;
  const ahead =
    lastDay && (active === false ? lastDay > today : lastDay >= today);
  if (ahead) return lastDay === before?.lastDay ? undefined : 'notice';
  // Beside "active", a last day that has passed is from an earlier employment.
  return (active ?? !lastDay) ? undefined : 'leave';
}

/** A new row with no join date joins today, or on a last day that has passed (I5). */
export const joinDateOf = ({values, before, turn}: Draft, today: string) =>
  values.joinDate ??
  (turn === 'rehire' ? today : before?.joinDate) ??
  (turn === 'leave' && values.lastDay ? values.lastDay : today);

function objectToTurn(draft: Draft, today: string): Objection | undefined {
  const {turn, before, values} = draft;
  if (turn === 'rehire' && before && values.joinDate)
    return checkRejoining(toPerson(before), values.joinDate);
  if (!turn || turn === 'rehire' || !values.lastDay) return undefined;
  const joinDate = joinDateOf(draft, today);
  return checkDates({joinDate, lastDay: values.lastDay}, 'lastDay');
}

/** What a row leaves out of a schedule stays as it applies now (P13). */
function scheduleIn({values, before}: Draft, shared: Schedule) {
  if (!values.workDays && !values.shiftStart && !values.shiftEnd)
    return undefined;
  const current = (before && scheduleOf(before)) ?? shared;
  return {
    workDays: values.workDays ?? current.workDays,
    shiftStart: values.shiftStart ?? current.shiftStart,
    shiftEnd: values.shiftEnd ?? current.shiftEnd,
  };
}

/** Settles what a row means for the person's dates and hours, which need nobody else. */
export function settleEmployment(draft: Draft, now: Today, fail: Fail) {
  draft.turn = turnOf(draft, now.today);
  const objection = objectToTurn(draft, now.today);
  if (objection) fail(draft, objection);

  const schedule = (draft.schedule = scheduleIn(draft, now));
  if (schedule && schedule.shiftStart === schedule.shiftEnd)
    fail(draft, {code: 'empty_shift', field: 'shiftEnd'});
}
