import {afterAll, beforeAll, beforeEach} from 'vitest';
import {openDatabase} from '../../src/platform/database/open.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {assemble} from '../../src/start.ts';
import {createClient} from './client.js';
import {markClock, setClock} from './clock.js';
import {startMailbox} from './mailbox.js';
import {emptyStorage} from './storage.js';

// No test finds the clock where another has left it.
beforeEach(markClock);

/** The real server in this process, on an empty database. */
export async function startServer(env = {}) {
  const storage = await emptyStorage();
  const settings = readSettings({PORT: '0', ...storage.env, ...env});
  const database = await openDatabase(settings);
  const node = await assemble({
    settings,
    database,
    webRoot: storage.folder,
    logLevel: 'error',
  });
  const url = await node.start();
  return {
    url,
    database,
    services: node.services,
    http: node.server.server,
    env: storage.env,
    guest: createClient(url),
    setClock,
    async stop() {
      await node.stop();
      storage.remove();
    },
  };
}

/** One server for a test file; with `mail`, it sends to `server.mailbox`. */
export function useServer({mail = false, env = {}} = {}) {
  const server = {};
  beforeAll(async () => {
    const mailbox = mail ? await startMailbox() : undefined;
    Object.assign(
      server,
      {mailbox},
      await startServer({SMTP_URL: mailbox?.url, ...env}),
    );
  });
  afterAll(async () => {
    await server.stop();
    await server.mailbox?.stop();
  });
  return server;
}
