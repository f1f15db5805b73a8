import {isIP} from 'node:net';
import {resolve} from 'node:path';
import {attempt} from 'es-toolkit';
import * as z from 'zod';
import {OperatorError} from './refusal';

export const isLoopback = (host: string) =>
  /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

const PORT_HINT = 'must be a number from 0 to 65535';

const isProxyRange = (range: string) => {
  const [address = '', bits] = range.split('/');
  const widest = isIP(address) === 4 ? 32 : 128;
  return (
    isIP(address) !== 0 &&
    (bits === undefined || (+bits >= 7 && +bits <= widest))
  );
};

const variables = z.object({
  PORT: z.coerce
    .number(PORT_HINT)
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65535, PORT_HINT)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must look like postgres://user:password@host/database',
    )
    .optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https$/,
      error: 'must look like https://hr.example.com',
      abort: true,
    })
    .refine(
      (url) => new URL(url).href === `${new URL(url).origin}/`,
      'must have no path, like https://hr.example.com',
    )
    .transform((url) => new URL(url).origin)
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.trim().split(/[\s,]+/))
    .refine(
      (ranges) => ranges.every(isProxyRange),
      "must list the proxy's own addresses, like 127.0.0.1 or 10.0.0.0/24",
    )
    .optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must look like smtp://user:password@host:587',
      abort: true,
    })
    .refine(
      (url) => !attempt(() => decodeURIComponent(url))[0],
      'must have each % in the user and password written as %25',
    )
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an address like hr@example.com')
    .optional(),
  SIGNUP: z.enum(['open', 'first'], 'must be open or first').optional(),
});

type Variables = z.infer<typeof variables>;

function conflictIn(given: Variables) {
  const secured = given.TLS_CERT ?? given.TRUST_PROXY;
  if (!given.TLS_CERT !== !given.TLS_KEY) {
    return 'Set both TLS_CERT and TLS_KEY, or neither.';
  }
  if (!isLoopback(given.HOST) && !(given.PUBLIC_URL && secured)) {
    return `HOST=${given.HOST} can be reached from other machines, so set PUBLIC_URL, and either TLS_CERT and TLS_KEY or TRUST_PROXY.`;
  }
  if (secured && !given.PUBLIC_URL) {
    return 'TLS and TRUST_PROXY need PUBLIC_URL: set it to the https:// address that people use.';
  }
  return undefined;
}

export function readSettings(environment: NodeJS.ProcessEnv) {
  const parsed = variables.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new OperatorError(`${String(issue?.path[0])} ${issue?.message}.`);
  }
  const given = parsed.data;
  const conflict = conflictIn(given);
  if (conflict) throw new OperatorError(conflict);

  const {TLS_CERT: cert, TLS_KEY: key, PUBLIC_URL: publicUrl} = given;
  const mailDomain = publicUrl ? new URL(publicUrl).hostname : 'localhost';
  return {
    port: given.PORT,
    host: given.HOST,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    publicUrl,
    tls: cert && key ? {cert, key} : undefined,
    trustProxy: given.TRUST_PROXY,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `hrms@${mailDomain}`,
    signup: given.SIGNUP ?? (publicUrl ? 'first' : 'open'),
  };
}

export type Settings = ReturnType<typeof readSettings>;

/** Where the server itself listens, which a proxy may stand in front of. */
export const localAddress = ({tls, host, port}: Settings) =>
  `${tls ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`;
