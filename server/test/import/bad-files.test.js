import {MEGABYTE} from '@hrms/core';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {beforeAll, expect, test} from 'vitest';
import {foundCompany} from '../support/company.js';
import {useServer} from '../support/server.js';
import {csv, fixture, people, send, workbook, workforce} from './support.js';

const server = useServer();
let admin;
beforeAll(async () => void (admin = await foundCompany(server)));

const SHEET = 'xl/worksheets/sheet1.xml';

function withSheet(change) {
  const parts = unzipSync(fixture('workbook.xlsx'));
  return Buffer.from(
    zipSync({...parts, [SHEET]: change(strFromU8(parts[SHEET]))}, {level: 1}),
  );
}

const bomb = () => withSheet(() => new Uint8Array(151 * MEGABYTE));

/** Both of the archive's records of the sheet say that it is small. */
function understated(archive) {
  archive.writeUInt32LE(1000, archive.indexOf(SHEET) - 8);
  archive.writeUInt32LE(1000, archive.lastIndexOf(SHEET) - 22);
  return archive;
}

const withRow = (xml) =>
  withSheet((sheet) =>
    strToU8(sheet.replace('</sheetData>', `${xml}</sheetData>`)),
  );

const officeContainer = (stream) =>
  Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.alloc(1016),
    Buffer.from(stream, 'utf16le'),
  ]);

const wide = ['Email', ...Array.from({length: 200}, (_, index) => `c${index}`)];

test.each([
  ['an empty file', () => '', 422, 'import_empty'],
  ['only empty rows', () => ',,\n\n', 422, 'import_empty'],
  ['only a header', () => 'Name,Email\n', 422, 'import_empty'],
  ['no email column', () => csv('Name,Phone', 'Bo,1'), 422, 'no_email_column'],
  [
    'an open quotation mark',
    () => csv('Name,Email', '"Bo,bo@example.com'),
    422,
    'import_broken_row',
  ],
  [
    'a cut-off workbook',
    () => fixture('workbook.xlsx').subarray(0, 5000),
    422,
    'import_damaged',
  ],
  [
    'a cut-off sheet in a workbook',
    () => withSheet((xml) => strToU8(xml.slice(0, 2000))),
    422,
    'import_damaged',
  ],
  [
    'a protected workbook',
    () => officeContainer('EncryptedPackage'),
    422,
    'import_protected',
  ],
  ['an old .xls', () => officeContainer('Workbook'), 415, 'import_old_excel'],
  ['a PDF', () => '%PDF-1.7\n1 0 obj\n', 415, 'import_wrong_type'],
  [
    'another archive',
    () => zipSync({'a.txt': strToU8('a')}),
    415,
    'import_wrong_type',
  ],
  [
    'bytes that are no text',
    () =>
      Buffer.from(
        Array.from({length: 4000}, (_, index) => (index * index * 31) % 251),
      ),
    415,
    'import_not_text',
  ],
  [
    'over 20 MB',
    () => Buffer.alloc(20 * MEGABYTE + 1, 'a'),
    413,
    'file_too_large',
  ],
  ['50,001 rows', () => workforce(50_001), 413, 'import_too_many_rows'],
  [
    '201 columns of text',
    () => csv(wide.join(), 'a@example.com'),
    413,
    'import_too_many_columns',
  ],
  [
    '201 columns in a workbook',
    () => workbook([wide, ['a@example.com']]),
    413,
    'import_too_many_columns',
  ],
  ['a zip bomb', bomb, 413, 'import_unpacks_too_large'],
  [
    '5,001 last days to come',
    () =>
      workforce(5001)
        .replace('Manager', 'Manager,Last day')
        .replace(/\nW.*/g, '$&,2199-01-01'),
    413,
    'import_too_many_turns',
  ],
  [
    'one long text in thousands of cells',
    () => workbook(Array(6000).fill(['x'.repeat(30_000)])),
    413,
    'import_unpacks_too_large',
  ],
  [
    'a zip bomb that understates its size',
    () => understated(bomb()),
    422,
    'import_damaged',
  ],
  [
    'a cell in the far corner of a sheet',
    () => withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    413,
    'sheet_too_complex',
  ],
  [
    'a row number beyond any sheet',
    () => withRow('<row r="2000000000"></row>'),
    413,
    'sheet_too_complex',
  ],
])(
  '%s is refused with advice, and stores nothing',
  async (_name, make, status, code) => {
    const reply = await send(admin, await make(), {commit: true});
    expect([reply.status, reply.body.code]).toEqual([status, code]);
    expect(await people(admin)).toEqual({});
  },
);

test('imports that are sent at once take turns, and add each person once', async () => {
  const other = await foundCompany(server);
  const file = csv('Name,Email', 'Bo Berg,bo@example.com');
  const replies = await Promise.all(
    Array.from({length: 3}, () => send(other, file, {commit: true})),
  );
  expect(replies.map(({status}) => status)).toEqual([200, 200, 200]);
  expect(Object.keys(await people(other))).toEqual(['bo']);
});
