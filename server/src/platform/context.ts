import type {Access as RouteAccess, Language} from '@hrms/core';
import {CallerTx} from './caller';
import type {Db, Tx} from './database/scope';
import type {Database, WriteOptions} from './database/store';
import type {Listeners} from './events';
import type {Org} from './organisations';
import type {Person} from './people';

/** What a node has, whoever calls. */
export interface Services {
  database: Database;
  listeners: Listeners[];
  /** The address that links start with. Never taken from a request. */
  origin: string;
  /** There is no PUBLIC_URL, and only this machine can call (A9). */
  trial: boolean;
  mailEnabled: boolean;
  signup: 'open' | 'first';
}

/** A call from someone who is not signed in. */
export interface AnonymousCall {
  services: Services;
  /** When the request's last byte arrived (P6). */
  now: number;
  language: Language;
  address: string;
}

/** Work in one organisation, for a caller or on the server's own account. */
export interface Scope<Access extends Db = Db> {
  services: Omit<Services, 'database'>;
  now: number;
  db: Access;
  org: Org;
  me: Person | null;
}

/** What a job gets to read with. */
export interface Context<Access extends Db = Db> extends Scope<Access> {
  language: Language;
  me: Person;
  signInId: string;
}

/** What a job gets inside a write, where the outer database is out of reach. */
export type WriteScope = Scope<Tx>;
export type WriteContext = Context<Tx>;

/** What a route gets. */
export interface Call extends Context {
  services: Services;
  address: string;
  /** What the route asks of its caller. */
  access?: RouteAccess | undefined;
}

interface CallerWriteOptions extends WriteOptions {
  /** For a hot job whose only lock is the caller's own: it saves a query. */
  lockCaller?: boolean;
}

/**
 * Runs a job all or nothing, and resolves once it is on disk. The caller is judged
 * inside the transaction, and the job gets them as they are then (A12).
 */
export const write = <Value>(
  call: Call,
  job: (context: WriteContext) => Promise<Value>,
  options?: CallerWriteOptions,
) =>
  call.services.database.write(async (transaction) => {
    const db = new CallerTx(transaction, call);
    await db.open(options?.lockCaller);
    return job(db.context);
  }, options);
