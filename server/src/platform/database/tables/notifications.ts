import type {NotificationKind} from '@hrms/core';
import type {Flag, Instant, Owned} from './columns';

export interface NotificationRow extends Owned {
  employeeId: string;
  id: string;
  kind: NotificationKind;
  refId: string;
  actorName: string;
  date: string;
  read: Flag;
  createdAt: Instant;
}

export interface NotificationTables {
  notifications: NotificationRow;
}
