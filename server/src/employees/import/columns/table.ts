import {IMPORT_LIMITS, cleanLine} from '@hrms/core';
import {maxBy} from 'es-toolkit';
import {Refusal} from '../../../platform/refusal';
import {
  type Grid,
  HEADER_DEPTH,
  type Line,
  hasText,
  tooManyColumns,
  tooManyRows,
} from './grid';
import {meaningOf} from './recognise';

export interface Column {
  index: number;
  /** Unique in its table, so that a choice or an error can name it. */
  header: string;
  /** Its first values that are not empty. */
  values: string[];
}

export interface Table {
  sheet: string | null;
  /** How many cells the header row has. */
  width: number;
  columns: Column[];
  lines: Line[];
}

const VALUES_JUDGED = 50;
const HEADER_LENGTH = 100;
const TOTAL = /^(sub|grand )?total(e?s)?\b/i;

export const looksLikeEmail = (cell: string) => /\S@\S/.test(cell);

/** Known headers count most, an email column among them more, and then width. */
export function headerScore(cells: string[]) {
  const filled = cells.slice(0, IMPORT_LIMITS.columns).filter(hasText);
  const known = new Set(filled.flatMap((cell) => meaningOf(cell)?.field ?? []));
  const weight = known.size + (known.has('email') ? 10 : 0);
  return weight + filled.length / (IMPORT_LIMITS.columns + 1);
}

/** The best row above the first person; a list may also have no header at all. */
function findHeader({lines}: Grid) {
  const top = lines.slice(0, HEADER_DEPTH);
  const best = maxBy(top, ({cells}) => headerScore(cells));
  if (best && headerScore(best.cells) >= 10) return best;
  const first = top.findIndex(({cells}) => cells.some(looksLikeEmail));
  const above = first < 0 ? top : top.slice(0, first);
  return maxBy(above, ({cells}) => headerScore(cells));
}

function chooseGrid(grids: Grid[], name?: string) {
  const filled = grids.filter(({lines}) => lines.length > 1);
  const grid =
    name === undefined || grids[0]?.name === null
      ? (maxBy(filled, (one) =>
          Math.floor(headerScore(findHeader(one)?.cells ?? [])),
        ) ?? grids[0])
      : grids.find((one) => one.name === name);
  if (grid) return grid;
  throw name === undefined
    ? new Refusal(422, 'import_empty')
    : new Refusal(422, 'import_no_sheet', {field: 'sheet', params: {name}});
}

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

function firstValues(lines: Line[], index: number) {
  const values = [];
  for (const {cells} of lines) {
    const cell = cells[index];
    if (cell && hasText(cell)) values.push(cell.trim());
    if (values.length === VALUES_JUDGED) break;
  }
  return values;
}

function columnsOf(titles: string[], lines: Line[], width: number) {
  const columns: Column[] = [];
  for (let index = 0; index < width; index++) {
    const title = cleanLine(titles[index] ?? '').slice(0, HEADER_LENGTH);
    const values = firstValues(lines, index);
    if (!title && values.length === 0) continue;
    const plain = title && !columns.some(({header}) => header === title);
    const header = plain ? title : `${title} (${letterOf(index)})`.trim();
    columns.push({index, header, values});
  }
  return columns;
}

/** A total, or a ruled line. */
function isDecoration({cells}: Line) {
  if (cells.some(looksLikeEmail)) return false;
  const first = cells.find((cell) => /[\p{L}\p{N}]/u.test(cell));
  return first === undefined || TOTAL.test(first.trim());
}

/** The list of people in a file, without its title, totals or repeated headers (I2). */
export function findTable(grids: Grid[], sheet?: string): Table {
  const grid = chooseGrid(grids, sheet);
  const {row: headerRow = 0, cells: titles = []} = findHeader(grid) ?? {};
  const repeatsHeader = ({cells}: Line) =>
    titles.length > 0 && titles.every((title, index) => cells[index] === title);
  const lines = grid.lines.filter(
    (line) =>
      line.row > headerRow && !repeatsHeader(line) && !isDecoration(line),
  );
  const width = titles.length || (lines[0]?.cells.length ?? 0);
  if (width > IMPORT_LIMITS.columns) throw tooManyColumns();
  if (lines.length > IMPORT_LIMITS.rows) throw tooManyRows();
  if (lines.length === 0) throw new Refusal(422, 'import_empty');
  const columns = columnsOf(titles, lines, width);
  return {sheet: grid.name, width, columns, lines};
}
