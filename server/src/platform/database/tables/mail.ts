import type {Instant, Owned} from './columns';

export interface MailRow extends Owned {
  id: string;
  employeeId: string;
  kind: 'invite' | 'access_reset' | 'access_notice' | 'reset' | 'email_changed';
  recipient: string;
  attempts: number;
  dueAt: Instant;
  expiresAt: Instant;
}

export interface MailTables {
  mails: MailRow;
}
