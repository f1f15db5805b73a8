import type {Holiday, RouteRequest} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import {flag} from '../platform/database/tables/columns';
import {newId} from '../platform/ids';
import {touchOrganisation} from '../platform/organisations';
import {Refusal, found} from '../platform/refusal';
import {holidaysOf} from './holidays';
import {recountDate} from './recount';

const MAX_HOLIDAYS = 2000;

type Fields = RouteRequest<'addHoliday'>['body'];

async function lockHolidays(context: WriteContext) {
  await context.db.lockOrganisation();
  return [...(await holidaysOf(context)).values()];
}

function refuseTakenDate(others: Holiday[], date: string) {
  const taken = others.find((other) => other.date === date);
  if (taken) {
    throw new Refusal(409, 'holiday_date_taken', {
      field: 'date',
      params: {name: taken.name},
    });
  }
}

/** L2: the leave that covers a changed date is recounted. */
async function afterChange({db}: WriteContext, id: string, dates: string[]) {
  for (const date of dates) await recountDate(db, date);
  await touchOrganisation(db);
  db.publish('everyone', 'holidays_changed', id);
}

export async function addHoliday(context: WriteContext, fields: Fields) {
  const {db, org} = context;
  const holidays = await lockHolidays(context);
  refuseTakenDate(holidays, fields.date);
  if (holidays.length >= MAX_HOLIDAYS) {
    throw new Refusal(422, 'too_many_holidays', {
      params: {limit: MAX_HOLIDAYS},
    });
  }
  const id = newId();
  await db.insert('holidays', [
    {...fields, id, optional: flag(fields.optional)},
  ]);
  await afterChange(context, id, [fields.date]);
  return {...fields, id, orgId: org.id};
}

export async function updateHoliday(
  context: WriteContext,
  id: string,
  fields: Fields,
) {
  const holidays = await lockHolidays(context);
  const before = found(holidays.find((holiday) => holiday.id === id));
  const moved = before.date !== fields.date;
  if (moved) refuseTakenDate(holidays, fields.date);
  await context.db
    .update('holidays')
    .set({...fields, optional: flag(fields.optional)})
    .where('id', '=', id)
    .execute();
  await afterChange(context, id, moved ? [before.date, fields.date] : []);
  return {...before, ...fields};
}

export async function removeHoliday(context: WriteContext, id: string) {
  const holidays = await lockHolidays(context);
  const {date} = found(holidays.find((holiday) => holiday.id === id));
  await context.db.delete('holidays').where('id', '=', id).execute();
  await afterChange(context, id, [date]);
}
