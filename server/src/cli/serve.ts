import {fileURLToPath} from 'node:url';
import {openDatabase} from '../platform/database/open';
import type {Settings} from '../platform/settings';
import {assemble} from '../start';

export async function serve(settings: Settings) {
  const database = await openDatabase(settings);
  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  const node = await assemble({settings, database, webRoot});
  await node.start();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void node.stop());
  }
  console.log(`Hrms is ready at ${node.services.origin}/app/`);
}
