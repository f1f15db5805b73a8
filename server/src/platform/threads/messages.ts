import type {RouteName} from '@hrms/core';
import {clockOrigin, followClock} from '../clock';
import type {Call, Services} from '../context';
import {Db} from '../database/scope';
import type {Broadcast} from '../database/store';
import type {Failure} from '../http/errors';
import {organisationAt} from '../organisations';

/** A call that has passed the checks of access and input, on its way to a thread. */
export function packCall(
  route: RouteName,
  {services, db, org, ...caller}: Call,
  request: object,
) {
  const {origin, trial, mailEnabled, signup} = services;
  return {
    route,
    request,
    caller,
    settings: {origin, trial, mailEnabled, signup},
    orgId: db.orgId,
    orgVersion: org.version,
    clockOrigin: clockOrigin(),
  };
}

type PackedCall = ReturnType<typeof packCall>;

export async function unpackCall(
  packed: PackedCall,
  {database, listeners}: Pick<Services, 'database' | 'listeners'>,
): Promise<Call> {
  followClock(packed.clockOrigin);
  const db = new Db(database.reader, packed.orgId);
  const org = await organisationAt(db, packed.orgVersion);
  const services = {database, listeners, ...packed.settings};
  return {services, db, org, ...packed.caller};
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
