import type {Holiday, RouteRequest} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import {createOnce} from '../platform/create-once';
import {flag} from '../platform/database/tables/columns';
import {touchOrganisation} from '../platform/organisations';
import {Refusal, found} from '../platform/refusal';
import {holdsAll, needsNewVersion, refuseStale} from '../platform/versions';
import {holidaysOf} from './holidays';
import {recountDate} from './recount';

const MAX_HOLIDAYS = 2000;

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

/** The leave that covers a changed date is recounted (L2). */
async function afterChange({db}: WriteContext, id: string, dates: string[]) {
  for (const date of dates) await recountDate(db, date);
  await touchOrganisation(db);
  db.publish('everyone', 'holidays_changed', id);
}

async function insertHoliday(
  context: WriteContext,
  holidays: Holiday[],
  fields: Omit<Holiday, 'orgId' | 'version'>,
) {
  const {db, org} = context;
  refuseTakenDate(holidays, fields.date);
  if (holidays.length >= MAX_HOLIDAYS) {
    throw new Refusal(422, 'too_many_holidays', {
      params: {limit: MAX_HOLIDAYS},
    });
  }
  const holiday = {...fields, orgId: org.id, version: 1};
  await db.insert('holidays', [{...holiday, optional: flag(fields.optional)}]);
  await afterChange(context, holiday.id, [fields.date]);
  return holiday;
}

export async function addHoliday(
  context: WriteContext,
  sent: RouteRequest<'addHoliday'>['body'],
) {
  const holidays = await lockHolidays(context);
  return createOnce(context, {
    sent,
    find: (id) => holidays.find((holiday) => holiday.id === id),
    create: (id) => insertHoliday(context, holidays, {...sent, id}),
  });
}

export async function updateHoliday(
  context: WriteContext,
  id: string,
  {version, supersede, ...fields}: RouteRequest<'updateHoliday'>['body'],
) {
  const holidays = await lockHolidays(context);
  const before = found(holidays.find((holiday) => holiday.id === id));
  const changes = !holdsAll(before, fields);
  if (!needsNewVersion(before, {version, supersede, changes})) return before;
  const changed = {...fields, version: before.version + 1};
  const moved = before.date !== fields.date;
  if (moved) refuseTakenDate(holidays, fields.date);
  await context.db
    .update('holidays')
    .set({...changed, optional: flag(fields.optional)})
    .where('id', '=', id)
    .execute();
  await afterChange(context, id, moved ? [before.date, fields.date] : []);
  return {...before, ...changed};
}

export async function removeHoliday(
  context: WriteContext,
  id: string,
  version: number | undefined,
) {
  const holidays = await lockHolidays(context);
  const before = found(holidays.find((holiday) => holiday.id === id));
  refuseStale(before, version);
  await context.db.delete('holidays').where('id', '=', id).execute();
  await afterChange(context, id, [before.date]);
}
