import {serialize} from 'node:v8';
import {parentPort} from 'node:worker_threads';
import type {ImportLayout} from '@hrms/core';
import {chunk} from 'es-toolkit';
import {Refusal} from '../../../platform/refusal';
import {type SheetRequest, readSheet} from './sheet';

/** The rows travel in packed parts, which the server unpacks between calls. */
export type SheetReply =
  | {layout: ImportLayout; parts: Uint8Array[]}
  | Pick<Refusal, 'status' | 'code' | 'details'>;

const ROWS_PER_PART = 1000;

async function answer(request: SheetRequest): Promise<SheetReply> {
  try {
    const {layout, rows} = await readSheet(request);
    return {layout, parts: chunk(rows, ROWS_PER_PART).map(serialize)};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {status: error.status, code: error.code, details: error.details};
  }
}

parentPort?.on('message', async (request: SheetRequest) =>
  parentPort?.postMessage(await answer(request)),
);
