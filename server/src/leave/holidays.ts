import {type Holiday, yearOf} from '@hrms/core';
import type {Context} from '../platform/context';
import {
  cachedPerOrganisation,
  organisationClock,
} from '../platform/organisations';

/** Every holiday of the organisation by its date, earliest first. */
export const holidaysOf = cachedPerOrganisation(async (db) => {
  const rows = await db.from('holidays').selectAll().orderBy('date').execute();
  return new Map<string, Holiday>(
    rows.map((row) => [row.date, {...row, optional: row.optional === 1}]),
  );
});

export const currentYear = ({org, now}: Context) =>
  yearOf(organisationClock(org, now).today);

export async function listHolidays(
  context: Context,
  year = currentYear(context),
) {
  const holidays = [...(await holidaysOf(context)).values()];
  return {
    items: holidays.filter(({date}) => yearOf(date) === year),
    nextCursor: null,
  };
}
