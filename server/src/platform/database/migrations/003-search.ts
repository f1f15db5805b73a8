import type {Store} from '../store';

const BATCH = 32;

const UNINDEX_OLD = `
  insert into trigrams (trigrams, rowid, words)
    select 'delete', old.entry, old."searchText"
    where old.entry not in (select entry from unindexed);
  delete from unindexed where entry = old.entry;`;
const QUEUE_NEW = 'insert into unindexed values (new.entry);';

/**
 * Triggers keep the index in step with `employees`, whatever writes there. FTS5
 * writes a segment at every savepoint, which costs more than the record itself,
 * so rows enter it in batches; until then, every search checks them directly.
 */
const SQLITE = [
  `create virtual table trigrams using fts5 (words, content = '',
    tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0)`,
  'create table unindexed (entry integer primary key) strict',

  `create trigger employees_added after insert on employees begin ${QUEUE_NEW} end`,
  `create trigger employees_changed after update of "searchText" on employees
    begin ${UNINDEX_OLD} ${QUEUE_NEW} end`,
  `create trigger employees_removed after delete on employees begin ${UNINDEX_OLD} end`,
  `create trigger batch_full after insert on unindexed
    when (select count(*) from unindexed) >= ${BATCH} begin
    insert into trigrams (rowid, words)
      select entry, "searchText" from unindexed cross join employees using (entry);
    delete from unindexed;
  end`,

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
