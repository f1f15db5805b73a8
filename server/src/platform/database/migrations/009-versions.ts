import {randomUUID} from 'node:crypto';
import type {Store} from '../store';
import {fromJson, toJson} from '../tables/columns';
import {createIndexes} from './define';

const run = (store: Store, sql: string) => store.execute({sql}, []);

async function addVersionColumns(store: Store) {
  const int = store.dialect === 'sqlite' ? 'integer' : 'bigint';
  const columns = {
    organisations: 'settingsVersion',
    leaveTypes: 'version',
    holidays: 'version',
  };
  for (const [table, column] of Object.entries(columns)) {
    await run(
      store,
      `alter table "${table}" add "${column}" ${int} not null default 1`,
    );
  }
}

/** The ids stored so far are the server's own, so they give the order. */
async function addSerials(store: Store, table: string) {
  const text = store.dialect === 'sqlite' ? 'text' : 'text collate "C"';
  await run(
    store,
    `alter table "${table}" add serial ${text} not null default ''`,
  );
  await run(store, `update "${table}" set serial = id`);
}

async function orderRequestsBySerial(store: Store, table: string) {
  const indexes = {
    person: {on: ['orgId', 'employeeId', 'serial']},
    personStatus: {on: ['orgId', 'employeeId', 'status', 'serial', 'id']},
    status: {on: ['orgId', 'status', 'serial', 'employeeId']},
  };
  for (const name of Object.keys(indexes))
    await run(store, `drop index "${table}_${name}"`);
  await addSerials(store, table);
  await createIndexes(store, table, indexes);
}

async function giveOfficesIds({kysely}: Store) {
  const organisations = await kysely
    .selectFrom('organisations')
    .select(['orgId', 'offices'])
    .execute();
  for (const {orgId, offices} of organisations) {
    const withIds = fromJson(offices).map((office) => ({
      ...office,
      id: randomUUID(),
    }));
    await kysely
      .updateTable('organisations')
      .set({offices: toJson(withIds)})
      .where('orgId', '=', orgId)
      .execute();
  }
}

/** What edits need to carry a version, and creates an id made by the client. */
export async function addVersions(store: Store) {
  await addVersionColumns(store);
  await addSerials(store, 'leaveTypes');
  await orderRequestsBySerial(store, 'leaveRequests');
  await orderRequestsBySerial(store, 'corrections');
  await giveOfficesIds(store);
}
