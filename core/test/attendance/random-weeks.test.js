import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  NO_LOCATION,
  addDays,
  approvalOfDay,
  correctionPunch,
  dayOn,
  describeToday,
  minuteOf,
  overlappingDate,
  placeCorrection,
  placePunch,
  calendarAt,
  utcMidnight,
  withChange,
  withPunch,
} from '../../src/index.ts';

const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/New_York',
];
// Each is just before the clocks change in one of the zones.
const STARTS = [
  '2027-03-12',
  '2027-03-26',
  '2027-04-02',
  '2027-09-03',
  '2027-10-29',
];

const time = fc
  .tuple(fc.nat(23), fc.constantFrom('00', '30', '59'))
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
const type = fc.constantFrom('in', 'out');
const hours = fc
  .record({
    timeZone: fc.constantFrom(...ZONES),
    workDays: fc.constant([1, 2, 3, 4, 5]),
    shiftStart: time,
    shiftEnd: time,
  })
  .filter(({shiftStart, shiftEnd}) => shiftStart !== shiftEnd);

const step = (weight, act, fields) => ({
  weight,
  arbitrary: fc.record({
    act: fc.constant(act),
    // A negative wait is a clock that steps back, or a call committed late.
    waitS: fc.oneof(
      fc.integer({min: -600, max: 120}),
      fc.nat(180).map((minutes) => minutes * 60),
      fc.nat(20).map((count) => count * 3600),
    ),
    ...fields,
  }),
});

const steps = fc.array(
  fc.oneof(
    step(10, 'punch', {type}),
    step(6, 'correct', {
      daysAgo: fc.nat(2),
      type,
      time,
      nextDay: fc.constantFrom(undefined, true, false),
    }),
    step(3, 'decide', {decision: fc.constantFrom('approved', 'rejected')}),
    step(1, 'reschedule', {hours}),
  ),
  {minLength: 20, maxLength: 80, size: 'max'},
);

/** Each act gives the world after it, by the same functions that the server calls. */
const ACTS = {
  punch(world, {today}, {type}) {
    const {calendar, days, now} = world;
    const situation = {person: calendar.person, days, today, now};
    const place = placePunch(situation, type);
    const {state, canStartNewDay, blocked} = describeToday(situation, calendar);
    const offered =
      type === 'out'
        ? state === 'in'
        : canStartNewDay || (state !== 'in' && !blocked);
    expect(!place.refusal, 'Home offers exactly what is accepted').toBe(
      offered,
    );
    if (place.refusal) return world;
    const punch = {...NO_LOCATION, type, at: place.at, source: 'device'};
    const after = withPunch(calendar, days, place.date, punch);
    expect(dayOn(after, place.date).tally.counted.at(-1)).toBe(punch);
    return {...world, days: after};
  },
  correct(world, view, {daysAgo, ...missed}) {
    const date = addDays(view.today, -daysAgo);
    const place = placeCorrection(view, world.days, {...missed, date});
    if (place.refusal) return world;
    const punch = correctionPunch({type: missed.type, at: place.at});
    const days = withPunch(world.calendar, world.days, date, punch);
    return overlappingDate(days, date) ? world : {...world, days};
  },
  decide: (world, {now}, {decision}) => ({
    ...world,
    days: world.days.map((day) =>
      approvalOfDay(day, now) === 'pending'
        ? {...day, verdict: {decision}}
        : day,
    ),
  }),
  reschedule(world, view, {hours}) {
    const {calendar} = world;
    const changes = withChange(calendar.hours.changes, hours, view);
    return {
      ...world,
      calendar: {...calendar, hours: {...calendar.hours, changes}},
    };
  },
};

/** Lives through random steps, and checks the days before and after each. */
function forRandomWeeks(check) {
  const person = {
    joinDate: '2020-01-06',
    lastDay: null,
    pastPeriods: [],
    acceptedAt: 0,
    schedules: [],
  };
  fc.assert(
    fc.property(
      hours,
      fc.constantFrom(...STARTS),
      steps,
      (initial, start, all) => {
        const calendar = {hours: {initial, changes: []}, person};
        let world = {calendar, days: [], now: utcMidnight(start)};
        for (const next of all) {
          const before = {...world, now: world.now + next.waitS * 1000};
          world = ACTS[next.act](
            before,
            calendarAt(before.calendar, before.now),
            next,
          );
          check(before.days, world.days, next);
        }
      },
    ),
    {seed: 5, numRuns: 300},
  );
}

const pairsOf = ({tally: {counted}}) =>
  counted.flatMap(({type, at}, index) =>
    type === 'out' && index > 0
      ? [[minuteOf(counted[index - 1].at), minuteOf(at)]]
      : [],
  );

test('P5 minutes are never negative, and none is counted twice', () => {
  forRandomWeeks((_, days) => {
    const edges = days.flatMap(pairsOf).flat();
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    expect(days.map(({tally}) => tally.workedMin)).toEqual(
      days.map((day) =>
        pairsOf(day).reduce((sum, [from, to]) => sum + to - from, 0),
      ),
    );
  });
});

test('P11 an approved day changes only by a correction, or by the "out" that one left open', () => {
  const seen = new Set();
  forRandomWeeks((before, after, {act, type}) => {
    for (const was of before) {
      const day = dayOn(after, was.date);
      if (was.verdict.decision !== 'approved') continue;
      if (day.punches === was.punches || act === 'correct') {
        expect(day.verdict).toBe(was.verdict);
      } else {
        expect([act, type, day.verdict.decision]).toEqual([
          'punch',
          'out',
          null,
        ]);
        expect(was.tally.openIn).not.toBeNull();
      }
      if (day.punches !== was.punches) seen.add(act);
    }
  });
  expect([...seen].sort()).toEqual(['correct', 'punch']);
});

test('C3 no punch is ever changed, moved or deleted', () => {
  forRandomWeeks((before, after) => {
    const kept = before.every(({date, punches}) =>
      punches.every(
        (punch, index) => dayOn(after, date).punches[index] === punch,
      ),
    );
    expect(kept).toBe(true);
  });
});
