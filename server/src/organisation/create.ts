import {type RouteRequest, localDate} from '@hrms/core';
import {countAttempt} from '../accounts/attempts';
import {hashNewPassword} from '../accounts/passwords';
import {startSignIn} from '../accounts/sign-ins';
import {changesBetween, logHistory} from '../employees/history';
import {newEmployeeRow} from '../employees/row';
import type {Services, Visit} from '../platform/context';
import {Tx} from '../platform/database/scope';
import type {Store} from '../platform/database/store';
import {toJson} from '../platform/database/tables/columns';
import {newId} from '../platform/ids';
import {Refusal} from '../platform/refusal';
import {withGeofence} from './offices';

const MAX_SIGNUPS_PER_ADDRESS = 20;

/** Reads the database in either case, since the health check relies on that. */
export async function signupState(store: Store, signup: Services['signup']) {
  const any = await store.kysely
    .selectFrom('organisations')
    .select('orgId')
    .limit(1)
    .executeTakeFirst();
  return {signupOpen: signup === 'open' || !any, empty: !any};
}

async function refuseClosedSignup(store: Store, signup: Services['signup']) {
  if (!(await signupState(store, signup)).signupOpen)
    throw new Refusal(403, 'signup_closed');
}

async function limitPublicSignups(visit: Visit) {
  if (visit.services.trial) return;
  await countAttempt(visit, [
    {subject: ['signup', visit.address], max: MAX_SIGNUPS_PER_ADDRESS},
  ]);
}

/** A1: the organisation and its founder, and nothing else. */
export async function createOrganisation(
  visit: Visit,
  {name, geofence, admin, ...hours}: RouteRequest<'createOrganisation'>['body'],
) {
  const {services, now, language} = visit;
  await refuseClosedSignup(services.database.reader, services.signup);
  await limitPublicSignups(visit);
  const founder = newEmployeeRow(
    {
      id: newId(),
      name: admin.name,
      email: admin.email,
      code: 'ADMIN',
      role: 'admin',
      status: 'active',
      joinDate: localDate(now, hours.timeZone),
      language,
      acceptedAt: now,
      passwordHash: await hashNewPassword(admin.password, 'admin.password'),
    },
    now,
  );

  return services.database.write(async (transaction) => {
    await transaction.lock('signup');
    await refuseClosedSignup(transaction.store, services.signup);
    const db = new Tx(transaction, newId());
    await db.insert('organisations', [
      {
        name,
        hours: toJson({initial: hours, changes: []}),
        offices: toJson(withGeofence([], geofence, language)),
        version: 1,
        dueAt: null,
        createdAt: now,
      },
    ]);
    await db.insert('employees', [founder]);
    await logHistory({db, now, me: founder}, [
      {
        employeeId: founder.id,
        action: 'created',
        changes: changesBetween({}, founder),
      },
    ]);
    return startSignIn({db, now}, founder.id);
  });
}
