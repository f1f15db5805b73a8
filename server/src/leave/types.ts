import {type LeaveType, type RouteRequest, withQuota} from '@hrms/core';
import type {Context, WriteContext} from '../platform/context';
import {createOnce} from '../platform/create-once';
import {flag, toJson} from '../platform/database/tables/columns';
import {newId} from '../platform/ids';
import {touchOrganisation} from '../platform/organisations';
import {hasRows, slicePage} from '../platform/paging';
import {Refusal, found} from '../platform/refusal';
import {holdsAll, needsNewVersion, refuseStale} from '../platform/versions';
import {type StoredType, leaveTypesOf} from './balances';
import {currentYear} from './holidays';

const MAX_LEAVE_TYPES = 100;

const describeType = ({pastQuotas, serial, ...type}: StoredType): LeaveType =>
  type;

const toRow = ({orgId, ...type}: StoredType) => ({
  ...type,
  pastQuotas: toJson(type.pastQuotas),
  allowHalfDay: flag(type.allowHalfDay),
  requiresAttachment: flag(type.requiresAttachment),
  archived: flag(type.archived),
});

export async function listLeaveTypes(
  context: Context,
  {archived, ...page}: RouteRequest<'listLeaveTypes'>['query'],
) {
  const types = await leaveTypesOf(context);
  const listed = types.filter((type) => archived || !type.archived);
  const {items, nextCursor} = slicePage(listed, page, ({serial}) => serial);
  return {items: items.map(describeType), nextCursor};
}

export async function getLeaveType(context: Context, id: string) {
  const types = await leaveTypesOf(context);
  return describeType(found(types.find((type) => type.id === id)));
}

async function lockTypes(context: WriteContext) {
  await context.db.lockOrganisation();
  return leaveTypesOf(context);
}

function refuseTakenName(types: LeaveType[], {id, name}: LeaveType) {
  const key = name.toLowerCase();
  if (types.some((type) => type.id !== id && type.name.toLowerCase() === key)) {
    throw new Refusal(409, 'leave_type_name_taken', {field: 'name'});
  }
}

async function announce({db}: WriteContext, id: string) {
  await touchOrganisation(db);
  db.publish('everyone', 'leave_changed', id);
}

async function insertType(
  context: WriteContext,
  types: StoredType[],
  fields: Omit<LeaveType, 'orgId' | 'archived' | 'version'>,
) {
  const type = {
    ...fields,
    serial: newId(),
    orgId: context.org.id,
    archived: false,
    pastQuotas: [],
    version: 1,
  };
  refuseTakenName(types, type);
  if (types.length >= MAX_LEAVE_TYPES) {
    throw new Refusal(422, 'too_many_leave_types', {
      params: {limit: MAX_LEAVE_TYPES},
    });
  }
  await context.db.insert('leaveTypes', [toRow(type)]);
  await announce(context, type.id);
  return describeType(type);
}

export async function addLeaveType(
  context: WriteContext,
  sent: RouteRequest<'addLeaveType'>['body'],
) {
  const types = await lockTypes(context);
  return createOnce(context, {
    sent,
    find: (id) => types.map(describeType).find((type) => type.id === id),
    create: (id) => insertType(context, types, {...sent, id}),
  });
}

export async function updateLeaveType(
  context: WriteContext,
  id: string,
  {version, supersede, ...fields}: RouteRequest<'updateLeaveType'>['body'],
) {
  const types = await lockTypes(context);
  const before = found(types.find((type) => type.id === id));
  const current = describeType(before);
  const changes = !holdsAll(before, fields);
  if (!needsNewVersion(current, {version, supersede, changes})) return current;
  const type = {
    ...before,
    ...fields,
    ...withQuota(before, fields.yearlyQuota, currentYear(context)),
    version: before.version + 1,
  };
  refuseTakenName(types, type);
  await context.db
    .update('leaveTypes')
    .set(toRow(type))
    .where('id', '=', id)
    .execute();
  await announce(context, id);
  return describeType(type);
}

/** A type that has requests is archived, so that they keep their name (L3). */
export async function removeLeaveType(
  context: WriteContext,
  id: string,
  version: number | undefined,
) {
  const {db} = context;
  const type = found((await lockTypes(context)).find((one) => one.id === id));
  refuseStale(describeType(type), version);
  if (await hasRows(db.from('leaveRequests').where('leaveTypeId', '=', id))) {
    await db
      .update('leaveTypes')
      .set({archived: 1, version: type.version + 1})
      .where('id', '=', id)
      .execute();
  } else {
    await db.delete('leaveTypes').where('id', '=', id).execute();
  }
  await announce(context, id);
}
