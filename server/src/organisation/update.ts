import {type RouteRequest, checkNewHours, withChange} from '@hrms/core';
import {isEqual, pick} from 'es-toolkit';
import type {WriteContext} from '../platform/context';
import {toJson} from '../platform/database/tables/columns';
import {emit} from '../platform/events';
import {refuse} from '../platform/objection';
import {organisationClock} from '../platform/organisations';
import {Refusal} from '../platform/refusal';
import {needsNewVersion} from '../platform/versions';
import {describeOrganisation, latestHours} from './describe';
import {dueBy} from './due';
import {withGeofence, withIds} from './offices';

export async function updateOrganisation(
  context: WriteContext,
  {
    name,
    geofence,
    offices,
    version,
    supersede,
    ...changedHours
  }: RouteRequest<'updateOrganisation'>['body'],
) {
  const {db, now, language} = context;
  await db.lockOrganisation();
  const before = context.org;
  const current = describeOrganisation(context);

  const hours = {...latestHours(before), ...changedHours};
  const listed = offices && withIds(offices, before.offices);
  const edited = {
    name: name ?? before.name,
    // Of a record that is sent back whole, the part that was edited counts.
    offices:
      listed && !isEqual(listed, before.offices)
        ? listed
        : withGeofence(before.offices, geofence, language),
  };
  const sameHours = isEqual(hours, latestHours(before));
  const same = sameHours && isEqual(edited, pick(before, ['name', 'offices']));
  if (!needsNewVersion(current, {version, supersede, changes: !same}))
    return current;

  if (hours.shiftStart === hours.shiftEnd)
    throw new Refusal(422, 'empty_shift', {field: 'shiftEnd'});
  const {today} = organisationClock(before, now);
  const changes = sameHours
    ? before.hours.changes
    : withChange(before.hours.changes, hours, {now, today});
  if (!sameHours) refuse(checkNewHours(before.name, before.hours.changes));

  const org = {
    ...before,
    ...edited,
    hours: {...before.hours, changes},
    version: before.version + 1,
    settingsVersion: before.settingsVersion + 1,
  };
  await db
    .update('organisations')
    .set({
      name: org.name,
      hours: toJson(org.hours),
      offices: toJson(org.offices),
      version: org.version,
      settingsVersion: org.settingsVersion,
    })
    .execute();
  if (!isEqual(hours.workDays, latestHours(before).workDays)) {
    await emit('workDays.changed', context, {from: today});
  }
  // A leaver's last day may now end sooner (E9).
  if (!sameHours) await dueBy(db, now);
  db.publish('everyone', 'organisation_changed', org.id);
  return describeOrganisation({...context, org});
}
