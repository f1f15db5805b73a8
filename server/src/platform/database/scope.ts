import {setImmediate} from 'node:timers/promises';
import type {LiveMessage} from '@hrms/core';
import {chunk} from 'es-toolkit';
import {
  type DeleteQueryBuilder,
  type DeleteResult,
  type Insertable,
  type SelectQueryBuilder,
  type UpdateQueryBuilder,
  type UpdateResult,
  sql,
} from 'kysely';
import {insertRows} from './insert';
import type {OwnedTable, Schema} from './schema';
import type {Broadcast, Store, Transaction} from './store';

const ROWS_PER_INSERT = 200;

export type NewRow<Table extends OwnedTable> = Omit<
  Insertable<Schema[Table]>,
  'orgId'
>;

/**
 * One organisation's rows: the one place that scopes a query. Joined tables are
 * tied to the first with `orgId`, as in `onRef('b.orgId', '=', 'a.orgId')`.
 *
 * Kysely cannot type a builder for a table that is itself generic, hence the casts.
 */
export class Db {
  constructor(
    readonly store: Store,
    readonly orgId: string,
  ) {}

  protected owned(table: OwnedTable) {
    return sql<boolean>`${sql.ref(`${table}.orgId`)} = ${this.orgId}`;
  }

  from<Table extends OwnedTable>(table: Table) {
    const query: unknown = this.store.kysely
      .selectFrom(table as 'employees')
      .where(this.owned(table));
    return query as SelectQueryBuilder<Schema, Table, object>;
  }
}

/** One organisation's rows, inside a write. */
export class Tx extends Db {
  constructor(
    readonly transaction: Transaction,
    orgId: string,
  ) {
    super(transaction.store, orgId);
  }

  update<Table extends OwnedTable>(table: Table) {
    const query: unknown = this.store.kysely
      .updateTable(table as 'employees')
      .where(this.owned(table));
    return query as UpdateQueryBuilder<Schema, Table, Table, UpdateResult>;
  }

  delete<Table extends OwnedTable>(table: Table) {
    const query: unknown = this.store.kysely
      .deleteFrom(table as 'employees')
      .where(this.owned(table));
    return query as DeleteQueryBuilder<Schema, Table, DeleteResult>;
  }

  /** Any number of rows. Many let reads run in between. */
  async insert<Table extends OwnedTable>(table: Table, rows: NewRow<Table>[]) {
    for (const part of chunk(rows, ROWS_PER_INSERT)) {
      await insertRows(this.store, table, part, {orgId: this.orgId});
      if (rows.length > ROWS_PER_INSERT) await setImmediate();
    }
  }

  /** For changes that must see the whole workforce or its settings hold still. */
  lockOrganisation(mode?: 'shared') {
    return this.transaction.lock(this.orgId, mode);
  }

  /** For one person's punches, days, requests and sign-ins. Take it second. */
  lockEmployee(employeeId: string) {
    return this.transaction.lock(`${this.orgId}/${employeeId}`);
  }

  /** For a write that relies on a person's record, which an import changes under the organisation's lock alone. */
  async lockPerson(employeeId: string) {
    await this.lockOrganisation('shared');
    await this.lockEmployee(employeeId);
  }

  /** For a value that must be unique, until the row that holds it is committed. */
  lockValue(value: string) {
    return this.transaction.lock(`${this.orgId}=${value}`);
  }

  /** As `lockValue`, but says no in place of waiting. */
  async tryLockValue(value: string) {
    const busy = await this.transaction.lock(`${this.orgId}=${value}`, 'try');
    return !busy?.changes;
  }

  /** Tells open apps, after the commit, that something has changed. */
  publish(to: Broadcast['to'], kind: LiveMessage['kind'], refId: string) {
    this.transaction.broadcasts.push({orgId: this.orgId, to, kind, refId});
  }
}
