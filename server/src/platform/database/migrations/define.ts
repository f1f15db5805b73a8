import type {Store} from '../store';

const COLUMN_TYPES = {
  // Byte order in both, so that sort keys and cursors mean the same.
  sqlite: {text: 'text', int: 'integer', real: 'real', blob: 'blob'},
  postgres: {
    text: 'text collate "C"',
    int: 'bigint',
    real: 'double precision',
    blob: 'bytea',
  },
};

type ColumnType = keyof typeof COLUMN_TYPES.sqlite;

type Indexes = Record<string, {on: string[]; unique?: boolean; where?: string}>;

interface TableDefinition {
  /** A `?` allows null. */
  columns: Record<string, ColumnType | `${ColumnType}?`>;
  key: string[];
  /** Stores small rows in key order on SQLite, in place of a second index. */
  clustered?: boolean;
  /** A column in which SQLite numbers the rows for good. Null on PostgreSQL. */
  rowNumber?: string;
  indexes?: Indexes;
}

const quoted = (names: string[]) => `"${names.join('", "')}"`;

/** Creates a table in either dialect. An `employeeId` column is a foreign key. */
export async function createTable(
  store: Store,
  table: string,
  {columns, key, clustered, rowNumber, indexes = {}}: TableDefinition,
) {
  const types = COLUMN_TYPES[store.dialect];
  const parts = Object.entries(columns).map(([name, type]) => {
    const sqlType = types[type.replace('?', '') as ColumnType];
    return `"${name}" ${sqlType}${type.endsWith('?') ? '' : ' not null'}`;
  });
  const numbered = rowNumber && store.dialect === 'sqlite';
  if (numbered) parts.push(`primary key ("${rowNumber}")`);
  parts.push(`${numbered ? 'unique' : 'primary key'} (${quoted(key)})`);
  if ('employeeId' in columns) {
    parts.push(
      'foreign key ("orgId", "employeeId") references employees ("orgId", id)',
    );
  }
  const options =
    store.dialect === 'sqlite'
      ? `strict${clustered ? ', without rowid' : ''}`
      : '';
  await store.execute(
    {sql: `create table "${table}" (${parts.join(', ')}) ${options}`},
    [],
  );
  await createIndexes(store, table, indexes);
}

export async function createIndexes(
  store: Store,
  table: string,
  indexes: Indexes,
) {
  for (const [name, {on, unique, where}] of Object.entries(indexes)) {
    const sql = `create ${unique ? 'unique ' : ''}index "${table}_${name}" on "${table}" (${quoted(on)})`;
    await store.execute({sql: where ? `${sql} where ${where}` : sql}, []);
  }
}

export const requestColumns = {
  orgId: 'text',
  id: 'text',
  employeeId: 'text',
  requestedBy: 'text',
  reason: 'text',
  status: 'text',
  decidedBy: 'text?',
  decidedAt: 'int?',
  comment: 'text?',
  createdAt: 'int',
} as const;
