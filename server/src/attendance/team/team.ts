import {
  type RouteRequest,
  type TeamMember,
  type TeamState,
  lastPunchAt,
  searchWords,
} from '@hrms/core';
import {sql} from 'kysely';
import type {Context} from '../../platform/context';
import {contains} from '../../platform/database/search';
import {encodeCursor} from '../../platform/paging';
import {inBatches, nameKeyOf, overseenStaff} from '../days/workforce';
import {countTeam, noCounts} from './team-counts';
import {punchedAt} from './team-state-sql';
import {type Members, type Standing, readStandings} from './team-states';

const PEOPLE_PER_BATCH = 250;

type Query = RouteRequest<'listTeamToday'>['query'];

function teamOf(context: Context, {managerId, q = ''}: Query) {
  let team = overseenStaff(context)
    .where('id', '!=', context.me.id)
    .where('status', '!=', 'inactive');
  if (managerId) team = team.where('managerId', '=', managerId);
  for (const word of searchWords(q)) {
    team = team.where(contains(context.db, sql.ref('searchText'), word));
  }
  return team;
}

/** Leaves out the people whose punches rule the state out. */
function candidatesFor(context: Context, team: Members, state?: TeamState) {
  if (!state) return team;
  const punched = state === 'in' || state === 'out' ? state : 'none';
  return team.where(punchedAt(context), 'in', [punched, 'unclear']);
}

const describeMember = ({row, state, date, day}: Standing): TeamMember => ({
  id: row.id,
  name: row.name,
  code: row.code,
  department: row.department,
  state,
  date,
  since: lastPunchAt(day),
  offSite: day?.tally.flags.includes('off_site') ?? false,
});

function pageOf(matches: Standing[], limit: number) {
  const last = matches.length > limit ? matches[limit - 1] : undefined;
  return {
    items: matches.slice(0, limit).map(describeMember),
    nextCursor: last ? encodeCursor(nameKeyOf(last.row)) : null,
  };
}

const inState = (standings: Standing[], state?: TeamState) =>
  standings.filter((found) => !state || found.state === state);

/** Goes through people by name until the page is full. */
async function fillPage(
  context: Context,
  team: Members,
  {state, limit, cursor}: Query,
) {
  const matches: Standing[] = [];
  const batch = state ? PEOPLE_PER_BATCH : limit + 1;
  const candidates = candidatesFor(context, team, state);
  for await (const rows of inBatches(candidates, batch, cursor)) {
    matches.push(...inState(await readStandings(context, rows), state));
    if (matches.length > limit) break;
  }
  return pageOf(matches, limit);
}

/** The first page also counts the team: a small one as it is read, a large one in groups. */
export async function listTeamToday(context: Context, query: Query) {
  const {state, limit, cursor} = query;
  const team = teamOf(context, query);
  if (cursor) return fillPage(context, team, query);

  const first = await team
    .orderBy('sortKey')
    .orderBy('id')
    .limit(PEOPLE_PER_BATCH)
    .execute();
  if (first.length < PEOPLE_PER_BATCH) {
    const standings = await readStandings(context, first);
    const counts = noCounts();
    for (const found of standings) counts[found.state]++;
    return {...pageOf(inState(standings, state), limit), counts};
  }
  const counts = await countTeam(context, team);
  if (state && counts[state] === 0) return {...pageOf([], limit), counts};
  return {...(await fillPage(context, team, query)), counts};
}
