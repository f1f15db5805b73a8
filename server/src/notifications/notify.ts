import type {NotificationKind} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import {newId} from '../platform/ids';

export interface Notice {
  employeeId: string;
  kind: NotificationKind;
  refId: string;
  /** The day that it is about, or the first of them. */
  date: string;
  /** Whose request it is, who may be the recipient. */
  aboutId?: string;
  /** The caller's name, unless given. */
  actorName?: string;
  /** Where it is about several days. */
  lastDate?: string;
  days?: number;
}

/** Stores notices in their inboxes, and pushes them once the write is committed. */
export async function notify({db, me, now}: WriteContext, notices: Notice[]) {
  await db.insert(
    'notifications',
    notices.map(({employeeId, aboutId = employeeId, ...notice}) => ({
      actorName: me.name,
      lastDate: null,
      days: null,
      ...notice,
      id: newId(),
      employeeId,
      aboutId: aboutId === employeeId ? null : aboutId,
      read: 0,
      createdAt: now,
    })),
  );
  for (const {employeeId, kind, refId} of notices)
    db.publish(employeeId, kind, refId);
}

/** Takes back what someone was told of a record that is gone. */
export const retractNotices = (
  {db}: WriteContext,
  employeeId: string,
  refId: string,
) =>
  db
    .delete('notifications')
    .where('employeeId', '=', employeeId)
    .where('refId', '=', refId)
    .execute();
