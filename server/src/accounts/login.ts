import type {RouteRequest} from '@hrms/core';
import {findRecord} from '../employees';
import type {AnonymousCall} from '../platform/context';
import {Refusal} from '../platform/refusal';
import {accountsOf, writeAs} from './account';
import {guessPassword} from './guesses';
import {startSignIn} from './sign-ins';

type Credentials = RouteRequest<'login'>['body'];

export async function login(
  call: AnonymousCall,
  {email, password, orgId}: Credentials,
) {
  const accounts = await accountsOf(call, email, orgId);
  const fitting = await guessPassword(call, email, accounts, password);
  if (fitting.length === 0) throw new Refusal(401, 'wrong_sign_in');

  const active = fitting.filter(({status}) => status === 'active');
  if (active.length > 1) {
    const organisations = active.map(({orgId, organisation}) => ({
      id: orgId,
      name: organisation,
    }));
    throw new Refusal(409, 'which_organisation', {extra: {organisations}});
  }
  const [account] = active;
  if (!account) throw new Refusal(403, 'deactivated');

  return writeAs(call, account, async (db) => {
    // The record may have changed while the password was being checked.
    const record = await findRecord(db, account.employeeId);
    if (record?.passwordHash !== account.passwordHash || record.email !== email)
      throw new Refusal(401, 'wrong_sign_in');
    if (record.status !== 'active') throw new Refusal(403, 'deactivated');
    return startSignIn({db, now: call.now}, record.id);
  });
}
