import {IMPORT_LIMITS} from '@hrms/core';
import {CsvError, type Options, parse} from 'csv-parse/sync';
import {maxBy} from 'es-toolkit';
import {Refusal} from '../../../platform/refusal';
import {unguardFormula} from '../../../platform/sheet-cells';
import {
  HEADER_DEPTH,
  type Line,
  hasText,
  tooManyColumns,
  tooManyRows,
} from '../columns/grid';
import {headerScore} from '../columns/table';

const SEPARATORS = [',', ';', '\t', '|'];
const SEPARATOR_LINE = /^\s*"?sep=(.)/i;
const SAMPLE_LENGTH = 65_536;

const dialect = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  skip_empty_lines: true,
  max_record_size: 100_000,
  // Whatever lies past the limit arrives as one further cell.
  ignore_last_delimiters: IMPORT_LIMITS.columns + 1,
});

/** The separator that the file states, or else the one that yields its header. */
function separatorOf(text: string) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const fit = (separator: string) => {
    const rows = parse(sample, {
      ...dialect(separator),
      skip_records_with_error: true,
      to: HEADER_DEPTH,
    });
    return Math.max(0, ...rows.map(headerScore));
  };
  return SEPARATOR_LINE.exec(sample)?.[1] ?? maxBy(SEPARATORS, fit) ?? ',';
}

/** Exports write `="007"` to keep the zeros, and `'=x` to keep text from running. */
const plainText = (cell: string) =>
  cell.startsWith('="') && cell.endsWith('"')
    ? cell.slice(2, -1)
    : unguardFormula(cell);

export function readCsv(text: string): Line[] {
  const separator = separatorOf(text);
  const lines: Line[] = [];
  let row = 0;

  function keep(cells: string[]) {
    const [beyond = ''] = cells.splice(IMPORT_LIMITS.columns);
    if (hasText(beyond.replaceAll(separator, ''))) throw tooManyColumns();
    if (!cells.some(hasText)) return;
    if (lines.length === 0 && /^sep=/i.test(cells[0] ?? '')) return;
    if (lines.length >= IMPORT_LIMITS.rows + HEADER_DEPTH) throw tooManyRows();
    lines.push({row, cells: cells.map(plainText)});
  }

  try {
    parse(text, {
      ...dialect(separator),
      on_record(cells, {records, empty_lines}) {
        row = records + empty_lines;
        keep(cells);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal(422, 'import_broken_row', {params: {row: row + 1}});
  }
  return lines;
}
