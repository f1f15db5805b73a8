import {type Organisation, isoInstant} from '@hrms/core';
import type {Scope} from '../platform/context';
import {type Org, organisationClock} from '../platform/organisations';
import {geofenceOf} from './offices';

/** The hours as last set, whether or not they hold yet. */
export const latestHours = ({hours}: Org) =>
  hours.changes.at(-1)?.value ?? hours.initial;

export function describeOrganisation({
  org,
  now,
  services,
}: Scope): Organisation {
  const {today, timeZone} = organisationClock(org, now);
  const from = org.hours.changes.at(-1)?.from;
  return {
    id: org.id,
    name: org.name,
    ...latestHours(org),
    geofence: geofenceOf(org.offices),
    offices: org.offices,
    changesFrom: from && from > today ? from : null,
    currentTimeZone: timeZone,
    mailEnabled: services.mailEnabled,
    createdAt: isoInstant(org.createdAt),
    version: org.settingsVersion,
  };
}
