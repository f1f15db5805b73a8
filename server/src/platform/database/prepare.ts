import type {Compilable} from 'kysely';
import {type Db, Tx} from './scope';
import type {Dialect, Store} from './store';

const SLOT = '\0';
let statementCount = 0;

// Every property of this reads as a marker that names it.
const slots: unknown = new Proxy({}, {get: (_, name) => SLOT + String(name)});

function compileOnce<Params, Row>(
  build: (store: Store, params: Params) => Compilable<Row>,
) {
  const name = `q${++statementCount}`;
  const compiled: Partial<Record<Dialect, ReturnType<typeof compile>>> = {};

  function compile(store: Store) {
    const {sql, parameters} = build(store, slots as Params).compile();
    const keys = parameters.map((value) =>
      typeof value === 'string' && value.startsWith(SLOT)
        ? value.slice(1)
        : undefined,
    );
    return {sql, name, parameters, keys};
  }

  return async (store: Store, params: Params, orgId?: string) => {
    const query = (compiled[store.dialect] ??= compile(store));
    const values = query.keys.map((key, index) => {
      if (key === undefined) return query.parameters[index];
      return key === '$org' ? orgId : params[key as keyof Params];
    });
    return (await store.execute(query, values)).rows as Row[];
  };
}

/**
 * A query for a hot path: built once, then only bound and run. So `build` may
 * pass `params` on as values, but must not branch on them or compute with them.
 * For an update or a delete, it declares its `db` as a `Tx`.
 */
export function prepare<Params extends object, Row, Access extends Db = Db>(
  build: (db: Access, params: Params) => Compilable<Row>,
) {
  const run = compileOnce((store, params: Params) => {
    const idle = {store, lock: () => undefined, broadcasts: []};
    return build(new Tx(idle, `${SLOT}$org`) as Db as Access, params);
  });
  return (db: Access, params: Params) => run(db.store, params, db.orgId);
}

/** As `prepare`, for the few queries that come before the organisation is known. */
export const prepareUnscoped = compileOnce;
