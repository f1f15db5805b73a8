import {
  type Correction,
  type RouteRequest,
  buildWorkDay,
  isoInstant,
} from '@hrms/core';
import type {InferResult} from 'kysely';
import {visiblePerson} from '../../platform/access';
import type {Context} from '../../platform/context';
import type {Db} from '../../platform/database/scope';
import {countRows} from '../../platform/paging';
import {calendarOf} from '../../platform/people';
import {found} from '../../platform/refusal';
import {describeRequest, pageOfRequests, requestNames} from '../../requests';
import {decidableCorrections, decidesForEveryone} from '../approvals/pending';
import {dateDescriber} from '../days/history';
import {readNeighbours, withCorrection} from './preview';

const withNames = (query: ReturnType<typeof decidableCorrections>) =>
  query.selectAll('corrections').select(requestNames('corrections'));

type Named = ReturnType<typeof withNames>;

export const describeCorrection = (
  row: InferResult<Named>[number],
): Correction => ({
  ...describeRequest(row),
  date: row.date,
  type: row.type,
  time: row.time,
  nextDay: row.nextDay === 1,
  at: isoInstant(row.at),
});

export const findCorrection = (db: Db, id: string) =>
  withNames(db.from('corrections')).where('id', '=', id).executeTakeFirst();

export const readCorrection = async (db: Db, id: string) =>
  found(await findCorrection(db, id));

export async function listCorrections(
  context: Context,
  {employeeId, status, ...page}: RouteRequest<'listCorrections'>['query'],
) {
  const {id} = await visiblePerson(context, employeeId);
  let query = context.db.from('corrections').where('employeeId', '=', id);
  if (status) query = query.where('status', '=', status);
  return pageOfRequests(withNames(query), page, 'desc', describeCorrection);
}

export async function listPendingCorrections(
  context: Context,
  {managerId, ...page}: RouteRequest<'listPendingCorrections'>['query'],
) {
  const {db, me} = context;
  const query = decidableCorrections(db, me, managerId);
  // One team's are found by their owners first, and only then put in order.
  const listed = decidesForEveryone(me, managerId)
    ? query
    : db.from('corrections').where('id', 'in', query.select('id'));
  return {
    ...(await pageOfRequests(
      withNames(listed),
      page,
      'asc',
      describeCorrection,
    )),
    ...(!page.cursor && {total: await countRows(query)}),
  };
}

/** C4. Once it is approved, "before" is the day without its punch. */
export async function getCorrection(context: Context, id: string) {
  const row = await readCorrection(context.db, id);
  const owner = await visiblePerson(context, row.employeeId);
  const days = await readNeighbours(context, owner, row.date);
  const describe = await dateDescriber(context, owner, row.date);
  const calendar = calendarOf(context.org, owner);
  const without = days.flatMap((day) => {
    const others = day.punches.filter((punch) => punch.id !== id);
    if (others.length === day.punches.length) return [day];
    return others.length > 0
      ? [buildWorkDay(calendar, day.date, others, day.verdict)]
      : [];
  });
  const applied = row.status === 'approved';
  return {
    ...describeCorrection(row),
    before: describe(without),
    after: describe(applied ? days : withCorrection(context, owner, days, row)),
  };
}
