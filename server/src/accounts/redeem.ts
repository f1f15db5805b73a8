import type {CodeHolder, RouteRequest} from '@hrms/core';
import {
  findCodeHolder,
  findRecord,
  markAccepted,
  spendCode,
  storeChange,
  voidCodes,
} from '../employees';
import type {AnonymousCall} from '../platform/context';
import type {Tx} from '../platform/database/scope';
import type {CodeRow} from '../platform/database/tables/codes';
import {Refusal} from '../platform/refusal';
import {writeAs} from './account';
import {guessCode, storePassword} from './guesses';
import {hashNewPassword} from './passwords';
import {endSignIns, startSignIn} from './sign-ins';

type Redemption = RouteRequest<'acceptInvite'>['body'];

const STATUS_FOR = {invite: 'invited', reset: 'active'};

const findHolder = (
  call: AnonymousCall,
  code: string,
  kinds: CodeRow['kind'][],
) =>
  guessCode(call, () =>
    findCodeHolder(call.services.database.reader, {code, kinds, now: call.now}),
  );

/** Tells no more than using the code would. */
export async function describeCode(
  call: AnonymousCall,
  code: string,
): Promise<CodeHolder> {
  const holder = await findHolder(call, code, ['invite', 'reset']);
  if (!holder || holder.status !== STATUS_FOR[holder.kind])
    throw new Refusal(422, 'bad_code', {field: 'code'});
  const {kind, name, email, orgId, organisation} = holder;
  return {kind, name, email, orgId, organisation};
}

/** Trades a code, once, for a new password and a sign-in that ends all others. */
export async function redeem(
  call: AnonymousCall,
  kind: CodeRow['kind'],
  {code, password, language}: Redemption,
) {
  const {now} = call;
  const refusal = new Refusal(422, `bad_${kind}_code`, {field: 'code'});
  const account = await findHolder(call, code, [kind]);
  if (!account) throw refusal;
  const passwordHash = await hashNewPassword(password);

  const trade = async (db: Tx) => {
    const spent = await spendCode(db, code);
    const record = await findRecord(db, account.employeeId);
    if (!spent || record?.status !== STATUS_FOR[kind]) throw refusal;

    await voidCodes(db, [record.id]);
    await endSignIns(db, record.id);
    await storePassword(db, record.id, passwordHash);
    if (kind === 'invite') await markAccepted(db, record, now);
    if (language && language !== record.language)
      await storeChange({db, now, me: record}, record, 'updated', {language});
    db.publish('admins', 'employee_changed', record.id);
    return startSignIn({db, now}, record.id);
  };
  return writeAs(call, account, trade, 'lockPerson');
}
