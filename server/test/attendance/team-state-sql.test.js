import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addDays,
  placePunch,
  utcDate,
  withPunch,
  workDateAt,
} from '@hrms/core';
import {countBy, omitBy} from 'es-toolkit';
import fc from 'fast-check';
import {beforeAll, expect, inject, test} from 'vitest';
import {devicePunch, toDayRow} from '../../src/attendance/days/day-row.ts';
import {overseenStaff} from '../../src/attendance/days/workforce.ts';
import {countTeam} from '../../src/attendance/team/team-counts.ts';
import {punchedAt} from '../../src/attendance/team/team-state-sql.ts';
import {readStandings} from '../../src/attendance/team/team-states.ts';
import {DEMO_PASSWORD, fillDemo} from '../../src/demo/fill.ts';
import {SIGN_INS} from '../../src/demo/staff.ts';
import {createAuthenticator} from '../../src/platform/authenticate.ts';
import {Db, Tx} from '../../src/platform/database/scope.ts';
import {Store} from '../../src/platform/database/store.ts';
import {useServer} from '../support/server.js';

const server = useServer();
const START = Date.parse('2027-03-11T00:00:00Z');
const PEOPLE = 100;
let admin, ids;

// The demo's leave and holidays stay. Each run makes its own employments and punches.
beforeAll(async () => {
  server.setClock(START);
  const {staff} = await fillDemo(server.database, {
    seed: 7,
    employees: PEOPLE,
    now: START,
    datesUpTo: () => [],
  });
  const form = {email: SIGN_INS.admin, password: DEMO_PASSWORD};
  const {accessToken} = await server.guest.ok.post('/auth/login', form);
  const caller = {services: server.services, now: Date.now()};
  admin = await createAuthenticator(async () => {})(caller, accessToken);
  ids = staff.map(({row}) => row.id);
});

const between = (min, max) => fc.noBias(fc.integer({min, max}));
const instant = between(-10 * 24, 3 * 24).map(
  (hours) => START + hours * HOUR_MS,
);
const date = instant.map(utcDate);
const mostly = (usual, other) =>
  fc.oneof({arbitrary: fc.constant(usual), weight: 4}, other);

const schedule = fc.record({
  workDays: fc.constantFrom([1, 2, 3, 4, 5], [0, 5, 6]),
  shiftStart: fc.constantFrom('09:00', '22:00'),
  shiftEnd: fc.constantFrom('06:00', '17:00'),
});
const newSchedule = fc
  .tuple(instant, schedule)
  .map(([at, value]) => [{at, from: addDays(utcDate(at), 1), value}]);

const life = fc.record({
  employment: fc.record({
    joinDate: mostly('2026-01-05', date),
    lastDay: mostly(null, date),
    acceptedAt: mostly(START - 90 * DAY_MS, fc.option(instant, {freq: 2})),
    correctedAt: mostly(null, instant),
    schedules: mostly([], newSchedule),
  }),
  // Some come after the instant that is asked about, as when a clock was ahead.
  punches: fc.array(
    fc.record({
      minute: between(-24 * 60, 2 * 24 * 60),
      type: fc.constantFrom('in', 'out'),
      corrected: mostly(false, fc.constant(true)),
    }),
    {maxLength: 12},
  ),
});

function daysOf({employment, punches}) {
  const person = {...employment, pastPeriods: []};
  const calendar = {hours: admin.org.hours, person};
  let days = [];
  for (const {minute, type, corrected} of punches.toSorted(
    (a, b) => a.minute - b.minute,
  )) {
    const now = START + minute * MINUTE_MS;
    const today = workDateAt(calendar, now);
    const {date} = corrected
      ? {date: today}
      : placePunch({person, days, today, now}, type);
    const punch = {
      ...devicePunch([], {id: randomUUID(), type, at: now}, {}),
      source: corrected ? 'correction' : 'device',
    };
    if (date) days = withPunch(calendar, days, date, punch);
  }
  return days;
}

const storeLives = (lives) =>
  server.database.write(async (transaction) => {
    const db = new Tx(transaction, admin.org.id);
    await db.delete('days').execute();
    for (const [index, id] of ids.entries()) {
      const {employment} = lives[index];
      const schedules = JSON.stringify(employment.schedules);
      await db
        .update('employees')
        .set({...employment, schedules})
        .where('id', '=', id)
        .execute();
      await db.insert(
        'days',
        daysOf(lives[index]).map((day) => toDayRow(id, day)),
      );
    }
  });

async function expectAgreement(now) {
  const context = {...admin, now};
  const team = overseenStaff(context);
  const rows = await team.select(punchedAt(context).as('punched')).execute();
  const standings = await readStandings(context, rows);
  for (const {row, state} of standings) {
    const punched = state === 'in' || state === 'out' ? state : 'none';
    expect([punched, 'unclear']).toContain(row.punched);
  }
  const counts = await countTeam(context, team);
  expect(omitBy(counts, (count) => count === 0)).toEqual(
    countBy(standings, ({state}) => state),
  );
}

test("the SQL that sorts a team agrees with core's rules, for any people at any time", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(life, {minLength: PEOPLE, maxLength: PEOPLE}),
      fc.array(between(0, 3 * 24 * 60), {minLength: 8, maxLength: 8}),
      async (lives, minutes) => {
        await storeLives(lives);
        for (const minute of minutes)
          await expectAgreement(START + minute * MINUTE_MS);
      },
    ),
    {
      seed: 15,
      numRuns: 12,
      endOnFailure: true,
      reporter: ({errorInstance}) => {
        if (errorInstance) throw errorInstance;
      },
    },
  ));

test.skipIf(inject('postgresUrl'))(
  "counting a team reads each person's rows by their key",
  async () => {
    const {execute} = server.database.reader;
    const steps = [];
    const store = new Store('sqlite', ({sql}, values) => {
      const plan = execute({sql: `explain query plan ${sql}`}, values);
      steps.push(...plan.rows.map(({detail}) => detail));
      return execute({sql}, values);
    });
    const context = {...admin, db: new Db(store, admin.org.id)};
    await countTeam(context, overseenStaff(context));
    const stepsOn = (table) =>
      new Set(steps.filter((step) => step.split(' ')[1] === table));
    const byKey = expect.stringContaining(
      'PRIMARY KEY (orgId=? AND employeeId=? AND date>? AND date<?)',
    );
    expect([...stepsOn('days')]).toEqual([byKey]);
    expect([...stepsOn('leaveDays')]).toEqual([byKey]);
    expect(steps).toContainEqual(
      expect.stringMatching(/^SEARCH employees .*\(orgId=\? AND id>\?\)/),
    );
    expect(steps).not.toContainEqual(expect.stringContaining('FOR ORDER BY'));
  },
);
