import type {Instant, Owned} from './columns';

export interface TokenRow extends Owned {
  hash: string;
  kind: 'access' | 'refresh';
  employeeId: string;
  signInId: string;
  /** With a refresh token itself, this yields the one that follows it. */
  salt: string | null;
  /** Null for a token from release 0.1.0. */
  issuedAt: Instant | null;
  /** When a refresh token was first exchanged for the one that follows it. */
  usedAt: Instant | null;
  /** When that one, or its access token, was first used (A5). */
  spentAt: Instant | null;
  /** The hash of the refresh token that this one's first use spends. */
  replaces: string | null;
  expiresAt: Instant;
}

export interface SignInTables {
  tokens: TokenRow;
  devices: Owned & {employeeId: string; token: string; signInId: string};
}
