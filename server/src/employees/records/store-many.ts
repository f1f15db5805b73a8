import {groupBy} from 'es-toolkit';
import type {Tx} from '../../platform/database/scope';
import {type Author, changesBetween, logHistory} from './history';
import type {RecordRow} from './record';
import {changedColumns} from './store';

export interface Edited {
  before: RecordRow;
  after: RecordRow;
}

/** One statement for rows that set the same columns. Each row is its id, then its values. */
function updateAlike({store, orgId}: Tx, columns: string[], rows: unknown[][]) {
  let position = 0;
  const mark = () => (store.dialect === 'sqlite' ? '?' : `$${++position}`);
  const tuples = rows.map((row) => `(${row.map(mark).join()})`);
  const settings = columns.map((column, index) => {
    const type = column === 'codeNumber' ? 'bigint' : 'text';
    return `"${column}" = cast(edits.column${index + 2} as ${type}),`;
  });
  const sql = `with edits as (values ${tuples.join()})
    update employees set ${settings.join('')} version = version + 1 from edits
    where "orgId" = ${mark()} and id = edits.column1
      and id in (select column1 from edits)`;
  return store.execute({sql}, [...rows.flat(), orgId]);
}

/** As `storeChange`, for a few hundred edits at once: statements cost more than rows. */
export async function storeEdits(scope: Author, edits: Edited[]) {
  const updates = edits.map(({before, after}) => ({
    id: before.id,
    columns: changedColumns(before, after),
  }));
  const groups = groupBy(updates, ({columns}) => Object.keys(columns).join());
  for (const [names, alike] of Object.entries(groups)) {
    const rows = alike.map(({id, columns}) => [id, ...Object.values(columns)]);
    await updateAlike(scope.db, names.split(','), rows);
  }
  await logHistory(
    scope,
    edits.map(({before, after}) => ({
      employeeId: before.id,
      action: 'updated',
      changes: changesBetween(before, after),
    })),
  );
}
