import {fileURLToPath} from 'node:url';
import {once} from 'es-toolkit';
import {openDatabase} from '../platform/database/open';
import {tuneHeaps} from '../platform/heap';
import type {Settings} from '../platform/settings';
import {assemble} from '../start';

export async function serve(settings: Settings) {
  tuneHeaps();
  const database = await openDatabase(settings, {toServe: true});
  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  const node = await assemble({settings, database, webRoot});
  await node.start();
  const stop = once(() => void node.stop());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  console.log(`Hrms is ready at ${node.services.origin}/app/`);
}
