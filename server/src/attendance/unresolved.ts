import {monthRange} from '@hrms/core';
import {type Expression, type SqlBool, sql} from 'kysely';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {pendingCorrections} from './pending';
import {datedRowsOf, inBatches, overseenPeople} from './workforce';

const PEOPLE_PER_BATCH = 250;

/** The pending requests about these rows' dates, each with its owner. */
export const readOpenRequests = async (db: Db, rows: Expression<SqlBool>) => ({
  corrections: await pendingCorrections(db)
    .select('employeeId')
    .where(rows)
    .execute(),
  leave: await db
    .from('leaveDays')
    .select(['employeeId', 'requestId'])
    .distinct()
    .where('approved', '=', 0)
    .where(rows)
    .execute(),
});

const countWhere = (condition: Expression<unknown>) =>
  sql<number>`count(*) filter (where ${condition})`;

/** P15: what payroll should know before it takes a month's timesheet. */
export async function getUnresolved(context: Context, month: string) {
  const {db, now} = context;
  const total = {
    pendingDays: 0,
    rejectedDays: 0,
    incompleteDays: 0,
    openCorrections: 0,
    openLeave: 0,
  };
  const everyone = overseenPeople(context);
  for await (const people of inBatches(everyone, PEOPLE_PER_BATCH)) {
    const rows = datedRowsOf(db, people, monthRange(month));
    const days = await db
      .from('days')
      .select([
        countWhere(sql`decision is null and "closesAt" <= ${now}`).as(
          'pending',
        ),
        countWhere(sql`decision = 'rejected'`).as('rejected'),
        countWhere(sql`"incompleteAt" <= ${now}`).as('incomplete'),
      ])
      .where(rows)
      .executeTakeFirstOrThrow();
    const open = await readOpenRequests(db, rows);
    total.pendingDays += days.pending;
    total.rejectedDays += days.rejected;
    total.incompleteDays += days.incomplete;
    total.openCorrections += open.corrections.length;
    total.openLeave += open.leave.length;
  }
  return total;
}
