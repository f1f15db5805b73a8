import {setImmediate} from 'node:timers/promises';
import type {Db} from '../../platform/database/scope';
import {readPage} from '../../platform/paging';
import {type RecordRow, selectRecords} from '../records/record';

const PAGE = 1000;

/** The whole workforce, a page at a time, so that other calls get in between. */
async function loadRecords(db: Db, signal?: AbortSignal) {
  const records = new Map<string, RecordRow>();
  let cursor: string | undefined;
  do {
    const {rows, nextCursor} = await readPage(
      selectRecords(db),
      {limit: PAGE, cursor},
      {by: ['employees.id'], keyOf: ({id}) => [id]},
    );
    for (const record of rows) records.set(record.id, record);
    cursor = nextCursor ?? undefined;
    await setImmediate(undefined, {signal});
  } while (cursor);
  return records;
}

/** Differs once any record is added, removed, edited or signed into. */
export async function stampOf(db: Db) {
  const totals = await db
    .from('employees')
    .select(({fn}) => [
      fn.countAll().as('records'),
      fn.sum('version').as('versions'),
      fn.max('createdAt').as('newest'),
      fn.count('passwordHash').as('accepted'),
    ])
    .executeTakeFirst();
  return JSON.stringify(totals);
}

/** The records, and the stamp from before the first of them was read. */
export const takeSnapshot = async (db: Db, signal?: AbortSignal) => ({
  stamp: await stampOf(db),
  records: await loadRecords(db, signal),
});

export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;
