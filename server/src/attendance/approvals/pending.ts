import type {Actor} from '@hrms/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/database/scope';
import {decidableBy, decidesForEveryone} from '../../requests';

/** The days that have closed, and wait for this person's decision (P10, R1). */
export function decidableDays(
  db: Db,
  me: Actor,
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
    .where(decidableBy(db, me, managerId));
  return db.store.kysely.selectFrom(days.as('waiting'));
}
