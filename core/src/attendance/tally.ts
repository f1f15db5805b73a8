import {MINUTE_MS} from '../calendar/dates';
import type {DayFlag, Punch} from '../contract/attendance-records';

const LONG_PAIR_MIN = 12 * 60;

/** A punch as it is kept, never to be changed. */
export interface KeptPunch extends Omit<
  Punch,
  'orgId' | 'employeeId' | 'date' | 'at' | 'replaced'
> {
  at: number;
  /** Recognises the request that made it, should that be sent again (P6). */
  requestKey: string | null;
}

/** What a day's punches add up to. */
export interface Tally {
  /** Every punch, in time order. */
  ordered: KeptPunch[];
  /** Those that no correction replaces. They alternate. */
  counted: KeptPunch[];
  firstIn: number | null;
  lastOut: number | null;
  /** The last "in", while no "out" follows it. */
  openIn: number | null;
  /** The day starts with an "out", which closes nothing. */
  strayOut: boolean;
  workedMin: number;
  flags: DayFlag[];
}

/** A punch counts at its whole minute (P5). */
export const minuteOf = (instant: number) => Math.floor(instant / MINUTE_MS);

/** The sort is stable, so within a minute a correction follows what it corrects. */
const inTimeOrder = (punches: KeptPunch[]) =>
  // They were stored in order, but for a correction or a clock that was far ahead (P23).
  punches.some(({at}, index) => at < (punches[index - 1]?.at ?? at))
    ? [...punches].sort((a, b) => minuteOf(a.at) - minuteOf(b.at))
    : punches;

/** Of several of one type in a row, the correction approved last counts (C3). */
function withoutReplaced(ordered: KeptPunch[], stored: KeptPunch[]) {
  const rank = (punch: KeptPunch) =>
    punch.source === 'correction' ? stored.indexOf(punch) : -1;
  const counted: KeptPunch[] = [];
  for (const punch of ordered) {
    const rival = counted[counted.length - 1];
    if (rival?.type !== punch.type) counted.push(punch);
    else if (rank(punch) > rank(rival)) counted[counted.length - 1] = punch;
  }
  return counted;
}

/** A replaced punch keeps its flags, so that a correction hides nothing. */
function locationFlags(punches: KeptPunch[]) {
  const flags: DayFlag[] = [];
  if (punches.some((punch) => punch.offSite)) flags.push('off_site');
  if (punches.some((punch) => punch.lowAccuracy)) flags.push('low_accuracy');
  if (punches.some((punch) => punch.mocked)) flags.push('mocked');
  return flags;
}

/** Turns one work date's punches, in the order they were stored, into its hours. */
export function tallyPunches(punches: KeptPunch[]): Tally {
  const ordered = inTimeOrder(punches);
  const counted = withoutReplaced(ordered, punches);
  const tally: Tally = {
    ordered,
    counted,
    firstIn: null,
    lastOut: null,
    openIn: null,
    strayOut: counted[0]?.type === 'out',
    workedMin: 0,
    flags: locationFlags(punches),
  };
  let longest = 0;
  for (const {type, at} of counted) {
    if (type === 'in') {
      tally.firstIn ??= at;
      tally.openIn = at;
      continue;
    }
    const minutes = minuteOf(at) - minuteOf(tally.openIn ?? at);
    longest = Math.max(longest, minutes);
    tally.workedMin += minutes;
    tally.lastOut = at;
    tally.openIn = null;
  }
  if (longest > LONG_PAIR_MIN) tally.flags.push('long');
  return tally;
}
