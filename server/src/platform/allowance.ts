import {DAY_MS} from '@hrms/core';
import type {SelectQueryBuilder} from 'kysely';
import type {Schema} from './database/schema';

/** At most `limit` of something within `days`. */
export interface Allowance {
  limit: number;
  days: number;
}

/** Takes a query of instants, newest first, and reads no more of them than the limit. */
export async function isUsedUp<Table extends keyof Schema>(
  {limit, days}: Allowance,
  newestFirst: SelectQueryBuilder<Schema, Table, {at: number}>,
  now: number,
) {
  const oldest = await newestFirst
    .limit(1)
    .offset(limit - 1)
    .executeTakeFirst();
  // Either way, or rows stored while the clock was far ahead would count until then (P23).
  return oldest !== undefined && Math.abs(now - oldest.at) < days * DAY_MS;
}
