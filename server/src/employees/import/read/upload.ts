import {setImmediate} from 'node:timers/promises';
import {deserialize} from 'node:v8';
import {Refusal} from '../../../platform/refusal';
import {runInWorker} from '../../../platform/threads/worker-pool';
import type {Sheet, SheetRow} from '../sheet';
import type readPacked from './import.worker';
import type {SheetRequest} from './sheet';

/** Reads a file in a thread of its own, so that no file can stall the server. */
export async function readUpload(request: SheetRequest): Promise<Sheet> {
  const reply = await runInWorker<typeof readPacked>(
    new URL('import.worker.ts', import.meta.url),
    () => request,
  );
  if (!reply.parts) throw new Refusal(reply.status, reply.code, reply.details);
  const rows: SheetRow[] = [];
  for (const part of reply.parts) {
    rows.push(...(deserialize(part) as SheetRow[]));
    await setImmediate();
  }
  return {layout: reply.layout, rows};
}
