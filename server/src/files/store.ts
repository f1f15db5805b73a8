import {DAY_MS} from '@hrms/core';
import {sql} from 'kysely';
import {now} from '../platform/clock';
import type {WriteContext} from '../platform/context';
import type {Db, Tx} from '../platform/database/scope';
import type {Database} from '../platform/database/store';
import {Refusal, found} from '../platform/refusal';

/** A literal, so that both databases can use the partial index. */
export const UNUSED = sql<boolean>`uses = 0`;

/** F2: only its uploader can attach a file. Gives the file's type. */
export async function attachFile(
  {db, me}: WriteContext,
  id: string,
  field: string,
) {
  const file = await db
    .update('files')
    .set((row) => ({uses: row('uses', '+', 1)}))
    .where('id', '=', id)
    .where('ownerId', '=', me.id)
    .returning('mime')
    .executeTakeFirst();
  if (!file) throw new Refusal(422, 'file_unknown', {field});
  return file.mime;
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

/** F2: the caller has checked access to what the file is attached to. */
export const readFile = async (db: Db, id: string) =>
  found(
    await db
      .from('files')
      .select(['mime', 'data as content'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );

/** Drops the uploads that nothing was attached to within a day. */
export const sweepUploads = (database: Database) =>
  database.write(({store}) =>
    store.kysely
      .deleteFrom('files')
      .where(UNUSED)
      .where('createdAt', '<', now() - DAY_MS)
      .execute(),
  );
