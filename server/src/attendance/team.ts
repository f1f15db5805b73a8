import {
  LONGEST_BREAK_MS,
  type RouteRequest,
  type TeamMember,
  type TeamState,
  addDays,
  currentDay,
  isEmployedOn,
  searchWords,
  standpointAt,
  stateWithoutPunches,
  utcDate,
} from '@hrms/core';
import {type InferResult, sql} from 'kysely';
import type {Context} from '../platform/context';
import {contains} from '../platform/database/search';
import {encodeCursor} from '../platform/paging';
import {calendarOf, toPerson} from '../platform/people';
import {datesAround} from './day-store';
import {factFinder} from './facts';
import {
  type PeopleQuery,
  datedRowsOf,
  inBatches,
  nameKeyOf,
  overseenPeople,
  readRecords,
} from './workforce';

const PEOPLE_PER_BATCH = 250;

type Query = RouteRequest<'listTeamToday'>['query'];

function teamOf(context: Context, {managerId, q = ''}: Query) {
  let team = overseenPeople(context)
    .where('id', '!=', context.me.id)
    .where('status', '!=', 'inactive');
  if (managerId) team = team.where('managerId', '=', managerId);
  for (const word of searchWords(q)) {
    team = team.where(contains(context.db, sql.ref('searchText'), word));
  }
  return team;
}

/** Where each of these people stands. Someone yet to join is left out. */
async function describeMembers(
  context: Context,
  rows: InferResult<PeopleQuery>,
) {
  const {db, org, now} = context;
  // Each person's work date lies within two days of the date in UTC.
  const {from} = datesAround(addDays(utcDate(now), -2));
  const {to} = datesAround(addDays(utcDate(now), 1));
  const recordsOf = await readRecords(
    db,
    datedRowsOf(rows, {from, to}),
    sql`("endsAt" > ${now} or "closesAt" > ${now - LONGEST_BREAK_MS})`,
  );
  const factsOn = await factFinder(context);

  return rows.flatMap((row) => {
    const person = toPerson(row);
    const view = standpointAt(calendarOf(org, person), now);
    const {days, leave} = recordsOf(row.id);
    const current = currentDay({person, days, today: view.today, now});
    const {date, day, since} = current;
    if (!day && !isEmployedOn(person, date)) return [];
    const member: TeamMember = {
      id: row.id,
      name: row.name,
      code: row.code,
      department: row.department,
      state: day
        ? current.state
        : stateWithoutPunches(view, factsOn(date, days, leave)),
      date,
      since,
      offSite: day?.tally.flags.includes('off_site') ?? false,
    };
    return [{member, row}];
  });
}

/** The first page goes through the whole team, to count it. Later ones stop when full. */
export async function listTeamToday(context: Context, query: Query) {
  const {state, limit, cursor} = query;
  const counts: Record<TeamState, number> = {
    in: 0,
    out: 0,
    on_leave: 0,
    absent: 0,
    not_punched: 0,
  };
  const matches = [];
  const team = teamOf(context, query);
  for await (const rows of inBatches(team, PEOPLE_PER_BATCH, cursor)) {
    for (const found of await describeMembers(context, rows)) {
      counts[found.member.state]++;
      const wanted = !state || found.member.state === state;
      if (wanted && matches.length <= limit) matches.push(found);
    }
    if (cursor && matches.length > limit) break;
  }
  const last = matches.length > limit ? matches[limit - 1] : undefined;
  return {
    items: matches.slice(0, limit).map(({member}) => member),
    nextCursor: last ? encodeCursor(nameKeyOf(last.row)) : null,
    ...(!cursor && {counts}),
  };
}
