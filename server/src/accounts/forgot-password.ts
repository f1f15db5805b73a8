import {HOUR_MS} from '@hrms/core';
import {type RecordRow, findRecord, queueMail} from '../employees';
import type {AnonymousCall} from '../platform/context';
import {Tx} from '../platform/database/scope';
import {MAX_ACCOUNTS_PER_EMAIL} from './account';
import {spendAttempt} from './attempts';

const MAILS = 5;

// An office shares an address, so a flood from one never stops a first mail.
const MAILS_IN_A_FLOOD = 1;

/** An invite that an admin has revoked, or has not made yet, is not sent. */
function mailFor({status, inviteExpiresAt}: RecordRow) {
  if (status === 'active') return 'reset';
  return status === 'invited' && inviteExpiresAt !== null ? 'invite' : null;
}

/**
 * Mails a further code, good for an hour, and voids none: anyone can ask for anyone.
 * The reply is the same, after one write, whether or not the email is known (A8).
 */
export async function forgotPassword(call: AnonymousCall, email: string) {
  const {services, now, address} = call;
  const people = await services.database.reader.kysely
    .selectFrom('employees')
    .select(['orgId', 'id'])
    .where('email', '=', email)
    .where('status', '!=', 'inactive')
    .orderBy('createdAt')
    .limit(MAX_ACCOUNTS_PER_EMAIL)
    .execute();

  await services.database.write(async (transaction) => {
    const fromHere = {subject: ['forgot from', address], max: 1000};
    const flooded = await spendAttempt(transaction, fromHere);
    // Else each made-up email of a flood would leave a row.
    if (flooded && people.length === 0) return;
    const max = flooded ? MAILS_IN_A_FLOOD : MAILS;
    if (await spendAttempt(transaction, {subject: ['forgot for', email], max}))
      return;
    for (const {orgId, id} of people) {
      const db = new Tx(transaction, orgId);
      await db.lockPerson(id);
      const record = await findRecord(db, id);
      const kind = record?.email === email && mailFor(record);
      if (!kind) continue;
      await queueMail({db, now, services}, [
        {employeeId: id, kind, recipient: email, expiresAt: now + HOUR_MS},
      ]);
    }
  });
}
