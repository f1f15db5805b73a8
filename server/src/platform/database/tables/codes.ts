import type {Instant, Owned} from './columns';

export interface CodeRow extends Owned {
  hash: string;
  kind: 'invite' | 'reset';
  employeeId: string;
  /** The admin who was given it to hand over. */
  shownTo: string | null;
  expiresAt: Instant;
}

export interface CodeTables {
  codes: CodeRow;
  setupCodes: {hash: string};
  attempts: {key: string; count: number; expiresAt: Instant};
}
