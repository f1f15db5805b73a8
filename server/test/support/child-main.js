// The real server as a child process, with a clock and a delay that its parent sets.
import {setTimeout} from 'node:timers/promises';
import {migrate} from '../../src/platform/database/migrate.ts';
import {openDatabase} from '../../src/platform/database/open.ts';
import {openSqlite} from '../../src/platform/database/sqlite.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {assemble} from '../../src/start.ts';
import {markClock, setClock} from './clock.js';

const {
  DATA_DIR,
  DATABASE_URL,
  WEB_ROOT = process.cwd(),
  START_CLOCK,
} = process.env;
if (START_CLOCK) setClock(START_CLOCK);

async function openInMemory() {
  const database = openSqlite();
  await migrate(database);
  return database;
}

const settings = readSettings(process.env);
const database =
  DATA_DIR || DATABASE_URL
    ? await openDatabase(settings)
    : await openInMemory();
const node = await assemble({
  settings,
  database,
  webRoot: WEB_ROOT,
  logLevel: 'error',
});

let delayMs = 0;
node.server.addHook('onSend', async () => {
  if (delayMs) await setTimeout(delayMs);
});

let restoreClock;
process.on('message', (order) => {
  if (order.markClock) restoreClock = markClock();
  if (order.restoreClock) restoreClock();
  if ('clock' in order) setClock(order.clock);
  if ('delayMs' in order) delayMs = order.delayMs;
  process.send('done');
});
process.on('disconnect', () => process.exit());
process.send({url: await node.start()});
