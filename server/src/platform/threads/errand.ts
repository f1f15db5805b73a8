import type {RouteName} from '@hrms/core';
import type {Call, Services} from '../context';
import {Db} from '../database/scope';
import type {Broadcast, Database} from '../database/store';
import type {Failure} from '../http/errors';
import {organisationAt} from '../organisations';

/** A call that has passed the checks of access and input, on its way to a thread. */
export interface Errand extends Omit<Call, 'services' | 'db' | 'org'> {
  route: RouteName;
  request: object;
  services: Omit<Services, 'database'>;
  orgId: string;
  orgVersion: number;
}

export function errandFor(
  route: RouteName,
  call: Call,
  request: object,
): Errand {
  const {now, address, language, me, signInId, org} = call;
  const {origin, trial, mailEnabled, signup} = call.services;
  const services = {origin, trial, mailEnabled, signup};
  return {
    route,
    request,
    now,
    address,
    language,
    me,
    signInId,
    services,
    orgId: org.id,
    orgVersion: org.version,
  };
}

export async function callFor(
  errand: Errand,
  database: Database,
): Promise<Call> {
  const {now, address, language, me, signInId} = errand;
  const db = new Db(database.reader, errand.orgId);
  const org = await organisationAt(db, errand.orgVersion);
  const services = {database, ...errand.services};
  return {services, now, address, language, db, org, me, signInId};
}

export type Outcome = {json: string; created: boolean} | {failure: Failure};

/** What the main thread asks of a hand. */
export type Hand = {
  ready(): void;
  run(errand: Errand): Promise<Outcome>;
  checkpoint(): Promise<void>;
  close(): Promise<void>;
};

/** What a hand tells the main thread. */
export type Foreman = {
  deliver(broadcasts: Broadcast[]): void;
};
