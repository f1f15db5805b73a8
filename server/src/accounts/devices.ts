import type {WriteContext} from '../platform/context';

/** One token per sign-in, so that it goes when the sign-in does (A7). */
export async function addDevice(
  {db, me, signInId}: WriteContext,
  token: string,
) {
  await db.lockEmployee(me.id);
  await db
    .delete('devices')
    .where('employeeId', '=', me.id)
    .where('signInId', '=', signInId)
    .execute();
  await db.insert('devices', [{employeeId: me.id, signInId, token}]);
}

export const removeDevice = ({db, me}: WriteContext, token: string) =>
  db
    .delete('devices')
    .where('employeeId', '=', me.id)
    .where('token', '=', token)
    .execute();
