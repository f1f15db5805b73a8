import {beforeAll, describe, expect, inject, test} from 'vitest';
import {attendanceHandlers} from '../../src/attendance/routes.ts';
import {readCounts} from '../../src/home/counts.ts';
import {leaveHandlers} from '../../src/leave/routes.ts';
import {Db} from '../../src/platform/database/scope.ts';
import {Store} from '../../src/platform/database/store.ts';
import {foundTeam} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer();
const {listPendingDays, listPendingCorrections} = attendanceHandlers;
const {listPendingLeave} = leaveHandlers;
const JOBS = {
  listPendingDays,
  listPendingCorrections,
  listPendingLeave,
  readCounts,
};

const RECORDS = /^(SEARCH|SCAN) (days|corrections|leaveRequests) /;
const BY_PERSON_OR_ID = /\(orgId=\? AND (employeeId|id)=\?/;
// The two indexes of days hold only the undecided ones.
const ONLY_PENDING = /INDEX days_(queue|undecided) |status=\?/;

// PostgreSQL plans by the size of a table, so an empty one shows nothing.
describe.skipIf(inject('postgresUrl'))('what waits for a decision', () => {
  let admin, manager;
  beforeAll(async () => {
    const team = await foundTeam(server);
    admin = await team.admin.ok.get('/me');
    manager = await team.manager.ok.get('/me');
  });

  /** The steps by which SQLite would run a job's statements. */
  async function planOf(job, me, query) {
    const {execute} = server.database.reader;
    const steps = [];
    const store = new Store('sqlite', async ({sql}, values) => {
      const {rows} = await execute({sql: `explain query plan ${sql}`}, values);
      steps.push(...rows.map(({detail}) => detail));
      return execute({sql}, values);
    });
    const call = {db: new Db(store, me.orgId), me, now: Date.now()};
    await JOBS[job](call, {query: {limit: 50, ...query}});
    const reads = steps.filter((step) => RECORDS.test(step));
    expect(reads).not.toEqual([]);
    return {steps, reads};
  }

  test.each(Object.keys(JOBS))(
    '%s passes no decided row for an admin, and sorts none',
    async (job) => {
      const {steps, reads} = await planOf(job, admin);
      expect(reads.filter((step) => !ONLY_PENDING.test(step))).toEqual([]);
      expect(steps.join()).not.toContain('TEMP B-TREE');
    },
  );

  test.each([
    ...Object.keys(JOBS).map((job) => [job, 'manager']),
    ...Object.keys(JOBS)
      .filter((job) => job !== 'readCounts')
      .map((job) => [job, 'admin']),
  ])("%s passes only one team's rows for its %s", async (job, role) => {
    const {steps, reads} = await (role === 'admin'
      ? planOf(job, admin, {managerId: manager.id})
      : planOf(job, manager));
    expect(reads.filter((step) => !BY_PERSON_OR_ID.test(step))).toEqual([]);
    expect(steps.join()).toContain('INDEX employees_manager');
  });
});
