import {
  IMPORT_LIMITS,
  type ImportField,
  type ImportLayout,
  type ImportReport,
  type RowError,
  type RowOutcome,
} from '@hrms/core';
import {sumBy} from 'es-toolkit';
import {changesBetween} from '../records/history';
import {fingerprintOf} from './fingerprint';
import type {Draft} from './plan/draft';
import type {Addition, Plan, Revision} from './plan/plan';

const {listedRows, listedErrors} = IMPORT_LIMITS;

function headerOf({columns}: ImportLayout, field: ImportField | null) {
  const used = (wanted: string | null) =>
    columns.find(({use}) => use === wanted)?.header;
  return used(field) ?? (field === 'name' ? used('firstName') : null) ?? null;
}

export const errorsOf = (layout: ImportLayout, draft: Draft): RowError[] =>
  draft.problems.map(({field, message}) => ({
    row: draft.row,
    column: headerOf(layout, field),
    message,
  }));

function describeAddition({row, record}: Addition): RowOutcome {
  const {name, email, schedule, active} = record;
  const changes = changesBetween({}, record);
  const add = (field: string, to: string) =>
    changes.push({field, from: null, to});
  if (schedule) add('schedule', JSON.stringify(schedule));
  if (!active) add('active', 'false');
  return {row, outcome: 'created', name, email, changes};
}

const describeRevision = ({row, edit, changes}: Revision): RowOutcome => ({
  row,
  outcome: changes.length > 0 ? 'updated' : 'unchanged',
  name: edit.name,
  email: edit.email,
  changes,
});

/** Where the list is cut, changes to someone's access are the ones to keep. */
function weightiestFirst(revised: Revision[]) {
  const touchesAccess = ({before, edit, turn}: Revision) =>
    turn !== undefined || edit.role !== before.role;
  return revised.length <= listedRows
    ? revised
    : [
        ...revised.filter(touchesAccess),
        ...revised.filter((revision) => !touchesAccess(revision)),
      ];
}

/** A new address gets a new invite too (I6, E7). */
const needsInvite = ({before, edit, turn}: Revision) =>
  turn === 'rehire' ||
  (edit.status === 'invited' && edit.email !== before.email);

/** Exact counts, with the first rows of each kind (I1). */
export async function reportOn(
  plan: Plan,
  layout: ImportLayout,
): Promise<ImportReport> {
  const {added, revised, unchanged, failed} = plan;
  return {
    committed: false,
    fingerprint: await fingerprintOf(plan),
    created: added.length,
    updated: revised.length,
    unchanged: unchanged.length,
    failed: failed.length,
    invitable:
      sumBy(added, ({turn}) => +(turn !== 'leave')) +
      sumBy(revised, (revision) => +needsInvite(revision)),
    invited: 0,
    deactivated: sumBy(revised, ({turn}) => +(turn === 'leave')),
    newAdmins:
      sumBy(added, ({record}) => +(record.role === 'admin')) +
      sumBy(
        revised,
        ({before, edit}) => +(edit.role === 'admin' && before.role !== 'admin'),
      ),
    errorCount: sumBy(failed, ({problems}) => problems.length),
    errors: failed
      .slice(0, listedErrors)
      .flatMap((draft) => errorsOf(layout, draft))
      .slice(0, listedErrors),
    rows: [
      ...added.slice(0, listedRows).map(describeAddition),
      ...weightiestFirst(revised).slice(0, listedRows).map(describeRevision),
      ...unchanged.slice(0, listedRows).map(describeRevision),
    ],
    ignoredColumns: layout.columns.flatMap(({header, use}) =>
      use === 'ignore' ? header : [],
    ),
    ...layout,
  };
}
