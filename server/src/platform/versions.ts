import type {EditGuard} from '@hrms/core';
import {Refusal} from './refusal';

/** The answer to a change that was made on an older copy: the record as it stands (E6). */
export const staleRecord = (current: {version: number}) =>
  new Refusal(409, 'stale_record', {extra: {current}});

/** For a record that was read under its lock. With no version there is no check. */
export function refuseStale(
  current: {version: number},
  version: number | undefined,
) {
  if (version !== undefined && version !== current.version)
    throw staleRecord(current);
}

/**
 * Whether an edit gets a new version, which a stale one is refused. One that changes
 * nothing is a harmless repeat, unless it must outdate an edit that is still on its way.
 */
export function needsNewVersion(
  current: {version: number},
  {version, supersede, changes}: EditGuard & {changes: boolean},
) {
  if (!changes && !supersede) return false;
  refuseStale(current, version);
  return true;
}

/** Whether a record holds each of the values that were given. */
export const holdsAll = <Fields extends object>(
  record: Record<keyof Fields, unknown>,
  given: Fields,
) =>
  (Object.keys(given) as (keyof Fields)[]).every(
    (field) => given[field] === undefined || given[field] === record[field],
  );
