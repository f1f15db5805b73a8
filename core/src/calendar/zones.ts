import moment from 'moment-timezone';
import {MINUTE_MS, isoInstant, utcDate, utcMidnight} from './dates';

export const isTimeZone = (name: string) =>
  /^[A-Z][\w+/-]*$/.test(name) && moment.tz.zone(name) !== null;

function zoneNamed(name: string) {
  const zone = moment.tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone ${name}`);
  return zone;
}

const wallClock = (instant: number, timeZone: string) =>
  instant - zoneNamed(timeZone).utcOffset(instant) * MINUTE_MS;

export const localDate = (instant: number, timeZone: string) =>
  utcDate(wallClock(instant, timeZone));

/** `HH:mm` on the zone's clocks. */
export const localTime = (instant: number, timeZone: string) =>
  isoInstant(wallClock(instant, timeZone)).slice(11, 16);

/**
 * When the zone's clocks show a date and `HH:mm`. A time that occurs twice
 * means the first; one that a clock change skipped moves forward by the gap.
 */
export function instantAt(date: string, time: string, timeZone: string) {
  const minutes = +time.slice(0, 2) * 60 + +time.slice(3, 5);
  const wall = utcMidnight(date) + minutes * MINUTE_MS;
  return wall + zoneNamed(timeZone).parse(wall) * MINUTE_MS;
}
