import {
  type HoursHistory,
  type Office,
  type WorkingHours,
  localDate,
} from '@hrms/core';
import {LRUCache} from 'lru-cache';
import {type Db, Tx} from './database/scope';
import {fromJson} from './database/tables/columns';

export interface Org {
  id: string;
  name: string;
  hours: HoursHistory;
  offices: Office[];
  version: number;
  settingsVersion: number;
  createdAt: number;
}

export async function readOrganisation(db: Db): Promise<Org> {
  const row = await db
    .from('organisations')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    id: row.orgId,
    name: row.name,
    hours: fromJson(row.hours),
    offices: fromJson(row.offices),
    version: row.version,
    settingsVersion: row.settingsVersion,
    createdAt: row.createdAt,
  };
}

const organisations = new LRUCache<string, Org>({max: 1000});

/** The caller has just read `version`, so a cached copy is never stale. */
export async function organisationAt(db: Db, version: number) {
  let org = organisations.get(db.orgId);
  if (org?.version !== version) {
    org = await readOrganisation(db);
    organisations.set(org.id, org);
  }
  return org;
}

/** Makes every node read the organisation, and all that is cached with it, again. */
export const touchOrganisation = (db: Tx) =>
  db
    .update('organisations')
    .set((row) => ({version: row('version', '+', 1)}))
    .execute();

/**
 * Caches something small that rarely changes, such as the holidays. Whatever
 * changes it calls `touchOrganisation`. A write always reads it afresh.
 */
export function cachedPerOrganisation<Value>(load: (db: Db) => Promise<Value>) {
  const values = new WeakMap<Org, Value>();
  return async ({db, org}: {db: Db; org: Org}) => {
    if (db instanceof Tx) return load(db);
    const value = values.get(org) ?? (await load(db));
    values.set(org, value);
    return value;
  };
}

/** The organisation's own hours at an instant, and its calendar date then. */
export function organisationClock({hours}: Org, now: number) {
  let current: WorkingHours = hours.initial;
  for (const {from, value} of hours.changes) {
    if (from <= localDate(now, current.timeZone)) current = value;
  }
  return {...current, today: localDate(now, current.timeZone)};
}
