import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {serialize} from 'node:v8';
import {SHEET_MIMES} from '@hrms/core';
import {stringify} from 'csv-stringify/sync';
import type {Download} from './http/handlers';
import {type Cell, guardFormula} from './sheet-cells';
import type writeWorkbook from './sheets.worker';
import {runInWorker} from './threads/worker-pool';

export type {Cell};

interface Sheet {
  /** The file's name, without its ending. */
  name: string;
  format: 'csv' | 'xlsx';
  header: string[];
  /** Batches of about a thousand rows; other calls are answered between them. */
  rows: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

const toCsv = (rows: Cell[][]) =>
  stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\n\r;\t]/,
    cast: {string: guardFormula, object: ({date}) => String(date)},
  });

async function* csvOf({header, rows}: Sheet) {
  // Without the byte order mark, Excel reads UTF-8 as Windows-1252.
  yield `\ufeff${toCsv([header])}`;
  for await (const batch of rows) {
    yield toCsv(batch);
    await setImmediate();
  }
}

async function xlsxOf({header, rows}: Sheet) {
  const bytes = await runInWorker<typeof writeWorkbook>(
    new URL('sheets.worker.ts', import.meta.url),
    async () => {
      const parts = [];
      for await (const batch of rows) {
        parts.push(serialize(batch));
        await setImmediate();
      }
      return {header, parts};
    },
  );
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** A file that opens properly in a spreadsheet, with nothing run as a formula (I7). */
export async function sheetDownload(sheet: Sheet): Promise<Download> {
  const name = `${sheet.name}.${sheet.format}`;
  if (sheet.format === 'xlsx')
    return {name, mime: SHEET_MIMES.xlsx, content: await xlsxOf(sheet)};
  const content = Readable.from(csvOf(sheet), {objectMode: false});
  return {name, mime: `${SHEET_MIMES.csv}; charset=utf-8`, content};
}
