import {isoInstant} from '@hrms/core';
import type {Context, WriteContext} from '../platform/context';
import {type PageQuery, countRows, readPage} from '../platform/paging';

export async function listNotifications({db, me}: Context, page: PageQuery) {
  const inbox = db
    .from('notifications')
    .selectAll()
    .where('employeeId', '=', me.id);
  const {rows, nextCursor} = await readPage(inbox, page, {
    by: ['id'],
    keyOf: ({id}) => [id],
    direction: 'desc',
  });
  return {
    items: rows.map(({orgId, read, createdAt, ...notice}) => ({
      ...notice,
      read: read === 1,
      createdAt: isoInstant(createdAt),
    })),
    nextCursor,
    unread: await countRows(
      inbox.where(({eb, lit}) => eb('read', '=', lit(0))),
    ),
  };
}

export async function markRead(
  {db, me}: WriteContext,
  ids: string[] | undefined,
) {
  if (ids?.length === 0) return;
  const unread = db
    .update('notifications')
    .set({read: 1})
    .where('employeeId', '=', me.id)
    .where('read', '=', 0);
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
}
