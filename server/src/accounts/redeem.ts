import type {CodeHolder, RouteRequest} from '@hrms/core';
import {logHistory} from '../employees/records/history';
import {type RecordRow, findRecord} from '../employees/records/record';
import {storeChange} from '../employees/records/store';
import type {AnonymousCall} from '../platform/context';
import type {Tx} from '../platform/database/scope';
import type {CodeRow} from '../platform/database/tables/codes';
import {Refusal} from '../platform/refusal';
import {lockAccount, writeAs} from './account';
import {codeHash, voidCodes} from '../employees/invites/codes';
import {guessCode, storePassword} from './guesses';
import {hashNewPassword} from './passwords';
import {endSignIns, startSignIn} from './sign-ins';

type Redemption = RouteRequest<'acceptInvite'>['body'];

const STATUS_FOR = {invite: 'invited', reset: 'active'};

/** Whose code this is, if it is open and of one of these kinds. */
const findHolder = (
  visit: AnonymousCall,
  code: string,
  kinds: CodeRow['kind'][],
) =>
  guessCode(visit, () =>
    visit.services.database.reader.kysely
      .selectFrom('codes')
      .innerJoin('organisations', 'organisations.orgId', 'codes.orgId')
      .innerJoin('employees', (join) =>
        join
          .onRef('employees.orgId', '=', 'codes.orgId')
          .onRef('employees.id', '=', 'codes.employeeId'),
      )
      .select([
        'codes.orgId',
        'employeeId',
        'kind',
        'employees.name',
        'email',
        'status',
        'organisations.name as organisation',
      ])
      .where('hash', '=', codeHash(code))
      .where('kind', 'in', kinds)
      .where('expiresAt', '>', visit.now)
      .executeTakeFirst(),
  );

/** Tells no more than using the code would. */
export async function describeCode(
  visit: AnonymousCall,
  code: string,
): Promise<CodeHolder> {
  const holder = await findHolder(visit, code, ['invite', 'reset']);
  if (!holder || holder.status !== STATUS_FOR[holder.kind])
    throw new Refusal(422, 'bad_code', {field: 'code'});
  const {kind, name, email, orgId, organisation} = holder;
  return {kind, name, email, orgId, organisation};
}

async function activate(db: Tx, record: RecordRow, now: number) {
  await db
    .update('employees')
    .set({status: 'active', acceptedAt: record.acceptedAt ?? now})
    .where('id', '=', record.id)
    .execute();
  await logHistory({db, now, me: record}, [
    {employeeId: record.id, action: 'invite_accepted'},
  ]);
}

/** Trades a code, once, for a new password and a sign-in that ends all others. */
export async function redeem(
  visit: AnonymousCall,
  kind: CodeRow['kind'],
  {code, password, language}: Redemption,
) {
  const {now} = visit;
  const refusal = new Refusal(422, `bad_${kind}_code`, {field: 'code'});
  const account = await findHolder(visit, code, [kind]);
  if (!account) throw refusal;
  const passwordHash = await hashNewPassword(password);

  const trade = async (db: Tx) => {
    const {numDeletedRows} = await db
      .delete('codes')
      .where('hash', '=', codeHash(code))
      .executeTakeFirstOrThrow();
    const record = await findRecord(db, account.employeeId);
    if (!numDeletedRows || record?.status !== STATUS_FOR[kind]) throw refusal;

    await voidCodes(db, [record.id]);
    await endSignIns(db, record.id);
    await storePassword(db, record.id, passwordHash);
    if (kind === 'invite') await activate(db, record, now);
    if (language && language !== record.language)
      await storeChange({db, now, me: record}, record, 'updated', {language});
    db.publish('admins', 'employee_changed', record.id);
    return startSignIn({db, now}, record.id);
  };
  return writeAs(visit, account, trade, lockAccount);
}
