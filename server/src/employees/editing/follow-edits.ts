import {DAY_MS, addDays, mailOnEmailChange} from '@hrms/core';
import {groupBy} from 'es-toolkit';
import {dueBy} from '../../organisation';
import type {WriteScope} from '../../platform/context';
import {emit} from '../../platform/events';
import {todayOf} from '../../platform/people';
import {
  mailNewInvites,
  replaceInvitesShownTo,
  voidInvite,
} from '../invites/invite';
import {queueMail} from '../invites/mail-queue';
import {moveReports} from '../leaving/handover';
import type {RecordRow} from '../records/record';
import type {Edited} from '../records/store-many';

const NOTICE_MS = 7 * DAY_MS;

/** `invite` says whether a new address may be sent a new invite. */
type Stored = Edited & {invite: boolean};

async function followEmailChanges(scope: WriteScope, edits: Stored[]) {
  if (edits.length === 0) return;
  const mailed = (kind: ReturnType<typeof mailOnEmailChange>) =>
    edits.filter(
      ({before, after}) => mailOnEmailChange(before, after) === kind,
    );
  await voidInvite(
    scope,
    edits.map(({after}) => after.id),
  );
  await mailNewInvites(
    scope,
    mailed('new_invite').flatMap(({after, invite}) => (invite ? after : [])),
  );
  await queueMail(
    scope,
    mailed('old_address').map(({before}) => ({
      employeeId: before.id,
      kind: 'email_changed',
      recipient: before.email,
      expiresAt: scope.now + NOTICE_MS,
    })),
  );
}

/** The leave still to come is counted anew, and a last day may end sooner (P13, L2). */
async function followScheduleChanges(scope: WriteScope, records: RecordRow[]) {
  const byStart = groupBy(records, (record) =>
    addDays(todayOf(scope, record), 1),
  );
  for (const [from, alike] of Object.entries(byStart))
    await emit('workDays.changed', scope, {
      from,
      employeeIds: alike.map(({id}) => id),
    });
  if (records.some(({handover}) => handover)) await dueBy(scope.db, scope.now);
}

/** What follows from edits that have just been stored: one, or a few hundred. */
export async function followEdits(scope: WriteScope, edits: Stored[]) {
  const changing = (column: 'email' | 'schedules' | 'role') =>
    edits.filter(({before, after}) => before[column] !== after[column]);
  await followEmailChanges(scope, changing('email'));
  await followScheduleChanges(
    scope,
    changing('schedules').map(({after}) => after),
  );
  for (const {before, after} of changing('role')) {
    if (before.role === 'admin') await replaceInvitesShownTo(scope, after.id);
    // Not even a leaver's record keeps a manager who no longer is one (E4).
    if (after.role === 'employee')
      await moveReports(scope, after, after, 'inactive');
  }
}
