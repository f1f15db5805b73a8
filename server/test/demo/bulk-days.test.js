import {sortBy} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {fillDemo} from '../../src/demo/fill.ts';
import {openDatabase} from '../../src/platform/database/open.ts';
import {Db} from '../../src/platform/database/scope.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {emptyStorage} from '../support/storage.js';

/** The stored days, without the ids that the server makes. */
async function storedDays({inBulk}) {
  const {env, remove} = await emptyStorage();
  onTestFinished(remove);
  const database = await openDatabase(readSettings(env));
  onTestFinished(() => database.close());
  // Twelve people include a night shift, and the clocks change in these two months.
  const wishes = {seed: 3, employees: 12, now: Date.parse('2027-04-14T11:00Z')};
  const {company, staff} = await fillDemo(database, {...wishes, inBulk});
  const codes = new Map(staff.map(({row}) => [row.id, row.code]));
  const rows = await new Db(database.reader, company.org.id)
    .from('days')
    .selectAll()
    .execute();
  const days = rows.map((row) => ({
    ...row,
    employeeId: codes.get(row.employeeId),
    decidedBy: codes.get(row.decidedBy),
    punches: JSON.parse(row.punches).map((punch) => punch.slice(1)),
  }));
  return sortBy(days, ['employeeId', 'date']);
}

test('days that are stored in bulk are those that punches and decisions store', async () => {
  const punched = await storedDays({inBulk: false});
  expect(punched.length).toBeGreaterThan(300);
  expect(await storedDays({inBulk: true})).toEqual(punched);
}, 120_000);
