import {type Correction, buildWorkDay, isoInstant} from '@hrms/core';
import type {InferResult} from 'kysely';
import type {Context} from '../../platform/context';
import type {Db} from '../../platform/database/scope';
import {calendarOf} from '../../platform/people';
import {
  type RequestKind,
  describeRequest,
  readRequest,
  requestNames,
} from '../../requests';
import {dateDescriber} from '../days/describe';
import {readNeighbours, withCorrection} from './preview';

const select = (db: Db) =>
  db.from('corrections').selectAll().select(requestNames('corrections'));

type Row = InferResult<ReturnType<typeof select>>[number];

export const CORRECTION = {
  name: 'correction',
  table: 'corrections',
  select,
  dateOf: ({date}) => date,
  describe: (context, row): Correction => ({
    ...describeRequest(context, row),
    date: row.date,
    type: row.type,
    time: row.time,
    nextDay: row.nextDay === 1,
    at: isoInstant(row.at),
  }),
} satisfies RequestKind<Row>;

/** With its day before and after. Once it is approved, "before" lacks its punch (C4). */
export async function getCorrection(context: Context, id: string) {
  const {row, owner} = await readRequest(context, CORRECTION, id);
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
    ...CORRECTION.describe(context, row),
    before: describe(without),
    after: describe(applied ? days : withCorrection(context, owner, days, row)),
  };
}
