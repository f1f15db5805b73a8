import {setImmediate} from 'node:timers/promises';
import {type Period, monthRange} from '@hrms/core';
import {type Expression, type SqlBool, sql} from 'kysely';
import {pendingLeaveDays} from '../../leave';
import {overseesEveryone} from '../../platform/access';
import type {Context} from '../../platform/context';
import type {Db} from '../../platform/database/scope';
import {pendingRequests} from '../../requests';
import {CORRECTION} from '../corrections/read';
import {datedRowsOf, inBatches, overseenPeople} from '../days/workforce';

const PEOPLE_PER_BATCH = 250;
const PEOPLE_PER_RUN = 1000;
const BEYOND_IDS = '~';

// Word for word the condition of its index.
const TROUBLED = sql<SqlBool>`(decision = 'rejected' or (decision = 'approved' and "incompleteAt" is not null))`;

/** The pending requests about these rows' dates, each with its owner. */
export const readOpenRequests = async (db: Db, rows: Expression<SqlBool>) => ({
  corrections: await pendingRequests(db, CORRECTION)
    .select('employeeId')
    .where(rows)
    .execute(),
  leave: await pendingLeaveDays(db)
    .select(['employeeId', 'requestId'])
    .distinct()
    .where(rows)
    .execute(),
});

const countWhere = (condition: Expression<unknown>) =>
  sql<number>`count(*) filter (where ${condition})`;

/** Everyone's rows in these dates, by runs of ids, which the indexes hold in order. */
async function* rowsOfEveryone({db}: Context, {from, to}: Period) {
  for (let after = ''; after !== BEYOND_IDS; await setImmediate()) {
    const edge = await db
      .from('employees')
      .select('id')
      .where('id', '>', after)
      .orderBy('id')
      .limit(1)
      .offset(PEOPLE_PER_RUN)
      .executeTakeFirst();
    const last = edge?.id ?? BEYOND_IDS;
    yield sql<SqlBool>`"employeeId" > ${after} and "employeeId" <= ${last}
      and date between ${from} and ${to}`;
    after = last;
  }
}

async function* rowsOfTeam(context: Context, dates: Period) {
  for await (const people of inBatches(
    overseenPeople(context),
    PEOPLE_PER_BATCH,
  ))
    yield datedRowsOf(context.db, people, dates);
}

/** What payroll should know before it takes a month's timesheet (P15). */
export async function getUnresolved(context: Context, month: string) {
  const {db, now} = context;
  const partsOf = overseesEveryone(context.me) ? rowsOfEveryone : rowsOfTeam;
  const total = {
    pendingDays: 0,
    rejectedDays: 0,
    incompleteDays: 0,
    openCorrections: 0,
    openLeave: 0,
  };
  const counts = db
    .from('days')
    .select(countWhere(sql`"incompleteAt" <= ${now}`).as('incomplete'));
  for await (const rows of partsOf(context, monthRange(month))) {
    const undecided = await counts
      .select(countWhere(sql`"closesAt" <= ${now}`).as('pending'))
      .where('decision', 'is', null)
      .where(rows)
      .executeTakeFirstOrThrow();
    const decided = await counts
      .select(countWhere(sql`decision = 'rejected'`).as('rejected'))
      .where(TROUBLED)
      .where(rows)
      .executeTakeFirstOrThrow();
    const open = await readOpenRequests(db, rows);
    total.pendingDays += undecided.pending;
    total.rejectedDays += decided.rejected;
    total.incompleteDays += undecided.incomplete + decided.incomplete;
    total.openCorrections += open.corrections.length;
    total.openLeave += open.leave.length;
  }
  return total;
}
