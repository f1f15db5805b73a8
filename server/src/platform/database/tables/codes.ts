import type {Instant, Owned} from './columns';

export interface CodeRow extends Owned {
  hash: string;
  kind: 'invite' | 'reset';
  employeeId: string;
  expiresAt: Instant;
}

export interface CodeTables {
  codes: CodeRow;
  setupCodes: {hash: string};
  attempts: {key: string; count: number; expiresAt: Instant};
}
