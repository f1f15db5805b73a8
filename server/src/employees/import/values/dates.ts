import {type DateOrder, addDays, fields, foldText} from '@hrms/core';

/** What a cell means in each order; a date that needs no order has it twice. */
export type Readings = Record<DateOrder, string | undefined>;

const MONTH_LANGUAGES = ['en', 'es', 'de', 'fr', 'pt', 'it', 'nl'];
const LONGEST_DATE = 60;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** A two-digit year is at most this far ahead, and else in the last century. */
const YEARS_AHEAD = 10;

const monthNames = MONTH_LANGUAGES.flatMap((language) => {
  const names = new Intl.DateTimeFormat(language, {month: 'long'});
  return Array.from({length: 12}, (_, index) => ({
    name: foldText(names.format(new Date(2000, index, 15))),
    month: String(index + 1),
  }));
});

function monthOf(word: string) {
  const fitting = monthNames.filter(({name}) => name.startsWith(word));
  const months = new Set(fitting.map(({month}) => month));
  return word.length >= 3 && months.size === 1 ? [...months][0] : undefined;
}

function dateOf(year = '', month = '', day = '', thisYear: number) {
  if (year.length === 2)
    year = (2000 + +year > thisYear + YEARS_AHEAD ? '19' : '20') + year;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return fields.date.safeParse(date).data;
}

const TIME =
  /(?:t|\s)\s*\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.?\s?m\b\.?)?\s*(?:z|utc|gmt)?(?:[+-]\d\d:?\d*)?/;

/** Reads a date as written, whatever time or weekday stands beside it (I3). */
export function readDate(cell: string, thisYear: number): Readings {
  const certain = (date?: string) => ({dmy: date, mdy: date});
  if (cell.length > LONGEST_DATE) return certain();
  if (/^\d{5}([.,]\d+)?$/.test(cell)) {
    const date = addDays(SPREADSHEET_DAY_ZERO, parseInt(cell));
    return certain(fields.date.safeParse(date).data);
  }
  const text = foldText(cell)
    .replace(TIME, ' ')
    .replace(/^(\d{4})(\d\d)(\d\d)\s*$/, '$1-$2-$3');
  const [first = '', second, third, ...more] = text.match(/\d+/g) ?? [];
  const yearFirst = first.length === 4;
  if (more.length > 0) return certain();

  if (third === undefined) {
    // The last name counts, since "mar" before it is a Spanish Tuesday.
    const month = text
      .match(/[a-z]+/g)
      ?.map(monthOf)
      .findLast(Boolean);
    const [year, day] = yearFirst ? [first, second] : [second, first];
    return certain(dateOf(year, month, day, thisYear));
  }
  if (yearFirst) return certain(dateOf(first, second, third, thisYear));
  return {
    dmy: dateOf(third, second, first, thisYear),
    mdy: dateOf(third, first, second, thisYear),
  };
}

/** The order that a column's own dates prove, unless they prove none or both. */
export function provenOrder(readings: Iterable<Readings>) {
  const proven = new Set<DateOrder>();
  for (const {dmy, mdy} of readings) {
    if (dmy && !mdy) proven.add('dmy');
    if (mdy && !dmy) proven.add('mdy');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}
