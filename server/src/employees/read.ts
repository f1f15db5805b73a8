import {isoInstant, managersAbove} from '@hrms/core';
import {pick} from 'es-toolkit';
import {visiblePerson} from '../platform/access';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {fromJson} from '../platform/database/tables/columns';
import {type PageQuery, countRows, readPage} from '../platform/paging';
import {found} from '../platform/refusal';
import {findRecord, showEmployee} from './record';
import {isReferredTo} from './remove';
import {nextFreeCode} from './unique';
import {currentReports, loadChains} from './workforce';

const MAX_SUGGESTIONS = 500;

export async function getEmployee(context: Context, id: string) {
  const {db} = context;
  await visiblePerson(context, id);
  const record = found(await findRecord(db, id));
  const above = await loadChains(db, record.managerId);
  return {
    ...showEmployee(context, record),
    managers: managersAbove(above, record).map((manager) =>
      pick(manager, ['id', 'name', 'code']),
    ),
    reportCount: await countRows(currentReports(db, id)),
    deletable: record.acceptedAt === null && !(await isReferredTo(db, id)),
  };
}

export async function listHistory(
  context: Context,
  id: string,
  page: PageQuery,
) {
  await visiblePerson(context, id);
  const entries = context.db
    .from('history')
    .select(['id', 'at', 'actorId', 'action', 'changes'])
    .select(({selectFrom}) =>
      selectFrom('employees as actor')
        .select('actor.name')
        .whereRef('actor.orgId', '=', 'history.orgId')
        .whereRef('actor.id', '=', 'history.actorId')
        .as('actorName'),
    )
    .where('employeeId', '=', id);
  const {rows, nextCursor} = await readPage(entries, page, {
    by: ['history.id'],
    keyOf: (entry) => [entry.id],
    direction: 'desc',
  });
  const items = rows.map((entry) => ({
    ...entry,
    at: isoInstant(entry.at),
    changes: fromJson(entry.changes),
  }));
  return {items, nextCursor};
}

/** E3: the values in use, the most common first. */
async function valuesInUse(db: Db, column: 'department' | 'jobTitle') {
  const rows = await db
    .from('employees')
    .select(({ref}) => ref(column).$notNull().as('value'))
    .where(column, 'is not', null)
    .groupBy(column)
    .orderBy(({fn}) => fn.countAll(), 'desc')
    .orderBy(column)
    .limit(MAX_SUGGESTIONS)
    .execute();
  return rows.map(({value}) => value);
}

export const getSuggestions = async ({db}: Context) => ({
  nextCode: await nextFreeCode(db),
  departments: await valuesInUse(db, 'department'),
  jobTitles: await valuesInUse(db, 'jobTitle'),
});
