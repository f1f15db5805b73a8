import {setImmediate} from 'node:timers/promises';
import type {TeamState} from '@hrms/core';
import {keyBy, sumBy} from 'es-toolkit';
import {sql} from 'kysely';
import {leaveDatesIn} from '../../leave';
import type {Context} from '../../platform/context';
import {isAmong, overseenStaff} from '../days/workforce';
import {calendarKind, possibleTodays, punchedAt} from './team-state-sql';
import {type Members, readStandings, standingsWith} from './team-states';

const PEOPLE_PER_PART = 2000;

export const noCounts = (): Record<TeamState, number> => ({
  in: 0,
  out: 0,
  on_leave: 0,
  absent: 0,
  not_punched: 0,
});

/** The next people by id, in groups that are sure to share a state. */
function readGroups(context: Context, team: Members, after: string) {
  const {db, now} = context;
  const part = team
    .clearSelect()
    .select(['orgId', 'id', punchedAt(context).as('punched')])
    .select(calendarKind(now).as('kind'))
    .where('id', '>', after)
    .orderBy('id')
    .limit(PEOPLE_PER_PART);
  const likeness = sql`case punched when 'unclear' then id
    when 'none' then coalesce(kind || ${leaveDatesIn(possibleTodays(now))}, id) end`;
  return db.store.kysely
    .selectFrom(part.as('employees'))
    .select([
      'punched',
      sql<number>`count(*)`.as('size'),
      sql<string>`min(id)`.as('id'),
      sql<string>`max(id)`.as('lastId'),
    ])
    .groupBy(['punched', likeness])
    .execute();
}

type Groups = Awaited<ReturnType<typeof readGroups>>;

/** Judges one person of each group, for all of it. */
async function judgeGroups(context: Context, groups: Groups) {
  const read = (punched: Groups[number]['punched']) => {
    const wanted = groups.filter((group) => group.punched === punched);
    return overseenStaff(context)
      .where(isAmong(context.db, 'id', wanted))
      .execute();
  };
  // One who has punched since the sorting must not take their group along.
  const standings = [
    ...(await standingsWith(context, await read('none'), () => [])),
    ...(await readStandings(context, await read('unclear'))),
  ];
  const byId = keyBy(standings, ({row}) => row.id);
  return groups.map(({id, punched, size}) => ({
    state: punched === 'in' || punched === 'out' ? punched : byId[id]?.state,
    size,
  }));
}

/** Counts a large team a part at a time. Other calls are answered in between. */
export async function countTeam(context: Context, team: Members) {
  const counts = noCounts();
  for (let after = ''; ; await setImmediate()) {
    const groups = await readGroups(context, team, after);
    for (const {state, size} of await judgeGroups(context, groups)) {
      if (state) counts[state] += size;
    }
    if (sumBy(groups, ({size}) => size) < PEOPLE_PER_PART) return counts;
    for (const {lastId} of groups) if (lastId > after) after = lastId;
  }
}
