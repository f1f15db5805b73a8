import {
  type LeaveBalance,
  type LeaveType,
  type Quotas,
  daysLeft,
  quotaIn,
  totalDays,
} from '@hrms/core';
import type {Scope} from '../platform/context';
import {prepare} from '../platform/database/prepare';
import {fromJson} from '../platform/database/tables/columns';
import {cachedPerOrganisation} from '../platform/organisations';

export type StoredType = LeaveType & Quotas & {serial: string};

/** Every leave type, archived ones included, in the order they were added. */
export const leaveTypesOf = cachedPerOrganisation(async (db) => {
  const rows = await db
    .from('leaveTypes')
    .selectAll()
    .orderBy('serial')
    .execute();
  return rows.map((row): StoredType => ({
    ...row,
    pastQuotas: row.pastQuotas ? fromJson(row.pastQuotas) : [],
    allowHalfDay: row.allowHalfDay === 1,
    requiresAttachment: row.requiresAttachment === 1,
    archived: row.archived === 1,
  }));
});

const selectTaken = prepare(
  (db, {id, from, to}: {id: string; from: string; to: string}) =>
    db
      .from('leaveDays')
      .select(['leaveTypeId', 'approved', 'amount'])
      .where('employeeId', '=', id)
      .where('date', '>=', from)
      .where('date', '<=', to),
);

/** For each type in use: the year's quota, less approved and pending days. */
export async function balancesOf(
  scope: Pick<Scope, 'db' | 'org'>,
  {id}: {id: string},
  year: number,
): Promise<LeaveBalance[]> {
  const types = (await leaveTypesOf(scope)).filter(({archived}) => !archived);
  if (types.length === 0) return [];
  const range = {from: `${year}-01-01`, to: `${year}-12-31`};
  const taken = await selectTaken(scope.db, {id, ...range});
  return types.map((type) => {
    const days = taken.filter(({leaveTypeId}) => leaveTypeId === type.id);
    const quota = quotaIn(type, year);
    return {
      leaveTypeId: type.id,
      name: type.name,
      quota,
      approved: totalDays(days.filter(({approved}) => approved)),
      pending: totalDays(days.filter(({approved}) => !approved)),
      balance: daysLeft(quota, totalDays(days)),
    };
  });
}
