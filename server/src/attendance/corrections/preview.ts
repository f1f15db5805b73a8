import {
  type KeptPunch,
  MAX_PUNCHES_A_DAY,
  type RouteRequest,
  type WorkDay,
  addDays,
  calendarAt,
  correctionPunch,
  isoInstant,
  overlappingDate,
  placeCorrection,
  withPunch,
} from '@hrms/core';
import {requireAccess} from '../../platform/access';
import type {Context, Scope} from '../../platform/context';
import {newId} from '../../platform/ids';
import {type Person, calendarOf} from '../../platform/people';
import {Refusal} from '../../platform/refusal';
import {readDays} from '../days/day-store';
import {dateDescriber} from '../days/describe';

// Further than the hours of two dates can reach, even over a change of zone.
const NEIGHBOURING_DAYS = 3;
const MAX_REQUESTS_A_DATE = 50;

type MissedPunch = RouteRequest<'previewCorrection'>['body'];

/** The punch that a request adds takes the request's id. */
type Addition = Pick<KeptPunch, 'id' | 'type' | 'at'> & {date: string};

export const readNeighbours = ({db}: Scope, {id}: Person, date: string) =>
  readDays(db, {
    employeeId: id,
    from: addDays(date, -NEIGHBOURING_DAYS),
    to: addDays(date, NEIGHBOURING_DAYS),
  });

export const withCorrection = (
  {org}: Scope,
  owner: Person,
  days: WorkDay[],
  addition: Addition,
) =>
  withPunch(
    calendarOf(org, owner),
    days,
    addition.date,
    correctionPunch(addition),
  );

/** No minute may belong to two dates. */
export function refuseOverlap(
  days: WorkDay[],
  date: string,
  status: 409 | 422,
) {
  const other = overlappingDate(days, date);
  if (other) {
    throw new Refusal(status, 'correction_overlaps', {
      field: 'time',
      params: {date: other},
    });
  }
}

async function refuseRepeat({db}: Scope, {id}: Person, missed: MissedPunch) {
  const earlier = await db
    .from('corrections')
    .select(['type', 'status'])
    .where('employeeId', '=', id)
    .where('date', '=', missed.date)
    .execute();
  if (
    earlier.some((row) => row.status === 'pending' && row.type === missed.type)
  ) {
    throw new Refusal(409, 'correction_pending', {field: 'type'});
  }
  if (earlier.length >= MAX_REQUESTS_A_DATE) {
    throw new Refusal(422, 'too_many_corrections', {
      field: 'date',
      params: {limit: MAX_REQUESTS_A_DATE},
    });
  }
}

/** Every check of a new request, for its preview and for the request itself. */
export async function tryCorrection(
  scope: Scope,
  owner: Person,
  missed: MissedPunch,
  id = newId(),
) {
  const {date, type} = missed;
  const before = await readNeighbours(scope, owner, date);
  const view = calendarAt(calendarOf(scope.org, owner), scope.now);
  const place = placeCorrection(view, before, missed);
  if ('refusal' in place) {
    throw new Refusal(422, place.refusal, {
      field: place.field,
      params: {limit: MAX_PUNCHES_A_DAY},
    });
  }
  await refuseRepeat(scope, owner, missed);
  // Its punch takes its id, and must not be mistaken for one that is there.
  if (before.some(({punches}) => punches.some((punch) => punch.id === id)))
    throw new Refusal(409, 'id_taken', {field: 'id'});
  const addition = {id, date, type, at: place.at};
  const after = withCorrection(scope, owner, before, addition);
  refuseOverlap(after, date, 422);
  return {...place, before, after};
}

/** Shows the day before and after, so that a mistake is seen before it is sent (C4). */
export async function previewCorrection(context: Context, missed: MissedPunch) {
  const owner = await requireAccess(context, 'request.make', missed);
  const tried = await tryCorrection(context, owner, missed);
  const describe = await dateDescriber(context, owner, missed.date);
  return {
    before: describe(tried.before),
    after: describe(tried.after),
    nextDay: tried.nextDay,
    at: isoInstant(tried.at),
  };
}
