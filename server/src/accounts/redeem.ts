import type {RouteRequest} from '@hrms/core';
import {logHistory} from '../employees/history';
import {type RecordRow, findRecord} from '../employees/record';
import {storeChange} from '../employees/store';
import type {Visit} from '../platform/context';
import type {Tx} from '../platform/database/scope';
import type {CodeRow} from '../platform/database/tables/codes';
import {Refusal} from '../platform/refusal';
import {lockAccount, writeAs} from './account';
import {guessCode} from './attempts';
import {codeHash, voidCodes} from './codes';
import {hashNewPassword} from './passwords';
import {endSignIns, startSignIn} from './sign-ins';

const STATUS_FOR = {invite: 'invited', reset: 'active'};

/** Trades a code, once, for a new password and a sign-in that ends all others. */
async function redeem(
  visit: Visit,
  kind: CodeRow['kind'],
  {code, password}: {code: string; password: string},
  andAlso?: (db: Tx, record: RecordRow) => Promise<void>,
) {
  const {services, now} = visit;
  const hash = codeHash(code);
  const refusal = new Refusal(422, `bad_${kind}_code`, {field: 'code'});
  const account = await guessCode(visit, () =>
    services.database.reader.kysely
      .selectFrom('codes')
      .select(['orgId', 'employeeId'])
      .where('hash', '=', hash)
      .where('kind', '=', kind)
      .where('expiresAt', '>', now)
      .executeTakeFirst(),
  );
  if (!account) throw refusal;
  const passwordHash = await hashNewPassword(password);

  const trade = async (db: Tx) => {
    const {numDeletedRows} = await db
      .delete('codes')
      .where('hash', '=', hash)
      .executeTakeFirstOrThrow();
    const record = await findRecord(db, account.employeeId);
    if (!numDeletedRows || record?.status !== STATUS_FOR[kind]) throw refusal;

    await voidCodes(db, [record.id]);
    await endSignIns(db, record.id);
    await db
      .update('employees')
      .set({passwordHash})
      .where('id', '=', record.id)
      .execute();
    await andAlso?.(db, record);
    return startSignIn({db, now}, record.id);
  };
  return writeAs(visit, account, trade, lockAccount);
}

export const resetPassword = (
  visit: Visit,
  body: RouteRequest<'resetPassword'>['body'],
) => redeem(visit, 'reset', body);

export const acceptInvite = (
  visit: Visit,
  body: RouteRequest<'acceptInvite'>['body'],
) =>
  redeem(visit, 'invite', body, async (db, record) => {
    const {now} = visit;
    await db
      .update('employees')
      .set({
        status: 'active',
        acceptedAt: record.acceptedAt ?? now,
      })
      .where('id', '=', record.id)
      .execute();
    await logHistory({db, now, me: record}, [
      {employeeId: record.id, action: 'invite_accepted'},
    ]);
    const {language = record.language} = body;
    if (language !== record.language)
      await storeChange({db, now, me: record}, record, 'updated', {language});
    db.publish('admins', 'employee_changed', record.id);
  });
