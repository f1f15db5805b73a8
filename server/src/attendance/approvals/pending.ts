import {sql} from 'kysely';
import type {Db} from '../../platform/database/scope';
import type {Person} from '../../platform/people';
import {decidableBy} from '../../requests';

type Decider = Pick<Person, 'id' | 'role'>;

export const decidesForEveryone = (me: Decider, managerId?: string) =>
  me.role === 'admin' && !managerId;

/** P10, R1: the days that have closed, and wait for this person's decision. */
export function decidableDays(
  db: Db,
  me: Decider,
  now: number,
  managerId?: string,
) {
  const everyone = decidesForEveryone(me, managerId);
  // For one team, the sum keeps the planner off the whole workforce's index.
  const startedAt = sql<number>`"startedAt" ${sql.raw(everyone ? '' : '+ 0')}`;
  const days = db
    .from('days')
    .select([startedAt.as('startedAt'), 'employeeId', 'date'])
    .where('decision', 'is', null)
    .where('closesAt', '<=', now)
    .where(decidableBy({me, org: {id: db.orgId}}, 'days', managerId));
  return db.store.kysely.selectFrom(days.as('waiting'));
}

// A literal, because a partial index is not used for a bound value.
export const pendingCorrections = (db: Db) =>
  db.from('corrections').where('status', '=', sql.lit('pending' as const));

export const decidableCorrections = (db: Db, me: Decider, managerId?: string) =>
  pendingCorrections(db).where(
    decidableBy({me, org: {id: db.orgId}}, 'corrections', managerId),
  );
