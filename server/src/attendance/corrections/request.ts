import {type Decision, type RouteRequest, trackedAt} from '@hrms/core';
import {storeUnlogged} from '../../employees';
import {selfOrAnyAsAdmin} from '../../platform/access';
import type {WriteContext} from '../../platform/context';
import {createOnce} from '../../platform/create-once';
import {flag} from '../../platform/database/tables/columns';
import {newId} from '../../platform/ids';
import type {Person} from '../../platform/people';
import {cancelRequest, decideRequest, notifyDeciders} from '../../requests';
import {saveDays} from '../days/day-store';
import {announcePunch} from '../punches/punch';
import {
  readNeighbours,
  refuseOverlap,
  tryCorrection,
  withCorrection,
} from './preview';
import {describeCorrection, findCorrection, readCorrection} from './read';

const CORRECTION = {name: 'correction', table: 'corrections'} as const;

const replyFor = async ({db}: WriteContext, id: string) =>
  describeCorrection(await readCorrection(db, id));

type NewCorrection = RouteRequest<'requestCorrection'>['body'];

async function insertCorrection(
  context: WriteContext,
  owner: Person,
  body: NewCorrection & {id: string},
) {
  const {db, me, now} = context;
  const {id, date, type, at, nextDay} = await tryCorrection(
    context,
    owner,
    body,
  );
  await db.insert('corrections', [
    {
      id,
      serial: newId(),
      employeeId: owner.id,
      requestedBy: me.id,
      reason: body.reason,
      status: 'pending',
      createdAt: now,
      date,
      type,
      time: body.time,
      nextDay: flag(nextDay),
      at,
    },
  ]);
  await notifyDeciders(context, CORRECTION, owner, {id, date});
  return replyFor(context, id);
}

/** Asks for a missed punch, for oneself or as an admin for anyone (C1, C2, C5). */
export async function requestCorrection(
  context: WriteContext,
  body: NewCorrection,
) {
  const {db} = context;
  await db.lockOrganisation('shared');
  const owner = await selfOrAnyAsAdmin(context, body.employeeId);
  await db.lockEmployee(owner.id);
  return createOnce(context, {
    sent: {...body, employeeId: owner.id},
    async find(id) {
      const row = await findCorrection(db, id);
      return row && describeCorrection(row);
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
  const request = await readCorrection(context.db, id);
  const owner = await decideRequest(context, CORRECTION, request, decision);
  if (decision.status === 'approved') {
    const before = await readNeighbours(context, owner, request.date);
    const after = withCorrection(context, owner, before, request);
    // Punches made since the request can have taken its hours.
    refuseOverlap(after, request.date, 409);
    await saveDays(context.db, owner.id, before, after);
    // From their first day on, a change of hours leaves a person's past alone (P13).
    if (trackedAt(owner) === null)
      await storeUnlogged(context.db, owner.id, {correctedAt: context.now});
    announcePunch(context, owner);
  }
  return replyFor(context, id);
}

export async function cancelCorrection(context: WriteContext, id: string) {
  await cancelRequest(context, CORRECTION, id);
  return replyFor(context, id);
}
