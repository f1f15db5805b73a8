import {fileURLToPath} from 'node:url';
import {issueSetupLink} from '../accounts';
import {openDatabase} from '../platform/database/open';
import type {Settings} from '../platform/settings';
import {stopInTime} from '../shutdown';
import {assemble} from '../start';

export async function serve(settings: Settings) {
  const database = await openDatabase(settings, {toServe: true});
  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  const node = await assemble({settings, database, webRoot});
  await node.start();
  stopInTime(node);
  const setupLink = await issueSetupLink(node.services);
  if (setupLink) console.log(`Create your organisation at ${setupLink}`);
  console.log(`Hrms is ready at ${node.services.origin}/app/`);
}
