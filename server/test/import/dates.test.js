import {addDays} from '@hrms/core';
import {stringify} from 'csv-stringify/sync';
import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {read, valuesOf} from './support.js';

const withDates = (dates) =>
  stringify([
    ['Email', 'Join date'],
    ...dates.map((date) => ['a@example.com', date]),
  ]);

test('I3 a column of dates in any spelling is read rightly, or asked about', async () => {
  const spellings = [
    'YYYY-MM-DD',
    'YYYY/M/D HH:mm',
    'YYYYMMDD',
    'YYYY-MM-DD[T]HH:mm:ss.SSS[+02:00]',
    'DD/MM/YYYY',
    'D.M.YY',
    'DD-MM-YYYY HH:mm:ss',
    'M/D/YY',
    'MM/DD/YYYY h:mm A',
    'D-MMM-YY',
    'DDMMMYYYY',
    'MMMM Do, YYYY',
    'dddd D MMMM YYYY',
  ];
  const dates = fc.array(
    fc.nat(30_000).map((days) => addDays('1950-01-01', days)),
    {minLength: 1, maxLength: 3},
  );
  const check = async (days, spelling) => {
    const file = withDates(days.map((day) => moment.utc(day).format(spelling)));
    const undecided =
      /^(DD?|MM?)\W(DD?|MM?)\W/.test(spelling) &&
      days.every((day) => day.slice(8) <= '12') &&
      days.some((day) => day.slice(8) !== day.slice(5, 7));
    if (undecided)
      await expect(read(file)).rejects.toMatchObject({code: 'ambiguous_dates'});
    const dateOrder = undecided
      ? spelling[0] === 'D'
        ? 'dmy'
        : 'mdy'
      : undefined;
    expect(
      (await valuesOf(file, {dateOrder})).map(({joinDate}) => joinDate),
    ).toEqual(days);
  };
  await fc.assert(
    fc.asyncProperty(dates, fc.constantFrom(...spellings), check),
    {seed: 4, numRuns: 400},
  );
});

test('I3 a column that uses both orders is asked about, and the other order is an error', async () => {
  const file = withDates([
    '25/11/2023',
    '11/25/2023',
    '03/04/2024',
    'April 2024',
    '2024',
    '31/02/2024',
  ]);
  await expect(read(file)).rejects.toMatchObject({code: 'ambiguous_dates'});
  const {rows} = await read(file, {dateOrder: 'dmy'});
  expect(
    rows.map(({values, problems}) => values.joinDate ?? problems.length),
  ).toEqual(['2023-11-25', 1, '2024-04-03', 1, 1, 1]);
});
