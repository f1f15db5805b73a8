import {type RouteRequest, objectToNewHours, withChange} from '@hrms/core';
import {isEqual} from 'es-toolkit';
import {settleBy} from '../employees/alarm';
import {refuse} from '../employees/objection';
import {recountLeave} from '../leave/recount';
import type {WriteContext} from '../platform/context';
import {toJson} from '../platform/database/tables/columns';
import {organisationClock, readOrganisation} from '../platform/organisations';
import {Refusal} from '../platform/refusal';
import {describeOrganisation, latestHours} from './describe';
import {withGeofence} from './offices';

export async function updateOrganisation(
  context: WriteContext,
  {
    name,
    geofence,
    offices,
    ...changedHours
  }: RouteRequest<'updateOrganisation'>['body'],
) {
  const {db, now, language} = context;
  await db.lockOrganisation();
  const before = await readOrganisation(db);

  const hours = {...latestHours(before), ...changedHours};
  if (hours.shiftStart === hours.shiftEnd)
    throw new Refusal(422, 'empty_shift', {field: 'shiftEnd'});
  const {today} = organisationClock(before, now);
  const changes = isEqual(hours, latestHours(before))
    ? before.hours.changes
    : withChange(before.hours.changes, hours, {now, today});
  if (changes !== before.hours.changes)
    refuse(objectToNewHours(before.name, before.hours.changes));

  const org = {
    ...before,
    name: name ?? before.name,
    hours: {...before.hours, changes},
    // Of a record that is sent back whole, the part that was edited counts.
    offices:
      offices && !isEqual(offices, before.offices)
        ? offices
        : withGeofence(before.offices, geofence, language),
    version: before.version + 1,
  };
  await db
    .update('organisations')
    .set({
      name: org.name,
      hours: toJson(org.hours),
      offices: toJson(org.offices),
      version: org.version,
    })
    .execute();
  if (!isEqual(hours.workDays, latestHours(before).workDays)) {
    await recountLeave(context, {from: today});
  }
  // E9: a leaver's last day may now end sooner.
  if (changes !== before.hours.changes) await settleBy(db, now);
  db.publish('everyone', 'organisation_changed', org.id);
  return describeOrganisation({...context, org});
}
