import type {NotificationKind} from '@hrms/core';
import type {Flag, Instant, Owned} from './columns';

export interface NotificationRow extends Owned {
  employeeId: string;
  id: string;
  kind: NotificationKind;
  refId: string;
  actorName: string;
  /** Whose request it is, where that is not the recipient. */
  aboutId: string | null;
  date: string;
  lastDate: string | null;
  days: number | null;
  read: Flag;
  createdAt: Instant;
}

export interface NotificationTables {
  notifications: NotificationRow;
}
