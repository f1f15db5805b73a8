import {type RouteRequest, type SignIn, localDate} from '@hrms/core';
import {isEqual} from 'es-toolkit';
import {insertFounder} from '../employees';
import {geofenceOf, insertOrganisation} from '../organisation';
import type {AnonymousCall, Services} from '../platform/context';
import {Db, Tx} from '../platform/database/scope';
import type {Store} from '../platform/database/store';
import {newId} from '../platform/ids';
import {readOrganisation} from '../platform/organisations';
import {hasRows} from '../platform/paging';
import {Refusal} from '../platform/refusal';
import {countAttempt} from './attempts';
import {login} from './login';
import {hashNewPassword} from './passwords';
import {hasOrganisation, maySetUp} from './setup-codes';
import {startSignIn} from './sign-ins';

type Form = RouteRequest<'createOrganisation'>['body'];
type Founding = Omit<Form, 'id' | 'setupCode'>;

const MAX_SIGNUPS_PER_ADDRESS = 20;

/** Reads the database in either case, since the health check relies on that. */
export async function signupState(store: Store, signup: Services['signup']) {
  const empty = !(await hasOrganisation(store));
  return {signupOpen: signup === 'open' || empty, empty};
}

/** Whether `db`'s organisation is still to be made. Refuses one that may not be (A9). */
async function isToBeMade(db: Db, signup: Services['signup']) {
  // In this order, so that a repeat is never refused for what its first try has just made.
  const {signupOpen} = await signupState(db.store, signup);
  if (await hasRows(db.from('organisations'))) return false;
  if (!signupOpen) throw new Refusal(403, 'signup_closed');
  return true;
}

async function limitPublicSignups({services, address}: AnonymousCall) {
  if (services.trial) return;
  const max = MAX_SIGNUPS_PER_ADDRESS;
  await countAttempt(services, {subject: ['signup', address], max});
}

/** The organisation and its founder, and nothing else (A1). Gives nothing if it exists by now. */
async function foundOrganisation(
  call: AnonymousCall,
  orgId: string,
  {admin, ...settings}: Founding,
) {
  const {services, now, language} = call;
  const founder = {
    id: newId(),
    name: admin.name,
    email: admin.email,
    joinDate: localDate(now, settings.timeZone),
    language,
    passwordHash: await hashNewPassword(admin.password, 'admin.password'),
  };
  await limitPublicSignups(call);

  return services.database.write(async (transaction) => {
    await transaction.lock('signup');
    const db = new Tx(transaction, orgId);
    if (!(await isToBeMade(db, services.signup))) return undefined;
    await insertOrganisation({db, now, language}, settings);
    await insertFounder({db, now}, founder);
    return startSignIn({db, now}, founder.id);
  });
}

/** A repeat signs the founder in, but only if all that it asks for is what was made. */
async function signInAgain(
  call: AnonymousCall,
  db: Db,
  {name, geofence = null, admin, ...hours}: Founding,
) {
  const differs = new Refusal(409, 'organisation_exists');
  const org = await readOrganisation(db);
  const founder = await db
    .from('employees')
    .select('name')
    .where('email', '=', admin.email)
    .executeTakeFirst();
  const made = [org.name, org.hours.initial, geofenceOf(org.offices)];
  if (founder?.name !== admin.name || !isEqual(made, [name, hours, geofence]))
    throw differs;
  return login(call, {...admin, orgId: org.id}).catch((error: unknown) => {
    throw error instanceof Refusal && error.status === 401 ? differs : error;
  });
}

export async function createOrganisation(
  call: AnonymousCall,
  {id = newId(), setupCode, ...founding}: Form,
): Promise<SignIn> {
  const {database, signup} = call.services;
  const db = new Db(database.reader, id);
  if (await isToBeMade(db, signup)) {
    if (!(await maySetUp(call, setupCode)))
      throw new Refusal(403, 'bad_setup_code', {field: 'setupCode'});
    const signIn = await foundOrganisation(call, id, founding);
    if (signIn) return signIn;
  }
  return signInAgain(call, db, founding);
}
