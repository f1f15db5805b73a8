import {
  type RouteRequest,
  checkManager,
  checkNewPeriod,
  checkRejoining,
  periodsWorked,
} from '@hrms/core';
import type {WriteScope} from '../../platform/context';
import {toJson} from '../../platform/database/tables/columns';
import {emit} from '../../platform/events';
import {refuse} from '../../platform/objection';
import {toPerson, todayOf} from '../../platform/people';
import {mailNewInvites, refuseFlooding} from '../invites/invite';
import {loadChains} from '../records/hierarchy';
import type {RecordRow} from '../records/record';
import {storeChange} from '../records/store';

/** A rehire keeps their record, with a new join date (by default today) and no password (E10). */
export async function rehire(
  scope: WriteScope,
  record: RecordRow,
  {joinDate, invite}: {joinDate?: string | undefined; invite: boolean},
) {
  const {db} = scope;
  const leaver = toPerson(record);
  const today = todayOf(scope, record);
  const worked = periodsWorked(leaver);
  const left = worked.at(-1)?.to ?? today;
  refuse(checkNewPeriod(record.name, leaver.pastPeriods));
  if (joinDate) refuse(checkRejoining(leaver, joinDate));

  const unfit = checkManager(await loadChains(db, record.managerId), record);
  const rehired = await storeChange(scope, record, 'reactivated', {
    status: 'invited',
    passwordHash: null,
    joinDate: joinDate ?? (left > today ? left : today),
    lastDay: null,
    pastPeriods: toJson(worked),
    ...(unfit && {managerId: null, managerName: null}),
  });
  await emit('access.withdrawn', scope, {employeeId: record.id});
  if (!invite || !scope.services.mailEnabled) return;
  await refuseFlooding(scope, rehired);
  await mailNewInvites(scope, [rehired]);
}

/** Rehires a leaver, or calls off a deactivation that has not happened yet. */
export async function reactivate(
  scope: WriteScope,
  record: RecordRow,
  {joinDate, callOff}: RouteRequest<'reactivateEmployee'>['body'],
) {
  const params = {name: record.name};
  if (record.status === 'inactive' && callOff)
    refuse({code: 'already_deactivated', params});
  if (record.status === 'inactive')
    return rehire(scope, record, {joinDate, invite: true});
  if (record.lastDay === null) refuse({code: 'not_leaving', params});
  await storeChange(scope, record, 'deactivation_called_off', {
    lastDay: null,
    handover: null,
  });
}
