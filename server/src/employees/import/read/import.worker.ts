import {serialize} from 'node:v8';
import {chunk} from 'es-toolkit';
import {Refusal} from '../../../platform/refusal';
import {type SheetRequest, readSheet} from './sheet';

const ROWS_PER_PART = 1000;

/** The rows travel in packed parts, which the server unpacks between calls. */
export default async function readPacked(request: SheetRequest) {
  try {
    const {layout, rows} = await readSheet(request);
    return {layout, parts: chunk(rows, ROWS_PER_PART).map(serialize)};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {status: error.status, code: error.code, details: error.details};
  }
}
