import type {
  AttendanceDay,
  PunchType,
  Today,
} from '../contract/attendance-records';
import {minuteOf} from './tally';

/** What a client works out from the days that the API gives. */

/** Today's closed pairs, and the one that is running (P5). */
export function minutesSoFar({state, since, workedMin}: Today, now: number) {
  if (state !== 'in' || since === null) return workedMin;
  return workedMin + Math.max(0, minuteOf(now) - minuteOf(Date.parse(since)));
}

/** "Select all" leaves such a day out (P12). */
export const needsOwnLook = ({flags, status}: AttendanceDay) =>
  flags.length > 0 || status === 'incomplete';

/** The punch that a correction of this day most likely adds. */
export function likelyMissing({punches}: AttendanceDay): PunchType {
  const [first] = punches.filter(({replaced}) => !replaced);
  return first?.type === 'in' ? 'out' : 'in';
}
