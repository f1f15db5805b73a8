import {addDays} from '../calendar/dates';
import {
  type WorkCalendar,
  hoursOn,
  isEmployedOn,
  isOvernight,
} from '../calendar/work-calendar';
import {instantAt, localTime} from '../calendar/zones';
import {type PunchType, punchType} from '../contract/attendance-records';
import {NO_LOCATION} from './geofence';
import {MAX_PUNCHES_A_DAY, type PunchSituation, closableDay} from './placement';
import type {CalendarAtInstant} from './status';
import {type KeptPunch, minuteOf} from './tally';
import {LONGEST_SHIFT_MS, type WorkDay, dayOn, isIncomplete} from './work-day';

export const CORRECTABLE_DAYS = 30;

export interface MissedPunch {
  date: string;
  type: PunchType;
  time: string;
  nextDay?: boolean | undefined;
}

type CorrectionRefusal =
  | 'correction_date_future'
  | 'correction_too_old'
  | 'correction_not_employed'
  | 'correction_time_future'
  | 'correction_time_skipped'
  | 'too_many_punches';

/** Whether the time lies on the next calendar day, when nobody says (C2). */
function defaultNextDay(
  calendar: WorkCalendar,
  {date, type, time}: MissedPunch,
  day?: WorkDay,
) {
  const hours = hoursOn(calendar, date);
  const overnight = isOvernight(hours);
  if (overnight && time < hours.shiftEnd) return true;
  if (type === 'in') return false;
  // A night's "out" is on the next morning also when it replaces a wrong one.
  if (overnight && time < hours.shiftStart && day?.tally.openIn == null) {
    const firstIn = day?.tally.firstIn ?? Infinity;
    return instantAt(date, time, hours.timeZone) < firstIn;
  }
  const openIn = day?.tally.openIn;
  if (openIn == null) return false;
  const gap = instantAt(addDays(date, 1), time, hours.timeZone) - openIn;
  return gap <= LONGEST_SHIFT_MS;
}

/** Gives the function that says why a date can't be corrected, if it can't (C1). */
export function correctionDateCheck({calendar, today}: CalendarAtInstant) {
  const earliest = addDays(today, -CORRECTABLE_DAYS);
  return (date: string) => {
    if (date > today) return 'correction_date_future';
    if (date < earliest) return 'correction_too_old';
    return isEmployedOn(calendar.person, date)
      ? undefined
      : 'correction_not_employed';
  };
}

/** The instant that a request means, or why it can't be made (C1, C2). */
export function placeCorrection(
  view: CalendarAtInstant,
  days: WorkDay[],
  missed: MissedPunch,
):
  | {at: number; nextDay: boolean}
  | {refusal: CorrectionRefusal; field: 'date' | 'time'} {
  const {date, time} = missed;
  const refusal = correctionDateCheck(view)(date);
  if (refusal) return {refusal, field: 'date'};
  const day = dayOn(days, date);
  if (day && day.punches.length >= MAX_PUNCHES_A_DAY) {
    return {refusal: 'too_many_punches', field: 'date'};
  }

  const nextDay = missed.nextDay ?? defaultNextDay(view.calendar, missed, day);
  const {timeZone} = hoursOn(view.calendar, date);
  const at = instantAt(nextDay ? addDays(date, 1) : date, time, timeZone);
  if (localTime(at, timeZone) !== time) {
    return {refusal: 'correction_time_skipped', field: 'time'};
  }
  if (at > view.now) return {refusal: 'correction_time_future', field: 'time'};
  return {at, nextDay};
}

/** The punch that an approved request adds. It is never off-site (P8). */
export const correctionPunch = ({
  id,
  type,
  at,
}: Pick<KeptPunch, 'id' | 'type' | 'at'>): KeptPunch => ({
  id,
  type,
  at,
  ...NO_LOCATION,
  source: 'correction',
  requestKey: null,
});

/** Whether a date's work goes on after that of a later date has begun. */
function runsInto({tally}: WorkDay, later: WorkDay) {
  const end = tally.firstIn === null ? null : (tally.openIn ?? tally.lastOut);
  const start = later.tally.firstIn;
  return end !== null && start !== null && minuteOf(end) > minuteOf(start);
}

/** Another date whose hours collide with this one's, and would be paid twice. */
export function overlappingDate(days: WorkDay[], date: string) {
  const day = dayOn(days, date);
  return (
    day &&
    days.find((other) =>
      other.date < date
        ? runsInto(other, day)
        : other.date > date && runsInto(day, other),
    )?.date
  );
}

/**
 * The incomplete days among these, newest first, with the punch that each
 * lacks (P14). A day that is being worked, or whose punch is asked for, needs no hint.
 */
export function daysToCorrect(
  situation: PunchSituation,
  requested: Pick<MissedPunch, 'date' | 'type'>[],
) {
  const {person, days, now} = situation;
  const running = closableDay(situation);
  return [...days].reverse().flatMap((day) => {
    const {date, tally} = day;
    if (!isIncomplete(day, now) || !isEmployedOn(person, date)) return [];
    const lacks = {
      in: tally.strayOut,
      out: tally.openIn !== null && day !== running && day.endsAt <= now,
    };
    const missing = punchType.options.find(
      (type) =>
        lacks[type] &&
        !requested.some((asked) => asked.date === date && asked.type === type),
    );
    return missing ? [{date, missing}] : [];
  });
}
