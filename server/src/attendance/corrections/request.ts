import {type RouteRequest, trackedAt} from '@hrms/core';
import {storeUnlogged} from '../../employees';
import type {WriteContext} from '../../platform/context';
import {flag} from '../../platform/database/tables/columns';
import {type Closing, closeRequest, sendRequest} from '../../requests';
import {saveDays} from '../days/day-store';
import {announcePunch} from '../punches/punch';
import {
  readNeighbours,
  refuseOverlap,
  tryCorrection,
  withCorrection,
} from './preview';
import {CORRECTION} from './read';

/** Asks for a missed punch, which waits for a decision (C1, C5). */
export const requestCorrection = (
  context: WriteContext,
  body: RouteRequest<'requestCorrection'>['body'],
) =>
  sendRequest(context, CORRECTION, body, async (owner, request) => {
    const {date, type, time, reason} = body;
    const {at, nextDay} = await tryCorrection(context, owner, body, request.id);
    await context.db.insert('corrections', [
      {...request, date, type, time, reason, at, nextDay: flag(nextDay)},
    ]);
  });

/** An approval adds the punch, and the day is worked out again (C3, P11). */
export async function closeCorrection(
  context: WriteContext,
  id: string,
  closing: Closing,
) {
  const {owner, row} = await closeRequest(context, CORRECTION, id, closing);
  if (row.status === 'approved') {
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
