import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {SHEET_MIMES} from '@hrms/core';
import {stringify} from 'csv-stringify/sync';
import type {Download} from './http/handlers';
import {type Cell, guardFormula} from './sheet-cells';
import type {SheetMessage} from './sheets.worker';
import {withWorker} from './threads/lend';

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

const xlsxOf = ({header, rows}: Sheet) =>
  withWorker(new URL('sheets.worker.ts', import.meta.url), async (thread) => {
    for await (const batch of rows) {
      thread.send({rows: batch} satisfies SheetMessage);
      await setImmediate();
    }
    const bytes = await thread.ask<Uint8Array>({header} satisfies SheetMessage);
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  });

/** I7: a file that opens properly in a spreadsheet, with nothing run as a formula. */
export async function sheetDownload(sheet: Sheet): Promise<Download> {
  const name = `${sheet.name}.${sheet.format}`;
  return sheet.format === 'csv'
    ? {
        name,
        mime: `${SHEET_MIMES.csv}; charset=utf-8`,
        content: Readable.from(csvOf(sheet), {objectMode: false}),
      }
    : {
        name,
        mime: SHEET_MIMES.xlsx,
        content: await xlsxOf(sheet),
      };
}
