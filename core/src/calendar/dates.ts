import {memoize} from 'es-toolkit';

/** Calendar dates are `YYYY-MM-DD` strings, which compare and sort as text. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

const dateOf = memoize((day: number) => {
  const moment = new Date(day * DAY_MS);
  return `${moment.getUTCFullYear()}-${twoDigits(moment.getUTCMonth() + 1)}-${twoDigits(moment.getUTCDate())}`;
});

/** The date that a UTC clock shows at an instant. */
export const utcDate = (instant: number) =>
  dateOf(Math.floor(instant / DAY_MS));

/** The instant at which a UTC clock starts the date. */
export const utcMidnight = (date: string) =>
  Date.UTC(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10));

export const addDays = (date: string, days: number) =>
  utcDate(utcMidnight(date) + days * DAY_MS);

export const daysBetween = (from: string, to: string) =>
  (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = memoize((date: string) =>
  new Date(utcMidnight(date)).getUTCDay(),
);

/** Every date of a range, both ends included. */
export function datesBetween(from: string, to: string): string[] {
  const dates = [];
  const last = utcMidnight(to);
  for (let day = utcMidnight(from); day <= last; day += DAY_MS) {
    dates.push(utcDate(day));
  }
  return dates;
}

/** The first and last date of a `YYYY-MM` month. */
export const monthRange = (month: string) => ({
  from: `${month}-01`,
  to: utcDate(Date.UTC(+month.slice(0, 4), +month.slice(5, 7), 0)),
});

export const yearOf = (date: string) => +date.slice(0, 4);

const clockOf = memoize((minuteOfDay: number) =>
  new Date(minuteOfDay * MINUTE_MS).toISOString().slice(10, 17),
);
const endingOf = memoize((ms: number) => new Date(ms).toISOString().slice(19));

/** As `toISOString`, in a fraction of its time. One month's reply has a hundred. */
export function isoInstant(instant: number) {
  const day = Math.floor(instant / DAY_MS);
  const time = Math.floor(instant - day * DAY_MS);
  const clock = clockOf(Math.floor(time / MINUTE_MS));
  const second = twoDigits(Math.floor(time / 1000) % 60);
  return `${dateOf(day)}${clock}${second}${endingOf(time % 1000)}`;
}
