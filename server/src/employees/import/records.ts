import type {Db} from '../../platform/database/scope';
import {readPages} from '../../platform/paging';
import {type RecordRow, selectRecords} from '../records/record';

const PAGE = 1000;

/** The whole workforce, a page at a time, so that other calls get in between. */
async function loadRecords(db: Db, signal?: AbortSignal) {
  const records = new Map<string, RecordRow>();
  const pages = readPages(
    selectRecords(db),
    {limit: PAGE},
    {by: ['employees.id'], keyOf: ({id}) => [id]},
  );
  for await (const rows of pages) {
    signal?.throwIfAborted();
    for (const record of rows) records.set(record.id, record);
  }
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
