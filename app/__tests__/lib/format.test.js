import {createFormat} from 'lib/format';

const formatIn = (language, timeZone = 'Asia/Kolkata', clockOffsetMs = 0) =>
  createFormat({language, timeZone, clockOffsetMs});

test("an instant is shown on the organisation's clocks", () => {
  expect(formatIn('en').dateTime('2026-12-31T19:00:59Z')).toBe(
    '1 Jan 2027, 00:30',
  );
  expect(
    formatIn('en', 'America/Los_Angeles').time('2026-07-01T16:00:00Z'),
  ).toBe('09:00');
});

test("today follows the server's clock, not the phone's", () => {
  const offset = Date.parse('2031-03-09T20:00:00Z') - Date.now();
  expect(formatIn('en', 'Asia/Kolkata', offset).today()).toBe('2031-03-10');
});

test.each([
  ['en', 'Wednesday, 6 January 2027', 'Wed 6 Jan', 'January 2027'],
  ['es', 'Miércoles, 6 de enero de 2027', 'Mié 6 ene', 'Enero de 2027'],
])('dates are written in %s', (language, long, day, month) => {
  const format = formatIn(language);
  expect(format.longDate('2027-01-06')).toBe(long);
  expect(format.day('2027-01-06')).toBe(day);
  expect(format.month('2027-01')).toBe(month);
});

test('a range names each year once', () => {
  const {dateRange} = formatIn('en');
  expect(dateRange('2027-01-06', '2027-01-06')).toBe('6 Jan 2027');
  expect(dateRange('2027-01-06', '2027-02-01')).toBe('6 Jan – 1 Feb 2027');
  expect(dateRange('2026-12-30', '2027-01-02')).toBe(
    '30 Dec 2026 – 2 Jan 2027',
  );
});

test('minutes are written as hours and minutes', () => {
  expect([0, 59, 480, 510].map(formatIn('en').minutes)).toEqual([
    '0 min',
    '59 min',
    '8 h',
    '8 h 30 min',
  ]);
});
