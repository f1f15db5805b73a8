import {type Holiday, type RouteRequest, yearOf} from '@hrms/core';
import type {Context} from '../platform/context';
import {
  cachedPerOrganisation,
  organisationClock,
} from '../platform/organisations';
import {slicePage} from '../platform/paging';
import {found} from '../platform/refusal';

/** Every holiday of the organisation by its date, earliest first. */
export const holidaysOf = cachedPerOrganisation(async (db) => {
  const rows = await db.from('holidays').selectAll().orderBy('date').execute();
  return new Map<string, Holiday>(
    rows.map((row) => [row.date, {...row, optional: row.optional === 1}]),
  );
});

export const currentYear = ({org, now}: Context) =>
  yearOf(organisationClock(org, now).today);

export async function getHoliday(context: Context, id: string) {
  const holidays = [...(await holidaysOf(context)).values()];
  return found(holidays.find((holiday) => holiday.id === id));
}

export async function listHolidays(
  context: Context,
  {year = currentYear(context), ...page}: RouteRequest<'listHolidays'>['query'],
) {
  const holidays = [...(await holidaysOf(context)).values()];
  const inYear = holidays.filter(({date}) => yearOf(date) === year);
  return slicePage(inYear, page, ({date}) => date);
}
