import type {RouteName} from '@hrms/core';
import {clockOrigin, followClock} from '../clock';
import type {Call, Services} from '../context';
import {Db} from '../database/scope';
import type {Broadcast} from '../database/store';
import type {Failure} from '../http/errors';
import {organisationAt} from '../organisations';

/** A call that has passed the checks of access and input, on its way to a thread. */
export interface PackedCall extends Omit<Call, 'services' | 'db' | 'org'> {
  route: RouteName;
  request: object;
  services: Omit<Services, 'database' | 'listeners'>;
  orgId: string;
  orgVersion: number;
  clockOrigin: number;
}

export function packCall(
  route: RouteName,
  call: Call,
  request: object,
): PackedCall {
  const {now, address, language, me, signInId, access, org} = call;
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
    access,
    services,
    orgId: org.id,
    orgVersion: org.version,
    clockOrigin: clockOrigin(),
  };
}

export async function unpackCall(
  packed: PackedCall,
  {database, listeners}: Pick<Services, 'database' | 'listeners'>,
): Promise<Call> {
  followClock(packed.clockOrigin);
  const {now, address, language, me, signInId, access} = packed;
  const db = new Db(database.reader, packed.orgId);
  const org = await organisationAt(db, packed.orgVersion);
  const services = {database, listeners, ...packed.services};
  return {services, now, address, language, db, org, me, signInId, access};
}

export type Outcome = {json: string; created: boolean} | {failure: Failure};

/** What the main thread asks of a route thread. */
export type RouteThread = {
  ready(): void;
  run(packed: PackedCall): Promise<Outcome>;
  checkpoint(): Promise<void>;
  close(): Promise<void>;
};

/** What a route thread tells the main thread. */
export type MainThread = {
  deliver(broadcasts: Broadcast[]): void;
};
