import {
  type EmployeeFilters,
  MAX_SEARCH_WORDS,
  codeKeyOf,
  nearlyMatches,
  searchWords,
} from '@hrms/core';
import {compact, differenceBy} from 'es-toolkit';
import {overseesEveryone} from '../../platform/access';
import type {Context} from '../../platform/context';
import type {Db} from '../../platform/database/scope';
import {indexHint} from '../../platform/database/search';
import {
  type PageQuery,
  decodeCursor,
  encodeCursor,
} from '../../platform/paging';
import {Refusal} from '../../platform/refusal';
import {type ShownRow, findRecord, showEmployee} from '../records/record';
import {
  type Criteria,
  selectByIndex,
  selectByName,
  selectCount,
  selectExact,
  selectNames,
  slipCriteria,
  wordCriteria,
} from './queries';

// With more matches, the next page is nearer by name than by sorting them all again.
const BROAD = 1000;

/** Where a page starts. The first page decides how the later ones are found. */
interface Place {
  way: 'first' | 'narrow' | 'broad' | 'near' | (string & {});
  exactShown: number;
  after: Pick<Criteria, 'afterKey' | 'afterId'>;
}

interface Search {
  q: string;
  words: string[];
  filters: Criteria;
  limit: number;
  place: Place;
}

interface Found {
  rows: ShownRow[];
  nextCursor: string | null;
  total?: number;
  approximate?: boolean;
}

function placeAt(cursor: string | undefined): Place {
  if (!cursor) return {way: 'first', exactShown: 0, after: {}};
  const [way = '', shown, afterKey, id] = decodeCursor(cursor, 4);
  const after = id ? {afterKey, afterId: id} : {};
  return {way, exactShown: Number(shown), after};
}

const cursorAt = ({way, exactShown}: Omit<Place, 'after'>, last?: ShownRow) =>
  encodeCursor([way, `${exactShown}`, last?.sortKey ?? '', last?.id ?? '']);

const criteriaOf = ({me}: Context, filters: EmployeeFilters): Criteria => ({
  status: filters.status,
  role: filters.role,
  managerId: filters.managerId,
  department: filters.department || undefined,
  managerFor: filters.managerFor,
  successorFor: filters.successorFor,
  notStatus:
    filters.current || filters.managerFor || filters.successorFor
      ? 'inactive'
      : undefined,
  overseer: overseesEveryone(me) ? undefined : me.id,
});

function matchCriteria(db: Db, {q, words, filters, place}: Search): Criteria {
  // One team is read sooner than the whole workforce's index.
  const team = filters.managerId ?? filters.overseer;
  return {
    ...filters,
    ...wordCriteria(words),
    // Apostrophes alone fold to nothing, and are then taken as they are.
    literal: q && words.length === 0 ? q : undefined,
    hint: team || place.way === 'broad' ? undefined : indexHint(db, words),
  };
}

async function findMatches(db: Db, search: Search): Promise<Found> {
  const {q, filters, limit, place} = search;
  const email = q.toLowerCase().replaceAll('’', "'");
  const exact = q
    ? await selectExact(db, {...filters, email, codeKey: codeKeyOf(q)})
    : [];
  const criteria = matchCriteria(db, search);
  const select = criteria.hint ? selectByIndex : selectByName;
  const byName: (ShownRow & {total?: number})[] = await select(db, {
    ...criteria,
    ...place.after,
    limit: limit + exact.length + 1,
  });
  const leading = place.after.afterId ? [] : exact.slice(place.exactShown);
  const all = [...leading, ...differenceBy(byName, exact, ({id}) => id)];
  const rows = all.slice(0, limit);
  const first = place.way === 'first';
  if (all.length <= limit)
    return {rows, nextCursor: null, ...(first && {total: rows.length})};

  const total = first
    ? (byName[0]?.total ?? (await selectCount(db, criteria))[0]?.total)
    : undefined;
  const way = total ? (total > BROAD ? 'broad' : 'narrow') : place.way;
  const nextCursor = cursorAt(
    {way, exactShown: place.exactShown + Math.min(leading.length, limit)},
    rows.length > leading.length ? rows.at(-1) : undefined,
  );
  return {rows, nextCursor, ...(total && {total})};
}

async function findNear(db: Db, search: Search): Promise<Found> {
  const {words, filters, limit, place} = search;
  const isNear = nearlyMatches(words);
  const criteria = {...filters, ...slipCriteria(words), ...place.after};
  const names = await selectNames(db, criteria);
  const near = names.filter(({sortKey}) => isNear(sortKey));
  const rows = compact(
    await Promise.all(near.slice(0, limit).map(({id}) => findRecord(db, id))),
  );
  return {
    rows,
    nextCursor:
      near.length > limit
        ? cursorAt({way: 'near', exactShown: 0}, rows.at(-1))
        : null,
    ...(place.way === 'first' && {total: near.length}),
    ...(near.length > 0 && {approximate: true}),
  };
}

/** A page of matches, or of near matches where there is no match at all (E12). */
export async function findEmployees(
  context: Context,
  query: EmployeeFilters & PageQuery,
): Promise<Found> {
  const {db} = context;
  const {q = '', limit, cursor} = query;
  const words = searchWords(q);
  if (words.length > MAX_SEARCH_WORDS) {
    const params = {limit: MAX_SEARCH_WORDS};
    throw new Refusal(422, 'too_many_words', {field: 'q', params});
  }
  const filters = criteriaOf(context, query);
  const search = {q, words, filters, limit, place: placeAt(cursor)};
  if (search.place.way === 'near') return findNear(db, search);
  const found = await findMatches(db, search);
  return found.total === 0 && words.length > 0 ? findNear(db, search) : found;
}

export async function listEmployees(
  context: Context,
  query: EmployeeFilters & PageQuery,
) {
  const {rows, ...page} = await findEmployees(context, query);
  return {items: rows.map((row) => showEmployee(context, row)), ...page};
}
