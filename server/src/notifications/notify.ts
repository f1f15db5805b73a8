import type {NotificationKind} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import {newId} from '../platform/ids';

export interface Notice {
  employeeId: string;
  kind: NotificationKind;
  refId: string;
  /** The day that it is about, or the first of them. */
  date: string;
}

/** Stores notices in their inboxes, and pushes them once the write is committed. */
export async function notify(
  {db, me, now}: WriteContext,
  notices: Notice[],
  actorName = me.name,
) {
  await db.insert(
    'notifications',
    notices.map((notice) => ({
      ...notice,
      id: newId(),
      actorName,
      read: 0,
      createdAt: now,
    })),
  );
  for (const {employeeId, kind, refId} of notices)
    db.publish(employeeId, kind, refId);
}
