import type {Schema} from './schema';
import type {Dialect, Store} from './store';

function insertSql(
  dialect: Dialect,
  table: string,
  columns: string[],
  rowCount: number,
) {
  let position = 0;
  const mark = () => (dialect === 'sqlite' ? '?' : `$${++position}`);
  const tuples = Array.from(
    {length: rowCount},
    () => `(${columns.map(mark).join()})`,
  );
  return `insert into "${table}" ("${columns.join('","')}") values ${tuples.join()}`;
}

const FIRST_ANALYSIS = 400;
const growth = new WeakMap<Store, {added: number; analyseAt: number}>();

/**
 * PostgreSQL keeps the plans that it made while the table was small, the foreign
 * keys' too, and those read every employee. So a transaction that adds many
 * people has the table measured again, each time that their number quadruples.
 */
async function followGrowth(store: Store, count: number) {
  const state = growth.get(store) ?? {added: 0, analyseAt: FIRST_ANALYSIS};
  growth.set(store, state);
  state.added += count;
  if (state.added < state.analyseAt) return;
  state.analyseAt = state.added * 4;
  await store.execute({sql: 'analyze (skip_locked) employees'}, []);
}

/**
 * Inserts rows, each with the `shared` values added. A column that only some have is
 * null in the others. A query builder would take longer than the insert itself.
 */
export async function insertRows(
  store: Store,
  table: keyof Schema,
  rows: object[],
  shared: object = {},
) {
  const named = new Set<string>();
  for (const row of rows) for (const column in row) named.add(column);
  const own = [...named].filter((column) => !(column in shared));
  const columns = [...Object.keys(shared), ...own];
  const sql = insertSql(store.dialect, table, columns, rows.length);
  const sharedValues = Object.values(shared);
  const values: unknown[] = [];
  for (const row of rows as Record<string, unknown>[]) {
    values.push(...sharedValues);
    for (const column of own) values.push(row[column] ?? null);
  }
  await store.execute({sql}, values);
  if (store.dialect === 'postgres' && table === 'employees')
    await followGrowth(store, rows.length);
}
