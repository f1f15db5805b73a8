import {maxBy, range, uniq} from 'es-toolkit';
import {type Expression, type SqlBool, sql} from 'kysely';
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

/**
 * The employees that may match, by the index. Only the columns that a search
 * filters and sorts on can be read, and each word must still be checked.
 */
export function candidatesFor(db: Db, hint: string) {
  const everyone = db.from('employees');
  if (db.store.dialect === 'postgres')
    return everyone.where('searchText', 'like', hint);
  const entries: unknown = db.store.kysely
    .selectFrom(
      sql`"searchTrigrams"(${hint}) as trigrams cross join "searchEntries"`.as(
        'employees',
      ),
    )
    .where(sql<SqlBool>`entry = trigrams.rowid and "orgId" = ${db.orgId}`);
  return entries as typeof everyone;
}

/** Plain containment, in which no character has a special meaning. */
export const contains = (db: Db, text: Expression<unknown>, part: string) =>
  db.store.dialect === 'postgres'
    ? sql<SqlBool>`strpos(${text}, ${part}) > 0`
    : sql<SqlBool>`instr(${text}, ${part}) > 0`;
