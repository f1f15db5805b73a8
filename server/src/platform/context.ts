import type {Language} from '@hrms/core';
import {type Db, Tx} from './database/scope';
import type {Database, WriteOptions} from './database/store';
import type {Org} from './organisations';
import type {Person} from './people';

/** What a node has, whoever calls. */
export interface Services {
  database: Database;
  /** The address that links start with. Never taken from a request. */
  origin: string;
  /** A9: there is no PUBLIC_URL, and only this machine can call. */
  trial: boolean;
  mailEnabled: boolean;
  signup: 'open' | 'first';
}

/** A call from someone who is not signed in. */
export interface Visit {
  services: Services;
  /** When the request arrived. */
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
}

/** Runs a job all or nothing, and resolves once it is on disk. */
export const write = <Value>(
  call: Call,
  job: (context: WriteContext) => Promise<Value>,
  options?: WriteOptions,
) =>
  call.services.database.write(
    (transaction) => job({...call, db: new Tx(transaction, call.org.id)}),
    options,
  );
