import {HOUR_MS, type RouteRequest} from '@hrms/core';
import {findRecord} from '../employees/record';
import {type Call, type Visit, write} from '../platform/context';
import {Tx} from '../platform/database/scope';
import {Refusal, found} from '../platform/refusal';
import {accountsOf, lockAccount} from './account';
import {guessPassword, spendAttempt} from './attempts';
import {voidCodes} from './codes';
import {queueMail} from './mail-queue';
import {hashNewPassword, isPassword} from './passwords';
import {endSignIns} from './sign-ins';

export async function changePassword(
  call: Call,
  {current, password}: RouteRequest<'changePassword'>['body'],
) {
  const {id, passwordHash: before} = found(
    await findRecord(call.db, call.me.id),
  );
  const wrong = new Refusal(401, 'wrong_password', {field: 'current'});
  const right = await guessPassword(
    call,
    id,
    async () => (await isPassword(current, before)) || undefined,
  );
  if (!right) throw wrong;
  const passwordHash = await hashNewPassword(password);

  await write(call, async ({db, signInId}) => {
    await db.lockEmployee(id);
    if ((await findRecord(db, id))?.passwordHash !== before) throw wrong;
    await voidCodes(db, [id]);
    await db
      .update('employees')
      .set({passwordHash})
      .where('id', '=', id)
      .execute();
    await endSignIns(db, id, {except: signInId});
  });
}

/** A8: the same reply, after the same one write, whether or not the email has an account. */
export async function forgotPassword(visit: Visit, email: string) {
  const {services, now, address} = visit;
  const fromHere = {subject: ['forgot from', address], max: 1000};
  const forEmail = {subject: ['forgot for', email], max: 5};
  const accounts = await accountsOf(visit, email);

  await services.database.write(async (transaction) => {
    const refusal = await spendAttempt(transaction, now, fromHere);
    if (refusal) throw refusal;
    if (await spendAttempt(transaction, now, forEmail)) return;
    for (const {orgId, employeeId} of accounts) {
      const db = new Tx(transaction, orgId);
      await lockAccount(db, employeeId);
      const record = await findRecord(db, employeeId);
      if (record?.status !== 'active' || record.email !== email) continue;
      await queueMail({db, now, services}, [
        {employeeId, kind: 'reset', recipient: email, expiresAt: now + HOUR_MS},
      ]);
    }
  });
}
