import {buffer} from 'node:stream/consumers';
import {parse} from 'csv-parse/sync';
import readXlsx from 'read-excel-file/node';
import {afterEach, beforeAll, expect, test, vi} from 'vitest';
import {apply, workforce} from '../import/support.js';
import {addEmployee, foundCompany} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer();
const TIMESHEET = '/attendance-days/export?month=2027-03';
let admin, movers;

beforeAll(async () => {
  server.setClock('2027-03-31T08:00:00Z');
  admin = await foundCompany(server);
  await apply(admin, workforce(2100));
  movers = [
    await addEmployee(admin, {name: 'Aaron First', joinDate: '2027-03-31'}),
    await addEmployee(admin, {name: 'Zoe Last', joinDate: '2027-03-31'}),
  ];
});
afterEach(() => vi.restoreAllMocks());

async function swapNames() {
  const [one, other] = movers;
  const rename = ({id, version}, {name}) =>
    admin.ok.put(`/employees/${id}`, {version, name});
  movers = [await rename(one, other), await rename(other, one)];
}

/** Runs `meanwhile` before a snapshot's second page of people, and counts the snapshots. */
function interruptExport(meanwhile) {
  const {snapshot} = server.database;
  const seen = {interrupted: 0, open: 0};
  vi.spyOn(server.database, 'snapshot').mockImplementation(async (job) => {
    seen.open++;
    await snapshot((read, store) => {
      const {execute} = store;
      let pages = 0;
      store.execute = async (statement, values) => {
        if (/order by "(sort|hit)Key"/.test(statement.sql) && ++pages === 2) {
          seen.interrupted++;
          await meanwhile();
        }
        return execute(statement, values);
      };
      return job(read, store);
    }).finally(() => seen.open--);
  });
  return seen;
}

const download = (path, signal) =>
  fetch(server.url + path, {
    headers: {authorization: `Bearer ${admin.accessToken}`},
    signal,
  });

test.each([
  '/employees/export?format=csv',
  '/employees/export?format=xlsx',
  `${TIMESHEET}&format=csv`,
  `${TIMESHEET}&format=xlsx`,
  `${TIMESHEET}&detail=true`,
])(
  'S2 %s has each person once, though names change meanwhile',
  async (path) => {
    const expected = movers.map(({code, name}) => [code, name]);
    const seen = interruptExport(swapNames);
    const file = await admin.ok.get(path);
    const rows = path.endsWith('xlsx')
      ? (await readXlsx(file))[0].data
      : parse(file, {bom: true});
    for (const [code, name] of expected) {
      expect(rows.filter((row) => row.includes(code))).toEqual([
        expect.arrayContaining([name]),
      ]);
    }
    await expect.poll(() => seen).toEqual({interrupted: 1, open: 0});
  },
);

test('the snapshot is let go when the reader leaves', async () => {
  for (const format of ['csv', 'xlsx']) {
    const reader = new AbortController();
    const seen = interruptExport(() => reader.abort());
    await expect(
      download(`${TIMESHEET}&format=${format}`, reader.signal).then(({body}) =>
        buffer(body),
      ),
    ).rejects.toThrow(/aborted/);
    await expect.poll(() => seen).toEqual({interrupted: 1, open: 0});
    vi.restoreAllMocks();
  }
});

test('an export that fails midway never looks whole, and lets its snapshot go', async () => {
  const seen = interruptExport(() => Promise.reject(new Error('A bad disk')));
  await expect(
    download(TIMESHEET).then(({body}) => buffer(body)),
  ).rejects.toThrow(/terminated|fetch failed/);
  expect((await download(`${TIMESHEET}&format=xlsx`)).status).toBe(500);
  await expect.poll(() => seen).toEqual({interrupted: 2, open: 0});
});
