import {deserialize} from 'node:v8';
import writeXlsx, {type Row} from 'write-excel-file/node';
import type {Cell} from './sheet-cells';

const ROWS_MEASURED = 200;
const WIDTH = {least: 12, most: 45};

// In a workbook `_x0041_` means "A". That is also how it holds what XML cannot.
const NEEDS_ESCAPE = /_(?=x[\da-fA-F]{4}_)|[\p{NChar}\ufffd]/gu;

const escaped = (text: string) =>
  text
    .split('')
    .map((unit) => `_x${unit.charCodeAt(0).toString(16).padStart(4, '0')}_`)
    .join('');

function toXlsx(cell: Cell): Row[number] {
  if (typeof cell === 'string') return cell.replace(NEEDS_ESCAPE, escaped);
  return typeof cell === 'object' && cell ? new Date(cell.date) : cell;
}

function widthOf(rows: Row[], title: string, column: number) {
  const lengths = rows
    .slice(0, ROWS_MEASURED)
    .map((row) => row[column])
    .map((cell) => (typeof cell === 'string' ? cell.length : 0));
  const longest = Math.max(title.length, ...lengths) + 2;
  return {width: Math.min(Math.max(longest, WIDTH.least), WIDTH.most)};
}

/** The rows come in packed parts, since copying them all at once would stall the server. */
export default function writeWorkbook(sheet: {
  header: string[];
  parts: Uint8Array[];
}): Promise<Uint8Array> {
  const {header, parts} = sheet;
  const rows = parts.flatMap((part) =>
    (deserialize(part) as Cell[][]).map((row) => row.map(toXlsx)),
  );
  return writeXlsx(
    [header.map((value) => ({value, fontWeight: 'bold' as const})), ...rows],
    {
      dateFormat: 'yyyy-mm-dd',
      stickyRowsCount: 1,
      columns: header.map((title, column) => widthOf(rows, title, column)),
    },
  ).toBuffer();
}
