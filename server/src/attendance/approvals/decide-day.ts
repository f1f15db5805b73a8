import {type Decision, type WorkDay, approvalOfDay} from '@hrms/core';
import {chunk, groupBy, sortBy, uniq, uniqBy} from 'es-toolkit';
import {type Notice, notify} from '../../notifications';
import {lockForChange} from '../../platform/access';
import {type Call, type WriteContext, write} from '../../platform/context';
import type {Person} from '../../platform/people';
import {Refusal, found} from '../../platform/refusal';
import {announceToDeciders} from '../../requests';
import {type DayRef, findDayRefs} from '../days/day-id';
import {readDays, saveDays} from '../days/day-store';
import {dateDescriber} from '../days/describe';

const PEOPLE_PER_WRITE = 50;
const UNKNOWN = new Refusal(404, 'not_found');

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

/** Approves what it can, and gives the refusals by id. A person gets one notice for all their days. */
async function approveFor(context: WriteContext, people: [string, DayRef[]][]) {
  // Up front, so that a caller who has lost their access fails the call, not one day.
  await context.db.lockOrganisation('shared');
  const refusals: [string, Refusal][] = [];
  const told: {owner: Person; notice: Notice}[] = [];
  for (const [employeeId, refs] of people) {
    const locking = lockForChange(context, 'day.decide', {employeeId});
    const approved: DayRef[] = [];
    for (const ref of refs) {
      try {
        await decide(context, await locking, ref.date, {status: 'approved'});
        approved.push(ref);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refusals.push([ref.id, error]);
      }
    }
    const [first, ...later] = approved;
    if (!first) continue;
    const lastDate = later.at(-1)?.date;
    const span = lastDate && {lastDate, days: approved.length};
    const notice = {...noticeOf(first, 'approved'), ...span};
    told.push({owner: await locking, notice});
  }
  await notify(
    context,
    told.map(({notice}) => notice),
  );
  for (const {owner, notice} of uniqBy(told, (each) => each.owner.managerId)) {
    announceToDeciders(context, owner, notice.refId);
  }
  return refusals;
}

/** Approves in several short writes, so that nobody's punch waits for a long one (P12). */
export async function approveDays(call: Call, givenIds: string[]) {
  const ids = uniq(givenIds);
  // Locks are taken in one order, so two bulk approvals can't deadlock.
  const refs = sortBy(await findDayRefs(call.db, ids), ['employeeId', 'date']);
  const people = Object.entries(groupBy(refs, (ref) => ref.employeeId));
  const refusals = new Map(ids.map((id) => [id, UNKNOWN]));
  for (const {id} of refs) refusals.delete(id);
  for (const part of chunk(people, PEOPLE_PER_WRITE)) {
    const refused = await write(call, (context) => approveFor(context, part));
    for (const [id, refusal] of refused) refusals.set(id, refusal);
  }
  const skipped = ids.flatMap((id) => {
    const refusal = refusals.get(id);
    if (!refusal) return [];
    return {
      id,
      message: refusal.explain(call.language),
      ...refusal.details.extra,
    };
  });
  return {approved: ids.filter((id) => !refusals.has(id)), skipped};
}
