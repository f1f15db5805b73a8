import {expect, test} from 'vitest';
import {readSettings} from '../../src/platform/settings.ts';

const PUBLIC_URL = 'https://hr.example.com';

test('the defaults are a local trial on loopback', () => {
  expect(readSettings({PORT: ''})).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
    signup: 'open',
    publicUrl: undefined,
  });
});

test('a public server takes only its first organisation, unless told otherwise', () => {
  expect(readSettings({PUBLIC_URL: `${PUBLIC_URL}/`})).toMatchObject({
    signup: 'first',
    publicUrl: PUBLIC_URL,
  });
  expect(readSettings({PUBLIC_URL, SIGNUP: 'open'}).signup).toBe('open');
});

test.each([
  [{PORT: 'eighty'}, /^PORT must be a number/],
  [{PORT: '70000'}, /^PORT must be a number/],
  [{HOST: '0.0.0.0'}, /set PUBLIC_URL, and either TLS_CERT/],
  [{HOST: '0.0.0.0', PUBLIC_URL}, /set PUBLIC_URL, and either TLS_CERT/],
  [{TRUST_PROXY: '127.0.0.1'}, /need PUBLIC_URL/],
  [{PUBLIC_URL, TLS_CERT: 'cert.pem'}, /^Set both TLS_CERT and TLS_KEY/],
  [{PUBLIC_URL, TRUST_PROXY: 'all'}, /^TRUST_PROXY must list/],
  [{PUBLIC_URL, TRUST_PROXY: 'true'}, /^TRUST_PROXY must list/],
  [{PUBLIC_URL, TRUST_PROXY: '0.0.0.0/0'}, /^TRUST_PROXY must list/],
  [{PUBLIC_URL: 'http://hr.example.com'}, /^PUBLIC_URL must look like https/],
  [{PUBLIC_URL: 'hr.example.com'}, /^PUBLIC_URL must look like https/],
  [{PUBLIC_URL: `${PUBLIC_URL}/hr`}, /^PUBLIC_URL must have no path/],
  [{DATABASE_URL: 'mysql://db'}, /^DATABASE_URL must look like/],
  [{SMTP_URL: 'mail.example.com'}, /^SMTP_URL must look like/],
  [{SMTP_URL: 'smtp:mail.example.com'}, /^SMTP_URL must look like/],
  [{SMTP_URL: 'smtp://hr:100%@mail.example.com'}, /^SMTP_URL must have each %/],
  [{SIGNUP: 'yes'}, /^SIGNUP must be open or first/],
])('%j is refused with what to do', (env, sentence) => {
  expect(() => readSettings(env)).toThrow(sentence);
});
