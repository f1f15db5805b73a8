import {HOUR_MS} from '../calendar/dates';
import {type WorkCalendar, endOfWorkDate} from '../calendar/work-calendar';
import {type KeptPunch, type Tally, tallyPunches} from './tally';

export const FULL_DAY_MIN = 480;
export const LONGEST_SHIFT_MS = 16 * HOUR_MS;
export const LONGEST_BREAK_MS = 2 * HOUR_MS;

/** How far a clock may step back before what it stamped is no longer believed (P23). */
export const CLOCK_SLACK_MS = HOUR_MS;

export const isAhead = (instant: number, now: number) =>
  instant > now + CLOCK_SLACK_MS;

export interface DayVerdict {
  decision: 'approved' | 'rejected' | null;
  decidedBy: string | null;
  comment: string | null;
}

export const UNDECIDED: DayVerdict = {
  decision: null,
  decidedBy: null,
  comment: null,
};

/**
 * A work date that has punches. It holds the instants at which its state will
 * change, so reading it needs only the time, and nothing has to run at midnight.
 */
export interface WorkDay {
  date: string;
  /** In the order they were stored. */
  punches: KeptPunch[];
  tally: Tally;
  verdict: DayVerdict;
  /** When the work date ends. */
  endsAt: number;
  /** When it closes, unless another punch comes first (P10). */
  closesAt: number;
}

/** Until when an "in" would end a break, even after the date has ended (P2). */
export const breakEndsAt = ({firstIn, lastOut}: Tally) =>
  firstIn === null || lastOut === null
    ? -Infinity
    : Math.min(lastOut + LONGEST_BREAK_MS, firstIn + LONGEST_SHIFT_MS);

/** A day closes once no punch is expected on it, and only then waits for a decision (P3, P10). */
function closingOf(tally: Tally, {decision}: DayVerdict, endsAt: number) {
  const {openIn, lastOut, workedMin} = tally;
  if (openIn !== null) return Math.max(endsAt, openIn + LONGEST_SHIFT_MS);
  const finished = workedMin >= FULL_DAY_MIN || decision === 'approved';
  if (finished && lastOut !== null) return lastOut;
  return Math.max(endsAt, breakEndsAt(tally));
}

export function buildWorkDay(
  calendar: WorkCalendar,
  date: string,
  punches: KeptPunch[],
  verdict = UNDECIDED,
): WorkDay {
  const tally = tallyPunches(punches);
  const endsAt = endOfWorkDate(calendar, date);
  const closesAt = closingOf(tally, verdict, endsAt);
  return {date, punches, tally, verdict, endsAt, closesAt};
}

/** The days as they would be without the punches of a clock that was far ahead (P23). */
export function withoutFuturePunches(days: WorkDay[], now: number) {
  if (!days.some((day) => day.punches.some(({at}) => isAhead(at, now))))
    return days;
  return days.flatMap((day): WorkDay | [] => {
    const punches = day.punches.filter(({at}) => !isAhead(at, now));
    if (punches.length === day.punches.length) return day;
    if (punches.length === 0) return [];
    const tally = tallyPunches(punches);
    const closesAt = closingOf(tally, day.verdict, day.endsAt);
    return {...day, punches, tally, closesAt};
  });
}

/** Once an "in" has started a later date, no punch can join this one (P3). */
function closedByLater(day: WorkDay, days: WorkDay[]) {
  let {closesAt} = day;
  for (const {date, tally} of days) {
    if (date > day.date && tally.firstIn !== null) {
      closesAt = Math.min(closesAt, tally.firstIn);
    }
  }
  return closesAt === day.closesAt ? day : {...day, closesAt};
}

export const dayOn = (days: WorkDay[], date: string) =>
  days.find((day) => day.date === date);

/** Only a correction leaves an approval standing (P11). Any punch ends a rejection. */
const verdictAfter = (punch: KeptPunch, day?: WorkDay) =>
  punch.source === 'correction' && day?.verdict.decision === 'approved'
    ? day.verdict
    : UNDECIDED;

/**
 * A person's neighbouring days, oldest first, after a punch has joined one of
 * them. The days that it leaves untouched are the same objects as before.
 */
export function withPunch(
  calendar: WorkCalendar,
  days: WorkDay[],
  date: string,
  punch: KeptPunch,
) {
  const before = dayOn(days, date);
  const punches = [...(before?.punches ?? []), punch];
  return [
    ...days.filter((day) => day.date < date),
    buildWorkDay(calendar, date, punches, verdictAfter(punch, before)),
    ...days.filter((day) => day.date > date),
  ].map((day, _, all) => closedByLater(day, all));
}

/** From when the day is incomplete, or null if no punch is missing (P4, C3). */
export function incompleteFrom({tally, endsAt}: WorkDay) {
  if (tally.strayOut) return 0;
  return tally.openIn === null ? null : endsAt;
}

export const isIncomplete = (day: WorkDay, now: number) =>
  (incompleteFrom(day) ?? Infinity) <= now;

export const flagsOfDay = (day: WorkDay, now: number): Tally['flags'] =>
  isIncomplete(day, now) ? [...day.tally.flags, 'incomplete'] : day.tally.flags;

/** A day waits for a decision from the moment it closes (P10). */
export const approvalOfDay = ({verdict, closesAt}: WorkDay, now: number) =>
  verdict.decision ?? (closesAt <= now ? 'pending' : null);
