import type {Tx} from '../../platform/database/scope';
import {type Author, changesBetween, logHistory} from './history';
import type {RecordRow} from './record';
import {newEmployeeRow} from './row';

/** Stores the first admin of a new organisation, who needs no invite (A1). */
export async function insertFounder(
  {db, now}: Omit<Author, 'me'>,
  given: Omit<Parameters<typeof newEmployeeRow>[0], 'code' | 'role'>,
) {
  const founder = newEmployeeRow(
    {...given, code: 'ADMIN', role: 'admin', status: 'active', acceptedAt: now},
    now,
  );
  await db.insert('employees', [founder]);
  const changes = changesBetween({}, founder);
  await logHistory({db, now, me: founder}, [
    {employeeId: founder.id, action: 'created', changes},
  ]);
}

/** For the columns that no form shows, whose change raises no version and is not logged. */
export const storeUnlogged = (
  db: Tx,
  id: string,
  columns: Partial<
    Pick<RecordRow, 'passwordHash' | 'status' | 'acceptedAt' | 'correctedAt'>
  >,
) => db.update('employees').set(columns).where('id', '=', id).execute();

export async function markAccepted(db: Tx, record: RecordRow, now: number) {
  const acceptedAt = record.acceptedAt ?? now;
  await storeUnlogged(db, record.id, {status: 'active', acceptedAt});
  await logHistory({db, now, me: record}, [
    {employeeId: record.id, action: 'invite_accepted'},
  ]);
}
