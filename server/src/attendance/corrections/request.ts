import {type Decision, type RouteRequest, trackedAt} from '@hrms/core';
import {storeUnlogged} from '../../employees';
import {lockForChange} from '../../platform/access';
import type {WriteContext} from '../../platform/context';
import {createOnce} from '../../platform/create-once';
import {flag} from '../../platform/database/tables/columns';
import type {Person} from '../../platform/people';
import {
  announceRequest,
  decideRequest,
  findRequest,
  newRequest,
} from '../../requests';
import {saveDays} from '../days/day-store';
import {announcePunch} from '../punches/punch';
import {
  readNeighbours,
  refuseOverlap,
  tryCorrection,
  withCorrection,
} from './preview';
import {CORRECTION} from './read';

type NewCorrection = RouteRequest<'requestCorrection'>['body'];

async function insertCorrection(
  context: WriteContext,
  owner: Person,
  body: NewCorrection & {id: string},
) {
  const {id, date, type, time, reason} = body;
  const {at, nextDay} = await tryCorrection(context, owner, body);
  const asked = {id, date, type, time, reason, at, nextDay: flag(nextDay)};
  await context.db.insert('corrections', [
    {...asked, ...newRequest(context, owner)},
  ]);
  return announceRequest(context, CORRECTION, owner, id);
}

/** Asks for a missed punch, for oneself or as an admin for anyone (C1, C2, C5). */
export async function requestCorrection(
  context: WriteContext,
  body: NewCorrection,
) {
  const owner = await lockForChange(context, 'request.make', body);
  return createOnce(context, {
    sent: {...body, employeeId: owner.id},
    async find(id) {
      const row = await findRequest(context.db, CORRECTION, id);
      return row && CORRECTION.describe(context, row);
    },
    create: (id) => insertCorrection(context, owner, {...body, id}),
  });
}

/** An approval adds the punch, and the day is worked out again (C3, P11). */
export async function decideCorrection(
  context: WriteContext,
  id: string,
  decision: Decision,
) {
  const {owner, row} = await decideRequest(context, CORRECTION, id, decision);
  if (decision.status === 'approved') {
    const before = await readNeighbours(context, owner, row.date);
    const after = withCorrection(context, owner, before, row);
    // Punches made since the request can have taken its hours.
    refuseOverlap(after, row.date, 409);
    await saveDays(context.db, owner.id, before, after);
    // From their first day on, a change of hours leaves a person's past alone (P13).
    if (trackedAt(owner) === null)
      await storeUnlogged(context.db, owner.id, {correctedAt: context.now});
    announcePunch(context, owner);
  }
  return CORRECTION.describe(context, row);
}
