import {routes} from '@hrms/core';
import {beforeEach, describe, expect, test} from 'vitest';
import {issueSetupLink} from '../../src/accounts/setup-codes.ts';
import {foundCompany, organisationForm} from '../support/company.js';
import {startMailbox} from '../support/mailbox.js';
import {postJson, rawRequest} from '../support/raw.js';
import {startServer, useServer} from '../support/server.js';

describe('a local trial', () => {
  const server = useServer();
  const refusalOf = async (path, options) => {
    const {status, text} = await rawRequest(server.url + path, options);
    return [status, JSON.parse(text).code];
  };

  test.each([
    {host: 'hr.example.com'},
    {host: 'localhost.example.com'},
    {'x-forwarded-for': '203.0.113.9'},
    {forwarded: 'for=203.0.113.9'},
  ])('A9 refuses a request with %j', async (headers) => {
    expect(await refusalOf('/health', {headers})).toEqual([403, 'local_only']);
  });

  test('A9 takes any number of organisations', async () => {
    const admins = await Promise.all(
      Array.from({length: 25}, () => foundCompany(server)),
    );
    expect(new Set(admins.map(({employee}) => employee.orgId)).size).toBe(25);
  });

  test.each([
    ['broken JSON', '/auth/login', postJson('{"email":'), [400, 'unreadable']],
    [
      'a prototype key',
      '/auth/login',
      postJson('{"__proto__":{"a":1}}'),
      [400, 'unreadable'],
    ],
    [
      'deep nesting',
      '/auth/login',
      postJson('['.repeat(100_000) + ']'.repeat(100_000)),
      [422, 'invalid'],
    ],
    [
      'an oversize body',
      '/auth/login',
      postJson({email: 'a'.repeat(300_000)}),
      [413, 'too_large'],
    ],
    [
      'a form post',
      '/auth/login',
      postJson('a=1', {'content-type': 'text/plain'}),
      [415, 'wrong_content_type'],
    ],
    ['an unknown path', '/nothing', {}, [404, 'not_found']],
    ['a path that is no text', '/employees/%E0%A4%A', {}, [400, 'unreadable']],
    [
      'a file outside the app',
      '/app/..%2Fdata%2Fhrms.sqlite',
      {},
      [404, 'not_found'],
    ],
  ])(
    '%s gets a refusal in the usual shape',
    async (_, path, options, expected) => {
      expect(await refusalOf(path, options)).toEqual(expected);
    },
  );

  test('every field that is wrong gets its own message', async () => {
    const form = organisationForm({
      name: 'a\u0000b',
      timeZone: 'Mars/Olympus',
      workDays: [],
      shiftEnd: '25:00',
      admin: {email: 'ada'},
    });
    expect(
      (await server.guest.post('/auth/organisations', form)).body.fields,
    ).toEqual({
      name: 'Remove the hidden control characters.',
      timeZone: 'Choose a time zone like Europe/Madrid.',
      workDays: 'Choose at least 1.',
      shiftEnd: 'Enter a time as HH:mm.',
      'admin.email': 'Enter an email address like name@example.com.',
    });
  });

  test('OpenAPI describes every route', async () => {
    const {paths} = await server.guest.ok.get('/openapi.json');
    const described = Object.values(paths).flatMap((path) =>
      Object.values(path).map(({operationId}) => operationId),
    );
    expect(described).toEqual(expect.arrayContaining(Object.keys(routes)));
    expect(
      paths['/auth/login'].post.requestBody.content['application/json'].schema
        .required,
    ).toEqual(['email', 'password']);
  });
});

describe('a public server behind a proxy', () => {
  // It takes only one organisation, so each test has a server of its own.
  let server, mailbox;
  beforeEach(async () => {
    mailbox = await startMailbox();
    server = await startServer({
      PUBLIC_URL: 'https://hr.example.com',
      TRUST_PROXY: '127.0.0.1',
      SMTP_URL: mailbox.url,
    });
    return () => server.stop().then(mailbox.stop);
  });
  const via = (address, proto = 'https') => ({
    host: 'other.example',
    'x-forwarded-proto': proto,
    'x-forwarded-for': address,
  });
  const post = (path, body, headers) =>
    rawRequest(server.url + path, postJson(body, headers));
  const email = 'founder@example.com';

  /** Gives a function that asks for the first organisation. */
  async function withSetupCode() {
    const [, setupCode] = (await issueSetupLink(server.services)).split(
      '#code=',
    );
    return () =>
      post(
        '/auth/organisations',
        organisationForm({admin: {email}, setupCode}),
        via('203.0.113.1'),
      );
  }

  test('A9 takes only the first organisation, also when two race', async () => {
    const create = await withSetupCode();
    const replies = await Promise.all([create(), create(), create()]);
    expect(replies.map(({status}) => status).sort()).toEqual([201, 403, 403]);
    expect(replies[0].headers['strict-transport-security']).toBe(
      'max-age=31536000',
    );
  });

  test('refuses what reached the proxy without TLS', async () => {
    const {status, text} = await post(
      '/auth/password/forgot',
      {email},
      via('203.0.113.1', 'http'),
    );
    expect([status, JSON.parse(text).code]).toEqual([403, 'https_only']);
  });

  test('builds links from PUBLIC_URL, never from the Host header', async () => {
    const create = await withSetupCode();
    await create();
    await post('/auth/password/forgot', {email}, via('203.0.113.1'));
    expect((await mailbox.next(email)).link).toMatch(
      /^https:\/\/hr\.example\.com\/app\/reset#code=/,
    );
  });

  test("A8 a stranger's guesses do not lock the owner out", async () => {
    const create = await withSetupCode();
    await create();
    const {password} = organisationForm().admin;
    for (let n = 0; n < 10; n++)
      await post(
        '/auth/login',
        {email, password: 'a guess'},
        via('203.0.113.66'),
      );
    expect(
      (await post('/auth/login', {email, password}, via('203.0.113.66')))
        .status,
    ).toBe(429);
    expect(
      (await post('/auth/login', {email, password}, via('203.0.113.1'))).status,
    ).toBe(200);
  });
});
