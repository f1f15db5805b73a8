import {localDate, localTime, weekdayOf, type Language} from '@hrms/core';
import moment from 'moment';
import 'moment/locale/es';
import {i18n} from './i18n';

// Loading a locale also makes it moment's default.
moment.locale('en');

/** The days of the week as they are shown, with 0 for Sunday. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** ISO 8601, or milliseconds. */
type Instant = string | number;

const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

interface Setting {
  language: Language;
  timeZone: string;
  /** How far the server's clock is ahead of this device's. */
  clockOffsetMs: number;
}

/** Dates are `YYYY-MM-DD`, and instants are shown on the organisation's clocks. */
export function createFormat({language, timeZone, clockOffsetMs}: Setting) {
  const t = i18n.getFixedT(language);
  const names = moment.localeData(language);
  const spanish = language === 'es';
  const pattern = (layout: string) => (date: string) =>
    moment.utc(date).locale(language).format(layout).replace(/\./g, '');
  const ms = (instant: Instant) => new Date(instant).getTime();
  const now = () => Date.now() + clockOffsetMs;
  const dateOf = (instant: Instant) => localDate(ms(instant), timeZone);
  const time = (instant: Instant) => localTime(ms(instant), timeZone);
  const date = pattern('D MMM YYYY');
  const weekday = (day: number) => capitalised(names.weekdays()[day] ?? '');
  const shortWeekday = (day: number) =>
    capitalised(names.weekdaysShort()[day] ?? '').replace('.', '');
  const number = (value: number) => value.toLocaleString(language);
  const fullDate = pattern(spanish ? 'D [de] MMMM [de] YYYY' : 'D MMMM YYYY');

  return {
    /** The server's clock, in milliseconds. */
    now,
    /** The server's time at an instant that this device's clock gave. */
    onServerClock: (deviceMs: number) => deviceMs + clockOffsetMs,
    /** The organisation's calendar date, as `YYYY-MM-DD`. */
    today: () => dateOf(now()),
    /** The `YYYY-MM-DD` on which an instant falls. */
    dateOf,
    /** 09:05 */
    time,
    /** 6 Jan 2027 */
    date,
    /** Wed 6 Jan */
    day: (day: string) =>
      `${shortWeekday(weekdayOf(day))} ${pattern('D MMM')(day)}`,
    /** Wednesday, 6 January 2027 */
    longDate: (day: string) => `${weekday(weekdayOf(day))}, ${fullDate(day)}`,
    /** 6 Jan – 8 Jan 2027 */
    dateRange(from: string, to: string) {
      if (from === to) return date(from);
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      return `${sameYear ? pattern('D MMM')(from) : date(from)} – ${date(to)}`;
    },
    /** 6 Jan 2027, 09:05 */
    dateTime: (instant: Instant) =>
      `${date(dateOf(instant))}, ${time(instant)}`,
    /** January 2027, from `YYYY-MM` */
    month: (month: string) =>
      capitalised(pattern(spanish ? 'MMMM [de] YYYY' : 'MMMM YYYY')(month)),
    /** Monday, from 1 */
    weekday,
    /** Mon, from 1 */
    shortWeekday,
    /** Mon, Tue, Sun */
    workDays: (days: number[]) =>
      MONDAY_FIRST.filter((day) => days.includes(day))
        .map(shortWeekday)
        .join(', '),
    /** 2.5 days */
    days: (count: number) => t('leave.days', {count, figure: number(count)}),
    /** 8 h 30 min */
    minutes(total: number) {
      const parts = {hours: Math.floor(total / 60), minutes: total % 60};
      if (parts.hours === 0) return t('common.duration.minutes', parts);
      if (parts.minutes === 0) return t('common.duration.hours', parts);
      return t('common.duration.both', parts);
    },
    /** 1,250.5 */
    number,
    /** The values for a plural text whose `total` has its thousands apart. */
    counted: (count: number) => ({count, total: number(count)}),
  };
}
