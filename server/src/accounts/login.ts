import type {RouteRequest} from '@hrms/core';
import {findRecord} from '../employees/record';
import type {Visit} from '../platform/context';
import {Refusal} from '../platform/refusal';
import {accountsOf, writeAs} from './account';
import {guessPassword} from './attempts';
import {isPassword} from './passwords';
import {startSignIn} from './sign-ins';

type Credentials = RouteRequest<'login'>['body'];

async function accountsThatFit(
  visit: Visit,
  {email, password, orgId}: Credentials,
) {
  const accounts = await accountsOf(visit, email, orgId);
  if (accounts.length === 0) await isPassword(password, null);
  const fitting = [];
  for (const account of accounts) {
    if (await isPassword(password, account.passwordHash)) fitting.push(account);
  }
  return fitting.length > 0 ? fitting : undefined;
}

export async function login(visit: Visit, credentials: Credentials) {
  const fitting = await guessPassword(visit, credentials.email, () =>
    accountsThatFit(visit, credentials),
  );
  if (!fitting) throw new Refusal(401, 'wrong_sign_in');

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

  return writeAs(visit, account, async (db) => {
    // The record may have changed while the password was being checked.
    const record = await findRecord(db, account.employeeId);
    if (record?.passwordHash !== account.passwordHash)
      throw new Refusal(401, 'wrong_sign_in');
    if (record.status !== 'active') throw new Refusal(403, 'deactivated');
    return startSignIn({db, now: visit.now}, record.id);
  });
}
