import {
  checkManaging,
  isoInstant,
  managersAbove,
  may,
  recordActions,
} from '@hrms/core';
import {pick, sortBy} from 'es-toolkit';
import {requireAccess} from '../../platform/access';
import type {Context} from '../../platform/context';
import {prepare} from '../../platform/database/prepare';
import {fromJson} from '../../platform/database/tables/columns';
import {type PageQuery, countRows, readPage} from '../../platform/paging';
import {found} from '../../platform/refusal';
import {currentReports, loadChains} from './hierarchy';
import {type RecordRow, findRecord, showEmployee} from './record';
import {isReferredTo} from './remove';
import {nextFreeCode} from './unique';

const MAX_SUGGESTIONS = 500;

/** Undefined where the reports go to the leaver's own manager, as they do if the chosen one cannot take them (E9). */
async function successorOf({db, me}: Context, record: RecordRow) {
  if (!record.handover || !may(me, 'employee.manage', record)) return undefined;
  const {reassignTo} = fromJson(record.handover);
  if (typeof reassignTo !== 'string') return reassignTo;
  const chosen = await findRecord(db, reassignTo);
  return chosen && !checkManaging(chosen, 'reassignTo')
    ? pick(chosen, ['id', 'name', 'code'])
    : undefined;
}

export async function getEmployee(context: Context, id: string) {
  const {db} = context;
  await requireAccess(context, 'employee.read', {employeeId: id});
  const record = found(await findRecord(db, id));
  const above = await loadChains(db, record.managerId);
  const deletable =
    record.acceptedAt === null && !(await isReferredTo(context, id));
  return {
    ...showEmployee(context, record),
    successor: await successorOf(context, record),
    managers: managersAbove(above, record).map((manager) =>
      pick(manager, ['id', 'name', 'code']),
    ),
    reportCount: await countRows(currentReports(db, id)),
    deletable,
    actions: recordActions(context.me, record, deletable),
  };
}

export async function listHistory(
  context: Context,
  id: string,
  page: PageQuery,
) {
  await requireAccess(context, 'employee.manage', {employeeId: id});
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

const selectGroups = prepare((db) =>
  db
    .from('employees')
    .select(['department', 'jobTitle'])
    .select(({fn}) => fn.countAll<number>().as('size'))
    .groupBy(['department', 'jobTitle']),
);

type Groups = Awaited<ReturnType<typeof selectGroups>>;

/** The values in use, the most common first (E3). */
function valuesInUse(groups: Groups, column: 'department' | 'jobTitle') {
  const sizes = new Map<string, number>();
  for (const {[column]: value, size} of groups) {
    if (value !== null) sizes.set(value, size + (sizes.get(value) ?? 0));
  }
  return sortBy([...sizes], [([, size]) => -size, ([value]) => value])
    .slice(0, MAX_SUGGESTIONS)
    .map(([value]) => value);
}

export async function getSuggestions({db}: Context) {
  const groups = await selectGroups(db, {});
  return {
    nextCode: await nextFreeCode(db),
    departments: valuesInUse(groups, 'department'),
    jobTitles: valuesInUse(groups, 'jobTitle'),
  };
}
