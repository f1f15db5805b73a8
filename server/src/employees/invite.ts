import {objectToInvite} from '@hrms/core';
import {issueInvite} from '../accounts/invites';
import type {WriteContext} from '../platform/context';
import {found} from '../platform/refusal';
import {logHistory} from './history';
import {refuse} from './objection';
import {findRecord} from './record';

export async function inviteEmployee(context: WriteContext, id: string) {
  await context.db.lockEmployee(id);
  const record = found(await findRecord(context.db, id));
  refuse(objectToInvite(record));
  await logHistory(context, [{employeeId: id, action: 'invited'}]);
  return issueInvite(context, record);
}
