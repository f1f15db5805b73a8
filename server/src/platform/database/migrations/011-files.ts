import {sql} from 'kysely';
import type {Store} from '../store';
import {createTable} from './define';

const ownerIn = (table: string) =>
  sql`(select "employeeId" from ${sql.table(table)} as request
    where request."orgId" = notifications."orgId" and request.id = notifications."refId"
      and request."employeeId" != notifications."employeeId")`;

/** Upload quotas, payslips' versions, and whom and how many days a notice is about. */
export async function changeFiles(store: Store) {
  await createTable(store, 'uploadTotals', {
    columns: {orgId: 'text', ownerId: 'text', year: 'int', bytes: 'int'},
    key: ['orgId', 'ownerId', 'year'],
    clustered: true,
  });
  const text = sql.raw(
    store.dialect === 'postgres' ? 'text collate "C"' : 'text',
  );
  for (const statement of [
    sql`alter table payslips add version integer not null default 1`,
    sql`alter table notifications add "aboutId" ${text}`,
    sql`alter table notifications add "lastDate" ${text}`,
    sql`alter table notifications add days integer`,
    sql`update notifications set "aboutId" = ${ownerIn('leaveRequests')} where kind like 'leave%'`,
    sql`update notifications set "aboutId" = ${ownerIn('corrections')} where kind like 'correction%'`,
  ]) {
    await statement.execute(store.kysely);
  }
}
