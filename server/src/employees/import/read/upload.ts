import {setImmediate} from 'node:timers/promises';
import {deserialize} from 'node:v8';
import {Refusal} from '../../../platform/refusal';
import {withWorker} from '../../../platform/threads/lend';
import type {Sheet, SheetRow} from '../sheet';
import type {SheetReply} from './import.worker';
import type {SheetRequest} from './sheet';

/** Reads a file in a thread of its own, so that no file can stall the server. */
export async function readUpload(request: SheetRequest): Promise<Sheet> {
  const reply = await withWorker(
    new URL('import.worker.ts', import.meta.url),
    (thread) => thread.ask<SheetReply>(request),
  );
  if ('code' in reply)
    throw new Refusal(reply.status, reply.code, reply.details);
  const rows: SheetRow[] = [];
  for (const part of reply.parts) {
    rows.push(...(deserialize(part) as SheetRow[]));
    await setImmediate();
  }
  return {layout: reply.layout, rows};
}
