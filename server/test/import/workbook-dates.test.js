import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {expect, onTestFinished, test} from 'vitest';
import {valuesOf, workbook} from './support.js';

/** A workbook of one person, whose last cell and whose properties are written by hand. */
async function personWith(header, cell, properties = '') {
  const parts = unzipSync(
    await workbook(
      [
        ['Email', header],
        ['a@example.com', new Date(0)],
      ],
      {dateFormat: 'yyyy-mm-dd'},
    ),
  );
  function rewrite(path, pattern, text) {
    const xml = strFromU8(parts[path]);
    expect(xml).toMatch(pattern);
    parts[path] = strToU8(xml.replace(pattern, text));
  }
  rewrite(
    'xl/worksheets/sheet1.xml',
    /(<c r="B2"[^>]*)>.*?<\/c>/,
    `$1${cell}</c>`,
  );
  rewrite(
    'xl/workbook.xml',
    /<workbookPr[^>]*>/,
    `<workbookPr ${properties}/>`,
  );
  return (await valuesOf(zipSync(parts)))[0];
}

test.each([
  ['date1904="1"', 43830],
  ['date1904="true"', 43830],
  ["date1904 = ' true '", 43830],
  ['date1904="false"', 45292],
  ['date1904="0"', 45292],
  ['', 45292],
])('I3 a workbook with %s counts its dates rightly', async (flag, serial) => {
  const person = await personWith('Join date', `><v>${serial}</v>`, flag);
  expect(person.joinDate).toBe('2024-01-01');
});

test.each(['Asia/Tokyo', 'America/Los_Angeles', 'UTC'])(
  'I3 a date cell is read as written, with the server in %s',
  async (zone) => {
    const before = process.env.TZ;
    onTestFinished(() => void (process.env.TZ = before));
    process.env.TZ = zone;
    for (const cell of [
      ' t="d"><v>2024-01-01</v>',
      ' t="d"><v>2024-01-01T00:00:00</v>',
      " t='d'><v> 2024-01-01T23:59:59.999 </v>",
      ' t="d"><v>2024-01-01T00:00:00+09:00</v>',
      ' t="d"><v>2024-01-01T23:00:00Z</v>',
      ' t="d"><f>DATE(2024,1,1)</f><v>2024-01-01T00:00:00</v>',
    ]) {
      const {joinDate} = await personWith('Join date', cell);
      expect([cell, joinDate]).toEqual([cell, '2024-01-01']);
    }
    for (const time of ['22:00:00', 'T22:00:00', '1899-12-31T22:00:00']) {
      const person = await personWith('Shift start', ` t="d"><v>${time}</v>`);
      expect([time, person.shiftStart]).toEqual([time, '22:00']);
    }
  },
);

test.each([
  ['1', true],
  ['true', true],
  ['0', false],
  ['false', false],
])('I2 a yes-or-no cell that holds %s is read', async (value, active) => {
  const person = await personWith('Account enabled', ` t="b"><v>${value}</v>`);
  expect(person.active).toBe(active);
});
