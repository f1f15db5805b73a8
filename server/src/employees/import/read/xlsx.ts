import {IMPORT_LIMITS, MEGABYTE, isoInstant} from '@hrms/core';
import {sumBy} from 'es-toolkit';
import {zipSync} from 'fflate';
import readXlsx from 'read-excel-file/node';
import {fromBufferPromise} from 'yauzl';
import {Refusal} from '../../../platform/refusal';
import {type Grid, hasText} from '../columns/grid';
import {paddedStyles, showPadded} from './number-formats';
import {respellCells, respellWorkbook} from './spellings';

const MAX_UNPACKED = IMPORT_LIMITS.unpackedMegabytes * MEGABYTE;
const MAX_PARTS = 2000;
const NEEDED_PART = /^xl\/(?!theme|draw|pivot|calc|chart).*\.xml(\.rels)?$/;
const MAX_AREA = 2 * IMPORT_LIMITS.rows * IMPORT_LIMITS.columns;
const FILLED_CELL = /<c r="([A-Z]{1,3})(\d+)"[^<>/]*>/g;
const IMPOSSIBLE_ROW = /<row r="\d{8}/;

const tooLarge = () =>
  new Refusal(413, 'import_unpacks_too_large', {
    params: {limit: IMPORT_LIMITS.unpackedMegabytes},
  });

/** Unpacks within the limit. A part that outgrows its stated size is an error. */
async function unpack(bytes: Buffer) {
  const archive = await fromBufferPromise(bytes, {validateEntrySizes: true});
  const parts: Record<string, Buffer> = {};
  let size = 0;
  for await (const entry of archive.eachEntry()) {
    if (entry.isEncrypted()) throw new Refusal(422, 'import_protected');
    if (!NEEDED_PART.test(entry.fileName)) continue;
    size += entry.uncompressedSize;
    if (size > MAX_UNPACKED || archive.entryCount > MAX_PARTS) throw tooLarge();
    const stream = await archive.openReadStreamPromise(entry);
    parts[entry.fileName] = Buffer.concat(await stream.toArray());
  }
  if (!parts['xl/workbook.xml'])
    throw new Refusal(415, 'import_wrong_type', {params: {type: 'ZIP'}});
  return parts;
}

/** The reader fills a sheet's whole rectangle, so one stray cell can cost gigabytes. */
function checkExtent(xml: string) {
  let [rows, letters] = [0, ''];
  for (const [, column = '', row = 0] of xml.matchAll(FILLED_CELL)) {
    rows = Math.max(rows, +row);
    if (column.padStart(3) > letters) letters = column.padStart(3);
  }
  const columns = [...letters.trim()].reduce(
    (count, letter) => count * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  if (rows * columns > MAX_AREA || IMPOSSIBLE_ROW.test(xml))
    throw new Refusal(413, 'sheet_too_complex');
}

/** The reader has no limit of its own, so it gets only the checked parts. */
async function checkedWorkbook(bytes: Buffer) {
  const parts = await unpack(bytes);
  const styles = paddedStyles(parts['xl/styles.xml']?.toString() ?? '');
  for (const [path, part] of Object.entries(parts)) {
    if (path === 'xl/workbook.xml')
      parts[path] = Buffer.from(respellWorkbook(part.toString()));
    if (!path.startsWith('xl/worksheets/')) continue;
    const xml = part.toString();
    checkExtent(xml);
    const shown = respellCells(styles.size > 0 ? showPadded(xml, styles) : xml);
    if (shown !== xml) parts[path] = Buffer.from(shown);
  }
  return Buffer.from(zipSync(parts, {level: 0}).buffer);
}

/** As a spreadsheet shows it: 15 digits, and no exponent on a phone number. */
const numberText = (stored: string) =>
  /^\d+$/.test(stored) ? stored : String(+Number(stored).toPrecision(15));

function cellText(cell: unknown) {
  if (!(cell instanceof Date)) return cell === null ? '' : String(cell);
  if (Number.isNaN(cell.getTime())) return '###';
  const iso = isoInstant(Math.round(cell.getTime() / 1000) * 1000);
  // A time of day is stored as a moment on the calendar's day zero.
  return /^(1899|1904-01-01)/.test(iso) ? iso.slice(11, 16) : iso.slice(0, 10);
}

export async function readWorkbook(bytes: Buffer): Promise<Grid[]> {
  let sheets;
  try {
    sheets = await readXlsx(await checkedWorkbook(bytes), {
      parseNumber: numberText,
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(422, 'import_damaged');
  }
  // A text is stored once, however many cells repeat it.
  const length = sumBy(sheets, ({data}) =>
    sumBy(data, (cells) =>
      sumBy(cells, (cell) => (typeof cell === 'string' ? cell.length : 0)),
    ),
  );
  if (length > MAX_UNPACKED) throw tooLarge();
  return sheets.map(({sheet, data}) => ({
    name: sheet,
    lines: data
      .map((cells, index) => ({row: index + 1, cells: cells.map(cellText)}))
      .filter(({cells}) => cells.some(hasText)),
  }));
}
