import {type Decision, type WorkDay, approvalOfDay} from '@hrms/core';
import {chunk, groupBy, sortBy, uniqBy} from 'es-toolkit';
import {type Notice, notify} from '../../notifications';
import {lockForChange} from '../../platform/access';
import {type Call, type WriteContext, write} from '../../platform/context';
import type {Person} from '../../platform/people';
import {Refusal, found} from '../../platform/refusal';
import {announceToDeciders} from '../../requests';
import {type DayRef, findDayRefs} from '../days/day-id';
import {readDays, saveDays} from '../days/day-store';
import {dateDescriber} from '../days/history';

const PEOPLE_PER_WRITE = 50;

/** Decides a closed day of a locked person, or refuses before it writes anything (P10, R2). */
async function decide(
  {db, me, now}: WriteContext,
  owner: Person,
  date: string,
  {status, comment}: Decision,
): Promise<WorkDay> {
  const dates = {employeeId: owner.id, from: date, to: date};
  const [day] = await readDays(db, dates);
  if (!day) throw new Refusal(409, 'day_without_punches');
  const approval = approvalOfDay(day, now);
  if (approval !== 'pending') {
    const own = approval === 'approved' && day.verdict?.decidedBy === me.id;
    throw new Refusal(409, approval ? 'not_pending' : 'day_still_open', {
      extra: own ? {approvedByCaller: true} : undefined,
    });
  }
  const verdict = {
    decision: status,
    decidedBy: me.id,
    comment: comment ?? null,
  };
  const decided = {...day, verdict};
  await saveDays(db, owner.id, [day], [decided]);
  return decided;
}

const noticeOf = (
  {id, employeeId, date}: DayRef,
  status: Decision['status'],
) => ({employeeId, kind: `day_${status}` as const, refId: id, date});

export async function decideDay(
  context: WriteContext,
  id: string,
  decision: Decision,
) {
  const ref = found((await findDayRefs(context.db, [id]))[0]);
  const owner = await lockForChange(context, 'day.decide', ref);
  const day = await decide(context, owner, ref.date, decision);
  await notify(context, [noticeOf(ref, decision.status)]);
  announceToDeciders(context, owner, id);
  return (await dateDescriber(context, owner, ref.date))([day]);
}

/** Each day's refusal, or null where it was approved. */
type Outcomes = [id: string, refusal: Refusal | null][];

function keepRefusal(error: unknown) {
  if (error instanceof Refusal) return error;
  throw error;
}

function noticeOfApproved(first: DayRef, later: DayRef[]) {
  const lastDate = later.at(-1)?.date;
  return {
    ...noticeOf(first, 'approved'),
    ...(lastDate && {lastDate, days: 1 + later.length}),
  };
}

/** Approves what it can. A person gets one notice for all their days. */
async function approveFor(context: WriteContext, people: [string, DayRef[]][]) {
  // Up front, so that a caller who has lost their access fails the call, not one day.
  await context.db.lockOrganisation('shared');
  const outcomes: Outcomes = [];
  const told: {owner: Person; notice: Notice}[] = [];
  for (const [employeeId, refs] of people) {
    const locking = lockForChange(context, 'day.decide', {employeeId});
    const approved: DayRef[] = [];
    for (const ref of refs) {
      const refusal = await locking
        .then((owner) => decide(context, owner, ref.date, {status: 'approved'}))
        .then(() => null, keepRefusal);
      outcomes.push([ref.id, refusal]);
      if (!refusal) approved.push(ref);
    }
    const [first, ...later] = approved;
    if (first)
      told.push({owner: await locking, notice: noticeOfApproved(first, later)});
  }
  await notify(
    context,
    told.map(({notice}) => notice),
  );
  for (const {owner, notice} of uniqBy(told, (each) => each.owner.managerId)) {
    announceToDeciders(context, owner, notice.refId);
  }
  return outcomes;
}

/** Approves in several short writes, so that nobody's punch waits for a long one (P12). */
export async function approveDays(call: Call, givenIds: string[]) {
  const ids = [...new Set(givenIds)];
  // Locks are taken in one order, so two bulk approvals can't deadlock.
  const refs = sortBy(await findDayRefs(call.db, ids), ['employeeId', 'date']);
  const people = Object.entries(groupBy(refs, (ref) => ref.employeeId));
  const outcomes: Outcomes = [];
  for (const part of chunk(people, PEOPLE_PER_WRITE)) {
    outcomes.push(...(await write(call, (tx) => approveFor(tx, part))));
  }
  const refusals = new Map(outcomes);
  const unknown = new Refusal(404, 'not_found');
  return {
    approved: ids.filter((id) => refusals.get(id) === null),
    skipped: ids
      .filter((id) => refusals.get(id) !== null)
      .map((id) => {
        const refusal = refusals.get(id) ?? unknown;
        return {
          id,
          message: refusal.explain(call.language),
          ...refusal.details.extra,
        };
      }),
  };
}
