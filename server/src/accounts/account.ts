import {settleDue} from '../employees';
import {isDue} from '../organisation';
import type {AnonymousCall} from '../platform/context';
import {Db, Tx} from '../platform/database/scope';

export interface Account {
  orgId: string;
  employeeId: string;
}

/** A write on one account, for a caller who has proved it but is not signed in. */
export async function writeAs<Value>(
  {services, now}: Pick<AnonymousCall, 'services' | 'now'>,
  {orgId, employeeId}: Account,
  job: (db: Tx) => Promise<Value>,
  // A write on the tokens alone never waits for an import.
  lock: 'lockEmployee' | 'lockPerson' = 'lockEmployee',
) {
  if (await isDue(new Db(services.database.reader, orgId), now))
    await settleDue(services, orgId);

  return services.database.write(
    async (transaction) => {
      const db = new Tx(transaction, orgId);
      await db[lock](employeeId);
      return job(db);
    },
    // It would hold one of the few turns that every organisation's sign-ins share.
    {impatient: lock === 'lockPerson'},
  );
}

// Bounds the hashing that one sign-in can ask for.
export const MAX_ACCOUNTS_PER_EMAIL = 20;

/** The records, in any organisation, that have this email and a password (A2). */
export function accountsOf(
  {services}: AnonymousCall,
  email: string,
  orgId?: string,
) {
  return services.database.reader.kysely
    .selectFrom('employees')
    .innerJoin('organisations', 'organisations.orgId', 'employees.orgId')
    .select([
      'employees.orgId',
      'employees.id as employeeId',
      'organisations.name as organisation',
      'passwordHash',
      'status',
    ])
    .where('email', '=', email)
    .where('passwordHash', 'is not', null)
    .$if(orgId !== undefined, (query) =>
      query.where('employees.orgId', '=', orgId ?? ''),
    )
    .orderBy('acceptedAt')
    .limit(MAX_ACCOUNTS_PER_EMAIL)
    .execute();
}
