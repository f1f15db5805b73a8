import type {Instant, Owned} from './columns';

export interface TokenRow extends Owned {
  hash: string;
  kind: 'access' | 'refresh';
  employeeId: string;
  signInId: string;
  /** Mixed with a refresh token, it gives the next one, so a repeated refresh gets the same (A5). */
  salt: string | null;
  /** Null for a token from release 0.1.0. */
  issuedAt: Instant | null;
  /** When a refresh token was first exchanged for the one that follows it. */
  usedAt: Instant | null;
  /** When the next refresh token, or its access token, was first used, which ends this one (A5). */
  spentAt: Instant | null;
  /** The hash of the refresh token before this one, which is spent when this one is first used. */
  replaces: string | null;
  expiresAt: Instant;
}

export interface SignInTables {
  tokens: TokenRow;
  devices: Owned & {employeeId: string; token: string; signInId: string};
}
