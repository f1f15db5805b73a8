import {DAY_MS, type FileMime} from '@hrms/core';
import {sql} from 'kysely';
import {now} from '../platform/clock';
import type {WriteContext} from '../platform/context';
import type {Db, Tx} from '../platform/database/scope';
import type {Database} from '../platform/database/store';
import {Refusal, found} from '../platform/refusal';
import {chargeQuota, countsWhenUploaded} from './quota';

/** A literal, so that both databases can use the partial index. */
export const UNUSED = sql<boolean>`uses = 0`;

/** Only its uploader can put a file to use (F2). */
export async function claimFile(
  {db, me}: WriteContext,
  id: string,
  field: string,
) {
  const file = await db
    .update('files')
    .set((row) => ({uses: row('uses', '+', 1)}))
    .where('id', '=', id)
    .where('ownerId', '=', me.id)
    .returning(['mime', 'sizeBytes', 'uses'])
    .executeTakeFirst();
  if (!file) throw new Refusal(422, 'file_unknown', {field});
  return file;
}

/** Claims a file for a request, where it counts against its uploader's quota. */
export async function attachFile(
  context: WriteContext,
  id: string,
  field: string,
) {
  const {sizeBytes, uses} = await claimFile(context, id, field);
  if (uses === 1 && !countsWhenUploaded(context))
    await chargeQuota(context, sizeBytes, field);
}

/** Deletes the file once nothing is attached to it. */
export async function detachFile(db: Tx, id: string) {
  await db
    .update('files')
    .set((row) => ({uses: row('uses', '-', 1)}))
    .where('id', '=', id)
    .execute();
  await db.delete('files').where('id', '=', id).where(UNUSED).execute();
}

/** Checks no access: a file is read through its request or payslip, whose job does that (F2). */
export const readFile = async (db: Db, id: string) =>
  found(
    await db
      .from('files')
      .select(['mime', 'data as content'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );

/** For `.select()`: the type of the file that a column names. */
export const mimeOf = ({orgId}: Db, column: string) =>
  sql<FileMime | null>`(select mime from files where "orgId" = ${orgId} and id = ${sql.ref(column)})`;

/** Drops the uploads that nothing was attached to within a day. */
export const sweepUploads = (database: Database) =>
  database.write(({store}) =>
    store.kysely
      .deleteFrom('files')
      .where(UNUSED)
      .where('createdAt', '<', now() - DAY_MS)
      .execute(),
  );
