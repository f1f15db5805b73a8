import type {Queue, RouteSpec} from '@hrms/core';
import {mapValues} from 'es-toolkit';
import type {FastifyRequest} from 'fastify';
import type {AnonymousCall, Call} from '../context';
import type {Dialect} from '../database/store';
import {busy} from '../refusal';
import {type Claimant, FairQueue, type Limits} from './fair-queue';

type PerLevel = [member: number, group: number, node: number];

/** Ends before the app stops waiting for a reply, so that it is told to try again. */
const MAX_WAIT_MS = 10_000;

/** Room for an integration's calls in flight, and for a whole office at 09:00. */
const WAITING: PerLevel = [128, 5000, 20_000];

const perLevel = ([member, group, node]: PerLevel) => ({member, group, node});

const lane = (
  running: PerLevel,
  waiting = WAITING,
  maxWaitMs = MAX_WAIT_MS,
): Limits => ({
  running: perLevel(running),
  waiting: perLevel(waiting),
  maxWaitMs,
});

/**
 * Each kind of work has its own queue, so punches never wait in another's. SQLite
 * commits many writes at once. On PostgreSQL each holds a connection, even while it
 * waits for a lock, so one organisation's kinds together must leave some for the rest.
 */
const lanesOn = (dialect: Dialect) => ({
  /** Finding out whose token a call carries. Only on PostgreSQL does that take a connection. */
  token: lane(
    dialect === 'sqlite' ? [8, 1024, 2048] : [8, 64, 128],
    [256, 10_000, 20_000],
  ),
  punch: lane(dialect === 'sqlite' ? [1, 256, 512] : [1, 8, 64]),
  read: lane([8, 32, 64]),
  write: lane(dialect === 'sqlite' ? [32, 32, 64] : [4, 4, 7]),
  /** A punch can need a refresh first, so this waits behind no hash and no lock of an import. */
  refresh: lane(dialect === 'sqlite' ? [32, 32, 64] : [4, 4, 7]),
  bulk: lane([1, 2, 3]),
  /** Passwords and codes. More than these could not be hashed within the wait. */
  account: lane([2, 4, 4], [128, 1000, 2000]),
  /** Each holds up to 5 MB until it has arrived or been sent. */
  file: lane([2, 12, 16]),
  /** Each holds a workforce in memory, or a snapshot, until it has been sent. */
  sheet: lane([1, 2, 4], [4, 256, 1024], 60_000),
});

export function queueOf({
  queue,
  method,
  access,
  upload,
  reply,
}: RouteSpec): Queue {
  if (queue) return queue;
  if (upload || reply === 'file') return 'file';
  if (method === 'GET') return 'read';
  return access === 'public' ? 'account' : 'write';
}

/** A node's queues, one for each kind of work. */
export const createQueues = (dialect: Dialect) =>
  mapValues(lanesOn(dialect), (limits) => new FairQueue(limits));

const refusalFor =
  (group: 'organisation_busy' | 'address_busy'): Claimant['refusal'] =>
  (cause, limit) => {
    const codes = {
      member: 'caller_busy',
      group,
      node: 'server_busy',
      wait: 'waited_too_long',
    } as const;
    return busy(codes[cause], {limit});
  };

const IN_ORGANISATION = refusalFor('organisation_busy');
const AT_ADDRESS = refusalFor('address_busy');

export const personOf = ({org, me}: Call): Claimant => ({
  group: org.id,
  member: me.id,
  refusal: IN_ORGANISATION,
});

/** Someone who is not known yet, told from the rest of their office by `member`. */
export const strangerAt = (
  {address}: AnonymousCall,
  member: string,
): Claimant => ({
  group: address,
  member,
  refusal: AT_ADDRESS,
});

export const connectionOf = ({caller, socket}: FastifyRequest) =>
  strangerAt(caller, String(socket.remotePort));
