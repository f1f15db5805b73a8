import type {Instant, Owned} from './columns';

export interface TokenRow extends Owned {
  hash: string;
  kind: 'access' | 'refresh';
  employeeId: string;
  signInId: string;
  /** With a refresh token itself, this yields the one that follows it. */
  salt: string | null;
  usedAt: Instant | null;
  expiresAt: Instant;
}

export interface SignInTables {
  tokens: TokenRow;
  devices: Owned & {employeeId: string; token: string; signInId: string};
}
