import {randomUUID} from 'node:crypto';
import type {Store} from '../store';

const WORDS = {
  sqlite: {text: 'text', int: 'integer', clustered: 'strict, without rowid'},
  // Byte order in both, so that sort keys and cursors mean the same.
  postgres: {text: 'text collate "C"', int: 'bigint', clustered: ''},
};

type Words = (typeof WORDS)['sqlite'];

/** A client can choose a record's id, so lists follow a serial. The ids so far give the order. */
const serialFor = (table: string, words: Words) => [
  `alter table "${table}" add serial ${words.text} not null default ''`,
  `update "${table}" set serial = id`,
  // A node of the earlier release that was left running must fail, not store a row out of order.
  ...(words === WORDS.postgres
    ? [`alter table "${table}" alter serial drop default`]
    : []),
];

const requestIndexesOf = (table: string) =>
  Object.entries({
    person: '"employeeId", serial',
    personStatus: '"employeeId", status, serial, id',
    status: 'status, serial, "employeeId"',
  }).flatMap(([name, columns]) => [
    `drop index "${table}_${name}"`,
    `create index "${table}_${name}" on "${table}" ("orgId", ${columns})`,
  ]);

const ownerOfNotices = (kind: string, table: string) =>
  `update notifications set "aboutId" = (select "employeeId" from "${table}" as request
    where request."orgId" = notifications."orgId" and request.id = notifications."refId"
      and request."employeeId" != notifications."employeeId")
  where kind like '${kind}%'`;

function statementsIn(words: Words) {
  const {text, int, clustered} = words;
  return [
    `alter table tokens add "issuedAt" ${int}`,
    `alter table tokens add "spentAt" ${int}`,
    `alter table tokens add replaces ${text}`,
    `alter table codes add "shownTo" ${text}`,
    `create table "setupCodes" (hash ${text} not null primary key) ${clustered}`,
    `create table "uploadTotals" ("orgId" ${text} not null, "ownerId" ${text} not null,
      year ${int} not null, bytes ${int} not null,
      primary key ("orgId", "ownerId", year)) ${clustered}`,

    `alter table organisations add "settingsVersion" ${int} not null default 1`,
    ...['leaveTypes', 'holidays', 'payslips'].map(
      (table) => `alter table "${table}" add version ${int} not null default 1`,
    ),
    ...['leaveTypes', 'leaveRequests', 'corrections'].flatMap((table) =>
      serialFor(table, words),
    ),
    ...['leaveRequests', 'corrections'].flatMap(requestIndexesOf),

    `alter table notifications add "aboutId" ${text}`,
    `alter table notifications add "lastDate" ${text}`,
    `alter table notifications add days ${int}`,
    ownerOfNotices('leave', 'leaveRequests'),
    ownerOfNotices('correction', 'corrections'),
  ];
}

async function giveOfficesIds({execute, dialect}: Store) {
  const [first, second] = dialect === 'sqlite' ? ['?', '?'] : ['$1', '$2'];
  const sql = `update organisations set offices = ${first} where "orgId" = ${second}`;
  const {rows} = await execute(
    {sql: 'select "orgId", offices from organisations'},
    [],
  );
  for (const {orgId, offices} of rows as {orgId: string; offices: string}[]) {
    const withIds = (JSON.parse(offices) as object[]).map((office) => ({
      ...office,
      id: randomUUID(),
    }));
    await execute({sql}, [JSON.stringify(withIds), orgId]);
  }
}

/** What lost replies, stale screens, the first sign-up and upload quotas need on record. */
export async function addGuards(store: Store) {
  for (const sql of statementsIn(WORDS[store.dialect]))
    await store.execute({sql}, []);
  await giveOfficesIds(store);
}
