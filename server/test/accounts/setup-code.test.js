import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {issueSetupLink} from '../../src/accounts/setup-codes.ts';
import {createClient} from '../support/client.js';
import {organisationForm} from '../support/company.js';
import {startServer} from '../support/server.js';

const PUBLIC = {PUBLIC_URL: 'https://hr.example.com', TRUST_PROXY: '127.0.0.1'};

async function start(env) {
  const server = await startServer(env);
  onTestFinished(server.stop);
  const guest = createClient(
    server.url,
    undefined,
    env.PUBLIC_URL && {'x-forwarded-proto': 'https'},
  );
  const link = () => issueSetupLink(server.services);
  return {
    link,
    code: async () => (await link()).split('#code=')[1],
    stored: () =>
      server.database.reader.kysely
        .selectFrom('setupCodes')
        .selectAll()
        .execute(),
    async create(form) {
      const {status, body} = await guest.post('/auth/organisations', form);
      return body.code ? [status, body.code] : status;
    },
  };
}

test("A9 a public server's first organisation needs a set-up code, of any start", async () => {
  const {link, code, create, stored} = await start(PUBLIC);
  const [first, second] = [await code(), await code()];
  expect(await link()).toMatch(
    /^https:\/\/hr\.example\.com\/app\/create-organisation#code=[\w-]{19}$/,
  );
  expect(JSON.stringify(await stored())).not.toContain(first.slice(0, 9));

  const withCode = (setupCode) => create(organisationForm({setupCode}));
  expect(await withCode(undefined)).toEqual([403, 'bad_setup_code']);
  expect(await withCode('WRONG')).toEqual([403, 'bad_setup_code']);
  expect(await withCode(first.toLowerCase())).toBe(201);
  expect(await withCode(second)).toEqual([403, 'signup_closed']);
  expect(await link()).toBeUndefined();
});

test("A9 strangers' tries do not keep the owner out, whose request can be repeated", async () => {
  const {code, create} = await start(PUBLIC);
  for (let n = 0; n < 25; n++) await create(organisationForm({setupCode: 'X'}));
  const form = organisationForm({id: randomUUID(), setupCode: await code()});
  expect(await Promise.all([create(form), create(form)])).toEqual([201, 201]);
  expect(await create(form)).toBe(201);
});

test.each([
  ['a local trial', {}],
  ['a local trial with SIGNUP=first', {SIGNUP: 'first'}],
  ['a public server with SIGNUP=open', {...PUBLIC, SIGNUP: 'open'}],
])('A9 %s needs no code', async (_, env) => {
  const {link, create} = await start(env);
  expect(await link()).toBeUndefined();
  expect(await create(organisationForm())).toBe(201);
});
