import type {Schema} from './schema';
import type {Store} from './store';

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
  shared: Record<string, unknown> = {},
) {
  const named = new Set(Object.keys(shared));
  for (const row of rows) for (const column in row) named.add(column);
  const columns = [...named];
  const values: unknown[] = [];
  function bind(value: unknown) {
    values.push(value ?? null);
    return store.dialect === 'sqlite' ? '?' : `$${values.length}`;
  }
  const tuples = (rows as (typeof shared)[]).map((row) =>
    columns.map((column) => bind(shared[column] ?? row[column])).join(),
  );
  const sql = `insert into "${table}" ("${columns.join('","')}") values (${tuples.join('),(')})`;
  await store.execute({sql}, values);
  if (store.dialect === 'postgres' && table === 'employees')
    await followGrowth(store, rows.length);
}
