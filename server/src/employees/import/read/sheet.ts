import {
  type DateOrder,
  type ImportLayout,
  type Language,
  type ReadingOptions,
  message,
} from '@hrms/core';
import {memoize} from 'es-toolkit';
import {Refusal} from '../../../platform/refusal';
import {hasText} from '../columns/grid';
import {type Mapping, mapColumns, useOf} from '../columns/mapping';
import {type Table, findTable} from '../columns/table';
import {type Sheet, quote} from '../sheet';
import {type Readings, provenOrder, readDate} from '../values/dates';
import {type DateField, readRow, textOf} from '../values/row';
import {readGrids} from './file';

export interface SheetRequest extends ReadingOptions {
  bytes: Uint8Array;
  language: Language;
  thisYear: number;
  keepCells: boolean;
}

const SAMPLES = 3;

interface Source {
  table: Table;
  mapping: Mapping;
  layout: ImportLayout;
  readDate(cell: string): Readings;
}

/** One order for the whole column, from its own dates or from the admin (I3). */
function orderOf(source: Source, field: DateField): DateOrder {
  const {table, mapping, layout} = source;
  const dates = table.lines.map(({row, cells}) => {
    const value = textOf(mapping, cells, field);
    return {row, value, ...source.readDate(value)};
  });
  const proven = provenOrder(dates);
  const open = dates.filter(({dmy, mdy}) => dmy !== mdy);
  const example = open.find(({dmy, mdy}) => dmy && mdy) ?? open[0];
  if (proven || !example) return proven ?? 'dmy';
  const {row, value, dmy = null, mdy = null} = example;
  const column = mapping.get(field)?.[0]?.header ?? '';
  throw new Refusal(422, 'ambiguous_dates', {
    field: 'dateOrder',
    params: {column, row, value},
    extra: {layout, example: {value, dmy, mdy}},
  });
}

async function openSource(request: SheetRequest): Promise<Source> {
  const {buffer, byteOffset, byteLength} = request.bytes;
  const bytes = Buffer.from(buffer, byteOffset, byteLength);
  const {grids, encoding} = await readGrids(bytes, request.encoding);
  const table = findTable(grids, request.sheet);
  const choices = request.columns ?? {};
  const mapping = mapColumns(table.columns, choices, request.language);
  const layout = {
    encoding,
    sheet: table.sheet,
    sheets: grids.flatMap(({name, lines}) =>
      name !== null && lines.length > 1 ? name : [],
    ),
    rowCount: table.lines.length,
    columns: table.columns.map((column) => ({
      header: column.header,
      use: useOf(mapping, column),
      samples: column.values.slice(0, SAMPLES).map(quote),
    })),
  };
  if (!mapping.has('email'))
    throw new Refusal(422, 'no_email_column', {extra: {layout}});
  const read = memoize((cell: string) => readDate(cell, request.thisYear));
  return {table, mapping, layout, readDate: read};
}

/** From a file's bytes to rows of checked values (I2, I3). */
export async function readSheet(request: SheetRequest): Promise<Sheet> {
  const {language, dateOrder, keepCells} = request;
  const source = await openSource(request);
  const {table, layout} = source;
  const orders = {
    joinDate: dateOrder ?? orderOf(source, 'joinDate'),
    lastDay: dateOrder ?? orderOf(source, 'lastDay'),
  };
  const reading = {...source, language, orders};
  const tooWide = {field: null, message: message(language, 'row_too_wide')};

  const rows = table.lines.map(({row, cells}) => {
    const {values, problems} = readRow(reading, cells);
    // An unquoted separator has moved every value after it one column along.
    if (cells.slice(table.width).some(hasText)) problems.unshift(tooWide);
    const written = keepCells
      ? table.columns.map(({index}) => cells[index] ?? '')
      : undefined;
    return {row, values, problems, cells: written};
  });
  return {layout, rows};
}
