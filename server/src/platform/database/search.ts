import {maxBy, range, uniq} from 'es-toolkit';
import {
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
  sql,
} from 'kysely';
import type {Schema} from './schema';
import type {Db} from './scope';

const TRIGRAM = 3;
const MAX_TRIGRAMS = 8;

/** Trigrams that together cover a word. Overlapping ones would narrow little more. */
function trigramsOf(word: string) {
  const letters = [...word];
  const last = letters.length - TRIGRAM;
  if (last < 0) return [];
  return [...range(0, last, TRIGRAM), last].map((start) =>
    letters.slice(start, start + TRIGRAM).join(''),
  );
}

/** What to ask the trigram index for these words, unless all are too short for it. */
export function indexHint({store}: Db, words: string[]) {
  const long = words.filter((word) => [...word].length >= TRIGRAM);
  const longest = maxBy(long, (word) => word.length);
  if (!longest) return undefined;
  if (store.dialect === 'postgres')
    return `%${longest.replace(/[\\%_]/g, '\\$&')}%`;
  return uniq(long.flatMap(trigramsOf))
    .slice(0, MAX_TRIGRAMS)
    .map((trigram) => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');
}

/** The column by which an employee's row is reached soonest. */
export const rowKey = ({store}: Db) =>
  sql.ref(store.dialect === 'sqlite' ? 'employees.entry' : 'employees.id');

/** The employees whose `rowKey` a subquery gives, as `hit`. */
export function employeesAmong(db: Db, hits: Expression<unknown>) {
  // A cross join is SQLite's way to fix which table is read first.
  const among: unknown = db.store.kysely
    .selectFrom(sql`${hits} as hits cross join employees`.as('employees'))
    .where(sql<SqlBool>`${rowKey(db)} = hit and "orgId" = ${db.orgId}`);
  return among as SelectQueryBuilder<Schema, 'employees', object>;
}

/** The employees that may match, by the index. Each word must still be checked. */
export const candidatesFor = (db: Db, hint: string) =>
  db.store.dialect === 'postgres'
    ? db.from('employees').where('searchText', 'like', hint)
    : employeesAmong(
        db,
        sql`(select rowid as hit from trigrams(${hint})
          union all select entry from unindexed)`,
      );

/** Plain containment, in which no character has a special meaning. */
export const contains = (db: Db, text: Expression<unknown>, part: string) =>
  db.store.dialect === 'postgres'
    ? sql<SqlBool>`strpos(${text}, ${part}) > 0`
    : sql<SqlBool>`instr(${text}, ${part}) > 0`;
