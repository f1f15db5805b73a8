import {type Actor, type Notification, isoInstant} from '@hrms/core';
import {type SqlBool, sql} from 'kysely';
import {overseenBy, overseesEveryone} from '../platform/access';
import type {Context, WriteContext} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {type PageQuery, countRows, readPage} from '../platform/paging';
import type {Person} from '../platform/people';

type Reader = {db: Db; me: Actor};

const ofSubject = <Value>({orgId}: Db, column: keyof Person) =>
  sql<Value>`(select ${sql.ref(column)} from employees
    where "orgId" = ${orgId} and id = notifications."aboutId")`;

/** A notice about someone else shows only while its reader oversees them (L4). */
function inboxOf({db, me}: Reader) {
  const inbox = db.from('notifications').where('employeeId', '=', me.id);
  if (overseesEveryone(me)) return inbox;
  const overseen = overseenBy(me, ofSubject(db, 'managerId'));
  return inbox.where(sql<SqlBool>`("aboutId" is null or ${overseen})`);
}

export const unreadNotices = (reader: Reader) =>
  inboxOf(reader).where('read', '=', sql.lit(0 as const));

export async function listNotifications(context: Context, page: PageQuery) {
  const {rows, nextCursor} = await readPage(
    inboxOf(context)
      .selectAll()
      .select(ofSubject<string | null>(context.db, 'name').as('aboutName')),
    page,
    {by: ['id'], keyOf: ({id}) => [id], direction: 'desc'},
  );
  return {
    items: rows.map(({orgId, read, createdAt, ...notice}): Notification => ({
      ...notice,
      read: read === 1,
      createdAt: isoInstant(createdAt),
    })),
    nextCursor,
    unread: await countRows(unreadNotices(context)),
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
