import type {Store} from '../store';

const COPIED = [
  'orgId',
  'id',
  'sortKey',
  'searchText',
  'role',
  'status',
  'managerId',
  'department',
].map((column) => `"${column}"`);

const NEW_VALUES = COPIED.map((column) => `new.${column}`).join();
const OLD_ENTRY = 'id = old.id and "orgId" = old."orgId"';

const index = (entry: string) =>
  `insert into "searchTrigrams" (rowid, "searchText") values (${entry}, new."searchText");`;
const UNINDEX = `insert into "searchTrigrams" ("searchTrigrams", rowid, "searchText")
  values ('delete', old.entry, old."searchText");`;

/**
 * FTS5 needs a number for each row, and VACUUM may renumber those of `employees`.
 * So triggers keep a narrow copy with a number of its own, which also lets a
 * search filter, count and sort without reading whole records.
 */
const SQLITE = [
  `create table "searchEntries" (entry integer primary key,
    ${COPIED.map((column) => `${column} text`).join()}, unique (id, "orgId")) strict`,
  `create virtual table "searchTrigrams" using fts5 ("searchText", content = '',
    tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0)`,

  `create trigger employees_added after insert on employees begin
    insert into "searchEntries" (${COPIED.join()}) values (${NEW_VALUES}); end`,
  `create trigger employees_changed after update of ${COPIED.join()} on employees begin
    update "searchEntries" set (${COPIED.join()}) = (${NEW_VALUES}) where ${OLD_ENTRY}; end`,
  `create trigger employees_removed after delete on employees begin
    delete from "searchEntries" where ${OLD_ENTRY}; end`,

  `create trigger entries_added after insert on "searchEntries" begin ${index('new.entry')} end`,
  `create trigger entries_changed after update on "searchEntries"
    when old."searchText" != new."searchText" begin ${UNINDEX} ${index('new.entry')} end`,
  `create trigger entries_removed after delete on "searchEntries" begin ${UNINDEX} end`,

  // A word too short for a trigram is looked for in this index alone.
  'drop index employees_name',
  `create index employees_name on employees
    ("orgId", "sortKey", id, "searchText", status, role, department)`,
];

/** Without the extension, or the right to create it, a search reads every record. */
const POSTGRES = [
  `do $$ begin
    create extension if not exists pg_trgm;
    create index employees_search on employees using gin ("searchText" gin_trgm_ops)
      with (gin_pending_list_limit = 128);
  exception when insufficient_privilege or feature_not_supported
    or undefined_file or undefined_object then null;
  end $$`,
];

export async function createSearchIndex(store: Store) {
  for (const sql of store.dialect === 'sqlite' ? SQLITE : POSTGRES) {
    await store.execute({sql}, []);
  }
}
