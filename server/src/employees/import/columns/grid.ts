import {IMPORT_LIMITS} from '@hrms/core';
import {Refusal} from '../../../platform/refusal';

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface Line {
  row: number;
  cells: string[];
}

export interface Grid {
  /** The sheet's name, in a workbook. */
  name: string | null;
  lines: Line[];
}

/** How far down the header is looked for. */
export const HEADER_DEPTH = 30;

export const hasText = (cell: string) => /\S/.test(cell);

export const tooManyRows = () =>
  new Refusal(413, 'import_too_many_rows', {
    params: {limit: IMPORT_LIMITS.rows},
  });

export const tooManyColumns = () =>
  new Refusal(413, 'import_too_many_columns', {
    params: {limit: IMPORT_LIMITS.columns},
  });
