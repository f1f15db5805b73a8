import {settleDue} from '../employees/leaving/leaver-check';
import type {AnonymousCall} from '../platform/context';
import {Db, Tx} from '../platform/database/scope';

export interface Account {
  orgId: string;
  employeeId: string;
}

/** For a write that relies on the record, which an import changes under the organisation's lock alone. */
export async function lockAccount(db: Tx, employeeId: string) {
  await db.lockOrganisation('shared');
  await db.lockEmployee(employeeId);
}

/** Enough for a write on the tokens, which so never waits for an import. */
async function lockSignIns(db: Tx, employeeId: string) {
  await db.lockEmployee(employeeId);
}

/** A write on one account, for a caller who has proved it but is not signed in. */
export async function writeAs<Value>(
  {services, now}: Pick<AnonymousCall, 'services' | 'now'>,
  {orgId, employeeId}: Account,
  job: (db: Tx) => Promise<Value>,
  lock = lockSignIns,
) {
  const due = await new Db(services.database.reader, orgId)
    .from('organisations')
    .select('dueAt')
    .where('dueAt', '<=', now)
    .executeTakeFirst();
  if (due) await settleDue(services, orgId);

  return services.database.write(async (transaction) => {
    const db = new Tx(transaction, orgId);
    await lock(db, employeeId);
    return job(db);
  });
}

// Bounds the hashing that one sign-in can ask for.
export const MAX_ACCOUNTS_PER_EMAIL = 20;

/** A2: the records, in any organisation, that have this email and a password. */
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
