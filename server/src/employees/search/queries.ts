import {type EmployeeFilters, halvesOf} from '@hrms/core';
import {
  type Compilable,
  type SelectQueryBuilder,
  type SqlBool,
  sql,
} from 'kysely';
import {overseenBy} from '../../platform/access';
import {prepare} from '../../platform/database/prepare';
import type {Db} from '../../platform/database/scope';
import {
  candidatesFor,
  contains,
  employeesAmong,
  rowKey,
} from '../../platform/database/search';
import {selectShown} from '../records/record';

type Maybe<Values> = {[Key in keyof Values]?: Values[Key] | undefined};

/** Whom to find. Text only, and undefined where it does not apply. */
export type Criteria = Maybe<
  Omit<EmployeeFilters, 'q' | 'current'> & {
    notStatus: 'inactive';
    /** The caller, where that is a manager, who finds only their reports (E13). */
    overseer: string;
    /** For the trigram index. Without it, the records are read in name order. */
    hint: string;
    /** Text to find in the name as it is written. */
    literal: string;
    afterKey: string;
    afterId: string;
    email: string;
    codeKey: string;
    limit: number;
  }
> &
  Record<`${'word' | 'start' | 'end'}${number}`, string>;

export const wordCriteria = (words: string[]): Criteria =>
  Object.fromEntries(words.map((word, index) => [`word${index}`, word]));

export const slipCriteria = (words: string[]): Criteria =>
  Object.fromEntries(
    words.map(halvesOf).flatMap(({start, end}, index) => [
      [`start${index}`, start],
      [`end${index}`, end],
    ]),
  );

/** As `prepare`, once for each set of criteria that are given. */
function prepareSearch<Row>(
  build: (db: Db, criteria: Criteria) => Compilable<Row>,
) {
  const statements = new Map<string, ReturnType<typeof prepareFor>>();
  const prepareFor = (given: (keyof Criteria)[]) =>
    prepare((db, slots: Criteria) =>
      build(
        db,
        Object.fromEntries(given.map((key) => [key, slots[key]])) as Criteria,
      ),
    );
  return (db: Db, criteria: Criteria) => {
    const keys = Object.keys(criteria) as (keyof Criteria)[];
    const given = keys.filter((key) => criteria[key] !== undefined);
    const statement = statements.get(given.join()) ?? prepareFor(given);
    statements.set(given.join(), statement);
    return statement(db, criteria);
  };
}

const column = (name: string) => sql.ref(`employees.${name}`);

/** Someone, and the managers anywhere below them (E4). */
const selfAndBelow = ({orgId}: Db, id: string) => sql`(
  with recursive below (id) as (
    select id from employees where "orgId" = ${orgId} and id = ${id}
    union
    select report.id from below cross join employees as report
    where report."orgId" = ${orgId} and report."managerId" = below.id
      and report.role != 'employee'
  ) select id from below)`;

function wordConditions(db: Db, criteria: Criteria) {
  const conditions = [];
  for (let index = 0; ; index++) {
    const word = criteria[`word${index}`];
    const start = criteria[`start${index}`];
    const end = criteria[`end${index}`];
    if (word) conditions.push(contains(db, column('searchText'), word));
    else if (start && end) {
      const name = column('sortKey');
      conditions.push(
        sql`(${contains(db, name, start)} or ${contains(db, name, end)})`,
      );
    } else return conditions;
  }
}

function conditionsOf(db: Db, criteria: Criteria) {
  const {managerFor, successorFor, overseer, afterKey, afterId, literal} =
    criteria;
  const equal = (name: string, value: string | undefined) =>
    value && sql`${column(name)} = ${value}`;
  const conditions = [
    equal('status', criteria.status),
    equal('role', criteria.role),
    equal('managerId', criteria.managerId),
    overseer && overseenBy({id: overseer, role: 'manager'}),
    equal('department', criteria.department),
    criteria.notStatus && sql`status != ${criteria.notStatus}`,
    (managerFor ?? successorFor) && sql`role != 'employee'`,
    managerFor && sql`employees.id not in ${selfAndBelow(db, managerFor)}`,
    successorFor && sql`employees.id != ${successorFor}`,
    afterId && sql`("sortKey", employees.id) > (${afterKey}, ${afterId})`,
    literal && contains(db, column('name'), literal),
    ...wordConditions(db, criteria),
  ];
  return sql<SqlBool>`${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)}`;
}

const matching = (db: Db, criteria: Criteria) =>
  (criteria.hint
    ? candidatesFor(db, criteria.hint)
    : db.from('employees')
  ).where(conditionsOf(db, criteria));

const selectHits = (db: Db, criteria: Criteria) =>
  matching(db, criteria)
    .select(['sortKey as hitKey', 'id as hitId'])
    .select(rowKey(db).as('hit'));

const HIT_ORDER = sql`"hitKey", "hitId"`;

/** The records of the first hits. Those come in order, and are not sorted again. */
function selectPage<Tables, From extends keyof Tables, Hit>(
  db: Db,
  hits: SelectQueryBuilder<Tables, From, Hit>,
  {limit = 0}: Criteria,
) {
  const first = hits.orderBy(HIT_ORDER).limit(limit);
  return selectShown(employeesAmong(db, first)).orderBy(HIT_ORDER);
}

/** Reads in name order, and stops when the page is full. */
export const selectByName = prepareSearch((db, criteria) =>
  selectPage(db, selectHits(db, criteria), criteria),
);

/** Gathers every match from the index, once for both the page and the total. */
export const selectByIndex = prepareSearch((db, criteria) => {
  const hits = db.store.kysely
    .with(
      (cte) => cte('found').materialized(),
      () => selectHits(db, criteria),
    )
    .selectFrom('found')
    .selectAll()
    .select(sql`(select count(*) from found)`.as('total'));
  return selectPage(db, hits, criteria).select(sql<number>`total`.as('total'));
});

export const selectNames = prepareSearch((db, criteria) =>
  matching(db, criteria)
    .select(['id', 'sortKey'])
    .orderBy('sortKey')
    .orderBy('id'),
);

export const selectCount = prepareSearch((db, criteria) =>
  matching(db, criteria).select(({fn}) => fn.countAll<number>().as('total')),
);

/** The record with this code, then the one with this email. */
export const selectExact = prepareSearch(
  (db, {email, codeKey, ...criteria}) => {
    const holder = (name: 'email' | 'codeKey', value = '') =>
      db.from('employees').select('id').where(name, '=', value);
    return selectShown(db.from('employees'))
      .where(
        'id',
        'in',
        holder('codeKey', codeKey).unionAll(holder('email', email)),
      )
      .where(conditionsOf(db, criteria))
      .orderBy(sql`"codeKey" != ${codeKey}`);
  },
);
