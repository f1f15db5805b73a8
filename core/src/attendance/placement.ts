import {isoInstant} from '../calendar/dates';
import {
  type Employment,
  type WorkCalendar,
  endOfWorkDate,
  isEmployedOn,
} from '../calendar/work-calendar';
import type {PunchType, Today} from '../contract/attendance-records';
import {
  CLOCK_SLACK_MS,
  type WorkDay,
  breakEndsAt,
  dayOn,
  flagsOfDay,
  withoutFuturePunches,
} from './work-day';

export const MAX_PUNCHES_A_DAY = 500;

/** What decides where a person's next punch goes. */
export interface PunchSituation {
  person: Employment;
  /** Their days around today, oldest first. */
  days: WorkDay[];
  /** The work date that is running. */
  today: string;
  now: number;
}

export type PunchRefusal =
  | 'already_in'
  | 'nothing_to_close'
  | 'day_locked'
  | 'not_joined'
  | 'employment_over'
  | 'too_many_punches';

/** A punch that is over an hour ahead never decides where today's punches go (P23). */
const believed = (situation: PunchSituation): PunchSituation => ({
  ...situation,
  days: withoutFuturePunches(situation.days, situation.now),
});

const lastStarted = (days: WorkDay[]) =>
  days.findLast(({tally}) => tally.firstIn !== null);

/** The day whose "in" an "out" would close now (P3). */
export function closableDay(stored: PunchSituation) {
  const {days, now} = believed(stored);
  const day = lastStarted(days);
  return day && day.tally.openIn !== null && now < day.closesAt
    ? day
    : undefined;
}

/** Whether an "in" still belongs to a date that has ended (P2). */
function takesLateIn({tally, verdict, endsAt}: WorkDay, now: number) {
  // An "in" left open at the end was forgotten (P4). One made since then ended
  // the break, and its double must meet it here rather than start a new date.
  const forgotten = tally.openIn !== null && tally.openIn < endsAt;
  return (
    !forgotten && verdict.decision !== 'approved' && now < breakEndsAt(tally)
  );
}

function dateOfNextIn({days, today, now}: PunchSituation) {
  const day = lastStarted(days);
  // A started date lies after today only when the clock has stepped back.
  return day && (day.date >= today || takesLateIn(day, now)) ? day.date : today;
}

function refusalOfIn(
  {person, days}: PunchSituation,
  date: string,
): PunchRefusal | undefined {
  const day = dayOn(days, date);
  if (day && day.tally.openIn !== null) return 'already_in';
  if (!isEmployedOn(person, date)) {
    return date < person.joinDate ? 'not_joined' : 'employment_over';
  }
  if (day?.verdict.decision === 'approved') return 'day_locked';
  if (day && day.punches.length >= MAX_PUNCHES_A_DAY) return 'too_many_punches';
  return undefined;
}

/**
 * The time of arrival, but never before a punch that is already stored: calls
 * can be committed out of order, and a clock can step back.
 */
function stampOf({days, now}: PunchSituation) {
  let stamp = now;
  for (const {punches} of days) {
    for (const {at} of punches) stamp = Math.max(stamp, at);
  }
  return stamp;
}

/** The work date and time of a punch, or why it is refused (P1 to P4, P11). */
export function placePunch(
  stored: PunchSituation,
  type: PunchType,
): {date: string; at: number} | {refusal: PunchRefusal} {
  const situation = believed(stored);
  const date =
    type === 'in' ? dateOfNextIn(situation) : closableDay(situation)?.date;
  if (!date) return {refusal: 'nothing_to_close'};
  const refusal = type === 'in' && refusalOfIn(situation, date);
  return refusal ? {refusal} : {date, at: stampOf(situation)};
}

/** The date that a person is working on, or would be with their next "in". */
export function currentDay(stored: PunchSituation) {
  const situation = believed(stored);
  const date = closableDay(situation)?.date ?? dateOfNextIn(situation);
  const day = dayOn(situation.days, date);
  const state = day?.tally.counted.at(-1)?.type ?? ('not_punched' as const);
  return {date, day, state};
}

/** When the last punch that counts was made. */
export function lastPunchAt(day: WorkDay | undefined) {
  const last = day?.tally.counted.at(-1);
  return last ? isoInstant(last.at) : null;
}

const BLOCKED: Partial<Record<PunchRefusal, Today['blocked']>> = {
  day_locked: 'approved',
  not_joined: 'not_joined',
  employment_over: 'left',
};

/** The next of these: a date ends, an "in" reaches its limit, a break runs out, a punch comes to be believed. */
function nextChange({days, now}: PunchSituation, todayEndsAt: number) {
  const instants = [
    ...withoutFuturePunches(days, now).flatMap((day) => [
      day.endsAt,
      day.closesAt,
      breakEndsAt(day.tally),
    ]),
    ...days.flatMap(({punches}) => punches.map(({at}) => at - CLOCK_SLACK_MS)),
  ];
  return Math.min(todayEndsAt, ...instants.filter((instant) => instant > now));
}

/** What Home says, and which punches it offers. */
export function describeToday(
  stored: PunchSituation,
  calendar: WorkCalendar,
): Today {
  const situation = believed(stored);
  const todayEndsAt = endOfWorkDate(calendar, stored.today);
  const {date, day, state} = currentDay(situation);
  const refusal = refusalOfIn(situation, dateOfNextIn(situation));
  return {
    date,
    state,
    since: lastPunchAt(day),
    workedMin: day?.tally.workedMin ?? 0,
    flags: day ? flagsOfDay(day, situation.now) : [],
    canStartNewDay: state === 'in' && !refusal,
    blocked: (state !== 'in' && refusal && BLOCKED[refusal]) || null,
    changesAt: isoInstant(nextChange(stored, todayEndsAt)),
  };
}
